import type { Unsubscribe } from './platform';

export interface Deferred<T> {
  promise: Promise<T>;
  settled: boolean;
  /** Only the first call counts. */
  resolve(value: T): void;
}

export function deferred<T = void>(): Deferred<T> {
  let settle: (value: T) => void;
  const result: Deferred<T> = {
    promise: new Promise((resolve) => (settle = resolve)),
    settled: false,
    resolve(value) {
      result.settled = true;
      settle(value);
    },
  };
  return result;
}

/** Unlike a plain listener, this also fires for a signal that is already aborted. */
export function onAbort(signal: AbortSignal, listener: () => void): Unsubscribe {
  if (signal.aborted) listener();
  else signal.addEventListener('abort', listener, { once: true });
  return () => signal.removeEventListener('abort', listener);
}

export function aborted(signal: AbortSignal): Promise<void> {
  return new Promise((resolve) => onAbort(signal, () => resolve()));
}

/** Runs `task` with a controller of its own, which `stop` also aborts. */
export async function withScope<T>(
  stop: AbortSignal,
  task: (scope: AbortController) => Promise<T>,
): Promise<T> {
  const scope = new AbortController();
  const unsubscribe = onAbort(stop, () => scope.abort());
  try {
    return await task(scope);
  } finally {
    unsubscribe();
  }
}

export function withDeadline<T>(
  millis: number,
  stop: AbortSignal,
  task: (signal: AbortSignal) => Promise<T>,
): Promise<T> {
  return withScope(stop, (scope) => {
    const timer = setTimeout(() => scope.abort(), millis);
    return task(scope.signal).finally(() => clearTimeout(timer));
  });
}
