import notifee, { AuthorizationStatus } from '@notifee/react-native';
import { PermissionsAndroid, type Permission as AndroidPermission } from 'react-native';
import type { Permissions } from '..';
import type { Grant } from '../../types/device';
import NativeDevice from '../native/NativeDevice';

const ANDROID_13 = 33;
const GRANTS = { granted: 'granted', denied: 'denied', never_ask_again: 'blocked' } as const;

export const nearbyIsLocation = (apiLevel: number) => apiLevel < ANDROID_13;

const grantIf = (granted: boolean): Grant => (granted ? 'granted' : 'denied');

/** The first permission decides. */
async function ask(...permissions: AndroidPermission[]): Promise<Grant> {
  return GRANTS[(await PermissionsAndroid.requestMultiple(permissions))[permissions[0]]];
}

async function mayNotify() {
  return (
    (await notifee.getNotificationSettings()).authorizationStatus === AuthorizationStatus.AUTHORIZED
  );
}

export function createPermissions(apiLevel: number): Permissions {
  // Android 12 ignores a request for the precise location that comes without the coarse one.
  const nearby: AndroidPermission[] = nearbyIsLocation(apiLevel)
    ? ['android.permission.ACCESS_FINE_LOCATION', 'android.permission.ACCESS_COARSE_LOCATION']
    : ['android.permission.NEARBY_WIFI_DEVICES'];

  return {
    check: async () => ({
      nearby: grantIf(await PermissionsAndroid.check(nearby[0])),
      notifications: grantIf(await mayNotify()),
      battery: grantIf(NativeDevice.isBatteryExempt()),
    }),

    async request(permission) {
      switch (permission) {
        case 'nearby':
          return ask(...nearby);
        case 'notifications':
          if (apiLevel >= ANDROID_13) return ask('android.permission.POST_NOTIFICATIONS');
          // Earlier versions have no question for it, only a switch in the settings.
          return (await mayNotify()) ? 'granted' : 'blocked';
        case 'battery':
          // The answer shows at the check that follows the owner's return to the app.
          await NativeDevice.askBatteryExemption();
          return grantIf(NativeDevice.isBatteryExempt());
      }
    },
  };
}
