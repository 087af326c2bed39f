import { existsSync } from 'node:fs';
import { mkdir, rename, rm } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { writeFile } from 'atomically';
import { CompanionError, toProblem } from '../../core/errors';
import type { Service } from '../../core/platform';
import { runTool } from '../tools';
import { ordinaryUid } from './user';

const UNIT = 'towline.service';
const UNIT_FILE = `/etc/systemd/system/${UNIT}`;
const ENABLED_LINK = `/etc/systemd/system/multi-user.target.wants/${UNIT}`;
const COPY = '/usr/local/lib/towline-service';
const COMMAND = `${COPY}/bin/node ${COPY}/towline.mjs service`;
const STOP_SIGNALS = ['SIGTERM', 'SIGINT'];

// It must not wait for network-online.target: it is what brings the computer online.
const unitText = () => `[Unit]
Description=Towline: internet through your phone
After=network.target NetworkManager.service systemd-resolved.service
StartLimitIntervalSec=0

[Service]
ExecStart=${COMMAND} run
ExecStopPost=-${COMMAND} clean-up
Environment=TOWLINE_UID=${ordinaryUid()}
Restart=on-failure
RestartSec=2
KillMode=mixed
TimeoutStopSec=20
StateDirectory=towline
StateDirectoryMode=0700

[Install]
WantedBy=multi-user.target
`;

const run = (program: string, ...args: string[]) =>
  runTool(program, args, { problem: 'service_failed' });

/**
 * Root must not run files that a user can replace, and the unpacked archive may be moved or
 * deleted. So the service runs a copy, in a folder that only root can enter.
 */
async function copyProgram() {
  const bundle = ['towline.mjs', 'pumpWorker.mjs', 'window'];
  const koffi = dirname(createRequire(import.meta.url).resolve('koffi'));
  const draft = `${COPY}.new`;
  const copy = async (sources: string[], folder: string) => {
    await mkdir(folder, { recursive: true });
    await run('cp', '--recursive', '--dereference', '--', ...sources, folder);
  };

  await rm(draft, { recursive: true, force: true });
  await mkdir(dirname(draft), { recursive: true });
  await mkdir(draft, { mode: 0o700 });
  await copy(
    bundle.map((name) => join(import.meta.dirname, name)),
    draft,
  );
  await copy([koffi, join(koffi, '../@koromix')], join(draft, 'node_modules'));
  await run('install', '-D', process.execPath, join(draft, 'bin/node'));
  await rm(COPY, { recursive: true, force: true });
  await rename(draft, COPY);
}

async function withSystemd(steps: () => Promise<unknown>) {
  if (!existsSync('/run/systemd/system')) throw new CompanionError('no_service_manager');
  await steps().catch((error) => {
    throw new CompanionError('service_failed', toProblem(error).detail);
  });
}

export const systemdService: Service = {
  isEnabled: async () => existsSync(ENABLED_LINK),

  enable: () =>
    withSystemd(async () => {
      await copyProgram();
      await writeFile(UNIT_FILE, unitText(), { mode: 0o644 });
      await run('systemctl', 'enable', UNIT);
      // A service that already runs moves to the fresh copy.
      await run('systemctl', 'restart', '--no-block', UNIT);
    }),

  disable: () =>
    withSystemd(async () => {
      if (!existsSync(UNIT_FILE)) return;
      await run('systemctl', 'disable', UNIT);
      await rm(UNIT_FILE);
      await rm(COPY, { recursive: true, force: true });
      // systemd has forgotten a unit that was not running, and then there is nothing to stop.
      await run('systemctl', 'stop', '--no-block', UNIT).catch(() => {});
    }),

  async run(body) {
    const stop = new AbortController();
    const abort = () => stop.abort();
    for (const signal of STOP_SIGNALS) process.on(signal, abort);
    try {
      await body(stop.signal);
    } finally {
      for (const signal of STOP_SIGNALS) process.off(signal, abort);
    }
  },
};
