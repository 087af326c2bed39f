import { once } from 'node:events';
import { createServer } from 'node:net';
import { join } from 'node:path';
import { PORT } from '../companion/protocol/handshake';
import { LOOPBACK_USB } from './host';
import { buildHost } from './host/build';
import { startWorkbench } from './workbench/server';
import { PAGE_PORT, servePage } from './workbench/server/page';

async function checkPort(port: number) {
  const probe = createServer().listen(port, LOOPBACK_USB);
  await once(probe, 'listening').catch(() => {
    throw new Error(
      `Port ${port} is busy: stop the other "npm run dev", or the program that has it.`,
    );
  });
  await once(probe.close(), 'close');
}

try {
  for (const port of [PORT, PAGE_PORT]) await checkPort(port);
  await buildHost({
    onBuild: () => console.log('Building the engine, which takes about a minute.'),
  });
  const workbench = await startWorkbench(await servePage(), {
    enginePort: PORT,
    computersFile: join(import.meta.dirname, '../.cache/workbench/computers.json'),
  });
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP'])
    process.on(signal, () => void workbench.close().finally(() => process.exit()));
  console.log(`Towline's workbench is at ${workbench.url}`);
} catch (error) {
  console.error((error as Error).message);
  process.exit(1);
}
