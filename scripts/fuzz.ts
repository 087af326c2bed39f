/** Fuzzes each target of the engine (Jazzer) and the companion (fast-check) for five minutes, or only those named. */
import { readFileSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { execa } from 'execa';

const ENGINE_TARGETS = 'engine/src/test/kotlin/app/towline/engine/fuzz/FuzzTest.kt';
/** Jazzer's own default. */
const SECONDS = 300;

const run = execa({
  preferLocal: true,
  all: true,
  env: { JAZZER_FUZZ: '1', TOWLINE_FUZZ_SECONDS: String(SECONDS) },
});
const maven = ['-B', '-q', '-f', 'engine/pom.xml'];

await run('mvn', [...maven, 'test-compile']);
const properties: { name: string; file: string }[] = JSON.parse(
  (await run`vitest list --project unit --json -t ^fuzz:`).stdout,
);
const targets = [
  ...[...readFileSync(ENGINE_TARGETS, 'utf8').matchAll(/@Fuzzed\s+fun (\w+)/g)].map(([, name]) => ({
    name,
    command: ['mvn', ...maven, 'surefire:test', `-Dtest=FuzzTest#${name}`, '-DargLine=-Xmx512m'],
  })),
  ...properties.map(({ name, file }) => ({
    name,
    command: ['vitest', 'run', '--project', 'unit', '--testTimeout', '0', file, '-t', name],
  })),
].filter(({ name }) => name.includes(process.argv[2] ?? ''));

async function work() {
  for (let target; (target = targets.shift());) {
    const [program, ...args] = target.command;
    const { failed, all, durationMs } = await run(program, args, { reject: false });
    console.log(
      `${failed ? 'FAILED' : 'Nothing found'} in ${Math.round(durationMs / 1000)} s: ${target.name}`,
    );
    if (!failed) continue;
    console.log(all);
    process.exitCode = 1;
  }
}

await Promise.all(Array.from({ length: availableParallelism() + 1 }, work));
