import type {AppThunk} from '../../store';
import type {Unsubscribe} from '../device/core-device';
import {
  figuresFailed,
  figuresReceived,
} from '../features/dashboard/dashboard.slice';
import {syncSucceeded} from '../features/sync/sync.slice';
import {fetchCurrentFigures} from '../services/dashboard.service';
import {failureOf} from '../services/failure';
import {listen} from './listeners';

const refreshFigures =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, {http}) => {
    try {
      const {version} = getState().dashboard;
      dispatch(figuresReceived(await fetchCurrentFigures(http, version)));
    } catch (error) {
      dispatch(figuresFailed(failureOf(error)));
    }
  };

/** Follows each sync, and is no part of it, so it can neither fail nor delay one. */
export const keepFiguresFresh = (): AppThunk<Unsubscribe> => dispatch => {
  let isRunning = false;
  let isStale = false;
  // One call at a time, so that a late reply cannot replace a newer one.
  async function effect(): Promise<void> {
    isStale = true;
    while (isStale && !isRunning) {
      isStale = false;
      isRunning = true;
      await dispatch(refreshFigures());
      isRunning = false;
    }
  }
  return dispatch(listen({actionCreator: syncSucceeded, effect}));
};
