import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {ReorderChange} from '../../../rules/reorders';

/** How a draft differs from the order that it was copied from. */
export interface ReorderReport {
  sourceLabel: string;
  changes: ReorderChange[];
}

export interface CurrentOrderState {
  /** The draft that products are added to. */
  orderId?: string;
  /** A buyer is looking at the screen. */
  isBuyerView: boolean;
  showsPictureGrid: boolean;
  /** By the draft's id, until it is dismissed or the draft is done with. */
  reorderReports: Record<string, ReorderReport>;
}

const initialState: CurrentOrderState = {
  isBuyerView: false,
  showsPictureGrid: false,
  reorderReports: {},
};

export const currentOrderSlice = createSlice({
  name: 'currentOrder',
  initialState,
  reducers: {
    draftChosen(state, {payload}: PayloadAction<string | undefined>) {
      state.orderId = payload;
    },
    buyerViewSwitched(state, {payload}: PayloadAction<boolean>) {
      state.isBuyerView = payload;
    },
    pictureGridSwitched(state, {payload}: PayloadAction<boolean>) {
      state.showsPictureGrid = payload;
    },
    reorderReported(
      state,
      {payload}: PayloadAction<{orderId: string; report: ReorderReport}>,
    ) {
      state.reorderReports[payload.orderId] = payload.report;
    },
    reorderReportDropped(state, {payload}: PayloadAction<string>) {
      delete state.reorderReports[payload];
    },
  },
});

export const {
  buyerViewSwitched,
  draftChosen,
  pictureGridSwitched,
  reorderReportDropped,
  reorderReported,
} = currentOrderSlice.actions;
