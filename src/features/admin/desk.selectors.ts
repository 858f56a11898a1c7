import type {Order} from '../../../models/order';
import {createBookSelector, selectAll} from '../records/records.selectors';

export const isUndecided = (order: Order): boolean =>
  order.type === 'order' && order.status === 'submitted';

export const selectUndecidedCount = createBookSelector(
  [selectAll.orders],
  orders => orders.filter(isUndecided).length,
);
