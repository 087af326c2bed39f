import { createSocket } from 'node:dgram';
import { once } from 'node:events';
import { ECHO_PORT, SERVER } from '../lab/addresses';
import { answerQuery } from '../lab/servers/names';
import { serveUdp } from '../lab/servers/sockets';

const LOOPBACK = '127.0.0.1';

/** A request's first byte says how many datagrams of `DOWNLOAD_BYTES` it wants. */
export const DOWNLOAD_PORT = 4780;
export const DOWNLOAD_BYTES = 1200;

function serveDownloads() {
  const socket = createSocket('udp4');
  const chunk = Buffer.alloc(DOWNLOAD_BYTES, 'towline');
  socket.on('message', ([count], from) => {
    for (let sent = 0; sent < count; sent++) socket.send(chunk, from.port, from.address, () => {});
  });
  return socket.bind(0, LOOPBACK);
}

/** The internet of demo computers, on loopback: downloads, an echo and a name server, over UDP. */
export async function startStandInServer() {
  const sockets = Object.entries({
    [DOWNLOAD_PORT]: serveDownloads(),
    [ECHO_PORT]: serveUdp(LOOPBACK, 0, (message) => message),
    53: serveUdp(LOOPBACK, 0, answerQuery),
  });
  await Promise.all(sockets.map(([, socket]) => once(socket, 'listening')));
  const redirects = sockets.map(([port, socket]) => ({
    from: `${SERVER}:${port}`,
    to: `${LOOPBACK}:${socket.address().port}`,
  }));
  return {
    /** Mobile data that leads here, as the desktop host's `setNetwork` takes it. */
    network: { id: 1, addresses: [LOOPBACK], dns: [SERVER], redirects },
    async close() {
      await Promise.all(sockets.map(([, socket]) => once(socket.close(), 'close')));
    },
  };
}

export type StandInServer = Awaited<ReturnType<typeof startStandInServer>>;
