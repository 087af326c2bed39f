import {
  CWR,
  FIN,
  finishHeaders,
  IPV4_HEADER,
  locateTcpData,
  MAX_PACKET,
  PSH,
  RST,
  SYN,
  TCP,
  URG,
} from './tcpPacket';

const scratch = Buffer.alloc(MAX_PACKET);

/**
 * Cuts a large TCP packet into segments that fit the MTU, as a network card's offload would.
 * Any other packet passes as it is. A segment is valid only during its `emit` call.
 */
export function splitPacket(packet: Buffer, mtu: number, emit: (segment: Buffer) => void): void {
  const layout = packet.length > mtu ? locateTcpData(packet) : null;
  if (!layout || layout.payload >= mtu) return emit(packet);
  const { tcp, payload } = layout;
  const flags = packet[tcp + TCP.flags];
  if (flags & (SYN | RST | URG)) return emit(packet);

  const sequence = packet.readUInt32BE(tcp + TCP.sequence);
  const step = mtu - payload;
  packet.copy(scratch, 0, 0, payload);
  for (let start = payload, index = 0; start < packet.length; start += step, index++) {
    const end = Math.min(start + step, packet.length);
    const segment = scratch.subarray(0, payload + packet.copy(scratch, payload, start, end));
    const misplaced = (index > 0 ? CWR : 0) | (end < packet.length ? FIN | PSH : 0);
    segment[tcp + TCP.flags] = flags & ~misplaced;
    segment.writeUInt32BE((sequence + start - payload) >>> 0, tcp + TCP.sequence);
    if (tcp === IPV4_HEADER) segment.writeUInt16BE((packet.readUInt16BE(4) + index) & 0xffff, 4);
    finishHeaders(segment, layout);
    emit(segment);
  }
}
