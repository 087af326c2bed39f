import { once } from 'node:events';
import { Readable } from 'node:stream';
import { pattern } from '../pattern';
import {
  COUNT_PORT,
  DEAF_PORT,
  ECHO_PORT,
  LATE_BYTES,
  LATE_PORT,
  MIRROR_PORT,
  SERVER,
  SERVER_V6,
  SERVERS,
} from '../addresses';
import { answerQuery, answerStream } from './names';
import { serveTcp, serveUdp } from './sockets';
import { serveWeb } from './web';

const listeners = [
  ...SERVERS.flatMap((address) => [
    serveWeb(address),
    serveUdp(address, ECHO_PORT, (message) => message),
    serveTcp(address, ECHO_PORT, (socket) => socket.pipe(socket)),
    serveUdp(address, MIRROR_PORT, (message, port) =>
      Buffer.concat([Buffer.of(port >> 8, port), message.subarray(2)]),
    ),
    serveTcp(address, COUNT_PORT, (socket) =>
      socket.on('data', () => {
        const total = Buffer.alloc(8);
        total.writeDoubleBE(socket.bytesRead);
        socket.write(total);
      }),
    ),
    serveTcp(address, DEAF_PORT, (socket) => socket.pause()),
    serveTcp(address, LATE_PORT, (socket) =>
      socket
        .resume()
        .on('end', () => setTimeout(() => Readable.from(pattern(LATE_BYTES)).pipe(socket), 1000)),
    ),
  ]),
  // Port 53 of the second address stays free for a test's own name server.
  ...[SERVER, SERVER_V6].flatMap((address) => [
    serveUdp(address, 53, answerQuery),
    serveTcp(address, 53, answerStream),
  ]),
];
await Promise.all(listeners.map((listener) => once(listener, 'listening')));
console.log('ready');
