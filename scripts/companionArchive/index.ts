import path from 'node:path';
import { writeFile } from 'atomically';
import { version } from '../../package.json';
import { bundleCompanion } from '../bundleCompanion';
import { type Files, inScratchFolder, packTar, packZip, readFolder, under } from './files';
import { koffiFiles } from './koffi';
import { libraryLicences } from './licences';
import type { System } from './systems';

/** The launcher and the README. cmd misreads a batch file whose lines end as ours do. */
async function topFiles(system: System): Promise<Files> {
  const files = Object.entries(await readFolder(path.join(import.meta.dirname, system)));
  const lineEnd = system === 'windows' ? '\r\n' : '\n';
  return Object.fromEntries(
    files.map(([name, text]) => [name, Buffer.from(String(text).replace(/\r?\n/g, lineEnd))]),
  );
}

/** Writes one system's archive into `outdir`, and gives its path. */
export async function buildArchive(system: System, outdir: string, runtimes: Files = {}) {
  const bundle = await inScratchFolder(async (folder) => {
    await bundleCompanion({ outdir: folder });
    return readFolder(folder);
  });
  const name = `towline-${version}-${system}-x64`;
  const files = under(name, {
    ...(await topFiles(system)),
    ...under('app', { ...bundle, ...(await koffiFiles(system)) }),
    'licences/libraries.txt': await libraryLicences(bundle),
    ...runtimes,
  });
  const windows = system === 'windows';
  const file = path.join(outdir, `${name}.${windows ? 'zip' : 'tar.gz'}`);
  await writeFile(file, windows ? packZip(files) : await packTar(files, ['towline', 'node']));
  return file;
}
