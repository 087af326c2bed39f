/** Answers "would this go over mobile data?" as the engine would decide it. */
import ipaddr from 'ipaddr.js';
import type { EngineRouting } from '../types/engine';
import { parseEntry, type Destination, type Parsed, type Rule } from './ruleEntry';

export interface RouteDecision<R> {
  /** The destination, normalised. */
  value: string;
  /** `partly` is for a range or wildcard that the rules divide. */
  verdict: 'mobile' | 'other' | 'partly';
  /** Null when no rule applies and the mode decides. */
  rule: R | null;
  /** A name's address could still meet an address rule, or an address belong to a listed name. */
  uncertain: boolean;
}

/**
 * A destination as a place in a tree: an address's bits or a name's labels, from the root down.
 * One destination contains another exactly when its path begins the other's.
 */
function pathOf({ kind, value }: Destination): string {
  if (kind === 'domain') {
    const labels = value.split('.').reverse().join('.');
    return value.startsWith('*') ? `.${labels.slice(0, -1)}` : `.${labels}.$`;
  }
  const [text, prefix = 128] = value.split('/');
  const address = ipaddr.parse(text);
  const bits = address.toByteArray().map((byte) => byte.toString(2).padStart(8, '0'));
  return address.kind() + bits.join('').slice(0, Number(prefix));
}

/** Whether `paths` leave nothing of `path`, as two halves leave nothing of a range. */
function fill(paths: string[], path: string): boolean {
  if (paths.some((other) => path.startsWith(other))) return true;
  const inside = paths.filter((other) => other.startsWith(path));
  const isRange = !path.startsWith('.');
  return isRange && inside.length > 1 && fill(inside, `${path}0`) && fill(inside, `${path}1`);
}

export function decideRoute<R extends Rule>(
  { mode, rules }: { mode: EngineRouting['mode']; rules: readonly R[] },
  text: string,
): Parsed<RouteDecision<R>> {
  const target = parseEntry(text);
  if (!target.ok) return target;
  const path = pathOf(target);

  /** The rules of a list that overlap the target, the narrowest around it first, and what of it each takes. */
  function overlaps(list: Rule['list']) {
    const listed = rules
      .filter((rule) => rule.list === list)
      .map((rule) => ({ rule, path: pathOf(rule) }));
    const around = listed.filter((other) => path.startsWith(other.path));
    const inside = listed.filter((other) => other.path.startsWith(path));
    around.sort((a, b) => b.path.length - a.path.length);
    return around.length > 0 ? [{ rule: around[0].rule, path }] : inside;
  }

  const mayStillMatch = (list: Rule['list']) =>
    rules.some(
      (rule) => rule.list === list && (rule.kind === 'domain') !== (target.kind === 'domain'),
    );
  const decision = (verdict: RouteDecision<R>['verdict'], rule: R | null, uncertain: boolean) =>
    ({ ok: true, value: target.value, verdict, rule, uncertain }) as const;

  const includes = mode === 'all' ? [{ rule: null, path }] : overlaps('include');
  const excludes = overlaps('exclude');
  const excluded = excludes.map((exclude) => exclude.path);
  const include = includes.find((part) => !fill(excluded, part.path));

  if (!include) {
    const isExcluded = fill(excluded, path);
    const rule = isExcluded || includes.length > 0 ? excludes[0].rule : null;
    return decision('other', rule, !isExcluded && mayStillMatch('include'));
  }
  const isIncluded = fill(
    includes.map((part) => part.path),
    path,
  );
  if (!isIncluded) return decision('partly', include.rule, false);
  if (excludes.length > 0) return decision('partly', excludes[0].rule, false);
  return decision('mobile', include.rule, mayStillMatch('exclude'));
}
