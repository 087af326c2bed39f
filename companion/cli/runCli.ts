import { parseArgs } from 'node:util';
import { CommanderError } from 'commander';
import { toProblem } from '../core/errors';
import type { Platform } from '../core/platform';
import { createTranslator, describeProblem, pickLanguage } from '../localization';
import type { Context } from './context';
import { Exit, EXIT_STATUS } from './exitStatus';
import { runProgram } from './program';
import { en } from './strings/en';
import { ru } from './strings/ru';
import { uk } from './strings/uk';
import { Terminal } from './Terminal';

const STRINGS = { en, ru, uk };
/** A clean-up that takes longer than this is left to the next start. */
const PATIENCE_MS = 30_000;

function watchSignals(): AbortSignal {
  const stop = new AbortController();
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP', 'SIGBREAK']) {
    process.on(signal, () => {
      stop.abort();
      setTimeout(() => process.kill(process.pid, 'SIGKILL'), PATIENCE_MS).unref();
    });
  }
  return stop.signal;
}

/** The help is written before the arguments are parsed, so the language is read ahead. */
function readArguments() {
  const args = process.argv.slice(2);
  const options = { language: { type: 'string' } } as const;
  const { values, positionals } = parseArgs({ args, options, strict: false });
  const { language: asked, ...others } = values;
  const language = pickLanguage([String(asked ?? new Intl.PluralRules().resolvedOptions().locale)]);
  const bare = positionals.length + Object.keys(others).length === 0;
  return { language, args: bare ? [...args, 'window'] : args };
}

function report({ terminal, t }: Context, error: unknown): number {
  if (error instanceof CommanderError) return error.exitCode === 0 ? Exit.ok : Exit.usage;
  const problem = toProblem(error);
  terminal.complain(describeProblem(t, problem));
  return EXIT_STATUS[problem.code];
}

/** Runs the `towline` program from its bundle, and ends the process. */
export async function runCli(platform: Platform): Promise<never> {
  const { language, args } = readArguments();
  const context: Context = {
    platform,
    pumpWorker: new URL('pumpWorker.mjs', import.meta.url),
    terminal: new Terminal(),
    language,
    t: createTranslator(language, { cli: STRINGS[language] }),
    stop: watchSignals(),
  };
  const status = await runProgram(context, args).catch((error) => report(context, error));
  await context.terminal.close();
  process.exit(status ?? Exit.ok);
}
