import type {Customer} from '../../../models/customer';
import {LIMITS} from '../../../models/limits';
import type {Order, OrderType} from '../../../models/order';
import type {OrderProblem} from '../../../models/reason';
import {
  asSubmitted,
  copyAsDraft,
  type DraftOrigin,
  newDraft,
  orderFromQuote,
  reprice,
  type UnpricedDraft,
} from '../../../rules/drafts';
import {draftBlockers} from '../../../rules/order-checks';
import {canConvert} from '../../../rules/order-status';
import type {AppThunk, RootState} from '../../../store';
import {i18n} from '../../locales';
import {RuleError} from '../../services/failure';
import type {OutboxEntry} from '../../sync/outbox/entry';
import {selectPriceList} from '../products/products.selectors';
import {
  deleteRecords,
  discardEntry,
  saveRecord,
} from '../records/records.thunks';
import {companyToday, serverNow} from '../session/clock';
import {selectIsManager} from '../session/session.selectors';
import {syncRequested} from '../sync/sync.slice';
import {draftChosen, reorderReportDropped} from './current-order.slice';
import {selectCopySources, selectOrder} from './orders.selectors';

export type DraftChange = (draft: Order) => UnpricedDraft;

function requireDraft(state: RootState, orderId: string): Order {
  const draft = selectOrder(state, orderId);
  if (draft?.status !== 'draft') {
    throw new RuleError(i18n.t('editor.noLongerDraft'));
  }
  return draft;
}

const atTodaysPrices =
  (saved: Order, changed?: UnpricedDraft): AppThunk<Order> =>
  (dispatch, getState) =>
    reprice(
      selectPriceList(getState()),
      dispatch(companyToday()),
      saved,
      changed,
    );

/** Saves a new draft and makes it the current order. Resolves to its id. */
export const beginDraft =
  (make: (origin: DraftOrigin) => Order): AppThunk<Promise<string>> =>
  async (dispatch, getState, {device}) => {
    const id = device.newId();
    const repId = getState().session.user?.id ?? '';
    const draft = make({id, repId, now: dispatch(serverNow())});
    await dispatch(saveRecord('orders', dispatch(atTodaysPrices(draft))));
    dispatch(draftChosen(id));
    return id;
  };

export const startDraft = (
  type: OrderType,
  customer: Customer,
): AppThunk<Promise<string>> =>
  beginDraft(origin => newDraft(origin, type, customer));

/** Saves the work in an edit that lost to another version. */
export const keepAsNewDraft =
  (lost: OutboxEntry<'orders'> & {op: 'put'}): AppThunk<Promise<string>> =>
  async dispatch => {
    const id = await dispatch(
      beginDraft(origin => copyAsDraft(origin, lost.record)),
    );
    await dispatch(discardEntry(lost));
    return id;
  };

export const convertQuote =
  (quoteId: string): AppThunk<Promise<string>> =>
  async (dispatch, getState) => {
    const quote = selectOrder(getState(), quoteId);
    if (!quote || !canConvert(quote)) {
      throw new RuleError(i18n.t('editor.alreadyConverted'));
    }
    return dispatch(beginDraft(origin => orderFromQuote(origin, quote)));
  };

/** Changes, reprices and saves a draft. The change is in the store before this returns. */
export const editDraft =
  (orderId: string, change: DraftChange): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    const saved = requireDraft(getState(), orderId);
    const draft = dispatch(atTodaysPrices(saved, change(saved)));
    if (draft.lines.length > LIMITS.orderRows) {
      throw new RuleError(
        i18n.t('editor.tooManyRows', {most: LIMITS.orderRows}),
      );
    }
    if (draft.lines.some(row => row.qty > LIMITS.quantity)) {
      throw new RuleError(i18n.t('quantity.tooMany', {most: LIMITS.quantity}));
    }
    await dispatch(saveRecord('orders', draft));
  };

/** An empty path takes the signature off again. */
export const signDraft =
  (orderId: string, name: string, path: string): AppThunk<Promise<void>> =>
  dispatch => {
    const signedAt = dispatch(serverNow());
    const signature = path ? {name: name.trim(), path, signedAt} : undefined;
    return dispatch(editDraft(orderId, draft => ({...draft, signature})));
  };

export const deleteDraft =
  (orderId: string): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    requireDraft(getState(), orderId);
    await dispatch(deleteRecords('orders', [orderId]));
    dispatch(reorderReportDropped(orderId));
  };

/** Resolves to what blocks the draft, or to nothing once it is stored as submitted. */
export const submitDraft =
  (orderId: string): AppThunk<Promise<OrderProblem[]>> =>
  async (dispatch, getState) => {
    const state = getState();
    const saved = requireDraft(state, orderId);
    // The sale is credited to the rep who closes it, or to the one a manager closes it for.
    const repId = selectIsManager(state)
      ? saved.repId
      : (state.session.user?.id ?? saved.repId);
    const draft = dispatch(atTodaysPrices({...saved, repId}));
    const sources = selectCopySources(state, draft);
    const blockers = draftBlockers(sources.prices, draft, sources.customer);
    if (blockers.length === 0) {
      await dispatch(
        saveRecord(
          'orders',
          asSubmitted(draft, sources, dispatch(companyToday())),
        ),
      );
      dispatch(reorderReportDropped(orderId));
      dispatch(syncRequested());
    }
    return blockers;
  };
