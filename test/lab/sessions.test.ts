import { setTimeout as sleep } from 'node:timers/promises';
import { beforeAll, expect, test } from 'vitest';
import { MOBILE, SERVER } from '../../dev/lab/addresses';
import { millisOf } from '../../dev/lab/waiting';
import {
  approveComputer,
  blockComputer,
  disconnectComputer,
  saveSettings,
  selectConnectedComputers,
  selectSharing,
  startSharing,
  stopSharing,
} from '../../src/store';
import { describeLab, downloads, seenAs, statusOf } from '../support/lab';

describeLab('four computers and a fifth', {}, (lab) => {
  let phone, first, second, third, fourth, fifth;
  const sessionsOf = ({ id }) => phone.state.sessions.filter(({ computerId }) => computerId === id);
  const connectionOf = async (computer) => (await statusOf(computer)).connection;

  beforeAll(async () => {
    ({ phone } = lab);
    [first, second, third, fourth] = await Promise.all(
      [1, 2, 3, 4].map(() => lab.addConnectedComputer()),
    );
    fifth = await lab.addComputer();
    await fifth.pair();
  });

  test('acceptance 3: the fifth is refused with "phone full", and Home still lists four', async () => {
    const { exitCode, stderr } = await fifth.towline(['connect', '--no-wait']);
    expect([exitCode, stderr]).toEqual([6, expect.stringMatching(/phone is full/i)]);
    expect(selectConnectedComputers(phone.state)).toHaveLength(4);
  });

  test('a cable, a replug on a new subnet and an unplug each keep the session and its connections', async () => {
    const { group } = await first.probes.open();
    const transport = () => phone.isActive(first.id) && phone.linkOf(first.id).transport;
    for (let plugs = 0; plugs < 2; plugs++) {
      await first.plugUsb();
      await expect.poll(transport).toBe('usb');
      expect(await first.probes.echo(group, 1e6)).toBe(1);
      const underWay = first.probes.echo(group, 30e6);
      await first.unplugUsb();
      expect(await underWay).toBe(1);
      await expect.poll(transport).toBe('wifi_direct');
    }
    expect(sessionsOf(first)).toHaveLength(1);
    expect(first.said).not.toMatch(/full/);
  });

  test('the phone’s preference moves a computer that has both ways', async () => {
    await second.plugUsb();
    for (const transportPref of ['usb', 'wifi_direct']) {
      await phone.command(saveSettings({ transportPref }));
      await expect
        .poll(() => phone.linkOf(second.id))
        .toEqual({ state: 'active', transport: transportPref });
    }
    await second.unplugUsb();
  });

  test('acceptance 7: after 20 s without Wi-Fi the session is active again, with its usage and connections', async () => {
    expect(await downloads(third, 3e6)).toBe(true);
    const { group } = await third.probes.open();
    await expect
      .poll(
        () => phone.state.usage.today.rows.find((row) => row.computerId === third.id)?.bytesDown,
      )
      .toBeGreaterThan(3e6);
    const used = phone.used;

    await third.wifi.down();
    await Promise.all([
      sleep(20_000),
      expect.poll(() => phone.linkOf(third.id).state).toBe('reconnecting'),
    ]);
    expect((await fifth.towline(['connect', '--no-wait'])).stderr).toMatch(/full/);
    await third.wifi.up();

    await expect.poll(() => phone.isActive(third.id)).toBe(true);
    expect(await third.probes.echo(group)).toBe(1);
    expect(sessionsOf(third)).toHaveLength(1);
    expect(phone.used - used).toBeGreaterThanOrEqual(0);
  });

  test('acceptance 4: a block ends the session within 2 s, and later attempts are refused', async () => {
    const millis = await millisOf(async () => {
      await phone.command(blockComputer(fourth.id));
      await expect
        .poll(() => sessionsOf(fourth)[0])
        .toMatchObject({ state: 'closed', closeReason: 'blocked' });
    });
    expect(millis).toBeLessThan(2000);
    await expect.poll(() => fourth.said).toMatch(/blocked/);
    expect(await seenAs(fourth, SERVER, { seconds: 2 })).toBeNull();

    await fourth.disconnect();
    expect(await fourth.towline(['connect'])).toMatchObject({
      exitCode: 6,
      stderr: expect.stringMatching(/blocked/),
    });
    await phone.command(approveComputer(fourth.id));
    await fourth.connect();
    expect(await seenAs(fourth)).toBe(MOBILE);
  });

  test('after "Disconnect now" the companion stays off, and its place goes to the fifth', async () => {
    const admitted = fifth.connect();
    await expect.poll(() => fifth.said).toMatch(/full/);
    phone.command(disconnectComputer(fourth.id));
    expect((await fourth.companion).exitCode).toBe(6);
    await admitted;
    expect(await seenAs(fifth)).toBe(MOBILE);
  });

  test('after a Stop computers give up their routes and wait, without waking a standby', async () => {
    await phone.command(saveSettings({ autoStart: true }));
    phone.command(stopSharing());
    await expect
      .poll(() => connectionOf(first))
      .toMatchObject({ state: 'waiting', problem: { code: 'stopped' } });
    expect(await first.sh('ip route show table all; cat /etc/resolv.conf')).not.toMatch(
      /10\.47\.80/,
    );
    await sleep(7000);
    expect(selectSharing(phone.state)).toMatchObject({ state: 'stopped', standby: true });

    await phone.command(startSharing());
    await expect.poll(() => seenAs(first)).toBe(MOBILE);
  });

  test('a computer that newly appears wakes a standby', async () => {
    await Promise.all([second, third, fifth].map((computer) => computer.disconnect()));
    phone.command(stopSharing());
    await fourth.connect();
    expect(selectSharing(phone.state).state).toBe('active');
  });
});
