import type { Dispatch, UnknownAction } from '@reduxjs/toolkit';
import type { Storage } from '../services';
import { openRecordStorage, RECORD_NAMES, type RecordStorage } from '../services/recordStorage';
import { Failure } from '../types/failure';
import type { RecordName, Records } from '../types/records';
import { failAs } from './command';
import { createQueue } from '../utils/queue';
import { reducer, type State } from './reducer';
import { recordsOpened } from './slices/events';
import { saveEnded } from './slices/storageSlice';

export function recordsOf(state: State): Records {
  const { computers, sessions, limits, routing, dns, settings, dismissed } = state;
  const { history: usage, today } = state.usage;
  return { computers, sessions, usage, today, limits, routing, dns, settings, dismissed };
}

export const changedRecords = (before: Records, after: Records): RecordName[] =>
  RECORD_NAMES.filter((name) => before[name] !== after[name]);

/** Keeps storage level with the state. Each write is one whole, consistent step. */
export class Saver {
  private readonly inTurn = createQueue();
  private opened?: { records: RecordStorage; saved: Records };

  constructor(
    private readonly getState: () => State,
    private readonly dispatch: Dispatch,
  ) {}

  async open(storage: Storage, date: string): Promise<void> {
    const records = await openRecordStorage(storage);
    this.dispatch(recordsOpened({ found: records.found, unreadable: records.unreadable, date }));
    this.opened = { records, saved: recordsOf(this.getState()) };
  }

  /**
   * Makes one of the owner's changes: stores its result first, and only then applies it. `plan`
   * sees every earlier change, and throws to refuse.
   */
  commit(plan: (state: State) => UnknownAction): Promise<void> {
    return this.inTurn(async () => {
      const action = plan(this.getState());
      await this.write(reducer(this.getState(), action));
      this.dispatch(action);
    });
  }

  /** Stores what has already happened, such as usage. A failure shows as a notice. */
  flush(): Promise<void> {
    return this.inTurn(() => this.write(this.getState())).catch(() => {
      this.dispatch(saveEnded({ failed: true }));
    });
  }

  private async write(state: State) {
    if (!this.opened) throw new Failure('storage');
    const next = recordsOf(state);
    const changes = changedRecords(this.opened.saved, next).map((name) => [name, next[name]]);
    await this.opened.records.write(Object.fromEntries(changes)).catch(failAs('storage'));
    this.opened.saved = next;
    this.dispatch(saveEnded({ failed: false }));
  }
}
