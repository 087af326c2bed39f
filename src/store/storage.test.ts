import { expect, test } from 'vitest';
import { demoEntries } from '../../dev/demo';
import { createFakeServices } from '../../test/fakes';
import { startFakePhone } from '../../test/fakes/phone';
import firstFormat from '../../test/vectors/storage1.json';
import {
  exportSettings,
  retrySave,
  retryStartup,
  saveLimits,
  selectComputers,
  selectNotices,
  selectTransports,
} from './index';
import { recordsOf } from './Saver';

test('all that format 1 stored opens whole', async () => {
  const entries = Object.entries(firstFormat.storage);
  const storage = Object.fromEntries(entries.map(([key, value]) => [key, JSON.stringify(value)]));
  const phone = await startFakePhone(
    createFakeServices({ storage, keystore: firstFormat.keystore }),
  );
  expect(phone.read(recordsOf)).toEqual(
    Object.fromEntries(entries.map(([key, { data }]) => [key.split('.')[1], data])),
  );
  expect(phone.read(selectComputers)).toMatchObject([{ needsPairing: false }]);
  expect([phone.engine.config.privateKey, phone.read(selectTransports).group]).toEqual([
    firstFormat.keystore.identity,
    JSON.parse(firstFormat.keystore.group),
  ]);
});

test.each([
  '{"version":1,"data":{',
  '{"version":1,"data":{"resetDay":99}}',
  '{"version":2,"data":{}}',
])('the unreadable record %s is reported and never overwritten', async (text) => {
  const phone = await startFakePhone(createFakeServices({ storage: { 'towline.limits': text } }));
  expect(phone.read(selectNotices)).toMatchObject([{ kind: 'unreadable', record: 'limits' }]);
  await phone.run(saveLimits({ resetDay: 5 }));
  expect(phone.storage.dump()['towline.limits']).toBe(text);
  expect((await startFakePhone(phone.services)).store.getState().limits.resetDay).toBe(5);
});

test('nothing is shared until storage can be read', async () => {
  const services = createFakeServices();
  services.storage.failing = true;
  services.background.request('start');
  const phone = await startFakePhone(services);
  expect(phone.engine.config).toBeNull();
  services.storage.failing = false;
  await phone.run(retryStartup());
  expect(phone.engine.config.mode).toBe('sharing');
});

test('a refused change does not apply, and refused usage is shown and saved later', async () => {
  const phone = await startFakePhone();
  const id = await phone.pairAndConnect();
  phone.storage.failing = true;
  await expect(phone.run(saveLimits({ resetDay: 5 }))).rejects.toMatchObject({ reason: 'storage' });
  await phone.download(id, 12_345);
  await phone.wait(3000);
  expect([phone.store.getState().limits.resetDay, phone.read(selectNotices)[0].kind]).toEqual([
    1,
    'save_failed',
  ]);

  phone.storage.failing = false;
  await phone.run(retrySave());
  expect(phone.storage.dump()['towline.today']).toContain('12345');
});

test('full storage keeps 400 days, and each value under the 2 MB that Android reads back', async () => {
  const fresh = await startFakePhone();
  const phone = await startFakePhone(
    createFakeServices(demoEntries('full', fresh.read(recordsOf), fresh.clock.now())),
  );
  await phone.wait(24 * 3_600_000);
  expect(new Set(phone.read(recordsOf).usage.map(({ date }) => date)).size).toBe(399);
  expect(Math.max(...Object.values(phone.storage.dump()).map(({ length }) => length))).toBeLessThan(
    1.5e6,
  );
});

test('the export holds no secret and no traffic figure', async () => {
  const phone = await startFakePhone();
  await phone.download(await phone.pairAndConnect('Laptop'), 987_654);
  await phone.run(exportSettings());
  const [{ text }] = phone.system.shared;
  expect(text).toContain('Laptop');
  for (const hidden of [
    '987654',
    phone.read(selectTransports).group.passphrase,
    ...phone.keystore.entries.values(),
  ])
    expect(text).not.toContain(hidden);
});
