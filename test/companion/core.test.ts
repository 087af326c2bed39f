/** The companion's core against scripted phones, for what the real engine would never say or only slowly. */
import { once } from 'node:events';
import { createServer } from 'node:net';
import { expect, onTestFinished, test, vi } from 'vitest';
import { dialWithNode } from '../../companion/core/dialWithNode';
import { LocalController } from '../../companion/core/LocalController';
import { PORT } from '../../companion/protocol/handshake';
import { bundleStandInWorker } from '../../dev/computer';
import { StandInAdapter } from '../../dev/computer/StandInAdapter';
import { memoryFile, standInPlatform } from '../../dev/computer/standInPlatform';
import { keyFileText, NO_ROUTES, ScriptedPhone } from './ScriptedPhone';

/** Stands for the user's adb: a forward is a loopback port that leads to the phone, until it is unplugged. */
class ScriptedAdb {
  plugged = new Map();
  forwards = new Map();

  async run(args) {
    const [line, serial] = [args.join(' '), args[1]];
    if (line === 'devices')
      return [
        'List of devices attached',
        '10.0.0.7:5555\tdevice',
        'LOCKED\tunauthorized',
        ...[...this.plugged.keys()].map((each) => `${each}\tdevice`),
      ].join('\n');
    if (line === 'forward --list')
      return [...this.forwards]
        .map(([each, server]) => `${each} tcp:${server.address().port} tcp:47800`)
        .join('\n');
    if (line.includes('--remove')) return this.dropForward(serial);
    expect(line).toBe(`-s ${serial} forward tcp:0 tcp:47800`);
    const phone = this.plugged.get(serial);
    const server = createServer((socket) => phone.accept(socket, 'usb')).listen(0, '127.0.0.1');
    await once(server, 'listening');
    this.forwards.set(serial, server);
    return `${server.address().port}\n`;
  }

  dropForward(serial) {
    this.forwards.get(serial)?.close();
    this.forwards.delete(serial);
  }

  unplug(serial) {
    this.dropForward(serial);
    this.plugged.get(serial).link.socket.destroy();
    this.plugged.delete(serial);
  }
}

async function startComputer(phones, keys = keyFileText(...phones)) {
  const [adb, plans, keyFile] = [new ScriptedAdb(), [], memoryFile(keys)];
  phones.forEach((phone, index) => adb.plugged.set(`PHONE${index}`, phone));
  let adapter;
  const network = {
    links: async () => [],
    onChange: () => () => {},
    suppress: async () => {},
    dial: (endpoint, options) =>
      endpoint.port === PORT
        ? Promise.reject(new Error('Nothing listens.'))
        : dialWithNode(endpoint, options),
  };
  async function openAdapter() {
    adapter = new StandInAdapter(() => {});
    adapter.apply = async (plan) => void plans.push((adapter.plan = plan));
    return adapter;
  }
  const platform = {
    ...standInPlatform({ os: 'linux', network, keyFile, openAdapter }),
    runAsUser: (_, args) => adb.run(args),
  };
  const controller = await LocalController.create({
    platform,
    instance: 'window',
    pumpWorker: await bundleStandInWorker(),
  });
  onTestFinished(controller.close);
  const reaches = (connection) =>
    expect.poll(() => controller.status().connection).toMatchObject(connection);
  async function connect(request) {
    await controller.run({ type: 'connect', ...request });
    await reaches({ state: 'connected' });
  }
  return { adb, plans, keyFile, controller, reaches, connect, plan: () => adapter.plan };
}

test('a port is forwarded through adb, again after a replug, and removed on exit', async () => {
  const phone = new ScriptedPhone();
  const { adb, connect, reaches, controller } = await startComputer([phone]);
  await connect();
  adb.unplug('PHONE0');
  await reaches({ state: 'reconnecting' });
  adb.plugged.set('PHONE0', phone);
  await reaches({ state: 'connected', transport: 'usb' });
  await controller.close();
  expect([adb.forwards.size, phone.link.closeReason]).toEqual([0, 'done']);
});

