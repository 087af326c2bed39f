import { changedRecords, recordsOf } from '../Saver';
import type { Scope } from './scope';

/** Counters are up to a second old, so a crash loses about four seconds. */
const SAVE_TODAY_EVERY = 3_000;

export function listenToSave({ getState, subscribe, tools, own, watch, timer }: Scope) {
  const later = timer(save);
  function save() {
    later.cancel();
    void tools.saver.flush();
  }

  let seen = recordsOf(getState());
  own(
    subscribe(() => {
      const before = seen;
      seen = recordsOf(getState());
      const changed = changedRecords(before, seen);
      if (changed.some((name) => name !== 'today')) save();
      else if (changed.length > 0 || getState().storage.saveFailed) {
        later.startIfIdle(SAVE_TODAY_EVERY);
      }
    }),
  );
  watch(({ sharing, engine }) => [sharing.on, engine.pausedBy, engine.pausedComputers], save);
}
