import { chmodSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { execa } from 'execa';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { MOBILE, SILENT } from '../../dev/lab/addresses';
import { printed } from '../../dev/lab/waiting';
import { version } from '../../package.json';
import { buildArchive } from '../../scripts/companionArchive';
import { closePairing, forgetComputer, saveDns, selectComputer } from '../../src/store';
import { describeLab, downloads, networkOf, seenAs, statusOf } from '../support/lab';

describeLab(
  'the Linux archive, unpacked outside the checkout',
  { tools: ['tar', 'setpriv', 'systemd-analyze'] },
  (lab) => {
    let folder, towline, phone, computer;

    /** The exit status and the one sentence on the error stream. */
    async function failureOf(running) {
      const { exitCode, stderr } = await running;
      expect(stderr).not.toContain('\n');
      return `${exitCode} ${stderr}`;
    }

    const brokenHop = async () =>
      /^(.*?) +BROKEN\. (.*)/m
        .exec((await computer.towline(['doctor'])).stdout)
        ?.slice(1)
        .join(': ');

    beforeAll(async () => {
      ({ phone } = lab);
      folder = mkdtempSync(join(tmpdir(), 'towline archive '));
      chmodSync(folder, 0o755);
      await execa('tar', ['-xf', await buildArchive('linux', folder), '-C', folder]);
      towline = join(folder, `towline-${version}-linux-x64/towline`);
      computer = await lab.addComputer({ name: 'Zoë’s <b>$(laptop)', program: [towline] });
    });
    afterAll(() => rmSync(folder, { recursive: true }));

    test('has help with examples, and a version', async () => {
      expect((await computer.towline(['--help'])).stdout).toMatch(/Examples:.*Exit status:/s);
      expect(
        (await computer.towline(['--help'], { env: { LC_ALL: 'uk_UA.UTF-8' } })).stdout,
      ).toContain('Приклади');
      expect((await computer.towline(['--version'])).stdout).toBe(version);
      expect((await computer.towline(['conect'])).exitCode).toBe(2);
    });

    test('names each obstacle in one sentence, with a status of its own', async () => {
      expect(
        await failureOf(
          computer.spawn('setpriv', ['--reuid=65534', 'env', '-C', '/', towline, 'connect']),
        ),
      ).toMatch(/^3 .*sudo/);
      expect(await failureOf(computer.towline(['connect']))).toMatch(/^5 .*not paired/);
      expect(await failureOf(computer.towline(['pair']))).toMatch(/^5 .*Pair new computer/);
      expect(await failureOf(computer.towline(['pair', '192.168']))).toMatch(/^2 .*four numbers/);
      expect(await brokenHop()).toMatch(/^Pairing: .*towline pair/);
      await computer.wifi.down();
      expect(await failureOf(computer.towline(['pair']))).toMatch(/^4 No phone/);
      expect(await brokenHop()).toMatch(/^Link: .*start sharing/);
      await computer.wifi.up();
    });

    test('saves nothing when its user says that the codes differ', async () => {
      await phone.openPairing();
      expect(await failureOf(computer.towline(['pair'], { input: ' N \n' }))).toMatch(
        /^5 The codes differ/,
      );
      phone.command(closePairing());
      expect([(await statusOf(computer)).phones, phone.state.computers]).toEqual([[], []]);
    });

    test('pairs, carries traffic and reports it', async () => {
      await computer.pair();
      await computer.connect();
      expect(await downloads(computer, 20e6)).toBe(true);
      expect(selectComputer(phone.state, computer.id)).toMatchObject({
        name: computer.name,
        os: 'linux',
        serviceMode: false,
      });
      await expect
        .poll(async () => (await statusOf(computer)).connection.usage.daily.used)
        .toBeGreaterThan(20e6);
      expect((await computer.towline(['status'])).stdout).toMatch(
        /Connected to Pixel 8 over Wi-Fi Direct.*Today: 2\d/s,
      );
    });

    test('doctor finds all well, or names mobile data or DNS with the cure', async () => {
      expect(await computer.towline(['doctor'])).toMatchObject({
        exitCode: 0,
        stdout: expect.stringContaining('Every hop works'),
      });
      await phone.setMobileData(null);
      await expect.poll(brokenHop).toMatch(/^Mobile data: .*Switch mobile data on/);
      await phone.setMobileData({});
      const dns = { mode: 'custom', servers: [SILENT], dotHost: null, fallback: false };
      await phone.command(saveDns(dns));
      await expect.poll(brokenHop).toMatch(/^DNS: .*DNS screen/);
      await phone.command(saveDns({ ...dns, mode: 'carrier' }));
    });

    test('disconnect ends the running instance', async () => {
      expect((await computer.towline(['disconnect'])).exitCode).toBe(0);
      expect((await computer.companion).exitCode).toBe(0);
    });

    test('service enable writes a valid unit, whose commands connect in service mode and clean up', async () => {
      // The lab has no systemd running, so a script takes its orders.
      await computer.sh('mount -t tmpfs lab /usr/local/lib; mkdir -p /run/systemd/system /run/bin');
      writeFileSync(computer.path('/run/bin/systemctl'), '#!/bin/sh\necho "$@" >>/run/orders', {
        mode: 0o755,
      });
      const service = (verb) =>
        computer.towline(['service', verb], { env: { PATH: `/run/bin:${process.env.PATH}` } });
      const original = await networkOf(computer);

      expect((await service('enable')).exitCode).toBe(0);
      const unit = '/etc/systemd/system/towline.service';
      expect(await computer.spawn('systemd-analyze', ['verify', unit])).toMatchObject({
        exitCode: 0,
        stderr: '',
      });
      const lineOf = (key) =>
        new RegExp(`^${key}=-?(.*)`, 'm')
          .exec(readFileSync(computer.path(unit), 'utf8'))[1]
          .split(' ');
      const running = computer.spawn('env', lineOf('ExecStart'));
      await printed(running, /^Connected/m);
      expect(await seenAs(computer)).toBe(MOBILE);
      expect([
        selectComputer(phone.state, computer.id).serviceMode,
        (await statusOf(computer)).instance,
      ]).toEqual([true, 'service']);

      running.kill('SIGKILL');
      await running;
      await computer.run('env', lineOf('ExecStopPost'));
      expect(await networkOf(computer)).toBe(original);
      await service('disable');
      expect(
        await computer.sh(`cut -d' ' -f1 /run/orders; ls /usr/local/lib; test ! -e ${unit}`),
      ).toBe('enable\nrestart\ndisable\nstop');
    });

    test('keeps a pairing that the phone has forgotten, until its own user forgets it', async () => {
      await phone.command(forgetComputer(computer.id));
      expect(await failureOf(computer.towline(['connect']))).toMatch(/^5 .*no longer knows/);
      expect((await computer.towline(['forget', 'pixel', '8'])).stdout).toBe('Forgot Pixel 8.');
      expect((await statusOf(computer)).phones).toEqual([]);
    });
  },
);
