import type {Order} from '../../../models/order';
import type {CopySources} from '../../../rules/order-copy';
import {shortReference} from '../../../rules/order-numbers';
import {canConvert} from '../../../rules/order-status';
import {createSearch} from '../../../rules/search';
import type {RootState} from '../../../store';
import {selectPriceList} from '../products/products.selectors';
import {
  createBookSelector,
  selectAll,
  selectRecord,
} from '../records/records.selectors';

/** Converting writes only the new order, so a quote shows as converted from that order being queued. */
const selectQuotesBeingConverted = createBookSelector(
  [state => state.outbox.orders, state => state.book.tables.orders],
  (entries, stored) => {
    const queued = new Map(
      Object.values(entries).flatMap(entry =>
        entry.entity === 'orders' && entry.op === 'put'
          ? [[entry.record.id, entry.record] as const]
          : [],
      ),
    );
    const converted = new Map<string, Order>();
    for (const {id, sourceQuoteId = ''} of queued.values()) {
      const quote = queued.get(sourceQuoteId) ?? stored.get(sourceQuoteId);
      if (quote && canConvert(quote)) {
        converted.set(quote.id, {
          ...quote,
          status: 'converted',
          convertedOrderId: id,
        });
      }
    }
    return converted;
  },
);

export const selectOrder = (
  state: RootState,
  id: string | undefined,
): Order | undefined =>
  selectQuotesBeingConverted(state).get(id ?? '') ??
  selectRecord(state, 'orders', id);

/** The day that lists show: the order date, or for a draft the day it was begun. */
export const listedDay = (order: Order): string =>
  order.orderDate ?? order.createdAt;

const later = (a: string, b: string): number => (a === b ? 0 : a > b ? -1 : 1);

export const newestFirst = (a: Order, b: Order): number =>
  later(listedDay(a), listedDay(b)) || later(a.createdAt, b.createdAt);

export const selectOrdersNewestFirst = createBookSelector(
  [selectAll.orders, selectQuotesBeingConverted],
  (orders, converted) =>
    orders.map(order => converted.get(order.id) ?? order).sort(newestFirst),
);

const selectStoredDraftIds = createBookSelector(
  [state => state.book.tables.orders],
  orders =>
    [...orders.values()]
      .filter(order => order.status === 'draft')
      .map(order => order.id),
);

/** This user's own drafts and the current one, oldest first. It is read at every tap, so it never walks all orders. */
export function selectOpenDrafts(state: RootState): Order[] {
  const userId = state.session.user?.id;
  const ids = new Set([
    ...selectStoredDraftIds(state),
    ...Object.keys(state.outbox.orders),
  ]);
  return [...ids]
    .flatMap(id => selectOrder(state, id) ?? [])
    .filter(
      it =>
        it.status === 'draft' &&
        (it.id === state.currentOrder.orderId ||
          [it.repId, it.assignedRepId].includes(userId)),
    )
    .sort((a, b) => later(b.createdAt, a.createdAt));
}

/** The draft that products are added to, as it was saved. */
export function selectCurrentDraft(state: RootState): Order | undefined {
  const order = selectOrder(state, state.currentOrder.orderId);
  return order?.status === 'draft' ? order : undefined;
}

/** A draft follows its customer's name; anything later keeps its own copy. */
export function selectCustomerNameOf(state: RootState, order: Order): string {
  const present = selectRecord(state, 'customers', order.customerId)?.name;
  return (
    (order.status === 'draft' ? present : undefined) ??
    order.customerName ??
    present ??
    ''
  );
}

export const selectCopySources = (
  state: RootState,
  order: Order,
): CopySources => ({
  prices: selectPriceList(state),
  customer: selectRecord(state, 'customers', order.customerId),
  paymentTerm: selectRecord(state, 'paymentTerms', order.paymentTermId),
  repName: selectRecord(state, 'users', order.repId)?.name,
});

export const searchOrders = createSearch<Order>(order => [
  order.number,
  shortReference(order.id),
  order.customerName,
  order.accountNo,
  order.poNumber,
]);
