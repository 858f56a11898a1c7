import {createAction, createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {byEntity, type Entity} from '../../../models/entities';
import type {EntityCounts} from '../../../models/sync';
import type {Network} from '../../device/core-device';
import type {Failure} from '../../services/failure';
import type {OutboxEntry} from '../../sync/outbox/entry';

export interface Progress {
  done: number;
  total: number;
}

export interface SyncState {
  isRunning: boolean;
  /** Why the last sync failed. */
  failure?: Failure;
  lastSyncAt?: string;
  network: Network;
  /** Of a download from scratch. */
  progress?: Record<Entity, Progress>;
}

const initialState: SyncState = {
  isRunning: false,
  network: {isConnected: true, isWifi: false},
};

export const syncRequested = createAction('sync/requested');

/** `answered` is what the `sent` entries became. */
export const pushAnswered = createAction<{
  sent: OutboxEntry[];
  answered: OutboxEntry[];
}>('sync/pushAnswered');

export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    syncStarted(state) {
      state.isRunning = true;
    },
    syncSucceeded(state, {payload}: PayloadAction<string>) {
      state.isRunning = false;
      state.failure = undefined;
      state.lastSyncAt = payload;
      // The server has just answered, whatever the device believes.
      state.network.isConnected = true;
    },
    syncFailed(state, {payload}: PayloadAction<Failure>) {
      state.isRunning = false;
      state.failure = payload;
    },
    networkChanged(state, {payload}: PayloadAction<Network>) {
      state.network = payload;
    },
    downloadAdvanced(
      state,
      {
        payload,
      }: PayloadAction<{done: Record<Entity, number>; total: EntityCounts}>,
    ) {
      state.progress = byEntity(entity => ({
        done: payload.done[entity],
        total: Math.max(payload.done[entity], payload.total[entity] ?? 0),
      }));
    },
  },
  selectors: {
    selectIsOnline: state =>
      state.network.isConnected && state.failure?.code !== 'offline',
    selectLastSyncAt: state => state.lastSyncAt,
  },
});

export const {
  syncStarted,
  syncSucceeded,
  syncFailed,
  networkChanged,
  downloadAdvanced,
} = syncSlice.actions;
export const {selectIsOnline, selectLastSyncAt} = syncSlice.selectors;
