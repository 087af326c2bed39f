import { containsCidr } from 'cidr-tools';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { NO_ROUTES } from '../../test/companion/ScriptedPhone';
import { RoutePlanner } from './RoutePlanner';

const HOSTS = Array.from({ length: 16 }, (_, host) => `203.0.113.${host}`);
const ranges = fc
  .tuple(fc.nat(15), fc.nat(4))
  .map(([host, bits]) => `203.0.113.${(host >> bits) << bits}/${32 - bits}`);
const covers = (list, host) => [...list].some((range) => containsCidr(range, host));

test('after any run of changes, the routes are the includes minus the excludes', () => {
  const steps = fc.array(fc.tuple(fc.constantFrom('Include', 'Exclude'), ranges));
  const property = fc.property(fc.constantFrom('all', 'listed'), steps, (mode, changes) => {
    const [planner, lists] = [new RoutePlanner(), { Include: new Set(), Exclude: new Set() }];
    for (const [list, range] of changes) {
      const isDropped = lists[list].delete(range) || !lists[list].add(range);
      planner.take({
        ...NO_ROUTES,
        reset: false,
        [isDropped ? `drop${list}` : list.toLowerCase()]: [range],
      });
      const routes = planner.plan({ mode, subnets: [], bypass: [] });
      const wanted = HOSTS.filter(
        (host) => (mode === 'all' || covers(lists.Include, host)) && !covers(lists.Exclude, host),
      );
      expect(HOSTS.filter((host) => covers(routes, host))).toEqual(wanted);
    }
  });
  fc.assert(property, { seed: 47800 });
});

test('no rule takes the computer’s own networks or loopback', () => {
  const planner = new RoutePlanner();
  planner.take({
    ...NO_ROUTES,
    include: ['192.168.1.7/32', '127.0.0.1/32', 'fe80::1/128', '192.0.2.0/24'],
  });
  expect(planner.plan({ mode: 'listed', subnets: ['192.168.1.20/24'], bypass: [] })).toEqual([
    '192.0.2.0/24',
  ]);
});
