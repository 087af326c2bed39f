/** What the phone keeps. Storage checks each record against its schema, and forms share the bounds. */
import { z } from 'zod';

export const MAX_CONNECTED = 4;
export const MAX_COMPUTERS = 32;
export const MAX_SESSIONS = 500;
export const MAX_USAGE_DAYS = 400;

/** Counted in code points. */
export const NAME_LENGTH = { min: 1, max: 40 };
export const SPEED_LIMIT_KBPS = { min: 64, max: 100_000 };
export const LIMIT_BYTES = { min: 10e6, max: 10e12 };
export const RESET_DAY = { min: 1, max: 28 };
export const WARN_PERCENT = { min: 50, max: 95 };

export const LANGUAGES = ['en', 'ru', 'uk'] as const;
export type Language = (typeof LANGUAGES)[number];

const within = ({ min, max }: { min: number; max: number }) => z.int().min(min).max(max);
const id = z.string().min(1);
const bytes = z.int().min(0);
const moment = z.iso.datetime();
/** A local date, YYYY-MM-DD. */
const day = z.iso.date();

export const computerSchema = z.object({
  id,
  name: z
    .string()
    .trim()
    .min(NAME_LENGTH.min)
    .refine((name) => [...name].length <= NAME_LENGTH.max),
  os: z.enum(['windows', 'linux']),
  publicKey: z.base64(),
  fingerprint: z.string(),
  status: z.enum(['pending', 'approved', 'blocked']),
  speedLimitKbps: within(SPEED_LIMIT_KBPS).nullable(),
  monthlyCapBytes: within(LIMIT_BYTES).nullable(),
  pairedAt: moment,
  lastSeenAt: moment.nullable(),
  serviceMode: z.boolean(),
  /** The cycles in which the owner was told that the cap is near, and reached. */
  warnedCap: day.nullable(),
  reachedCap: day.nullable(),
});
export type Computer = z.infer<typeof computerSchema>;

export const computerChoicesSchema = computerSchema.pick({
  name: true,
  speedLimitKbps: true,
  monthlyCapBytes: true,
});
export type ComputerChanges = Partial<z.infer<typeof computerChoicesSchema>>;

export const sessionSchema = z.object({
  id,
  computerId: id,
  transport: z.enum(['wifi_direct', 'usb']),
  state: z.enum(['handshaking', 'active', 'reconnecting', 'closed']),
  startedAt: moment,
  endedAt: moment.nullable(),
  bytesUp: bytes,
  bytesDown: bytes,
  closeReason: z.enum(['user', 'limit', 'blocked', 'link_lost', 'error']).nullable(),
});
export type Session = z.infer<typeof sessionSchema>;

export const usageDaySchema = z.object({
  date: day,
  computerId: id,
  bytesUp: bytes,
  bytesDown: bytes,
});
export type UsageDay = z.infer<typeof usageDaySchema>;

const counts = z.record(id, z.object({ up: bytes, down: bytes }));

export const todaySchema = z.object({
  date: day,
  rows: z.array(usageDaySchema),
  /** The engine's counters that the rows already include. */
  applied: z.object({ run: id, at: moment, computers: counts, sessions: counts }).nullable(),
});
export type Today = z.infer<typeof todaySchema>;

export const limitChoicesSchema = z.object({
  dailyBytes: within(LIMIT_BYTES).nullable(),
  monthlyBytes: within(LIMIT_BYTES).nullable(),
  resetDay: within(RESET_DAY),
  warnPercent: within(WARN_PERCENT),
  action: z.enum(['pause', 'warn']),
});
export type LimitChoices = z.infer<typeof limitChoicesSchema>;

/** Each marker names the period in which the owner was told: the day, or the cycle's first day. */
export const limitsSchema = limitChoicesSchema.extend({
  warnedDaily: day.nullable(),
  warnedMonthly: day.nullable(),
  reachedDaily: day.nullable(),
  reachedMonthly: day.nullable(),
});
export type Limits = z.infer<typeof limitsSchema>;

export const ruleDraftSchema = z.object({
  kind: z.enum(['domain', 'ip', 'cidr']),
  value: z.string().min(1),
  list: z.enum(['include', 'exclude']),
});
export type RuleDraft = z.infer<typeof ruleDraftSchema>;

export const routeRuleSchema = ruleDraftSchema.extend({ id, createdAt: moment });
export type RouteRule = z.infer<typeof routeRuleSchema>;

export const routingSchema = z.object({
  mode: z.enum(['all', 'listed']),
  rules: z.array(routeRuleSchema),
});
export type Routing = z.infer<typeof routingSchema>;

export const dnsConfigSchema = z.object({
  mode: z.enum(['carrier', 'custom']),
  servers: z.array(z.string()).max(2),
  dotHost: z.string().nullable(),
  /** Whether the carrier's servers may answer while the custom ones fail. */
  fallback: z.boolean(),
});
export type DnsConfig = z.infer<typeof dnsConfigSchema>;

export const settingsSchema = z.object({
  transportPref: z.enum(['auto', 'usb', 'wifi_direct']),
  autoReconnect: z.boolean(),
  autoStart: z.boolean(),
  onboarded: z.boolean(),
  keepScreenOn: z.boolean(),
  band: z.enum(['auto', '2ghz', '5ghz']),
  theme: z.enum(['system', 'light', 'dark']),
  language: z.enum(['system', ...LANGUAGES]),
});
export type Settings = z.infer<typeof settingsSchema>;

/** Kept in the keychain. */
export interface GroupCredentials {
  name: string;
  passphrase: string;
}

/** One storage key each. */
export const recordSchemas = {
  computers: z.array(computerSchema),
  sessions: z.array(sessionSchema),
  /** Every day but today. */
  usage: z.array(usageDaySchema),
  today: todaySchema,
  limits: limitsSchema,
  routing: routingSchema,
  dns: dnsConfigSchema,
  settings: settingsSchema,
  /** The ids of the notices that the owner closed. */
  dismissed: z.array(z.string()),
};
export type RecordName = keyof typeof recordSchemas;
export type Records = { [Name in RecordName]: z.infer<(typeof recordSchemas)[Name]> };
