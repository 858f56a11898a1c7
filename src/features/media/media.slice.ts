import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {RootState} from '../../../store';
import {type Progress, selectIsOnline} from '../sync/sync.slice';

/** How many of the files that the device should have are on it. */
export interface MediaStatus extends Progress {
  bytes: number;
  isDownloading: boolean;
  isDiskFull: boolean;
}

export interface MediaState {
  /** Unknown until the files have been counted. */
  status?: MediaStatus;
}

const initialState: MediaState = {};

export const mediaSlice = createSlice({
  name: 'media',
  initialState,
  reducers: {
    mediaCounted(state, {payload}: PayloadAction<MediaStatus>) {
      state.status = payload;
    },
  },
  selectors: {selectMediaStatus: state => state.status},
});

export const {mediaCounted} = mediaSlice.actions;
export const {selectMediaStatus} = mediaSlice.selectors;

const selectWaitsForWifi = ({settings, sync}: RootState): boolean =>
  settings.isWifiOnly && !sync.network.isWifi;

export const selectMayFetchMedia = (state: RootState): boolean =>
  selectIsOnline(state) && !selectWaitsForWifi(state);

export type MediaStage =
  | 'none'
  | 'complete'
  | 'downloading'
  | 'diskFull'
  | 'offline'
  | 'noWifi'
  | 'failed';

/** Whether everything is on the device, or else why not. */
export function selectMediaStage(state: RootState): MediaStage | undefined {
  const status = selectMediaStatus(state);
  if (!status) {
    return undefined;
  }
  const stages: [MediaStage, boolean][] = [
    ['none', status.total === 0],
    ['complete', status.done === status.total],
    ['offline', !selectIsOnline(state)],
    ['noWifi', selectWaitsForWifi(state)],
    ['downloading', status.isDownloading],
    ['diskFull', status.isDiskFull],
  ];
  return stages.find(([, holds]) => holds)?.[0] ?? 'failed';
}
