import {
  combineReducers,
  configureStore,
  createListenerMiddleware,
  type EnhancedStore,
  type Reducer,
  type ThunkDispatch,
  type UnknownAction,
  type UnsubscribeListener,
} from '@reduxjs/toolkit';
import {Mutex} from 'async-mutex';
import {type Persistor, persistStore} from 'redux-persist';
import type {CoreDevice, KeyValueStorage} from './src/device/core-device';
import {mediaSlice, type MediaState} from './src/features/media/media.slice';
import {
  dashboardSlice,
  type DashboardState,
  KEPT_FIGURES,
} from './src/features/dashboard/dashboard.slice';
import {
  type CurrentOrderState,
  currentOrderSlice,
} from './src/features/orders/current-order.slice';
import {
  bookChanged,
  bookReducer,
  type BookState,
  bookStateOf,
} from './src/features/records/book.slice';
import {
  outboxReducer,
  type OutboxState,
  outboxUpdated,
} from './src/features/records/outbox.slice';
import {
  accountName,
  sessionEnded,
  sessionSlice,
  type SessionState,
  signedOut,
} from './src/features/session/session.slice';
import {
  settingsSlice,
  type SettingsState,
} from './src/features/settings/settings.slice';
import {
  sharingSlice,
  type SharingState,
} from './src/features/sharing/sharing.slice';
import {syncSlice, type SyncState} from './src/features/sync/sync.slice';
import {tripSlice, type TripState} from './src/features/trip/trip.slice';
import {serverApi} from './src/services';
import {Http} from './src/services/http.service';
import {StoredBook} from './src/sync/book/stored-book';
import {MediaLibrary} from './src/sync/media/media-library';
import {Outbox} from './src/sync/outbox/outbox';
import {checkFormat} from './src/sync/storage/format';
import {asStorageError, guardStorage} from './src/sync/storage/guarded-storage';
import {withLongValues} from './src/sync/storage/long-values';
import {SmallState} from './src/sync/storage/small-state';

export interface RootState {
  session: SessionState;
  settings: SettingsState;
  sync: SyncState;
  currentOrder: CurrentOrderState;
  sharing: SharingState;
  dashboard: DashboardState;
  trip: TripState;
  book: BookState;
  media: MediaState;
  outbox: OutboxState;
  serverApi: ReturnType<typeof serverApi.reducer>;
}

/** What thunks and listeners are handed. */
export interface Runtime {
  device: CoreDevice;
  http: Http;
  outbox: Outbox;
  book: StoredBook;
  media: MediaLibrary;
  syncTurn: Mutex;
  prepareBook?: (book: BookState) => Promise<void>;
}

export type AppThunk<Result = void> = (
  dispatch: AppDispatch,
  getState: () => RootState,
  runtime: Runtime,
) => Result;

export interface AppDispatch extends ThunkDispatch<
  RootState,
  Runtime,
  UnknownAction
> {
  <Result>(thunk: AppThunk<Result>): Result;
  (action: {type: 'listenerMiddleware/add'}): UnsubscribeListener;
}

export type AppStore = {dispatch: AppDispatch} & EnhancedStore<RootState>;

/** A store holds one account's data. Signing in or out means closing it and opening another. */
export interface OpenStore {
  store: AppStore;
  account: string;
  /** Whether someone other than the user it was opened for is now signed in, or nobody. */
  isStale: () => boolean;
  /** Rejects, and stays open, if something could not be stored. */
  close: () => Promise<void>;
}

const rootReducer = (
  forDevice: SmallState,
  forUser: SmallState,
): Reducer<RootState> =>
  combineReducers({
    session: forDevice.persist('session', sessionSlice.reducer),
    settings: forDevice.persist('settings', settingsSlice.reducer),
    sync: forUser.persist('sync', syncSlice.reducer, ['lastSyncAt']),
    currentOrder: forUser.persist('currentOrder', currentOrderSlice.reducer),
    sharing: forUser.persist('sharing', sharingSlice.reducer),
    dashboard: forUser.persist(
      'dashboard',
      dashboardSlice.reducer,
      KEPT_FIGURES,
    ),
    trip: forUser.persist('trip', tripSlice.reducer),
    book: bookReducer,
    media: mediaSlice.reducer,
    outbox: outboxReducer,
    serverApi: serverApi.reducer,
  });

const createStore = (reducer: Reducer<RootState>, runtime: Runtime): AppStore =>
  configureStore({
    reducer,
    // These checks, like the developer tools, would walk the whole book at every action.
    devTools: false,
    middleware: defaults =>
      defaults({
        thunk: {extraArgument: runtime},
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(createListenerMiddleware({extra: runtime}).middleware)
        .concat(serverApi.middleware),
  }) as AppStore;

/** Reads everything first. If a read fails this rejects, and nothing has been written. */
export async function openStore(device: CoreDevice): Promise<OpenStore> {
  let isClosed = false;
  const guard = (storage: KeyValueStorage): KeyValueStorage =>
    withLongValues(
      guardStorage(storage, () => isClosed),
      () => device.newId(),
    );
  const common = guard(device.openStorage('linefolio'));
  const stampCommonFormat = await checkFormat(common);
  const forDevice = await SmallState.open(common);
  const session = await forDevice.peek<SessionState>('session');
  const account = accountName(session);
  const media = new MediaLibrary(device, account);
  const storage = guard(media.yieldingTo(device.openStorage(account)));
  const stampFormat = await checkFormat(storage);
  const [
    forUser,
    outbox,
    book = new StoredBook(storage, device.newId()),
    token,
  ] = await Promise.all([
    SmallState.open(storage),
    Outbox.open(storage),
    StoredBook.open(storage),
    device.secureStore.get(account).catch(asStorageError),
  ]);
  await Promise.all([stampCommonFormat(), stampFormat()]);

  const http = new Http(device.fetch, session?.serverUrl ?? '', token);
  const runtime = {device, http, outbox, book, media, syncTurn: new Mutex()};
  const store = createStore(rootReducer(forDevice, forUser), runtime);
  const persistor = await new Promise<Persistor>(resolve => {
    const started: Persistor = persistStore(store, null, () =>
      resolve(started),
    );
  });

  outbox.onUpdate = updates => store.dispatch(outboxUpdated(updates));
  http.onSessionEnded = () => store.dispatch(sessionEnded());
  outbox.onUpdate(outbox.entries().map(entry => ({entry})));
  store.dispatch(bookChanged(bookStateOf(book)));
  if (!token) {
    store.dispatch(signedOut());
  }

  return {
    store,
    account,
    isStale: () => accountName(store.getState().session) !== account,
    async close() {
      await outbox.whenWritten();
      await persistor.flush();
      await Promise.all([forDevice.flush(), forUser.flush()]);
      isClosed = true;
    },
  };
}
