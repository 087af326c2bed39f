import { execa } from 'execa';
import { CompanionError } from '../../core/errors';

/** pkexec's own statuses: the question was dismissed, or could not be asked or answered. */
const REFUSALS = [126, 127];

export async function elevate(args: string[]): Promise<number> {
  const { exitCode, code } = await execa('pkexec', [process.execPath, process.argv[1], ...args], {
    stdio: 'inherit',
    reject: false,
  });
  if (code === 'ENOENT') throw new CompanionError('no_rights');
  if (exitCode && REFUSALS.includes(exitCode)) throw new CompanionError('elevation_failed');
  return exitCode ?? 1;
}
