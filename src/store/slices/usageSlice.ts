import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import { MAX_USAGE_DAYS, type Today, type UsageDay } from '../../types/records';
import { mergeRows, newestDays, REMOVED } from '../../utils/usage';
import { bytesCounted, computerForgotten, recordsOpened } from './events';

/** Today is kept apart, so that counting never touches the long history. */
interface UsageState {
  history: UsageDay[];
  today: Today;
}

const emptyDay = (date: string): Today => ({ date, rows: [], applied: null });
const initialState: UsageState = { history: [], today: emptyDay('1970-01-01') };

/** Reading thousands of rows through their drafts would make a proxy of each. */
const plain = (draft: UsageState) => original(draft) as UsageState;

function disown(rows: UsageDay[], id: string) {
  const isRemoved = ({ computerId }: UsageDay) => computerId === id || computerId === REMOVED;
  const removed = rows.filter(isRemoved).map((row) => ({ ...row, computerId: REMOVED }));
  return [...rows.filter((row) => !isRemoved(row)), ...mergeRows(removed)];
}

export const usageSlice = createSlice({
  name: 'usage',
  initialState,
  reducers: {
    /** The date can also go back, as on a flight west. That day's rows then reopen. */
    dayChanged(state, { payload: date }: PayloadAction<string>) {
      const { history, today } = plain(state);
      const rows = [...history, ...today.rows];
      const otherDays = rows.filter((row) => row.date !== date);
      return {
        history: newestDays(otherDays, MAX_USAGE_DAYS - 1),
        today: { ...today, date, rows: rows.filter((row) => row.date === date) },
      };
    },
    usageReset(state) {
      state.history = [];
      state.today.rows = [];
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(recordsOpened, (_, { payload: { found, date } }) => ({
        history: found.usage ?? [],
        today: found.today ?? emptyDay(date),
      }))
      .addCase(bytesCounted, (state, { payload }) => {
        state.today.rows = mergeRows([...plain(state).today.rows, ...payload.rows]);
        state.today.applied = payload.applied;
      })
      .addCase(computerForgotten, (state, { payload: id }) => {
        const { history, today } = plain(state);
        return { history: disown(history, id), today: { ...today, rows: disown(today.rows, id) } };
      }),
});

export const { dayChanged, usageReset } = usageSlice.actions;
