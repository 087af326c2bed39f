import { spawn } from 'node:child_process';
import { join } from 'node:path';
import type * as tcp from './tcp';
import type * as udp from './udp';

export type Probes = typeof tcp & typeof udp;

export interface Call {
  id: number;
  name: keyof Probes;
  args: unknown[];
}

export interface Reply {
  id: number;
  value?: unknown;
  error?: string;
}

/** Runs main.ts behind `prefix`, and gives its functions. The process ends with its namespace. */
export function startProbes([enter, ...prefix]: string[]): Probes {
  const command = [
    ...prefix,
    process.execPath,
    '--import',
    'tsx',
    join(import.meta.dirname, 'main.ts'),
  ];
  const child = spawn(enter, command, { stdio: ['ignore', 'inherit', 'inherit', 'ipc'] });
  const waiting = new Map<number, (reply: Reply) => void>();
  let calls = 0;
  child.on('message', (reply: Reply) => {
    waiting.get(reply.id)?.(reply);
    waiting.delete(reply.id);
  });

  const call = (name: string | symbol, args: unknown[]) =>
    new Promise((resolve, reject) => {
      waiting.set(++calls, ({ value, error }) =>
        error ? reject(new Error(error)) : resolve(value),
      );
      child.send({ id: calls, name, args });
    });
  return new Proxy({} as Probes, {
    get:
      (_, name) =>
      (...args: unknown[]) =>
        call(name, args),
  });
}
