import {
  parseEntry,
  refuse,
  type Destination,
  type EntryProblem,
  type Parsed,
  type Rule,
} from './ruleEntry';

export const MAX_RULES = 1000;

export type RuleProblem = EntryProblem | 'duplicate' | 'in_other_list' | 'too_many';
export type CheckedEntry = { text: string } & Parsed<Destination, RuleProblem>;

/** Splits at lines, commas, semicolons and spaces, and drops a pasted list's bullets and comments. */
const splitEntries = (text: string) =>
  text
    .replace(/[^\S\n]+/g, ' ')
    .replace(/^ ?[-•] |(^| )#.*/gm, '')
    .replace(/ ?\/ ?(?=\d{1,3}(?![\w.:-]))/g, '/')
    .replace(/(\d) [-–] (?=\d)/g, '$1-')
    .replace(/\*\. /g, '*.')
    .split(/[\s,;，；、،]+/)
    .filter(Boolean);

/**
 * Judges each entry of `text` as an addition to `list`. Gives at least one result. When a rule is
 * being edited, leave it out of `existing`.
 */
export function checkEntries(
  text: string,
  list: Rule['list'],
  existing: readonly Rule[],
): CheckedEntry[] {
  const listOf = new Map(existing.map((rule) => [rule.value, rule.list]));
  let room = MAX_RULES - existing.length;

  function check(entry: string): Parsed<Destination, RuleProblem> {
    if (room <= 0 && entry !== '') return refuse('too_many');
    const parsed = parseEntry(entry);
    if (!parsed.ok) return parsed;
    const holder = listOf.get(parsed.value);
    if (holder) return refuse(holder === list ? 'duplicate' : 'in_other_list');
    listOf.set(parsed.value, list);
    room--;
    return parsed;
  }

  const entries = splitEntries(text);
  return (entries.length > 0 ? entries : ['']).map((entry) => ({ text: entry, ...check(entry) }));
}
