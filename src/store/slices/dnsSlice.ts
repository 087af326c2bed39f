import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { DnsConfig } from '../../types/records';
import { recordsOpened } from './events';

const initialState: DnsConfig = { mode: 'carrier', servers: [], dotHost: null, fallback: true };

export const dnsSlice = createSlice({
  name: 'dns',
  initialState,
  reducers: {
    dnsChanged: (_, { payload }: PayloadAction<DnsConfig>) => payload,
  },
  extraReducers: (builder) =>
    builder.addCase(recordsOpened, (state, { payload }) => payload.found.dns ?? state),
});

export const { dnsChanged } = dnsSlice.actions;
