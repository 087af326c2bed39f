/** Control messages. What the phone sends ends up in system calls, so every field is pinned down. */
import { isIP } from 'node:net';
import * as z from 'zod/mini';
import { ProtocolError } from './frames';
import { plainText } from './text';

const RANGE = /^([0-9a-f.:]+)\/(0|[1-9]\d{0,2})$/i;

function isRange(text: string, family: 4 | 6, shortestPrefix = 0): boolean {
  const [, address = '', prefix] = RANGE.exec(text) ?? [];
  const longestPrefix = family === 4 ? 32 : 128;
  return isIP(address) === family && +prefix >= shortestPrefix && +prefix <= longestPrefix;
}

const textThat = (holds: (text: string) => boolean) => z.string().check(z.refine(holds));
const count = z.int().check(z.gte(0));
const ipv4 = textThat((text) => isIP(text) === 4);
const ranges = z.array(textThat((text) => isRange(text, 4) || isRange(text, 6)));
const allowance = z.object({ used: z.number(), limit: z.nullable(z.number()) });
const phoneName = z.pipe(
  z.string(),
  z.transform((name) => [...plainText(name).trim()].slice(0, 80).join('')),
);

/** 32 bytes as base64. */
export const keySchema = z.string().check(z.regex(/^[A-Za-z0-9+/]{43}=$/));
export const transportPrefSchema = z.enum(['auto', 'usb', 'wifi_direct']);

/** Wi-Fi Direct fixes the prefix, which also keeps a phone from naming the user's own network. */
export const groupSchema = z.object({
  name: textThat(
    (name) =>
      name.startsWith('DIRECT-') && Buffer.byteLength(name) <= 32 && name === plainText(name),
  ),
  passphrase: z.string().check(z.regex(/^[ -~]{8,63}$/)),
});
// The group is a convenience, so an unusable one does not cost the link.
const offeredGroup = z.catch(z.nullable(groupSchema), null);

const FIELDS = {
  nonce: z.object({ nonce: keySchema }),
  paired: z.object({ name: phoneName, group: offeredGroup }),
  welcome: z.object({
    name: phoneName,
    ipv4: textThat((text) => isRange(text, 4, 24)),
    ipv6: z.nullable(textThat((text) => isRange(text, 6, 64))),
    gateway: ipv4,
    dns: ipv4,
    mtu: z.int().check(z.gte(1280), z.lte(65_535)),
    mode: z.enum(['all', 'listed']),
    transport: z.enum(['usb', 'wifi_direct']),
    transportPref: transportPrefSchema,
    autoReconnect: z.boolean(),
    group: offeredGroup,
  }),
  refused: z.object({ reason: z.enum(['phone_full', 'no_uplink', 'stopped']), retryMs: count }),
  routes: z.object({
    revision: count,
    reset: z.boolean(),
    include: ranges,
    exclude: ranges,
    dropInclude: ranges,
    dropExclude: ranges,
    more: z.boolean(),
  }),
  paused: z.object({ reason: z.enum(['daily', 'monthly', 'computer']) }),
  resumed: z.object({}),
  uplink: z.object({ state: z.enum(['up', 'down', 'blocked']) }),
  usage: z.object({ daily: allowance, monthly: allowance, computer: allowance }),
  probe: z.object({ id: count }),
};

type Kind = keyof typeof FIELDS;
export type Fields<K extends Kind> = z.infer<(typeof FIELDS)[K]>;
export type PhoneMessage =
  | { [K in Exclude<Kind, 'resumed'>]: { kind: K } & Fields<K> }[Exclude<Kind, 'resumed'>]
  | { kind: 'resumed' };

export interface Join {
  serviceMode: boolean;
  waiting: boolean;
  maxPacket: number;
}

export type ComputerMessage =
  | { kind: 'reveal'; nonce: string }
  | { kind: 'confirm' }
  | ({ kind: 'join' } & Join)
  | { kind: 'routesApplied'; revision: number }
  | { kind: 'echo'; id: number };

const closeSchema = z.object({
  reason: z.catch(
    z.enum([
      'stopped',
      'disconnected',
      'blocked',
      'pending',
      'forgotten',
      'refused',
      'replaced',
      'pairing_closed',
      'busy',
      'not_saved',
      'rejected',
      'done',
      'error',
    ]),
    'error',
  ),
});
export type CloseReason = z.infer<typeof closeSchema>['reason'];

const envelope = z.object({ kind: z.string() });

function parseJson(body: Buffer): unknown {
  try {
    return JSON.parse(body.toString());
  } catch {
    // The parser's own message quotes the text, which may hold visited addresses.
    throw new ProtocolError('malformed JSON');
  }
}

function checked<T>(schema: z.ZodMiniType<T>, value: unknown, what: string): T {
  const result = schema.safeParse(value);
  if (!result.success) throw new ProtocolError(`bad ${what}`);
  return result.data;
}

/** Null for a kind that this version does not know. */
export function parseControl(body: Buffer): PhoneMessage | null {
  const json = parseJson(body);
  const { kind } = checked(envelope, json, 'control message');
  if (!Object.hasOwn(FIELDS, kind)) return null;
  return { kind, ...checked<object>(FIELDS[kind as Kind], json, kind) } as PhoneMessage;
}

export function parseClose(body: Buffer): CloseReason {
  return checked(closeSchema, parseJson(body), 'close').reason;
}
