import { setTimeout as sleep } from 'node:timers/promises';
import type { RemoteController } from '../control';
import type { Command, Controller } from '../core/commands';
import { toProblem } from '../core/errors';
import type { Unsubscribe } from '../core/platform';
import type { Status } from '../core/status';

const LOOK_AGAIN_MS = 100;
/** How long an enabled service may take to start before the window does its work. */
const SERVICE_START_MS = 20_000;

export interface Instances {
  find(): Promise<RemoteController | null>;
  /** Makes this process the instance, or throws `already_running`. */
  start(): Promise<Controller>;
  expectsService(): Promise<boolean>;
}

/**
 * Leads the page to whichever instance runs: the service, another command, or else this process.
 * The page stays open while the connection passes to the service and back.
 */
export class Relay implements Controller {
  /** Whether this process is the instance. */
  isOwner = false;
  private current!: Controller;
  private readonly listeners = new Set<(status: Status) => void>();
  private moving = Promise.resolve();
  /** Switching the service on or off must not leave the computer offline. */
  private staysConnected = false;
  private closed = false;

  private constructor(
    private readonly instances: Instances,
    private readonly onFailure: (error: unknown) => void,
  ) {}

  static async open(instances: Instances, onFailure: (error: unknown) => void): Promise<Relay> {
    const relay = new Relay(instances, onFailure);
    await relay.attach(0);
    return relay;
  }

  readonly status = (): Status => this.current.status();

  subscribe(listener: (status: Status) => void): Unsubscribe {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  async run(command: Command): Promise<void> {
    await this.moving;
    if (command.type !== 'setService') return this.current.run(command);
    this.staysConnected = this.status().connection.state !== 'off';
    try {
      await this.current.run(command);
    } catch (error) {
      // A service that is told to stop may be gone before it can answer.
      if (toProblem(error).code === 'not_running') return;
      this.staysConnected = false;
      throw error;
    }
  }

  async close(): Promise<void> {
    this.closed = true;
    await this.moving;
    await this.current.close();
  }

  private async attach(patienceMs: number): Promise<void> {
    const takeOverAt = Date.now() + patienceMs;
    for (; !this.closed; await sleep(LOOK_AGAIN_MS)) {
      const remote = await this.instances.find();
      if (remote) return this.follow(remote);
      if (Date.now() < takeOverAt) continue;
      try {
        return this.follow(await this.instances.start());
      } catch (error) {
        if (toProblem(error).code !== 'already_running') throw error;
      }
    }
  }

  private follow(instance: Controller | RemoteController) {
    this.current = instance;
    this.isOwner = !('ended' in instance);
    let wasEnabled = instance.status().serviceEnabled;

    const moveOn = () => {
      unsubscribe();
      if (!this.closed) this.moving = this.move().catch(this.onFailure);
    };
    const unsubscribe = instance.subscribe((status) => {
      this.publish(status);
      if (this.isOwner && status.serviceEnabled && !wasEnabled) moveOn();
      wasEnabled = status.serviceEnabled;
    });
    if ('ended' in instance) void instance.ended.then(moveOn);
    this.publish(instance.status());
  }

  private async move() {
    const { staysConnected } = this;
    this.staysConnected = false;
    await this.current.close();
    await this.attach((await this.instances.expectsService()) ? SERVICE_START_MS : 0);
    if (staysConnected && this.isOwner && !this.closed)
      await this.current.run({ type: 'connect', wait: true });
  }

  private publish(status: Status) {
    for (const listener of this.listeners) listener(status);
  }
}
