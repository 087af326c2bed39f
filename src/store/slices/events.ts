/** Actions that more than one slice answers. */
import { createAction } from '@reduxjs/toolkit';
import type { Unreadable } from '../../services/recordStorage';
import type { ByteCount, EngineEvent } from '../../types/engine';
import type { Records, Today, UsageDay } from '../../types/records';

export type EventOf<Type extends EngineEvent['type']> = Extract<EngineEvent, { type: Type }>;

export const recordsOpened = createAction<{
  found: Partial<Records>;
  unreadable: Unreadable[];
  date: string;
}>('recordsOpened');

/** `lastApplied` is the last that was heard before, from this run or an earlier one. */
export const engineStarted = createAction<{ run: string; lastApplied: Today['applied'] }>(
  'engineStarted',
);

export const bytesCounted = createAction<{ applied: Today['applied']; rows: UsageDay[] }>(
  'bytesCounted',
);

export const sessionChanged = createAction<EventOf<'session'> & { at: string; bytes: ByteCount }>(
  'sessionChanged',
);

export const computerForgotten = createAction<string>('computerForgotten');

export const sharingStopped = createAction<'owner' | 'no_uplink'>('sharingStopped');
