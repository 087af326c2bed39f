import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Unreadable } from '../../services/recordStorage';
import { recordsOpened } from './events';

interface StorageState {
  startup: 'loading' | 'ready' | 'failed';
  unreadable: Unreadable[];
  /** Whether the state holds changes that storage has refused. */
  saveFailed: boolean;
}

const initialState: StorageState = { startup: 'loading', unreadable: [], saveFailed: false };

export const storageSlice = createSlice({
  name: 'storage',
  initialState,
  reducers: {
    startupChanged(state, { payload }: PayloadAction<StorageState['startup']>) {
      state.startup = payload;
    },
    saveEnded(state, { payload }: PayloadAction<{ failed: boolean }>) {
      state.saveFailed = payload.failed;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(recordsOpened, (state, { payload }) => {
      state.unreadable = payload.unreadable;
    }),
});

export const { startupChanged, saveEnded } = storageSlice.actions;
