import dns from 'dns-packet';
import { SERVER } from '../lab/addresses';
import type { StandInAdapter } from './StandInAdapter';
import { DOWNLOAD_BYTES, DOWNLOAD_PORT } from './standInServer';
import { decodeDatagram, encodeDatagram, HEADERS } from './udp';

const TICK_MS = 20;
const CHUNKS_PER_REQUEST = 8;
/** Requests weigh about a tenth of what they fetch, as a browser's do. */
const REQUEST_BYTES_PER_CHUNK = 110;
const DOWNLOADER_PORT = 40_000;
const CLIENT_PORTS = 20_000;

/** What runs on a demo computer. It sends real packets into the adapter. */
export class Programs {
  adapter: StandInAdapter | null = null;
  /** IP bytes so far. */
  readonly totals = { up: 0, down: 0 };
  private readonly waiting = new Map<number, (reply: Buffer | null) => void>();
  private exchanges = 0;
  private downloader?: NodeJS.Timeout;

  readonly receive = (packet: Buffer) => {
    this.totals.down += packet.length;
    const datagram = decodeDatagram(packet);
    if (datagram) this.waiting.get(datagram.toPort)?.(Buffer.from(datagram.payload));
  };

  /** Downloads at this rate from the stand-in server. Zero stops it. */
  readonly setTraffic = (kbps: number) => {
    clearInterval(this.downloader);
    if (kbps === 0) return;
    const chunksPerMs = kbps / 8 / (HEADERS + DOWNLOAD_BYTES);
    let due = 0;
    let lastTick = performance.now();
    this.downloader = setInterval(() => {
      // A stalled process must not make up for lost time in one burst.
      due += Math.min(performance.now() - lastTick, 5 * TICK_MS) * chunksPerMs;
      lastTick = performance.now();
      while (due >= 1) {
        const chunks = Math.min(Math.floor(due), CHUNKS_PER_REQUEST);
        due -= chunks;
        const request = Buffer.alloc(chunks * REQUEST_BYTES_PER_CHUNK, chunks);
        this.send(DOWNLOADER_PORT, SERVER, DOWNLOAD_PORT, request);
      }
    }, TICK_MS);
  };

  /** Sends one datagram, and gives the reply, or null if none comes in time. */
  readonly exchange = async (to: string, toPort: number, payload: Buffer, waitMs = 10_000) => {
    const port = DOWNLOADER_PORT + 1 + (this.exchanges++ % CLIENT_PORTS);
    let timer: NodeJS.Timeout | undefined;
    const reply = await new Promise<Buffer | null>((resolve) => {
      this.waiting.set(port, resolve);
      timer = setTimeout(() => resolve(null), waitMs).unref();
      this.send(port, to, toPort, payload);
    });
    clearTimeout(timer);
    this.waiting.delete(port);
    return reply;
  };

  /** Asks the phone for a name's IPv4 addresses. Null without an answer. */
  readonly lookup = async (name: string): Promise<string[] | null> => {
    const server = this.adapter?.plan?.dns;
    const flags = dns.RECURSION_DESIRED;
    const query = dns.encode({ type: 'query', id: 1, flags, questions: [{ type: 'A', name }] });
    const reply = server && (await this.exchange(server, 53, query));
    if (!reply) return null;
    const { answers = [] } = dns.decode(reply);
    return answers.flatMap((answer) => (answer.type === 'A' ? answer.data : []));
  };

  private send(fromPort: number, to: string, toPort: number, payload: Buffer) {
    if (!this.adapter?.plan) return;
    const [from] = this.adapter.plan.ipv4.split('/');
    this.totals.up += HEADERS + payload.length;
    this.adapter.send(encodeDatagram({ from, fromPort, to, toPort, payload }));
  }
}
