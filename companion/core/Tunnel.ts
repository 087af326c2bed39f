import { isDeepStrictEqual } from 'node:util';
import type { ByteCount } from '../../src/types/engine';
import { coalesced } from '../../src/utils/queue';
import { CompanionError, toError } from './errors';
import type { Parts } from './parts';
import type { Adapter, NetworkPlan } from './platform';
import { Pump } from './pump/Pump';
import type { Session } from './Session';

/** The adapter with its pump, kept in step with a session. It outlives lost links. */
export class Tunnel {
  readonly pump: Pump;
  /** Why it is of no more use. */
  failure: CompanionError | null = null;
  /** The session whose plan stands. Null while the adapter is blank. */
  session: Session | null = null;
  private settings: Omit<NetworkPlan, 'routes'> | null = null;
  private routes = new Set<string>();
  private closing = false;

  constructor(
    private readonly parts: Parts,
    readonly adapter: Adapter,
    onSpeed: (speed: ByteCount) => void,
  ) {
    this.pump = new Pump(adapter, parts.pumpWorker, onSpeed);
    void this.pump.ended.then(() => {
      this.failure ??= new CompanionError('adapter_failed');
      this.session?.link.sever();
    });
  }

  carry(session: Session) {
    this.session?.link.sever();
    this.session = session;
    if (this.failure) return session.link.sever();
    this.pump.carry(session.link);
  }

  /** Brings addresses, routes and DNS up to date. A failure ends the link and is never thrown. */
  readonly update = coalesced(async () => {
    const { session } = this;
    if (!session || this.failure || this.closing) return;
    try {
      const { revision } = session;
      await this.apply(session.plan(this.parts.watch.links));
      session.confirmRoutes(revision);
    } catch (error) {
      this.failure ??= toError(error, 'network_failed');
      // Where nothing has ever passed, the phone need not keep the session.
      if (!this.settings) await session.link.close('error');
      session.link.sever();
    }
  });

  async close() {
    this.closing = true;
    this.session?.link.sever();
    await Promise.all([this.update(), this.pump.stop()]);
    await this.adapter.close();
  }

  private async apply(plan: NetworkPlan) {
    const { routes, ...settings } = plan;
    const wanted = new Set(routes);
    const add = routes.filter((route) => !this.routes.has(route));
    const remove = [...this.routes].filter((route) => !wanted.has(route));
    if (add.length + remove.length === 0 && isDeepStrictEqual(settings, this.settings)) return;
    await this.adapter.apply(plan, { add, remove });
    this.settings = settings;
    this.routes = wanted;
  }
}
