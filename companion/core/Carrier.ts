import type { ByteCount } from '../../src/types/engine';
import { withScope } from './async';
import type { Admission, Dialer } from './Dialer';
import { toError } from './errors';
import { formatAddress, isReachable, preferredTransport } from './finding/candidates';
import { summarize, type Phone } from './Keyring';
import type { NetworkEvent } from './NetworkWatch';
import type { Parts } from './parts';
import { RetrySchedule } from './RetrySchedule';
import type { ConnectionStatus } from './status';
import type { Suppression } from './Suppression';
import { Tunnel } from './Tunnel';

export interface CarrierOptions {
  suppression: Suppression;
  onStatus(status: ConnectionStatus): void;
  onSpeed(speed: ByteCount): void;
}

/** Holds a connection's tunnel, and keeps its session on the way that the phone prefers. */
export class Carrier {
  /** The phone whose routes stand, also while its link is lost. */
  phone?: Phone;
  private tunnel: Tunnel | null = null;
  private scouting: RetrySchedule | null = null;

  constructor(
    private readonly parts: Parts,
    private readonly dialer: Dialer,
    private readonly options: CarrierOptions,
    private readonly stop: AbortSignal,
  ) {}

  /** Gives a tunnel that works, on a new adapter if need be. */
  async prepare(): Promise<Tunnel> {
    // An adapter that is already gone cannot always be closed cleanly.
    if (this.tunnel?.failure) await this.closeTunnel().catch(() => {});
    if (this.tunnel) return this.tunnel;
    const adapter = await this.parts.platform.openAdapter().catch((error) => {
      throw toError(error, 'adapter_failed');
    });
    return (this.tunnel = new Tunnel(this.parts, adapter, this.options.onSpeed));
  }

  /** Carries traffic until the last link of this session ends, or the connection is stopped. */
  async carry(first: Admission, onConnected: () => void) {
    let last = first;
    for (let next: Admission | null = first; next; next = await this.findBetterWay(last))
      await this.adopt((last = next), onConnected);
    const { session, tunnel } = last;
    await session.link.close('done');
    const failure = tunnel.failure ?? (await session.ended);
    return { failure, autoReconnect: session.welcome.autoReconnect };
  }

  /** Keeps the routes while the link is away. */
  holdOn() {
    if (!this.phone) return;
    this.options.onStatus({ state: 'reconnecting', phone: summarize(this.phone) });
    void this.tunnel?.update();
  }

  /** False if there is no link after this event. One that must be dead is not waited for. */
  survives(event: NetworkEvent): boolean {
    const session = this.tunnel?.session;
    if (!session) return false;
    const dead = event === 'woke' || !isReachable(session.link.endpoint, this.parts.watch.links);
    if (dead && session.welcome.autoReconnect) session.link.sever();
    if (event === 'changed') void this.tunnel?.update();
    this.scouting?.hurry();
    return !session.link.ending;
  }

  /** Gives the computer its own network back. */
  withdraw(): Promise<void> {
    this.phone = undefined;
    return this.closeTunnel();
  }

  private async closeTunnel() {
    const { tunnel } = this;
    this.tunnel = null;
    await tunnel?.close();
  }

  private async adopt({ phone, session, tunnel }: Admission, onConnected: () => void) {
    tunnel.carry(session);
    await this.options.suppression.update();
    await tunnel.update();
    if (tunnel.failure) return;
    onConnected();

    let noted: unknown;
    const publish = () => {
      const { welcome, paused, uplink, usage, link } = session;
      const { name, group, transportPref, transport, mode, dns } = welcome;
      this.phone = { ...phone, name, group, transportPref };
      if (welcome !== noted) {
        noted = welcome;
        this.scouting?.hurry();
        // These are conveniences, which a full disk may lose without costing the connection.
        this.parts.keyring.revise(phone, { name, group, transportPref }).catch(() => {});
      }
      if (link.ending) return;
      const where = {
        phone: summarize(this.phone),
        transport,
        address: formatAddress(link.endpoint),
      };
      this.options.onStatus({ state: 'connected', ...where, mode, dns, paused, uplink, usage });
    };
    const refresh = async (replan: boolean) => {
      if (replan) await tunnel.update();
      if (!session.link.ending) publish();
    };
    session.onChange = (replan) => void refresh(replan);
    // Catches up with what the phone said during the first update.
    await tunnel.update();
    publish();
  }

  /** Gives the same session on a better link, or null once its present link has ended. */
  private findBetterWay({ phone, session, tunnel }: Admission): Promise<Admission | null> {
    return withScope(this.stop, async (scope) => {
      void session.ended.then(() => scope.abort());
      const schedule = (this.scouting = new RetrySchedule(scope.signal));
      const wanted = () => preferredTransport(session.welcome.transportPref);
      const content = () => this.dialer.address || session.welcome.transport === wanted();
      for (;;) {
        await (content() ? schedule.untilHurried() : schedule.next());
        if (scope.signal.aborted) return null;
        if (content()) continue;
        try {
          const answers = await this.dialer.find({ phone, transport: wanted() }, scope.signal);
          return await this.dialer.join(answers, tunnel, false, this.stop);
        } catch {
          // That way is not open yet.
        }
      }
    });
  }
}
