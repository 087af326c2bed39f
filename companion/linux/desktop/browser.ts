import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import type { AddressInfo, Socket } from 'node:net';
import { CompanionError } from '../../core/errors';
import { asUser, ordinaryUid } from './user';

const ESTABLISHED = '01';

/** The user whose program holds the other end of a loopback connection. */
async function ownerOf({ remotePort = 0, localPort = 0 }: Socket): Promise<number | null> {
  const end = (port: number) => `0100007F:${port.toString(16).toUpperCase().padStart(4, '0')}`;
  const wanted = `: ${end(remotePort)} ${end(localPort)} ${ESTABLISHED} `;
  const rows = (await readFile('/proc/net/tcp', 'utf8')).split('\n');
  const row = rows.find((line) => line.includes(wanted));
  return row ? Number(row.trim().split(/\s+/)[7]) : null;
}

/**
 * The page's address holds its token, and any user can read a browser's command line. So the browser
 * gets an address with no secret, which leads on to the page only for the user who started us.
 */
export async function openBrowser(url: string): Promise<void> {
  const door = createServer(async ({ socket }, response) => {
    const isUser =
      socket.remoteAddress === '127.0.0.1' && (await ownerOf(socket)) === ordinaryUid();
    response.setHeader('connection', 'close').setHeader('cache-control', 'no-store');
    if (!isUser) return response.writeHead(403).end();
    response.writeHead(303, { location: url }).end(() => door.emit('entered'));
  });
  door.on('connection', (socket) => socket.unref());
  await once(door.listen(0, '127.0.0.1').unref(), 'listening');
  const { port } = door.address() as AddressInfo;

  const { file, args, env } = await asUser('xdg-open', [`http://127.0.0.1:${port}/`]);
  const opener = spawn(file, args, { env, detached: true, stdio: 'ignore' });
  // On some desktops the opener runs for as long as the browser does.
  const opened = await new Promise((resolve) => {
    door.once('entered', () => resolve(true));
    opener.once('exit', (status) => resolve(status === 0)).once('error', () => resolve(false));
  });
  opener.unref();
  if (opened) return;
  door.close();
  throw new CompanionError('no_browser');
}
