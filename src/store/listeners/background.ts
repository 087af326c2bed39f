import type { BackgroundPlan } from '../../services';
import type { State } from '../reducer';
import { selectConnectedComputers } from '../selectors/computers';
import { sameData } from '../selectors/memo';
import { selectLanguage, selectMode } from '../selectors/sharing';
import { selectAllowances } from '../selectors/usage';
import { deviceChanged } from '../slices/deviceSlice';
import { serviceText, type ServiceFacts } from '../wording';
import type { Scope } from './scope';

/** Android drops notification updates that come too fast, and each one costs battery. */
const SHOW_USAGE_EVERY = 5_000;

function selectFacts(state: State): ServiceFacts | null {
  const mode = selectMode(state);
  if (mode === 'off') return null;
  return {
    language: selectLanguage(state),
    sharing: mode === 'sharing',
    computers: selectConnectedComputers(state).length,
    pausedBy: state.engine.pausedBy,
    uplink: state.device.uplink,
    autoStart: state.settings.autoStart,
    keepScreenOn: mode === 'sharing' && state.settings.keepScreenOn,
  };
}

function planOf(state: State): BackgroundPlan | null {
  const facts = selectFacts(state);
  return (
    facts && {
      sharing: facts.sharing,
      startAfterBoot: facts.autoStart,
      holdWakeLocks: facts.computers > 0,
      keepScreenOn: facts.keepScreenOn,
      notification: serviceText(facts, selectAllowances(state).daily.used),
    }
  );
}

export function listenToRunInBackground({ dispatch, getState, tools, own, watch, timer }: Scope) {
  let latest: { plan: BackgroundPlan | null } | undefined;

  function apply() {
    const attempt = { plan: planOf(getState()) };
    if (sameData(attempt, latest) && !getState().device.backgroundRefused) return;
    latest = attempt;
    const report = (backgroundRefused: boolean) => () => {
      if (attempt === latest) dispatch(deviceChanged({ backgroundRefused }));
    };
    tools.background.apply(attempt.plan).then(report(false), report(attempt.plan !== null));
  }

  const later = timer(apply);
  watch(selectFacts, apply);
  watch(
    (state) => selectAllowances(state).daily.used,
    () => later.startIfIdle(SHOW_USAGE_EVERY),
  );
  // A service that was refused in the background may start from the foreground.
  own(tools.system.onForeground(apply));
}
