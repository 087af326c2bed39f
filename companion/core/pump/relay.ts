/**
 * Where threads cannot share a socket, the worker's batches go through the main thread.
 * One shared cell counts the bytes on their way, so that a full socket still blocks the worker.
 */
import type { Socket } from 'node:net';
import type { WireWriter } from '../platform';

const MAX_UNWRITTEN_BYTES = 256 * 1024;
const FAILED = -(2 ** 30);

/** The main thread's end. */
export function createRelay(socket: Socket) {
  const cell = new Int32Array(new SharedArrayBuffer(4));
  const add = (change: number) => {
    Atomics.add(cell, 0, change);
    Atomics.notify(cell, 0);
  };
  socket.once('close', () => add(FAILED));
  return { cell, write: (bytes: Uint8Array) => socket.write(bytes, () => add(-bytes.length)) };
}

/** The worker's end. */
export function openRelay(
  cell: Int32Array,
  post: (bytes: Uint8Array<ArrayBuffer>) => void,
): WireWriter {
  return {
    write(bytes) {
      let unwritten;
      while ((unwritten = Atomics.load(cell, 0)) > MAX_UNWRITTEN_BYTES)
        Atomics.wait(cell, 0, unwritten);
      if (unwritten < 0) return false;
      Atomics.add(cell, 0, bytes.length);
      post(new Uint8Array(bytes));
      return true;
    },
    close() {},
  };
}
