import { writeFile } from 'node:fs/promises';
import { readIfThere } from '../files';
import { bindToLink, checked, libc, NONBLOCK_CLOEXEC, setOption } from '../libc';

const AF_INET6 = 10;
const SOCK_RAW = 3;
const IPPROTO_IPV6 = 41;
const IPPROTO_ICMPV6 = 58;
const IPV6_MULTICAST_HOPS = 18;
const ROUTER_SOLICITATION = Uint8Array.of(133, 0, 0, 0, 0, 0, 0, 0);
const ALL_ROUTERS = 'ff020000000000000000000000000002';

const pathOf = (link: string, option: string) => `/proc/sys/net/ipv6/conf/${link}/${option}`;

/** Null where the link has gone, or the kernel has no IPv6. */
export async function ipv6Option(link: string, option: string): Promise<string | null> {
  return (await readIfThere(pathOf(link, option)))?.trim() ?? null;
}

export async function setIpv6Option(link: string, option: string, value: string): Promise<void> {
  const present = await ipv6Option(link, option);
  if (present !== null && present !== value) await writeFile(pathOf(link, option), value);
}

/** Asks the link's routers to advertise now, which they otherwise do only every few minutes. */
export function solicitRouters(link: string) {
  const socket = checked(
    'socket',
    libc.socket(AF_INET6, SOCK_RAW | NONBLOCK_CLOEXEC, IPPROTO_ICMPV6),
  );
  try {
    bindToLink(socket, link);
    setOption(socket, IPPROTO_IPV6, IPV6_MULTICAST_HOPS, 255);
    const to = Buffer.alloc(28);
    to.writeUInt16LE(AF_INET6);
    to.write(ALL_ROUTERS, 8, 'hex');
    libc.sendto(socket, ROUTER_SOLICITATION, ROUTER_SOLICITATION.length, 0, to, to.length);
  } finally {
    libc.close(socket);
  }
}
