import { existsSync } from 'node:fs';
import { createQueue } from '../../../src/utils/queue';
import { ipBatch, ipList, tryIpBatch, type Family } from '../tools';

/** The routing table that holds the tunnel's routes. */
export const TABLE = 47800;
/** The interface group of links whose default routes must not be used. */
export const SUPPRESSED_GROUP = 47800;

/**
 * The last places before the main table. VPNs put their rules earlier, whether they start before or
 * after us, so they see a program's traffic first and we carry what they send.
 */
const NAME_SERVER_PRIORITY = 32764;
const STEERING_PRIORITY = 32765;

/** In order: local networks and VPNs, the tunnel, then any default route but the phone's. */
const STEERING = [
  'lookup main suppress_prefixlength 0',
  `lookup ${TABLE}`,
  `lookup main suppress_ifgroup ${SUPPRESSED_GROUP}`,
  'unreachable',
];

// systemd-networkd deletes other programs' rules unless they are marked as the kernel's.
const placed = (priority: number) => `priority ${priority} protocol kernel`;

export const familyOf = (range: string): Family => (range.includes(':') ? '-6' : '-4');
export const families = (): Family[] => (existsSync('/proc/sys/net/ipv6') ? ['-4', '-6'] : ['-4']);

/** Our routing rules, which stand while there is a tunnel or a suppressed link. */
export class Rules {
  private readonly inTurn = createQueue();
  private readonly installed: Record<Family, string[]> = { '-4': [], '-6': [] };
  private hasTunnel = false;
  private phoneSubnets: string[] = [];

  setTunnel(stands: boolean): Promise<void> {
    this.hasTunnel = stands;
    return this.inEachFamily((family) => this.update(family));
  }

  /** The subnets of the suppressed links, where nothing may ask the phone's own name server. */
  setPhoneSubnets(subnets: string[]): Promise<void> {
    this.phoneSubnets = [...new Set(subnets)];
    return this.inEachFamily((family) => this.update(family));
  }

  /** Removes the rules of a run that crashed. */
  cleanUp(): Promise<void> {
    return this.inEachFamily(async (family) => {
      const rules = await ipList<{ priority: number; protocol: string }>('-d', family, 'rule');
      const commands = rules
        .filter(({ priority }) => [NAME_SERVER_PRIORITY, STEERING_PRIORITY].includes(priority))
        .filter(({ protocol }) => protocol === 'kernel')
        .map(({ priority }) => `rule delete ${placed(priority)}`);
      await ipBatch(commands, family);
    });
  }

  private wanted(family: Family): string[] {
    if (!this.hasTunnel && this.phoneSubnets.length === 0) return [];
    return [
      ...STEERING.map((rule) => `${placed(STEERING_PRIORITY)} ${rule}`),
      ...this.phoneSubnets
        .filter((subnet) => familyOf(subnet) === family)
        .map((subnet) => `${placed(NAME_SERVER_PRIORITY)} to ${subnet} dport 53 unreachable`),
    ];
  }

  private async update(family: Family) {
    const [had, wanted] = [this.installed[family], this.wanted(family)];
    const added = wanted.filter((rule) => !had.includes(rule));
    // Last first, so that `unreachable` never stands alone.
    const removed = had.filter((rule) => !wanted.includes(rule)).reverse();
    this.installed[family] = wanted;
    await tryIpBatch(
      removed.map((rule) => `rule delete ${rule}`),
      family,
    );
    await ipBatch(
      added.map((rule) => `rule add ${rule}`),
      family,
    );
  }

  private async inEachFamily(task: (family: Family) => Promise<void>) {
    await this.inTurn(() => Promise.all(families().map(task)));
  }
}
