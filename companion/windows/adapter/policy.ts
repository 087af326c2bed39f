/** Turns the core's plan into Windows routes and filters, in a way that leaves room for a VPN. */
import type { NetworkPlan } from '../../core/platform';
import { DNS_PORT, type Rule } from '../network/Firewall';
import type { Interface } from '../network/interfaces';
import { type Family, familyOf, type Luid, type Route } from '../network/ipHelper';

/** After the metrics that VPNs choose (0 to 5), and before Windows' own for a real card (10 up). */
export const ADAPTER_METRIC = 8;
const LAST_RESORT = 9000;

const EVERYTHING = { 4: '0.0.0.0/0', 6: '::/0' };
const GLOBAL_IPV6 = '2000::/3';

export function chooseRoutes(plan: NetworkPlan, family: Family, interfaces: Interface[]): Route[] {
  const nextHop = family === 4 ? plan.gateway : '::';
  const route = (range: string, metric = LAST_RESORT) => ({ range, nextHop, metric });
  const ranges = plan.routes.filter(
    (range) => familyOf(range) === family && range !== `${plan.gateway}/32`,
  );
  const listed = ranges.map((range) => route(range));
  if (plan.mode === 'listed') return listed;

  // Most Windows VPNs take only the default route, and any narrower route of ours would pull
  // traffic out of them. So a default route alone does the job wherever it can.
  const ourMetric = interfaces.find(({ kind }) => kind === 'ours')?.metric ?? ADAPTER_METRIC;
  const ahead = interfaces.filter(
    ({ kind, gateway, metric }) => kind !== 'ours' && gateway && metric <= ourMetric,
  );
  const excludesNothing = ranges.filter((range) => range.endsWith('/1')).length === 2;
  if (ahead.some(({ kind }) => kind === 'vpn') || (excludesNothing && ahead.length === 0)) {
    return [route(EVERYTHING[family], 0)];
  }
  // Without some default route, Windows tells programs that they are offline.
  return [...listed, route(EVERYTHING[family])];
}

export function chooseRules(
  plan: NetworkPlan,
  adapter: { luid: Luid; families: Family[] },
  interfaces: Interface[],
): Rule[] {
  const vpns = interfaces.filter(({ kind }) => kind === 'vpn').map(({ luid }) => luid);
  const blocks: Rule[] = [];
  // Windows asks the name servers of all its interfaces at once.
  if (plan.dns) blocks.push({ action: 'block', port: DNS_PORT });
  // Where IPv6 is switched off for the adapter, no route can capture it.
  if (plan.mode === 'all' && !adapter.families.includes(6)) {
    blocks.push({ action: 'block', to: GLOBAL_IPV6 });
  }
  if (blocks.length === 0) return [];
  return [
    { action: 'permit', loopback: true },
    ...[adapter.luid, ...vpns.sort()].map((via): Rule => ({ action: 'permit', via })),
    ...blocks,
  ];
}
