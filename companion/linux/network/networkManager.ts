import { existsSync } from 'node:fs';
import type { NetworkPlan } from '../../core/platform';
import { runTool, tryTool } from '../tools';
import { ADAPTER } from './links';

const PROFILE_UUID = '746f776c-696e-4500-8000-000000000001';

/** Behind any working network, and ahead of one that NetworkManager found dead, which gains 20,000. */
export const LAST_RESORT_METRIC = 10000;

/** Null when it fails, as it does wherever NetworkManager is not running. */
export async function ask(...args: string[]): Promise<string | null> {
  return existsSync('/run/NetworkManager') ? tryTool('nmcli', args) : null;
}

function settingsFor({ ipv4, ipv6, gateway, dns }: NetworkPlan): string[] {
  return Object.entries({
    'ipv4.method': 'manual',
    'ipv4.addresses': ipv4,
    'ipv4.gateway': gateway,
    'ipv4.route-metric': String(LAST_RESORT_METRIC),
    'ipv4.dns': dns ?? '',
    // Behind a VPN's 50, and ahead of an ordinary network's 100.
    'ipv4.dns-priority': '75',
    'ipv6.method': ipv6 ? 'manual' : 'link-local',
    'ipv6.addresses': ipv6 ?? '',
  }).flat();
}

/**
 * Gives the adapter a profile, since the desktop believes only NetworkManager that it is online and
 * metered. False where it is not running, or is told to leave such devices alone.
 */
export async function manageAdapter(plan: NetworkPlan): Promise<boolean> {
  const profile = Object.entries({
    type: 'tun',
    ifname: ADAPTER,
    'connection.id': 'Towline',
    'connection.uuid': PROFILE_UUID,
    'connection.autoconnect': 'no',
    'connection.metered': 'yes',
    'tun.mode': 'tun',
    'tun.vnet-hdr': 'yes',
  }).flat();
  const added = await ask('connection', 'add', 'save', 'no', ...profile, ...settingsFor(plan));
  if (added === null) return false;
  if ((await ask('--wait', '20', 'connection', 'up', PROFILE_UUID)) !== null) return true;
  await deleteAdapterProfile();
  return false;
}

export async function updateAdapter(plan: NetworkPlan): Promise<void> {
  await runTool('nmcli', ['device', 'modify', ADAPTER, ...settingsFor(plan)]);
}

export async function deleteAdapterProfile(): Promise<void> {
  await ask('connection', 'delete', PROFILE_UUID);
}

/** Names the link's present activation, or is null where NetworkManager did not set the link up. */
export async function activationOf(link: string): Promise<string | null> {
  const answer = await ask(
    '--get-values',
    'GENERAL.STATE,GENERAL.CON-PATH',
    'device',
    'show',
    link,
  );
  const [state, path] = answer?.split('\n') ?? [];
  return path && !state.includes('externally') ? path : null;
}

/** Changes only the present activation, and never the saved profile. */
export async function ignoreRouterAndDns(link: string): Promise<boolean> {
  const settings = ['ipv4', 'ipv6'].flatMap((family) => [
    ...[`${family}.never-default`, 'yes'],
    ...[`${family}.ignore-auto-dns`, 'yes'],
  ]);
  return (await ask('device', 'modify', link, ...settings)) !== null;
}

export async function returnToProfile(link: string): Promise<void> {
  await ask('device', 'reapply', link);
}

/** The router in the link's DHCP lease, which is known even when it was given no route. */
export async function leasedRouter(link: string): Promise<string | null> {
  const options = await ask('--get-values', 'DHCP4.OPTION', 'device', 'show', link);
  return options?.match(/\brouters = ([\d.]+)/)?.[1] ?? null;
}
