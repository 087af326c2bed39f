import { existsSync } from 'node:fs';
import { mkdir, mkdtemp, readFile, rm, symlink, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { execa } from 'execa';
import { bundleEntries } from '../../scripts/bundleCompanion';
import { writeFolder } from '../../scripts/companionArchive/files';
import { koffiFiles } from '../../scripts/companionArchive/koffi';
import type { Machine } from '../lab/Machine';

const COMPILER = 'x86_64-w64-mingw32-gcc';
const STAND_INS = ['state', 'wintun', 'interfaces', 'routes', 'filters', 'wlan', 'desktop'];

export const WINE_NEEDS = {
  tools: ['wine', 'wineserver', 'curl', COMPILER],
  env: ['TOWLINE_WINDOWS_NODE'],
};

/** With a space and a letter beyond ASCII, as in many a user's folder. */
const UNPACKED = 'Zoë files';

/** A Windows of its own on one of the lab's machines, which ends with that machine at the latest. */
export class Wine {
  private runs = 0;

  private constructor(
    private readonly machine: Machine,
    private readonly prefix: string,
  ) {}

  /** Bundles each entry to NAME.mjs, beside node.exe and the stand-ins. */
  static async start(machine: Machine, entries: Record<string, string>): Promise<Wine> {
    const wine = new Wine(machine, await mkdtemp(path.join(tmpdir(), 'towline-wine-')));
    try {
      await wine.boot();
      await wine.install(entries);
      return wine;
    } catch (error) {
      await wine.stop();
      throw error;
    }
  }

  /** Starts Windows, and with it every service that is set to start at boot. */
  async boot(): Promise<void> {
    // What stays running must not hold our pipes open.
    const script = 'wineserver --persistent && wine wineboot && wine winecfg -v win10';
    await this.shell(`(${script}) </dev/null >/dev/null 2>&1`, [], true);
  }

  /** Cuts the power. */
  async halt(): Promise<void> {
    await this.shell('wineserver --kill; wineserver --wait');
  }

  async stop(): Promise<void> {
    await this.halt();
    await rm(this.prefix, { recursive: true, force: true, maxRetries: 5 });
  }

  /** Where this process finds a file of drive C. */
  path(...names: string[]): string {
    return path.join(this.prefix, 'drive_c', ...names);
  }

  command(bundle: string): string[] {
    return ['node.exe', `${bundle}.mjs`].map((file) => `C:\\${UNPACKED}\\app\\${file}`);
  }

  /** Runs a Windows program on files, since Node's own streams refuse a Unix pipe under Wine. */
  async run(command: string[], input = '') {
    const files = path.join(this.prefix, `run${this.runs++}`);
    await Promise.all([writeFile(`${files}.in`, input), writeFile(`${files}.out`, '')]);
    const script = 'files=$1; shift; exec wine "$@" <"$files.in" >>"$files.out" 2>&1';
    const program = this.shell(script, [files, ...command]);
    const output = () => readFile(`${files}.out`, 'utf8');
    const finished = program.then(async ({ exitCode }) => ({ exitCode, output: await output() }));
    return { output, finished, kill: () => program.kill('SIGKILL') };
  }

  /** Sets one of the stand-ins' switches. */
  async turn(name: string, on: boolean): Promise<void> {
    const file = this.path('stand-ins', name);
    await (on ? writeFile(file, '') : rm(file, { force: true }));
  }

  /** What the stand-ins have been asked for, and still stands. */
  async facts(kind: string): Promise<string[]> {
    const journal = this.path('stand-ins/facts');
    const standing = new Set<string>();
    for (const line of existsSync(journal) ? (await readFile(journal, 'utf8')).split('\n') : []) {
      if (line.startsWith(`+${kind} `)) standing.add(line.slice(kind.length + 2));
      if (line.startsWith(`-${kind} `)) standing.delete(line.slice(kind.length + 2));
    }
    return [...standing].sort();
  }

  private async install(entries: Record<string, string>): Promise<void> {
    const app = this.path(UNPACKED, 'app');
    await writeFolder(app, await koffiFiles('windows'));
    const sources = STAND_INS.map((name) => path.join(import.meta.dirname, `standIns/${name}.c`));
    const options = ['-shared', '-static', '-O1', '-Wno-attributes', '-D_WIN32_WINNT=0x0A00'];
    await Promise.all([
      execa(COMPILER, [...options, '-o', path.join(app, 'standIns.dll'), ...sources, '-lws2_32']),
      bundleEntries(entries, app),
      symlink(path.resolve(process.env.TOWLINE_WINDOWS_NODE ?? ''), path.join(app, 'node.exe')),
      mkdir(this.path('stand-ins')),
    ]);
  }

  private shell(script: string, args: string[] = [], reject = false) {
    const env = {
      WINEPREFIX: this.prefix,
      TMPDIR: this.prefix,
      WINEDEBUG: '-all',
      WINEDLLOVERRIDES: 'mscoree,mshtml,winemenubuilder.exe=',
      DISPLAY: '',
      LC_ALL: 'C.UTF-8',
    };
    return this.machine.run('sh', ['-c', script, 'sh', ...args], { env, reject });
  }
}
