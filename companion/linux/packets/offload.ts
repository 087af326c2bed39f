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
const TCP_CHECKSUM = 16;

const plainHeader = Buffer.alloc(HEADER_BYTES);
const largeHeader = Buffer.alloc(HEADER_BYTES);

const isV4 = (packet: Buffer) => packet[0] >> 4 === 4;
const payloadStart = (packet: Buffer) => (isV4(packet) ? (packet[0] & 15) * 4 : 40);

/** The phone ignores the outer checksum, but one inside a tunnel such as VXLAN travels on as data. */
export function finishInnerChecksum(header: Buffer, packet: Buffer) {
  const start = header.readUInt16LE(CHECKSUM_START);
  if (!(header[FLAGS] & NEEDS_CHECKSUM) || start === payloadStart(packet)) return;
  let sum = 0;
  for (let at = start; at < packet.length; at += 2) sum += (packet[at] << 8) | packet[at + 1];
  packet.writeUInt16BE(0xffff - (sum % 0xffff), start + header.readUInt16LE(CHECKSUM_OFFSET));
}

/**
 * The header for a packet from the phone, valid until the next call. A large TCP packet comes with
 * a partial checksum, which the kernel finishes only if it splits the packet for a container.
 */
export function headerFor(packet: Buffer, mtu: number): Buffer {
  if (packet.length <= mtu || packet[isV4(packet) ? 9 : 6] !== TCP) return plainHeader;
  const tcp = payloadStart(packet);
  const data = tcp + (packet[tcp + 12] >> 4) * 4;
  largeHeader[FLAGS] = NEEDS_CHECKSUM;
  largeHeader[GSO_TYPE] = isV4(packet) ? GSO_TCP_V4 : GSO_TCP_V6;
  largeHeader.writeUInt16LE(data, HEADERS_LENGTH);
  largeHeader.writeUInt16LE(mtu - data, GSO_SIZE);
  largeHeader.writeUInt16LE(tcp, CHECKSUM_START);
  largeHeader.writeUInt16LE(TCP_CHECKSUM, CHECKSUM_OFFSET);
  return largeHeader;
}
