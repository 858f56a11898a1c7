import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {CurrentFigures, Period} from '../../../models/dashboard';
import type {Failure} from '../../services/failure';

/** The current periods' figures as of the last sync, kept for when there is no network. */
export interface DashboardState extends Partial<CurrentFigures> {
  period: Period;
  /** Why the last sync brought no figures. */
  failure?: Failure;
}

const initialState: DashboardState = {period: 'month'};

export const KEPT_FIGURES: (keyof DashboardState)[] = [
  'period',
  'asOf',
  'version',
  'periods',
];

export const dashboardSlice = createSlice({
  name: 'dashboard',
  initialState,
  reducers: {
    figuresReceived: (state, {payload}: PayloadAction<CurrentFigures>) => ({
      ...state,
      ...payload,
      failure: undefined,
    }),
    figuresFailed(state, {payload}: PayloadAction<Failure>) {
      state.failure = payload;
    },
    periodChosen(state, {payload}: PayloadAction<Period>) {
      state.period = payload;
    },
  },
});

export const {figuresReceived, figuresFailed, periodChosen} =
  dashboardSlice.actions;
