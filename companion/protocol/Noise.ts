/** The two patterns that Towline uses from the Noise Protocol Framework, revision 34. */
import { createCipheriv, createDecipheriv } from 'node:crypto';
import { ProtocolError, TAG_BYTES } from './frames';
import { EMPTY, hkdf, KEY_BYTES, KeyPair, sha256 } from './keys';

type Token = 'e' | 's' | 'ee' | 'es' | 'se' | 'ss' | 'psk';

const PATTERNS: Record<'XX' | 'IKpsk2', Token[][]> = {
  XX: [['e'], ['e', 'ee', 's', 'es'], ['s', 'se']],
  IKpsk2: [
    ['e', 'es', 's', 'ss'],
    ['e', 'ee', 'se', 'psk'],
  ],
};

export interface NoiseOptions {
  pattern: keyof typeof PATTERNS;
  initiator: boolean;
  prologue: Buffer;
  identity: KeyPair;
  ephemeral: KeyPair;
  /** The responder's public key, which an IK initiator knows beforehand. */
  remoteKey?: Buffer;
  psk?: Buffer;
}

export class Noise {
  /** The handshake hash, `h`. */
  hash: Buffer;
  /** The other side's static key, once it is known. */
  remoteKey: Buffer;
  private remoteEphemeral = EMPTY;
  private chainingKey: Buffer;
  private key: Buffer | null = null;
  private counter = 0;
  private readonly messages: Token[][];

  constructor(private readonly options: NoiseOptions) {
    const { pattern, initiator, prologue, identity, remoteKey = EMPTY } = options;
    const name = Buffer.from(`Noise_${pattern}_25519_AESGCM_SHA256`);
    // Both names fit in a hash's length, so they are padded instead of hashed.
    this.hash = this.chainingKey = Buffer.concat([name], KEY_BYTES);
    this.remoteKey = remoteKey;
    this.messages = [...PATTERNS[pattern]];
    this.mixHash(prologue);
    if (pattern === 'IKpsk2') this.mixHash(initiator ? remoteKey : identity.publicKey);
  }

  get finished(): boolean {
    return this.messages.length === 0;
  }

  write(payload = EMPTY): Buffer {
    const parts: Buffer[] = [];
    for (const token of this.nextMessage()) {
      if (token === 'e') parts.push(this.mixEphemeral(this.options.ephemeral.publicKey));
      else if (token === 's') parts.push(this.encrypt(this.options.identity.publicKey));
      else this.mixSecret(token);
    }
    return Buffer.concat([...parts, this.encrypt(payload)]);
  }

  /** Gives the payload, or throws. */
  read(message: Buffer): Buffer {
    let at = 0;
    const take = (length: number) => {
      if (at + length > message.length) throw new ProtocolError('short handshake message');
      return Buffer.from(message.subarray(at, (at += length)));
    };
    for (const token of this.nextMessage()) {
      if (token === 'e') this.remoteEphemeral = this.mixEphemeral(take(KEY_BYTES));
      else if (token === 's') this.remoteKey = this.decrypt(take(KEY_BYTES + TAG_BYTES));
      else this.mixSecret(token);
    }
    return this.decrypt(take(message.length - at));
  }

  /** The initiator's sending key, followed by the responder's. */
  split(): Buffer {
    return hkdf(this.chainingKey, EMPTY, '', 2 * KEY_BYTES);
  }

  private nextMessage(): Token[] {
    const tokens = this.messages.shift();
    if (!tokens) throw new ProtocolError('the handshake is over');
    return tokens;
  }

  private mixHash(data: Buffer) {
    this.hash = sha256(this.hash, data);
  }

  /** With three outputs this is Noise's MixKeyAndHash. */
  private mixKey(material: Buffer, outputs: 2 | 3 = 2) {
    const derived = hkdf(this.chainingKey, material, '', outputs * KEY_BYTES);
    this.chainingKey = derived.subarray(0, KEY_BYTES);
    if (outputs === 3) this.mixHash(derived.subarray(KEY_BYTES, -KEY_BYTES));
    this.key = derived.subarray(-KEY_BYTES);
    this.counter = 0;
  }

  private mixEphemeral(publicKey: Buffer): Buffer {
    this.mixHash(publicKey);
    if (this.options.pattern === 'IKpsk2') this.mixKey(publicKey);
    return publicKey;
  }

  private mixSecret(token: Token) {
    const { initiator, identity, ephemeral, psk } = this.options;
    if (token === 'psk') {
      if (!psk) throw new ProtocolError('no pre-shared key');
      return this.mixKey(psk, 3);
    }
    // The first letter names the initiator's key.
    const [ours, theirs] = initiator ? [token[0], token[1]] : [token[1], token[0]];
    const pair = ours === 'e' ? ephemeral : identity;
    this.mixKey(pair.agree(theirs === 'e' ? this.remoteEphemeral : this.remoteKey));
  }

  private nextNonce(): Buffer {
    const nonce = Buffer.alloc(12);
    nonce.writeUInt32BE(this.counter++, 8);
    return nonce;
  }

  private encrypt(plain: Buffer): Buffer {
    let sealed = plain;
    if (this.key) {
      const cipher = createCipheriv('aes-256-gcm', this.key, this.nextNonce()).setAAD(this.hash);
      sealed = Buffer.concat([cipher.update(plain), cipher.final(), cipher.getAuthTag()]);
    }
    this.mixHash(sealed);
    return sealed;
  }

  private decrypt(sealed: Buffer): Buffer {
    let plain = sealed;
    if (this.key) {
      const cipher = createDecipheriv('aes-256-gcm', this.key, this.nextNonce(), {
        authTagLength: TAG_BYTES,
      });
      cipher.setAAD(this.hash).setAuthTag(sealed.subarray(-TAG_BYTES));
      plain = Buffer.concat([cipher.update(sealed.subarray(0, -TAG_BYTES)), cipher.final()]);
    }
    this.mixHash(sealed);
    return plain;
  }
}
