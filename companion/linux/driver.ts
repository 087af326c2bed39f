import type { PacketDriver } from '../core/platform';
import { openPort } from './packets/port';
import { openWire } from './packets/wire';

export const createLinuxDriver = (): PacketDriver => ({ openPort, openWire });
