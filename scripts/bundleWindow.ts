import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { build, type OutputFile } from 'esbuild';

const root = fileURLToPath(new URL('..', import.meta.url));

/** The script, styles and font of the companion's window, for a `window` folder beside the program. */
export async function bundleWindow(): Promise<OutputFile[]> {
  const { outputFiles } = await build({
    absWorkingDir: root,
    entryPoints: { page: 'companion/window/page/main.tsx' },
    outdir: path.join(root, 'window'),
    assetNames: '[name]',
    loader: { '.ttf': 'file' },
    bundle: true,
    minify: true,
    format: 'esm',
    target: ['chrome105', 'firefox115'],
    write: false,
  });
  return outputFiles;
}
