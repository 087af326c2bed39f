import { getSystemErrorName } from 'node:util';
import koffi, { type KoffiFunc } from 'koffi';

// The process's own symbols, whichever C library it runs on.
const library = koffi.load(null);

const bind = <Args extends unknown[]>(prototype: string) =>
  library.func(prototype) as KoffiFunc<(...args: Args) => number>;

export const libc = {
  read: bind<[number, bigint, number]>('long read(int, void *, size_t)'),
  poll: bind<[Int32Array, number, number]>('int poll(void *, unsigned long, int)'),
  ioctl: bind<[number, number, Buffer | bigint]>('int ioctl(int, unsigned long, void *)'),
  fcntl: bind<[number, number, number]>('int fcntl(int, int, int)'),
  flock: bind<[number, number]>('int flock(int, int)'),
  eventfd: bind<[number, number]>('int eventfd(unsigned int, int)'),
  eventfdWrite: bind<[number, number]>('int eventfd_write(int, uint64_t)'),
  socket: bind<[number, number, number]>('int socket(int, int, int)'),
  setsockopt: bind<[number, number, number, ArrayBufferView, number]>(
    'int setsockopt(int, int, int, const void *, unsigned int)',
  ),
  sendto: bind<[number, Uint8Array, number, number, Buffer | null, number]>(
    'long sendto(int, const void *, size_t, int, const void *, unsigned int)',
  ),
  shutdown: bind<[number, number]>('int shutdown(int, int)'),
  close: bind<[number]>('int close(int)'),
};

/** The same two flags serve sockets and event descriptors. */
export const NONBLOCK_CLOEXEC = 0o4000 | 0o2000000;
export const POLLIN = 1;
export const POLLOUT = 4;

const SOL_SOCKET = 1;
const SO_BINDTODEVICE = 25;
const { EAGAIN, EINTR } = koffi.os.errno;

/** Whether the call that just failed may simply be made again later. */
export function mayRetry(): boolean {
  const errno = koffi.errno();
  return errno === EAGAIN || errno === EINTR;
}

/** Passes a call's result on, or throws its failure with a `code` as Node does. */
export function checked(call: string, result: number): number {
  if (result >= 0) return result;
  const code = getSystemErrorName(-koffi.errno());
  throw Object.assign(new Error(`${call} ${code}`), { code });
}

export function setOption(socket: number, level: number, option: number, value: number | string) {
  const bytes = typeof value === 'string' ? Buffer.from(value) : Int32Array.of(value);
  checked('setsockopt', libc.setsockopt(socket, level, option, bytes, bytes.byteLength));
}

export function bindToLink(socket: number, link: string) {
  setOption(socket, SOL_SOCKET, SO_BINDTODEVICE, link);
}

export class Poll {
  /** A `pollfd` is a descriptor and two shorts: the events asked for, then those that happened. */
  private readonly list: Int32Array;

  constructor(events: number, descriptors: number[]) {
    this.list = Int32Array.from(descriptors.flatMap((descriptor) => [descriptor, events]));
  }

  /** Blocks the thread until one of the descriptors is ready. */
  wait() {
    libc.poll(this.list, this.list.length / 2, -1);
  }

  firstIsReady(): boolean {
    return this.list[1] >>> 16 !== 0;
  }
}
