import { isDeepStrictEqual } from 'node:util';
import { createQueue } from '../../src/utils/queue';
import type { Command, Controller } from './commands';
import { Connection } from './Connection';
import { CompanionError, toError, toProblem } from './errors';
import { Finder } from './finding/Finder';
import { search } from './finding/search';
import { defaultComputerName, readAddress, readComputerName, readGroup } from './input';
import { Keyring, summarize } from './Keyring';
import { NetworkWatch } from './NetworkWatch';
import { Pairing } from './Pairing';
import type { Parts } from './parts';
import type { Platform, Unsubscribe } from './platform';
import type { Status } from './status';
import { Suppression } from './Suppression';

export interface ControllerOptions {
  platform: Platform;
  instance: Status['instance'];
  /** The bundled entry that calls `runPump`. */
  pumpWorker: URL | string;
}

type Args<T extends Command['type']> = Extract<Command, { type: T }>;

/** The companion's core, as the command line and the window see it. */
export class LocalController implements Controller {
  private state: Status;
  private readonly listeners = new Set<(status: Status) => void>();
  private readonly parts: Parts;
  private readonly suppression: Suppression;
  private readonly life = new AbortController();
  private readonly inTurn = createQueue();
  private connection: Connection | null = null;
  private pairing: Pairing | null = null;

  private constructor({ platform, instance, pumpWorker }: ControllerOptions) {
    const keyring = new Keyring(platform.keyFile, defaultComputerName());
    const watch = new NetworkWatch(platform.network);
    const finder = new Finder(platform, keyring, watch);
    this.parts = { platform, pumpWorker, keyring, watch, finder };
    this.suppression = new Suppression(this.parts, (warning) => this.publish({ warning }));
    this.state = {
      computerName: keyring.computerName,
      instance,
      serviceEnabled: false,
      phones: [],
      found: null,
      pairing: null,
      connection: { state: 'off', problem: null },
      speed: { up: 0, down: 0 },
    };
    keyring.onChange = () =>
      this.publish({ computerName: keyring.computerName, phones: keyring.phones.map(summarize) });
  }

  static async create(options: ControllerOptions): Promise<Controller> {
    const controller = new LocalController(options);
    const [serviceEnabled, problem] = await Promise.all([
      options.platform.service.isEnabled().catch(() => false),
      controller.parts.keyring.load().then(() => null, toProblem),
    ]);
    controller.publish({ serviceEnabled, connection: { state: 'off', problem } });
    return controller;
  }

  readonly status = (): Status => this.state;

  readonly subscribe = (listener: (status: Status) => void): Unsubscribe => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  readonly run = async (command: Command): Promise<void> => {
    try {
      if (this.life.signal.aborted) throw new CompanionError('not_running');
      await this.dispatch(command);
    } catch (error) {
      throw toError(error);
    }
  };

  readonly close = (): Promise<void> => {
    this.life.abort();
    return this.inTurn(async () => {
      await Promise.all([this.pairing?.cancel(), this.connection?.stop()]);
      await Promise.all([this.suppression.close(), this.parts.finder.close()]);
    });
  };

  /** Commands that start or end something take turns. The slow ones hold nothing up. */
  private async dispatch(command: Command): Promise<void> {
    const { platform, keyring } = this.parts;
    switch (command.type) {
      case 'search':
        return this.publish({ found: await search(this.parts, this.life.signal) });
      case 'pair':
        return this.inTurn(() => this.pair(command));
      case 'answerPairing':
        return this.pairing?.answer(command.matches);
      case 'cancelPairing':
        return this.inTurn(() => this.cancelPairing());
      case 'connect':
        return this.inTurn(() => this.connect(command));
      case 'disconnect':
        return this.inTurn(() => this.disconnect());
      case 'forget':
        return this.inTurn(() => this.forget(command));
      case 'joinGroup': {
        const saved = keyring.phones.flatMap(({ group }) => group ?? []);
        return platform.network.joinGroup(readGroup(command, saved));
      }
      case 'setService':
        await (command.enabled ? platform.service.enable() : platform.service.disable());
        return this.publish({ serviceEnabled: command.enabled });
    }
  }

  private async pair({ address: typed, name }: Args<'pair'>) {
    const { keyring } = this.parts;
    const address = readAddress(typed);
    await keyring.load();
    // Also saves a new key, so that a disk that cannot hold the pairing shows before it starts.
    await keyring.setComputerName(readComputerName(name ?? keyring.computerName));
    await this.pairing?.cancel();
    this.pairing = new Pairing(this.parts, address, (pairing) => this.publish({ pairing }));
  }

  private async cancelPairing() {
    await this.pairing?.cancel();
    this.publish({ pairing: null });
  }

  private async connect({ phone, wait }: Args<'connect'>) {
    await this.parts.keyring.load();
    const running = this.state.connection.state === 'off' ? null : this.connection;
    if (running && (!phone || running.leadsTo(phone))) return running.retryNow();
    const serviceMode = this.state.instance === 'service';
    const connection: Connection = new Connection(this.parts, {
      phone,
      wait: serviceMode || wait,
      serviceMode,
      suppression: this.suppression,
      onSpeed: (speed) => this.publish({ speed }),
      onStatus: (status) => this.connection === connection && this.publish({ connection: status }),
    });
    this.connection = connection;
    await running?.stop();
    this.suppression.start();
    connection.start();
  }

  private async disconnect() {
    if (this.state.connection.state !== 'off') return this.connection?.stop();
    this.publish({ connection: { state: 'off', problem: null } });
  }

  private async forget({ phone: query }: Args<'forget'>) {
    const { keyring } = this.parts;
    await keyring.load();
    const [phone, ...others] = keyring.matching(query);
    if (others.length > 0) {
      const names = [phone, ...others].map(summarize).map((it) => `${it.name} (${it.fingerprint})`);
      throw new CompanionError('several_phones', names.join(', '));
    }
    const inUse = this.connection?.leadsTo(summarize(phone).fingerprint);
    if (inUse || keyring.phones.length === 1) await this.disconnect();
    await keyring.remove(phone);
    this.publish({ found: null });
  }

  private publish(change: Partial<Status>) {
    const state = { ...this.state, ...change };
    if (isDeepStrictEqual(state, this.state)) return;
    this.state = state;
    for (const listener of [...this.listeners]) listener(state);
  }
}
