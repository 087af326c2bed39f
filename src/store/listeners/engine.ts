import type { EngineEvent } from '../../types/engine';
import { NO_BYTES } from '../../utils/usage';
import { receiveRequest, savePairing } from '../commands/pairing';
import { startSharing } from '../commands/sharing';
import type { State } from '../reducer';
import { selectEngineConfig } from '../selectors/engineConfig';
import { selectCapAllowances } from '../selectors/limits';
import { selectMode } from '../selectors/sharing';
import { selectAllowances, selectCounters } from '../selectors/usage';
import { engineReported } from '../slices/engineSlice';
import { engineStarted, sessionChanged } from '../slices/events';
import { attemptEnded } from '../slices/pairingSlice';
import type { Scope } from './scope';

function receive({ dispatch, getState, tools }: Scope, event: EngineEvent) {
  switch (event.type) {
    case 'ready':
      return dispatch(
        engineStarted({ run: event.run, lastApplied: getState().usage.today.applied }),
      );
    case 'identity':
      return dispatch(engineReported({ fingerprint: event.fingerprint }));
    case 'listener':
      return dispatch(engineReported({ listener: event.state }));
    case 'uplinkBlocked':
      return dispatch(engineReported({ uplinkBlocked: event.blocked }));
    case 'paused':
      return dispatch(engineReported({ pausedBy: event.shared, pausedComputers: event.computers }));
    case 'dns':
      return dispatch(engineReported({ dns: event.state }));
    case 'unresolvedRules':
      return dispatch(engineReported({ unresolvedRules: event.ids }));
    case 'session': {
      const bytes = selectCounters(getState()).sessions[event.id] ?? NO_BYTES;
      return dispatch(sessionChanged({ ...event, at: tools.clock.now().toISOString(), bytes }));
    }
    case 'appeared':
      return selectMode(getState()) === 'standby' && dispatch(startSharing());
    case 'pairingRequest':
      return dispatch(receiveRequest(event));
    case 'pairingAgreed':
      return dispatch(savePairing(event));
    case 'pairingEnded':
      return dispatch(attemptEnded(event));
  }
}

const selectUsageReport = (state: State) =>
  state.sharing.on && {
    run: state.engine.run,
    usage: { ...selectAllowances(state), computers: selectCapAllowances(state) },
  };

export function listenToEngine(scope: Scope) {
  const { engine } = scope.tools;
  scope.own(engine.subscribe((event) => void receive(scope, event)));
  // Both name the engine's run, so a restarted engine gets them afresh.
  scope.watch(selectEngineConfig, (config) => {
    if (config.ceilings) engine.send({ type: 'config', config });
  });
  scope.watch(selectUsageReport, (report) => {
    if (report && report.run) engine.send({ type: 'usage', ...report.usage });
  });
  engine.send({ type: 'sync' });
}
