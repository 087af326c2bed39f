const MAX_PACKETS = 256;
const MAX_PACKET_BYTES = 1500;
const TCP = 6;

const protocolOf = (packet: Uint8Array) => packet[packet[0] >> 4 === 4 ? 9 : 6];

/**
 * TCP's latest retransmissions while there is no link. Its timers back off to tens of seconds,
 * and sending these on the next link spares every connection that wait. Other packets go stale.
 */
export class HeldPackets {
  private readonly packets: Uint8Array[] = [];

  hold(packet: Uint8Array) {
    if (packet.length > MAX_PACKET_BYTES || protocolOf(packet) !== TCP) return;
    if (this.packets.push(new Uint8Array(packet)) > MAX_PACKETS) this.packets.shift();
  }

  take(): Uint8Array[] {
    return this.packets.splice(0);
  }
}
