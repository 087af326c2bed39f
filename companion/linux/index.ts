import { join } from 'node:path';
import type { Adapter, NetworkLink, Platform } from '../core/platform';
import { openBrowser } from './desktop/browser';
import { elevate } from './desktop/elevate';
import { systemdService } from './desktop/service';
import { runAsUser } from './desktop/user';
import { lockInstance, privateFile, RUN_FOLDER, STATE_FOLDER } from './files';
import { joinGroup } from './network/joinGroup';
import { ADAPTER, readInterfaces, type Interface } from './network/links';
import { Monitor } from './network/Monitor';
import { deleteAdapterProfile, leasedRouter } from './network/networkManager';
import { ResolvConf } from './network/ResolvConf';
import { Rules } from './network/Rules';
import { Suppression } from './network/Suppression';
import { TunnelSetup } from './network/TunnelSetup';
import { openTun } from './packets/tun';
import { dial } from './packets/wire';

export function createLinuxPlatform(): Platform {
  const monitor = new Monitor();
  const rules = new Rules();
  const resolvConf = new ResolvConf();
  const suppression = new Suppression(rules, resolvConf);

  async function withGateway(link: Interface): Promise<NetworkLink> {
    const { name, kind, addresses } = link;
    const known = link.gateway ?? suppression.gatewayOf(link);
    const gateway = known ?? (kind === 'other' ? null : await leasedRouter(name));
    return { name, kind, addresses, gateway };
  }

  async function openAdapter(): Promise<Adapter> {
    let mtu = Infinity;
    const tun = openTun(ADAPTER, () => mtu);
    const setup = new TunnelSetup(monitor, rules, resolvConf);
    return {
      ...tun,
      apply(plan, change) {
        mtu = plan.mtu;
        return setup.apply(plan, change);
      },
      close: () => setup.close().finally(tun.close),
    };
  }

  return {
    os: 'linux',
    network: {
      links: async () => Promise.all((await readInterfaces()).map(withGateway)),
      onChange: (listener) => monitor.watch('others', listener),
      suppress: (links) => suppression.set(links),
      dial,
      joinGroup,
    },
    service: systemdService,
    keyFile: privateFile(join(STATE_FOLDER, 'keys.json')),
    instanceFile: privateFile(join(RUN_FOLDER, 'instance.json')),
    lockInstance,
    openAdapter,
    async cleanUp() {
      await Promise.all([rules.cleanUp(), deleteAdapterProfile(), suppression.cleanUp()]);
      await resolvConf.update();
    },
    hasRights: () => process.getuid!() === 0,
    elevate,
    openBrowser,
    runAsUser,
  };
}
