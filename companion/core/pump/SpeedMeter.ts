import type { ByteCount } from '../../../src/types/engine';

/** Reports bytes a second while packets flow, and keeps no timer while they do not. */
export class SpeedMeter {
  /** The pump's worker adds to this. */
  readonly sent = new Uint32Array(new SharedArrayBuffer(4));
  private received = 0;
  private timer: NodeJS.Timeout | null = null;

  constructor(private readonly onSpeed: (speed: ByteCount) => void) {}

  countReceived(bytes: number) {
    this.received += bytes;
    this.start();
  }

  start() {
    if (this.timer) return;
    const startedAt = performance.now();
    this.timer = setTimeout(() => this.sample((performance.now() - startedAt) / 1000), 1000);
  }

  stop() {
    if (!this.timer) return;
    clearTimeout(this.timer);
    this.onSpeed({ up: 0, down: 0 });
  }

  private sample(seconds: number) {
    const up = Math.ceil(Atomics.exchange(this.sent, 0, 0) / seconds);
    const down = Math.ceil(this.received / seconds);
    this.received = 0;
    this.timer = null;
    if (up + down > 0) this.start();
    this.onSpeed({ up, down });
  }
}
