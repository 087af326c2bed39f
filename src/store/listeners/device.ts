import { checkPermissions } from '../commands/device';
import { tryKeychain } from '../commands/keychain';
import { selectWantedGroup } from '../selectors/sharing';
import { deviceChanged } from '../slices/deviceSlice';
import type { Scope } from './scope';

export function listenToDevice({ dispatch, getState, tools, own, watch }: Scope) {
  const { uplink, usb, wifiDirect, system } = tools;

  own(uplink.subscribe((up) => dispatch(deviceChanged({ uplink: up }))));
  own(usb.subscribe((status) => dispatch(deviceChanged({ usb: status }))));
  own(wifiDirect.subscribe((group) => dispatch(deviceChanged({ group }))));
  dispatch(deviceChanged({ uplink: uplink.isUp(), usb: usb.status() }));

  watch(selectWantedGroup, (group) => wifiDirect.keep(group));

  // The owner may be back from putting something right in the system's settings.
  own(
    system.onForeground(() => {
      void dispatch(checkPermissions());
      void dispatch(tryKeychain());
      if (getState().device.group.state === 'failed') wifiDirect.retry({ replaceOther: false });
    }),
  );
}
