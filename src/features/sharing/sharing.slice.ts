import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

export interface SharingState {
  /** What the server said at the last sync. */
  canEmail: boolean;
  /** The buyers’ quotes and the failed mail that this user has looked at, by id. */
  seen: Record<string, true>;
}

const initialState: SharingState = {canEmail: false, seen: {}};

export const sharingSlice = createSlice({
  name: 'sharing',
  initialState,
  reducers: {
    emailSupportNoted(state, {payload}: PayloadAction<boolean>) {
      state.canEmail = payload;
    },
    newsSeen(state, {payload}: PayloadAction<string>) {
      state.seen[payload] = true;
    },
  },
});

export const {emailSupportNoted, newsSeen} = sharingSlice.actions;
