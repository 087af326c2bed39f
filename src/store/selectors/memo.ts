import { createSelectorCreator, lruMemoize } from '@reduxjs/toolkit';
import type { State } from '../reducer';

/**
 * Remembers only the last result. The default cache keeps one for every number that it has seen,
 * which would grow for as long as bytes are counted.
 */
export const memo = createSelectorCreator({
  memoize: lruMemoize,
  devModeChecks: { identityFunctionCheck: 'never' },
}).withTypes<State>();

export const slice =
  <Name extends keyof State>(name: Name) =>
  (state: State) =>
    state[name];

const isObject = (value: unknown): value is Record<string, unknown> =>
  typeof value === 'object' && value !== null;

/** Compares plain data, and skips the parts that both sides share. */
export function sameData(a: unknown, b: unknown): boolean {
  if (a === b) return true;
  if (!isObject(a) || !isObject(b)) return false;
  const keys = Object.keys(a);
  return keys.length === Object.keys(b).length && keys.every((key) => sameData(a[key], b[key]));
}

/** For a small result whose inputs change each second: an equal one keeps its identity. */
export const STEADY = { memoizeOptions: { resultEqualityCheck: sameData } };
