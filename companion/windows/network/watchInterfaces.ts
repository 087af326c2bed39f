import { setTimeout as sleep } from 'node:timers/promises';
import type { Unsubscribe } from '../../core/platform';
import type { Api } from '../api';
import { AF_UNSPEC } from '../api/ipHelper';
import { WAIT_OBJECT_0 } from '../api/system';
import { check } from '../calls';
import { type Interface, listInterfaces } from './interfaces';

const GLANCE_MS = 250;
const RETRY_MS = 2000;

/**
 * Gives `listener` the interfaces now, and whenever they may have changed. Calls never overlap,
 * and one that fails is repeated.
 */
export function watchInterfaces(
  api: Api,
  listener: (interfaces: Interface[]) => void | Promise<void>,
): Unsubscribe {
  // Windows calls back on threads of its own, which would deadlock with JavaScript on cancelling
  // or exit. So the callback is SetEvent itself, whose one argument is the context.
  const changed = api.CreateEventW(null, 0, 1, null);
  const setEvent = api.GetProcAddress(api.GetModuleHandleW('kernel32.dll'), 'SetEvent');
  const sources = [
    api.NotifyIpInterfaceChange,
    api.NotifyUnicastIpAddressChange,
    api.NotifyRouteChange2,
  ];
  const watches = sources.map((notify) => {
    const watch = [null];
    check(api, 'network_failed', notify(AF_UNSPEC, setEvent, changed, 0, watch));
    return watch[0];
  });
  let watching = true;

  async function follow() {
    while (watching) {
      try {
        if (api.WaitForSingleObject(changed, 0) === WAIT_OBJECT_0) {
          const interfaces = await listInterfaces(api);
          if (watching) await listener(interfaces);
        }
        await sleep(GLANCE_MS, null, { ref: false });
      } catch {
        api.SetEvent(changed);
        await sleep(RETRY_MS, null, { ref: false });
      }
    }
    for (const watch of watches) api.CancelMibChangeNotify2(watch);
    api.CloseHandle(changed);
  }

  void follow();
  return () => {
    watching = false;
  };
}
