import { beforeAll, expect, test } from 'vitest';
import { DEAF_PORT, LATE_BYTES, LATE_PORT, MOBILE, SERVER, SILENT } from '../../dev/lab/addresses';
import { iperf } from '../../dev/lab/iperf';
import { patternSha256 } from '../../dev/lab/pattern';
import { descriptorsOf } from '../../dev/lab/processes';
import { describeLab, downloads, seenAs, uploads, withRules } from '../support/lab';

describeLab('TCP', { tools: ['iperf3', 'tc'] }, (lab) => {
  let computer, other;
  const descriptors = () => descriptorsOf(lab.phone.host.pid);
  beforeAll(
    async () =>
      void ([computer, other] = await Promise.all([1, 2].map(() => lab.addConnectedComputer()))),
  );

  test('after the client closes its sending side, all that the server later sends arrives', async () => {
    expect(await computer.probes.hashAfterHalfClose({ port: LATE_PORT })).toBe(
      patternSha256(LATE_BYTES),
    );
  });

  test('a closed port refuses, and a silent address is never answered for', async () => {
    const statuses = [`${SERVER}:81`, SILENT].map(
      async (to) => (await computer.spawn('curl', ['--connect-timeout', '3', to])).exitCode,
    );
    expect(await Promise.all(statuses)).toEqual([7, 28]);
  });

  test('an upload fills an uplink of 4 Mbit/s', async () => {
    await lab.phone.sh('tc qdisc add dev rmnet0 root tbf rate 4mbit burst 16k limit 200k');
    const { bits_per_second } = await iperf(computer, lab.internet, '-t 6').finally(() =>
      lab.phone.sh('tc qdisc del dev rmnet0 root'),
    );
    expect(bits_per_second).toBeGreaterThan(3.6e6);
  });

  test('bytes stay intact when the adapter drops and repeats a tenth of the packets', async () => {
    const sometimes = 'numgen random mod 10 0';
    const leaving = `oifname towline0 ${sometimes} drop`;
    await computer.nft(
      `table netdev repeats { chain out { type filter hook egress device towline0 priority 0; meta mark 0 ${sometimes} meta mark set 1 dup to towline0; }; }`,
    );
    const intact = await withRules(computer, 'input', `iifname towline0 ${sometimes} drop`, () =>
      withRules(computer, 'postrouting', leaving, () =>
        Promise.all([downloads(computer, 3e6), uploads(computer, 1e6)]),
      ),
    ).finally(() => computer.nft('delete table netdev repeats'));
    expect(intact).toEqual([true, true]);
  });

  test('500 connections to a silent address, from each of two computers, hold up no other', async () => {
    const waiting = await Promise.all(
      [computer, other].map(({ probes }) => probes.beginConnecting({ host: SILENT, count: 500 })),
    );
    await expect.poll(descriptors).toBeGreaterThan(1000);
    for (const [index, machine] of [computer, other].entries()) {
      await expect
        .poll(() => seenAs(machine, SERVER, { seconds: 1 }), { timeout: 10_000 })
        .toBe(MOBILE);
      await machine.probes.close(waiting[index].group);
    }
    await expect.poll(descriptors).toBeLessThan(100);
  });

  test('every socket is reclaimed when 500 clients exit and the server never closes', async () => {
    await computer.sh('sysctl -q net.ipv4.tcp_fin_timeout=2');
    const before = descriptors();
    const { group, opened } = await computer.probes.open({ port: DEAF_PORT, count: 500 });
    expect([opened, descriptors() > 500]).toEqual([500, true]);
    await computer.probes.close(group);
    await expect.poll(descriptors).toBeLessThanOrEqual(before);
  });

  test('an upload is reset promptly when the engine restarts, and the next one works', async () => {
    const before = await lab.phone.counted();
    const upload = computer.spawn('curl', [
      '-s',
      '-m',
      '60',
      '--limit-rate',
      '5M',
      '-T',
      '/dev/zero',
      `${SERVER}/sha256`,
    ]);
    await expect.poll(() => lab.phone.counted()).toBeGreaterThan(before + 1e6);
    const { used } = lab.phone;
    await lab.phone.host.restart();
    expect([55, 56]).toContain((await upload).exitCode);
    expect(await uploads(computer, 1e6)).toBe(true);
    const counted = await lab.phone.counted();
    expect(lab.phone.used - used - counted).toBeGreaterThanOrEqual(0);
    expect(lab.phone.used - used - counted).toBeLessThan(6e6);
  });
});
