/** All that an operating system provides. Expected failures are thrown as `CompanionError`. */
import type { OnReadOpts, Socket } from 'node:net';

export type Unsubscribe = () => void;

/** How the computer's network looks while the tunnel stands. */
export interface NetworkPlan {
  /** The adapter's addresses, with their prefix lengths. */
  ipv4: string;
  ipv6: string | null;
  gateway: string;
  mtu: number;
  mode: 'all' | 'listed';
  /** The only name server that the computer may ask, or null to give it back its own. */
  dns: string | null;
  /** Ranges of both families that point at the adapter, never a /0. IPv6 ones come without `ipv6` too. */
  routes: string[];
}

export interface RouteChange {
  add: string[];
  remove: string[];
}

/**
 * The virtual adapter, as the main thread sees it. That thread carries packets from the phone;
 * the pump's worker carries them to the phone, through an `AdapterPort`.
 */
export interface Adapter {
  /** Cloned to the worker and given to `PacketDriver.openPort`. */
  handle: unknown;
  /** The largest TCP packet that `write` takes, at most 65,535. */
  maxPacket: number;
  /** Hands the system one IP packet, which is valid only during the call. Never throws: a refused packet is dropped. */
  write(packet: Buffer): void;
  /** Ends the port's current `wait`, or else its next one. */
  wake(): void;
  /** Calls never overlap. `change` leads from the last plan's routes to these; add before removing. */
  apply(plan: NetworkPlan, change: RouteChange): Promise<void>;
  /** Removes the adapter with its addresses, routes and DNS. The worker has ended by now. */
  close(): Promise<void>;
}

/** The adapter, as the worker sees it. `read` or `wait` throws once the adapter is gone. */
export interface AdapterPort {
  /** The next IP packet (TCP up to 65,535 bytes), valid until the next call, or null. Never blocks. */
  read(): Uint8Array | null;
  /** Blocks, with no timeout, until there is a packet or `Adapter.wake` is called. */
  wait(): void;
}

/** What the pump's worker thread needs. It is bundled apart, so it should import little. */
export interface PacketDriver {
  openPort(handle: unknown): AdapterPort;
  /** Needed where `Wire.share` exists. */
  openWire?(descriptor: number): WireWriter;
}

export interface WireWriter {
  /** Blocks until every byte is written. False when the connection has failed or was severed. */
  write(bytes: Uint8Array): boolean;
  close(): void;
}

export interface Endpoint {
  /** An IPv4 address. */
  host: string;
  port: number;
  /** The `NetworkLink` that it lies on, or null for loopback and typed addresses beyond a router. */
  link: string | null;
}

/** A TCP connection to the phone. */
export interface Wire {
  socket: Socket;
  /** Duplicates the descriptor, so that the worker writes without a hop through the main thread. */
  share?(): number;
  /** Destroys the socket and fails any write that blocks on a duplicate. May be called again. */
  sever(): void;
}

export interface DialOptions {
  /** Goes to the `net.Socket`, which then reads into the core's own buffer. */
  onread: OnReadOpts;
  /** Gives up the attempt. It means nothing once connected. */
  signal: AbortSignal;
}

/** An interface that is up and has a carrier, other than loopback and our adapter. */
export interface NetworkLink {
  name: string;
  /** `usb` is anything that may be a phone's USB network sharing. */
  kind: 'wifi' | 'usb' | 'other';
  /** IPv4, with prefix lengths. */
  addresses: string[];
  /** The IPv4 router that the link names, also while its routes are suppressed. */
  gateway: string | null;
}

export interface Group {
  name: string;
  passphrase: string;
}

export interface Network {
  links(): Promise<NetworkLink[]>;
  /** Fires when a link's carrier, address or router changes, but not for our own adapter. */
  onChange(listener: () => void): Unsubscribe;
  /** `dialWithNode` serves where the system offers nothing better. */
  dial(endpoint: Endpoint, options: DialOptions): Promise<Wire>;
  /**
   * Suppresses the default routes and DNS of exactly these links, on both families, and restores
   * any others. Called again after each change, and with none on exit. Calls never overlap, and one
   * that finds nothing to do must cause no `onChange`.
   */
  suppress(links: string[]): Promise<void>;
  /** Resolves once the system has accepted the request to join. */
  joinGroup(group: Group): Promise<void>;
}

/** Text that only administrators can read, replaced atomically. */
export interface PrivateFile {
  /** Null when there is none. */
  read(): Promise<string | null>;
  write(text: string): Promise<void>;
  remove(): Promise<void>;
}

/** The system's service manager, which starts `towline service run` at boot. */
export interface Service {
  isEnabled(): Promise<boolean>;
  /** Registers and starts it. The service waits its turn while another instance runs. */
  enable(): Promise<void>;
  /** Unregisters it, then asks it to stop without waiting, since the caller may be the service. */
  disable(): Promise<void>;
  /** Runs `body` as the service, and aborts its signal when the manager says stop. */
  run(body: (stop: AbortSignal) => Promise<void>): Promise<void>;
}

export interface Platform {
  os: 'linux' | 'windows';
  network: Network;
  service: Service;
  /** The computer's key and its pairings. */
  keyFile: PrivateFile;
  /** Where the running instance leaves its port and token for the other commands. */
  instanceFile: PrivateFile;
  /** Takes the one instance's lock, which dies with the process, and gives its release; null if another holds it. */
  lockInstance(): (() => void) | null;
  /** A blank adapter: no address, route or DNS until `apply`. */
  openAdapter(): Promise<Adapter>;
  /** Undoes what a crashed run left. Called only while no other instance runs. */
  cleanUp(): Promise<void>;
  hasRights(): boolean;
  /** Runs this program again with those rights (pkexec, UAC), and gives its exit status. */
  elevate(args: string[]): Promise<number>;
  /** Opens the page as the ordinary user. */
  openBrowser(url: string): Promise<void>;
  /** Runs a program on the ordinary user's PATH, as that user. Null if it is absent, fails or takes 5 s. */
  runAsUser(program: string, args: string[]): Promise<string | null>;
}
