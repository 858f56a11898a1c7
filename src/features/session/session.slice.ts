import isEqual from 'fast-deep-equal';
import {createSlice, original, type PayloadAction} from '@reduxjs/toolkit';
import type {User} from '../../../models/user';
import {bookChanged} from '../records/book.slice';

export interface SessionState {
  serverUrl?: string;
  /** Cached, so that a returning user gets in with no network. */
  user?: User;
  /** Who was signed in when the server ended their session. */
  endedFor?: string;
  /** The server's clock less this device's. */
  clockOffsetMs: number;
}

const initialState: SessionState = {clockOffsetMs: 0};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    signedIn(state, {payload}: PayloadAction<{serverUrl: string; user: User}>) {
      Object.assign(state, payload, {endedFor: undefined});
    },
    signedOut(state) {
      state.user = undefined;
    },
    sessionEnded(state) {
      state.endedFor = state.user?.email ?? state.endedFor;
      state.user = undefined;
    },
    clockCorrected(state, {payload}: PayloadAction<number>) {
      state.clockOffsetMs = payload;
    },
  },
  extraReducers: builder =>
    builder.addCase(bookChanged, (state, {payload}) => {
      const synced = state.user && payload.tables.users.get(state.user.id);
      if (synced && !isEqual(synced, original(state)?.user)) {
        state.user = {...synced};
      }
    }),
});

export const {signedIn, signedOut, sessionEnded, clockCorrected} =
  sessionSlice.actions;

/** Names a user's storage and token, so that no other user or server ever opens them. */
export const accountName = ({
  serverUrl,
  user,
}: Partial<SessionState> = {}): string =>
  serverUrl && user
    ? `linefolio-${serverUrl.replace(/\W+/g, '-')}-${user.id}`
    : 'linefolio-signed-out';
