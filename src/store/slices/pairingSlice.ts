import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { PairingRequest } from '../../types/engine';
import type { Pairing } from '../../types/views';
import { engineStarted, sharingStopped, type EventOf } from './events';

const WINDOW_MILLIS = 120_000;
/** A computer that arrives as the window ends still leaves time to read six digits. */
const LEAST_TIME_TO_COMPARE = 30_000;

type Attempt = Extract<Pairing, { request: PairingRequest }>;
type Outcome = Exclude<Pairing, { window: string }>;

/** Once saving has begun, only its own result ends the pairing. */
export const isUndecided = (pairing: Pairing): pairing is Attempt =>
  pairing.phase === 'comparing' || pairing.phase === 'confirming';

const waitAgain = ({ window, endsAt }: Attempt): Pairing => ({
  phase: 'waiting',
  window,
  endsAt,
  interrupted: true,
});

export const pairingSlice = createSlice({
  name: 'pairing',
  initialState: { phase: 'closed' } as Pairing,
  reducers: {
    windowOpened: (_, { payload }: PayloadAction<{ window: string; now: number }>): Pairing => ({
      phase: 'waiting',
      window: payload.window,
      endsAt: payload.now + WINDOW_MILLIS,
      interrupted: false,
    }),
    requestArrived(state, { payload }: PayloadAction<{ request: PairingRequest; now: number }>) {
      if (state.phase !== 'waiting') return state;
      const endsAt = Math.max(state.endsAt, payload.now + LEAST_TIME_TO_COMPARE);
      return { phase: 'comparing', window: state.window, endsAt, request: payload.request };
    },
    attemptAdvanced(state, { payload }: PayloadAction<'confirming' | 'saving'>) {
      if (isUndecided(state)) state.phase = payload;
    },
    attemptEnded(state, { payload }: PayloadAction<EventOf<'pairingEnded'>>): Pairing {
      if ('request' in state && state.request.attempt !== payload.attempt) return state;
      if (state.phase !== 'waiting' && !isUndecided(state)) return state;
      if (payload.attemptsLeft === 0) return { phase: 'failed', cause: 'no_attempts_left' };
      return state.phase === 'waiting' ? state : waitAgain(state);
    },
    /** With a `window`, the outcome is dropped if the owner has left that window since. */
    pairingFinished(state, { payload }: PayloadAction<{ outcome: Outcome; window?: string }>) {
      const isCurrent = 'window' in state && state.window === payload.window;
      return isCurrent || !payload.window ? payload.outcome : state;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(engineStarted, (state) => (isUndecided(state) ? waitAgain(state) : state))
      .addCase(sharingStopped, (state) =>
        state.phase === 'waiting' || isUndecided(state)
          ? { phase: 'failed', cause: 'stopped' }
          : state,
      ),
});

export const { windowOpened, requestArrived, attemptAdvanced, attemptEnded, pairingFinished } =
  pairingSlice.actions;
