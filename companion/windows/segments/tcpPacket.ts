export const MAX_PACKET = 65_535;

export const FIN = 0x01;
export const SYN = 0x02;
export const RST = 0x04;
export const PSH = 0x08;
export const ACK = 0x10;
export const URG = 0x20;
export const CWR = 0x80;

/** Offsets of fields within the TCP header. */
export const TCP = { sequence: 4, ack: 8, flags: 13, window: 14, checksum: 16, urgent: 18 };

export const IPV4_HEADER = 20;
const IPV6_HEADER = 40;
const TCP_HEADER = 20;
const PROTOCOL_TCP = 6;
const FRAGMENT_BITS = 0x3fff;

export interface TcpLayout {
  /** Where the TCP header starts. */
  tcp: number;
  /** Where the payload starts. */
  payload: number;
}

function findTcpHeader(packet: Buffer): number | null {
  if (packet[0] === 0x45) {
    const whole = packet.readUInt16BE(2) === packet.length;
    const fragment = (packet.readUInt16BE(6) & FRAGMENT_BITS) !== 0;
    return whole && !fragment && packet[9] === PROTOCOL_TCP ? IPV4_HEADER : null;
  }
  const whole = packet.readUInt16BE(4) === packet.length - IPV6_HEADER;
  return packet[0] >> 4 === 6 && whole && packet[6] === PROTOCOL_TCP ? IPV6_HEADER : null;
}

/** Null unless this is a whole TCP packet with data, and with no IP options or extension headers. */
export function locateTcpData(packet: Buffer): TcpLayout | null {
  if (packet.length <= IPV4_HEADER + TCP_HEADER) return null;
  const tcp = findTcpHeader(packet);
  if (tcp === null || packet.length <= tcp + TCP_HEADER) return null;
  const payload = tcp + (packet[tcp + 12] >> 4) * 4;
  return payload >= tcp + TCP_HEADER && payload < packet.length ? { tcp, payload } : null;
}

/** Adds 32 bits at a time, which folds to the same 16-bit sum (RFC 1071). */
function sumWords(bytes: Buffer, start: number, end: number): number {
  const view = new DataView(bytes.buffer, bytes.byteOffset, end);
  let sum = 0;
  let at = start;
  for (; at + 4 <= end; at += 4) sum += view.getUint32(at);
  for (let shift = 8; at < end; at++, shift ^= 8) sum += bytes[at] << shift;
  return sum;
}

function complement(sum: number): number {
  while (sum > 0xffff) sum = (sum & 0xffff) + Math.floor(sum / 0x10000);
  return ~sum & 0xffff;
}

/** Makes the IP length and both checksums agree with the packet's bytes. */
export function finishHeaders(packet: Buffer, { tcp }: TcpLayout): void {
  if (tcp === IPV4_HEADER) {
    packet.writeUInt16BE(packet.length, 2);
    packet.writeUInt16BE(0, 10);
    packet.writeUInt16BE(complement(sumWords(packet, 0, IPV4_HEADER)), 10);
  } else {
    packet.writeUInt16BE(packet.length - IPV6_HEADER, 4);
  }
  // In both families the two addresses end the IP header, so one pass covers them and the segment.
  const addresses = tcp === IPV4_HEADER ? 12 : 8;
  packet.writeUInt16BE(0, tcp + TCP.checksum);
  const sum = PROTOCOL_TCP + (packet.length - tcp) + sumWords(packet, addresses, packet.length);
  packet.writeUInt16BE(complement(sum), tcp + TCP.checksum);
}
