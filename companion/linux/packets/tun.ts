import { closeSync, constants, openSync, writevSync } from 'node:fs';
import { CompanionError, type ProblemCode } from '../../core/errors';
import type { Adapter } from '../../core/platform';
import { checked, libc, NONBLOCK_CLOEXEC } from '../libc';
import { headerFor } from './offload';
import { MAX_PACKET, type TunHandle } from './port';

const TUNSETIFF = 0x400454ca;
const TUNSETOFFLOAD = 0x400454d0;
const IFF_TUN = 0x0001;
const IFF_NO_PI = 0x1000;
const IFF_VNET_HDR = 0x4000;
/** Checksums, and TCP segmentation on both families. */
const OFFLOADS = 0b111n;

const PROBLEMS: Record<string, ProblemCode> = {
  ENOENT: 'no_tun',
  ENODEV: 'no_tun',
  EACCES: 'no_rights',
  EPERM: 'no_rights',
  EBUSY: 'adapter_busy',
};

function createDevice(name: string): number {
  let device: number | undefined;
  try {
    device = openSync('/dev/net/tun', constants.O_RDWR | constants.O_NONBLOCK);
    const request = Buffer.alloc(40);
    request.write(name);
    request.writeUInt16LE(IFF_TUN | IFF_NO_PI | IFF_VNET_HDR, 16);
    checked('TUNSETIFF', libc.ioctl(device, TUNSETIFF, request));
    checked('TUNSETOFFLOAD', libc.ioctl(device, TUNSETOFFLOAD, OFFLOADS));
    return device;
  } catch (error) {
    if (device !== undefined) closeSync(device);
    const { code = '', message } = error as NodeJS.ErrnoException;
    throw code in PROBLEMS
      ? new CompanionError(PROBLEMS[code])
      : new CompanionError('adapter_failed', message);
  }
}

/** A TUN device, which lives exactly as long as this process holds it open. */
export function openTun(name: string, mtu: () => number): Omit<Adapter, 'apply'> {
  const device = createDevice(name);
  const alarm = checked('eventfd', libc.eventfd(0, NONBLOCK_CLOEXEC));
  const handle: TunHandle = { device, alarm };
  const parts: Buffer[] = [];
  // A closed descriptor's number is soon another file's.
  let isOpen = true;

  return {
    handle,
    maxPacket: MAX_PACKET,
    write(packet) {
      if (!isOpen) return;
      try {
        parts[0] = headerFor(packet, mtu());
        parts[1] = packet;
        writevSync(device, parts);
      } catch {
        // Dropped, as on any network. The reading side notices a device that has gone.
      }
    },
    wake() {
      if (isOpen) libc.eventfdWrite(alarm, 1);
    },
    async close() {
      if (!isOpen) return;
      isOpen = false;
      closeSync(alarm);
      closeSync(device);
    },
  };
}
