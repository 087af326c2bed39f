import { Machine, type Namespace, type Program, type RunOptions } from './Machine';
import type { Phone } from './Phone';
import { printed, until } from './waiting';
import type { Link } from './wiring';

/** A Linux computer with the real companion. */
export class Computer extends Machine {
  wifi?: Link;
  usb?: Link;
  /** Its addresses on a network of its own, if it has one. */
  own?: { address: string; addressV6: string };
  /** The id of its record on the phone, once paired. */
  id = '';
  /** The latest `towline connect`. */
  companion?: Program;
  /** All that `towline connect` has printed. */
  said = '';

  constructor(
    namespace: Namespace,
    readonly name: string,
    private readonly phone: Phone,
    /** The command that stands for `towline`. */
    private readonly program: string[],
  ) {
    super(namespace);
  }

  /** Runs the companion. It never rejects, so look at `exitCode`. */
  towline(args: string[], options: RunOptions = {}): Program {
    const env = { LC_ALL: 'C.UTF-8', ...options.env };
    return this.spawn(this.program[0], [...this.program.slice(1), ...args], { ...options, env });
  }

  /** Pairs as its user would, comparing the two codes. Gives what the companion printed. */
  async pair() {
    const run = await this.phone.pair(async () => {
      const pairing = this.towline(['pair', '--name', this.name]);
      const [code] = await printed(pairing, /\b\d{3} ?\d{3}\b/);
      pairing.stdin.end('y\n');
      return { code: code.replace(' ', ''), pairing };
    });
    const result = await run.pairing;
    if (result.failed) throw new Error(`Pairing failed: ${result.stderr}`);
    this.id = run.id;
    return result;
  }

  /** Starts the companion and waits until it carries traffic. */
  async connect(args: string[] = []): Promise<void> {
    this.companion = this.towline(['connect', ...args]);
    for (const stream of [this.companion.stdout, this.companion.stderr])
      stream.on('data', (text) => (this.said += text));
    await printed(this.companion, /^Connected/m);
    await until(`the session of ${this.name}`, () => this.phone.isActive(this.id));
  }

  /** Ends the companion as Ctrl-C does, and gives its result. */
  async disconnect() {
    this.companion?.kill('SIGINT');
    return await this.companion;
  }

  async plugUsb(): Promise<Link> {
    return (this.usb = await this.phone.plugUsb(this));
  }

  async unplugUsb(): Promise<void> {
    if (this.usb) await this.phone.unplugUsb(this.usb);
    this.usb = undefined;
  }
}
