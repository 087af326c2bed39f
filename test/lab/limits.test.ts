import { setTimeout as sleep } from 'node:timers/promises';
import { beforeAll, beforeEach, expect, test } from 'vitest';
import { MOBILE, SERVER } from '../../dev/lab/addresses';
import {
  createStore,
  resetUsage,
  saveLimits,
  selectComputer,
  selectSharing,
  updateComputer,
} from '../../src/store';
import { describeLab, downloads, seenAs, uploads } from '../support/lab';

describeLab('limits on real traffic', { tools: ['ethtool', 'tc'] }, (lab) => {
  let phone, computers, computer;
  const state = () => selectSharing(phone.state).state;

  async function usedNow() {
    await phone.counted();
    return phone.used;
  }

  /** The IP bytes that a carrier would bill. */
  async function billed() {
    const [
      {
        stats64: { rx, tx },
      },
    ] = JSON.parse(await phone.sh('ip -json -s link show rmnet0'));
    return rx.bytes + tx.bytes - 14 * (rx.packets + tx.packets);
  }

  beforeAll(async () => {
    ({ phone } = lab);
    computers = await Promise.all([1, 2, 3, 4].map(() => lab.addConnectedComputer()));
    [computer] = computers;
  });

  beforeEach(async () => {
    await phone.command(saveLimits({ dailyBytes: null, monthlyBytes: null, action: 'pause' }));
    await phone.counted();
    await phone.command(resetUsage());
    phone.services.notifications.posted.length = 0;
  });

  test('acceptance 5: of 12 MB under a limit of 10, a warning comes at 8 and the pause within 100 kB of 10', async () => {
    const warnings = () => phone.services.notifications.posted.map(({ title }) => title);
    await phone.command(saveLimits({ dailyBytes: 10e6 }));
    const { group } = await computer.probes.open();
    await downloads(computer, 7.5e6);
    expect(await usedNow()).toBeLessThan(8e6);
    expect(warnings()).toEqual([]);
    await downloads(computer, 0.5e6);
    await expect.poll(warnings).toEqual(['80% of the daily limit used']);

    const rest = downloads(computer, 4e6);
    await expect.poll(state).toBe('paused');
    await expect.poll(() => computer.said).toMatch(/daily/);
    expect(await seenAs(computers[1])).toBeNull();
    await sleep(2000);
    expect(await usedNow()).toBeGreaterThanOrEqual(10e6);
    expect(phone.used).toBeLessThan(10.1e6);
    expect(warnings()).toEqual(['80% of the daily limit used', 'Daily limit reached']);

    await phone.command(saveLimits({ dailyBytes: 20e6 }));
    expect([await rest, await computer.probes.echo(group)]).toEqual([true, 1]);
  });

  test('"Warn only" lets traffic go on', async () => {
    await phone.command(saveLimits({ dailyBytes: 10e6, action: 'warn' }));
    expect(await downloads(computer, 12e6)).toBe(true);
    await expect
      .poll(() => phone.services.notifications.posted.at(-1)?.body)
      .toMatch(/Sharing goes on/);
  });

  test('a computer’s cap pauses that computer alone', async () => {
    const cap = (monthlyCapBytes) =>
      phone.command(updateComputer({ id: computer.id, changes: { monthlyCapBytes } }));
    await cap(10e6);
    const upload = uploads(computer, 15e6);
    await expect.poll(() => selectComputer(phone.state, computer.id).pausedByCap).toBe(true);
    expect([await seenAs(computer), await seenAs(computers[1]), state()]).toEqual([
      null,
      MOBILE,
      'active',
    ]);
    expect(await usedNow()).toBeLessThan(10.1e6);
    await cap(null);
    expect(await upload).toBe(true);
  });

  test('a limit holds with four computers at full speed while the app is gone, and nothing counts twice', async () => {
    await phone.command(saveLimits({ monthlyBytes: 200e6 }));
    const [before, billedBefore] = [await phone.counted(), await billed()];
    phone.store.close();
    const transfers = Promise.all(
      computers.flatMap((each) => [downloads(each, 60e6), uploads(each, 30e6)]),
    );
    await expect.poll(async () => (await phone.counted()) - before).toBeGreaterThanOrEqual(199.9e6);
    await sleep(2000);
    expect((await phone.counted()) - before).toBeLessThan(200.1e6);
    expect((await billed()) - billedBefore).toBeLessThan(206e6);

    phone.services.background.request('start');
    phone.store = createStore(phone.services);
    await expect.poll(state).toBe('paused');
    expect(phone.used / 200e6).toBeCloseTo(1, 3);
    await phone.command(saveLimits({ monthlyBytes: null }));
    expect(await transfers).not.toContain(false);
  });

  test.each(Object.entries({ downloads, uploads }))(
    '%s are counted within 3% of the IP bytes on the uplink',
    async (_, transfer) => {
      // A radio carries packets of 1,500 bytes, and a receiver acknowledges them in batches.
      const shape = (
        device,
      ) => `ethtool -K ${device} tso off gso off gro on; tc qdisc replace dev ${device} root tbf rate 200mbit burst 64k limit 8m
      echo 1000000 >/sys/class/net/${device}/gro_flush_timeout`;
      await Promise.all([phone.sh(shape('rmnet0')), lab.internet.sh(shape('carrier0'))]);
      const before = await billed();
      expect(await transfer(computer, 50e6, SERVER)).toBe(true);
      expect(Math.abs((await usedNow()) / ((await billed()) - before) - 1)).toBeLessThan(0.03);
    },
  );
});
