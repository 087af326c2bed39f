import type { ThunkAction, ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';
import type { z } from 'zod';
import type { Services } from '../services';
import { Failure, type FailureReason } from '../types/failure';
import type { Queue } from '../utils/queue';
import type { State } from './reducer';
import type { Saver } from './Saver';

export interface Tools extends Services {
  saver: Saver;
  /** Changes to the keychain take turns, so that it always matches the records. */
  withKeychain: Queue;
  startListeners(): void;
}

export type Command<Result = void> = ThunkAction<Result, State, Tools, UnknownAction>;
export type AsyncCommand<Result = void> = Command<Promise<Result>>;
export type Dispatch = ThunkDispatch<State, Tools, UnknownAction>;

/** For `catch`: gives a service's error the reason that the screens can word. */
export const failAs = (reason: FailureReason) => (): never => {
  throw new Failure(reason);
};

export function checked<Value>(schema: z.ZodType<Value>, input: unknown): Value {
  const result = schema.safeParse(input);
  if (!result.success) throw new Failure('invalid');
  return result.data;
}
