import { existsSync, statSync } from 'node:fs';
import { execa } from 'execa';
import { beforeAll, expect, test } from 'vitest';
import { MOBILE, MOBILE_V6, SERVER, SERVER_V6 } from '../../dev/lab/addresses';
import { iperf } from '../../dev/lab/iperf';
import { describeLab, downloads, seenAs, uploads } from '../support/lab';

describeLab('a paired computer', { tools: ['dig', 'iperf3'] }, (lab) => {
  let computer;
  beforeAll(async () => void (computer = await lab.addConnectedComputer()));

  test('appears under the phone’s mobile addresses, though the phone’s kernel forwards nothing', async () => {
    expect([await seenAs(computer), await seenAs(computer, SERVER_V6)]).toEqual([
      MOBILE,
      MOBILE_V6,
    ]);
    expect(await lab.phone.sh('sysctl -n net.ipv4.ip_forward')).toBe('0');
  });

  test.each(['+notcp', '+tcp', '@fd74:6f77:6c69::1'])('resolves names with dig %s', async (way) => {
    expect(await computer.sh(`dig +short ${way} example.test A example.test AAAA`)).toBe(
      `${SERVER}\n${SERVER_V6}`,
    );
  });

  test.each([SERVER, SERVER_V6])(
    'moves 200 MB each way to %s with matching hashes',
    async (host) => {
      expect([
        await downloads(computer, 200e6, host),
        await uploads(computer, 200e6, host),
      ]).toEqual([true, true]);
    },
  );

  test.each([
    '-n 20M',
    '-n 20M -R -P 8',
    '-t 1 --bidir',
    '-u -b 20M -t 1 -l 1200',
    '-u -b 20M -t 1 -l 1200 -R',
  ])('runs iperf3 %s', async (args) => {
    expect((await iperf(computer, lab.internet, args)).bytes).toBeGreaterThan(1e5);
  });

  test('keeps its keys from other users', () => {
    const modes = ['/var/lib/towline', '/var/lib/towline/keys.json'].map(
      (file) => statSync(computer.path(file)).mode & 0o777,
    );
    expect(modes).toEqual([0o700, 0o600]);
  });

  test('npm run lab runs a command on one, gives its status and leaves nothing behind', async () => {
    const script =
      'echo $LAB_COMPUTER $LAB_PHONE $LAB_INTERNET; curl -s http://example.test/; ip netns exec $LAB_INTERNET ip -o address; exit 3';
    const { stdout, exitCode } = await execa({ reject: false })`npm run -s lab -- sh -c ${script}`;
    expect(exitCode).toBe(3);
    expect(stdout).toMatch(/Hello from example\.test.*203\.0\.113\.11/s);
    expect(
      stdout
        .split('\n')[0]
        .split(' ')
        .map((name) => existsSync(`/run/netns/${name}`)),
    ).toEqual([false, false, false]);
  });
});
