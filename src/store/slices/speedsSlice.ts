import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ByteCount } from '../../types/engine';
import { NO_BYTES, sumCounts } from '../../utils/usage';
import { sharingStopped } from './events';

const HISTORY_SECONDS = 60;

/** In bytes a second. */
interface SpeedsState {
  computers: Record<string, ByteCount>;
  /** All computers together, oldest first. */
  history: ByteCount[];
}

const initialState: SpeedsState = { computers: {}, history: Array(HISTORY_SECONDS).fill(NO_BYTES) };

export const speedsSlice = createSlice({
  name: 'speeds',
  initialState,
  reducers: {
    secondMeasured(state, { payload }: PayloadAction<Record<string, ByteCount>>) {
      state.computers = payload;
      state.history.shift();
      state.history.push(sumCounts(Object.values(payload)));
    },
  },
  extraReducers: (builder) => builder.addCase(sharingStopped, () => initialState),
});

export const { secondMeasured } = speedsSlice.actions;
