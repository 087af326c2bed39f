import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { SharedLimit } from '../../types/engine';
import { engineStarted, type EventOf } from './events';

/** What the engine last said about itself. */
interface EngineState {
  run: string | null;
  fingerprint: string | null;
  listener: EventOf<'listener'>['state'];
  uplinkBlocked: boolean;
  pausedBy: SharedLimit | null;
  pausedComputers: string[];
  dns: EventOf<'dns'>['state'];
  unresolvedRules: string[];
}

const initialState: EngineState = {
  run: null,
  fingerprint: null,
  listener: 'closed',
  uplinkBlocked: false,
  pausedBy: null,
  pausedComputers: [],
  dns: 'ok',
  unresolvedRules: [],
};

export const engineSlice = createSlice({
  name: 'engine',
  initialState,
  reducers: {
    engineReported: (state, { payload }: PayloadAction<Partial<EngineState>>) =>
      Object.assign(state, payload),
  },
  extraReducers: (builder) =>
    builder.addCase(engineStarted, (_, { payload }) => ({ ...initialState, run: payload.run })),
});

export const { engineReported } = engineSlice.actions;
