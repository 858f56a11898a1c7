import type {AppThunk} from '../../store';
import {serverNow} from '../features/session/clock';
import {
  syncFailed,
  syncStarted,
  syncSucceeded,
} from '../features/sync/sync.slice';
import {failureOf} from '../services/failure';
import {pull, pullAfresh} from './pull';
import {push} from './push';
import {sendBack} from './send-back';

const exchange =
  (): AppThunk<Promise<void>> =>
  async (dispatch, _getState, {outbox}) => {
    await dispatch(push());
    const settled = outbox.entries().filter(entry => entry.state === 'settled');
    await dispatch(pull());
    await outbox.remove(settled);
  };

const exchangeEvenIfRestored =
  (): AppThunk<Promise<void>> => async dispatch => {
    try {
      await dispatch(exchange());
    } catch (error) {
      if (failureOf(error).code !== 'epochChanged') {
        throw error;
      }
      await dispatch(sendBack());
      await dispatch(pullAfresh());
      await dispatch(exchange());
    }
  };

/** One sync, after any that is under way. Resolves to whether it succeeded. */
export const synchronize =
  (): AppThunk<Promise<boolean>> =>
  (dispatch, _getState, {syncTurn}) =>
    syncTurn.runExclusive(async () => {
      dispatch(syncStarted());
      try {
        await dispatch(exchangeEvenIfRestored());
        dispatch(syncSucceeded(dispatch(serverNow())));
        return true;
      } catch (error) {
        dispatch(syncFailed(failureOf(error)));
        return false;
      }
    });
