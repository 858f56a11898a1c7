import {createAction, type Reducer} from '@reduxjs/toolkit';
import {byEntity, type Entity} from '../../../models/entities';
import type {OutboxEntry} from '../../sync/outbox/entry';
import type {EntryUpdate} from '../../sync/outbox/outbox';

/** Entries by record id under their entity, so that an edit stirs only that entity's screens. */
export type OutboxState = Record<Entity | 'lost', Record<string, OutboxEntry>>;

export const outboxUpdated = createAction<EntryUpdate[]>('outbox/updated');
export const editsSaved = createAction('outbox/editsSaved');

const initialState: OutboxState = {...byEntity(() => ({})), lost: {}};

// A plain reducer: Immer would walk and freeze every row of an order at each tap.
export const outboxReducer: Reducer<OutboxState> = (
  state = initialState,
  action,
) => {
  if (!outboxUpdated.match(action)) {
    return state;
  }
  const next = {...state};
  for (const update of action.payload) {
    const about = 'entry' in update ? update.entry : update.was;
    const isLost = about.state === 'lost';
    const group = isLost ? 'lost' : about.entity;
    const id = isLost ? about.changeId : about.record.id;
    if (next[group] === state[group]) {
      next[group] = {...state[group]};
    }
    if ('entry' in update) {
      next[group][id] = update.entry;
    } else {
      delete next[group][id];
    }
  }
  return next;
};