test('of several phones it takes the one that admits it, or the one that is named', async () => {
  const phones = [new ScriptedPhone('Work'), new ScriptedPhone('Home')];
  phones[0].onJoin = (link) => link.refuse('phone_full', 5000);
  const { connect, reaches } = await startComputer(phones);
  await connect();
  await reaches({ phone: { name: 'Home' } });
  phones[0].onJoin = (link) => link.welcome();
  await connect({ phone: ' work ' });
  await reaches({ phone: { name: 'Work' } });
});

test.each([
  [{ dns: '10.0.0.1\nsearch evil.test' }, {}],
  [{ gateway: '$(reboot)' }, {}],
  [{ ipv4: '10.0.0.2/0' }, {}],
  [{ mtu: '1400 netns 1' }, {}],
  [{}, { include: ['10.0.0.0/8\nnetns exec x touch /tmp/file'] }],
  [{}, { exclude: ['../../etc/passwd'] }],
])('a welcome with %j and routes with %j never reach the system', async (welcome, routes) => {
  const phone = new ScriptedPhone();
  phone.onJoin = (link) => link.welcome(welcome, routes);
  const { controller, reaches, plans } = await startComputer([phone]);
  await controller.run({ type: 'connect', wait: false });
  await reaches({ state: 'off', problem: { code: 'link_error' } });
  expect(plans).toEqual([]);
});

test('routes in pages apply together, and are acknowledged once they stand', async () => {
  const phone = new ScriptedPhone();
  phone.settings.mode = 'listed';
  const { connect, plans } = await startComputer([phone]);
  await connect();
  phone.link.send({ ...NO_ROUTES, revision: 2, include: ['192.0.2.0/24'], more: true });
  phone.link.send({ ...NO_ROUTES, revision: 2, exclude: ['192.0.2.0/25'], reset: false });
  await expect
    .poll(() => phone.link.messages.at(-1))
    .toEqual({ kind: 'routesApplied', revision: 2 });
  expect(plans.map(({ routes }) => routes.slice(1))).toEqual([[], ['192.0.2.128/25']]);
});

test('an unsealed refusal, which anyone could forge, costs neither the pairing nor the routes', async () => {
  const phone = new ScriptedPhone();
  const { connect, reaches, plan, controller } = await startComputer([phone]);
  await connect();
  const accepts = vi.spyOn(phone, 'accept');
  phone.unsealedClose = 1;
  phone.link.socket.destroy();
  await expect.poll(() => accepts.mock.calls.length).toBeGreaterThan(1);
  expect([plan().mode, controller.status().phones.length]).toEqual(['all', 1]);
  phone.unsealedClose = null;
  await reaches({ state: 'connected' });
});

test('with auto-reconnect off, a lost link ends the connection', async () => {
  const phone = new ScriptedPhone();
  phone.settings.autoReconnect = false;
  const { connect, reaches, plan } = await startComputer([phone]);
  await connect();
  phone.link.socket.destroy();
  await reaches({ state: 'off', problem: { code: 'link_lost' } });
  expect(plan()).toBeNull();
});

test('after a sleep of 11 minutes it drops the stale link and joins again', async () => {
  const phone = new ScriptedPhone();
  const { connect, reaches } = await startComputer([phone]);
  await connect();
  // Timers stand still in sleep, and only the calendar moves.
  const { now } = Date;
  const calendar = vi.spyOn(Date, 'now').mockImplementation(() => now() + 11 * 60_000);
  onTestFinished(() => calendar.mockRestore());
  await expect.poll(() => phone.joins).toHaveLength(2);
  await reaches({ state: 'connected' });
});

test.each([
  ['{"version":1,', 'keys_unreadable'],
  ['{"version":2}', 'keys_newer'],
])('the key file %s is reported and left as it is', async (text, code) => {
  const { controller, keyFile } = await startComputer([], text);
  await expect(controller.run({ type: 'pair' })).rejects.toMatchObject({ code });
  expect(await keyFile.read()).toBe(text);
});
