import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Settings } from '../../types/records';
import { recordsOpened } from './events';

const initialState: Settings = {
  transportPref: 'auto',
  autoReconnect: true,
  autoStart: false,
  onboarded: false,
  keepScreenOn: false,
  band: 'auto',
  theme: 'system',
  language: 'system',
};

export const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    settingsChanged: (state, { payload }: PayloadAction<Partial<Settings>>) =>
      Object.assign(state, payload),
  },
  extraReducers: (builder) =>
    builder.addCase(recordsOpened, (state, { payload }) => payload.found.settings ?? state),
});

export const { settingsChanged } = settingsSlice.actions;
