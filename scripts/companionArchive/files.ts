import { chmod, mkdir, mkdtemp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { zipSync } from 'fflate';
import * as tar from 'tar';

/** Contents by path, with forward slashes. */
export type Files = Record<string, Uint8Array>;

/** One date for every file, so that the same sources give the same archive. Zip has no time zone. */
const FILE_DATE = '2000-01-01T12:00';

export function under(folder: string, files: Files): Files {
  return Object.fromEntries(
    Object.entries(files).map(([name, bytes]) => [`${folder}/${name}`, bytes]),
  );
}

export async function readFolder(folder: string, wanted = /./): Promise<Files> {
  const names = (await readdir(folder, { recursive: true, withFileTypes: true }))
    .filter((entry) => entry.isFile())
    .map((entry) => path.relative(folder, path.join(entry.parentPath, entry.name)))
    .map((name) => name.replaceAll(path.sep, '/'))
    .filter((name) => wanted.test(name));
  const files: Files = {};
  for (const name of names.sort()) files[name] = await readFile(path.join(folder, name));
  return files;
}

export async function writeFolder(folder: string, files: Files, programs: string[] = []) {
  for (const [name, bytes] of Object.entries(files)) {
    const file = path.join(folder, name);
    await mkdir(path.dirname(file), { recursive: true });
    await writeFile(file, bytes);
    await chmod(file, programs.includes(path.basename(name)) ? 0o755 : 0o644);
  }
}

export async function inScratchFolder<T>(use: (folder: string) => Promise<T>): Promise<T> {
  const folder = await mkdtemp(path.join(tmpdir(), 'towline-'));
  return use(folder).finally(() => rm(folder, { recursive: true }));
}

export function untar(archive: Uint8Array, wanted: RegExp): Promise<Files> {
  return inScratchFolder((cwd) => {
    const filter = (name: string) => wanted.test(name);
    tar.extract({ cwd, sync: true, strict: true, filter }).end(Buffer.from(archive));
    return readFolder(cwd);
  });
}

/** `programs` are the base names of the files that may be run. */
export function packTar(files: Files, programs: string[]): Promise<Uint8Array> {
  return inScratchFolder(async (cwd) => {
    await writeFolder(cwd, files, programs);
    const options = { cwd, gzip: true, portable: true, mtime: new Date(`${FILE_DATE}Z`) };
    return tar.create(options, Object.keys(files)).concat();
  });
}

export const packZip = (files: Files): Uint8Array => zipSync(files, { mtime: FILE_DATE });
