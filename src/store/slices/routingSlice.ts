import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Routing } from '../../types/records';
import { recordsOpened } from './events';

const initialState: Routing = { mode: 'all', rules: [] };

export const routingSlice = createSlice({
  name: 'routing',
  initialState,
  reducers: {
    routingChanged: (state, { payload }: PayloadAction<Partial<Routing>>) =>
      Object.assign(state, payload),
  },
  extraReducers: (builder) =>
    builder.addCase(recordsOpened, (state, { payload }) => payload.found.routing ?? state),
});

export const { routingChanged } = routingSlice.actions;
