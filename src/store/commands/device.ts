import type { Grant, Permission, SettingsPage } from '../../types/device';
import { failAs, type AsyncCommand, type Command } from '../command';
import { deviceChanged } from '../slices/deviceSlice';

/** If Android gives no answer, what was last known stands. */
export const checkPermissions =
  (): AsyncCommand =>
  async (dispatch, getState, { permissions }) => {
    const grants = await permissions.check().catch(() => getState().device.permissions);
    dispatch(deviceChanged({ permissions: grants }));
  };

export const requestPermission =
  (permission: Permission): AsyncCommand<Grant> =>
  async (dispatch, getState, { permissions }) => {
    const grant = await permissions.request(permission).catch(failAs('system'));
    const known = getState().device.permissions;
    dispatch(deviceChanged({ permissions: { ...known, [permission]: grant } }));
    return grant;
  };

export const openSettings =
  (page: SettingsPage): AsyncCommand =>
  (_, __, { system }) =>
    system.openSettings(page).catch(failAs('system'));

/** Asks again, and leads to the system's settings once Android has stopped asking. */
export const fixPermission =
  (permission: Permission): AsyncCommand =>
  async (dispatch) => {
    if ((await dispatch(requestPermission(permission))) !== 'blocked') return;
    await dispatch(openSettings(permission === 'notifications' ? 'notifications' : 'app'));
  };

export const copyText =
  (text: string): AsyncCommand =>
  (_, __, { system }) =>
    system.copy(text).catch(failAs('system'));

export const retryGroup =
  (options: { replaceOther: boolean }): Command =>
  (_, __, { wifiDirect }) =>
    wifiDirect.retry(options);
