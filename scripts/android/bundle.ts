import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { execa } from 'execa';

export const ROOT = path.join(import.meta.dirname, '../..');

/** Makes the release bundle in `folder`. `sources` are its modules, relative to the repository. */
export async function bundleApp(folder: string) {
  const bundle = path.join(folder, 'app.js');
  const map = `${bundle}.map`;
  await execa({
    cwd: ROOT,
    preferLocal: true,
  })`react-native bundle --platform android --dev false --minify false
    --entry-file index.js --bundle-output ${bundle} --sourcemap-output ${map}`;
  const { sources }: { sources: string[] } = JSON.parse(await readFile(map, 'utf8'));
  return {
    bundle,
    sources: sources.map((source) => path.relative(ROOT, path.resolve(ROOT, source))),
  };
}

/** The folders of the npm packages that these sources belong to. */
export const packagesOf = (sources: string[]) => [
  ...new Set(
    sources.flatMap((source) => /^.*node_modules\/(@[^/]+\/)?[^/]+/.exec(source)?.[0] ?? []),
  ),
];
