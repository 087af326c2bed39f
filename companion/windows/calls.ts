import { setTimeout as sleep } from 'node:timers/promises';
import { CompanionError, type ProblemCode } from '../core/errors';
import type { Api, Call } from './api';
import {
  ERROR_ACCESS_DENIED,
  FORMAT_MESSAGE_FROM_SYSTEM,
  FORMAT_MESSAGE_IGNORE_INSERTS,
} from './api/system';

const LONGEST_MESSAGE = 512;

/** Words a Windows error as Windows does, in the user's language. */
export function failure(api: Api, problem: ProblemCode, error = api.GetLastError()) {
  if (error === ERROR_ACCESS_DENIED && !api.IsUserAnAdmin()) return new CompanionError('no_rights');
  const flags = FORMAT_MESSAGE_FROM_SYSTEM | FORMAT_MESSAGE_IGNORE_INSERTS;
  const text = Buffer.alloc(LONGEST_MESSAGE * 2);
  const length = api.FormatMessageW(flags, null, error, 0, text, LONGEST_MESSAGE, null);
  const words = text.toString('utf16le', 0, length * 2).trim();
  return new CompanionError(problem, `${words} [0x${(error >>> 0).toString(16)}]`.trim());
}

/** Throws unless `error` is zero or harmless. */
export function check(api: Api, problem: ProblemCode, error: number, ...harmless: number[]): void {
  if (error && !harmless.includes(error)) throw failure(api, problem, error);
}

/** Makes a slow call on another thread, since this one carries packets. */
export function inBackground<Result>(api: Api, call: Call<Result>, ...args: unknown[]) {
  return new Promise<{ result: Result; lastError: number }>((resolve, reject) => {
    call.async(...args, (error: unknown, result: Result) =>
      error ? reject(error) : resolve({ result, lastError: api.GetLastError() }),
    );
  });
}

/** Tries until `attempt` gives true. False if it never did within the time. */
export async function keepTrying(seconds: number, attempt: () => boolean | Promise<boolean>) {
  const deadline = performance.now() + seconds * 1000;
  while (!(await attempt())) {
    if (performance.now() >= deadline) return false;
    await sleep(100);
  }
  return true;
}

/** For the calls that may write to their string argument. */
export const writableText = (text: string) => Buffer.from(`${text}\0`, 'utf16le');
