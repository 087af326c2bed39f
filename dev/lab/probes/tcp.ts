import { createHash, randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { connect, type Socket } from 'node:net';
import { Readable } from 'node:stream';
import { setTimeout as sleep } from 'node:timers/promises';
import { COUNT_PORT, ECHO_PORT, SERVER } from '../addresses';
import { pattern } from '../pattern';

interface Target {
  host?: string;
  port?: number;
}

const AT_ONCE = 100;
const groups: Socket[][] = [];

const dial = ({ host = SERVER, port = ECHO_PORT }: Target) =>
  connect({ host, port, noDelay: true }).on('error', () => {});

async function connected(target: Target) {
  const socket = dial(target);
  await once(socket, 'connect');
  return socket;
}

/** False if the connection broke first. Rejects at the first wrong byte. */
function echoes(socket: Socket, data: Buffer): Promise<boolean> {
  return new Promise((resolve, reject) => {
    let received = 0;
    const finish = (isIntact: boolean) => {
      socket.off('data', take).off('close', fail);
      resolve(isIntact);
    };
    const fail = () => finish(false);
    const take = (piece: Buffer) => {
      if (!piece.equals(data.subarray(received, (received += piece.length))))
        reject(new Error('A byte was corrupted.'));
      else if (received === data.length) finish(true);
    };
    if (socket.destroyed) return fail();
    socket.on('data', take).on('close', fail).write(data);
  });
}

/** Opens connections and keeps them as a group. `opened` leaves out those that were refused. */
export async function open({ count = 1, ...target }: Target & { count?: number } = {}) {
  const sockets: Socket[] = [];
  for (let left = count; left > 0; left -= AT_ONCE) {
    const attempts = Array.from({ length: Math.min(left, AT_ONCE) }, async () =>
      sockets.push(await connected(target)),
    );
    await Promise.allSettled(attempts);
  }
  return { group: groups.push(sockets) - 1, opened: sockets.length };
}

/** Starts connections without waiting for them. */
export async function beginConnecting({ count, ...target }: Target & { count: number }) {
  return { group: groups.push(Array.from({ length: count }, () => dial(target))) - 1 };
}

/** Gives how many of the group's connections echoed random bytes. */
export async function echo(group: number, size = 1000) {
  const results = await Promise.all(
    groups[group].map((socket) => echoes(socket, randomBytes(size))),
  );
  return results.filter(Boolean).length;
}

export async function close(group: number) {
  for (const socket of groups[group].splice(0)) socket.destroy();
}

/** Ends its own sending at once, and gives the SHA-256 of all that still comes. */
export async function hashAfterHalfClose(target: Target) {
  const hash = createHash('sha256');
  for await (const piece of (await connected(target)).end()) hash.update(piece);
  return hash.digest('hex');
}

/** The milliseconds of small exchanges on one connection. */
export async function roundTrips({ seconds, restMs = 0 }: { seconds: number; restMs?: number }) {
  const socket = await connected({});
  const times: number[] = [];
  const request = randomBytes(64);
  for (const end = performance.now() + seconds * 1000; performance.now() < end;) {
    const sentAt = performance.now();
    if (!(await echoes(socket, request))) throw new Error('The connection broke.');
    times.push(performance.now() - sentAt);
    if (restMs) await sleep(restMs);
  }
  socket.destroy();
  return times;
}

/** How many connections a second, one after another, can each open, exchange a few bytes and close. */
export async function connectionRate(seconds: number) {
  const request = randomBytes(64);
  let count = 0;
  for (const end = performance.now() + seconds * 1000; performance.now() < end; count++) {
    const socket = await connected({});
    if (!(await echoes(socket, request))) throw new Error('The connection broke.');
    socket.destroy();
  }
  return count / seconds;
}

/** The bytes a second that arrive, between two arrivals about `seconds` apart, once a transfer has settled. */
export async function steadyRate(way: 'down' | 'up', seconds: number) {
  const socket = await connected({ port: way === 'down' ? 80 : COUNT_PORT });
  if (way === 'down') socket.write('GET /bytes/100000000000 HTTP/1.0\r\n\r\n');
  else Readable.from(pattern(Infinity)).pipe(socket);
  const settledAt = performance.now() + 2000;
  let first: { at: number; total: number } | undefined;
  let total = 0;
  for await (const piece of socket as AsyncIterable<Buffer>) {
    const at = performance.now();
    total = way === 'down' ? total + piece.length : piece.readDoubleBE(piece.length - 8);
    if (at > settledAt) first ??= { at, total };
    if (first && at > first.at + seconds * 1000) {
      socket.resetAndDestroy();
      return ((total - first.total) / (at - first.at)) * 1000;
    }
  }
  throw new Error('The connection broke.');
}
