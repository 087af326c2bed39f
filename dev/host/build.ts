import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, mkdtemp, readdir, readFile, rename, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { execa } from 'execa';
import which from 'which';

const ROOT = fileURLToPath(new URL('../..', import.meta.url));
const CACHE = join(ROOT, '.cache/host');
const POM = 'dev/host/pom.xml';
const SOURCE_FOLDERS = ['engine/src/main', 'dev/host/src'];
const OLDEST_JDK = 17;
const KEPT_MS = 7 * 24 * 3_600_000;

const builds = new Map<string, Promise<void>>();

async function hashSources() {
  const files = [POM, 'engine/parent.xml'];
  for (const folder of SOURCE_FOLDERS) {
    const names = await readdir(join(ROOT, folder), { recursive: true });
    files.push(...names.filter((name) => name.endsWith('.kt')).map((name) => join(folder, name)));
  }
  const hash = createHash('sha256');
  for (const file of files.sort()) hash.update(file).update(await readFile(join(ROOT, file)));
  return hash.digest('hex').slice(0, 16);
}

async function checkJdk() {
  const { stdout } = await execa('javac', ['-version'], { reject: false });
  if (Number(/\d+/.exec(stdout)?.[0]) >= OLDEST_JDK) return;
  throw new Error(
    `The engine needs a JDK: install version ${OLDEST_JDK} or newer and put its "java" and "javac" on your PATH.`,
  );
}

async function removeOldBuilds() {
  for (const name of await readdir(CACHE)) {
    const path = join(CACHE, name);
    // Another process may be clearing its own build folder away just now.
    const entry = await stat(path).catch(() => null);
    if (entry && Date.now() - entry.mtimeMs > KEPT_MS)
      await rm(path, { recursive: true, force: true });
  }
}

async function build(jar: string) {
  await checkJdk();
  if (!(await which('mvn', { nothrow: true })))
    throw new Error(
      'The engine needs Maven: install version 3.8 or newer and put its "mvn" on your PATH.',
    );
  await mkdir(CACHE, { recursive: true });
  await removeOldBuilds();
  // A folder for each build and a rename at the end, since several processes may build at once.
  const output = await mkdtemp(join(CACHE, 'build-'));
  try {
    const args = ['-B', '-q', '-f', POM, `-Dhost.output=${output}`, '-DskipTests', 'package'];
    const { failed, all } = await execa('mvn', args, { cwd: ROOT, all: true, reject: false });
    if (failed) throw new Error(`Maven could not build the engine:\n${all}`);
    await rename(join(output, 'host.jar'), jar);
  } finally {
    await rm(output, { recursive: true, force: true });
  }
}

/** Gives the jar of the engine and its desktop host, building it first if a source has changed. */
export async function buildHost({ onBuild }: { onBuild?: () => void } = {}) {
  if (!(await which('java', { nothrow: true }))) await checkJdk();
  const jar = join(CACHE, `${await hashSources()}.jar`);
  if (existsSync(jar)) return jar;
  if (!builds.has(jar)) {
    onBuild?.();
    builds.set(
      jar,
      build(jar).finally(() => builds.delete(jar)),
    );
  }
  await builds.get(jar);
  return jar;
}
