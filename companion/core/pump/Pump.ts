import { Worker } from 'node:worker_threads';
import type { ByteCount } from '../../../src/types/engine';
import { deferred, type Deferred } from '../async';
import type { Link } from '../Link';
import type { Adapter } from '../platform';
import type { Order, PumpSetup, Report } from './orders';
import { createRelay } from './relay';
import { SpeedMeter } from './SpeedMeter';

interface Carried {
  link: number;
  relay: ReturnType<typeof createRelay>;
  released: Deferred<void>;
}

/** Moves packets between the adapter and a link: this thread downwards, a worker upwards. */
export class Pump {
  /** Resolves when the worker has ended: after `stop`, or because the adapter is gone. */
  readonly ended: Promise<void>;
  running = true;
  private readonly worker: Worker;
  private readonly meter: SpeedMeter;
  private carried: Carried | null = null;

  constructor(
    private readonly adapter: Adapter,
    workerFile: URL | string,
    onSpeed: (speed: ByteCount) => void,
  ) {
    this.meter = new SpeedMeter(onSpeed);
    const workerData: PumpSetup = { handle: adapter.handle, sent: this.meter.sent };
    this.worker = new Worker(workerFile, { workerData, execArgv: [] });
    this.worker.on('message', (report: Report) => this.takeReport(report));
    // An error is followed by `exit`, and a new adapter cures whatever it was.
    this.worker.on('error', () => {});
    this.ended = new Promise((resolve) => {
      this.worker.once('exit', () => {
        this.running = false;
        this.meter.stop();
        this.carried?.released.resolve();
        resolve();
      });
    });
  }

  readonly deliver = (packet: Buffer) => {
    if (!this.running) return;
    this.meter.countReceived(packet.length);
    this.adapter.write(packet);
  };

  /** Takes over the link's sending side. The link before it must have ended. */
  carry(from: Link) {
    from.handOver((wire, cipher) => {
      this.carried?.released.resolve();
      const link = (this.carried?.link ?? 0) + 1;
      const relay = createRelay(wire.socket);
      const released = deferred();
      this.carried = { link, relay, released };
      this.tell({ order: 'carry', link, cipher, way: wire.share?.() ?? relay.cell });
      return {
        send: (type, text) => this.tell({ order: 'send', link, type, text }),
        release: async () => {
          this.tell({ order: 'release', link });
          if (this.running) await released.promise;
        },
      };
    });
  }

  async stop() {
    this.tell({ order: 'stop' });
    this.running = false;
    await this.ended;
  }

  private tell(order: Order) {
    if (!this.running) return;
    this.worker.postMessage(order);
    this.adapter.wake();
  }

  private takeReport(report: Report) {
    if (report.report === 'active') return this.meter.start();
    if (report.link !== this.carried?.link) return;
    if (report.report === 'write') this.carried.relay.write(report.bytes);
    else this.carried.released.resolve();
  }
}
