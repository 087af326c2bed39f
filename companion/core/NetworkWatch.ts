import { isDeepStrictEqual } from 'node:util';
import { coalesced } from '../../src/utils/queue';
import { SILENCE_MS } from './Link';
import type { Network, NetworkLink, Unsubscribe } from './platform';

const TICK_MS = 5000;

/** `stirred` is an event that left every link as it was, such as a renewed lease. */
export type NetworkEvent = 'changed' | 'stirred' | 'woke';

/** Knows the computer's links, and notices when they change and when the computer has slept. */
export class NetworkWatch {
  links: NetworkLink[] = [];
  private known = false;
  private stirred = false;
  private readonly listeners = new Set<(event: NetworkEvent) => void>();
  private stopWatching: Unsubscribe = () => {};

  constructor(private readonly network: Network) {}

  readonly refresh = coalesced(async () => {
    const { stirred } = this;
    this.stirred = false;
    const links = await this.network.links();
    const changed = this.known && !isDeepStrictEqual(links, this.links);
    this.links = links;
    this.known = true;
    if (changed || stirred) this.emit(changed ? 'changed' : 'stirred');
  });

  /** The system is watched only while someone listens. */
  subscribe(listener: (event: NetworkEvent) => void): Unsubscribe {
    if (this.listeners.size === 0) this.stopWatching = this.startWatching();
    this.listeners.add(listener);
    return () => {
      if (this.listeners.delete(listener) && this.listeners.size === 0) this.stopWatching();
    };
  }

  private startWatching(): Unsubscribe {
    const unsubscribe = this.network.onChange(() => {
      this.stirred = true;
      // The next attempt to connect reads the links again, and reports a failure that lasts.
      this.refresh().catch(() => {});
    });
    // Timers stand still during sleep, while the calendar goes on.
    let lastTick = Date.now();
    const ticker = setInterval(() => {
      const overslept = Date.now() - lastTick - TICK_MS;
      lastTick = Date.now();
      if (overslept > SILENCE_MS) this.emit('woke');
    }, TICK_MS);
    return () => {
      unsubscribe();
      clearInterval(ticker);
    };
  }

  private emit(event: NetworkEvent) {
    for (const listener of [...this.listeners]) listener(event);
  }
}
