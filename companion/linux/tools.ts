import { execa } from 'execa';
import { CompanionError, type ProblemCode } from '../core/errors';

const TIMEOUT_MS = 45_000;

interface ToolOptions {
  input?: string;
  problem?: ProblemCode;
}

/** Runs one of the system's programs and gives what it printed. A failure carries its own words. */
export async function runTool(
  program: string,
  args: string[],
  { input = '', problem = 'network_failed' }: ToolOptions = {},
): Promise<string> {
  const result = await execa(program, args, {
    input,
    env: { LC_ALL: 'C' },
    // Out of reach of Ctrl-C, which must not leave a change half made.
    detached: true,
    reject: false,
    timeout: TIMEOUT_MS,
  });
  if (!result.failed) return result.stdout;
  throw new CompanionError(problem, (result.stderr || result.shortMessage)?.split('\n')[0]);
}

/** For a step that may find its subject gone. Null when it failed. */
export const tryTool = (program: string, args: string[], options?: ToolOptions) =>
  runTool(program, args, options).catch(() => null);

export type Family = '-4' | '-6';

async function batch(commands: string[], flags: string[]): Promise<void> {
  if (commands.length === 0) return;
  await runTool('ip', [...flags, '-batch', '-'], { input: `${commands.join('\n')}\n` });
}

/** Runs any number of `ip` commands in one process, up to the first that fails. */
export const ipBatch = (commands: string[], ...family: Family[]) => batch(commands, family);

/** Runs all of the commands, whichever fail. */
export const tryIpBatch = (commands: string[], ...family: Family[]) =>
  batch(commands, [...family, '-force']).catch(() => {});

export async function ipList<Row>(...args: string[]): Promise<Row[]> {
  return JSON.parse((await tryTool('ip', ['-json', ...args])) || '[]');
}
