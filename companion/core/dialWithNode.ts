import { once } from 'node:events';
import { connect } from 'node:net';
import type { DialOptions, Endpoint, Wire } from './platform';

export async function dialWithNode(
  { host, port }: Endpoint,
  { onread, signal }: DialOptions,
): Promise<Wire> {
  const socket = connect({ host, port, onread });
  try {
    await once(socket, 'connect', { signal });
  } catch (error) {
    socket.destroy();
    throw error;
  }
  return { socket, sever: () => socket.destroy() };
}
