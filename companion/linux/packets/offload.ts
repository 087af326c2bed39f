/**
 * TCP offload. A virtio header before each packet lets the kernel and us exchange TCP packets of up
 * to 64 KB on an adapter with an ordinary MTU, with no checksum computed on either side.
 */

export const HEADER_BYTES = 10;

const FLAGS = 0;
const GSO_TYPE = 1;
const HEADERS_LENGTH = 2;
const GSO_SIZE = 4;
const CHECKSUM_START = 6;
const CHECKSUM_OFFSET = 8;

const NEEDS_CHECKSUM = 1;
const GSO_TCP_V4 = 1;
const GSO_TCP_V6 = 4;

const TCP = 6;
const TCP_HEADER_BYTES = 20;
const TCP_CHECKSUM = 16;
const SYN = 0x02;
const OPTION_END = 0;
const OPTION_PADDING = 1;
const OPTION_MSS = 2;
const DEFAULT_MSS = 536;
/** The kernel's own floor, which leaves room for data after 40 bytes of options. */
const LEAST_MSS = 48;

/**
 * The MSS that each local port last announced, shared between the threads. A container or virtual
 * machine behind this computer may take less than the adapter, and the kernel splits by this size.
 */
export type SegmentSizes = Uint16Array;

export const createSegmentSizes = (): SegmentSizes =>
  new Uint16Array(new SharedArrayBuffer(2 * 65536)).fill(DEFAULT_MSS);

const isV4 = (packet: Buffer) => packet[0] >> 4 === 4;
const wordAt = (packet: Buffer, at: number) => (packet[at] << 8) | packet[at + 1];
const payloadStart = (packet: Buffer) => (isV4(packet) ? (packet[0] & 15) * 4 : 40);
const dataStart = (packet: Buffer, tcp: number) => tcp + (packet[tcp + 12] >> 4) * 4;

function isWholeTcp(packet: Buffer, length: number): boolean {
  if (length < payloadStart(packet) + TCP_HEADER_BYTES) return false;
  if (!isV4(packet)) return packet[6] === TCP;
  const isFragment = (wordAt(packet, 6) & 0x3fff) !== 0;
  return packet[9] === TCP && !isFragment;
}

function sumOf(packet: Buffer, start: number, end: number, initial: number): number {
  let sum = initial;
  let at = start;
  for (; at + 1 < end; at += 2) sum += wordAt(packet, at);
  if (at < end) sum += packet[at] << 8;
  while (sum > 0xffff) sum = (sum & 0xffff) + (sum >>> 16);
  return sum;
}

function announcedMss(packet: Buffer, tcp: number): number {
  const end = dataStart(packet, tcp);
  for (let at = tcp + TCP_HEADER_BYTES; at + 4 <= end && packet[at] !== OPTION_END;) {
    if (packet[at] === OPTION_MSS) return Math.max(LEAST_MSS, wordAt(packet, at + 2));
    at += packet[at] === OPTION_PADDING ? 1 : Math.max(2, packet[at + 1]);
  }
  return DEFAULT_MSS;
}

/** Readies a packet that the kernel gave us, the first `length` bytes of `packet`, for the phone. */
export function takeFromKernel(
  header: Buffer,
  packet: Buffer,
  length: number,
  sizes: SegmentSizes,
) {
  const start = payloadStart(packet);
  if (isWholeTcp(packet, length) && packet[start + 13] & SYN)
    sizes[wordAt(packet, start)] = announcedMss(packet, start);

  // The phone ignores the outer checksum, but one inside a tunnel such as VXLAN travels on as data.
  const checksumStart = header.readUInt16LE(CHECKSUM_START);
  if (header[FLAGS] & NEEDS_CHECKSUM && checksumStart !== start) {
    const checksum = 0xffff - sumOf(packet, checksumStart, length, 0);
    packet.writeUInt16BE(checksum || 0xffff, checksumStart + header.readUInt16LE(CHECKSUM_OFFSET));
  }
}

/** Fills in the header under which the kernel takes a packet from the phone. */
export function giveToKernel(header: Buffer, packet: Buffer, sizes: SegmentSizes) {
  for (let at = 0; at < HEADER_BYTES; at++) header[at] = 0;
  if (!isWholeTcp(packet, packet.length)) return;
  const tcp = payloadStart(packet);

  // The kernel finishes the checksum from this sum, and only if the packet leaves the computer.
  const rest = TCP + packet.length - tcp;
  const pseudoHeader = isV4(packet) ? sumOf(packet, 12, 20, rest) : sumOf(packet, 8, 40, rest);
  packet.writeUInt16BE(pseudoHeader, tcp + TCP_CHECKSUM);
  header[FLAGS] = NEEDS_CHECKSUM;
  header.writeUInt16LE(tcp, CHECKSUM_START);
  header.writeUInt16LE(TCP_CHECKSUM, CHECKSUM_OFFSET);

  const data = dataStart(packet, tcp);
  const segment = sizes[wordAt(packet, tcp + 2)] - (data - tcp - TCP_HEADER_BYTES);
  if (packet.length - data <= segment) return;
  header[GSO_TYPE] = isV4(packet) ? GSO_TCP_V4 : GSO_TCP_V6;
  header.writeUInt16LE(data, HEADERS_LENGTH);
  header.writeUInt16LE(segment, GSO_SIZE);
}
