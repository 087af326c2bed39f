/**
 * The service runs as SYSTEM, and the folder that someone unpacked is theirs to change, move or
 * delete. So it runs from a copy that only administrators can touch.
 */
import { existsSync } from 'node:fs';
import { copyFile, cp, mkdtemp, readdir, rm } from 'node:fs/promises';
import path from 'node:path';
import { CompanionError } from '../../core/errors';
import type { Api } from '../api';
import { MOVEFILE_DELAY_UNTIL_REBOOT } from '../api/system';
import { privateFolder, secureFolder } from '../folders';
import { PROGRAM_FOLDER } from '../names';

export const NODE = 'node.exe';

/** Gives the copy's folder, which is new each time, since an older copy may still be running. */
export async function copyProgram(api: Api): Promise<string> {
  // Node would look for a missing library in C:\node_modules, which any user can make.
  if (!existsSync(path.join(PROGRAM_FOLDER, 'node_modules/koffi'))) {
    throw new CompanionError('service_unsafe_folder', PROGRAM_FOLDER);
  }
  const home = privateFolder(api, 'Service');
  secureFolder(api, home);
  if (path.relative(PROGRAM_FOLDER, home) === '..') return PROGRAM_FOLDER;
  const copy = await mkdtemp(home + path.sep);
  const filter = (file: string) => path.basename(file) !== NODE;
  await cp(PROGRAM_FOLDER, copy, { recursive: true, dereference: true, filter });
  await copyFile(process.execPath, path.join(copy, NODE));
  return copy;
}

async function removeAtNextBoot(api: Api, folder: string): Promise<void> {
  const insideOut = (await readdir(folder, { recursive: true })).sort().reverse();
  for (const name of [...insideOut, '']) {
    api.MoveFileExW(path.join(folder, name), null, MOVEFILE_DELAY_UNTIL_REBOOT);
  }
}

export async function removeCopies(api: Api, keep?: string): Promise<void> {
  const home = privateFolder(api, 'Service');
  for (const name of existsSync(home) ? await readdir(home) : []) {
    if (keep && name === path.basename(keep)) continue;
    const copy = path.join(home, name);
    try {
      // Windows refuses to delete a running program, which spares the rest of its copy.
      await rm(path.join(copy, NODE), { force: true });
      await rm(copy, { recursive: true });
    } catch {
      await removeAtNextBoot(api, copy);
    }
  }
}
