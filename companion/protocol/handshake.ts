import type { CipherState } from './FrameCipher';
import { hkdf, KeyPair, sha256 } from './keys';
import { Noise, type NoiseOptions } from './Noise';

export const PORT = 47800;

/** The version and the mode, with which the first hello starts. */
const OPENINGS = { XX: Buffer.of(1, 1), IKpsk2: Buffer.of(1, 2) };

export interface Handshake {
  noise: Noise;
  firstHello: Buffer;
}

export function prologueOf(opening: Buffer): Buffer {
  return Buffer.concat([Buffer.from('towline'), opening]);
}

function begin(options: Omit<NoiseOptions, 'initiator' | 'prologue'>): Handshake {
  const opening = OPENINGS[options.pattern];
  const noise = new Noise({ ...options, initiator: true, prologue: prologueOf(opening) });
  return { noise, firstHello: Buffer.concat([opening, noise.write()]) };
}

export function beginPairing(identity: KeyPair, ephemeral = new KeyPair()): Handshake {
  return begin({ pattern: 'XX', identity, ephemeral });
}

export function beginConnecting(
  identity: KeyPair,
  phone: { publicKey: Buffer; secret: Buffer },
  ephemeral = new KeyPair(),
): Handshake {
  const { publicKey: remoteKey, secret: psk } = phone;
  return begin({ pattern: 'IKpsk2', identity, ephemeral, remoteKey, psk });
}

export interface LinkKeys {
  toPhone: CipherState;
  toComputer: CipherState;
  pairingSecret: Buffer;
}

export function deriveLinkKeys(noise: Noise): LinkKeys {
  const derived = hkdf(noise.hash, noise.split(), 'towline link', 100);
  const salt = derived.subarray(64, 68);
  return {
    toPhone: { key: derived.subarray(0, 32), salt, counter: 0 },
    toComputer: { key: derived.subarray(32, 64), salt, counter: 0 },
    pairingSecret: derived.subarray(68),
  };
}

/** The payload of message 3. It commits to the nonce before the phone shows its own. */
export function introduction(nonce: Buffer, computer: { name: string; os: string }): Buffer {
  return Buffer.concat([sha256(nonce), Buffer.from(JSON.stringify(computer))]);
}

export function pairingCode(hash: Buffer, computerNonce: Buffer, phoneNonce: Buffer): string {
  const derived = hkdf(hash, Buffer.concat([computerNonce, phoneNonce]), 'towline code', 8);
  return String(derived.readBigUInt64BE() % 1_000_000n).padStart(6, '0');
}
