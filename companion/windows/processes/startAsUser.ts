import path from 'node:path';
import { type Api, systemFolder } from '../api';
import * as system from '../api/system';
import type { Pointer } from '../api/types';
import { inBackground, writableText } from '../calls';

/** The desktop belongs to the ordinary user, even when another account answered the UAC prompt. */
function tokenOfDesktop(api: Api, desktop: Pointer): Pointer {
  const id = [0];
  api.GetWindowThreadProcessId(desktop, id);
  const shell = api.OpenProcess(system.PROCESS_QUERY_INFORMATION, 0, id[0]);
  if (!shell) return null;
  const token = [null];
  const copy = [null];
  if (api.OpenProcessToken(shell, system.TOKEN_DUPLICATE, token)) {
    const kind = [system.SecurityImpersonation, system.TokenPrimary];
    api.DuplicateTokenEx(token[0], system.MAXIMUM_ALLOWED, null, ...kind, copy);
    api.CloseHandle(token[0]);
  }
  api.CloseHandle(shell);
  return copy[0];
}

/** A service has no desktop, but may ask who sits at the computer. */
function tokenOfConsole(api: Api): Pointer {
  const token = [null];
  return api.WTSQueryUserToken(api.WTSGetActiveConsoleSessionId(), token) ? token[0] : null;
}

/**
 * Starts a program from System32 with the ordinary user's rights and environment, and gives its
 * handle. Null if nobody is logged in, or it did not start.
 */
export async function startAsUser(api: Api, name: string, rest: string, show: number) {
  const desktop = api.GetShellWindow();
  const token = desktop ? tokenOfDesktop(api, desktop) : tokenOfConsole(api);
  if (!token) return null;
  const environment = [null];
  try {
    if (!api.CreateEnvironmentBlock(environment, token, 0)) return null;
    const folder = systemFolder(api);
    const program = path.join(folder, name);
    const command = [program, writableText(`"${program}" ${rest}`)];
    const startup = {
      cb: system.STARTUPINFOW.size,
      lpDesktop: desktop ? null : 'winsta0\\default',
      dwFlags: system.STARTF_USESHOWWINDOW | system.STARTF_FORCEOFFFEEDBACK,
      wShowWindow: show,
    };
    const child: Record<string, Pointer> = {};
    const setting = [system.CREATE_UNICODE_ENVIRONMENT, environment[0], folder, startup, child];
    // An administrator has the privilege only for the first, and only the second crosses sessions.
    const { result } = await (desktop
      ? inBackground(api, api.CreateProcessWithTokenW, token, 0, ...command, ...setting)
      : inBackground(api, api.CreateProcessAsUserW, token, ...command, null, null, 0, ...setting));
    if (!result) return null;
    api.CloseHandle(child.hThread);
    return child.hProcess;
  } finally {
    if (environment[0]) api.DestroyEnvironmentBlock(environment[0]);
    api.CloseHandle(token);
  }
}
