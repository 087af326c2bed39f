import { createCipheriv, createDecipheriv, createSecretKey, type KeyObject } from 'node:crypto';
import { HEADER_BYTES, TAG_BYTES, writeHeader } from './frames';
import { EMPTY, hkdf, KEY_BYTES } from './keys';

export const FRAMES_PER_KEY = 2 ** 20;
const WHOLE_TAG = { authTagLength: TAG_BYTES };

/** All that another thread needs to go on from the same frame. */
export interface CipherState {
  key: Uint8Array;
  salt: Uint8Array;
  counter: number;
}

/** Seals, or opens, the frames of one direction in their order. */
export class FrameCipher {
  private key: KeyObject;
  private counter: number;
  private readonly nonce = Buffer.alloc(12);
  private readonly header = Buffer.alloc(HEADER_BYTES);

  constructor({ key, salt, counter }: CipherState) {
    this.key = createSecretKey(key);
    this.counter = counter;
    this.nonce.set(salt);
  }

  /** Spoils this object, so that no nonce can be used twice. */
  surrender(): CipherState {
    const state = {
      key: this.key.export(),
      salt: this.nonce.subarray(0, 4),
      counter: this.counter,
    };
    this.key = createSecretKey(EMPTY);
    return state;
  }

  /** Writes a whole frame into `target` at `offset`, and gives the offset after it. */
  sealInto(type: number, body: Uint8Array, target: Buffer, offset: number): number {
    this.nextFrame(type, body.length + TAG_BYTES);
    const cipher = createCipheriv('aes-256-gcm', this.key, this.nonce);
    cipher.setAAD(this.header);
    const tagAt = offset + HEADER_BYTES + body.length;
    target.set(this.header, offset);
    target.set(cipher.update(body), offset + HEADER_BYTES);
    cipher.final();
    target.set(cipher.getAuthTag(), tagAt);
    return tagAt + TAG_BYTES;
  }

  seal(type: number, body: Uint8Array): Buffer {
    const frame = Buffer.allocUnsafe(HEADER_BYTES + body.length + TAG_BYTES);
    this.sealInto(type, body, frame, 0);
    return frame;
  }

  /** Gives the plain body in a buffer of its own, or throws. */
  open(type: number, sealed: Buffer): Buffer {
    this.nextFrame(type, sealed.length);
    const cipher = createDecipheriv('aes-256-gcm', this.key, this.nonce, WHOLE_TAG);
    const tagAt = sealed.length - TAG_BYTES;
    cipher.setAAD(this.header);
    cipher.setAuthTag(sealed.subarray(tagAt));
    const body = cipher.update(sealed.subarray(0, tagAt));
    cipher.final();
    return body;
  }

  private nextFrame(type: number, sealedLength: number) {
    const counter = this.counter++;
    if (counter > 0 && counter % FRAMES_PER_KEY === 0)
      this.key = createSecretKey(hkdf(EMPTY, this.key.export(), 'towline rekey', KEY_BYTES));
    this.nonce.writeUInt32BE(Math.floor(counter / 2 ** 32), 4);
    this.nonce.writeUInt32BE(counter >>> 0, 8);
    writeHeader(this.header, type, sealedLength);
  }
}
