import { systemClock } from '../../src/services/systemClock';
import {
  approvePairing,
  closePairing,
  createStore,
  openPairing,
  selectComputer,
  selectNotices,
  selectAllowances,
  startSharing,
  type Command,
  type State,
  type Store,
} from '../../src/store';
import { createQueue } from '../../src/utils/queue';
import type { Clock, Engine } from '../../src/services';
import { sumCounts, totalOf } from '../../src/utils/usage';
import { createFakeServices, type FakeServices } from '../../test/fakes';
import { startHost, type Host, type HostNetwork } from '../host';
import { MOBILE, MOBILE_V6, SERVER } from './addresses';
import { Machine, type Namespace } from './Machine';
import { until } from './waiting';
import { wireUsb, type Link } from './wiring';

export interface PhoneOptions {
  /** Whether mobile data has IPv6. It does by default. */
  ipv6?: boolean;
  /** Makes the kernel forward and translate, as Android's USB network sharing does. */
  forwarding?: boolean;
  /** The most files that the engine may have open. */
  descriptors?: number;
  javaOptions?: string[];
}

/** The real store and engine, on stand-ins for the phone's hardware. */
export class Phone extends Machine {
  host!: Host;
  services!: FakeServices<Engine, Clock>;
  store!: Store;
  readonly network: HostNetwork;
  private cables = 0;
  private readonly inTurn = createQueue();

  constructor(
    namespace: Namespace,
    private readonly options: PhoneOptions,
  ) {
    super(namespace);
    const addresses = options.ipv6 === false ? [MOBILE] : [MOBILE, MOBILE_V6];
    this.network = { id: 1, addresses, dns: [SERVER], mtu: 1500 };
  }

  async start(): Promise<void> {
    const { forwarding, descriptors, javaOptions } = this.options;
    if (forwarding) await this.masquerade('rmnet0');
    const limit = descriptors ? ['prlimit', `--nofile=${descriptors}`] : [];
    this.host = await startHost({ prefix: [...this.prefix, ...limit], javaOptions });
    await this.host.setNetwork(this.network);
    this.services = createFakeServices({ engine: this.host.engine, clock: systemClock });
    this.store = createStore(this.services);
    await this.store.ready;
    await this.command(startSharing());
    await this.until('the listener', ({ engine }) => engine.listener === 'listening');
  }

  async stop(): Promise<void> {
    this.store?.close();
    await this.host?.stop();
  }

  /** Does what the owner would do on a screen. */
  command<Result>(command: Command<Result>): Result {
    return this.store.dispatch(command);
  }

  get state(): State {
    return this.store.getState();
  }

  /** The kinds of the notices on Home. */
  get notices(): string[] {
    return selectNotices(this.state).map(({ kind }) => kind);
  }

  /** Today's bytes, as the app shows them. */
  get used(): number {
    return selectAllowances(this.state).daily.used;
  }

  /** Gives the engine's own count of this run, once the app has had it too. */
  async counted(): Promise<number> {
    const { engine } = this.host;
    let isFresh = false;
    return new Promise((resolve) => {
      const unsubscribe = engine.subscribe((event) => {
        isFresh ||= event.type === 'ready';
        if (!isFresh || event.type !== 'counters') return;
        unsubscribe();
        resolve(totalOf(sumCounts(Object.values(event.computers))));
      });
      engine.send({ type: 'sync' });
    });
  }

  until<T>(what: string, pick: (state: State) => T, seconds?: number) {
    return until(what, () => pick(this.state), seconds);
  }

  linkOf(id: string) {
    return selectComputer(this.state, id)?.link ?? null;
  }

  isActive(id: string): boolean {
    return this.linkOf(id)?.state === 'active';
  }

  /** Changes mobile data, or switches it off for null. */
  async setMobileData(change: Partial<HostNetwork> | null): Promise<void> {
    await this.host.setNetwork(change && Object.assign(this.network, change));
    this.services.uplink.set(change !== null);
  }

  /** Opens Pairing, lets `ask` start a computer's side, and approves if it shows the same code. */
  pair<Asked extends { code: string }>(ask: () => Promise<Asked>): Promise<Asked & { id: string }> {
    return this.inTurn(async () => {
      await this.openPairing();
      const asked = await ask();
      const { code } = await this.until('a request to pair', ({ pairing }) =>
        'request' in pairing ? pairing.request : null,
      );
      if (code !== asked.code) throw new Error(`The codes differ: ${code} and ${asked.code}.`);
      this.command(approvePairing());
      const id = await this.until('the pairing', ({ pairing }) =>
        pairing.phase === 'paired' ? pairing.computerId : null,
      );
      this.command(closePairing());
      return { ...asked, id };
    });
  }

  async openPairing(): Promise<void> {
    await this.command(openPairing());
    await this.host.caughtUp();
  }

  async plugUsb(computer: Machine): Promise<Link> {
    const cable = this.cables++;
    this.shareOn((devices) => [...devices, `rndis${cable}`]);
    return wireUsb(computer, this, cable);
  }

  async unplugUsb({ phone: { device } }: Link): Promise<void> {
    await this.ip(`link delete ${device}`);
    this.shareOn((devices) => devices.filter((other) => other !== device));
  }

  private shareOn(change: (devices: string[]) => string[]) {
    const sharingOn = change(this.services.usb.status().sharingOn);
    this.services.usb.set({ cable: sharingOn.length > 0, sharingOn });
  }
}
