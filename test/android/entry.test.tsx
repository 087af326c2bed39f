/** The real index.js and phone services, with only the native modules replaced. */
import { beforeAll, describe, expect, jest, test } from '@jest/globals';
import notifee, { EventType } from '@notifee/react-native';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native/pure';
import { AppRegistry, Linking, PermissionsAndroid, Platform } from 'react-native';
import * as Keychain from 'react-native-keychain';
import NativeDevice from '../../src/services/native/NativeDevice';
import NativeEngine from '../../src/services/native/NativeEngine';
import NativeGroup from '../../src/services/native/NativeGroup';
import NativeService from '../../src/services/native/NativeService';
import { notifications } from '../../src/services/phone/notifications';
import { createPermissions } from '../../src/services/phone/permissions';
import { keystore, storage } from '../../src/services/phone/stores';
import { createSystem } from '../../src/services/phone/system';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@notifee/react-native', () => jest.requireActual('@notifee/react-native/jest-mock'));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest'),
);
jest.mock('react-native-keychain', () => ({
  STORAGE_TYPE: { AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth' },
  getGenericPassword: jest.fn(async () => false),
  setGenericPassword: jest.fn(async () => ({})),
}));
jest.mock('../../src/services/native/NativeEngine', () => ({
  send: jest.fn(),
  onEvent: jest.fn(),
}));
jest.mock('../../src/services/native/NativeRadios', () => ({
  read: () => ({ wifiOn: true, cable: false, tethered: [], mobileNetwork: true }),
  onChange: jest.fn(),
}));
jest.mock('../../src/services/native/NativeGroup', () => {
  let group = null;
  return {
    describe: async () => group,
    create: async (name, passphrase) =>
      (group = { name, passphrase, isOwner: true, interfaceName: 'p2p-wlan0-3' }),
    remove: async () => (group = null),
    release: jest.fn(),
  };
});
jest.mock('../../src/services/native/NativeService', () => ({
  follow: jest.fn(),
  end: jest.fn(),
  takeRequest: jest.fn(),
  onRequest: jest.fn(),
}));
jest.mock('../../src/services/native/NativeDevice', () => ({
  describe: () => ({ name: 'Pixel', locale: 'en-GB', hasWifiDirect: true }),
  isBatteryExempt: () => false,
  askBatteryExemption: jest.fn(),
}));

const lastArgumentOf = (mock) => mock.mock.lastCall[0];
const eventually = (check) => waitFor(check, { timeout: 60_000 });
const answerWith = (answer) =>
  jest
    .spyOn(PermissionsAndroid, 'requestMultiple')
    .mockImplementation(async (names) => Object.fromEntries(names.map((name) => [name, answer])));

describe('the phone’s entry', () => {
  const config = () =>
    NativeEngine.send.mock.calls
      .map(([json]) => JSON.parse(json))
      .findLast(({ type }) => type === 'config').config;

  async function tap(name) {
    const button = await eventually(() => screen.getByRole('button', { name }));
    await act(async () => fireEvent.press(button));
  }

  beforeAll(() => {
    jest.useFakeTimers();
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(34);
    jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(true);
    for (const method of ['registerComponent', 'registerHeadlessTask'])
      jest.spyOn(AppRegistry, method);
    NativeService.takeRequest.mockReturnValueOnce('start');
    jest.requireActual('../../index.js');
  }, 600_000);

  test('resumes sharing with no screen when Android restarts the service', async () => {
    await eventually(() => expect(NativeEngine.send).toHaveBeenCalledWith('{"type":"sync"}'));
    for (const [listener] of NativeEngine.onEvent.mock.calls)
      listener('{"type":"ready","run":"first"}');
    await eventually(() =>
      expect(config()).toMatchObject({
        mode: 'sharing',
        phoneName: 'Pixel',
        interfaces: [{ name: 'p2p-wlan0-3' }],
      }),
    );

    expect(AppRegistry.registerHeadlessTask).toHaveBeenCalledWith('Sharing', expect.any(Function));
    expect(NativeService.follow.mock.calls).toEqual([
      [{ sharing: true, startAfterBoot: false, holdWakeLocks: false, keepScreenOn: false }],
    ]);
    expect(NativeService.end).not.toHaveBeenCalled();
    expect(lastArgumentOf(notifee.displayNotification)).toMatchObject({
      id: 'sharing',
      title: 'Waiting for a computer',
      android: { ongoing: true, actions: [{ title: 'Stop' }] },
    });
  });

  test('stops from the notification', async () => {
    await lastArgumentOf(notifee.onBackgroundEvent)({
      type: EventType.ACTION_PRESS,
      detail: { pressAction: { id: 'stop' } },
    });
    await eventually(() => expect(NativeGroup.release).toHaveBeenCalled());
    expect([
      config().mode,
      await NativeGroup.describe(),
      NativeService.end.mock.calls.length,
    ]).toEqual(['off', null, 1]);
  });

  test('shows onboarding and Home, and follows the tile', async () => {
    answerWith('granted');
    const Root = AppRegistry.registerComponent.mock.calls.find(([name]) => name === 'Towline')[1]();
    render(<Root />);
    for (const label of ['Get started', 'I understand', 'Continue', 'Finish']) await tap(label);
    await eventually(() => screen.getByText('Stopped'));
    expect(await storage.get('towline.settings')).toContain('"onboarded":true');

    NativeService.takeRequest.mockReturnValueOnce('start');
    act(lastArgumentOf(NativeService.onRequest));
    await tap('Show QR code');
    await eventually(() => screen.getByText('Wi-Fi Direct network'));
    screen.unmount();
  });
});

test.each([
  [29, ['ACCESS_FINE_LOCATION', 'ACCESS_COARSE_LOCATION']],
  [32, ['ACCESS_FINE_LOCATION', 'ACCESS_COARSE_LOCATION']],
  [33, ['NEARBY_WIFI_DEVICES', 'POST_NOTIFICATIONS']],
])('API %i is asked for %j', async (apiLevel, names) => {
  const asks = answerWith('never_ask_again').mockClear();
  notifee.getNotificationSettings.mockResolvedValue({ authorizationStatus: 0 });
  const { request } = createPermissions(apiLevel);
  expect([
    await request('nearby'),
    await request('notifications'),
    await request('battery'),
  ]).toEqual(['blocked', 'blocked', 'denied']);
  expect(asks.mock.calls.flat(2)).toEqual(names.map((name) => `android.permission.${name}`));
  expect(NativeDevice.askBatteryExemption).toHaveBeenCalled();
});

test('secrets stay readable while the phone is locked, and a refusal is an error', async () => {
  Keychain.setGenericPassword.mockResolvedValueOnce(false);
  await expect(keystore.set('laptop', 'secret')).rejects.toThrow();
  expect(Keychain.setGenericPassword).toHaveBeenLastCalledWith('laptop', 'secret', {
    service: 'towline.laptop',
    storage: 'KeystoreAESGCM_NoAuth',
  });
});

test('a computer’s name stays text in a notification', async () => {
  await notifications.warn('laptop', { channel: 'Limits', title: '<b>R&D', body: 'Paused' });
  expect(lastArgumentOf(notifee.displayNotification).title).toBe('&#60;b&#62;R&#38;D');
});

test('a settings page that the phone lacks gives way to the network settings', async () => {
  Linking.sendIntent.mockRejectedValueOnce(new Error('No such page'));
  await createSystem(34).openSettings('tethering');
  expect(Linking.sendIntent.mock.calls.flat()).toEqual([
    'android.settings.TETHER_SETTINGS',
    'android.settings.WIRELESS_SETTINGS',
  ]);
});
