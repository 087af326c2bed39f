import { ProtocolError } from '../protocol/frames';
import type { Fields, Join, PhoneMessage } from '../protocol/messages';
import { deferred, onAbort, withDeadline } from './async';
import { CompanionError, type ProblemCode } from './errors';
import { SILENCE_MS, type Ending, type Link } from './Link';
import type { NetworkLink, NetworkPlan } from './platform';
import { RoutePlanner } from './RoutePlanner';
import type { Connected } from './status';

const MAX_PAGES = 200;

/** The phone's sealed word that this computer has no session. Unlike an unsealed one, it counts. */
export class Dismissal extends CompanionError {
  constructor(
    code: ProblemCode,
    /** Set when the phone asked the computer to try again. */
    readonly retryMs?: number,
  ) {
    super(code);
  }
}

function explain(ending: Ending): CompanionError {
  switch (ending) {
    case 'lost':
      return new CompanionError('link_lost');
    case 'replaced':
      return new CompanionError('replaced');
    case 'stopped':
    case 'disconnected':
    case 'blocked':
    case 'pending':
    case 'forgotten':
      return new Dismissal(ending);
    default:
      return new CompanionError('link_error');
  }
}

/** All that the phone has said on one link since `join`. */
export class Session {
  /** Set by the time that `join` resolves. */
  welcome!: Fields<'welcome'>;
  revision = -1;
  paused: Connected['paused'] = null;
  uplink: Connected['uplink'] = 'up';
  usage: Connected['usage'] = null;
  /** `replan` is false for news that cannot change routes or DNS. */
  onChange: (replan: boolean) => void = () => {};
  readonly ended: Promise<CompanionError>;

  private readonly planner = new RoutePlanner();
  private readonly admitted = deferred<null>();
  private nextWelcome: Fields<'welcome'> | null = null;
  private readonly pages: Fields<'routes'>[] = [];
  private refusal: Dismissal | null = null;
  private confirmed = -1;

  private constructor(readonly link: Link) {
    link.onMessage = (message) => this.take(message);
    this.ended = link.ended.then((ending) => this.refusal ?? explain(ending));
  }

  /** Resolves once the welcome and its routes have come. */
  static async join(link: Link, join: Join, stop: AbortSignal): Promise<Session> {
    const session = new Session(link);
    link.send({ kind: 'join', ...join });
    const failure = await withDeadline(SILENCE_MS, stop, (signal) => {
      onAbort(signal, () => (stop.aborted ? void link.close('done') : link.sever()));
      return Promise.race([session.admitted.promise, session.ended]);
    });
    if (failure) throw failure;
    return session;
  }

  plan(links: NetworkLink[]): NetworkPlan {
    const { ipv4, ipv6, gateway, mtu, mode, dns } = this.welcome;
    const { host, link } = this.link.endpoint;
    const routes = this.planner.plan({
      mode,
      subnets: [ipv4, `${dns}/32`, ...links.flatMap(({ addresses }) => addresses)],
      // The way to a phone beyond a router must not lead into the tunnel itself.
      bypass: link === null && !host.startsWith('127.') ? [host] : [],
    });
    const answering = !this.link.ending && !this.paused && this.uplink === 'up';
    return {
      ipv4,
      ipv6,
      gateway,
      mtu,
      mode,
      dns: answering || mode === 'all' ? dns : null,
      routes: [`${dns}/32`, ...routes],
    };
  }

  confirmRoutes(revision: number) {
    if (revision > this.confirmed) this.link.send({ kind: 'routesApplied', revision });
    this.confirmed = revision;
  }

  private take(message: PhoneMessage) {
    switch (message.kind) {
      case 'refused':
        this.refusal = new Dismissal(message.reason, message.retryMs);
        return;
      case 'welcome':
        this.nextWelcome = message;
        return this.link.keepAlive();
      case 'routes':
        return this.takePage(message);
      case 'paused':
      case 'resumed':
        this.paused = message.kind === 'paused' ? message.reason : null;
        return this.onChange(true);
      case 'uplink':
        this.uplink = message.state;
        return this.onChange(true);
      case 'usage':
        this.usage = { daily: message.daily, monthly: message.monthly, computer: message.computer };
        return this.onChange(false);
    }
  }

  /** Half a change could send an excluded range to the phone, so pages wait for the last one. */
  private takePage(page: Fields<'routes'>) {
    if (!this.nextWelcome) throw new ProtocolError('routes before a welcome');
    if (this.pages.push(page) > MAX_PAGES) throw new ProtocolError('too many pages');
    if (page.more) return;
    for (const each of this.pages.splice(0)) this.planner.take(each);
    this.welcome = this.nextWelcome;
    this.revision = page.revision;
    this.admitted.resolve(null);
    this.onChange(true);
  }
}
