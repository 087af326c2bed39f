import { createCipheriv } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { describe, expect, test } from 'vitest';
import { respondTo } from '../../test/companion/ScriptedPhone';
import { playTranscript } from '../../test/companion/transcript';
import transcript from '../../test/vectors/transcript.json';
import { beginConnecting, beginPairing, pairingCode } from './handshake';
import { KeyPair } from './keys';
import { Noise } from './Noise';

const bytes = (hex) => hex && Buffer.from(hex, 'hex');
const vectorFile = process.env.TOWLINE_NOISE_VECTORS;

describe.runIf(vectorFile)('the published vectors in $TOWLINE_NOISE_VECTORS', () => {
  test.each(['XX', 'IKpsk2'])('%s is reproduced on both sides', (pattern) => {
    const vector = JSON.parse(readFileSync(vectorFile, 'utf8')).vectors.find(
      ({ protocol_name }) => protocol_name === `Noise_${pattern}_25519_AESGCM_SHA256`,
    );
    const sides = ['init', 'resp'].map(
      (side) =>
        new Noise({
          pattern,
          initiator: side === 'init',
          prologue: bytes(vector[`${side}_prologue`]),
          identity: new KeyPair(bytes(vector[`${side}_static`])),
          ephemeral: new KeyPair(bytes(vector[`${side}_ephemeral`])),
          remoteKey: bytes(vector[`${side}_remote_static`]),
          psk: bytes(vector[`${side}_psks`]?.[0]),
        }),
    );
    const counters = [0, 0];
    vector.messages.forEach(({ payload, ciphertext }, index) => {
      const turn = index % 2;
      const [sender, receiver] = [sides[turn], sides[1 - turn]];
      if (!sender.finished) {
        expect(sender.write(bytes(payload))).toEqual(bytes(ciphertext));
        expect(receiver.read(bytes(ciphertext))).toEqual(bytes(payload));
        return;
      }
      // Towline sends no Noise transport messages, but they prove the keys of Split.
      const nonce = Buffer.alloc(12).fill(counters[turn]++, 11);
      const key = sender.split().subarray(32 * turn, 32 * turn + 32);
      const cipher = createCipheriv('aes-256-gcm', key, nonce);
      const sealed = [cipher.update(bytes(payload)), cipher.final(), cipher.getAuthTag()];
      expect(Buffer.concat(sealed)).toEqual(bytes(ciphertext));
    });
    expect(Math.min(...counters)).toBeGreaterThan(0);
    for (const side of sides) expect(side.hash).toEqual(bytes(vector.handshake_hash));
  });
});

test('the committed transcript is reproduced byte for byte', () => {
  expect(playTranscript()).toEqual(transcript);
});

test('a key of low order fails the handshake', () => {
  const lowOrder = bytes('e0eb7a7c3b41b8ae1656e3faf19fc46ada098deb9c32b1fd866205165f49b800');
  for (const key of [Buffer.alloc(32), lowOrder]) expect(() => new KeyPair().agree(key)).toThrow();
});

test('a phone with the right key but another secret is not accepted', () => {
  const phone = new KeyPair();
  const { noise, firstHello } = beginConnecting(new KeyPair(), {
    publicKey: phone.publicKey,
    secret: Buffer.alloc(32, 1),
  });
  const answer = respondTo(firstHello, phone, Buffer.alloc(32, 2)).write();
  expect(() => noise.read(answer)).toThrow();
});

test('a changed version byte fails the handshake', () => {
  const { noise, firstHello } = beginPairing(new KeyPair());
  firstHello[0] = 2;
  expect(() => noise.read(respondTo(firstHello, new KeyPair()).write())).toThrow();
});

test('a small code is padded to six digits', () => {
  const codes = Array.from({ length: 100 }, (_, fill) =>
    pairingCode(Buffer.alloc(32), Buffer.alloc(32), Buffer.alloc(32, fill)),
  );
  expect(codes.filter((code) => !/^\d{6}$/.test(code))).toEqual([]);
  expect(codes.some((code) => code.startsWith('0'))).toBe(true);
});
