import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { execa } from 'execa';
import lock from '../../package-lock.json';
import { type Files, inScratchFolder, readFolder, under, untar } from './files';
import type { System } from './systems';

const MODULES = path.join(import.meta.dirname, '../../node_modules');
const NATIVE = { linux: '@koromix/koffi-linux-x64', windows: '@koromix/koffi-win32-x64' } as const;
const AT_RUN_TIME = /^(?!vendor\/).*(\.c?js|\.node|package\.json|LICENSE\.txt)$/;

/** npm installs only this machine's binary. Another system's must match the lock file too. */
async function fetchPackage(name: (typeof NATIVE)[System]): Promise<Files> {
  const { version, integrity } = lock.packages[`node_modules/${name}`];
  const [archive] = await inScratchFolder(async (folder) => {
    await execa('npm', [
      'pack',
      `${name}@${version}`,
      '--prefer-offline',
      '--pack-destination',
      folder,
    ]);
    return Object.values(await readFolder(folder));
  });
  if (`sha512-${createHash('sha512').update(archive).digest('base64')}` !== integrity) {
    throw new Error(`${name} does not match its hash in package-lock.json.`);
  }
  const files = Object.entries(await untar(archive, AT_RUN_TIME));
  return Object.fromEntries(files.map(([file, bytes]) => [file.replace('package/', ''), bytes]));
}

/** The one library that cannot be bundled, as it must lie beside the bundle. */
export async function koffiFiles(system: System): Promise<Files> {
  const name = NATIVE[system];
  const installed = path.join(MODULES, name);
  const native = existsSync(installed) ? readFolder(installed, AT_RUN_TIME) : fetchPackage(name);
  return under('node_modules', {
    ...under(name, await native),
    ...under('koffi', await readFolder(path.join(MODULES, 'koffi'), AT_RUN_TIME)),
  });
}
