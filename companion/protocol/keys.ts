import {
  createHash,
  createPrivateKey,
  createPublicKey,
  diffieHellman,
  hkdfSync,
  randomBytes,
  type KeyObject,
} from 'node:crypto';

export const KEY_BYTES = 32;
export const EMPTY: Buffer = Buffer.alloc(0);

// Node takes X25519 keys only inside their DER wrapping (RFC 8410).
const PRIVATE_DER = Buffer.from('302e020100300506032b656e04220420', 'hex');
const PUBLIC_DER = Buffer.from('302a300506032b656e032100', 'hex');

/** An X25519 key. Any 32 bytes are a valid private one. */
export class KeyPair {
  readonly publicKey: Buffer;
  private readonly privateKey: KeyObject;

  constructor(privateBytes: Buffer = randomBytes(KEY_BYTES)) {
    const key = Buffer.concat([PRIVATE_DER, privateBytes]);
    this.privateKey = createPrivateKey({ key, format: 'der', type: 'pkcs8' });
    this.publicKey = createPublicKey(this.privateKey)
      .export({ format: 'der', type: 'spki' })
      .subarray(PUBLIC_DER.length);
  }

  /** OpenSSL throws on an all-zero result, as the protocol requires. */
  agree(theirs: Buffer): Buffer {
    const key = Buffer.concat([PUBLIC_DER, theirs]);
    const publicKey = createPublicKey({ key, format: 'der', type: 'spki' });
    return diffieHellman({ privateKey: this.privateKey, publicKey });
  }
}

export function sha256(...parts: Uint8Array[]): Buffer {
  return createHash('sha256').update(Buffer.concat(parts)).digest();
}

export function hkdf(salt: Uint8Array, material: Uint8Array, info: string, length: number): Buffer {
  return Buffer.from(hkdfSync('sha256', material, salt, info, length));
}

export function fingerprintOf(publicKey: Buffer): string {
  const hash = sha256(publicKey);
  return [0, 2, 4, 6].map((at) => hash.toString('hex', at, at + 2)).join(' ');
}
