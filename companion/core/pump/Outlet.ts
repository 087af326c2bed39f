import { FrameCipher, type CipherState } from '../../protocol/FrameCipher';
import { MAX_FRAME_BYTES } from '../../protocol/frames';
import type { WireWriter } from '../platform';

// Large enough to spread the cost of a write, small enough that the first frame barely waits.
const BATCH_BYTES = 96 * 1024;
const BATCH_FRAMES = 48;

/** Seals frames into a batch that leaves in one write. */
export class Outlet {
  failed = false;
  private readonly cipher: FrameCipher;
  private readonly batch = Buffer.allocUnsafeSlow(BATCH_BYTES + MAX_FRAME_BYTES);
  private length = 0;
  private frames = 0;

  constructor(
    readonly link: number,
    cipher: CipherState,
    private readonly writer: WireWriter,
  ) {
    this.cipher = new FrameCipher(cipher);
  }

  /** True when this frame filled the batch, which has then been written. */
  add(type: number, body: Uint8Array): boolean {
    this.length = this.cipher.sealInto(type, body, this.batch, this.length);
    const full = ++this.frames === BATCH_FRAMES || this.length >= BATCH_BYTES;
    if (full) this.flush();
    return full;
  }

  flush() {
    if (this.length === 0) return;
    this.failed ||= !this.writer.write(this.batch.subarray(0, this.length));
    this.length = this.frames = 0;
  }

  close() {
    this.writer.close();
  }
}
