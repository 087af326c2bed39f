import { join } from 'node:path';
import { normalizeCidr } from 'cidr-tools';
import { privateFile, RUN_FOLDER } from '../files';
import { readInterfaces, type Interface } from './links';
import type { ResolvConf } from './ResolvConf';
import type { Rules } from './Rules';
import { describe, isSameNetwork, restore, suppress, type SuppressedLink } from './suppressedLink';

/** Closes the way around the tunnel that the phone's links offer, with a journal against crashes. */
export class Suppression {
  private readonly journal = privateFile(join(RUN_FOLDER, 'suppressed.json'));
  private readonly held = new Map<string, SuppressedLink>();

  constructor(
    private readonly rules: Rules,
    private readonly resolvConf: ResolvConf,
  ) {}

  /** The router whose route we took from this link. */
  gatewayOf(link: Interface): string | null {
    const was = this.held.get(link.name);
    return was && isSameNetwork(was, link) ? was.gateway : null;
  }

  async set(names: string[]): Promise<void> {
    if (names.length === 0 && this.held.size === 0) return;
    const present = await readInterfaces();
    const links = present.filter(({ name }) => names.includes(name));

    for (const was of this.held.values()) {
      if (links.some((link) => isSameNetwork(was, link))) continue;
      await restore(
        was,
        present.find(({ name }) => name === was.name),
      );
      this.held.delete(was.name);
      await this.save();
    }

    const subnets = links.flatMap(({ addresses, ipv6 }) => [...addresses, ...ipv6]);
    await this.rules.setPhoneSubnets(subnets.map((subnet) => normalizeCidr(subnet)));
    for (const link of links) {
      const was = this.held.get(link.name) ?? (await describe(link));
      was.gateway ??= link.gateway;
      this.held.set(link.name, was);
      await this.save();
      await suppress(was, () => this.save());
    }
    await this.resolvConf.setPhoneLinks(links);
  }

  /** Gives back what a run that crashed had taken. */
  async cleanUp(): Promise<void> {
    const left: SuppressedLink[] = JSON.parse((await this.journal.read()) ?? '[]');
    for (const was of left) this.held.set(was.name, was);
    await this.set([]);
  }

  private save(): Promise<void> {
    if (this.held.size === 0) return this.journal.remove();
    return this.journal.write(JSON.stringify([...this.held.values()]));
  }
}
