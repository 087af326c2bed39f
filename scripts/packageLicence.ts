import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

/** `folder` holds an npm package, and may be relative to the repository. */
export async function licenceOf(folder: string) {
  const absolute = path.resolve(import.meta.dirname, '..', folder);
  const read = (file: string) => readFile(path.join(absolute, file), 'utf8');
  const { name, license }: { name: string; license: string } = JSON.parse(
    await read('package.json'),
  );
  const files = (await readdir(absolute)).filter((file) =>
    /^(licen[cs]e|copying|notice)/i.test(file),
  );
  const text = (await Promise.all(files.map(read))).join('\n\n').trim();
  return { name, licence: license, text: text || license };
}
