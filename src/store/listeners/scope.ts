import type { Unsubscribe } from '../../services';
import type { Dispatch, Tools } from '../command';
import type { State } from '../reducer';
import { sameData } from '../selectors/memo';

interface Watchable {
  dispatch: Dispatch;
  getState(): State;
  subscribe(listener: () => void): Unsubscribe;
}

export type Scope = ReturnType<typeof createScope>;

/** What listeners work with. Closing it ends every subscription and timer that they made. */
export function createScope({ dispatch, getState, subscribe }: Watchable, tools: Tools) {
  const endings: Unsubscribe[] = [];
  const own = (end: Unsubscribe) => void endings.push(end);

  /** Runs `effect` now, and again whenever the selected data differs. */
  function watch<Value>(select: (state: State) => Value, effect: (value: Value) => void) {
    let last = select(getState());
    own(
      subscribe(() => {
        const before = last;
        last = select(getState());
        if (!sameData(before, last)) effect(last);
      }),
    );
    effect(last);
  }

  function timer(task: () => void) {
    let cancelPending: Unsubscribe | null = null;
    const cancel = () => {
      cancelPending?.();
      cancelPending = null;
    };
    const restart = (millis: number) => {
      cancel();
      cancelPending = tools.clock.after(millis, () => {
        cancelPending = null;
        task();
      });
    };
    const startIfIdle = (millis: number) => {
      if (!cancelPending) restart(millis);
    };
    own(cancel);
    return { restart, startIfIdle, cancel };
  }

  const close = () => endings.splice(0).forEach((end) => end());

  return { dispatch, getState, subscribe, tools, own, watch, timer, close };
}
