import { isIPv4 } from 'node:net';
import { containsCidr } from 'cidr-tools';
import type { Transport, TransportPref } from '../../../src/types/engine';
import { PORT } from '../../protocol/handshake';
import type { Endpoint, NetworkLink } from '../platform';

const GROUP_OWNER = '192.168.49.1';
export const LOOPBACK = '127.0.0.1';

export type Address = Pick<Endpoint, 'host' | 'port'>;

/** A place where a phone may be listening. */
export interface Candidate extends Endpoint {
  transport: Transport;
}

export const formatAddress = ({ host, port }: Address) => `${host}:${port}`;

export const preferredTransport = (pref: TransportPref): Transport =>
  pref === 'auto' ? 'usb' : pref;

/** Reads `host` or `host:port`. Names are not looked up, since there may be no DNS yet. */
export function parseAddress(text: string): Address | null {
  const [, name = '', digits = PORT] = /^([^:]+)(?::(\d+))?$/.exec(text.replace(/\s/g, '')) ?? [];
  const host = name.toLowerCase() === 'localhost' ? LOOPBACK : name.replaceAll(',', '.');
  const port = Number(digits);
  return isIPv4(host) && port >= 1 && port <= 65_535 ? { host, port } : null;
}

const reaches = (link: NetworkLink, host: string) =>
  link.addresses.some((subnet) => containsCidr(subnet, host));

function on(link: NetworkLink | undefined, address: Address): Candidate {
  const wireless = link?.kind === 'wifi' || (link?.kind !== 'usb' && address.host === GROUP_OWNER);
  return { ...address, link: link?.name ?? null, transport: wireless ? 'wifi_direct' : 'usb' };
}

export function candidateAt(address: Address, links: NetworkLink[]): Candidate {
  const link = links.find((each) => reaches(each, address.host));
  return on(link, address);
}

/** Android names the phone as the router of both its links. Only neighbours are ever dialled. */
export function candidatesOn(link: NetworkLink): Candidate[] {
  const hosts = new Set([link.kind === 'other' ? null : link.gateway, GROUP_OWNER]);
  return [...hosts].flatMap((host) =>
    host && reaches(link, host) ? [on(link, { host, port: PORT })] : [],
  );
}

/** False once the endpoint's link is gone, or has moved to another network. */
export function isReachable({ host, link }: Endpoint, links: NetworkLink[]): boolean {
  return link === null || links.some((each) => each.name === link && reaches(each, host));
}
