import type { UnknownAction } from '@reduxjs/toolkit';
import { newGroupCredentials, newPrivateKey } from '../../utils/credentials';
import { failAs, type AsyncCommand, type Tools } from '../command';
import type { State } from '../reducer';
import { GROUP_ENTRY, IDENTITY_ENTRY, secretChanged } from '../slices/secretsSlice';

const put = ({ keystore }: Tools, id: string, secret: string | null) =>
  (secret === null ? keystore.delete(id) : keystore.set(id, secret)).catch(failAs('keychain'));

const writeSecret =
  (id: string, secret: string | null): AsyncCommand =>
  async (dispatch, _, tools) => {
    await put(tools, id, secret);
    dispatch(secretChanged({ id, secret }));
  };

/** Tells whether the entry exists. */
const readSecret =
  (id: string): AsyncCommand<boolean> =>
  async (dispatch, getState, { keystore }) => {
    const secret = getState().secrets[id] ?? (await keystore.get(id).catch(failAs('keychain')));
    dispatch(secretChanged({ id, secret }));
    return secret !== null;
  };

const createGroup = () => writeSecret(GROUP_ENTRY, JSON.stringify(newGroupCredentials()));

/** Secrets that were agreed under another key are of no use, so they go first. */
const createIdentity = (): AsyncCommand => async (dispatch, getState) => {
  for (const { id } of getState().computers) await dispatch(writeSecret(id, null));
  await dispatch(writeSecret(IDENTITY_ENTRY, newPrivateKey()));
};

/** Reads the entries that are still unread. Only one that is truly absent is made anew. */
export const openKeychain =
  (): AsyncCommand =>
  (dispatch, getState, { withKeychain }) =>
    withKeychain(async () => {
      if (!(await dispatch(readSecret(IDENTITY_ENTRY)))) await dispatch(createIdentity());
      // A computer whose entry is unreadable shows as needing to pair, and the others still work.
      await Promise.allSettled(getState().computers.map(({ id }) => dispatch(readSecret(id))));
      if (!(await dispatch(readSecret(GROUP_ENTRY)))) await dispatch(createGroup());
    });

/** For callers with nobody to tell: while the keychain refuses, a notice says so. */
export const tryKeychain = (): AsyncCommand => async (dispatch) => {
  await Promise.allSettled([dispatch(openKeychain())]);
};

export const renewGroup =
  (): AsyncCommand =>
  (dispatch, _, { withKeychain }) =>
    withKeychain(() => dispatch(createGroup()));

/** The way out when the phone's key can no longer be read. Every computer has to pair again. */
export const renewIdentity =
  (): AsyncCommand =>
  (dispatch, _, { withKeychain }) =>
    withKeychain(async () => {
      await dispatch(createIdentity());
      await dispatch(createGroup());
    });

/** Changes a computer's secret and then its record. If the record fails, the secret is put back. */
export const commitWithSecret =
  (id: string, secret: string | null, plan: (state: State) => UnknownAction): AsyncCommand =>
  (dispatch, getState, tools) =>
    tools.withKeychain(async () => {
      await put(tools, id, secret);
      try {
        await tools.saver.commit(plan);
      } catch (error) {
        await put(tools, id, getState().secrets[id] ?? null);
        throw error;
      }
      dispatch(secretChanged({ id, secret }));
    });
