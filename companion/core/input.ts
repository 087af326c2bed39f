/** Reads what a user typed, or says what is wrong with it. */
import { hostname } from 'node:os';
import { groupSchema } from '../protocol/messages';
import { plainText } from '../protocol/text';
import { CompanionError } from './errors';
import { parseAddress, type Address } from './finding/candidates';
import type { Group } from './platform';

const MAX_NAME_LENGTH = 40;

const characters = (name: string) => [...plainText(name).normalize().trim()];

export function defaultComputerName(): string {
  return characters(hostname()).slice(0, MAX_NAME_LENGTH).join('') || 'Computer';
}

export function readComputerName(typed: string): string {
  const name = characters(typed);
  if (name.length === 0 || name.length > MAX_NAME_LENGTH) throw new CompanionError('bad_name');
  return name.join('');
}

export function readAddress(typed = ''): Address | null {
  const address = parseAddress(typed);
  if (!address && typed.trim()) throw new CompanionError('bad_address', typed);
  return address;
}

export function readGroup(typed: { name: string; passphrase?: string }, saved: Group[]): Group {
  const name = typed.name.trim().replace(/^direct-/i, 'DIRECT-');
  const known = saved.find((group) => group.name.toLowerCase() === name.toLowerCase());
  const { data } = groupSchema.safeParse({
    name: known?.name ?? name,
    passphrase: typed.passphrase?.trim() || known?.passphrase,
  });
  if (!data) throw new CompanionError('bad_group');
  return data;
}
