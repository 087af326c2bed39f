import type { AddressInfo } from 'node:net';
import { WebSocketServer, type WebSocket } from 'ws';
import { startStandInServer } from '../../computer';
import { startHost } from '../../host';
import { SOCKET_PATH, type News, type Order } from '../messages';
import { Computers } from './Computers';
import type { PageServer } from './page';

interface WorkbenchOptions {
  /** 0 picks a free one. */
  enginePort: number;
  /** Where the demo computers and their keys outlive a run. */
  computersFile?: string;
}

/** Runs the real engine and the demo computers behind a page. */
export async function startWorkbench(
  pages: PageServer,
  { enginePort, computersFile }: WorkbenchOptions,
) {
  const [host, internet] = await Promise.all([
    startHost({ port: enginePort }),
    startStandInServer(),
  ]);
  const { address, port } = pages.httpServer.address() as AddressInfo;
  const origins = [address, 'localhost'].map((name) => `http://${name}:${port}`);
  let page: WebSocket | undefined;
  let networks = 0;

  const tell = (news: News) => page?.send(JSON.stringify(news));
  const report = () => tell({ news: 'computers', computers: computers.reports() });
  const computers = new Computers(host.port, report, computersFile);
  host.engine.subscribe((event) => tell({ news: 'engine', event }));
  await computers.restore();

  async function obey(message: Order) {
    switch (message.order) {
      case 'engine':
        return host.engine.send(message.command);
      case 'mobileData':
        return host.setNetwork(
          message.on ? { ...internet.network, id: ++networks, vpn: message.vpn } : null,
        );
      case 'restartEngine':
        return host.restart();
      case 'addComputer':
        return computers.add(message.setup);
      case 'changeComputer':
        return computers.change(message.id, message.changes);
      case 'act':
        return computers.act(message.id, message.action);
    }
  }

  const sockets = new WebSocketServer({ noServer: true });
  pages.httpServer.on('upgrade', (request, socket, head) => {
    if (request.url !== SOCKET_PATH) return;
    // Any site can open a WebSocket to loopback, but none can forge its origin.
    if (!origins.includes(request.headers.origin ?? '')) return socket.destroy();
    sockets.handleUpgrade(request, socket, head, (opened) => {
      // One engine has one app, so the newest tab takes over.
      page?.close();
      page = opened.on('message', (data) => obey(JSON.parse(String(data))).catch(console.error));
      report();
    });
  });

  return {
    url: `${origins[0]}/`,
    host,
    computers,
    async close() {
      page?.terminate();
      await computers.close();
      await Promise.all([host.stop(), internet.close(), pages.close()]);
    },
  };
}
