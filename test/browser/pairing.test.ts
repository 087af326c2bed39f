import { beforeAll, expect, test } from 'vitest';
import { describeApp, stored } from '../support/browser';

describeApp('pairing in the workbench', {}, (app) => {
  const card = (name) => app.page.getByRole('article', { name });
  const press = (name, label) =>
    card(name).getByRole('button', { name: label, exact: true }).click();
  const told = (name) => expect.poll(() => card(name).getByRole('status').innerText());

  async function askToPair(name) {
    await app.see('Waiting for a computer');
    await app.page.getByLabel('Name').fill(name);
    await app.page.getByRole('button', { name: 'Add computer' }).click();
    await app.see('Does the same code show on the computer?');
  }

  beforeAll(async () => {
    await app.onboard();
    await app.tap('Start sharing');
  });

  test('acceptance 2: a rejected pairing approves nothing, and the companion hears of it', async () => {
    await app.tap('Pair new computer');
    await askToPair('Stranger');
    await app.tap('Reject');
    await told('Stranger').toBe('The pairing was rejected on the phone.');
    expect(await stored(app, 'computers')).toBeNull();
  });

  test('when the keychain refuses, pairing fails and nothing is stored', async () => {
    await app.tap('Retry');
    await askToPair('Unlucky');
    await app.page.getByLabel('The keychain refuses').check();
    await press('Unlucky', 'The codes match');
    await app.tap('Approve');
    await app.see(/secure storage refused/);
    await told('Unlucky').toMatch(/could not save/);
    expect(await stored(app, 'computers')).toBeNull();
    await app.page.getByLabel('The keychain refuses').uncheck();
  });

  test('acceptance 1: with matching codes the computer is Approved on Computers, and Active on Home', async () => {
    await app.tap('Retry');
    await app.see(/^DIRECT-..-Towline/);
    await askToPair('Laptop');
    const onPhone = await app.phone.getByRole('img', { name: /^Pairing code/ }).innerText();
    expect(onPhone.replace(/\s/g, '')).toBe(
      await card('Laptop').getByLabel('Pairing code').innerText(),
    );
    await app.tap('Approve');
    await press('Laptop', 'The codes match');
    await app.tap('Done');

    await app.see('Active');
    await expect
      .poll(() => app.button(/Laptop/).innerText())
      .toMatch(/Active · Wi-Fi Direct.*\d\sMbit\/s/s);
    await app.tab('Computers');
    expect(await app.button(/Laptop/).innerText()).toMatch(/Linux.*Approved/s);
  });

  test('a computer that was blocked while pairing can be unblocked, but not approved', async () => {
    await app.tap('Pair new computer');
    await askToPair('Nosy');
    await app.phone.getByRole('checkbox', { name: 'Block this computer' }).click();
    await app.tap('Reject');
    await app.tap('Done');
    await app.tap(/Nosy/);
    await app.tap('Unblock');
    await app.see('This computer has to pair');
    expect((await stored(app, 'computers')).map(({ status }) => status)).toEqual([
      'approved',
      'pending',
    ]);
  });

  test('sharing and the pairing outlive a reload and a killed engine', async () => {
    await app.reloading(() => app.phone.evaluate('location.reload()'));
    await app.see('Active');
    await app.page.getByRole('button', { name: 'Kill the engine' }).click();
    await expect
      .poll(async () => (await stored(app, 'sessions')).map(({ state }) => state))
      .toEqual(['active', 'closed']);
  });
});
