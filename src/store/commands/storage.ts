import { Failure } from '../../types/failure';
import { dayOf } from '../../utils/cycles';
import type { AsyncCommand } from '../command';
import { startupChanged } from '../slices/storageSlice';
import { checkPermissions } from './device';
import { tryKeychain } from './keychain';

/** Without its records the app would share with no limits, so it does not start at all. */
export const startUp =
  (): AsyncCommand =>
  async (dispatch, _, { saver, storage, clock, startListeners }) => {
    dispatch(startupChanged('loading'));
    try {
      await saver.open(storage, dayOf(clock.now()));
    } catch {
      dispatch(startupChanged('failed'));
      return;
    }
    await Promise.all([dispatch(tryKeychain()), dispatch(checkPermissions())]);
    startListeners();
    dispatch(startupChanged('ready'));
  };

export const retryStartup = (): AsyncCommand => async (dispatch, getState) => {
  if (getState().storage.startup === 'failed') await dispatch(startUp());
};

export const retrySave =
  (): AsyncCommand =>
  async (_, getState, { saver }) => {
    await saver.flush();
    if (getState().storage.saveFailed) throw new Failure('storage');
  };
