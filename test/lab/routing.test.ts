import { beforeAll, expect, test } from 'vitest';
import {
  CARRIER,
  MOBILE,
  MOBILE_V6,
  SECOND_SERVER,
  SERVER,
  SERVER_V6,
} from '../../dev/lab/addresses';
import { addRules, deleteRule, saveDns, saveLimits, setRoutingMode } from '../../src/store';
import { describeLab, downloads, seenAs, withRules } from '../support/lab';
import { startUnbound } from '../support/unbound';

describeLab('routing rules', { tools: ['unbound', 'openssl', 'dig', 'ping'] }, (lab) => {
  let phone, computer, own;
  const deviceFor = async (address) =>
    /dev (\S+)/.exec((await computer.spawn('ip', ['route', 'get', address])).stdout)?.[1];
  const seenFrom = () =>
    Promise.all([SERVER, SECOND_SERVER, SERVER_V6].map((host) => seenAs(computer, host)));
  const add = (list, values) =>
    phone.command(addRules(values.map((value) => ({ kind: 'domain', value, list }))));
  let markers = 0;

  /** Returns once the computer has the routes, which one more rule gives away. */
  async function setRules(mode, include, exclude = []) {
    const marker = `198.18.0.${++markers}`;
    await Promise.all(phone.state.routing.rules.map(({ id }) => phone.command(deleteRule(id))));
    await phone.command(setRoutingMode(mode));
    await expect.poll(() => deviceFor(marker)).toBe(mode === 'all' ? 'towline0' : 'eth0');
    await add('include', include);
    await add('exclude', exclude);
    await add(mode === 'all' ? 'exclude' : 'include', [marker]);
    await expect.poll(() => deviceFor(marker)).toBe(mode === 'all' ? 'eth0' : 'towline0');
  }

  beforeAll(async () => {
    ({ phone } = lab);
    await startUnbound(lab.internet);
    await phone.command(
      saveDns({ mode: 'custom', servers: [SECOND_SERVER], dotHost: null, fallback: true }),
    );
    computer = await lab.addConnectedComputer({ ownNetwork: true });
    ({ own } = computer);
  });

  test('acceptance 8: with 203.0.113.0/24 listed, that range goes over the phone and the rest does not', async () => {
    await setRules('listed', ['203.0.113.0/24']);
    expect(await seenFrom()).toEqual([MOBILE, MOBILE, own.addressV6]);
    await withRules(
      lab.internet,
      'input',
      `ip saddr ${own.address} icmp type echo-request counter`,
      async (arrived) => {
        await computer.run('ping', ['-c1', CARRIER]);
        expect(await arrived()).toBe(84);
      },
    );
  });

  test('exclude wins over include, in both modes and families', async () => {
    await setRules(
      'listed',
      [SERVER, '203.0.0.0/16', SERVER_V6],
      ['203.0.113.8/31', '203.0.113.10/31', '2001:db8::/48'],
    );
    expect(await seenFrom()).toEqual([own.address, own.address, own.addressV6]);
    await setRules('all', ['203.0.113.0/24', '2001:db8::/48'], [SECOND_SERVER, SERVER_V6]);
    expect(await seenFrom()).toEqual([MOBILE, own.address, own.addressV6]);
  });

  test('the phone enforces them on a computer that ignores its routes', async () => {
    await setRules('all', [], [SECOND_SERVER]);
    const forced = (host) => computer.spawn('curl', ['-m', '10', '--interface', 'towline0', host]);
    expect([(await forced(SERVER)).exitCode, (await forced(SECOND_SERVER)).exitCode]).toEqual([
      0, 7,
    ]);
  });

  test('a change ends the connections that it excludes, and leaves the others alone', async () => {
    await setRules('all', []);
    const [kept, ended] = await Promise.all(
      [SERVER, SECOND_SERVER].map((host) => computer.probes.open({ host })),
    );
    await setRules('all', [], [SECOND_SERVER]);
    expect([
      await computer.probes.echo(kept.group),
      await computer.probes.echo(ended.group),
    ]).toEqual([1, 0]);
  });

  test('the first packet to a new name under a wildcard, through a CNAME, takes the right path', async () => {
    const firstPackets = (name) =>
      Promise.all(['-4', '-6'].map((family) => seenAs(computer, name, { family: [family] })));
    await setRules('listed', ['*.one.alias.zone.test']);
    expect(await deviceFor(SERVER)).toBe('eth0');
    expect(await firstPackets('new.one.alias.zone.test')).toEqual([MOBILE, MOBILE_V6]);

    await setRules('all', [], ['*.two.alias.zone.test']);
    expect(await deviceFor(SERVER)).toBe('towline0');
    expect(await firstPackets('new.two.alias.zone.test')).toEqual([own.address, own.addressV6]);
  });

  test('a plain name is resolved ahead, and one that fails stays listed', async () => {
    await setRules('listed', ['zone.test', 'absent.test']);
    await expect.poll(seenFrom).toEqual([own.address, MOBILE, own.addressV6]);
    await expect
      .poll(() => phone.state.engine.unresolvedRules)
      .toEqual([phone.state.routing.rules[1].id]);
  });

  test('with a list, other destinations fail at once on a computer with no second network', async () => {
    await setRules('listed', [SERVER]);
    const alone = await lab.addConnectedComputer();
    expect([
      await seenAs(alone),
      (await alone.spawn('curl', ['-m', '10', SECOND_SERVER])).exitCode,
    ]).toEqual([MOBILE, 7]);
  });

  test('with a list, other names still resolve during a pause', async () => {
    await setRules('listed', [SECOND_SERVER]);
    await downloads(computer, 11e6, SECOND_SERVER);
    await phone.command(saveLimits({ dailyBytes: 10e6 }));
    await expect.poll(() => computer.said).toMatch(/Paused/);
    expect([
      await seenAs(computer, 'example.test', { family: ['-4'] }),
      await seenAs(computer, SECOND_SERVER),
    ]).toEqual([own.address, null]);
    await phone.command(saveLimits({ dailyBytes: null }));
  });

  test('1,000 rules apply, and the next is refused', async () => {
    const many = Array.from(
      { length: 998 },
      (_, index) => `${11 + (index % 100)}.${index % 251}.${index % 7}.0/24`,
    );
    await setRules('all', [], [...many, SECOND_SERVER]);
    expect(await seenFrom()).toEqual([MOBILE, own.address, MOBILE_V6]);
    await expect(add('exclude', [SERVER])).rejects.toMatchObject({ reason: 'too_many_rules' });
  });
});
