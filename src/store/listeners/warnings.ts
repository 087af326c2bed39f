import { selectGauges, type Gauge } from '../selectors/limits';
import { computerChanged } from '../slices/computersSlice';
import { limitsChanged } from '../slices/limitsSlice';
import { limitText, notify } from '../wording';
import type { Scope } from './scope';

const LEVELS = ['warned', 'reached'] as const;

/**
 * Finds a level that was passed and not yet told of in this period, or the reverse: after a raised
 * limit or a reset, the owner is due a new warning.
 */
function findNews(gauges: Gauge[]) {
  for (const gauge of gauges) {
    for (const level of LEVELS) {
      const isPassed = gauge.level === level || gauge.level === 'reached';
      if (isPassed !== (gauge.told[level] === gauge.period)) return { gauge, level, isPassed };
    }
  }
  return null;
}

function remember({ subject, computer }: Gauge, { warned, reached }: Gauge['told']) {
  if (computer) return computerChanged({ id: computer.id, warnedCap: warned, reachedCap: reached });
  return subject === 'daily'
    ? limitsChanged({ warnedDaily: warned, reachedDaily: reached })
    : limitsChanged({ warnedMonthly: warned, reachedMonthly: reached });
}

export function listenToWarn({ dispatch, getState, watch }: Scope) {
  // Remembering one piece of news changes the gauges, which brings up the next.
  watch(selectGauges, (gauges) => {
    const news = findNews(gauges);
    if (!news) return;
    const { gauge, level, isPassed } = news;
    if (isPassed) {
      const text = limitText(getState(), { ...gauge, level });
      dispatch(notify(gauge.computer?.id ?? gauge.subject, text));
    }
    dispatch(remember(gauge, { ...gauge.told, [level]: isPassed ? gauge.period : null }));
  });
}
