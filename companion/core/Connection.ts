import { withScope } from './async';
import { Carrier, type CarrierOptions } from './Carrier';
import { Dialer, type Admission } from './Dialer';
import { toError, toProblem, type CompanionError, type Problem } from './errors';
import { answersTo } from './Keyring';
import type { NetworkEvent } from './NetworkWatch';
import type { Parts } from './parts';
import { Patience } from './Patience';
import { RetrySchedule } from './RetrySchedule';
import { Dismissal } from './Session';

/** How long the phone keeps a session that has no link. */
const SLOT_MS = 60_000;

export interface ConnectionOptions extends CarrierOptions {
  phone?: string;
  wait?: boolean;
  serviceMode: boolean;
}

/** Everything between a user's `connect` and its end: attempts, sessions and retries. */
export class Connection {
  private readonly life = new AbortController();
  private readonly schedule = new RetrySchedule(this.life.signal);
  private readonly dialer: Dialer;
  private readonly carrier: Carrier;
  private readonly patience: Patience;
  private finished = Promise.resolve();
  private searching: AbortController | null = null;
  private slotTimer?: NodeJS.Timeout;
  private slotExpired = false;
  private joiningGroup = false;

  /** Throws if no paired phone fits. */
  constructor(
    private readonly parts: Parts,
    private readonly options: ConnectionOptions,
  ) {
    this.dialer = new Dialer(parts, options);
    this.dialer.phones();
    this.carrier = new Carrier(parts, this.dialer, options, this.life.signal);
    this.patience = new Patience(options.wait);
  }

  start() {
    this.finished = this.live();
  }

  /** Whether a request for that phone would change nothing. */
  leadsTo(query: string): boolean {
    const { phone } = this.carrier;
    return query === this.options.phone || (phone !== undefined && answersTo(phone, query));
  }

  /** The user has asked again, which counts as newly appearing. */
  retryNow() {
    this.patience.waiting = false;
    if (!this.carrier.phone) this.options.onStatus({ state: 'connecting' });
    this.schedule.hurry();
  }

  async stop() {
    this.life.abort();
    await this.finished;
  }

  private async live() {
    const unsubscribe = this.parts.watch.subscribe((event) => this.onNetwork(event));
    this.options.onStatus({ state: 'connecting' });
    let problem = await this.keepConnected().catch(toProblem);
    if (this.life.signal.aborted) problem = null;
    unsubscribe();
    await this.withdraw().catch((error) => (problem ??= toProblem(error, 'network_failed')));
    this.options.onStatus({ state: 'off', problem });
  }

  /** Gives the problem that it could not outlast. */
  private async keepConnected(): Promise<Problem | null> {
    while (!this.life.signal.aborted) {
      if (this.slotExpired) {
        await this.withdraw();
        this.options.onStatus({ state: 'waiting', problem: { code: 'link_lost' } });
      }
      const outcome = await this.attempt().catch(toError);
      if (!outcome) continue;
      const { failure, outlasted } =
        outcome instanceof Error ? await this.weigh(outcome) : await this.enjoy(outcome);
      if (!outlasted) return toProblem(failure);
      if (!this.life.signal.aborted) await this.pauseAfter(failure);
    }
    return null;
  }

  /** Null when it was cut short, and is worth starting over at once. */
  private async attempt(): Promise<Admission | null> {
    const tunnel = await this.carrier.prepare();
    const answers = await withScope(this.life.signal, (scope) => {
      this.searching = scope;
      return this.dialer.find({ phone: this.carrier.phone }, scope.signal).catch((error) => {
        if (!scope.signal.aborted) throw error;
      });
    });
    if (!answers) return null;
    return this.dialer.join(answers, tunnel, this.patience.waiting, this.life.signal);
  }

  private async weigh(failure: CompanionError) {
    let outlasted = this.patience.outlasts(failure);
    if (failure.code === 'no_phone' && (outlasted || this.options.wait !== false)) {
      const asked = this.dialer.joinSavedGroup();
      // A radio that is joining the group gets the time of the quick retries.
      outlasted ||= (this.joiningGroup ||= await asked) && !this.schedule.steady;
    }
    return { failure, outlasted };
  }

  private async enjoy(admission: Admission) {
    const { failure, autoReconnect } = await this.carrier.carry(admission, () => {
      this.clearSlotTimer();
      this.patience.connected();
      this.schedule.reset();
    });
    if (this.carrier.phone) this.slotTimer ??= setTimeout(() => this.expireSlot(), SLOT_MS);
    return { failure, outlasted: this.patience.outlastsEnd(failure, autoReconnect) };
  }

  private async pauseAfter(failure: CompanionError) {
    const dismissed = failure instanceof Dismissal;
    if (dismissed) this.schedule.extend();
    if (dismissed && this.carrier.phone) await this.withdraw();
    if (this.schedule.spent && !this.options.wait && !this.options.serviceMode) {
      this.options.onStatus({ state: 'waiting', problem: { code: 'gave_up' } });
      return this.schedule.untilHurried();
    }
    if (this.carrier.phone) this.carrier.holdOn();
    else this.options.onStatus({ state: 'waiting', problem: toProblem(failure) });
    await this.schedule.next(dismissed ? failure.retryMs : undefined);
  }

  private onNetwork(event: NetworkEvent) {
    if (event === 'woke') this.patience.waiting = false;
    if (this.carrier.survives(event)) return;
    if (event !== 'stirred') this.searching?.abort();
    this.schedule.hurry();
  }

  /** Leaves the withdrawal to the loop, so that no attempt loses its adapter halfway. */
  private expireSlot() {
    this.slotExpired = true;
    this.searching?.abort();
    this.schedule.interrupt();
  }

  private clearSlotTimer() {
    clearTimeout(this.slotTimer);
    this.slotTimer = undefined;
    this.slotExpired = false;
  }

  private withdraw(): Promise<void> {
    this.clearSlotTimer();
    return this.carrier.withdraw();
  }
}
