import { randomBytes, randomUUID } from 'node:crypto';
import { createSocket, type RemoteInfo, type Socket } from 'node:dgram';
import { once } from 'node:events';
import { isIPv6 } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import dns from 'dns-packet';
import { DOMAIN, ECHO_PORT, MIRROR_PORT, SERVER } from '../addresses';

async function withSocket<T>(host: string, use: (socket: Socket) => Promise<T>) {
  const socket = createSocket({ type: isIPv6(host) ? 'udp6' : 'udp4', recvBufferSize: 1 << 20 });
  return use(socket).finally(() => socket.close());
}

/** Null when no reply comes in time. */
async function ask(socket: Socket, host: string, port: number, data: Buffer, waitMs = 10_000) {
  socket.send(data, port, host);
  const reply = once(socket, 'message', { signal: AbortSignal.timeout(waitMs) });
  return reply.catch(() => null) as Promise<[Buffer, RemoteInfo] | null>;
}

/** For each size: true if it came back whole, false if it came back changed, and null if it was lost. */
export function echoDatagrams(host: string, sizes: number[], waitMs = 10_000) {
  return withSocket(host, async (socket) => {
    const sent: Buffer[] = [];
    const results: (boolean | null)[] = [];
    for (const size of sizes) {
      sent.unshift(randomBytes(size));
      const reply = await ask(socket, host, ECHO_PORT, sent[0], waitMs);
      results.push(reply && sent.some((data) => data.equals(reply[0])));
    }
    return results;
  });
}

/** Asks each server, from one socket, which port it sees. */
export function outsidePorts(hosts: string[]) {
  return withSocket(hosts[0], async (socket) => {
    const answers = [];
    for (const host of hosts) {
      const reply = await ask(socket, host, MIRROR_PORT, Buffer.alloc(2));
      answers.push(reply && { port: reply[0].readUInt16BE(), from: reply[1].address });
    }
    return answers;
  });
}

/** The code of the error that a connected socket hears after one datagram. */
export function errorAfterDatagram(host: string, port: number) {
  return withSocket(host, async (socket) => {
    socket.connect(port, host, () => socket.send('hello'));
    return once(socket, 'message', { signal: AbortSignal.timeout(10_000) }).then(
      () => null,
      ({ code }) => code as string,
    );
  });
}

/** A voice call of 50 packets a second. Gives the round trips in milliseconds, and the ports that the server saw. */
export function call(seconds: number) {
  return withSocket(SERVER, async (socket) => {
    const times: number[] = [];
    const ports = new Set<number>();
    socket.on('message', (packet) => {
      ports.add(packet.readUInt16BE());
      times.push(performance.now() - packet.readDoubleBE(2));
    });
    const sent = seconds * 50;
    for (let index = 0; index < sent; index++) {
      const packet = Buffer.alloc(172);
      packet.writeDoubleBE(performance.now(), 2);
      socket.send(packet, MIRROR_PORT, SERVER, () => {});
      await sleep(20);
    }
    for (let waits = 0; waits < 50 && times.length < sent; waits++) await sleep(20);
    return { times, loss: 1 - times.length / sent, ports: [...ports] };
  });
}

function lookUp(server: string, name: string) {
  const query = dns.encode({
    type: 'query',
    id: 1,
    flags: dns.RECURSION_DESIRED,
    questions: [{ type: 'A', name }],
  });
  return withSocket(server, async (socket) => {
    const askedAt = performance.now();
    const reply = await ask(socket, server, 53, query);
    return reply && dns.decode(reply[0]).answers?.length ? [performance.now() - askedAt] : [];
  });
}

/** About 200 lookups a second, each from a fresh port. Gives the milliseconds of those that were answered. */
export async function lookups({
  server,
  count,
  name,
}: {
  server: string;
  count: number;
  name?: string;
}) {
  const running = [];
  for (let index = 0; index < count; index++) {
    running.push(lookUp(server, name ?? `${randomUUID()}.${DOMAIN}`));
    await sleep(4);
  }
  return (await Promise.all(running)).flat();
}
