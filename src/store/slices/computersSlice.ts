import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Computer } from '../../types/records';
import { computerForgotten, recordsOpened, sessionChanged } from './events';

export const computersSlice = createSlice({
  name: 'computers',
  initialState: [] as Computer[],
  reducers: {
    computerAdded(state, { payload }: PayloadAction<Computer>) {
      state.push(payload);
    },
    computerChanged(state, { payload }: PayloadAction<{ id: string } & Partial<Computer>>) {
      const computer = state.find(({ id }) => id === payload.id);
      if (computer) Object.assign(computer, payload);
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(recordsOpened, (state, { payload }) => payload.found.computers ?? state)
      .addCase(computerForgotten, (state, { payload }) => state.filter(({ id }) => id !== payload))
      .addCase(sessionChanged, (state, { payload }) => {
        const computer = state.find(({ id }) => id === payload.computerId);
        // A slot that runs out is no sign of life.
        if (!computer || payload.closeReason === 'link_lost') return;
        computer.lastSeenAt = payload.at;
        computer.serviceMode = payload.serviceMode;
      }),
});

export const { computerAdded, computerChanged } = computersSlice.actions;
