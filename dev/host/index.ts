import type { Engine } from '../../src/services';
import type { EngineEvent } from '../../src/types/engine';
import { buildHost } from './build';
import { launch } from './launch';

/** Without namespaces, the address that a computer dials decides its transport. */
export const LOOPBACK_USB = '127.0.0.1';
/** Counts as the interface `p2p0`. */
export const LOOPBACK_WIFI_DIRECT = '127.0.49.1';

/** What stands for mobile data. */
export interface HostNetwork {
  /** A new id is a new network, which ends the flows of the old one. */
  id: number;
  /** The phone's own. Every socket is tied to the device that has them. */
  addresses: string[];
  /** The carrier's name servers, asked on port 53. */
  dns: string[];
  mtu?: number;
  /** Makes every socket fail to bind, as a VPN on the phone does. */
  vpn?: boolean;
  /**
   * Loopback servers that stand for the internet's, each side as `ip:port`. With this list nothing
   * else is reached, name servers included, and `addresses` need not exist.
   */
  redirects?: { from: string; to: string }[];
}

export interface HostOptions {
  /** A command that runs the JVM, such as the lab's nsenter. */
  prefix?: readonly string[];
  /** 0 picks a free one. */
  port?: number;
  /** Every address under a `prefix`, and otherwise the two loopback ones. */
  listenOn?: string | string[];
  heapMb?: number;
  javaOptions?: string[];
}

export type Host = Awaited<ReturnType<typeof startHost>>;

/** Runs the real engine on this machine's JVM. It has no mobile data until `setNetwork`. */
export async function startHost({
  prefix = [],
  port = 47800,
  listenOn = prefix.length > 0 ? '0.0.0.0' : [LOOPBACK_USB, LOOPBACK_WIFI_DIRECT],
  heapMb = 128,
  javaOptions = [],
}: HostOptions = {}) {
  const java = [
    ...['java', `-Xmx${heapMb}m`, '-Xms24m', '-Xmn8m', '-XX:+UseSerialGC', '-XX:-UsePerfData'],
    ...['-XX:+ExitOnOutOfMemoryError', ...javaOptions, '-jar', await buildHost()],
  ];
  const listeners = new Set<(event: EngineEvent) => void>();
  let network: HostNetwork | null = null;
  let output = '';

  const start = () =>
    launch([...prefix, ...java, String(port), ...[listenOn].flat()], {
      onEvent: (event) => listeners.forEach((listener) => listener(event)),
      onOutput: (text) => (output += text),
    });
  let jvm = start();
  port = await jvm.port;

  const engine: Engine = {
    send: (command) => jvm.send(command),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };

  return {
    engine,
    port,
    get pid() {
      return jvm.pid;
    },
    /** Resolves once the engine has been told. */
    async setNetwork(next: HostNetwork | null) {
      network = next;
      await jvm.ask({ type: 'network', network });
    },
    /** Resolves once the engine has been handed every command so far. */
    caughtUp: () => jvm.ask({ type: 'hello' }),

    /** Kills the engine, as Android might, and starts a new run on the same port and network. */
    async restart() {
      await jvm.kill();
      jvm = start();
      await Promise.all([jvm.port, jvm.ask({ type: 'network', network })]);
    },
    stop: () => jvm.stop(),
    /** All that it has logged, over every run. A healthy engine logs nothing. */
    output: () => output,
  };
}
