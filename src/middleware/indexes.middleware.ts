import type {AppThunk, RootState} from '../../store';
import {
  searchCustomers,
  selectCustomersByName,
} from '../features/customers/customers.selectors';
import {
  searchOrders,
  selectOrdersNewestFirst,
} from '../features/orders/orders.selectors';
import {selectPurchases} from '../features/orders/reorders';
import {selectFindProduct} from '../features/orders/scanning';
import {
  searchProducts,
  selectPriceList,
  selectProductsOnSale,
} from '../features/products/products.selectors';
import {createBookSelector} from '../features/records/records.selectors';
import {letTapsThrough} from '../utils/long-work';

/** What takes a walk through the whole book, each short enough not to be felt. */
const INDEXES: ((state: RootState) => unknown)[] = [
  selectPriceList,
  selectProductsOnSale,
  selectFindProduct,
  selectPurchases,
  createBookSelector([selectProductsOnSale], all => searchProducts(all, '?')),
  createBookSelector([selectCustomersByName], all => searchCustomers(all, '?')),
  createBookSelector([selectOrdersNewestFirst], all => searchOrders(all, '?')),
];

async function buildIndexes(state: RootState): Promise<void> {
  for (const build of INDEXES) {
    await letTapsThrough();
    build(state);
  }
  await letTapsThrough();
}

/** Indexes the book once the first screen is up, and each new book before screens get it, so no tap waits for that. */
export const keepBookIndexed =
  (): AppThunk => (_dispatch, getState, runtime) => {
    runtime.prepareBook = book => buildIndexes({...getState(), book});
    buildIndexes(getState());
  };
