import {
  approvePairing,
  closePairing,
  createStore,
  openPairing,
  type Command,
  type State,
} from '../../src/store';
import type { Transport } from '../../src/types/engine';
import { createFakeServices, type FakeServices } from './index';

/** The fakes never wait, so all that they have started is over by the next turn of the loop. */
export const settle = () => new Promise<void>((resolve) => setTimeout(resolve));

/** The real store on the fakes, with the steps that most tests begin with. */
export async function startFakePhone(services: FakeServices = createFakeServices()) {
  const store = createStore(services);
  const { engine, clock } = services;
  await store.ready;
  await settle();

  /** Runs a command, and waits for everything that follows from it. */
  async function run<Result>(command: Command<Result>) {
    try {
      return await store.dispatch(command);
    } finally {
      await settle();
    }
  }

  /** Gives the computer's id. */
  async function pair(name = 'Laptop'): Promise<string> {
    await run(openPairing());
    engine.requestPairing({ name });
    await run(approvePairing());
    const { pairing } = store.getState();
    if (pairing.phase !== 'paired') throw new Error(`Not paired: ${JSON.stringify(pairing)}`);
    await run(closePairing());
    return pairing.computerId;
  }

  async function pairAndConnect(name?: string, transport?: Transport): Promise<string> {
    const id = await pair(name);
    engine.connect(id, transport);
    await settle();
    return id;
  }

  /** Gives the bytes that the ceilings let through. */
  async function download(id: string, bytes: number): Promise<number> {
    const passed = engine.transfer(id, { down: bytes });
    await settle();
    return passed;
  }

  async function wait(millis: number) {
    clock.advance(millis);
    await settle();
  }

  const read = <Data, Args extends unknown[]>(
    select: (state: State, ...args: Args) => Data,
    ...args: Args
  ) => select(store.getState(), ...args);

  return { ...services, services, store, run, read, pair, pairAndConnect, download, wait };
}
