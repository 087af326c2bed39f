import type { Allowance, Ceilings, SharedLimit } from '../../types/engine';
import type { LimitAlert } from '../../types/views';
import { NO_BYTES, sumCounts, totalOf } from '../../utils/usage';
import { memo, slice, STEADY } from './memo';
import {
  selectAllowances,
  selectCounters,
  selectCurrentCycle,
  selectMonthByComputer,
  selectToday,
} from './usage';

/** Where one limit stands in its period, and in which periods the owner was last told. */
export interface Gauge extends Omit<LimitAlert, 'level'> {
  level: LimitAlert['level'] | null;
  period: string;
  told: Record<LimitAlert['level'], string | null>;
}

export const selectCapAllowances = memo(
  [slice('computers'), selectMonthByComputer],
  (computers, month): Record<string, Allowance> =>
    Object.fromEntries(
      computers.map(({ id, monthlyCapBytes }) => [
        id,
        { used: totalOf(month.get(id) ?? NO_BYTES), limit: monthlyCapBytes },
      ]),
    ),
);

const leftOf = ({ used, limit }: Allowance) => (limit ?? Infinity) - used;

/** A counter and the usage grow together, so a ceiling stands still while traffic flows. */
const ceilingOf = (counter: number, allowance: Allowance) =>
  Math.max(0, counter + leftOf(allowance));

export const selectCeilings = memo(
  [
    (state) => state.engine.run,
    (state) => state.limits.action,
    selectCounters,
    selectAllowances,
    selectCapAllowances,
  ],
  (run, action, { computers: counters }, allowances, caps): Ceilings | null => {
    if (run === null) return null;
    // When both are spent, name the one that lasts longer.
    const limit: SharedLimit =
      leftOf(allowances.monthly) <= Math.max(0, leftOf(allowances.daily)) ? 'monthly' : 'daily';
    const bytes = ceilingOf(totalOf(sumCounts(Object.values(counters))), allowances[limit]);
    const computers = Object.entries(caps)
      .filter(([, cap]) => cap.limit !== null)
      .map(([id, cap]) => [id, ceilingOf(totalOf(counters[id] ?? NO_BYTES), cap)]);
    return {
      run,
      shared: action === 'pause' && bytes < Infinity ? { bytes, limit } : null,
      computers: Object.fromEntries(computers),
    };
  },
  STEADY,
);

export const selectGauges = memo(
  [
    slice('limits'),
    slice('computers'),
    selectAllowances,
    selectCapAllowances,
    selectToday,
    selectCurrentCycle,
  ],
  (limits, computers, { daily, monthly }, caps, today, cycle): Gauge[] => {
    const gauge = ({ used, limit }: Allowance, about: Omit<Gauge, 'level' | 'limit'>): Gauge[] => {
      if (limit === null) return [];
      const isNear = used * 100 >= limit * limits.warnPercent;
      return [{ ...about, limit, level: used >= limit ? 'reached' : isNear ? 'warned' : null }];
    };
    return [
      ...gauge(monthly, {
        subject: 'monthly',
        computer: null,
        period: cycle.first,
        told: { warned: limits.warnedMonthly, reached: limits.reachedMonthly },
      }),
      ...gauge(daily, {
        subject: 'daily',
        computer: null,
        period: today,
        told: { warned: limits.warnedDaily, reached: limits.reachedDaily },
      }),
      ...computers.flatMap(({ id, name, warnedCap, reachedCap }) =>
        gauge(caps[id], {
          subject: 'computer',
          computer: { id, name },
          period: cycle.first,
          told: { warned: warnedCap, reached: reachedCap },
        }),
      ),
    ];
  },
  STEADY,
);
