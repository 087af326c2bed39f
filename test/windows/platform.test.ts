import { randomUUID } from 'node:crypto';
import { readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { afterAll, afterEach, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { createNamespace, Machine } from '../../dev/lab/Machine';
import { Wine, WINE_NEEDS } from '../../dev/windows/Wine';
import { describeWith } from '../support/needs';
import { isBlocked, SLOWLY, startRemote } from './support';

const DATA = 'Program Files/Towline/Data';
const HALVES = ['0.0.0.0/1', '128.0.0.0/1', '::/1', '8000::/1'];
const PLAN = {
  ipv4: '10.47.80.2/30',
  ipv6: 'fd74:6f77:6c69::2/64',
  gateway: '10.47.80.1',
  mtu: 1400,
  mode: 'all',
  dns: '10.47.80.1',
  routes: [...HALVES, '10.47.80.1/32'],
};

describeWith({ root: true, ...WINE_NEEDS }, 'the Windows platform, under Wine', () => {
  let namespace, machine, wine, remote;
  const call = (...request) => remote.call(...request);
  const blocked = (...connection) => isBlocked(wine, ...connection);
  const apply = (plan) => call('adapter.apply', { ...PLAN, ...plan });
  const switches = () => readdir(wine.path('stand-ins'));

  const plug = (device, net) =>
    machine.ip(
      `link add ${device} index ${net} up type veth peer name far${net} index ${net + 300}`,
      `link set far${net} up`,
      `address add 192.168.${net}.10/24 dev ${device}`,
      `route add default via 192.168.${net}.1 metric ${net}`,
    );

  async function crash() {
    await remote.kill();
    remote = await startRemote(wine, machine);
  }

  beforeAll(async () => {
    namespace = await createNamespace(`towline-${randomUUID().slice(0, 6)}-windows`);
    machine = new Machine(namespace);
    await Promise.all([plug('usb0', 100), plug('wlan0', 49)]);
    wine = await Wine.start(machine, { remote: 'dev/windows/remote.ts' });
  }, 600_000);

  afterAll(async () => {
    await wine?.stop();
    await namespace?.remove();
  });

  beforeEach(async () => {
    for (const name of await switches()) await wine.turn(name, false);
    await rm(wine.path(DATA), { recursive: true, force: true });
    remote = await startRemote(wine, machine);
  });

  afterEach(() => remote.kill());

  describe('the adapter', () => {
    beforeEach(() => call('openAdapter'));

    test('takes all traffic and every lookup, and leaves nothing behind', async () => {
      await apply({});
      expect(await wine.facts('address')).toEqual([`4 ${PLAN.ipv4}`, `6 ${PLAN.ipv6}`]);
      expect(await wine.facts('ipv4')).toEqual(['mtu 1400 metric 8']);
      expect(await wine.facts('ipv6')).toEqual(['mtu 1400 metric 8']);
      expect(await wine.facts('route')).toEqual([
        '0.0.0.0/0 via 10.47.80.1 metric 0',
        '::/0 via :: metric 0',
      ]);
      expect(await wine.facts('dns')).toEqual(['10.47.80.1']);
      expect(await blocked('wlan0', '192.168.49.1', 53)).toBe(true);
      expect(await blocked('wlan0', 'fe80::1', 53)).toBe(true);
      expect(await blocked('wlan0', '192.168.49.7', 631)).toBe(false);
      expect(await blocked('adapter', '10.47.80.1', 53)).toBe(false);
      expect(await blocked('loopback', '127.0.0.1', 53)).toBe(false);

      await call('adapter.close');
      await call('adapter.wake');
      expect([...(await wine.facts('adapter')), ...(await wine.facts('filter'))]).toEqual([]);
    });

    test('follows the plan to an exclude, then to a list, and gives DNS back', async () => {
      await apply({});
      await apply({ routes: ['0.0.0.0/1', '128.0.0.0/2', '::/1', '8000::/1'] });
      expect(await wine.facts('route')).toEqual([
        '0.0.0.0/0 via 10.47.80.1 metric 9000',
        '0.0.0.0/1 via 10.47.80.1 metric 9000',
        '128.0.0.0/2 via 10.47.80.1 metric 9000',
        '::/0 via :: metric 0',
      ]);

      await apply({ mode: 'listed', ipv6: null, dns: null, routes: ['203.0.113.0/24'] });
      expect(await wine.facts('route')).toEqual(['203.0.113.0/24 via 10.47.80.1 metric 9000']);
      expect(await wine.facts('address')).toEqual([`4 ${PLAN.ipv4}`]);
      expect([...(await wine.facts('dns')), ...(await wine.facts('filter'))]).toEqual([]);
    });

    test('captures IPv6 even when the phone has none', async () => {
      await apply({ ipv6: null });
      expect(await wine.facts('route')).toContain('::/0 via :: metric 0');
    });

    test('blocks IPv6 where Windows gives the adapter none', async () => {
      await wine.turn('adapter-lacks-ipv6', true);
      await apply({});
      expect(await wine.facts('route')).toEqual(['0.0.0.0/0 via 10.47.80.1 metric 0']);
      expect(await blocked('wlan0', '2001:db8::10', 443)).toBe(true);
    });

    test('leaves traffic and DNS to a VPN for as long as it is up', async () => {
      await apply({ routes: ['0.0.0.0/1', '128.0.0.0/2'] });
      const alone = await wine.facts('route');
      await plug('vpn0', 8);
      await expect.poll(() => blocked('vpn0', '192.168.8.1', 53), SLOWLY).toBe(false);
      await expect
        .poll(() => wine.facts('route'), SLOWLY)
        .toEqual(['0.0.0.0/0 via 10.47.80.1 metric 0', '::/0 via :: metric 0']);
      expect(await blocked('wlan0', '192.168.49.1', 53)).toBe(true);

      await machine.ip('link set vpn0 down');
      await expect.poll(() => wine.facts('route'), SLOWLY).toEqual(alone);
    });

    test('wakes its reader, and tells it when the device is gone', async () => {
      await call('adapter.wake');
      await call('port.wait');
      expect(await call('port.read')).toBeNull();
      await machine.ip('link delete wintun0');
      await expect(call('port.read')).rejects.toMatchObject({ code: 'adapter_failed' });
    });

    test('is marked as metered', async () => {
      const query = await wine.run(['reg', 'query', 'HKLM\\SOFTWARE\\Microsoft\\DusmSvc', '/s']);
      expect((await query.finished).output).toMatch(/\}\\\*\s+UserCost\s+REG_DWORD\s+0x2/);
    });
  });

  test('a missing wintun.dll is named, with where it belongs', async () => {
    await expect(call('withoutStandIns.openAdapter')).rejects.toMatchObject({
      code: 'no_wintun',
      detail: 'C:\\Zoë files\\app\\wintun.dll',
    });
  });

  describe('links', () => {
    const routeless = async () =>
      (await switches())
        .filter((name) => name.includes('ignores'))
        .map((name) => name.replace(/-.*-/, ' '));

    test('are listed with their kind and router, and a change is reported', async () => {
      expect(await call('network.links')).toEqual(
        expect.arrayContaining([
          { name: 'usb0', kind: 'usb', addresses: ['192.168.100.10/24'], gateway: '192.168.100.1' },
          { name: 'wlan0', kind: 'wifi', addresses: ['192.168.49.10/24'], gateway: '192.168.49.1' },
        ]),
      );
      await call('watch');
      await expect.poll(() => call('changes'), SLOWLY).toBe(1);
      await machine.ip('address add 192.168.7.1/24 dev far49');
      await expect.poll(() => call('changes'), SLOWLY).toBe(2);
    });

    test("a phone's link reaches only the phone, until it is released", async () => {
      await call('network.suppress', ['usb0']);
      expect(await routeless()).toEqual(['usb0 ipv4', 'usb0 ipv6']);
      expect(await blocked('usb0', '203.0.113.10', 443)).toBe(true);
      expect(await blocked('usb0', '2001:db8::10', 443)).toBe(true);
      expect(await blocked('usb0', '192.168.100.1', 53)).toBe(true);
      expect(await blocked('usb0', '192.168.100.1', 47800)).toBe(false);
      expect(await blocked('usb0', '255.255.255.255', 67)).toBe(false);
      expect(await blocked('wlan0', '203.0.113.10', 53)).toBe(false);

      const filters = await wine.facts('filter');
      await call('network.suppress', ['usb0']);
      expect(await wine.facts('filter')).toEqual(filters);

      await call('network.suppress', []);
      expect([...(await routeless()), ...(await wine.facts('filter'))]).toEqual([]);
      expect(await readdir(wine.path(DATA))).toEqual([]);
    });

    test("a radio's routes are touched only when there is another network", async () => {
      await call('network.suppress', ['wlan0']);
      expect(await routeless()).toEqual(['wlan0 ipv4', 'wlan0 ipv6']);
      await call('network.suppress', ['wlan0', 'usb0']);
      expect(await routeless()).toEqual(['usb0 ipv4', 'usb0 ipv6']);
      expect(await blocked('wlan0', '203.0.113.10', 443)).toBe(true);
    });

    test('after a crash only our own change is undone, once its link is back', async () => {
      await wine.turn('usb0-ignores-default-routes-ipv6', true);
      await call('network.suppress', ['usb0']);
      await crash();
      await wine.turn('usb0-lacks-ipv4', true);
      await call('cleanUp');
      expect(await routeless()).toEqual(['usb0 ipv4', 'usb0 ipv6']);
      await wine.turn('usb0-lacks-ipv4', false);
      await call('cleanUp');
      expect(await routeless()).toEqual(['usb0 ipv6']);
    });

    test('a group is joined on the idle radio, as metered, whatever signs it has', async () => {
      const group = { name: 'DIRECT-é&<x>', passphrase: ' </keyMaterial>&' };
      await call('network.joinGroup', group);
      const [profile] = await wine.facts('profile');
      const field = (name) =>
        new RegExp(`<${name}>([^<]*)</${name}>`)
          .exec(profile)[1]
          .replace(/&#(\d+);/g, (_, code) => String.fromCharCode(code));
      expect({ name: field('name'), passphrase: field('keyMaterial') }).toEqual(group);
      expect(Buffer.from(field('hex'), 'hex').toString()).toBe(group.name);
      expect(await wine.facts('joined')).toEqual([`${group.name} on radio 2`]);
      expect(await wine.facts('cost')).toEqual([`2 for ${group.name}`]);

      for (const trouble of ['radio-off', 'no-radio']) {
        await wine.turn(trouble, true);
        await expect(call('network.joinGroup', group)).rejects.toMatchObject({ code: 'no_wifi' });
        await wine.turn(trouble, false);
      }
    });
  });

  describe('private files', () => {
    test('keys are sealed, in a folder for administrators only', async () => {
      expect(await call('keyFile.read')).toBeNull();
      await call('keyFile.write', 'the secret, ключ');
      expect(await wine.facts('acl')).toEqual([
        'C:\\Program Files\\Towline\\Data D:P(A;OICI;FA;;;SY)(A;OICI;FA;;;BA)',
      ]);
      expect(await readFile(wine.path(DATA, 'keys.dpapi'), 'latin1')).not.toContain('secret');
      await crash();
      expect(await call('keyFile.read')).toBe('the secret, ключ');

      await writeFile(wine.path(DATA, 'keys.dpapi'), 'damaged');
      await expect(call('keyFile.read')).rejects.toMatchObject({ code: 'keys_unreadable' });
      await call('keyFile.remove');
      expect(await call('keyFile.read')).toBeNull();
    });

    test('one instance holds the lock, until it dies', async () => {
      expect(await call('lockInstance')).toBe(true);
      const holder = remote;
      remote = await startRemote(wine, machine);
      expect(await call('lockInstance')).toBe(false);
      await holder.kill();
      await expect.poll(() => call('lockInstance'), SLOWLY).toBe(true);
    });
  });

  describe('rights', () => {
    test('without them the cause is named, and UAC runs the program again', async () => {
      await wine.turn('ordinary-user', true);
      expect(await call('hasRights')).toBe(false);
      for (const request of [['openAdapter'], ['keyFile.write', 'x'], ['service.enable']]) {
        await expect(call(...request)).rejects.toMatchObject({ code: 'no_rights' });
      }
      const args = ['two words', 'a "quote"', 'end\\'];
      expect(await call('elevate', args)).toBe(args.join('').length);
      await wine.turn('uac-declined', true);
      await expect(call('elevate', args)).rejects.toMatchObject({ code: 'elevation_failed' });
    });

    test("the browser starts with the desktop's token", async () => {
      await call('openBrowser', 'http://127.0.0.1:1/#token');
      expect(await wine.facts('started')).toEqual([
        '"C:\\windows\\system32\\rundll32.exe" url.dll,FileProtocolHandler http://127.0.0.1:1/#token',
      ]);
    });

    test("a program on the user's PATH runs from a desktop or a service, if someone is there", async () => {
      await writeFile(wine.path('windows/greet.cmd'), '@echo hello %2\r\n@exit %~1\r\n');
      const greet = (...args) => call('runAsUser', 'greet', args);
      // A busy machine may overrun the 5 s that a program is given.
      await expect.poll(() => greet('0', 'a & b'), SLOWLY).toBe('hello "a & b"\r\n');
      expect(await greet('3', 'failure')).toBeNull();
      expect(await greet('0', '%PATH%')).toBeNull();
      expect(await call('runAsUser', 'absent', [])).toBeNull();

      await wine.turn('no-desktop', true);
      await expect.poll(() => greet('0', 'service'), SLOWLY).toBe('hello "service"\r\n');
      await wine.turn('logged-out', true);
      expect(await greet('0', 'nobody')).toBeNull();
    });
  });
});
