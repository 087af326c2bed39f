import { join } from 'node:path';
import { SERVERS, SILENT } from './addresses';
import { Machine } from './Machine';
import { printed } from './waiting';

/** The far side of mobile data: web, name and echo servers, and one address that never answers. */
export class Internet extends Machine {
  async start(): Promise<void> {
    await this.ip(
      ...SERVERS.map((address) => `address add ${address} dev lo`),
      `route add blackhole ${SILENT}`,
    );
    const main = join(import.meta.dirname, 'servers/main.ts');
    await printed(this.spawn(process.execPath, ['--import', 'tsx', main]), /ready/);
  }
}
