import type { ByteCount } from '../../types/engine';
import { totalOf } from '../../utils/usage';
import { applyCounters } from '../commands/usage';
import { secondMeasured } from '../slices/speedsSlice';
import type { Scope } from './scope';

const SECOND = 1_000;
/** How long after a report the next one is overdue, which means that nothing has moved. */
const OVERDUE = 1_600;

/** The engine reports once a second while bytes move, so each report's gain is also a speed. */
export function listenToCounters({ dispatch, getState, tools, own, timer }: Scope) {
  const silence = timer(() => measure({}, SECOND));
  let isCatchingUp = true;

  function measure(speeds: Record<string, ByteCount>, nextDue: number) {
    if (!getState().sharing.on) return;
    dispatch(secondMeasured(speeds));
    // Once the graph is flat, nothing wakes or redraws until bytes move again.
    if (getState().speeds.history.some(totalOf)) silence.restart(nextDue);
  }

  own(
    tools.engine.subscribe((event) => {
      if (event.type !== 'counters' || event.run !== getState().engine.run) return;
      const growth = dispatch(applyCounters(event));
      // The first report holds all that passed while the app was away.
      if (!isCatchingUp && Object.keys(growth).length > 0) measure(growth, OVERDUE);
      isCatchingUp = false;
    }),
  );
}
