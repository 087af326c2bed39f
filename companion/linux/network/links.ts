import { existsSync } from 'node:fs';
import { containsCidr } from 'cidr-tools';
import type { NetworkLink } from '../../core/platform';
import { ipList } from '../tools';

export const ADAPTER = 'towline0';

export interface Interface extends NetworkLink {
  /** New each time that a cable is plugged in, while the name stays. */
  index: number;
  ipv6: string[];
  /** A VPN's interface. */
  isTunnel: boolean;
}

interface AddressRow {
  ifindex: number;
  ifname: string;
  flags: string[];
  addr_info: { family: string; local: string; prefixlen: number; scope: string }[];
}

interface RouteRow {
  dev?: string;
  gateway?: string;
}

function kindOf(name: string): NetworkLink['kind'] {
  const has = (entry: string) => existsSync(`/sys/class/net/${name}/${entry}`);
  if (has('phy80211') || name.startsWith('wl')) return 'wifi';
  return has('device/bInterfaceClass') || /^(usb|rndis)\d/.test(name) ? 'usb' : 'other';
}

export const isOnLink = (link: NetworkLink, address: string) =>
  link.addresses.some((subnet) => containsCidr(subnet, address));

/** Every interface with a carrier but loopback and our own, with the router of its default route. */
export async function readInterfaces(): Promise<Interface[]> {
  const [rows, routes] = await Promise.all([
    ipList<AddressRow>('address', 'show'),
    ipList<RouteRow>('-4', 'route', 'show', 'default'),
  ]);
  return rows
    .filter(({ flags }) => flags.includes('LOWER_UP') && !flags.includes('LOOPBACK'))
    .filter(({ ifname }) => ifname !== ADAPTER)
    .map(({ ifindex, ifname, flags, addr_info }) => {
      const addressesOf = (wanted: string) =>
        addr_info
          .filter(({ family, scope }) => family === wanted && scope === 'global')
          .map(({ local, prefixlen }) => `${local}/${prefixlen}`);
      return {
        name: ifname,
        index: ifindex,
        kind: kindOf(ifname),
        addresses: addressesOf('inet'),
        ipv6: addressesOf('inet6'),
        gateway: routes.find(({ dev }) => dev === ifname)?.gateway ?? null,
        isTunnel: flags.includes('POINTOPOINT') && !/^(ppp|ww)/.test(ifname),
      };
    });
}
