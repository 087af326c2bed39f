import type { Clock } from '../../src/services';

/** Time that moves only when told to. As on a phone, timers ignore changes to the date. */
export class ManualClock implements Clock {
  private elapsed = 0;
  private origin: number;
  private readonly timers = new Set<{ due: number; task: () => void }>();

  /** A time with no zone is local. */
  constructor(start: Date | string = '2027-01-15T12:00') {
    this.origin = new Date(start).getTime();
  }

  now(): Date {
    return new Date(this.origin + this.elapsed);
  }

  after(millis: number, task: () => void) {
    const timer = { due: this.elapsed + Math.max(0, millis), task };
    this.timers.add(timer);
    return () => void this.timers.delete(timer);
  }

  /** Runs the timers that fall due, in order. */
  advance(millis: number): void {
    const end = this.elapsed + millis;
    for (;;) {
      const [next] = [...this.timers].sort((a, b) => a.due - b.due);
      if (!next || next.due > end) break;
      this.timers.delete(next);
      this.elapsed = next.due;
      next.task();
    }
    this.elapsed = end;
  }

  /** Sets the date without running a timer. */
  set(moment: Date | string): void {
    this.origin = new Date(moment).getTime() - this.elapsed;
  }
}
