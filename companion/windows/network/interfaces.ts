import koffi, { type TypeObject } from 'koffi';
import type { Api } from '../api';
import * as ip from '../api/ipHelper';
import type { Pointer } from '../api/types';
import { check, inBackground } from '../calls';
import { classify, type InterfaceKind } from './classify';
import type { Luid } from './ipHelper';

export interface Interface {
  luid: Luid;
  name: string;
  kind: InterfaceKind;
  /** IPv4, with prefix lengths. */
  addresses: string[];
  /** The next hop of its IPv4 default route, which is 0.0.0.0 on many VPNs. */
  gateway: string | null;
  dhcpServer: string | null;
  /** Among equal routes, the interface with the lowest metric wins. */
  metric: number;
}

const FLAGS =
  ip.GAA_FLAG_INCLUDE_GATEWAYS |
  ip.GAA_FLAG_SKIP_ANYCAST |
  ip.GAA_FLAG_SKIP_MULTICAST |
  ip.GAA_FLAG_SKIP_DNS_SERVER;

function readList(first: Pointer, type: TypeObject) {
  const items = [];
  for (let next = first; next; next = items[items.length - 1].Next) {
    items.push(koffi.decode(next, type));
  }
  return items;
}

function readIpv4({ lpSockaddr }: { lpSockaddr: Pointer }): string | null {
  const address = lpSockaddr && koffi.decode(lpSockaddr, ip.SOCKADDR_IN);
  return address?.sin_family === ip.AF_INET ? address.sin_addr.join('.') : null;
}

function isHardware(api: Api, luid: Luid): boolean {
  const row = { InterfaceLuid: BigInt(luid), InterfaceAndOperStatusFlags: 0 };
  return api.GetIfEntry2(row) !== 0 || (row.InterfaceAndOperStatusFlags & 1) !== 0;
}

function readInterfaces(api: Api, first: Pointer): Interface[] {
  return readList(first, ip.IP_ADAPTER_ADDRESSES_LH)
    .filter((entry) => entry.OperStatus === ip.IfOperStatusUp)
    .filter((entry) => entry.IfType !== ip.IF_TYPE_SOFTWARE_LOOPBACK)
    .map((entry) => ({
      luid: String(entry.Luid),
      name: entry.FriendlyName,
      kind: classify({
        guid: entry.AdapterName,
        type: entry.IfType,
        description: entry.Description,
        hardware: isHardware(api, String(entry.Luid)),
      }),
      addresses: readList(entry.FirstUnicastAddress, ip.IP_ADAPTER_UNICAST_ADDRESS_LH)
        .filter(({ Address, DadState }) => DadState === ip.IpDadStatePreferred && readIpv4(Address))
        .map(({ Address, OnLinkPrefixLength }) => `${readIpv4(Address)}/${OnLinkPrefixLength}`),
      gateway:
        readList(entry.FirstGatewayAddress, ip.IP_ADAPTER_GATEWAY_ADDRESS_LH)
          .map(({ Address }) => readIpv4(Address))
          .find(Boolean) ?? null,
      dhcpServer: readIpv4(entry.Dhcpv4Server),
      metric: entry.Ipv4Metric,
    }));
}

/** Every interface that is up, but for loopback. */
export async function listInterfaces(api: Api, room = 32_768): Promise<Interface[]> {
  const memory = koffi.alloc('uint8', room);
  const size = [room];
  try {
    const args = [ip.AF_UNSPEC, FLAGS, null, memory, size];
    const { result: error } = await inBackground(api, api.GetAdaptersAddresses, ...args);
    if (error === ip.ERROR_BUFFER_OVERFLOW) return await listInterfaces(api, size[0]);
    check(api, 'network_failed', error, ip.ERROR_NO_DATA);
    return error ? [] : readInterfaces(api, memory);
  } finally {
    koffi.free(memory);
  }
}
