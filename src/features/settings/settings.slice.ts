import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

export type Appearance = 'dark' | 'light' | 'device';

export interface SettingsState {
  appearance: Appearance;
  /** For media. */
  isWifiOnly: boolean;
}

const DEFAULT_SETTINGS: SettingsState = {
  appearance: 'dark',
  isWifiOnly: true,
};

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: DEFAULT_SETTINGS,
  reducers: {
    settingsChanged: (
      state,
      {payload}: PayloadAction<Partial<SettingsState>>,
    ) => ({
      ...state,
      ...payload,
    }),
  },
});

export const {settingsChanged} = settingsSlice.actions;
