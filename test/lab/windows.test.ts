import { afterAll, beforeAll, expect, test } from 'vitest';
import { SERVER, SERVER_V6 } from '../../dev/lab/addresses';
import { until } from '../../dev/lab/waiting';
import { Wine, WINE_NEEDS } from '../../dev/windows/Wine';
import { selectComputer } from '../../src/store';
import { describeLab, downloads, uploads } from '../support/lab';

describeLab('the Windows companion, under Wine', WINE_NEEDS, (lab) => {
  let phone, machine, wine, id;
  const start = (args, input) => wine.run([...wine.command('towline'), ...args.split(' ')], input);
  const towline = async (args) => (await start(args)).finished;

  /** The stand-ins only note addresses and routes, so they are passed on to the kernel here. */
  async function applyNotedNetwork() {
    await expect.poll(() => wine.facts('dns')).toHaveLength(1);
    const addresses = (await wine.facts('address')).map(
      (fact) => `address add ${fact.slice(2)} dev wintun0`,
    );
    const routes = (await wine.facts('route')).map(
      (fact) => `route add ${fact.split(' ')[0]} dev wintun0`,
    );
    await machine.ip(
      `link set wintun0 up ${/mtu \d+/.exec(await wine.facts('ipv4'))}`,
      ...addresses,
      ...routes,
    );
  }

  beforeAll(async () => {
    ({ phone } = lab);
    machine = await lab.addComputer();
    wine = await Wine.start(machine, {
      towline: 'dev/windows/main.ts',
      pumpWorker: 'dev/windows/pumpWorker.ts',
    });
  }, 600_000);
  afterAll(() => wine?.stop());

  test('says what to do without elevation', async () => {
    await wine.turn('ordinary-user', true);
    expect(await towline('connect')).toEqual({
      exitCode: 3,
      output: expect.stringContaining('Run as administrator'),
    });
    await wine.turn('ordinary-user', false);
  });

  test('finds the phone and pairs with the real engine', async () => {
    const paired = await phone.pair(async () => {
      const { output, finished } = await start('pair', 'y\r\n');
      const [code] = await until('the code', async () => /\d{6}/.exec(await output()));
      return { code, finished };
    });
    ({ id } = paired);
    expect([(await paired.finished).exitCode, selectComputer(phone.state, id).os]).toEqual([
      0,
      'windows',
    ]);
  });

  test('passes packets both ways, split to the adapter’s MTU', async () => {
    const connection = await start('connect');
    await applyNotedNetwork();
    for (const host of [SERVER, SERVER_V6])
      expect([await downloads(machine, 20e6, host), await uploads(machine, 20e6, host)]).toEqual([
        true,
        true,
      ]);
    expect(await machine.probes.echoDatagrams(SERVER, [100, 9000])).toEqual([true, true]);
    expect(await wine.facts('largest')).toEqual(['1400']);

    await towline('disconnect');
    expect([(await connection.finished).exitCode, await wine.facts('adapter')]).toEqual([0, []]);
  });

  test('starts as a service, connects after a reboot with nobody logged in, and stops', async () => {
    expect(await towline('service enable')).toEqual({
      exitCode: 0,
      output: 'Towline starts with the computer.\n',
    });
    await expect
      .poll(() => selectComputer(phone.state, id))
      .toMatchObject({ serviceMode: true, link: { state: 'active' } });

    expect(await wine.facts('restarts')).toEqual(['after 1000 ms']);

    await wine.halt();
    await expect.poll(() => phone.isActive(id)).toBe(false);
    await Promise.all(['no-desktop', 'logged-out'].map((name) => wine.turn(name, true)));
    await wine.boot();
    await expect.poll(() => phone.isActive(id)).toBe(true);
    await applyNotedNetwork();
    expect(await downloads(machine, 1e6)).toBe(true);
    expect(JSON.parse((await towline('status --json')).output)).toMatchObject({
      instance: 'service',
      serviceEnabled: true,
    });

    expect(await towline('service disable')).toMatchObject({ exitCode: 0 });
    await expect
      .poll(() => phone.state.sessions[0])
      .toMatchObject({ state: 'closed', closeReason: 'user' });
  });
});
