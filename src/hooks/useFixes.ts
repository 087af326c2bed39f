import { useTranslation } from 'react-i18next';
import { useDeviceInfo, useFixPermission, useOpenSettings } from '.';
import type { Permission, SettingsPage } from '../types/device';
import { useAction } from './useAction';

/** Labelled ways into Android's settings and permission dialogs. */
export function useFixes() {
  const { t } = useTranslation();
  const { nearbyIsLocation } = useDeviceInfo();
  const openSettings = useAction(useOpenSettings());
  const fixPermission = useAction(useFixPermission());

  /** Calls a permission what this version of Android calls it. */
  const wordsFor = (permission: Permission) => {
    const name = permission === 'nearby' && nearbyIsLocation ? 'location' : permission;
    return t(`permissions.${name}`, { returnObjects: true });
  };

  return {
    wordsFor,
    open: (page: SettingsPage) => ({ label: t(`open.${page}`), onPress: () => openSettings(page) }),
    allow: (permission: Permission) => ({
      label: wordsFor(permission).allow,
      onPress: () => fixPermission(permission),
    }),
  };
}
