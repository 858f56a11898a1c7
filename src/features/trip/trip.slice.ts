import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

export interface TripState {
  /** By customer id. */
  stops: Record<string, {isDone: boolean}>;
}

const initialState: TripState = {stops: {}};

export const tripSlice = createSlice({
  name: 'trip',
  initialState,
  reducers: {
    stopAdded({stops}, {payload}: PayloadAction<string>) {
      stops[payload] = {isDone: false};
    },
    stopTicked(
      {stops},
      {payload}: PayloadAction<{customerId: string; isDone: boolean}>,
    ) {
      stops[payload.customerId] = {isDone: payload.isDone};
    },
    stopRemoved({stops}, {payload}: PayloadAction<string>) {
      delete stops[payload];
    },
    tripCleared: () => initialState,
  },
});

export const {stopAdded, stopTicked, stopRemoved, tripCleared} =
  tripSlice.actions;
