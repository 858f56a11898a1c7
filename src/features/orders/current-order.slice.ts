import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

export interface CurrentOrderState {
  /** The draft that products are added to. */
  orderId?: string;
}

const initialState: CurrentOrderState = {};

export const currentOrderSlice = createSlice({
  name: 'currentOrder',
  initialState,
  reducers: {
    draftChosen: (_state, {payload}: PayloadAction<string | undefined>) => ({
      orderId: payload,
    }),
  },
});

export const {draftChosen} = currentOrderSlice.actions;
