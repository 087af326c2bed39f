/** Builds the signed APKs into dist/. It needs the Android SDK. */
import { cpSync, existsSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { execa } from 'execa';
import { version } from '../package.json';
import { fail } from './fail';

const SECRETS = [
  'TOWLINE_KEYSTORE_FILE',
  'TOWLINE_KEYSTORE_PASSWORD',
  'TOWLINE_KEY_ALIAS',
  'TOWLINE_KEY_PASSWORD',
];

const missing = SECRETS.filter((name) => !process.env[name]);
if (missing.length > 0) fail(`A release must be signed: set ${missing.join(', ')}.`);
const keystore = path.resolve(process.env.TOWLINE_KEYSTORE_FILE!);
if (!existsSync(keystore)) fail(`There is no keystore at ${keystore}.`);

const android = path.join(import.meta.dirname, '../android');
await execa(path.join(android, 'gradlew'), ['assembleRelease', '-PapkForEachAbi'], {
  cwd: android,
  stdio: 'inherit',
  env: { TOWLINE_KEYSTORE_FILE: keystore },
});

const built = path.join(android, 'app/build/outputs/apk/release');
for (const name of readdirSync(built)) {
  const abi = /^app-(.+)-release\.apk$/.exec(name)?.[1];
  if (abi)
    cpSync(
      path.join(built, name),
      path.join(android, `../dist/towline-${version}-android-${abi}.apk`),
    );
}
