import { isDeepStrictEqual } from 'node:util';
import * as z from 'zod/mini';
import type { PrivateFile } from '../../core/platform';
import type { Api } from '../api';
import { DNS_PORT, Firewall, type Rule } from './Firewall';
import { type Interface, listInterfaces } from './interfaces';
import { changeInterface, FAMILIES, readInterface } from './ipHelper';

const DHCP_PORT = 67;

const recordSchema = z.object({
  version: z.literal(1),
  changed: z.array(
    z.object({ luid: z.string().check(z.regex(/^\d+$/)), family: z.literal(FAMILIES) }),
  ),
});
type Changed = z.infer<typeof recordSchema>['changed'];

/** Leaves a phone's link only what reaches the phone itself and keeps the link up. */
function fence({ luid: via, addresses }: Interface): Rule[] {
  const local = [...addresses, 'fe80::/10', 'ff02::/16'];
  return [
    { action: 'block', via, port: DNS_PORT },
    { action: 'permit', via, to: '255.255.255.255/32', port: DHCP_PORT },
    ...local.map((to): Rule => ({ action: 'permit', via, to })),
    { action: 'block', via },
  ];
}

const without = (all: Changed, some: Changed) =>
  all.filter((one) => !some.some((other) => isDeepStrictEqual(one, other)));

/**
 * Closes the way around the tunnel that a phone's link offers. Filters stop its DNS and whatever
 * is bound to it. Disabling its default routes steers the rest elsewhere; that outlives a crash,
 * so it is written down first.
 */
export class Suppression {
  private readonly firewall: Firewall;

  constructor(
    private readonly api: Api,
    private readonly record: PrivateFile,
  ) {
    this.firewall = new Firewall(api);
  }

  async set(names: string[]): Promise<void> {
    const { api } = this;
    const interfaces = names.length > 0 ? await listInterfaces(api) : [];
    const links = interfaces.filter(({ name }) => names.includes(name));
    this.firewall.set(links.flatMap(fence));

    // A Wi-Fi Direct group leads nowhere, so its route matters only where it could hide another
    // network's. Otherwise the radio is left alone, and a crash cannot spoil its next network.
    const hasOwnNetwork = interfaces.some(
      (other) => other.gateway && !links.includes(other) && !['ours', 'vpn'].includes(other.kind),
    );
    const wanted = links
      .filter(({ kind }) => kind !== 'wifi' || hasOwnNetwork)
      .flatMap(({ luid }) => FAMILIES.map((family) => ({ luid, family })));
    const toDisable = wanted.filter(
      ({ luid, family }) => readInterface(api, luid, family)?.DisableDefaultRoutes === 0,
    );

    const changed = [...without(await this.read(), toDisable), ...toDisable];
    if (toDisable.length > 0) await this.write(changed);
    this.switchDefaultRoutes(toDisable, 'off');
    // An unplugged interface stays on record, and is restored when it is next seen.
    const restored = this.switchDefaultRoutes(without(changed, wanted), 'on');
    if (restored.length > 0) await this.write(without(changed, restored));
  }

  /** Gives those that were present. */
  private switchDefaultRoutes(entries: Changed, state: 'on' | 'off'): Changed {
    const setting = { DisableDefaultRoutes: Number(state === 'off') };
    return entries.filter(({ luid, family }) => changeInterface(this.api, luid, family, setting));
  }

  private async read(): Promise<Changed> {
    const text = await this.record.read();
    try {
      return text ? recordSchema.parse(JSON.parse(text)).changed : [];
    } catch {
      // A damaged record names nothing to restore, and must not keep the computer offline.
      return [];
    }
  }

  private write(changed: Changed): Promise<void> {
    if (changed.length === 0) return this.record.remove();
    return this.record.write(JSON.stringify({ version: 1, changed }));
  }
}
