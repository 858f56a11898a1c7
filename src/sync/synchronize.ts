import type {AppThunk} from '../../store';
import {serverNow} from '../features/session/clock';
import {
  syncFailed,
  syncStarted,
  syncSucceeded,
} from '../features/sync/sync.slice';
import {failureOf} from '../services/failure';
import {pull} from './pull';
import {push} from './push';

/** One sync, after any that is under way. Resolves to whether it succeeded. */
export const synchronize =
  (): AppThunk<Promise<boolean>> =>
  (dispatch, _getState, {outbox, syncTurn}) =>
    syncTurn.runExclusive(async () => {
      dispatch(syncStarted());
      try {
        await dispatch(push());
        const settled = outbox
          .entries()
          .filter(entry => entry.state === 'settled');
        await dispatch(pull());
        await outbox.remove(settled);
        dispatch(syncSucceeded(dispatch(serverNow())));
        return true;
      } catch (error) {
        dispatch(syncFailed(failureOf(error)));
        return false;
      }
    });
