import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { recordsOpened } from './events';

export const dismissedSlice = createSlice({
  name: 'dismissed',
  initialState: [] as string[],
  reducers: {
    dismissedChanged: (_, { payload }: PayloadAction<string[]>) => payload,
  },
  extraReducers: (builder) =>
    builder.addCase(recordsOpened, (state, { payload }) => payload.found.dismissed ?? state),
});

export const { dismissedChanged } = dismissedSlice.actions;
