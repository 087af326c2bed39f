import { expect, onTestFinished, test, vi } from 'vitest';
import { RetrySchedule } from './RetrySchedule';

test('retries come after 1, 2, 4 and 8 s, then every 15 s for 10 minutes, and a network change starts over', async () => {
  vi.useFakeTimers();
  onTestFinished(() => vi.useRealTimers());
  const schedule = new RetrySchedule(new AbortController().signal);
  async function secondsToNext() {
    const start = Date.now();
    await Promise.all([schedule.next(), vi.runAllTimersAsync()]);
    return (Date.now() - start) / 1000;
  }

  const waits = [];
  while (!schedule.spent) waits.push(await secondsToNext());
  expect(waits).toEqual([1, 2, 4, 8, ...Array(40).fill(15)]);

  schedule.hurry();
  expect([await secondsToNext(), await secondsToNext(), schedule.spent]).toEqual([0, 1, false]);
});
