/** Reads one destination as people type or paste it. */
import ipaddr from 'ipaddr.js';
import { toASCII, toUnicode } from 'tr46';
import type { EngineRouting } from '../types/engine';

export type Rule = Omit<EngineRouting['rules'][number], 'id'>;
export type Destination = Pick<Rule, 'kind' | 'value'>;

export type EntryProblem =
  | 'empty'
  | 'prefix_too_long_v4'
  | 'prefix_too_long_v6'
  | 'bad_prefix'
  | 'leading_zero'
  | 'ipv4_parts'
  | 'ipv4_range'
  | 'bad_ipv6'
  | 'dash_range'
  | 'misplaced_wildcard'
  | 'bad_character'
  | 'bad_hyphen'
  | 'empty_label'
  | 'label_too_long'
  | 'name_too_long'
  | 'single_label';

export type Parsed<T, Problem = EntryProblem> =
  ({ ok: true } & T) | { ok: false; problem: Problem };

export const refuse = <const Problem>(problem: Problem) => ({ ok: false as const, problem });

const SCHEME = /^(?:[a-z][a-z\d+.-]*:)?\/\//;
const MAPPED_PREFIX = 96;

/** Undoes what keyboards and copying add: wide forms, Arabic digits, direction marks, quotes. */
const tidy = (text: string) =>
  text
    .normalize('NFKC')
    .replace(/。/g, '.')
    .replace(/[٠-٩۰-۹]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/[\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069"'‘’“”<>]/g, '')
    .replace(/[A-Z]+/g, (letters) => letters.toLowerCase())
    .trim();

/** Takes a URL, `host:port` or `address/prefix` apart. `tail` follows a slash outside a URL. */
export function splitEntry(text: string): { host: string; port?: string; tail?: string } {
  const entry = tidy(text);
  const [, authority, tail] = /^([^/?#]*)(?:\/(.*))?/.exec(entry.replace(SCHEME, ''))!;
  const place = authority.slice(authority.lastIndexOf('@') + 1).trim();
  const [, host = place, port] =
    /^\[(.*)\](?::(\d+))?$/.exec(place) ?? /^([^:]*):(\d+)$/.exec(place) ?? [];
  return { host, port, tail: SCHEME.test(entry) ? undefined : tail?.trim() };
}

export function parseEntry(text: string): Parsed<Destination> {
  const { host, tail } = splitEntry(text);
  if (host === '') return refuse('empty');
  if (/^\d+\.[\d.]+\s*[-–]\s*[\d.]+$/.test(host)) return refuse('dash_range');
  if (host.includes(':') || /^\d[\d.]*$/.test(host)) {
    return parseAddress(host.replace(/\.$/, ''), tail);
  }
  return parseDomain(host);
}

function ipv4Problem(text: string): EntryProblem | null {
  const parts = text.split('.');
  if (parts.length !== 4 || parts.includes('')) return 'ipv4_parts';
  // Some programs read 010 as ten and others as eight.
  if (parts.some((part) => /^0./.test(part))) return 'leading_zero';
  return parts.some((part) => Number(part) > 255) ? 'ipv4_range' : null;
}

function ipv6Problem(text: string): EntryProblem | null {
  if (/[^\da-f:.%]/.test(text.split('%')[0])) {
    return /^[\da-f:\s]+[-–][\da-f:\s]+$/.test(text) ? 'dash_range' : 'bad_character';
  }
  // ipaddr.js would take the obsolete ::1.2.3.4 for ::ffff:1.2.3.4.
  if (/%|^::\d+\./.test(text) || !ipaddr.IPv6.isValid(text)) return 'bad_ipv6';
  return text.includes('.') ? ipv4Problem(text.slice(text.lastIndexOf(':') + 1)) : null;
}

function parseAddress(text: string, prefixText?: string): Parsed<Destination> {
  const isV6 = text.includes(':');
  const problem = isV6 ? ipv6Problem(text) : ipv4Problem(text);
  if (problem) return refuse(problem);
  if (prefixText !== undefined && !/^\d+$/.test(prefixText)) return refuse('bad_prefix');

  const bits = isV6 ? 128 : 32;
  const prefix = Number(prefixText ?? bits);
  if (prefix > bits) return refuse(isV6 ? 'prefix_too_long_v6' : 'prefix_too_long_v4');

  const start = (isV6 ? ipaddr.IPv6 : ipaddr.IPv4).networkAddressFromCIDR(`${text}/${prefix}`);
  if (start instanceof ipaddr.IPv6 && start.isIPv4MappedAddress()) {
    return parseAddress(start.toIPv4Address().toString(), String(prefix - MAPPED_PREFIX));
  }
  return prefix === bits
    ? { ok: true, kind: 'ip', value: start.toString() }
    : { ok: true, kind: 'cidr', value: `${start}/${prefix}` };
}

function parseDomain(text: string): Parsed<Destination> {
  // Proxy settings write a wildcard as a leading dot.
  const base = text.replace(/^\*?\./, '');
  const wildcard = base === text ? '' : '*.';
  if (base.includes('*')) return refuse('misplaced_wildcard');

  const name = toASCII(base, { checkBidi: true, checkJoiners: true })?.replace(/\.$/, '');
  if (name === undefined || /[^a-z\d.-]/.test(name)) return refuse('bad_character');
  const value = wildcard + name;
  const problem = labelProblem(value.split('.')) ?? (value.length > 253 ? 'name_too_long' : null);
  return problem ? refuse(problem) : { ok: true, kind: 'domain', value };
}

function labelProblem(labels: string[]): EntryProblem | null {
  if (labels.includes('')) return 'empty_label';
  if (labels.some((label) => /^-|-$/.test(label))) return 'bad_hyphen';
  if (labels.some((label) => label.length > 63)) return 'label_too_long';
  // No name ends in a number, so this is a mistyped address.
  if (/^\d+$/.test(labels[labels.length - 1])) {
    return labels[0] === '*' ? 'misplaced_wildcard' : 'ipv4_parts';
  }
  return labels.length === 1 ? 'single_label' : null;
}

/** A saved value as people read it: an international name in its own script. */
export const displayValue = (value: string) =>
  value.includes('xn--') ? toUnicode(value).domain : value;
