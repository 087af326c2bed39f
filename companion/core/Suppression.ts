import { coalesced } from '../../src/utils/queue';
import { toProblem, type Problem } from './errors';
import { candidatesOn, type Candidate } from './finding/candidates';
import type { Parts } from './parts';
import type { NetworkLink, Unsubscribe } from './platform';
import { RetrySchedule } from './RetrySchedule';

/** Wi-Fi keeps its interface from one network to the next, so the name alone is not enough. */
const identify = ({ name, gateway, addresses }: NetworkLink) => `${name} ${gateway ?? addresses}`;

/**
 * Keeps the computer from using a phone's links as plain networks, where nothing would be counted.
 * A link is touched only after a paired phone has proved by a handshake that it is there.
 */
export class Suppression {
  private readonly proven = new Set<string>();
  private readonly life = new AbortController();
  private readonly schedule = new RetrySchedule(this.life.signal);
  private unsubscribe: Unsubscribe | null = null;
  private patrol = Promise.resolve();

  constructor(
    private readonly parts: Parts,
    private readonly onWarning: (warning?: Problem) => void,
  ) {
    parts.finder.onRecognized = (candidate) => this.prove(candidate);
  }

  /** It lasts until `close`, also while there is no connection. */
  start() {
    if (this.unsubscribe) return;
    this.unsubscribe = this.parts.watch.subscribe((event) => {
      if (event !== 'stirred') this.schedule.hurry();
      void this.update();
    });
    this.patrol = this.probeNewLinks();
  }

  readonly update = coalesced(async () => {
    if (!this.unsubscribe) return;
    const links = this.life.signal.aborted ? [] : this.parts.watch.links;
    const phones = links.filter((link) => this.proven.has(identify(link)));
    // The tunnel may be this computer's only internet, so a failure here must not end it.
    await this.parts.platform.network.suppress(phones.map(({ name }) => name)).then(
      () => this.onWarning(),
      (error) => this.onWarning({ ...toProblem(error), code: 'not_suppressed' }),
    );
  });

  async close() {
    this.life.abort();
    this.unsubscribe?.();
    await this.patrol;
    await this.update();
  }

  private prove(candidate: Candidate) {
    const link = this.parts.watch.links.find(({ name }) => name === candidate.link);
    // A typed address may lead through someone else's network, where the phone is not the router.
    if (!link || (link.gateway ?? candidate.host) !== candidate.host) return;
    this.proven.add(identify(link));
    void this.update();
  }

  /** The phone learns of a new cable a moment after the computer does, hence the retries. */
  private async probeNewLinks() {
    const { finder, keyring, watch } = this.parts;
    const { signal } = this.life;
    const probe = async (candidate: Candidate) =>
      (await finder.recognize(candidate, keyring.phones, signal)).link.sever();
    let unproven: Candidate[] = [];
    for (;;) {
      // Only a cable forwards, and the app behind one may start to listen at any time.
      const cabled = unproven.some(({ transport }) => transport === 'usb');
      await (this.schedule.steady && !cabled ? this.schedule.untilHurried() : this.schedule.next());
      if (signal.aborted) return;
      unproven = watch.links
        .filter((link) => !this.proven.has(identify(link)))
        .flatMap(candidatesOn);
      await Promise.allSettled(unproven.map(probe));
    }
  }
}
