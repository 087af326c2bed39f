import { PORT } from '../../protocol/handshake';
import { createQueue } from '../../../src/utils/queue';
import type { Platform } from '../platform';

const REMOTE = `tcp:${PORT}`;
/** A cabled device. Those on a network have a colon or dots in their names. */
const CABLED = /^(?!emulator-)(\w[\w-]*)\s+device\b/gm;
const FORWARD = new RegExp(`^(\\S+) tcp:(\\d+) ${REMOTE}\\s*$`, 'gm');

/** Forwards a port to each cabled phone through the user's own adb, if there is one. */
export class AdbForwards {
  /** The ports that we set up, by serial number. */
  private readonly made = new Map<string, number>();
  private readonly inTurn = createQueue();

  constructor(private readonly platform: Pick<Platform, 'runAsUser'>) {}

  /** A replug ends a forward, so each call looks anew. */
  ports(): Promise<number[]> {
    return this.inTurn(async () => {
      const serials = [...(await this.adb('devices')).matchAll(CABLED)].map(([, serial]) => serial);
      if (serials.length === 0) return [];
      const listed = [...(await this.adb('forward', '--list')).matchAll(FORWARD)];
      const standing = new Map(listed.map(([, serial, port]) => [serial, Number(port)]));
      const ports = serials.map((serial) => standing.get(serial) ?? this.forward(serial));
      return (await Promise.all(ports)).filter((port) => port !== null);
    });
  }

  remove(): Promise<void> {
    return this.inTurn(async () => {
      for (const [serial, port] of this.made)
        await this.adb('-s', serial, 'forward', '--remove', `tcp:${port}`);
      this.made.clear();
    });
  }

  private async forward(serial: string): Promise<number | null> {
    // For port 0, adb picks a free one and prints it.
    const port = Number(await this.adb('-s', serial, 'forward', 'tcp:0', REMOTE));
    if (!port) return null;
    this.made.set(serial, port);
    return port;
  }

  private async adb(...args: string[]): Promise<string> {
    return (await this.platform.runAsUser('adb', args)) ?? '';
  }
}
