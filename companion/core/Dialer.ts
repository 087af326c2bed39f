import type { Transport } from '../../src/types/engine';
import { CompanionError } from './errors';
import { parseAddress, preferredTransport, type Address } from './finding/candidates';
import type { Recognized } from './finding/Finder';
import type { Phone } from './Keyring';
import type { Parts } from './parts';
import { Session } from './Session';
import type { Tunnel } from './Tunnel';

const GRACE_MS = 150;
const GROUP_JOINS_APART_MS = 60_000;

export interface Admission {
  phone: Phone;
  session: Session;
  tunnel: Tunnel;
}

/** Picks the phone, and the way to it, for one connection. */
export class Dialer {
  /** Set when the user typed where the phone is. */
  readonly address: Address | null;
  private groupJoins = 0;
  private groupJoinedAt = -Infinity;

  constructor(
    private readonly parts: Parts,
    private readonly request: { phone?: string; serviceMode: boolean },
  ) {
    this.address = parseAddress(request.phone ?? '');
  }

  /** The phones that the user's request allows. Throws if there is none. */
  phones(): Phone[] {
    return this.parts.keyring.matching(this.address ? undefined : this.request.phone);
  }

  /** One link for each phone that answers: the phone used last comes first, on its preferred way. */
  async find(only: { phone?: Phone; transport?: Transport }, stop: AbortSignal) {
    const { finder } = this.parts;
    const phones = this.phones().filter(
      ({ publicKey }) => !only.phone || publicKey === only.phone.publicKey,
    );
    const answers = await finder.sweep(
      {
        greet: (candidate, signal) => finder.recognize(candidate, phones, signal),
        graceMs: GRACE_MS,
        address: this.address,
        transport: only.transport,
      },
      stop,
    );
    const best = phones.flatMap((phone) => {
      const ways = answers.filter((answer) => answer.phone === phone);
      const wanted = preferredTransport(phone.transportPref);
      return ways.find(({ candidate }) => candidate.transport === wanted) ?? ways.slice(0, 1);
    });
    for (const answer of answers) if (!best.includes(answer)) answer.link.sever();
    return best;
  }

  /** Joins the first that admits the computer, or throws what the first one said. */
  async join(
    answers: Recognized[],
    tunnel: Tunnel,
    waiting: boolean,
    stop: AbortSignal,
  ): Promise<Admission> {
    const { serviceMode } = this.request;
    const join = { serviceMode, waiting, maxPacket: tunnel.adapter.maxPacket };
    let refusal: unknown;
    for (const [index, { link, phone }] of answers.entries()) {
      link.onPacket = tunnel.pump.deliver;
      try {
        const session = await Session.join(link, join, stop);
        for (const other of answers.slice(index + 1)) other.link.sever();
        return { phone, session, tunnel };
      } catch (error) {
        refusal ??= error;
      }
    }
    throw refusal ?? new CompanionError('no_phone');
  }

  /** Asks an idle Wi-Fi radio to join a saved group. It never leaves a network that is in use. */
  joinSavedGroup(): Promise<boolean> | boolean {
    const { platform, watch } = this.parts;
    const groups = this.phones().flatMap(({ group }) => group ?? []);
    const due = performance.now() - this.groupJoinedAt >= GROUP_JOINS_APART_MS;
    const busy = watch.links.some(({ kind }) => kind === 'wifi');
    if (this.address || groups.length === 0 || busy || !due) return false;
    this.groupJoinedAt = performance.now();
    return platform.network.joinGroup(groups[this.groupJoins++ % groups.length]).then(
      () => true,
      () => false,
    );
  }
}
