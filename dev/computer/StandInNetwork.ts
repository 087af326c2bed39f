import { dialWithNode } from '../../companion/core/dialWithNode';
import { CompanionError } from '../../companion/core/errors';
import type {
  DialOptions,
  Endpoint,
  Network,
  NetworkLink,
  Wire,
} from '../../companion/core/platform';
import type { Transport } from '../../src/types/engine';

/** The desktop host counts a link to the first address as Wi-Fi Direct, and to the second as USB. */
const LINKS: Record<Transport, NetworkLink> = {
  wifi_direct: { name: 'wlan0', kind: 'wifi', addresses: ['127.0.49.2/24'], gateway: '127.0.49.1' },
  usb: { name: 'usb0', kind: 'usb', addresses: ['127.0.0.2/24'], gateway: '127.0.0.1' },
};

/** A computer's two ways to the phone, both on loopback. */
export class StandInNetwork implements Network {
  /** The links that the core wants out of ordinary use. */
  suppressed: string[] = [];
  private up: NetworkLink[] = [];
  private readonly wires = new Map<Wire, NetworkLink>();
  private readonly listeners = new Set<() => void>();

  constructor(private readonly port: number) {}

  setLinks(transports: Transport[]) {
    this.up = transports.map((transport) => LINKS[transport]);
    for (const [wire, link] of this.wires) if (!this.up.includes(link)) wire.sever();
    for (const listener of this.listeners) listener();
  }

  async links() {
    return this.up;
  }

  onChange(listener: () => void) {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  async dial(endpoint: Endpoint, options: DialOptions) {
    const link = this.up.find(({ gateway }) => gateway === endpoint.host);
    if (!link) throw new Error('That link is down.');
    const wire = await dialWithNode({ ...endpoint, port: this.port }, options);
    this.wires.set(wire, link);
    wire.socket.once('close', () => this.wires.delete(wire));
    return wire;
  }

  async suppress(links: string[]) {
    this.suppressed = links;
  }

  async joinGroup(): Promise<void> {
    throw new CompanionError('no_wifi');
  }
}
