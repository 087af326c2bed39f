import { excludeCidr, parseCidr } from 'cidr-tools';
import { ProtocolError } from '../protocol/frames';
import type { Fields } from '../protocol/messages';

type Range = ReturnType<typeof parseCidr>;
type Ranges = Map<string, Range>;

/** What, besides the phone's two lists, decides the routes. */
export interface Surroundings {
  mode: 'all' | 'listed';
  /** The computer's own subnets. They win over a wider route, but would lose to a narrower one. */
  subnets: string[];
  /** Addresses that stay outside whatever the phone says. */
  bypass: string[];
}

export const MAX_RANGES = 50_000;
const MAX_CHANGES_TO_PATCH = 32;

const EVERYTHING = ['0.0.0.0/0', '::/0'];
/** Two halves outrank a default route and leave it in place. */
const HALVES: Partial<Record<string, string[]>> = {
  '0.0.0.0/0': ['0.0.0.0/1', '128.0.0.0/1'],
  '::/0': ['::/1', '8000::/1'],
};
const NEVER_FORWARDED = [
  '127.0.0.0/8',
  '169.254.0.0/16',
  '224.0.0.0/4',
  '::/80',
  'fe80::/10',
  'ff00::/8',
];

const parseAll = (texts: string[]): Ranges => new Map(texts.map((text) => [text, parseCidr(text)]));

const holds = (outer: Range, inner: Range) =>
  outer.version === inner.version && outer.start <= inner.start && inner.end <= outer.end;

/** The texts of those `ranges` that overlap any of `others`. */
function touching(ranges: Ranges, others: Range[]): string[] {
  const found: string[] = [];
  ranges.forEach((range, text) => {
    if (others.some((other) => holds(other, range) || holds(range, other))) found.push(text);
  });
  return found;
}

/**
 * Turns the phone's lists into routes: includes minus excludes. A DNS answer waits for each learned
 * address, and packets wait for this thread, so a small change recomputes only what it touches.
 */
export class RoutePlanner {
  private readonly include: Ranges = new Map();
  private readonly exclude: Ranges = new Map();
  private readonly routes: Ranges = new Map();
  /** Null when everything must be planned anew. */
  private changes: string[] | null = null;
  private plannedFor = '';

  take(page: Fields<'routes'>) {
    const lists = [
      [this.include, page.dropInclude, page.include],
      [this.exclude, page.dropExclude, page.exclude],
    ] as const;
    for (const [list, dropped, added] of lists) {
      if (page.reset) list.clear();
      for (const text of dropped) list.delete(text);
      for (const text of added) list.set(text, parseCidr(text));
      if (list.size > MAX_RANGES) throw new ProtocolError('too many routes');
    }
    const changes = this.changes?.concat(page.dropInclude, page.include, page.exclude);
    // Patching would leave the pieces around a dropped exclude unmerged.
    const patchable = changes && !page.reset && page.dropExclude.length === 0;
    this.changes = patchable && changes.length <= MAX_CHANGES_TO_PATCH ? changes : null;
  }

  plan(surroundings: Surroundings): string[] {
    const plannedFor = JSON.stringify(surroundings);
    const changes = plannedFor === this.plannedFor ? this.changes : null;
    if (changes?.length !== 0) this.replan(changes ?? EVERYTHING, surroundings);
    this.plannedFor = plannedFor;
    this.changes = [];
    return [...this.routes.keys()];
  }

  private replan(changes: string[], { mode, subnets, bypass }: Surroundings) {
    const changed = changes.map(parseCidr);
    const region = parseAll(changes);
    for (const text of touching(this.routes, changed)) {
      const route = this.routes.get(text) as Range;
      if (changed.some((change) => holds(route, change))) region.set(text, route);
      this.routes.delete(text);
    }
    const within = [...region.values()];
    const wanted = mode === 'all' ? EVERYTHING : touching(this.include, within);
    const outside = excludeCidr(EVERYTHING, [...region.keys()]);
    const pieces = excludeCidr(wanted, [...outside, ...bypass, ...touching(this.exclude, within)]);
    const local = [...subnets, ...NEVER_FORWARDED].map(parseCidr);
    for (const [text, route] of parseAll(pieces.flatMap((piece) => HALVES[piece] ?? piece)))
      if (!local.some((subnet) => holds(subnet, route))) this.routes.set(text, route);
  }
}
