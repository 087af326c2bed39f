import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Limits } from '../../types/records';
import { recordsOpened } from './events';

const initialState: Limits = {
  dailyBytes: null,
  monthlyBytes: null,
  resetDay: 1,
  warnPercent: 80,
  action: 'pause',
  warnedDaily: null,
  warnedMonthly: null,
  reachedDaily: null,
  reachedMonthly: null,
};

export const limitsSlice = createSlice({
  name: 'limits',
  initialState,
  reducers: {
    limitsChanged: (state, { payload }: PayloadAction<Partial<Limits>>) =>
      Object.assign(state, payload),
  },
  extraReducers: (builder) =>
    builder.addCase(recordsOpened, (state, { payload }) => payload.found.limits ?? state),
});

export const { limitsChanged } = limitsSlice.actions;
