/** Reads the DNS screen's fields. */
import ipaddr from 'ipaddr.js';
import type { EngineDns } from '../types/engine';
import { parseEntry, refuse, splitEntry, type EntryProblem, type Parsed } from './ruleEntry';

/** What the Test button looks up: a name reserved for examples, which always has an address. */
export const TEST_NAME = 'example.com';

export type DnsProblem =
  | EntryProblem
  | 'server_needed'
  | 'not_address'
  | 'unusable_server'
  | 'other_port'
  | 'duplicate'
  | 'not_host_name'
  | 'https_unsupported';

type Field = 'first' | 'second' | 'dotHost';
type ParsedField = Parsed<{ value: string }, DnsProblem>;

export type DnsForm = Pick<EngineDns, 'mode' | 'fallback'> & Record<Field, string>;
export type CheckedDnsForm =
  { ok: true; dns: EngineDns } | { ok: false; problems: Partial<Record<Field, DnsProblem>> };

/** The engine sends nothing to these. */
const UNUSABLE = ['unspecified', 'loopback', 'linkLocal', 'multicast', 'broadcast'];

function transportProblem(text: string, usualPort: string): DnsProblem | null {
  if (/^\s*https:/i.test(text)) return 'https_unsupported';
  const { port } = splitEntry(text);
  return port === undefined || port === usualPort ? null : 'other_port';
}

export function parseDnsServer(text: string, port: '53' | '853' = '53'): ParsedField {
  const problem = transportProblem(text, port);
  if (problem) return refuse(problem);
  const entry = parseEntry(text);
  if (!entry.ok) return entry.problem === 'single_label' ? refuse('not_address') : entry;
  if (entry.kind !== 'ip') return refuse('not_address');
  if (UNUSABLE.includes(ipaddr.parse(entry.value).range())) return refuse('unusable_server');
  return { ok: true, value: entry.value };
}

export function parseDotHost(text: string): ParsedField {
  const problem = transportProblem(text, '853');
  if (problem) return refuse(problem);
  const entry = parseEntry(text);
  if (!entry.ok) return entry;
  if (entry.kind !== 'domain' || entry.value.startsWith('*')) return refuse('not_host_name');
  return { ok: true, value: entry.value };
}

/** With the carrier chosen nothing is refused, and the valid custom fields are kept for later. */
export function checkDnsForm(form: DnsForm): CheckedDnsForm {
  const problems: Partial<Record<Field, DnsProblem>> = {};
  function read(field: Field, parse: (text: string) => ParsedField) {
    if (form[field].trim() === '') return null;
    const parsed = parse(form[field]);
    if (parsed.ok) return parsed.value;
    problems[field] = parsed.problem;
    return null;
  }

  // 1.1.1.1:853 without a name would go unencrypted, which is not what its writer meant.
  const parseServer = (text: string) => parseDnsServer(text, form.dotHost.trim() ? '853' : '53');
  const first = read('first', parseServer);
  const second = read('second', parseServer);
  const dotHost = read('dotHost', parseDotHost);
  if (first && first === second) problems.second = 'duplicate';
  if ((form.first + form.second).trim() === '') problems.first = 'server_needed';
  if (form.mode === 'custom' && Object.keys(problems).length > 0) return { ok: false, problems };

  const servers = [...new Set([first, second])].filter((server) => server !== null);
  return { ok: true, dns: { mode: form.mode, servers, dotHost, fallback: form.fallback } };
}
