import type { Clock, Engine, Services } from '../../src/services';
import type { DeviceInfo } from '../../src/types/device';
import { FakeBackground, FakeNotifications, FakePermissions, FakeSystem } from './android';
import { ManualClock } from './clock';
import { ScriptedEngine } from './engine';
import { FakeUplink, FakeUsb, FakeWifiDirect } from './radios';
import { FakeKeystore, FakeStorage, type Entries } from './stores';

export { keyFor } from './engine';
export { ManualClock, ScriptedEngine, type Entries };

export interface FakeOptions<SomeEngine, SomeClock> {
  engine?: SomeEngine;
  clock?: SomeClock;
  info?: Partial<DeviceInfo>;
  /** What storage and keychain hold at first. */
  storage?: Entries;
  keystore?: Entries;
}

/** A phone on which everything works and is granted, with a scripted engine and a manual clock. */
export function createFakeServices<
  SomeEngine extends Engine = ScriptedEngine,
  SomeClock extends Clock = ManualClock,
>(options: FakeOptions<SomeEngine, SomeClock> = {}) {
  return {
    engine: (options.engine ?? new ScriptedEngine()) as SomeEngine,
    clock: (options.clock ?? new ManualClock()) as SomeClock,
    storage: new FakeStorage(options.storage),
    keystore: new FakeKeystore(options.keystore),
    uplink: new FakeUplink(),
    wifiDirect: new FakeWifiDirect(),
    usb: new FakeUsb(),
    permissions: new FakePermissions(),
    notifications: new FakeNotifications(),
    background: new FakeBackground(),
    system: new FakeSystem(options.info),
  } satisfies Services;
}

export type FakeServices<
  SomeEngine extends Engine = ScriptedEngine,
  SomeClock extends Clock = ManualClock,
> = ReturnType<typeof createFakeServices<SomeEngine, SomeClock>>;
