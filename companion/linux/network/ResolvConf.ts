import { constants, watch, type FSWatcher } from 'node:fs';
import { open, realpath } from 'node:fs/promises';
import { isIP } from 'node:net';
import { basename, dirname } from 'node:path';
import { containsCidr } from 'cidr-tools';
import { createQueue } from '../../../src/utils/queue';
import { CompanionError } from '../../core/errors';
import { readIfThere } from '../files';
import { ipList } from '../tools';
import { gather } from './gather';
import { readInterfaces, type Interface } from './links';
import { adding, hiding, serversIn, withoutEdits } from './resolvConfText';

const PATH = '/etc/resolv.conf';
const RESOLVED_STUB = '127.0.0.53';

function liesOn(link: Interface, server: string): boolean {
  const [address, zone] = server.split('%');
  if (zone) return zone === link.name;
  const subnets = isIP(address) === 4 ? link.addresses : link.ipv6;
  return isIP(address) !== 0 && subnets.some((subnet) => containsCidr(subnet, address));
}

async function reachedThroughVpn(servers: string[]): Promise<string[]> {
  const tunnels = (await readInterfaces()).filter(({ isTunnel }) => isTunnel);
  if (tunnels.length === 0) return [];
  const routes = await Promise.all(
    servers.map((server) => ipList<{ dev: string }>('route', 'get', server)),
  );
  return servers.filter((_, at) => tunnels.some(({ name }) => name === routes[at][0]?.dev));
}

/** In place, since the file may be a link or a mount, and never empty on the way. */
async function overwrite(text: string) {
  const file = await open(PATH, constants.O_WRONLY | constants.O_CREAT, 0o644);
  try {
    await file.writeFile(text);
    await file.truncate(Buffer.byteLength(text));
  } finally {
    await file.close();
  }
}

/** Keeps resolv.conf as we need it, also when a DHCP client writes it anew. */
export class ResolvConf {
  private readonly inTurn = createQueue();
  // A failure here has no one to tell. The next change of plan reports it.
  private readonly rewritten = gather(() => this.update().catch(() => {}));
  private watchers: FSWatcher[] = [];
  private tunnelServer: string | null = null;
  private phoneLinks: Interface[] = [];

  /** Makes this the only server, unless a VPN brings its own. */
  setTunnelServer(server: string | null): Promise<void> {
    this.tunnelServer = server;
    return this.update();
  }

  /** Hides the servers that lie on these links. */
  setPhoneLinks(links: Interface[]): Promise<void> {
    this.phoneLinks = links;
    return this.update();
  }

  /** With nothing set, this takes out the edits of a run that crashed. */
  update(): Promise<void> {
    return this.inTurn(async () => {
      try {
        await this.watchForRewrites();
        const text = (await readIfThere(PATH)) ?? '';
        const wanted = await this.edit(withoutEdits(text));
        // Whoever wrote the file in the meantime has caused another update.
        const isCurrent = text === ((await readIfThere(PATH)) ?? '');
        if (wanted !== text && isCurrent) await overwrite(wanted);
      } catch (error) {
        throw new CompanionError('network_failed', (error as Error).message);
      }
    });
  }

  private async edit(text: string): Promise<string> {
    const { tunnelServer, phoneLinks } = this;
    const servers = serversIn(text);
    if (servers.includes(RESOLVED_STUB)) return text;
    if (!tunnelServer)
      return hiding(text, (server) => phoneLinks.some((link) => liesOn(link, server)));
    const ofVpn = await reachedThroughVpn(servers);
    const rest = hiding(text, (server) => !ofVpn.includes(server));
    return ofVpn.length > 0 ? rest : adding(rest, tunnelServer);
  }

  private async watchForRewrites() {
    const isNeeded = this.tunnelServer !== null || this.phoneLinks.length > 0;
    const paths = isNeeded ? new Set([PATH, await realpath(PATH).catch(() => PATH)]) : [];
    const stale = this.watchers;
    this.watchers = [...paths].map((path) =>
      watch(dirname(path), { persistent: false }, (_, name) => {
        if (name === basename(path)) this.rewritten.signal();
      }),
    );
    for (const watcher of stale) watcher.close();
  }
}
