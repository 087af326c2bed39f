/** Just enough of IPv4 and UDP for a demo computer's programs. */
const IP_HEADER = 20;
const UDP = 17;
export const HEADERS = IP_HEADER + 8;

export interface Datagram {
  from: string;
  fromPort: number;
  to: string;
  toPort: number;
  payload: Buffer;
}

const octets = (address: string) => address.split('.').map(Number);

function headerChecksum(packet: Buffer): number {
  let sum = 0;
  for (let at = 0; at < IP_HEADER; at += 2) sum += packet.readUInt16BE(at);
  return 0xffff - (sum % 0xffff);
}

export function encodeDatagram({ from, fromPort, to, toPort, payload }: Datagram): Buffer {
  const packet = Buffer.concat([Buffer.alloc(HEADERS), payload]);
  packet[0] = 0x45;
  packet.writeUInt16BE(packet.length, 2);
  packet.set([64, UDP, 0, 0, ...octets(from), ...octets(to)], 8);
  packet.writeUInt16BE(headerChecksum(packet), 10);
  packet.writeUInt16BE(fromPort, IP_HEADER);
  packet.writeUInt16BE(toPort, IP_HEADER + 2);
  packet.writeUInt16BE(packet.length - IP_HEADER, IP_HEADER + 4);
  return packet;
}

export function decodeDatagram(packet: Buffer): Datagram | null {
  if (packet.length < HEADERS || packet[0] !== 0x45 || packet[9] !== UDP) return null;
  return {
    from: packet.subarray(12, 16).join('.'),
    fromPort: packet.readUInt16BE(IP_HEADER),
    to: packet.subarray(16, 20).join('.'),
    toPort: packet.readUInt16BE(IP_HEADER + 2),
    payload: packet.subarray(HEADERS),
  };
}
