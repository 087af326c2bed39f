import type { ByteCount } from '../../types/engine';
import { limitChoicesSchema, type LimitChoices } from '../../types/records';
import { dayOf } from '../../utils/cycles';
import { growthOf, REMOVED } from '../../utils/usage';
import { checked, type AsyncCommand, type Command } from '../command';
import { selectCounters, selectToday } from '../selectors/usage';
import { bytesCounted, type EventOf } from '../slices/events';
import { limitsChanged } from '../slices/limitsSlice';
import { dayChanged, usageReset } from '../slices/usageSlice';

export const followCalendar =
  (): Command =>
  (dispatch, getState, { clock }) => {
    const date = dayOf(clock.now());
    if (date !== selectToday(getState())) dispatch(dayChanged(date));
  };

/** Adds to today what the counters have gained since they were last applied, and gives that gain. */
export const applyCounters =
  ({ run, computers, sessions }: EventOf<'counters'>): Command<Record<string, ByteCount>> =>
  (dispatch, getState, { clock }) => {
    dispatch(followCalendar());
    const state = getState();
    const growth = growthOf(selectCounters(state).computers, computers);
    const rows = Object.entries(growth).map(([id, { up, down }]) => ({
      date: selectToday(state),
      computerId: state.computers.some((computer) => computer.id === id) ? id : REMOVED,
      bytesUp: up,
      bytesDown: down,
    }));
    const applied = { run, at: clock.now().toISOString(), computers, sessions };
    if (rows.length > 0) dispatch(bytesCounted({ applied, rows }));
    return growth;
  };

export const saveLimits =
  (changes: Partial<LimitChoices>): AsyncCommand =>
  (_, __, { saver }) =>
    saver.commit(({ limits }) =>
      limitsChanged(checked(limitChoicesSchema, { ...limits, ...changes })),
    );

export const resetUsage =
  (): AsyncCommand =>
  (_, __, { saver }) =>
    saver.commit(() => usageReset());
