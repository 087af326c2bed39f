import koffi from 'koffi';
import type { AdapterPort } from '../../core/platform';
import { checked, libc, mayRetry, Poll, POLLIN } from '../libc';
import { finishInnerChecksum, HEADER_BYTES } from './offload';

export const MAX_PACKET = 65535;
/** Packets up to this length come at the highest rates, so their views are made only once. */
const SMALL_PACKET = 1500;
const EVENT_BYTES = 8;

export interface TunHandle {
  device: number;
  /** An event descriptor that ends a wait. */
  alarm: number;
}

/** The reading side of the adapter. Node's own `read` would throw at each empty queue, which is slow. */
export function openPort({ device, alarm }: TunHandle): AdapterPort {
  const memory = Buffer.alloc(HEADER_BYTES + MAX_PACKET);
  const address = koffi.address(memory);
  const room = memory.subarray(HEADER_BYTES);
  const views = Array.from({ length: SMALL_PACKET + 1 }, (_, end) => room.subarray(0, end));
  const poll = new Poll(POLLIN, [alarm, device]);

  return {
    read() {
      const count = libc.read(device, address, memory.length);
      if (count < 0 && mayRetry()) return null;
      const length = checked('read', count) - HEADER_BYTES;
      const packet = length <= SMALL_PACKET ? views[length] : room.subarray(0, length);
      finishInnerChecksum(memory, packet);
      return packet;
    },
    wait() {
      poll.wait();
      if (poll.firstIsReady()) libc.read(alarm, address, EVENT_BYTES);
    },
  };
}
