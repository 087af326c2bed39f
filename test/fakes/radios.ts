import type { Uplink, Usb, WifiDirect } from '../../src/services';
import type { Group, GroupFailure, GroupStatus, UsbStatus } from '../../src/types/device';
import { Listeners } from '../../src/utils/Listeners';

export class FakeUplink implements Uplink {
  private up = true;
  private readonly listeners = new Listeners<boolean>();
  readonly subscribe = this.listeners.add;

  isUp() {
    return this.up;
  }

  set(up: boolean) {
    this.up = up;
    this.listeners.emit(up);
  }
}

export class FakeUsb implements Usb {
  private current: UsbStatus = { cable: false, sharingOn: [] };
  private readonly listeners = new Listeners<UsbStatus>();
  readonly subscribe = this.listeners.add;

  status() {
    return this.current;
  }

  set({ cable, sharingOn }: UsbStatus) {
    this.current = { cable, sharingOn: [...sharingOn] };
    this.listeners.emit(this.current);
  }
}

export class FakeWifiDirect implements WifiDirect {
  /** The group that the app wants. */
  group: Group | null = null;
  /** What stands in the group's way. Clearing it takes effect at the next retry. */
  failure: GroupFailure | null = null;
  private readonly listeners = new Listeners<GroupStatus>();
  readonly subscribe = this.listeners.add;

  keep(group: Group | null) {
    this.group = group;
    this.report();
  }

  retry({ replaceOther }: { replaceOther: boolean }) {
    if (replaceOther && this.failure === 'other_group') this.failure = null;
    this.report();
  }

  /** Makes the group fail at once, or come back for null. */
  fail(cause: GroupFailure | null) {
    this.failure = cause;
    this.report();
  }

  private report() {
    if (!this.group) this.listeners.emit({ state: 'off' });
    else if (this.failure) this.listeners.emit({ state: 'failed', cause: this.failure });
    else this.listeners.emit({ state: 'ready', interfaceName: 'p2p0' });
  }
}
