import { Platform } from 'react-native';
import type { Engine, Services } from '..';
import NativeEngine from '../native/NativeEngine';
import NativeGroup from '../native/NativeGroup';
import NativeRadios from '../native/NativeRadios';
import { systemClock } from '../systemClock';
import { createBackground } from './background';
import { GroupKeeper } from './GroupKeeper';
import { notifications } from './notifications';
import { createPermissions, nearbyIsLocation } from './permissions';
import { Radios } from './Radios';
import { keystore, storage } from './stores';
import { createSystem } from './system';

const engine: Engine = {
  send: (command) => NativeEngine.send(JSON.stringify(command)),
  subscribe(listener) {
    const subscription = NativeEngine.onEvent((json) => listener(JSON.parse(json)));
    return () => subscription.remove();
  },
};

export function createPhoneServices(): Services {
  const apiLevel = Number(Platform.Version);
  const radios = new Radios(NativeRadios);
  return {
    engine,
    keystore,
    storage,
    notifications,
    uplink: radios.uplink,
    usb: radios.usb,
    wifiDirect: new GroupKeeper(NativeGroup, radios, systemClock, nearbyIsLocation(apiLevel)),
    permissions: createPermissions(apiLevel),
    background: createBackground(),
    system: createSystem(apiLevel),
    clock: systemClock,
  };
}
