import { once } from 'node:events';
import { ECHO_PORT, SERVER, SERVER_V6, SERVERS } from '../addresses';
import { answerQuery, answerStream } from './names';
import { serveTcp, serveUdp } from './sockets';
import { serveWeb } from './web';

const listeners = [
  ...SERVERS.flatMap((address) => [
    serveWeb(address),
    serveUdp(address, ECHO_PORT, (message) => message),
    serveTcp(address, ECHO_PORT, (socket) => socket.pipe(socket)),
  ]),
  // Port 53 of the second address stays free for a test's own name server.
  ...[SERVER, SERVER_V6].flatMap((address) => [
    serveUdp(address, 53, answerQuery),
    serveTcp(address, 53, answerStream),
  ]),
];
await Promise.all(listeners.map((listener) => once(listener, 'listening')));
console.log('ready');
