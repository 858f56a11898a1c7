import type {Order} from '../../../models/order';
import {isServerOwned} from '../../../rules/order-status';
import {sortByText} from '../../../rules/search';
import {selectOrdersNewestFirst} from '../orders/orders.selectors';
import {createBookSelector, selectAll} from '../records/records.selectors';

export const isUndecided = (order: Order): boolean =>
  order.type === 'order' && order.status === 'submitted';

export const selectUndecidedCount = createBookSelector(
  [selectAll.orders],
  orders => orders.filter(isUndecided).length,
);

/** All that was submitted: what waits, from the longest waiting on, then the rest from the newest back. */
export const selectDeskOrders = createBookSelector(
  [selectOrdersNewestFirst],
  orders => [
    ...sortByText(
      orders.filter(isUndecided),
      it => `${it.orderDate} ${it.number}`,
    ),
    ...orders.filter(
      order => isServerOwned(order.status) && !isUndecided(order),
    ),
  ],
);
