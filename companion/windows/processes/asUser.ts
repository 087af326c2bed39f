import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { addAbortSignal } from 'node:stream';
import { text } from 'node:stream/consumers';
import { CompanionError } from '../../core/errors';
import type { Api } from '../api';
import { SW_HIDE, SW_SHOWNORMAL } from '../api/system';
import { commandLine } from './commandLine';
import { startAsUser } from './startAsUser';
import { waitForExit } from './waitForExit';

const SECONDS = 5;

/** What cmd acts on even between quotes. */
const UNQUOTABLE = /["%\p{Cc}]/u;

export async function openBrowser(api: Api, url: string): Promise<void> {
  const handler = `url.dll,FileProtocolHandler ${url}`;
  const child = await startAsUser(api, 'rundll32.exe', handler, SW_SHOWNORMAL);
  if (!child) throw new CompanionError('no_browser');
  api.CloseHandle(child);
}

/**
 * The user's own cmd searches the user's PATH, so we never open a folder of their choosing. Output
 * comes by a named pipe, since a service cannot hand a handle to another session.
 */
export async function runAsUser(api: Api, program: string, args: string[]): Promise<string | null> {
  if ([program, ...args].some((word) => UNQUOTABLE.test(word))) return null;
  const pipe = `\\\\.\\pipe\\towline-${randomUUID()}`;
  const server = createServer();
  try {
    await once(server.listen({ path: pipe, readableAll: true, writableAll: true }), 'listening');
    const signal = AbortSignal.timeout(SECONDS * 1000);
    const output = once(server, 'connection', { signal })
      .then(([socket]) => text(addAbortSignal(signal, socket)))
      .catch(() => null);
    const script = `/d /v:off /s /c "${commandLine([program, ...args])} >${pipe} 2>nul"`;
    const child = await startAsUser(api, 'cmd.exe', script, SW_HIDE);
    return child && (await waitForExit(api, child, SECONDS)) === 0 ? await output : null;
  } finally {
    server.close();
  }
}
