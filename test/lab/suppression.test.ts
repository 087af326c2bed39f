import { beforeAll, expect, test } from 'vitest';
import { MOBILE, MOBILE_V6, SECOND_SERVER, SERVER, SERVER_V6 } from '../../dev/lab/addresses';
import { addRules, approveComputer, blockComputer, saveLimits } from '../../src/store';
import { describeLab, downloads, networkOf, seenAs, withRules } from '../support/lab';

describeLab(
  'a cable on which the phone itself forwards',
  { forwarding: true, tools: ['dig', 'ping'] },
  (lab) => {
    let phone, computer, original;

    /** The bytes that get around the tunnel while the computer tries each way out. */
    const leaked = () =>
      withRules(phone, 'forward', 'counter', (forwarded) =>
        withRules(phone, 'input', 'iifname "rndis*" udp dport 53 counter', async (asked) => {
          const attempts = [SERVER, SECOND_SERVER, SERVER_V6, 'example.test'].flatMap((host) => [
            `curl -6 -m1 [${host}]`,
            `timeout 1 curl ${host}`,
            `timeout 1 ping -c1 ${host}`,
          ]);
          await computer.sh(
            `${[...attempts, `timeout 1 dig @${computer.usb.phoneAddress} example.test`].join(' & ')} & wait`,
          );
          return (await forwarded()) + (await asked());
        }),
      );

    beforeAll(async () => {
      ({ phone } = lab);
      computer = await lab.addComputer({ link: 'usb' });
      await phone.ip('address add 2001:db8:3::1/64 dev rndis0');
      await computer.ip(
        'address add 2001:db8:3::2/64 dev usb0',
        'route add default via 2001:db8:3::1 dev usb0',
      );
      await computer.pair();
      original = await networkOf(computer);
    });

    test('is a way around Towline until the companion runs, and Home says so', async () => {
      expect([
        await seenAs(computer),
        await seenAs(computer, SERVER_V6),
        await phone.counted(),
      ]).toEqual([MOBILE, MOBILE_V6, 0]);
      expect(await leaked()).toBeGreaterThan(0);
      expect(phone.notices).toEqual(['usb_outside']);
    });

    test('passes nothing uncounted while connected, with an exclude, or after a renewed lease', async () => {
      await phone.command(addRules([{ kind: 'ip', value: SECOND_SERVER, list: 'exclude' }]));
      await computer.connect();
      expect([await leaked(), phone.notices]).toEqual([0, []]);
      await computer.usb.up();
      expect(await leaked()).toBe(0);
    });

    test('passes nothing while paused or blocked', async () => {
      await downloads(computer, 11e6);
      await phone.command(saveLimits({ dailyBytes: 10e6 }));
      await expect.poll(() => computer.said).toMatch(/Paused/);
      expect(await leaked()).toBe(0);
      await phone.command(saveLimits({ dailyBytes: null }));

      await phone.command(blockComputer(computer.id));
      await expect.poll(() => computer.said).toMatch(/blocked/);
      expect(await leaked()).toBe(0);
      await phone.command(approveComputer(computer.id));
    });

    test('is as it first was after the companion exits', async () => {
      expect((await computer.disconnect()).exitCode).toBe(0);
      expect(await networkOf(computer)).toBe(original);
    });

    test('is as it first was after kill -9, a start and a stop', async () => {
      await computer.connect();
      computer.companion.kill('SIGKILL');
      await computer.companion;
      expect(await networkOf(computer)).not.toBe(original);
      await computer.connect();
      expect(await seenAs(computer, 'example.test', { family: ['-4'] })).toBe(MOBILE);
      await computer.disconnect();
      expect(await networkOf(computer)).toBe(original);
    });

    test('a network that is not the phone’s keeps its routes', async () => {
      const other = await lab.addConnectedComputer({ link: 'usb', ownNetwork: true });
      const defaults = await other.sh('ip route show default; ip -6 route show default');
      expect(defaults.match(/dev \w+/g)).toEqual(['dev eth0', 'dev towline0', 'dev eth0']);
    });
  },
);
