import type { Unsubscribe, Uplink, Usb } from '..';
import type { UsbStatus } from '../../types/device';
import { Listeners } from '../../utils/Listeners';
import type { RadioFacts, Spec } from '../native/NativeRadios';

const USB_INTERFACE = /^(rndis|ncm|usb)\d/;

/** Android may let mobile data rest behind Wi-Fi, so its absence counts only once it is asked for. */
const hasUplink = ({ mobileNetwork, mobileHeld, mobileDataOn, wifiOn }: RadioFacts) =>
  mobileNetwork || (!mobileHeld && mobileDataOn && wifiOn);

function usbOf({ cable, tethered }: RadioFacts): UsbStatus {
  const sharingOn = tethered.filter((name) => USB_INTERFACE.test(name));
  return { cable: cable || sharingOn.length > 0, sharingOn };
}

/** Turns Android's facts about radios and cable into what the app asks. */
export class Radios {
  facts: RadioFacts;
  private readonly changes = new Listeners<void>();
  readonly onChange = this.changes.add;

  readonly uplink: Uplink = {
    isUp: () => hasUplink(this.facts),
    subscribe: (listener) => this.watch(hasUplink, listener),
  };

  readonly usb: Usb = {
    status: () => usbOf(this.facts),
    subscribe: (listener) => this.watch(usbOf, listener),
  };

  constructor(native: Spec) {
    native.onChange(() => {
      this.facts = native.read();
      this.changes.emit();
    });
    this.facts = native.read();
  }

  /** Calls `listener` whenever what `pick` finds has changed. */
  watch<Value>(pick: (facts: RadioFacts) => Value, listener: (value: Value) => void): Unsubscribe {
    let last = JSON.stringify(pick(this.facts));
    return this.onChange(() => {
      const [before, value] = [last, pick(this.facts)];
      last = JSON.stringify(value);
      if (last !== before) listener(value);
    });
  }
}
