import { createSlice } from '@reduxjs/toolkit';
import { sharingStopped } from './events';

export const sharingSlice = createSlice({
  name: 'sharing',
  initialState: { on: false, lostUplink: false },
  reducers: {
    sharingStarted: () => ({ on: true, lostUplink: false }),
  },
  extraReducers: (builder) =>
    builder.addCase(sharingStopped, (_, { payload }) => ({
      on: false,
      lostUplink: payload === 'no_uplink',
    })),
});

export const { sharingStarted } = sharingSlice.actions;
