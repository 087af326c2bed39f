import type { Clock } from './index';

export const systemClock: Clock = {
  now: () => new Date(),
  after(millis, task) {
    const timer = setTimeout(task, millis);
    return () => clearTimeout(timer);
  },
};
