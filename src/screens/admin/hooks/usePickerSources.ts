import type {Customer} from '../../../../models/customer';
import type {Product} from '../../../../models/product';
import type {PickerSource} from '../../../components/PickerSheet';
import {
  searchCustomers,
  selectCustomersByName,
} from '../../../features/customers/customers.selectors';
import {
  searchProducts,
  selectProductsByName,
} from '../../../features/products/products.selectors';
import {useAppSelector} from '../../../hooks/useStore';
import {describeCustomer} from '../../customers/describe-customer';
import {describeProduct} from '../products/describe-product';

export const useProductSource = (): PickerSource<Product> => ({
  items: useAppSelector(selectProductsByName),
  search: searchProducts,
  describe: describeProduct,
});

export const useCustomerSource = (): PickerSource<Customer> => ({
  items: useAppSelector(selectCustomersByName),
  search: searchCustomers,
  describe: describeCustomer,
});
