import { setTimeout as sleep } from 'node:timers/promises';
import type { Program } from './Machine';

/** Polls until `check` gives something truthy, and gives that. */
export async function until<T>(
  what: string,
  check: () => T | Promise<T>,
  seconds = 60,
): Promise<NonNullable<T>> {
  const deadline = Date.now() + seconds * 1000;
  while (Date.now() < deadline) {
    const value = await check();
    if (value) return value;
    await sleep(25);
  }
  throw new Error(`Waited ${seconds} s for ${what}.`);
}

/** Waits until a program that was just started prints `pattern`, on either stream. */
export function printed(program: Program, pattern: RegExp): Promise<RegExpExecArray> {
  return new Promise((resolve, reject) => {
    let output = '';
    const read = (data: Buffer) => {
      const match = pattern.exec((output += data));
      if (match) resolve(match);
    };
    program.stdout.on('data', read);
    program.stderr.on('data', read);
    program.once('close', () =>
      reject(new Error(`It ended before printing ${pattern}: ${output}`)),
    );
  });
}

export async function millisOf(action: () => Promise<unknown>): Promise<number> {
  const start = performance.now();
  await action();
  return performance.now() - start;
}
