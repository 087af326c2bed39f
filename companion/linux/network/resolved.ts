/** systemd-resolved, for links that NetworkManager does not look after. */
import { existsSync } from 'node:fs';
import { runTool, tryTool } from '../tools';
import { ADAPTER, readInterfaces } from './links';

const EVERY_NAME = '~.';

/** Null unless resolved runs. Asking it without this check would start it. */
async function ask(...args: string[]): Promise<string | null> {
  return existsSync('/run/systemd/resolve/io.systemd.Resolve') ? tryTool('resolvectl', args) : null;
}

/** Sends every lookup to the tunnel's server, or none. The settings vanish with the adapter. */
export async function setAdapterServer(server: string | null): Promise<void> {
  const domains = await ask('domain');
  if (domains === null) return;
  if (!server) return void (await runTool('resolvectl', ['revert', ADAPTER]));

  // Two links that claim every name are both asked, which would leak a VPN's lookups.
  const claims = domains.split('\n').filter((line) => line.split(' ').includes(EVERY_NAME));
  const vpnClaims = (await readInterfaces()).some(
    ({ name, isTunnel }) => isTunnel && claims.some((line) => line.includes(`(${name})`)),
  );
  const settings = {
    dns: server,
    domain: vpnClaims ? '' : EVERY_NAME,
    'default-route': 'yes',
    dnsovertls: 'no',
  };
  await Promise.all(
    Object.entries(settings).map(([name, value]) => runTool('resolvectl', [name, ADAPTER, value])),
  );
}

/** Whether ordinary lookups go to this link's servers. */
export async function isAsking(link: string): Promise<boolean> {
  return (await ask('default-route', link))?.endsWith('yes') ?? false;
}

export async function setAsking(link: string, asks: boolean): Promise<void> {
  await ask('default-route', link, asks ? 'yes' : 'no');
}
