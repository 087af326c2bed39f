import type { Group } from '../../types/device';
import type { EngineConfig } from '../../types/engine';
import { LANGUAGES, type GroupCredentials, type Language } from '../../types/records';
import type { Sharing, Transports } from '../../types/views';
import { shiftDay } from '../../utils/cycles';
import type { State } from '../reducer';
import { GROUP_ENTRY } from '../slices/secretsSlice';
import { selectConnectedComputers } from './computers';
import { memo, slice } from './memo';
import { selectCurrentCycle, selectToday } from './usage';

/** With no computer that could appear, a standby would only drain the battery. */
export function selectMode({ sharing, settings, computers }: State): EngineConfig['mode'] {
  if (sharing.on) return 'sharing';
  const isExpecting = settings.autoStart && computers.some(({ status }) => status === 'approved');
  return isExpecting ? 'standby' : 'off';
}

export const selectSharing = memo(
  [
    selectMode,
    (state) => state.engine.pausedBy,
    (state) => selectConnectedComputers(state).length > 0,
    selectToday,
    selectCurrentCycle,
  ],
  (mode, limit, hasComputers, today, cycle): Sharing => {
    if (mode !== 'sharing') return { state: 'stopped', standby: mode === 'standby', pause: null };
    if (!limit) return { state: hasComputers ? 'active' : 'waiting', standby: false, pause: null };
    const until = limit === 'daily' ? shiftDay(today, 1) : cycle.next;
    return { state: 'paused', standby: false, pause: { limit, until } };
  },
);

export const selectGroupCredentials = memo(
  [(state) => state.secrets[GROUP_ENTRY], (state) => state.device.info.hasWifiDirect],
  (entry, hasWifiDirect): GroupCredentials | null =>
    entry && hasWifiDirect ? JSON.parse(entry) : null,
);

function wifiDirectOf({ info, permissions, group }: State['device']): Transports['wifiDirect'] {
  if (!info.hasWifiDirect) return { state: 'unsupported' };
  if (permissions.nearby !== 'granted') {
    return { state: 'no_permission', blocked: permissions.nearby === 'blocked' };
  }
  return group.state === 'failed' ? group : { state: group.state };
}

function usbOf({ usb }: State['device']): Transports['usb'] {
  if (usb.sharingOn.length > 0) return { state: 'ready' };
  return { state: usb.cable ? 'cable' : 'unplugged' };
}

export const selectTransports = memo(
  [slice('device'), selectGroupCredentials],
  (device, group): Transports => ({ wifiDirect: wifiDirectOf(device), usb: usbOf(device), group }),
);

export const selectWantedGroup = memo(
  [
    (state) => selectMode(state) !== 'off' && state.device.permissions.nearby === 'granted',
    selectGroupCredentials,
    (state) => state.settings.band,
  ],
  (isWanted, credentials, band): Group | null =>
    isWanted && credentials ? { ...credentials, band } : null,
);

export function selectLanguage({ settings, device }: State): Language {
  const wanted = settings.language === 'system' ? device.info.locale : settings.language;
  return LANGUAGES.find((language) => language === wanted.split('-')[0]) ?? 'en';
}
