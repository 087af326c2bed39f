import { spawn } from 'node:child_process';
import { createInterface } from 'node:readline';
import type { EngineEvent } from '../../src/types/engine';

/** The engine lets closing links linger for 2 s. */
const TIME_TO_STOP_MS = 5_000;

interface Handlers {
  onEvent(event: EngineEvent): void;
  onOutput(text: string): void;
}

/** One process of the desktop host, spoken to in JSON lines. It ends when its input closes. */
export function launch([program, ...args]: string[], { onEvent, onOutput }: Handlers) {
  // Otherwise glibc keeps the 30 MB that the JVM's compiler once used.
  const child = spawn(program, args, { env: { ...process.env, MALLOC_MMAP_THRESHOLD_: '16384' } });
  const awaitingHostLine: ((port: number) => void)[] = [];
  const nextHostLine = () => new Promise<number>((resolve) => awaitingHostLine.push(resolve));
  const ended = new Promise<void>((resolve) => child.once('close', () => resolve()));
  let logged = '';

  function log(text: string) {
    logged += text;
    onOutput(text);
  }

  function send(message: object) {
    child.stdin.write(`${JSON.stringify(message)}\n`);
  }

  async function kill() {
    child.kill('SIGKILL');
    await ended;
  }

  child.on('error', (error) => log(`${error.message}\n`));
  // Commands to an engine that has died are lost, as on the phone.
  child.stdin.on('error', () => {});
  child.stderr.setEncoding('utf8').on('data', log);
  createInterface({ input: child.stdout }).on('line', (line) => {
    if (!line.startsWith('{')) return log(`${line}\n`);
    const message = JSON.parse(line) as EngineEvent | { type: 'host'; port: number };
    if (message.type === 'host') awaitingHostLine.shift()?.(message.port);
    else onEvent(message);
  });

  return {
    pid: child.pid!,
    port: Promise.race([
      nextHostLine(),
      ended.then(() => Promise.reject(new Error(`The engine did not start:\n${logged}`))),
    ]),
    send,
    /** Sends one of the host's own commands, and waits until it is carried out. */
    async ask(message: object) {
      send(message);
      await Promise.race([nextHostLine(), ended]);
    },
    kill,
    async stop() {
      const impatience = setTimeout(kill, TIME_TO_STOP_MS);
      child.stdin.end();
      await ended;
      clearTimeout(impatience);
    },
  };
}
