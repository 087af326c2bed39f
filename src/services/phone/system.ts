import notifee from '@notifee/react-native';
import { AppState, Linking } from 'react-native';
import type { System } from '..';
import type { SettingsPage } from '../../types/device';
import NativeDevice from '../native/NativeDevice';
import { nearbyIsLocation } from './permissions';

/** Makers leave some pages out, but each has a page for networks as a whole. */
const open = (page: string) => () =>
  Linking.sendIntent(`android.settings.${page}`).catch(() =>
    Linking.sendIntent('android.settings.WIRELESS_SETTINGS'),
  );

const PAGES: Record<SettingsPage, () => Promise<void>> = {
  app: () => Linking.openSettings(),
  notifications: () => notifee.openNotificationSettings(),
  mobile_data: open('panel.action.INTERNET_CONNECTIVITY'),
  wifi: open('WIFI_SETTINGS'),
  location: open('LOCATION_SOURCE_SETTINGS'),
  tethering: open('TETHER_SETTINGS'),
  vpn: open('VPN_SETTINGS'),
};

export const createSystem = (apiLevel: number): System => ({
  info: { ...NativeDevice.describe(), nearbyIsLocation: nearbyIsLocation(apiLevel) },
  openSettings: (page) => PAGES[page](),
  copy: (text) => NativeDevice.copy(text),
  share: (fileName, text) => NativeDevice.share(fileName, text),
  onForeground(listener) {
    const subscription = AppState.addEventListener(
      'change',
      (state) => state === 'active' && listener(),
    );
    return () => subscription.remove();
  },
});
