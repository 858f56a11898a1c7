import {createSelectorCreator, lruMemoize} from '@reduxjs/toolkit';
import {
  type Company,
  COMPANY_ID,
  UNNAMED_COMPANY,
} from '../../../models/company';
import {byEntity, type Entity, type RecordOf} from '../../../models/entities';
import type {SyncedRecord} from '../../../models/fields';
import type {RootState} from '../../../store';
import type {OutboxEntry} from '../../sync/outbox/entry';

/** `createSelector` for results as large as the book. It keeps two: the shown book's, and the next one's. */
export const createBookSelector = createSelectorCreator({
  memoize: lruMemoize,
  memoizeOptions: {maxSize: 2},
  argsMemoize: lruMemoize,
}).withTypes<RootState>();

/** A refused edit still shows, to be fixed; a refused delete hides nothing. */
function layOver(
  stored: SyncedRecord | undefined,
  entry: OutboxEntry | undefined,
): SyncedRecord | undefined {
  if (entry?.op === 'put') {
    return entry.record;
  }
  return !entry || entry.state === 'refused' ? stored : undefined;
}

export const selectEntry = (
  state: RootState,
  entity: Entity,
  id: string,
): OutboxEntry | undefined => state.outbox[entity][id];

/** One record: the book's, with this user's unconfirmed edit laid over it. */
export const selectRecord = <E extends Entity>(
  state: RootState,
  entity: E,
  id: string | undefined,
): RecordOf<E> | undefined =>
  id === undefined
    ? undefined
    : (layOver(
        state.book.tables[entity].get(id),
        state.outbox[entity][id],
      ) as RecordOf<E>);

/** All of an entity's records by id, such as `selectTable.products`. */
export const selectTable = byEntity(entity =>
  createBookSelector(
    [state => state.book.tables[entity], state => state.outbox[entity]],
    (stored: ReadonlyMap<string, SyncedRecord>, entries) => {
      const edits = Object.entries(entries);
      if (edits.length === 0) {
        return stored;
      }
      const table = new Map(stored);
      for (const [id, entry] of edits) {
        const record = layOver(stored.get(id), entry);
        if (record) {
          table.set(id, record);
        } else {
          table.delete(id);
        }
      }
      return table;
    },
  ),
) as unknown as {
  [E in Entity]: (state: RootState) => ReadonlyMap<string, RecordOf<E>>;
};

/** All of an entity's records in no particular order, such as `selectAll.products`. */
export const selectAll = byEntity(entity =>
  createBookSelector([selectTable[entity]], table => [...table.values()]),
) as unknown as {[E in Entity]: (state: RootState) => readonly RecordOf<E>[]};

export const selectCompany = (state: RootState): Company =>
  selectRecord(state, 'company', COMPANY_ID) ?? UNNAMED_COMPANY;
