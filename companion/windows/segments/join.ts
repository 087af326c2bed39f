import {
  ACK,
  finishHeaders,
  IPV4_HEADER,
  locateTcpData,
  MAX_PACKET,
  PSH,
  TCP,
  type TcpLayout,
} from './tcpPacket';

/**
 * Joins a run of consecutive TCP segments into one large packet, which costs the link one seal in
 * place of dozens. It keeps the order of packets, and never waits for one.
 */
export class SegmentJoiner {
  private readonly run = Buffer.alloc(MAX_PACKET);
  private length = 0;
  /** The packet that ended the last run. */
  private held: Buffer | null = null;

  /** `receive` gives a packet that is valid until its next call, or null when none waits. */
  constructor(private readonly receive: () => Buffer | null) {}

  /** The next packet, valid until the next call, or null. */
  read(): Buffer | null {
    const first = this.held ?? this.receive();
    this.held = null;
    const layout = first && locateTcpData(first);
    return layout && first[layout.tcp + TCP.flags] === ACK ? this.joinTo(first, layout) : first;
  }

  private joinTo(first: Buffer, layout: TcpLayout): Buffer {
    const fullSize = (this.length = first.copy(this.run));
    const flags = layout.tcp + TCP.flags;
    for (let next = this.receive(); next; next = this.receive()) {
      if (next.length > fullSize || !this.continuesRun(next, layout)) {
        this.held = next;
        break;
      }
      this.length += next.copy(this.run, this.length, layout.payload);
      this.run[flags] = next[flags];
      if (next[flags] & PSH || next.length < fullSize) break;
    }
    const joined = this.run.subarray(0, this.length);
    if (this.length > fullSize) finishHeaders(joined, layout);
    return joined;
  }

  private continuesRun(packet: Buffer, { tcp, payload }: TcpLayout): boolean {
    if (locateTcpData(packet)?.payload !== payload) return false;
    const next = (this.run.readUInt32BE(tcp + TCP.sequence) + this.length - payload) >>> 0;
    // Everything must match but lengths, checksums, the IPv4 id, the sequence number and PSH.
    const sameIpHeaderAndPorts =
      tcp === IPV4_HEADER
        ? this.matches(packet, 0, 2) &&
          this.matches(packet, 6, 10) &&
          this.matches(packet, 12, tcp + TCP.sequence)
        : this.matches(packet, 0, 4) && this.matches(packet, 6, tcp + TCP.sequence);
    return (
      sameIpHeaderAndPorts &&
      (packet[tcp + TCP.flags] & ~PSH) === ACK &&
      this.length + packet.length - payload <= MAX_PACKET &&
      packet.readUInt32BE(tcp + TCP.sequence) === next &&
      this.matches(packet, tcp + TCP.ack, tcp + TCP.flags) &&
      this.matches(packet, tcp + TCP.window, tcp + TCP.checksum) &&
      this.matches(packet, tcp + TCP.urgent, payload)
    );
  }

  /** For a few bytes, a loop is much cheaper than Buffer.compare's call into native code. */
  private matches(packet: Buffer, start: number, end: number): boolean {
    for (let at = start; at < end; at++) if (packet[at] !== this.run[at]) return false;
    return true;
  }
}
