import { isIP } from 'node:net';
import { isDeepStrictEqual } from 'node:util';
import { createQueue } from '../../../src/utils/queue';
import { CompanionError } from '../../core/errors';
import type { NetworkPlan, RouteChange, Unsubscribe } from '../../core/platform';
import { ipBatch, ipList, tryIpBatch } from '../tools';
import { setIpv6Option } from './ipv6';
import { ADAPTER } from './links';
import type { Monitor } from './Monitor';
import * as networkManager from './networkManager';
import type { ResolvConf } from './ResolvConf';
import * as resolved from './resolved';
import { families, familyOf, TABLE, type Rules } from './Rules';

/** These words come from the phone, and go into commands and files. */
function checkAddresses({ ipv4, ipv6, gateway, dns }: NetworkPlan, { add, remove }: RouteChange) {
  const isAddress = (text: string) => isIP(/^([\da-f:.]+)(\/\d{1,3})?$/i.exec(text)?.[1] ?? '');
  const words = [ipv4, ipv6, gateway, dns, ...add, ...remove];
  if (!words.every((word) => word === null || isAddress(word)))
    throw new CompanionError('link_error');
}

/** Without an IPv6 address of ours, programs would send from another network's and wait in vain. */
const routeCommands = (verb: string, ranges: string[], { ipv6 }: NetworkPlan) => {
  const supported = families();
  return ranges
    .filter((range) => supported.includes(familyOf(range)))
    .map((range) =>
      ipv6 || familyOf(range) === '-4' ? `${range} dev ${ADAPTER}` : `unreachable ${range}`,
    )
    .map((route) => `route ${verb} ${route} table ${TABLE}`);
};

/** Gives the adapter its addresses, routes and DNS. */
export class TunnelSetup {
  private readonly inTurn = createQueue();
  private readonly subscriptions: Unsubscribe[];
  private plan: NetworkPlan | null = null;
  private isManaged = false;

  constructor(
    monitor: Monitor,
    private readonly rules: Rules,
    private readonly resolvConf: ResolvConf,
  ) {
    // A failure here has no one to tell, and the next change tries again.
    const withPlan = (task: (plan: NetworkPlan) => Promise<void>) => () =>
      this.inTurn(async () => this.plan && task(this.plan)).catch(() => {});
    this.subscriptions = [
      // A VPN that comes or goes changes whose name server is to be asked.
      monitor.watch(
        'others',
        withPlan((plan) => this.setDns(plan)),
      ),
      monitor.watch(
        'adapter',
        withPlan(() => this.deleteIfStripped()),
      ),
    ];
  }

  apply(plan: NetworkPlan, change: RouteChange): Promise<void> {
    return this.inTurn(async () => {
      checkAddresses(plan, change);
      const last = this.plan;
      const onlyRoutes = isDeepStrictEqual({ ...last, routes: [] }, { ...plan, routes: [] });
      if (!onlyRoutes)
        await Promise.all([this.setAddresses(plan, last), this.rules.setTunnel(true)]);
      await ipBatch(
        routeCommands('replace', plan.ipv6 === last?.ipv6 ? change.add : plan.routes, plan),
      );
      await tryIpBatch(routeCommands('delete', change.remove, last ?? plan));
      if (!onlyRoutes) await this.setDns(plan);
      this.plan = plan;
    });
  }

  /** Undoes what does not vanish with the adapter. */
  close(): Promise<void> {
    for (const unsubscribe of this.subscriptions) unsubscribe();
    return this.inTurn(async () => {
      this.plan = null;
      if (this.isManaged) await networkManager.deleteAdapterProfile();
      await Promise.all([this.rules.setTunnel(false), this.resolvConf.setTunnelServer(null)]);
    });
  }

  private async setAddresses(plan: NetworkPlan, last: NetworkPlan | null) {
    // Where new interfaces start without IPv6, it would go around the tunnel on an older one.
    await setIpv6Option(ADAPTER, 'disable_ipv6', '0');
    await ipBatch([`link set ${ADAPTER} up mtu ${Number(plan.mtu)}`]);
    if (!last) this.isManaged = await networkManager.manageAdapter(plan);
    else if (this.isManaged) await networkManager.updateAdapter(plan);
    if (this.isManaged) return;

    // VPN programs look in the main table for a router through which to reach their server.
    const metric = networkManager.LAST_RESORT_METRIC;
    const partsOf = ({ ipv4, ipv6, gateway, mode }: NetworkPlan, verb: string) => [
      `address ${verb} ${ipv4} dev ${ADAPTER}`,
      ...(ipv6 && families().includes('-6') ? [`address ${verb} ${ipv6} dev ${ADAPTER}`] : []),
      ...(mode === 'all'
        ? [`route ${verb} default via ${gateway} dev ${ADAPTER} metric ${metric}`]
        : []),
    ];
    const kept = partsOf(plan, 'delete');
    if (last) await tryIpBatch(partsOf(last, 'delete').filter((part) => !kept.includes(part)));
    await ipBatch(partsOf(plan, 'replace'));
  }

  private async setDns({ dns }: NetworkPlan) {
    if (!this.isManaged) await resolved.setAdapterServer(dns);
    await this.resolvConf.setTunnelServer(dns);
  }

  /** An adapter that was switched off has lost its routes. Once it is gone, the core makes a new one. */
  private async deleteIfStripped() {
    const routes = await ipList('-4', 'route', 'show', 'dev', ADAPTER, 'scope', 'link');
    if (routes.length === 0) await ipBatch([`link delete ${ADAPTER}`]);
  }
}
