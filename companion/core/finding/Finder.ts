import { setMaxListeners } from 'node:events';
import type { Transport } from '../../../src/types/engine';
import { beginConnecting, beginPairing, PORT } from '../../protocol/handshake';
import { withScope } from '../async';
import { CompanionError, toProblem, type ProblemCode } from '../errors';
import type { Keyring, Phone } from '../Keyring';
import { Link } from '../Link';
import type { NetworkWatch } from '../NetworkWatch';
import type { Platform } from '../platform';
import { AdbForwards } from './AdbForwards';
import {
  candidateAt,
  candidatesOn,
  formatAddress,
  LOOPBACK,
  parseAddress,
  type Address,
  type Candidate,
} from './candidates';

/** A link whose handshake has been answered, and on which nothing has been said yet. */
export interface Greeted {
  link: Link;
  candidate: Candidate;
}

export interface Recognized extends Greeted {
  phone: Phone;
}

interface Sweep<T> {
  greet(candidate: Candidate, signal: AbortSignal): Promise<T>;
  /** How long the other candidates may still take after the first answer. */
  graceMs: number;
  /** Look only here. */
  address?: Address | null;
  transport?: Transport;
}

/** When no candidate works, the failure that comes first here says the most. */
const BY_INTEREST: ProblemCode[] = [
  'blocked',
  'forgotten',
  'pairing_busy',
  'pairing_closed',
  'other_version',
  'other_phone',
  'link_error',
];

/** Finds phones. Only a handshake proves that one is there. */
export class Finder {
  /** A paired phone has proved that it is at this candidate. */
  onRecognized: (candidate: Candidate) => void = () => {};
  private readonly adb: AdbForwards;

  constructor(
    private readonly platform: Platform,
    private readonly keyring: Keyring,
    private readonly watch: NetworkWatch,
  ) {
    this.adb = new AdbForwards(platform);
  }

  /** The links' routers, a port that the user forwarded, and addresses typed while pairing. */
  async nearby(): Promise<Candidate[]> {
    await this.watch.refresh();
    const { links } = this.watch;
    const typed = this.keyring.phones.flatMap(({ address }) => parseAddress(address ?? '') ?? []);
    const fixed = [{ host: LOOPBACK, port: PORT }, ...typed].map((at) => candidateAt(at, links));
    const all = [...links.flatMap(candidatesOn), ...fixed];
    return [...new Map(all.map((each) => [`${each.link} ${formatAddress(each)}`, each])).values()];
  }

  async forwarded(): Promise<Candidate[]> {
    const ports = (await this.adb.ports()).filter((port) => port !== PORT);
    return ports.map((port) => candidateAt({ host: LOOPBACK, port }, []));
  }

  /** Gives at least one answer, or throws. adb is slow to start, so it is the last resort. */
  async sweep<T>(sweep: Sweep<T>, stop: AbortSignal): Promise<T[]> {
    const { address, transport } = sweep;
    const failures = new Set<ProblemCode>();
    const nearby = await this.nearby();
    const first = address
      ? [candidateAt(address, this.watch.links)]
      : nearby.filter((candidate) => !transport || candidate.transport === transport);
    let answers = await this.greetAll(first, sweep, failures, stop);
    if (answers.length === 0 && !address && transport !== 'wifi_direct' && !stop.aborted)
      answers = await this.greetAll(await this.forwarded(), sweep, failures, stop);
    if (answers.length > 0) return answers;
    throw new CompanionError(BY_INTEREST.find((code) => failures.has(code)) ?? 'no_phone');
  }

  /** Begins a pairing, which succeeds only where a Pairing screen is open. */
  async greetStranger(candidate: Candidate, signal: AbortSignal): Promise<Greeted> {
    const handshake = beginPairing(this.keyring.identity());
    return {
      candidate,
      link: await Link.open(this.platform.network, candidate, handshake, signal),
    };
  }

  /** Tries the keys of `phones` in turn. This changes nothing on the phone. */
  async recognize(candidate: Candidate, phones: Phone[], signal: AbortSignal): Promise<Recognized> {
    for (const phone of phones) {
      const handshake = beginConnecting(this.keyring.identity(), {
        publicKey: Buffer.from(phone.publicKey, 'base64'),
        secret: Buffer.from(phone.secret, 'base64'),
      });
      try {
        const link = await Link.open(this.platform.network, candidate, handshake, signal);
        this.onRecognized(candidate);
        return { link, candidate, phone };
      } catch (error) {
        if (toProblem(error).code !== 'other_phone') throw error;
      }
    }
    throw new CompanionError('other_phone');
  }

  close(): Promise<void> {
    return this.adb.remove();
  }

  private greetAll<T>(
    candidates: Candidate[],
    { greet, graceMs }: Sweep<T>,
    failures: Set<ProblemCode>,
    stop: AbortSignal,
  ): Promise<T[]> {
    return withScope(stop, async (scope) => {
      setMaxListeners(0, scope.signal);
      const answers: T[] = [];
      let grace: NodeJS.Timeout | undefined;
      await Promise.all(
        candidates.map(async (candidate) => {
          try {
            answers.push(await greet(candidate, scope.signal));
            grace ??= setTimeout(() => scope.abort(), graceMs);
          } catch (error) {
            failures.add(toProblem(error).code);
          }
        }),
      );
      clearTimeout(grace);
      return answers;
    });
  }
}
