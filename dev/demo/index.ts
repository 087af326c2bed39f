/** Made-up history, for looking at the screens and for timing them. */
import { addMinutes, isWeekend, subDays, subHours } from 'date-fns';
import { encodeRecord, keyOf } from '../../src/services/recordStorage';
import {
  MAX_COMPUTERS,
  MAX_SESSIONS,
  MAX_USAGE_DAYS,
  type Computer,
  type RecordName,
  type Records,
  type RouteRule,
  type Session,
  type UsageDay,
} from '../../src/types/records';
import { dayOf } from '../../src/utils/cycles';
import { MAX_RULES } from '../../src/utils/rules';
import { keyFor } from '../../test/fakes';

const SIZES = {
  week: { computers: 2, days: 7, sessions: 10, rules: 10 },
  typical: { computers: 4, days: 70, sessions: 24, rules: 4 },
  full: {
    computers: MAX_COMPUTERS,
    days: MAX_USAGE_DAYS,
    sessions: MAX_SESSIONS,
    rules: MAX_RULES,
  },
};

export type DemoSize = keyof typeof SIZES;

const NAMES = ['Work laptop', 'ThinkPad', 'Studio PC', 'Ноутбук Олени'];
const RULES: Pick<RouteRule, 'kind' | 'value'>[] = [
  { kind: 'domain', value: '*.updates.example.com' },
  { kind: 'domain', value: 'backup.example.org' },
  { kind: 'cidr', value: '198.51.100.0/24' },
  { kind: 'ip', value: '2001:db8::7' },
];

const times = <T>(count: number, make: (index: number) => T) =>
  Array.from({ length: count }, (_, index) => make(index));

/** From 0 to 1, irregular, and the same on every run. */
const noise = (seed: number) => Math.abs(Math.sin(seed * 12.9898) * 43758.5453) % 1;

function computerAt(index: number, now: Date): Computer {
  const id = `demo-computer-${String(index).padStart(7, '0')}`;
  return {
    id,
    name: NAMES[index] ?? `Computer ${index + 1}`,
    os: index % 2 ? 'linux' : 'windows',
    publicKey: keyFor(id),
    fingerprint: times(4, (group) =>
      noise(index * 4 + group + 1)
        .toString(16)
        .slice(2, 6),
    ).join(' '),
    status: index === 3 ? 'blocked' : 'approved',
    speedLimitKbps: index === 2 ? 5000 : null,
    monthlyCapBytes: index === 2 ? 8e9 : null,
    pairedAt: subDays(now, 70 + index).toISOString(),
    lastSeenAt: subHours(now, 1 + 20 * index).toISOString(),
    serviceMode: index === 2,
    warnedCap: null,
    reachedCap: null,
  };
}

function dayAt(daysAgo: number, computers: Computer[], now: Date): UsageDay[] {
  const date = subDays(now, daysAgo);
  return computers.map(({ id }, index) => {
    const bytes =
      ((isWeekend(date) ? 350e6 : 900e6) * (0.3 + noise(daysAgo * 40 + index + 1))) /
      (1 + index) ** 2;
    return {
      date: dayOf(date),
      computerId: id,
      bytesUp: Math.round(bytes / 8),
      bytesDown: Math.round(bytes),
    };
  });
}

function sessionAt(index: number, computers: Computer[], now: Date): Session {
  const startedAt = addMinutes(subHours(now, 6 + 7 * index), -60 * noise(index + 3));
  const minutes = 10 + 200 * noise(index + 1);
  return {
    id: `demo-session-${index}`,
    computerId: computers[index % computers.length].id,
    transport: index % 3 ? 'wifi_direct' : 'usb',
    state: 'closed',
    startedAt: startedAt.toISOString(),
    endedAt: addMinutes(startedAt, minutes).toISOString(),
    bytesUp: Math.round(minutes * 4e5),
    bytesDown: Math.round(minutes * 3e6),
    closeReason: index % 5 === 4 ? 'link_lost' : 'user',
  };
}

/** Storage and keychain entries. Computers that are really paired stay, and get a history too. */
export function demoEntries(sizeName: DemoSize, present: Records, now: Date) {
  const size = SIZES[sizeName];
  const computers = times(
    Math.max(size.computers, present.computers.length),
    (index) => present.computers[index] ?? computerAt(index, now),
  );
  const [rows, ...history] = times(size.days, (daysAgo) => dayAt(daysAgo, computers, now));
  const rules = times(size.rules, (index): RouteRule => ({
    ...(RULES[index] ?? { kind: 'domain', value: `*.site-${index}.example.com` }),
    id: `demo-rule-${index}`,
    list: 'exclude',
    createdAt: now.toISOString(),
  }));
  const records: Partial<Records> = {
    computers,
    usage: history.flat(),
    today: { ...present.today, rows },
    sessions: times(size.sessions, (index) => sessionAt(index, computers, now)),
    limits: {
      ...present.limits,
      dailyBytes: 3e9,
      monthlyBytes: 28e9,
      resetDay: Math.min(subDays(now, 17).getDate(), 28),
    },
    routing: { mode: 'all', rules },
    settings: { ...present.settings, onboarded: true },
  };
  return {
    storage: Object.fromEntries(
      Object.entries(records).map(([name, data]) => [
        keyOf(name as RecordName),
        encodeRecord(data),
      ]),
    ),
    keystore: Object.fromEntries(computers.map(({ id }) => [id, keyFor(id)])),
  };
}
