/** Takes the default routes and DNS from one of the phone's links, and gives them back. */
import { readIfThere } from '../files';
import { tryIpBatch, tryTool, type Family } from '../tools';
import { ipv6Option, setIpv6Option, solicitRouters } from './ipv6';
import { isOnLink, type Interface } from './links';
import * as networkManager from './networkManager';
import * as resolved from './resolved';
import { families, SUPPRESSED_GROUP } from './Rules';

const TAKES_ROUTERS = 'accept_ra_defrtr';

/** How a link was, which is all that it takes to put it back. */
export interface SuppressedLink {
  name: string;
  index: number;
  gateway: string | null;
  /** Default routes, as `ip route` prints and takes them. */
  routes: Partial<Record<Family, string[]>>;
  takesRouters: string | null;
  /** Its interface group, where we moved it to ours. */
  group: string | null;
  /** The activation that NetworkManager changed for us. */
  activation: string | null;
  wasAskedByResolved: boolean;
}

async function attribute(link: string, name: string) {
  const text = await readIfThere(`/sys/class/net/${link}/${name}`).catch(() => null);
  return text?.trim() ?? null;
}

async function defaultRoutes(link: string, family: Family): Promise<string[]> {
  const text = await tryTool('ip', [family, 'route', 'show', 'default', 'dev', link]);
  return text ? text.split('\n') : [];
}

/** False once a cable was replugged, or the radio has joined another network. */
export const isSameNetwork = (was: SuppressedLink, link: Interface) =>
  link.index === was.index &&
  (was.gateway === null ||
    (isOnLink(link, was.gateway) && (link.gateway ?? was.gateway) === was.gateway));

export async function describe({ name, index, gateway, kind }: Interface): Promise<SuppressedLink> {
  return {
    name,
    index,
    gateway,
    routes: {},
    takesRouters: await ipv6Option(name, TAKES_ROUTERS),
    // Only a cable forwards. A radio left in the group by a crash would be cut off on any network.
    group: kind === 'usb' ? await attribute(name, 'netdev_group') : null,
    activation: null,
    wasAskedByResolved: false,
  };
}

/** Safe to repeat. It notes each change in `was`, and calls `save` before making it. */
export async function suppress(was: SuppressedLink, save: () => Promise<void>): Promise<void> {
  const { name } = was;
  // In this group, a route that DHCP puts back is of no use even before we remove it again.
  if (was.group && (await attribute(name, 'netdev_group')) !== String(SUPPRESSED_GROUP))
    await tryIpBatch([`link set ${name} group ${SUPPRESSED_GROUP}`]);
  await setIpv6Option(name, TAKES_ROUTERS, '0');

  const activation = await networkManager.activationOf(name);
  if (activation && activation !== was.activation) {
    was.activation = activation;
    await save();
    if (!(await networkManager.ignoreRouterAndDns(name))) was.activation = null;
  }
  if (!activation && (await resolved.isAsking(name))) {
    was.wasAskedByResolved = true;
    await save();
    await resolved.setAsking(name, false);
  }

  for (const family of families()) {
    const routes = await defaultRoutes(name, family);
    if (routes.length === 0) continue;
    was.routes[family] = routes;
    await save();
    await tryIpBatch([`route flush default dev ${name}`], family);
  }
}

/** `link` is how it is now, if it still has a carrier. */
export async function restore(was: SuppressedLink, link: Interface | undefined): Promise<void> {
  const { name } = was;
  if ((await attribute(name, 'ifindex')) !== String(was.index)) return;
  if (was.group) await tryIpBatch([`link set ${name} group ${was.group}`]);
  if (was.takesRouters) await setIpv6Option(name, TAKES_ROUTERS, was.takesRouters);
  if (was.wasAskedByResolved) await resolved.setAsking(name, true);
  if (was.activation && was.activation === (await networkManager.activationOf(name)))
    await networkManager.returnToProfile(name);
  if (was.activation || !link || !isSameNetwork(was, link)) return;

  for (const family of families()) {
    // The kernel would not renew a copy of an advertised route, so the router is asked for that.
    const lasting = (was.routes[family] ?? []).filter((route) => !route.includes(' expires '));
    await tryIpBatch(
      lasting.map((route) => `route append ${route} dev ${name}`),
      family,
    );
  }
  if (link.ipv6.length > 0) solicitRouters(name);
}
