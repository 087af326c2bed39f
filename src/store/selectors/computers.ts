import type { Session } from '../../types/records';
import type { ComputerView } from '../../types/views';
import { NO_BYTES } from '../../utils/usage';
import type { State } from '../reducer';
import { memo, slice } from './memo';
import { selectCounters } from './usage';

const RECENT_SESSIONS = 10;

const selectLinks = memo([slice('sessions')], (sessions) => {
  const links = new Map<string, ComputerView['link']>();
  for (const { computerId, state, transport } of sessions) {
    const isOpen = state === 'active' || state === 'reconnecting';
    if (isOpen && !links.has(computerId)) links.set(computerId, { state, transport });
  }
  return links;
});

export const selectComputers = memo(
  [
    slice('computers'),
    slice('secrets'),
    selectLinks,
    (state) => state.sharing.on,
    (state) => state.engine.pausedComputers,
  ],
  (computers, secrets, links, sharing, paused) =>
    computers.map((computer): ComputerView => ({
      ...computer,
      link: (sharing && computer.status === 'approved' && links.get(computer.id)) || null,
      pausedByCap: paused.includes(computer.id),
      needsPairing: !secrets[computer.id],
    })),
);

export const selectConnectedComputers = memo([selectComputers], (computers) =>
  computers.filter(({ link }) => link),
);

export const selectComputer = (state: State, id: string) =>
  selectComputers(state).find((computer) => computer.id === id) ?? null;

export const selectSpeed = (state: State, id: string) => state.speeds.computers[id] ?? NO_BYTES;

export function selectRecentSessions(state: State, computerId: string): Session[] {
  const counters = selectCounters(state).sessions;
  return state.sessions
    .filter((session) => session.computerId === computerId)
    .slice(0, RECENT_SESSIONS)
    .map((session) => {
      const live = counters[session.id];
      return live ? { ...session, bytesUp: live.up, bytesDown: live.down } : session;
    });
}
