import { deferred, onAbort } from './async';

const FIRST_DELAYS_MS = [1000, 2000, 4000, 8000];
const STEADY_DELAY_MS = 15_000;
const STEADY_RETRIES = (10 * 60_000) / STEADY_DELAY_MS;
const ASKED_MS = { min: 500, max: 60_000 };

/** Retries after 1, 2, 4 and 8 s, then every 15 s. It counts retries, so sleep uses none up. */
export class RetrySchedule {
  private retries = 0;
  private hurried = deferred();

  constructor(private readonly stop: AbortSignal) {}

  /** The quick retries are over. */
  get steady(): boolean {
    return this.retries >= FIRST_DELAYS_MS.length;
  }

  /** So are the ten minutes after them. */
  get spent(): boolean {
    return this.retries >= FIRST_DELAYS_MS.length + STEADY_RETRIES;
  }

  reset() {
    this.retries = 0;
    if (this.hurried.settled) this.hurried = deferred();
  }

  /** Starts over, and ends the current wait, or else the next, at once. */
  hurry() {
    this.retries = 0;
    this.hurried.resolve();
  }

  /** Ends the current wait, or else the next, and keeps the count. */
  interrupt() {
    this.hurried.resolve();
  }

  /** The phone has answered, so the ten minutes start again. */
  extend() {
    this.retries = Math.min(this.retries, FIRST_DELAYS_MS.length);
  }

  /** `askedMs` is the phone's own wish. */
  next(askedMs?: number): Promise<void> {
    if (askedMs !== undefined)
      return this.wait(Math.min(Math.max(askedMs, ASKED_MS.min), ASKED_MS.max));
    if (this.hurried.settled) return this.wait(null);
    return this.wait(FIRST_DELAYS_MS[this.retries++] ?? STEADY_DELAY_MS);
  }

  untilHurried(): Promise<void> {
    return this.wait(null);
  }

  private async wait(millis: number | null) {
    const { promise, resolve } = this.hurried;
    const timer = millis === null ? undefined : setTimeout(resolve, millis);
    const unsubscribe = onAbort(this.stop, resolve);
    await promise;
    unsubscribe();
    clearTimeout(timer);
    this.hurried = deferred();
  }
}
