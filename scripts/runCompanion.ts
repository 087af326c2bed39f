/** `npm run companion -- …`: bundles the companion and runs it as a release would. */
import { execa } from 'execa';
import { bundleCompanion } from './bundleCompanion';

const companion = execa(process.execPath, [await bundleCompanion(), ...process.argv.slice(2)], {
  stdio: 'inherit',
  reject: false,
});
// This process stays until the companion has undone its changes.
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP'])
  process.on(signal, () => companion.kill('SIGINT'));
process.exitCode = (await companion).exitCode ?? 1;
