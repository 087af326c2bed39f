import { HEADER_BYTES, TAG_BYTES, writeHeader } from './frames';
import { Gcm } from './Gcm';
import { EMPTY, hkdf, KEY_BYTES } from './keys';

export const FRAMES_PER_KEY = 2 ** 20;

/** All that another thread needs to go on from the same frame. */
export interface CipherState {
  key: Uint8Array;
  salt: Uint8Array;
  counter: number;
}

/** Seals, or opens, the frames of one direction in their order. */
export class FrameCipher {
  private readonly state: CipherState;
  private gcm: Gcm | null;
  private readonly header = Buffer.alloc(HEADER_BYTES);

  constructor(state: CipherState) {
    this.state = { ...state };
    this.gcm = new Gcm(state.key);
  }

  /** Spoils this object, so that no nonce can be used twice. */
  surrender(): CipherState {
    this.gcm = null;
    return this.state;
  }

  /** Writes a whole frame into `target` at `offset`, and gives the offset after it. */
  sealInto(type: number, body: Uint8Array, target: Buffer, offset: number): number {
    const end = offset + HEADER_BYTES + body.length + TAG_BYTES;
    const gcm = this.nextFrame(type, body.length + TAG_BYTES);
    target.set(this.header, offset);
    gcm.seal(this.header, body, target.subarray(offset + HEADER_BYTES, end));
    return end;
  }

  seal(type: number, body: Uint8Array): Buffer {
    const frame = Buffer.allocUnsafe(HEADER_BYTES + body.length + TAG_BYTES);
    this.sealInto(type, body, frame, 0);
    return frame;
  }

  /** Gives the plain body, which takes the place of `sealed`, or throws. */
  open(type: number, sealed: Buffer): Buffer {
    return this.nextFrame(type, sealed.length).open(this.header, sealed);
  }

  private nextFrame(type: number, sealedLength: number): Gcm {
    if (!this.gcm) throw new Error('This cipher was handed over.');
    const { state } = this;
    const counter = state.counter++;
    if (counter > 0 && counter % FRAMES_PER_KEY === 0) {
      state.key = hkdf(EMPTY, state.key, 'towline rekey', KEY_BYTES);
      this.gcm = new Gcm(state.key);
    }
    const { nonce } = this.gcm;
    nonce.set(state.salt);
    nonce.writeUInt32BE(Math.floor(counter / 2 ** 32), 4);
    nonce.writeUInt32BE(counter >>> 0, 8);
    writeHeader(this.header, type, sealedLength);
    return this.gcm;
  }
}
