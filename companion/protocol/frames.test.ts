import fc from 'fast-check';
import { expect, test } from 'vitest';
import { feed, respondTo } from '../../test/companion/ScriptedPhone';
import { fuzzParameters } from '../../test/support/fuzz';
import { FrameCipher } from './FrameCipher';
import { Frame, FrameReader, ProtocolError } from './frames';
import { beginConnecting, beginPairing } from './handshake';
import { KeyPair } from './keys';

const STATE = { key: Buffer.alloc(32, 1), salt: Buffer.alloc(4, 2), counter: 0 };

function sealAll(bodies) {
  const cipher = new FrameCipher(STATE);
  return bodies.map((body) => cipher.seal(Frame.packet, body));
}

/** The bodies that a companion would act on, and whether it would then close the link. */
function receive(pieces) {
  const [cipher, bodies] = [new FrameCipher(STATE), []];
  const reader = new FrameReader((type, body) => bodies.push(Buffer.from(cipher.open(type, body))));
  reader.expectSealed();
  try {
    for (const piece of pieces)
      feed(
        piece,
        () => reader.space(),
        (count) => reader.advance(count),
      );
    return { bodies };
  } catch (error) {
    return { bodies, error };
  }
}

const bodiesOf = (max) =>
  fc
    .array(fc.nat(max), { minLength: 1, maxLength: 20 })
    .map((sizes) => sizes.map((size, index) => Buffer.alloc(size, index)));
const flips = fc.tuple(fc.nat(), fc.integer({ min: 1, max: 255 }));

test('frames of any size survive a stream that is cut anywhere', () => {
  const property = fc.property(bodiesOf(65_535), fc.array(fc.nat()), (bodies, cuts) => {
    const stream = Buffer.concat(sealAll(bodies));
    const ends = [0, ...cuts.map((cut) => cut % stream.length)].sort((a, b) => a - b);
    const received = receive(
      ends.map((start, index) => stream.subarray(start, ends[index + 1])),
    ).bodies;
    expect(received.map((body, index) => body.equals(bodies[index]))).toEqual(
      bodies.map(() => true),
    );
  });
  fc.assert(property, { seed: 47800 });
});

test('a replayed, skipped or oversized frame closes the link', () => {
  const [first, , third] = sealAll([Buffer.of(1), Buffer.of(2), Buffer.of(3)]);
  for (const next of [first, third])
    expect(receive([first, next])).toEqual({ bodies: [Buffer.of(1)], error: expect.any(Error) });
  expect(receive([Buffer.from('00010011', 'hex')]).error).toBeInstanceOf(ProtocolError);
});

test('fuzz: nothing from a tampered frame onwards is acted on', () => {
  const property = fc.property(bodiesOf(40), flips, (bodies, [at, bits]) => {
    const stream = Buffer.concat(sealAll(bodies));
    stream[at % stream.length] ^= bits;
    const received = receive([stream]).bodies;
    expect(received).toEqual(bodies.slice(0, Math.min(received.length, bodies.length - 1)));
  });
  fc.assert(property, fuzzParameters());
});

test('fuzz: a changed answer to either handshake is refused', () => {
  const [computer, phone, secret] = [new KeyPair(), new KeyPair(), Buffer.alloc(32, 3)];
  const property = fc.property(
    fc.boolean(),
    fc.oneof(flips, fc.uint8Array({ maxLength: 120, size: 'max' })),
    (pairs, change) => {
      const { noise, firstHello } = pairs
        ? beginPairing(computer)
        : beginConnecting(computer, { publicKey: phone.publicKey, secret });
      const answer = Array.isArray(change)
        ? respondTo(firstHello, phone, secret).write()
        : Buffer.from(change);
      if (Array.isArray(change)) answer[change[0] % answer.length] ^= change[1];
      expect(() => noise.read(answer)).toThrow();
    },
  );
  fc.assert(property, fuzzParameters());
});
