import { once } from 'node:events';
import { Socket, type SocketConstructorOpts } from 'node:net';
import type { DialOptions, Endpoint, Wire, WireWriter } from '../../core/platform';
import {
  bindToLink,
  checked,
  libc,
  mayRetry,
  NONBLOCK_CLOEXEC,
  Poll,
  POLLOUT,
  setOption,
} from '../libc';

const AF_INET = 2;
const SOCK_STREAM = 1;
const IPPROTO_TCP = 6;
const TCP_NOTSENT_LOWAT = 25;
const F_DUPFD_CLOEXEC = 1030;
const SHUT_RDWR = 2;
const MSG_NOSIGNAL = 0x4000;

/** What may wait unsent in the socket. A call's packet queues behind all of it. */
const UNSENT_BYTES = 32 * 1024;

/** Makes the socket itself, since Node can neither bind one to a link nor share it with a thread. */
export async function dial(
  { host, port, link }: Endpoint,
  { onread, signal }: DialOptions,
): Promise<Wire> {
  const fd = checked('socket', libc.socket(AF_INET, SOCK_STREAM | NONBLOCK_CLOEXEC, 0));
  const socket = new Socket({ fd, onread } as SocketConstructorOpts);
  try {
    // Bound to its link, the connection can fall neither into our own tunnel nor into a VPN.
    if (link) bindToLink(fd, link);
    setOption(fd, IPPROTO_TCP, TCP_NOTSENT_LOWAT, UNSENT_BYTES);
    await once(socket.connect({ host, port }), 'connect', { signal });
  } catch (error) {
    socket.destroy();
    throw error;
  }

  // Node closes its descriptor when the socket fails, and `sever` may be called after that.
  const duplicate = (of: number) => checked('fcntl', libc.fcntl(of, F_DUPFD_CLOEXEC, 0));
  let kept = duplicate(fd);
  const sever = () => {
    if (kept < 0) return;
    libc.shutdown(kept, SHUT_RDWR);
    libc.close(kept);
    kept = -1;
    socket.destroy();
  };
  return { socket: socket.once('close', sever), share: () => duplicate(kept), sever };
}

export function openWire(descriptor: number): WireWriter {
  const poll = new Poll(POLLOUT, [descriptor]);
  return {
    write(bytes) {
      for (let rest = bytes; ;) {
        const count = libc.sendto(descriptor, rest, rest.length, MSG_NOSIGNAL, null, 0);
        if (count === rest.length) return true;
        if (count >= 0) rest = rest.subarray(count);
        else if (!mayRetry()) return false;
        poll.wait();
      }
    },
    close: () => void libc.close(descriptor),
  };
}
