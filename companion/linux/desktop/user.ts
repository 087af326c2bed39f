/** Runs programs as the person who started Towline, who is not root. */
import { readFile, stat } from 'node:fs/promises';
import { execa } from 'execa';
import { runTool } from '../tools';

const RUN_MS = 5000;

/** What a browser or adb needs. The rest stays out, since `setpriv` starts as root. */
const SESSION_VARIABLE =
  /^(PATH|BROWSER|(WAYLAND_)?DISPLAY|XAUTHORITY|LANG(UAGE)?|(ADB|ANDROID|DBUS|DESKTOP|KDE|LC|XDG)_\w+)=/;

/** pkexec and sudo name their caller, and the service's unit names whoever enabled it. */
export function ordinaryUid(): number {
  const { PKEXEC_UID, SUDO_UID, TOWLINE_UID } = process.env;
  const own = process.getuid!();
  return own === 0 ? Number(PKEXEC_UID ?? SUDO_UID ?? TOWLINE_UID ?? 0) : own;
}

/** pkexec and sudo empty the environment, but the user's process that called them still has it. */
async function sessionOf(uid: number, pid = process.ppid): Promise<Record<string, string>> {
  if (pid <= 1) return {};
  if ((await stat(`/proc/${pid}`)).uid !== uid) {
    const status = await readFile(`/proc/${pid}/status`, 'utf8');
    return sessionOf(uid, Number(/^PPid:\s*(\d+)/m.exec(status)?.[1]));
  }
  const entries = (await readFile(`/proc/${pid}/environ`, 'utf8')).split('\0');
  return Object.fromEntries(
    entries.filter((entry) => SESSION_VARIABLE.test(entry)).map((entry) => entry.split(/=(.*)/s)),
  );
}

/** The command line and environment that run a program as the ordinary user. */
export async function asUser(program: string, args: string[]) {
  const uid = ordinaryUid();
  if (uid === process.getuid!()) return { file: program, args, env: process.env };
  const [name, , , gid, , home] = (await runTool('getent', ['passwd', String(uid)])).split(':');
  const account = { HOME: home, USER: name, LOGNAME: name };
  return {
    // By its full path, since PATH is now the user's.
    file: '/usr/bin/setpriv',
    args: [`--reuid=${uid}`, `--regid=${gid}`, '--init-groups', '--', program, ...args],
    env: { PATH: process.env.PATH, ...account, ...(await sessionOf(uid)) },
  };
}

export async function runAsUser(program: string, programArgs: string[]): Promise<string | null> {
  try {
    const { file, args, env } = await asUser(program, programArgs);
    const options = { env, extendEnv: false, timeout: RUN_MS, killSignal: 'SIGKILL' } as const;
    return (await execa(file, args, { ...options, stdin: 'ignore', stderr: 'ignore' })).stdout;
  } catch {
    return null;
  }
}
