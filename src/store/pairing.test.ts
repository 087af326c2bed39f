import { expect, test } from 'vitest';
import { startFakePhone } from '../../test/fakes/phone';
import { approvePairing, openPairing, selectAllowances, updateComputer } from './index';

const stateOf = (phone) => phone.store.getState();

test('the window starts sharing, and closes after 120 s', async () => {
  const phone = await startFakePhone();
  await phone.run(openPairing());
  await phone.wait(119_999);
  expect(phone.engine.config).toMatchObject({ mode: 'sharing', pairingWindow: expect.any(String) });
  await phone.wait(1);
  expect([stateOf(phone).pairing.phase, phone.engine.config.pairingWindow]).toEqual([
    'timeout',
    null,
  ]);
});

test.each([
  ['keystore', 'keychain'],
  ['storage', 'storage'],
])('when the %s refuses, nothing is kept and the computer is told', async (part, cause) => {
  const phone = await startFakePhone();
  await phone.run(openPairing());
  const before = [phone.storage.dump(), phone.keystore.dump()];
  phone.engine.requestPairing();
  phone[part].failing = true;
  await phone.run(approvePairing());
  expect(stateOf(phone).pairing).toEqual({ phase: 'failed', cause });
  expect([phone.storage.dump(), phone.keystore.dump()]).toEqual(before);
  expect(phone.engine.commands).toContainEqual(
    expect.objectContaining({ type: 'pairingSaved', saved: false }),
  );
});

test('pairing a known key again replaces its secret, and keeps its name and usage', async () => {
  const phone = await startFakePhone();
  const id = await phone.pairAndConnect('Laptop');
  await phone.download(id, 500);
  await phone.run(updateComputer({ id, changes: { name: 'Mine' } }));
  const secret = phone.keystore.entries.get(id);
  expect(await phone.pair('Laptop')).toBe(id);
  expect(phone.keystore.entries.get(id)).not.toBe(secret);
  expect([stateOf(phone).computers[0].name, phone.read(selectAllowances).daily.used]).toEqual([
    'Mine',
    500,
  ]);
});

test('a name loses what could disguise it, and is cut to 40 characters', async () => {
  const phone = await startFakePhone();
  await phone.pair(`\u202eA\nB${'😀'.repeat(50)}`);
  expect(stateOf(phone).computers[0].name).toBe(`A B${'😀'.repeat(37)}`);
});

test('the 33rd computer is refused', async () => {
  const phone = await startFakePhone();
  for (let count = 0; count < 32; count++) await phone.pair(`Computer ${count}`);
  await expect(phone.pair('One more')).rejects.toThrow('too_many_computers');
});
