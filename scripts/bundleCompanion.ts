import { createHash } from 'node:crypto';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { writeFile } from 'atomically';
import { build, type OutputFile } from 'esbuild';
import { bundleWindow } from './bundleWindow';

const root = fileURLToPath(new URL('..', import.meta.url));

// Bundled CommonJS libraries still call `require` for Node's own modules.
const REQUIRE = `import { createRequire as createBundleRequire } from 'node:module';
const require = createBundleRequire(import.meta.url);`;

interface BundleOptions {
  /** The program's entry. The `pumpWorker.ts` beside it becomes the worker's. */
  entry?: string;
  /** By default a folder in .cache that is named after the contents. */
  outdir?: string;
}

/** Bundles each entry to NAME.mjs, and gives the folder. Parallel calls write the same bytes atomically. */
export async function bundleEntries(
  entryPoints: Record<string, string>,
  outdir?: string,
  beside: OutputFile[] = [],
) {
  const built = await build({
    absWorkingDir: root,
    entryPoints,
    outdir: root,
    outExtension: { '.js': '.mjs' },
    bundle: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    external: ['koffi'],
    banner: { js: REQUIRE },
    write: false,
  });
  const outputFiles = [...built.outputFiles, ...beside];
  const hash = createHash('sha256');
  for (const file of outputFiles) hash.update(file.contents);
  const folder = outdir ?? path.join(root, '.cache/companion', hash.digest('hex').slice(0, 16));
  await Promise.all(
    outputFiles.map((file) =>
      writeFile(path.join(folder, path.relative(root, file.path)), file.contents, { fsync: false }),
    ),
  );
  return path.resolve(folder);
}

/** Gives the path of the program's main file. */
export async function bundleCompanion({ entry = 'companion/main.ts', outdir }: BundleOptions = {}) {
  const pumpWorker = path.join(path.dirname(entry), 'pumpWorker.ts');
  return path.join(
    await bundleEntries({ towline: entry, pumpWorker }, outdir, await bundleWindow()),
    'towline.mjs',
  );
}
