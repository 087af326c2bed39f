import type { Allowances, Cycle, Forecast } from '../types/views';
import { daysBetween, shiftDay } from './cycles';

/** A whole week, so that weekdays and the weekend both count. */
export const PACE_DAYS = 7;

interface Outlook extends Allowances {
  today: string;
  cycle: Cycle;
  /** The totals of the whole days before today, from the first recorded day on. */
  recentDays: number[];
  /** Whether the daily limit stops traffic, and so bounds the pace. */
  pauses: boolean;
}

const mean = (values: number[]) =>
  values.reduce((sum, value) => sum + value, 0) / Math.max(values.length, 1);

export function forecastOf(outlook: Outlook): Forecast | null {
  const { today, cycle, recentDays, daily, monthly, pauses } = outlook;
  // Today is unfinished, so it may raise the pace but never lowers it.
  const freePace = Math.max(mean(recentDays), mean([...recentDays, daily.used]));
  const pace = pauses ? Math.min(freePace, daily.limit ?? Infinity) : freePace;
  const limit = monthly.limit ?? Infinity;
  if (pace === 0 || monthly.used >= limit) return null;

  const byTonight = monthly.used + Math.max(0, pace - daily.used);
  const daysLeft = daysBetween(today, cycle.last);
  const daysToLimit = Math.max(0, Math.ceil((limit - byTonight) / pace));
  return {
    cycleBytes: Math.round(byTonight + pace * daysLeft),
    limitReachedOn: daysToLimit <= daysLeft ? shiftDay(today, daysToLimit) : null,
  };
}
