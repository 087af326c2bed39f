import fc from 'fast-check';
import { expect, test } from 'vitest';
import { fuzzParameters } from '../../../test/support/fuzz';
import { SegmentJoiner } from './join';
import { splitPacket } from './split';
import { ACK, finishHeaders, PSH } from './tcpPacket';

function tcpPacket({ v6, sequence, size, flags, port }) {
  const tcp = v6 ? 40 : 20;
  const packet = Buffer.alloc(tcp + 20 + size, 'a prime pattern..').fill(0, 0, tcp + 20);
  packet[0] = v6 ? 0x60 : 0x45;
  packet[v6 ? 6 : 9] = 6;
  packet.writeUInt16BE(port, tcp);
  packet.writeUInt32BE(sequence, tcp + 4);
  packet.set([0x50, flags], tcp + 12);
  finishHeaders(packet, { tcp });
  return packet;
}

function split(packet, mtu) {
  const segments = [];
  splitPacket(packet, mtu, (segment) => segments.push(Buffer.from(segment)));
  return segments;
}

function join([...segments]) {
  const joiner = new SegmentJoiner(() => segments.shift() ?? null);
  const packets = [];
  for (let packet; (packet = joiner.read());) packets.push(Buffer.from(packet));
  return packets;
}

const shapes = fc.record({
  v6: fc.boolean(),
  sequence: fc.integer({ min: 0, max: 2 ** 32 - 1 }),
  size: fc.integer({ min: 1, max: 65_475 }),
  flags: fc.constantFrom(ACK, ACK | PSH),
});

test('split segments fit the MTU, and join into the packets that they came from', () => {
  const property = fc.property(
    fc.array(shapes, { maxLength: 3 }),
    fc.integer({ min: 1280, max: 1500 }),
    (each, mtu) => {
      const packets = each.map((shape, port) => tcpPacket({ ...shape, port }));
      const segments = packets.flatMap((packet) => split(packet, mtu));
      expect(segments.filter(({ length }) => length > mtu)).toEqual([]);
      expect(Buffer.concat(join(segments)).equals(Buffer.concat(packets))).toBe(true);
    },
  );
  fc.assert(property, { seed: 47800 });
});

test('segments with a gap between them stay apart', () => {
  const [first, , third] = split(tcpPacket({ sequence: 1, size: 5000, flags: ACK, port: 1 }), 1400);
  expect(join([first, third, first])).toEqual([first, third, first]);
});

test('fuzz: a packet with damaged headers loses no byte to splitting, and passes a joiner unchanged', () => {
  const damage = fc.array(fc.tuple(fc.nat(70), fc.nat(255)));
  const property = fc.property(
    shapes,
    damage,
    fc.option(fc.nat(80), { nil: undefined, freq: 2 }),
    (shape, changes, length) => {
      const packet = tcpPacket({ ...shape, port: 1 }).subarray(0, length);
      for (const [at, value] of changes) packet[at] = value;
      expect(Buffer.concat(split(packet, 1280)).length).toBeGreaterThanOrEqual(packet.length);
      expect(join([packet])[0].equals(packet)).toBe(true);
    },
  );
  fc.assert(property, fuzzParameters());
});
