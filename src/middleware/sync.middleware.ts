import type {AppThunk} from '../../store';
import type {Unsubscribe} from '../device/core-device';
import {editsSaved} from '../features/records/outbox.slice';
import {networkChanged, syncRequested} from '../features/sync/sync.slice';
import {startSchedule} from '../sync/schedule';
import {synchronize} from '../sync/synchronize';
import {listen} from './listeners';
import {keepMediaOnDevice} from './media.middleware';

const AFTER_EDIT_MS = 1500;

/** Keeps the device in step with the server until it is stopped. */
export const keepInSync =
  (): AppThunk<Unsubscribe> =>
  (dispatch, _getState, {device, http}) => {
    const {syncWithin, stop} = startSchedule(() => dispatch(synchronize()));
    const stops: Unsubscribe[] = [
      stop,
      dispatch(keepMediaOnDevice()),
      dispatch(
        listen({actionCreator: syncRequested, effect: () => syncWithin(0)}),
      ),
      dispatch(
        listen({
          actionCreator: editsSaved,
          // Waits for a pause, so that a run of scans does not send the order again for each.
          async effect(_action, {cancelActiveListeners, delay}) {
            cancelActiveListeners();
            await delay(AFTER_EDIT_MS);
            syncWithin(0);
          },
        }),
      ),
      device.onForeground(() => syncWithin(0)),
      device.connectivity.watch(http.serverUrl, network => {
        dispatch(networkChanged(network));
        syncWithin(0);
      }),
    ];
    return () => stops.forEach(stopOne => stopOne());
  };
