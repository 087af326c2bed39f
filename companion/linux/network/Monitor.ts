import { spawn, type ChildProcess } from 'node:child_process';
import { EventEmitter } from 'node:events';
import { createInterface } from 'node:readline';
import type { Unsubscribe } from '../../core/platform';
import { gather } from './gather';
import { ADAPTER } from './links';

// The kernel ends the monitor with us, also after `kill -9`.
const COMMAND = '--pdeathsig TERM ip -oneline monitor label link address route'.split(' ');

function isNews(line: string): boolean {
  // A radio reports each scan as a link message, which has no MTU.
  const isScan = line.startsWith('[LINK]') && !line.includes(' mtu ');
  return !isScan && !line.includes(' table local ');
}

/** Tells when a link, an address or a route changes. It runs only while someone listens. */
export class Monitor {
  private readonly events = new EventEmitter();
  private program: ChildProcess | null = null;

  watch(whose: 'adapter' | 'others', listener: () => void): Unsubscribe {
    const { signal, cancel } = gather(listener);
    this.events.on(whose, signal);
    this.program ??= this.start();
    return () => {
      cancel();
      if (this.events.off(whose, signal).eventNames().length > 0) return;
      this.program?.kill();
      this.program = null;
    };
  }

  private start(): ChildProcess {
    const program = spawn('setpriv', COMMAND, {
      detached: true,
      stdio: ['ignore', 'pipe', 'ignore'],
    });
    createInterface({ input: program.stdout }).on('line', (line) => {
      if (isNews(line)) this.events.emit(line.includes(ADAPTER) ? 'adapter' : 'others');
    });
    return program;
  }
}
