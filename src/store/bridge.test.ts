import { expect, test, vi } from 'vitest';
import { createFakeServices } from '../../test/fakes';
import { settle, startFakePhone } from '../../test/fakes/phone';
import { commands, events } from '../../test/vectors/bridge.json';
import {
  addRules,
  approvePairing,
  disconnectComputer,
  openPairing,
  saveLimits,
  testLookup,
} from './index';

vi.mock('nanoid', async (original) => ({ ...(await original()), nanoid: () => 'new-id' }));

test('the store understands the events, and sends the commands, that the engine is tested with', async () => {
  const sample = (type) => commands.find((command) => command.type === type);
  const { privateKey, group } = sample('config').config;
  const services = createFakeServices({
    keystore: { identity: privateKey, group: JSON.stringify(group) },
  });
  const sends = vi.spyOn(services.engine, 'send').mockImplementation(() => {});
  const { run, store } = await startFakePhone(services);
  await run(saveLimits({ monthlyBytes: 10e12 }));
  await run(addRules([{ kind: 'cidr', value: '192.0.2.0/24', list: 'exclude' }]));
  await run(openPairing());
  const lookup = run(testLookup(sample('testLookup')));
  for (const event of events) {
    services.engine.emit(event);
    await (event.type === 'pairingRequest' ? run(approvePairing()) : settle());
  }
  await run(disconnectComputer('new-id'));

  expect(sends.mock.calls.flat()).toEqual(expect.arrayContaining(commands));
  expect(await lookup).toEqual(events.at(-1).result);
  expect(store.getState()).toMatchObject({
    engine: {
      fingerprint: 'a41c 7be0 3d92 f856',
      listener: 'port_busy',
      uplinkBlocked: true,
      pausedBy: 'daily',
      pausedComputers: ['new-id'],
      dns: 'fallback',
      unresolvedRules: ['new-id'],
    },
    computers: [{ name: 'Ноутбук', os: 'windows', serviceMode: true }],
    sessions: [{ transport: 'usb', closeReason: 'link_lost', bytesDown: 5e9 }],
  });
});
