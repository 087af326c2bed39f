import { createHash } from 'node:crypto';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import { pipeline } from 'node:stream/promises';
import { pattern } from '../pattern';

async function respond(request: IncomingMessage, response: ServerResponse) {
  const [, page, size] = (request.url ?? '/').split('/');
  if (page === 'bytes') {
    response.setHeader('content-length', size);
    await pipeline(pattern(Number(size)), response);
  } else if (page === 'sha256') {
    await pipeline(request, createHash('sha256').setEncoding('hex'), response);
  } else if (page === 'whoami') {
    response.end(request.socket.remoteAddress);
  } else {
    response.setHeader('content-type', 'text/html');
    response.end('<title>Towline lab</title>\n<h1>Hello from example.test</h1>\n');
  }
}

export function serveWeb(address: string) {
  return createServer({ requestTimeout: 0 }, (request, response) => {
    respond(request, response).catch(() => response.destroy());
  }).listen({ host: address, port: 80, backlog: 4096 });
}
