import { closeSync, mkdirSync, openSync } from 'node:fs';
import { mkdir, readFile, rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { writeFile } from 'atomically';
import type { PrivateFile } from '../core/platform';
import { libc } from './libc';

export const STATE_FOLDER = '/var/lib/towline';
/** Emptied at each boot, like everything that the files in it describe. */
export const RUN_FOLDER = '/run/towline';

const PRIVATE_FOLDER = { recursive: true, mode: 0o700 };
const LOCK_EX = 2;
const LOCK_NB = 4;

export async function readIfThere(path: string): Promise<string | null> {
  try {
    return await readFile(path, 'utf8');
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === 'ENOENT') return null;
    throw error;
  }
}

export function privateFile(path: string): PrivateFile {
  return {
    read: () => readIfThere(path),
    async write(text) {
      await mkdir(dirname(path), PRIVATE_FOLDER);
      await writeFile(path, text, { mode: 0o600 });
    },
    remove: () => rm(path, { force: true }),
  };
}

export function lockInstance(): (() => void) | null {
  mkdirSync(RUN_FOLDER, PRIVATE_FOLDER);
  const lock = openSync(join(RUN_FOLDER, 'lock'), 'w', 0o600);
  if (libc.flock(lock, LOCK_EX | LOCK_NB) === 0) return () => closeSync(lock);
  closeSync(lock);
  return null;
}
