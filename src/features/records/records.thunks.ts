import isEqual from 'fast-deep-equal';
import type {Entity, RecordOf} from '../../../models/entities';
import type {AppThunk, RootState} from '../../../store';
import type {OutboxEntry} from '../../sync/outbox/entry';
import {serverNow} from '../session/clock';
import {editsSaved} from './outbox.slice';
import {selectEntry, selectRecord} from './records.selectors';

/** A record as its author gives it. Saving sets `updatedAt`. */
export type Unstamped<E extends Entity> = Omit<RecordOf<E>, 'updatedAt'> & {
  id: string;
};

interface Assignable {
  id: string;
  assignedRepId?: string;
}

const justAfter = (moment: string): string =>
  new Date(Date.parse(moment) + 1).toISOString();

/** When the server last returned this order, as far as this device has heard. */
function selectSeenReturn(state: RootState, orderId: string): string {
  const entry = selectEntry(state, 'orders', orderId);
  const heard = [
    state.book.tables.orders.get(orderId)?.returnReason?.returnedAt,
    entry?.reason?.returnedAt,
    entry?.seenReturn,
  ];
  return heard.reduce<string>(
    (latest, at = '') => (at > latest ? at : latest),
    '',
  );
}

const queue =
  (
    entity: Entity,
    op: 'put' | 'delete',
    records: readonly Assignable[],
    assigns?: boolean,
  ): AppThunk<Promise<void>> =>
  async (dispatch, getState, {outbox, device}) => {
    const state = getState();
    const now = dispatch(serverNow());
    const entries = records.map(record => {
      const earlier = selectEntry(state, entity, record.id);
      const unsent = earlier?.state === 'settled' ? undefined : earlier;
      const edited: (Assignable & {updatedAt: string}) | undefined =
        selectRecord(state, entity, record.id) ?? earlier?.record;
      return {
        entity,
        op,
        record: {
          ...record,
          // Later than the version edited, whatever the clocks say.
          updatedAt:
            edited && edited.updatedAt >= now
              ? justAfter(edited.updatedAt)
              : now,
        },
        changeId: device.newId(),
        // A delete goes last, after the edits that stop other records from using this one.
        place: op === 'put' && unsent ? unsent.place : outbox.nextPlace(),
        state: 'queued',
        assigns:
          assigns ||
          unsent?.assigns ||
          record.assignedRepId !== edited?.assignedRepId,
        seenReturn:
          entity === 'orders' ? selectSeenReturn(state, record.id) : undefined,
      } as OutboxEntry;
    });
    await outbox.save(entries);
    dispatch(editsSaved());
  };

/** Every edit goes this way. Screens show it at once; the promise says whether it was stored. */
export const saveRecords = <E extends Entity>(
  entity: E,
  records: readonly Unstamped<E>[],
  /** Sends their rep even if it looks unchanged here. */
  {assigns}: {assigns?: boolean} = {},
): AppThunk<Promise<void>> => queue(entity, 'put', records, assigns);

export const saveRecord = <E extends Entity>(
  entity: E,
  record: Unstamped<E>,
): AppThunk<Promise<void>> => saveRecords(entity, [record]);

/**
 * Saves a form: a new record, or what was changed since `edited` was opened,
 * so that it does not put back what a sync has changed meanwhile.
 */
export const saveFields =
  <E extends Entity>(
    entity: E,
    edited: RecordOf<E> | undefined,
    fields: Omit<RecordOf<E>, 'id' | 'updatedAt'>,
  ): AppThunk<Promise<RecordOf<E>>> =>
  async (dispatch, getState, {device}) => {
    const id = edited?.id ?? device.newId();
    const changed = Object.entries(fields).filter(
      ([name, value]) => !isEqual(value, edited?.[name as keyof RecordOf<E>]),
    );
    const latest = selectRecord(getState(), entity, id) ?? edited;
    const record = {
      updatedAt: dispatch(serverNow()),
      ...latest,
      ...Object.fromEntries(changed),
      id,
    } as RecordOf<E>;
    await dispatch(queue(entity, 'put', [record]));
    return record;
  };

export const deleteRecords = (
  entity: Entity,
  ids: readonly string[],
): AppThunk<Promise<void>> =>
  queue(
    entity,
    'delete',
    ids.map(id => ({id})),
  );

/** Gives up an edit that was refused or lost. */
export const discardEntry =
  (entry: OutboxEntry): AppThunk<Promise<void>> =>
  (_dispatch, _getState, {outbox}) =>
    outbox.remove([entry]);

/** Sends a refused or lost edit again, as a new one. */
export const retryEntry =
  (entry: OutboxEntry): AppThunk<Promise<void>> =>
  async dispatch => {
    await dispatch(queue(entry.entity, entry.op, [entry.record]));
    await dispatch(discardEntry(entry));
  };
