import ipaddr from 'ipaddr.js';
import koffi, { type TypeObject } from 'koffi';
import type { Api, Call } from '../api';
import * as ip from '../api/ipHelper';
import { ERROR_FILE_NOT_FOUND, ERROR_NOT_FOUND } from '../api/system';
import { check } from '../calls';

export type Family = 4 | 6;
export const FAMILIES = [4, 6] as const;
export const familyOf = (address: string): Family => (address.includes(':') ? 6 : 4);

/** Windows' lasting number for an interface, in decimal. */
export type Luid = string;

type InterfaceSettings = Record<string, number>;

const ABSENT = [ERROR_FILE_NOT_FOUND, ERROR_NOT_FOUND];

/** Null when the interface is gone, or lacks that family. */
export function readInterface(api: Api, luid: Luid, family: Family) {
  const row = {
    Family: family === 4 ? ip.AF_INET : ip.AF_INET6,
    InterfaceLuid: BigInt(luid),
    DisableDefaultRoutes: 0,
  };
  const error = api.GetIpInterfaceEntry(row);
  check(api, 'network_failed', error, ...ABSENT);
  return error ? null : row;
}

/** False when the interface is gone, or lacks that family. */
export function changeInterface(api: Api, luid: Luid, family: Family, to: InterfaceSettings) {
  const row = readInterface(api, luid, family);
  if (!row) return false;
  // For IPv4, Windows refuses the SitePrefixLength that it has just reported.
  const error = api.SetIpInterfaceEntry({
    ...row,
    ...to,
    ...(family === 4 && { SitePrefixLength: 0 }),
  });
  check(api, 'network_failed', error, ...ABSENT);
  return !error;
}

function socketAddress(address: ipaddr.IPv4 | ipaddr.IPv6) {
  return address.kind() === 'ipv4'
    ? { Ipv4: { sin_family: ip.AF_INET, sin_addr: address.toByteArray() } }
    : { Ipv6: { sin6_family: ip.AF_INET6, sin6_addr: address.toByteArray() } };
}

/** A row with Windows' own defaults, but for `fields`. */
function buildRow(type: TypeObject, initialize: Call<void>, fields: Record<string, unknown>) {
  const row = Buffer.alloc(type.size);
  initialize(row);
  for (const member of Object.values(type.members ?? {})) {
    if (member.name in fields) koffi.encode(row, member.offset, member.type, fields[member.name]);
  }
  return row;
}

export function addressRow(api: Api, luid: Luid, cidr: string): Buffer {
  const [address, length] = ipaddr.parseCIDR(cidr);
  return buildRow(ip.MIB_UNICASTIPADDRESS_ROW, api.InitializeUnicastIpAddressEntry, {
    InterfaceLuid: BigInt(luid),
    Address: socketAddress(address),
    OnLinkPrefixLength: length,
    DadState: ip.IpDadStatePreferred,
  });
}

export interface Route {
  range: string;
  nextHop: string;
  metric: number;
}

export function routeRow(api: Api, luid: Luid, { range, nextHop, metric }: Route): Buffer {
  const [address, length] = ipaddr.parseCIDR(range);
  return buildRow(ip.MIB_IPFORWARD_ROW2, api.InitializeIpForwardEntry, {
    InterfaceLuid: BigInt(luid),
    DestinationPrefix: { Prefix: socketAddress(address), PrefixLength: length },
    NextHop: socketAddress(ipaddr.parse(nextHop)),
    SitePrefixLength: 0,
    Metric: metric,
    Protocol: ip.MIB_IPPROTO_NETMGMT,
  });
}
