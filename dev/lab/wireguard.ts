import { generateKeyPairSync } from 'node:crypto';
import { existsSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import type { Machine } from './Machine';
import { until } from './waiting';

export const WIREGUARD_SERVER = '10.99.0.1';
export const WIREGUARD_CLIENT = '10.99.0.2';
const PORT = 51820;

function newKeys() {
  const { d = '', x = '' } = generateKeyPairSync('x25519').privateKey.export({ format: 'jwk' });
  const [secret, known] = [d, x].map((key) => Buffer.from(key, 'base64url').toString('base64'));
  return { secret, known };
}

async function startEnd(machine: Machine, address: string, settings: string[]) {
  const program = machine.spawn('wireguard-go', ['--foreground', 'wg0']);
  await until('wireguard-go', () => existsSync(machine.path('/run/wireguard/wg0.sock')));
  await writeFile(machine.path('/run/wg0.conf'), ['[Interface]', ...settings].join('\n'));
  await machine.run('wg', ['setconf', 'wg0', '/run/wg0.conf']);
  await machine.ip(`address add ${address}/24 dev wg0`, 'link set wg0 up');
  return program.pid!;
}

/** A wireguard-go tunnel at its default MTU, which takes the client's default route as wg-quick does. */
export async function startWireGuard(client: Machine, server: Machine, endpoint: string) {
  const [ours, theirs] = [newKeys(), newKeys()];
  const [clientPid, serverPid] = await Promise.all([
    startEnd(client, WIREGUARD_CLIENT, [
      `PrivateKey=${ours.secret}`,
      `FwMark=${PORT}`,
      '[Peer]',
      `PublicKey=${theirs.known}`,
      'AllowedIPs=0.0.0.0/0',
      `Endpoint=${endpoint}:${PORT}`,
    ]),
    startEnd(server, WIREGUARD_SERVER, [
      `PrivateKey=${theirs.secret}`,
      `ListenPort=${PORT}`,
      '[Peer]',
      `PublicKey=${ours.known}`,
      `AllowedIPs=${WIREGUARD_CLIENT}`,
    ]),
  ]);
  await client.ip(
    `route add default dev wg0 table ${PORT}`,
    `rule add not fwmark ${PORT} table ${PORT}`,
    'rule add table main suppress_prefixlength 0',
  );
  return { clientPid, serverPid };
}
