import { beforeAll, expect, test } from 'vitest';
import {
  GATEWAY,
  GROUP_OWNER,
  MOBILE,
  MOBILE_V6,
  SECOND_SERVER,
  SERVER,
  SERVER_V6,
  SILENT,
} from '../../dev/lab/addresses';
import { descriptorsOf } from '../../dev/lab/processes';
import { describeLab, seenAs, withRules } from '../support/lab';

describeLab('UDP, ping and what cannot be carried', { tools: ['ping', 'tc'] }, (lab) => {
  let computer;
  const descriptors = () => descriptorsOf(lab.phone.host.pid);
  const ping = async (args) => (await computer.spawn('ping', ['-n', ...args.split(' ')])).stdout;
  beforeAll(async () => void (computer = await lab.addConnectedComputer()));

  test('mDNS, SSDP and broadcasts open no socket and cost nothing', async () => {
    const before = [descriptors(), await lab.phone.counted()];
    await computer.ip('route add 224.0.0.0/4 dev towline0');
    await withRules(computer, 'postrouting', 'oifname towline0 counter', async (entered) => {
      await computer.sh(`echo >/dev/udp/224.0.0.251/5353; echo >/dev/udp/239.255.255.250/1900; echo >/dev/udp/ff02::fb%towline0/5353
        ping -b -c1 -W0.5 -I towline0 255.255.255.255 || ping -b -c1 -W0.5 10.47.80.3 || true`);
      expect(await entered()).toBeGreaterThan(200);
    });
    expect([descriptors(), await lab.phone.counted()]).toEqual(before);
  });

  test('one socket has one outside port, and each reply shows its true sender', async () => {
    const [first, second] = await computer.probes.outsidePorts([SERVER, SECOND_SERVER]);
    expect([first.from, second]).toEqual([SERVER, { port: first.port, from: SECOND_SERVER }]);
  });

  test.each([SERVER, SERVER_V6])(
    'datagrams of up to 65,507 bytes come back whole from %s',
    async (host) => {
      const sizes = [0, 1, 1352, 1372, 1373, 1472, 1473, 9000, 30_000, 65_507];
      expect(await computer.probes.echoDatagrams(host, sizes)).toEqual(sizes.map(() => true));
    },
  );

  test('a lost fragment costs its own datagram, and spoils no other', async () => {
    await computer.nft(
      'table netdev lossy { chain out { type filter hook egress device towline0 priority 0; numgen inc mod 23 5 drop; }; }',
    );
    const results = await computer.probes
      .echoDatagrams(SERVER, Array(20).fill(9000), 300)
      .finally(() => computer.nft('delete table netdev lossy'));
    expect(new Set(results)).toEqual(new Set([true, null]));
  });

  test('200 lookups a second leave few descriptors, and a running call keeps its port', async () => {
    const before = descriptors();
    const [call, ...answered] = await Promise.all([
      computer.probes.call(8),
      ...[GATEWAY, SERVER].map((server) => computer.probes.lookups({ server, count: 1500 })),
    ]);
    for (const times of answered) expect(times.length).toBeGreaterThan(1400);
    expect(call.ports).toHaveLength(1);
    expect(descriptors()).toBeLessThan(before + 600);
    await expect.poll(descriptors).toBeLessThan(before + 10);
  });

  test.each([SERVER, SERVER_V6])('ping reaches %s, in fragments too', async (host) => {
    expect(await ping(`-c 2 -i 0.2 -w 20 ${host}`)).toContain('2 received');
    expect(await ping(`-c 1 -w 20 -s 5000 ${host}`)).toContain('5008 bytes from');
  });

  test('ping shows the true delay, and no reply is invented', async () => {
    expect(await ping(`-c 2 -i 0.2 -W 1 ${SILENT}`)).toContain('0 received');
    // Once the bucket is empty, 1,242 bytes take half a second.
    await lab.internet.sh('tc qdisc add dev carrier0 root tbf rate 20kbit burst 1300 limit 20k');
    const output = await ping(`-c 2 -i 0.01 -w 20 -s 1200 ${SERVER}`).finally(() =>
      lab.internet.sh('tc qdisc del dev carrier0 root'),
    );
    expect(Number(/icmp_seq=2 .*time=(\d+)/.exec(output)[1])).toBeGreaterThan(250);
  });

  test.each([SERVER, SERVER_V6])('a closed UDP port of %s is reported', async (host) => {
    expect(await computer.probes.errorAfterDatagram(host, 81)).toBe('ECONNREFUSED');
  });

  test('a packet that runs out of hops is reported by the phone', async () => {
    expect(await ping(`-c 1 -t 1 ${SERVER}`)).toMatch(/From 10\.47\.80\.1.*Time to live exceeded/);
  });

  test('the phone’s own addresses cannot be reached through the tunnel', async () => {
    await withRules(lab.phone, 'input', 'tcp dport 80 counter', async (arrived) => {
      for (const host of [MOBILE, MOBILE_V6, GATEWAY, '169.254.0.1'])
        expect(await seenAs(computer, host)).toBeNull();
      expect(
        (await computer.spawn('curl', ['-m', '5', '--interface', 'towline0', GROUP_OWNER]))
          .exitCode,
      ).toBe(7);
      expect(await arrived()).toBe(0);
    });
  });
});
