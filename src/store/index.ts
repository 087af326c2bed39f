import { configureStore } from '@reduxjs/toolkit';
import type { Services, Unsubscribe } from '../services';
import type { Dispatch, Tools } from './command';
import { startUp } from './commands/storage';
import { listenFromLaunch, listenWithRecords } from './listeners';
import { createScope } from './listeners/scope';
import { createQueue } from '../utils/queue';
import { reducer, type State } from './reducer';
import { Saver } from './Saver';

export * from './commands';
export * from './selectors';
export type { Command } from './command';
export type { State };

export interface Store {
  dispatch: Dispatch;
  getState(): State;
  subscribe(listener: () => void): Unsubscribe;
  now(): Date;
  /** Settles once the first attempt to open storage is over. It never rejects. */
  ready: Promise<void>;
  /** Lets go of the services and timers without saving, as the end of the process would. */
  close(): void;
}

/** Builds the app's state and starts it. It needs no screen, and runs for as long as the process. */
export function createStore(services: Services): Store {
  const tools: Tools = {
    ...services,
    saver: new Saver(
      () => store.getState(),
      (action) => store.dispatch(action),
    ),
    withKeychain: createQueue(),
    startListeners: () => listenWithRecords(scope),
  };
  const store = configureStore({
    reducer,
    // The state holds secrets, and both checks would walk the whole history each second.
    devTools: false,
    middleware: (defaults) =>
      defaults({
        thunk: { extraArgument: tools },
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
  const scope = createScope(store, tools);

  listenFromLaunch(scope);
  const ready = store.dispatch(startUp());
  return { ...store, ready, now: () => services.clock.now(), close: scope.close };
}
