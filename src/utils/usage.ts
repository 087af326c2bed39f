import type { ByteCount } from '../types/engine';
import type { UsageDay } from '../types/records';

/** The computer id under which forgotten computers' bytes go on counting. */
export const REMOVED = 'removed';

export const NO_BYTES: ByteCount = { up: 0, down: 0 };

export const totalOf = ({ up, down }: ByteCount): number => up + down;

export const addCounts = (a: ByteCount, b: ByteCount): ByteCount => ({
  up: a.up + b.up,
  down: a.down + b.down,
});

export const sumCounts = (counts: ByteCount[]): ByteCount => counts.reduce(addCounts, NO_BYTES);

const countOf = (row: UsageDay): ByteCount => ({ up: row.bytesUp, down: row.bytesDown });

export const sumRows = (rows: UsageDay[]): ByteCount => sumCounts(rows.map(countOf));

export type Sums = ReadonlyMap<string, ByteCount>;

/** Adds rows up by day or by computer, on top of `earlier` sums. */
export function sumBy(field: 'date' | 'computerId', rows: UsageDay[], earlier?: Sums): Sums {
  const sums = new Map(earlier);
  for (const row of rows) {
    sums.set(row[field], addCounts(sums.get(row[field]) ?? NO_BYTES, countOf(row)));
  }
  return sums;
}

/** Leaves one row for each day and computer. */
export function mergeRows(rows: UsageDay[]): UsageDay[] {
  const merged = new Map<string, UsageDay>();
  for (const row of rows) {
    const key = row.date + row.computerId;
    const { bytesUp = 0, bytesDown = 0 } = merged.get(key) ?? {};
    merged.set(key, {
      ...row,
      bytesUp: bytesUp + row.bytesUp,
      bytesDown: bytesDown + row.bytesDown,
    });
  }
  return [...merged.values()];
}

/** Counts recorded days, not days on the calendar, so that a wrong clock cannot erase the history. */
export function newestDays(rows: UsageDay[], count: number): UsageDay[] {
  const oldest = [...new Set(rows.map(({ date }) => date))].sort().at(-count);
  return oldest ? rows.filter(({ date }) => date >= oldest) : rows;
}

/** How far each cumulative counter has moved. Those that stood still are left out. */
export function growthOf(
  before: Record<string, ByteCount>,
  now: Record<string, ByteCount>,
): Record<string, ByteCount> {
  const growth = Object.entries(now).map(([id, count]) => {
    const { up, down } = before[id] ?? NO_BYTES;
    return [id, { up: count.up - up, down: count.down - down }] as const;
  });
  return Object.fromEntries(growth.filter(([, count]) => totalOf(count) > 0));
}
