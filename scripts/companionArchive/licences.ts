import { licenceOf } from '../packageLicence';
import type { Files } from './files';

/** esbuild heads each module that it bundles with a comment giving the module's path. */
const BUNDLED_PACKAGE = /^\s*\/[/*] ((?:\S*\/)?node_modules\/(?:@[\w.-]+\/)?[\w.-]+)\//gm;
/** koffi lies beside the bundle, and the window's script is minified. */
const UNMARKED = [
  'koffi',
  'react',
  'react-dom',
  'scheduler',
  '@react-native-vector-icons/ionicons',
];

/** The licence of every package whose code is in the bundle, or lies beside it. */
export async function libraryLicences(bundle: Files): Promise<Buffer> {
  const code = Buffer.concat(Object.values(bundle)).toString();
  const bundled = [...code.matchAll(BUNDLED_PACKAGE)].map(([, folder]) => folder);
  const folders = [
    ...new Set([...bundled, ...UNMARKED.map((name) => `node_modules/${name}`)]),
  ].sort();
  const notices = (await Promise.all(folders.map(licenceOf))).map(
    ({ name, licence, text }) => `${name} (${licence})\n\n${text}\n`,
  );
  return Buffer.from(notices.join(`\n${'-'.repeat(80)}\n\n`));
}
