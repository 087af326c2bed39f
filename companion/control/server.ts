import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';
import { commandSchema, type Controller } from '../core/commands';
import { toProblem } from '../core/errors';
import type { Status } from '../core/status';
import { createSecret, proofOf, sameSecret } from './secrets';

export const LOOPBACK = '127.0.0.1';

const MAX_COMMAND_BYTES = 4096;
/** How long answers that are under way may take once the server closes. */
const CLOSING_MS = 1000;

const HEADERS = {
  'cache-control': 'no-store',
  connection: 'close',
  'content-security-policy':
    "default-src 'self'; base-uri 'none'; form-action 'none'; frame-ancestors 'none'",
  'cross-origin-resource-policy': 'same-origin',
  'x-content-type-options': 'nosniff',
};

export interface Asset {
  type: string;
  body: Buffer | string;
}

interface ServerOptions {
  /** Files by path. They hold no secret, so they need no token. */
  assets?: Map<string, Asset>;
  /** Told how many clients follow the status, whenever that changes. */
  onViewers?(count: number): void;
}

export interface ControlServer {
  port: number;
  token: string;
  close(): Promise<void>;
}

/** Serves a controller on a free loopback port, to whoever has the token. */
export async function startServer(
  controller: Omit<Controller, 'close'>,
  { assets, onViewers }: ServerOptions = {},
): Promise<ControlServer> {
  const token = createSecret();
  const viewers = new Set<ServerResponse>();
  const commands = new Set<ServerResponse>();
  const server = createServer().listen(0, LOOPBACK);
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  const origin = `http://${LOOPBACK}:${port}`;

  function streamStatus(response: ServerResponse) {
    const send = (status: Status) => {
      if (response.writableEnded || response.writableNeedDrain) return;
      response.write(`${JSON.stringify(status)}\n`);
    };
    const unsubscribe = controller.subscribe(send);
    viewers.add(response);
    onViewers?.(viewers.size);
    // A suspended reader gets no backlog, only the newest status once it reads again.
    response.on('drain', () => send(controller.status()));
    response.once('close', () => {
      unsubscribe();
      viewers.delete(response);
      onViewers?.(viewers.size);
    });
    response.setHeader('content-type', 'application/x-ndjson');
    send(controller.status());
  }

  async function runCommand(request: IncomingMessage, response: ServerResponse) {
    const fits = Number(request.headers['content-length']) <= MAX_COMMAND_BYTES;
    if (!fits) return response.writeHead(413).end();
    const command = commandSchema.safeParse(await json(request).catch(() => null));
    if (!command.success) return response.writeHead(400).end();
    commands.add(response.once('close', () => commands.delete(response)));
    await controller.run(command.data).then(
      () => response.writeHead(204).end(),
      (error) => response.writeHead(409).end(JSON.stringify(toProblem(error))),
    );
  }

  server.on('request', (request, response) => {
    const { headers, method, url = '' } = request;
    const [path, query = ''] = url.split('?');
    for (const [name, value] of Object.entries(HEADERS)) response.setHeader(name, value);

    // Another host is a web site that points its own name at loopback.
    const ownSite = `http://${headers.host}` === origin && (headers.origin ?? origin) === origin;
    if (!ownSite) return response.writeHead(403).end();
    const asset = assets?.get(path);
    if (asset) return response.writeHead(200, { 'content-type': asset.type }).end(asset.body);
    if (path === '/proof') return response.end(proofOf(token, port, query));

    const hasToken = sameSecret(headers.authorization ?? '', `Bearer ${token}`);
    if (!hasToken) return response.writeHead(401).end();
    if (method === 'GET' && path === '/status') return streamStatus(response);
    if (method === 'POST' && path === '/command') return runCommand(request, response);
    response.writeHead(404).end();
  });

  return {
    port,
    token,
    async close() {
      server.close();
      const signal = AbortSignal.timeout(CLOSING_MS);
      const answers = [...viewers, ...commands].map((open) => once(open, 'close', { signal }));
      for (const viewer of viewers) viewer.end();
      await Promise.allSettled(answers);
      server.closeAllConnections();
    },
  };
}
