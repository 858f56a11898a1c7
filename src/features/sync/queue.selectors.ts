import {createSelector} from '@reduxjs/toolkit';
import type {RootState} from '../../../store';
import type {OutboxEntry} from '../../sync/outbox/entry';
import {arrangeQueue} from '../../sync/outbox/queue-order';

const selectEntries = createSelector(
  [(state: RootState) => state.outbox],
  outbox =>
    Object.values(outbox).flatMap(entries =>
      Object.values<OutboxEntry>(entries),
    ),
);

export const selectQueue = createSelector(
  [selectEntries, (state: RootState) => state.book.tables],
  arrangeQueue,
);

/** What the server refused, and what lost to another version. */
export const selectSetAside = createSelector([selectEntries], entries =>
  entries
    .filter(({state}) => state === 'refused' || state === 'lost')
    .sort((a, b) => a.place - b.place),
);

export const selectWaitingCount = (state: RootState): number =>
  selectEntries(state).filter(entry => entry.state === 'queued').length;

export const selectSetAsideCount = (state: RootState): number =>
  selectSetAside(state).length;
