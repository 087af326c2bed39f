import { millisToMidnight } from '../../utils/cycles';
import { followCalendar } from '../commands/usage';
import type { Scope } from './scope';

/** Timers know nothing of a new time zone, a corrected clock or deep sleep, so look regularly. */
const LOOK_EVERY = 30_000;

export function listenToCalendar({ dispatch, tools, own, timer }: Scope) {
  const next = timer(look);
  function look() {
    dispatch(followCalendar());
    next.restart(Math.min(LOOK_EVERY, millisToMidnight(tools.clock.now())));
  }
  own(tools.system.onForeground(look));
  look();
}
