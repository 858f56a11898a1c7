import type {PriceTier} from '../../../models/product';
import {selectCustomersByName} from '../customers/customers.selectors';
import {
  selectPriceList,
  selectProductsByName,
} from '../products/products.selectors';
import {createBookSelector} from '../records/records.selectors';

/** By product, then everyone's before each customer's, then by quantity. */
export const selectTiersInOrder = createBookSelector(
  [
    selectProductsByName,
    state => selectPriceList(state).tiersByProduct,
    selectCustomersByName,
  ],
  (products, tiersByProduct, customers) => {
    const ranks = new Map(customers.map(({id}, index) => [id, index]));
    const rankOf = ({customerId = ''}: PriceTier): number =>
      ranks.get(customerId) ?? -1;
    return products.flatMap(({id}) =>
      [...(tiersByProduct.get(id) ?? [])].sort(
        (a, b) => rankOf(a) - rankOf(b) || a.minQty - b.minQty,
      ),
    );
  },
);
