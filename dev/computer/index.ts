/** A demo computer: the companion's real core on a stand-in adapter. Several fit in one process. */
import { join } from 'node:path';
import { LocalController } from '../../companion/core/LocalController';
import type { Platform, PrivateFile } from '../../companion/core/platform';
import type { Status } from '../../companion/core/status';
import { PORT } from '../../companion/protocol/handshake';
import { bundleEntries } from '../../scripts/bundleCompanion';
import type { Transport } from '../../src/types/engine';
import { until } from '../lab/waiting';
import { Programs } from './Programs';
import { StandInAdapter } from './StandInAdapter';
import { StandInNetwork } from './StandInNetwork';
import { memoryFile, standInPlatform } from './standInPlatform';

export { memoryFile };
export { startStandInServer, type StandInServer } from './standInServer';

export interface DemoComputerOptions {
  name: string;
  os?: Platform['os'];
  link?: Transport;
  /** Where the engine listens. */
  port?: number;
  /** Hand in the same one again for a computer that is already paired. */
  keyFile?: PrivateFile;
  serviceMode?: boolean;
}

let workerFolder: Promise<string> | undefined;

export async function bundleStandInWorker(): Promise<string> {
  workerFolder ??= bundleEntries({ pumpWorker: 'dev/computer/pumpWorker.ts' });
  return join(await workerFolder, 'pumpWorker.mjs');
}

export async function createDemoComputer({
  name,
  os = 'linux',
  link = 'wifi_direct',
  port = PORT,
  keyFile = memoryFile(),
  serviceMode = false,
}: DemoComputerOptions) {
  const programs = new Programs();
  const network = new StandInNetwork(port);
  network.setLinks([link]);
  const openAdapter = async () => (programs.adapter = new StandInAdapter(programs.receive));
  const controller = await LocalController.create({
    platform: standInPlatform({ os, network, keyFile, openAdapter }),
    instance: serviceMode ? 'service' : 'window',
    pumpWorker: await bundleStandInWorker(),
  });

  return {
    name,
    os,
    controller,
    network,
    /** Starts pairing under its name. The status tells the rest. */
    pair: () => controller.run({ type: 'pair', name }),
    /** Sets which ways to the phone are open. None cuts its link. */
    setLinks: (...transports: Transport[]) => network.setLinks(transports),
    setTraffic: programs.setTraffic,
    exchange: programs.exchange,
    lookup: programs.lookup,
    totals: programs.totals,
    /** The routes and DNS that it would have now. */
    plan: () => programs.adapter?.plan ?? null,
    /** Waits until `pick` finds something in the status, and gives that. */
    until: <T>(pick: (status: Status) => T | false) =>
      until(`${name} to show ${pick}`, () => pick(controller.status()) || null),
    close() {
      programs.setTraffic(0);
      return controller.close();
    },
  };
}

export type DemoComputer = Awaited<ReturnType<typeof createDemoComputer>>;
