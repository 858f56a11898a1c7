import {dayIn} from '../../../rules/calendar';
import type {AppThunk} from '../../../store';
import {selectCompany} from '../records/records.selectors';
import {clockCorrected} from './session.slice';

const WORTH_CORRECTING_MS = 500;

/** The present by the server's clock, as near as this device knows it. */
export const serverNow =
  (): AppThunk<string> =>
  (_dispatch, getState, {device}) =>
    new Date(device.now() + getState().session.clockOffsetMs).toISOString();

export const companyToday = (): AppThunk<string> => (dispatch, getState) =>
  dayIn(selectCompany(getState()).timeZone, new Date(dispatch(serverNow())));

export const noteServerTime =
  (serverTime: string): AppThunk =>
  (dispatch, getState, {device}) => {
    const offsetMs = Date.parse(serverTime) - device.now();
    if (
      Math.abs(offsetMs - getState().session.clockOffsetMs) >
      WORTH_CORRECTING_MS
    ) {
      dispatch(clockCorrected(offsetMs));
    }
  };
