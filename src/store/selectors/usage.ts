import type { ByteCount } from '../../types/engine';
import type { UsageDay } from '../../types/records';
import type { Allowances, ComputerUsage, Cycle, DayTotal, UsageSummary } from '../../types/views';
import { cycleOf, eachDay, shiftDay } from '../../utils/cycles';
import { forecastOf, PACE_DAYS } from '../../utils/forecast';
import { NO_BYTES, sumBy, sumCounts, sumRows, totalOf, type Sums } from '../../utils/usage';
import type { State } from '../reducer';
import { memo, slice } from './memo';

const COMPUTER_CHART_DAYS = 30;

type Span = Pick<Cycle, 'first' | 'last'>;
type Counters = Record<'computers' | 'sessions', Record<string, ByteCount>>;
export type WhichCycle = 'current' | 'previous';

const NO_COUNTERS: Counters = { computers: {}, sessions: {} };

const within = (rows: UsageDay[], { first, last }: Span) =>
  rows.filter(({ date }) => date >= first && date <= last);

const chartOf = (days: string[], sums: Sums): DayTotal[] =>
  days.map((date) => ({ date, ...(sums.get(date) ?? NO_BYTES) }));

/** The counters of the engine's present run that usage already includes. */
export function selectCounters({ usage, engine }: State): Counters {
  const { applied } = usage.today;
  return applied?.run === engine.run ? applied : NO_COUNTERS;
}

export const selectToday = (state: State) => state.usage.today.date;
const selectTodayRows = (state: State) => state.usage.today.rows;
const selectHistory = (state: State) => state.usage.history;
const selectResetDay = (state: State) => state.limits.resetDay;

export const selectCurrentCycle = memo([selectToday, selectResetDay], cycleOf);

const selectCycles = memo([selectCurrentCycle, selectResetDay], (current, resetDay) => ({
  current,
  previous: cycleOf(shiftDay(current.first, -1), resetDay),
}));

export const selectCycle = (state: State, which: WhichCycle) => selectCycles(state)[which];

// The history is summed once a day. Each second adds only today's few rows to those sums.
const selectPastByDate = memo([selectHistory], (history) => sumBy('date', history));

const selectPastByComputer = memo([selectHistory, selectCurrentCycle], (history, cycle) =>
  sumBy('computerId', within(history, cycle)),
);

export const selectMonthByComputer = memo([selectTodayRows, selectPastByComputer], (rows, past) =>
  sumBy('computerId', rows, past),
);

export const selectComputerMonth = (state: State, id: string) =>
  selectMonthByComputer(state).get(id) ?? NO_BYTES;

const selectTodayTotal = memo([selectTodayRows], sumRows);
const selectMonthTotal = memo([selectMonthByComputer], (sums) => sumCounts([...sums.values()]));

export const selectAllowances = memo(
  [selectTodayTotal, selectMonthTotal, slice('limits')],
  (today, month, limits): Allowances => ({
    daily: { used: totalOf(today), limit: limits.dailyBytes },
    monthly: { used: totalOf(month), limit: limits.monthlyBytes },
  }),
);

const selectPastCharts = memo([selectCycles, selectPastByDate], ({ current, previous }, sums) => ({
  current: chartOf(eachDay(current.first, current.last), sums),
  previous: chartOf(eachDay(previous.first, previous.last), sums),
}));

const withToday = (chart: DayTotal[], date: string, rows: UsageDay[]) =>
  chart.map((day) => (day.date === date ? { date, ...sumRows(rows) } : day));

export const selectCycleDays = (state: State, which: WhichCycle): DayTotal[] =>
  withToday(selectPastCharts(state)[which], selectToday(state), selectTodayRows(state));

const ofComputer = (rows: UsageDay[], id: string) => rows.filter((row) => row.computerId === id);

const selectPastComputerChart = memo(
  [selectHistory, selectToday, (_, id: string) => id],
  (history, today, id) =>
    chartOf(
      eachDay(shiftDay(today, 1 - COMPUTER_CHART_DAYS), today),
      sumBy('date', ofComputer(history, id)),
    ),
);

export const selectComputerDays = (state: State, id: string): DayTotal[] =>
  withToday(
    selectPastComputerChart(state, id),
    selectToday(state),
    ofComputer(selectTodayRows(state), id),
  );

const selectRecentDays = memo([selectPastByDate, selectToday], (sums, today) => {
  const [firstRecorded = today] = [...sums.keys()].sort();
  const week = eachDay(shiftDay(today, -PACE_DAYS), shiftDay(today, -1));
  return week
    .filter((day) => day >= firstRecorded)
    .map((day) => totalOf(sums.get(day) ?? NO_BYTES));
});

const selectForecast = memo(
  [selectAllowances, selectToday, selectCurrentCycle, selectRecentDays, slice('limits')],
  (allowances, today, cycle, recentDays, { action }) =>
    forecastOf({ ...allowances, today, cycle, recentDays, pauses: action === 'pause' }),
);

const selectBreakdown = memo(
  [slice('computers'), selectTodayRows, selectMonthByComputer],
  (computers, rows, month): ComputerUsage[] => {
    const today = sumBy('computerId', rows);
    const usageOf = (ids: string[]) => ({
      today: sumCounts(ids.map((id) => today.get(id) ?? NO_BYTES)),
      month: sumCounts(ids.map((id) => month.get(id) ?? NO_BYTES)),
    });
    const paired = computers
      .map(({ id, name, os }) => ({ computer: { id, name, os }, ...usageOf([id]) }))
      .sort((a, b) => totalOf(b.month) - totalOf(a.month));
    const removedIds = [...month.keys()].filter((key) => !computers.some(({ id }) => id === key));
    return [...paired, { computer: null, ...usageOf(removedIds) }].filter(
      (usage) => totalOf(usage.month) > 0,
    );
  },
);

export const selectUsageSummary = (state: State): UsageSummary => ({
  empty: selectHistory(state).length + selectTodayRows(state).length === 0,
  today: selectTodayTotal(state),
  month: selectMonthTotal(state),
  computers: selectBreakdown(state),
  forecast: selectForecast(state),
});
