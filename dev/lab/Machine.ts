import { once } from 'node:events';
import { join } from 'node:path';
import { execa, type Options } from 'execa';
import { startProbes, type Probes } from './probes';

/** What a caller may set. Output stays text. */
export type RunOptions = Pick<Options, 'input' | 'env' | 'timeout' | 'reject'>;

export interface Namespace {
  name: string;
  /** A process inside, through which its network and mounts are entered. */
  pid: number;
  remove(): Promise<void>;
}

export async function createNamespace(name: string): Promise<Namespace> {
  // Detached, so that Ctrl-C cannot interrupt its cleaning up.
  const holder = execa('sh', [join(import.meta.dirname, 'machine.sh'), name], { detached: true });
  const [pid] = await Promise.race([
    once(holder.stdout, 'data'),
    holder.then(({ stderr }) => Promise.reject(new Error(`No namespace was made: ${stderr}`))),
  ]);
  return {
    name,
    pid: Number(pid),
    async remove() {
      holder.stdin.end();
      await holder;
    },
  };
}

/** A closed network namespace with its own /etc, /run and /var/lib. */
export class Machine {
  readonly namespace: string;
  /** Put before a command to run it on this machine. The command keeps the process id. */
  readonly prefix: string[];

  private started?: Probes;

  constructor(private readonly held: Namespace) {
    this.namespace = held.name;
    this.prefix = [
      'nsenter',
      `--target=${held.pid}`,
      '--net',
      '--mount',
      'env',
      '-C',
      process.cwd(),
    ];
  }

  /** Rejects on a non-zero status unless `reject` is false. */
  run(command: string, args: string[] = [], options: RunOptions = {}) {
    return execa(this.prefix[0], [...this.prefix.slice(1), command, ...args], options);
  }

  /** Starts a program that may run until the lab stops. It never rejects. */
  spawn(command: string, args: string[] = [], options: RunOptions = {}) {
    return this.run(command, args, { reject: false, ...options });
  }

  /** Runs a shell script and gives what it printed. */
  async sh(script: string): Promise<string> {
    return (await this.run('bash', ['-euo', 'pipefail', '-c', script])).stdout;
  }

  /** Runs `ip` commands, each written without the leading "ip". */
  async ip(...commands: string[]): Promise<void> {
    await this.run('ip', ['-batch', '-'], { input: commands.join('\n') + '\n' });
  }

  /** Makes the kernel a router that hides others behind its address on `device`. */
  async masquerade(device: string): Promise<void> {
    await this.run('sysctl', ['-q', 'net.ipv4.ip_forward=1', 'net.ipv6.conf.all.forwarding=1']);
    await this.nft(`table inet nat {
      chain out { type nat hook postrouting priority 100; oifname "${device}" masquerade; }
    }`);
  }

  async nft(rules: string): Promise<void> {
    await this.run('nft', ['-f', '-'], { input: `${rules}\n` });
  }

  /** Small clients that run on this machine, in one process that starts at the first use. */
  get probes(): Probes {
    return (this.started ??= startProbes(this.prefix));
  }

  /** Ends all that runs on it, daemons included, ahead of the rest of the lab. */
  remove(): Promise<void> {
    return this.held.remove();
  }

  /** Where this process finds one of the machine's files. */
  path(file: string): string {
    return join(`/proc/${this.held.pid}/root`, file);
  }
}

export type Program = ReturnType<Machine['spawn']>;
