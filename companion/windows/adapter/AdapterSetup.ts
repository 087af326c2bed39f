import type { NetworkPlan } from '../../core/platform';
import type { Api, Call } from '../api';
import * as ip from '../api/ipHelper';
import { ERROR_NOT_FOUND, ERROR_OBJECT_ALREADY_EXISTS } from '../api/system';
import { guid } from '../api/types';
import { check, failure, inBackground, keepTrying } from '../calls';
import { ADAPTER_GUID } from '../names';
import { Firewall } from '../network/Firewall';
import { type Interface, listInterfaces } from '../network/interfaces';
import {
  addressRow,
  changeInterface,
  type Family,
  familyOf,
  type Luid,
  type Route,
  routeRow,
} from '../network/ipHelper';
import { ADAPTER_METRIC, chooseRoutes, chooseRules } from './policy';

/** Windows routes a family only to an adapter that has an address in it. */
const IDLE_IPV6 = 'fd74:6f77:6c69::2/128';

/** How long each family may take to attach itself to a new adapter, which is slow during boot. */
const IPV4_SECONDS = 15;
const IPV6_SECONDS = 2;

/** The adapter's MTU, addresses, routes, DNS and filters. Each call changes only what differs. */
export class AdapterSetup {
  private readonly firewall: Firewall;
  private readonly addresses = new Set<string>();
  private readonly routes = new Map<string, Route>();
  private families: Family[] = [];
  private interfaces: Interface[] = [];
  private plan: NetworkPlan | null = null;

  constructor(
    private readonly api: Api,
    private readonly luid: Luid,
  ) {
    this.firewall = new Firewall(api);
  }

  async apply(plan: NetworkPlan): Promise<void> {
    if (plan.mtu !== this.plan?.mtu) await this.prepare(plan.mtu);
    const { luid, families, interfaces } = this;
    const routes = families.flatMap((family) => chooseRoutes(plan, family, interfaces));
    const routesIpv6 = routes.some(({ range }) => familyOf(range) === 6);
    const ipv6 = families.includes(6) && (plan.ipv6 ?? (routesIpv6 && IDLE_IPV6));
    await this.setAddresses(ipv6 ? [plan.ipv4, ipv6] : [plan.ipv4]);
    await this.setRoutes(routes);
    this.firewall.set(chooseRules(plan, { luid, families }, interfaces));
    if (plan.dns !== this.plan?.dns || plan.mode !== this.plan.mode) await this.setDns(plan.dns);
    this.plan = plan;
  }

  /** Makes room for a VPN that has come, or takes over from one that has gone. */
  async adaptTo(interfaces: Interface[]): Promise<void> {
    this.interfaces = interfaces;
    if (this.plan) await this.apply(this.plan);
  }

  /** The rest goes with the adapter. */
  close(): void {
    this.plan = null;
    this.firewall.set([]);
  }

  private async prepare(mtu: number): Promise<void> {
    const settings = {
      NlMtu: mtu,
      UseAutomaticMetric: 0,
      Metric: ADAPTER_METRIC,
      RouterDiscoveryBehavior: ip.RouterDiscoveryDisabled,
      DadTransmits: 0,
    };
    const change = (family: Family) => () => changeInterface(this.api, this.luid, family, settings);
    if (!(await keepTrying(IPV4_SECONDS, change(4)))) {
      throw failure(this.api, 'adapter_failed', ERROR_NOT_FOUND);
    }
    this.families = (await keepTrying(IPV6_SECONDS, change(6))) ? [4, 6] : [4];
    this.interfaces = await listInterfaces(this.api);
  }

  private async setAddresses(wanted: string[]): Promise<void> {
    const { api, luid } = this;
    for (const address of [...this.addresses].filter((old) => !wanted.includes(old))) {
      await this.call(
        api.DeleteUnicastIpAddressEntry,
        [addressRow(api, luid, address)],
        ERROR_NOT_FOUND,
      );
      this.addresses.delete(address);
    }
    for (const address of wanted.filter((fresh) => !this.addresses.has(fresh))) {
      const row = addressRow(api, luid, address);
      await this.call(api.CreateUnicastIpAddressEntry, [row], ERROR_OBJECT_ALREADY_EXISTS);
      this.addresses.add(address);
    }
  }

  /** Adds before it removes, so that no packet takes the wrong way in between. */
  private async setRoutes(routes: Route[]): Promise<void> {
    const { api, luid } = this;
    const wanted = new Map(routes.map((route) => [`${route.range} ${route.nextHop}`, route]));
    for (const [key, route] of wanted) {
      const old = this.routes.get(key);
      if (old?.metric === route.metric) continue;
      const write = old ? api.SetIpForwardEntry2 : api.CreateIpForwardEntry2;
      await this.call(write, [routeRow(api, luid, route)], ERROR_OBJECT_ALREADY_EXISTS);
      this.routes.set(key, route);
    }
    for (const [key, route] of this.routes) {
      if (wanted.has(key)) continue;
      await this.call(api.DeleteIpForwardEntry2, [routeRow(api, luid, route)], ERROR_NOT_FOUND);
      this.routes.delete(key);
    }
  }

  private async setDns(server: string | null): Promise<void> {
    const settings = {
      Version: ip.DNS_INTERFACE_SETTINGS_VERSION1,
      Flags: ip.DNS_SETTING_NAMESERVER | ip.DNS_SETTING_REGISTRATION_ENABLED,
      NameServer: server ?? '',
      RegistrationEnabled: 0,
    };
    await this.call(this.api.SetInterfaceDnsSettings, [guid(ADAPTER_GUID), settings]);
    // The phone learns a listed site's addresses from lookups, so none may come from the cache.
    await inBackground(this.api, this.api.DnsFlushResolverCache);
  }

  private async call(call: Call<number>, args: unknown[], ...harmless: number[]): Promise<void> {
    const { result } = await inBackground(this.api, call, ...args);
    check(this.api, 'network_failed', result, ...harmless);
  }
}
