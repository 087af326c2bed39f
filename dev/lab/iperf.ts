import { SERVER } from './addresses';
import type { Machine } from './Machine';
import { printed } from './waiting';

interface Sum {
  bytes: number;
  seconds: number;
  bits_per_second: number;
  lost_percent: number;
}

let lastPort = 5200;

/** Runs iperf3 with these arguments against a server of its own, and gives what the receiver saw. */
export async function iperf(
  client: Machine,
  internet: Machine,
  args: string,
  host = SERVER,
): Promise<Sum> {
  const port = String(++lastPort);
  const server = internet.spawn('iperf3', [
    '--server',
    '--one-off',
    '--forceflush',
    '--bind',
    host,
    '--port',
    port,
  ]);
  try {
    await printed(server, /listening/);
    const { stdout } = await client.spawn(
      'iperf3',
      ['--json', '--client', host, '--port', port, ...args.split(' ')],
      { timeout: 120_000 },
    );
    const { error, end } = JSON.parse(stdout);
    if (error) throw new Error(`iperf3 ${args}: ${error}`);
    return end.sum_received;
  } finally {
    server.kill();
  }
}
