import {shallowEqual} from 'react-redux';
import type {Customer} from '../../../models/customer';
import type {Order} from '../../../models/order';
import {groupBy} from '../../../rules/collections';
import {newDraft, saleOf} from '../../../rules/drafts';
import {shipAddressOf} from '../../../rules/order-copy';
import {orderLabel} from '../../../rules/order-numbers';
import {
  isPurchase,
  lastPurchases,
  reorderedRows,
} from '../../../rules/reorders';
import type {AppThunk, RootState} from '../../../store';
import {selectPriceList} from '../products/products.selectors';
import {createBookSelector, selectRecord} from '../records/records.selectors';
import {companyToday} from '../session/clock';
import {reorderReported} from './current-order.slice';
import {newestFirst, selectCurrentDraft} from './orders.selectors';
import {beginDraft, editDraft} from './orders.thunks';

const selectStoredPurchases = createBookSelector(
  [state => state.book.tables.orders],
  orders =>
    groupBy([...orders.values()].filter(isPurchase), it => it.customerId),
);

// The outbox changes at every tap on a draft, but its submitted orders stay the same.
const selectQueuedPurchases = createBookSelector(
  [state => state.outbox.orders],
  entries =>
    Object.values(entries)
      .flatMap(it =>
        it.entity === 'orders' && it.op === 'put' ? it.record : [],
      )
      .filter(isPurchase),
  {memoizeOptions: {resultEqualityCheck: shallowEqual}},
);

/** What the current order's customer ordered before, newest first. */
export const selectPastOrders = createBookSelector(
  [
    (state: RootState) => selectCurrentDraft(state)?.customerId ?? '',
    selectStoredPurchases,
    selectQueuedPurchases,
  ],
  (customerId, stored, queued) =>
    queued
      .filter(order => order.customerId === customerId)
      .concat(stored.get(customerId) ?? [])
      .sort(newestFirst),
);

export const selectPurchases = createBookSelector(
  [selectPastOrders],
  lastPurchases,
);

/** A draft with a past order's rows and ship-to. Its dates, PO number and notes belong to the past. */
const refilled =
  (draft: Order, source: Order): AppThunk<Order> =>
  (dispatch, getState) => {
    const customer = selectRecord(getState(), 'customers', draft.customerId);
    const {lines, changes} = reorderedRows(
      selectPriceList(getState()),
      source.lines,
      saleOf(draft, dispatch(companyToday())),
    );
    const report = {sourceLabel: orderLabel(source), changes};
    dispatch(reorderReported({orderId: draft.id, report}));
    const keepsShipTo =
      draft.shipToIndex === 0 &&
      customer &&
      shipAddressOf(customer, source.shipToIndex);
    const {shipToIndex} = keepsShipTo ? source : draft;
    return {...draft, lines, shipToIndex};
  };

/** Copies a past order or quote into a new draft. Resolves to its id. */
export const reorder =
  (source: Order, customer: Customer): AppThunk<Promise<string>> =>
  dispatch =>
    dispatch(
      beginDraft(origin =>
        dispatch(refilled(newDraft(origin, source.type, customer), source)),
      ),
    );

/** The same, into a draft that was just begun and has no rows yet. */
export const reorderInto =
  (orderId: string, source: Order): AppThunk<Promise<void>> =>
  dispatch =>
    dispatch(editDraft(orderId, draft => dispatch(refilled(draft, source))));
