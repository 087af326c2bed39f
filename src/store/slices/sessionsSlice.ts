import { createSlice } from '@reduxjs/toolkit';
import type { ByteCount, CloseReason } from '../../types/engine';
import { MAX_SESSIONS, type Session } from '../../types/records';
import { NO_BYTES } from '../../utils/usage';
import { computerForgotten, engineStarted, recordsOpened, sessionChanged } from './events';

/** An open session's bytes are the engine's counters. They enter its record when it closes. */
const OPEN = { endedAt: null, closeReason: null, bytesUp: 0, bytesDown: 0 };

const closed = (endedAt: string, closeReason: CloseReason | null, bytes: ByteCount) => ({
  state: 'closed',
  endedAt,
  closeReason,
  bytesUp: bytes.up,
  bytesDown: bytes.down,
});

function dropOldest(sessions: Session[]) {
  sessions.splice(sessions.map(({ state }) => state).lastIndexOf('closed'), 1);
}

/** Newest first. */
export const sessionsSlice = createSlice({
  name: 'sessions',
  initialState: [] as Session[],
  reducers: {},
  extraReducers: (builder) =>
    builder
      .addCase(recordsOpened, (sessions, { payload }) => payload.found.sessions ?? sessions)
      .addCase(computerForgotten, (sessions, { payload }) =>
        sessions.filter(({ computerId }) => computerId !== payload),
      )
      // The engine goes on to name the sessions that it still has, which opens those again.
      .addCase(engineStarted, (sessions, { payload: { lastApplied } }) => {
        for (const session of sessions.filter(({ state }) => state !== 'closed')) {
          const bytes = lastApplied?.sessions[session.id];
          const endedAt = bytes ? lastApplied.at : session.startedAt;
          Object.assign(session, closed(endedAt, 'error', bytes ?? NO_BYTES));
        }
      })
      .addCase(sessionChanged, (sessions, { payload }) => {
        const { id, computerId, transport, state, closeReason, at, bytes } = payload;
        const session = sessions.find((known) => known.id === id);
        if (state === 'closed') {
          if (session) Object.assign(session, closed(at, closeReason, bytes));
        } else if (session) {
          Object.assign(session, { transport, state, ...OPEN });
        } else if (state !== 'handshaking') {
          // Only a computer that got in has a record: a refused one retries for hours.
          sessions.unshift({ id, computerId, transport, state, startedAt: at, ...OPEN });
          if (sessions.length > MAX_SESSIONS) dropOldest(sessions);
        }
      }),
});
