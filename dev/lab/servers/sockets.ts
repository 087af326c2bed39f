import { createSocket } from 'node:dgram';
import { createServer, isIPv6, type Socket } from 'node:net';

export function serveUdp(
  address: string,
  port: number,
  reply: (message: Buffer, fromPort: number) => Buffer,
) {
  const socket = createSocket(isIPv6(address) ? 'udp6' : 'udp4');
  // The callback takes the error of a sender that has gone.
  socket.on('message', (message, from) =>
    socket.send(reply(message, from.port), from.port, from.address, () => {}),
  );
  return socket.bind(port, address);
}

export function serveTcp(address: string, port: number, serve: (socket: Socket) => void) {
  return createServer({ allowHalfOpen: true, noDelay: true }, (socket) => {
    serve(socket.on('error', () => socket.destroy()));
  }).listen({ host: address, port, backlog: 4096 });
}
