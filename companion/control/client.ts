import { once } from 'node:events';
import { request, type IncomingMessage, type RequestOptions } from 'node:http';
import { createInterface } from 'node:readline';
import { json, text } from 'node:stream/consumers';
import type { Controller } from '../core/commands';
import { CompanionError, type Problem } from '../core/errors';
import type { Status } from '../core/status';
import { createSecret, proofOf, sameSecret } from './secrets';
import { LOOPBACK } from './server';

const PROOF_MS = 5000;

export interface InstanceAddress {
  port: number;
  token: string;
}

export interface RemoteController extends Controller {
  /** Resolves once the instance has gone, or this controller was closed. */
  ended: Promise<void>;
}

function send(options: RequestOptions, body?: string): Promise<IncomingMessage> {
  return new Promise((resolve, reject) => {
    request({ host: LOOPBACK, agent: false, ...options }, resolve)
      .on('error', reject)
      .end(body);
  });
}

/** After a crash, anyone may listen on the port that the instance left behind. */
async function checkProof({ port, token }: InstanceAddress) {
  const challenge = createSecret();
  const expected = proofOf(token, port, challenge);
  const signal = AbortSignal.timeout(PROOF_MS);
  const response = await send({ port, path: `/proof?${challenge}`, signal });
  const fits = Number(response.headers['content-length']) === expected.length;
  if (fits && sameSecret(await text(response), expected)) return;
  response.destroy();
  throw new CompanionError('not_running');
}

/** Rejects unless the instance that wrote this address still answers there. */
export async function attach(address: InstanceAddress): Promise<RemoteController> {
  await checkProof(address);
  const target = { port: address.port, headers: { authorization: `Bearer ${address.token}` } };
  const stream = await send({ ...target, path: '/status' });
  const ended = new Promise<void>((resolve) => stream.once('close', resolve));
  const listeners = new Set<(status: Status) => void>();
  let status: Status;
  const lines = createInterface({ input: stream })
    .on('error', () => stream.destroy())
    .on('line', (line) => {
      status = JSON.parse(line);
      for (const listener of listeners) listener(status);
    });
  await once(lines, 'line');

  return {
    ended,
    status: () => status,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    async run(command) {
      const post = { ...target, method: 'POST', path: '/command' };
      const response = await send(post, JSON.stringify(command)).catch(() => {
        throw new CompanionError('not_running');
      });
      if (response.statusCode === 409) {
        const { code, detail } = (await json(response)) as Problem;
        throw new CompanionError(code, detail);
      }
      response.resume();
      if (response.statusCode !== 204)
        throw new CompanionError('unexpected', response.statusMessage);
    },
    async close() {
      stream.destroy();
      await ended;
    },
  };
}
