import { beforeAll, expect, test } from 'vitest';
import { describeApp, stored } from '../support/browser';

describeApp('Home', { viewport: { width: 390, height: 844 } }, (app) => {
  let laptop;
  const flip = (change) => app.bench('flip', change);
  const opened = () => expect.poll(() => app.phone.evaluate('bench.services.system.opened.at(-1)'));

  beforeAll(async () => {
    await app.see('Get started');
    await flip({ allowsWhenAsked: false });
    await app.onboard();
  });

  test('acceptance 12: without the nearby permission the Wi-Fi Direct chip is disabled with a fix, and USB works', async () => {
    expect(await app.button('Wi-Fi Direct: No permission').isDisabled()).toBe(true);
    await flip({ usb: 'tethering' });
    await app.see('USB tethering is outside Towline');
    laptop = await app.pair({ name: 'Laptop', link: 'usb' });
    await app.see('Active · USB');

    await flip({ allowsWhenAsked: true });
    await app.tap('Allow nearby devices');
    expect(await app.button('Wi-Fi Direct: Ready').isEnabled()).toBe(true);
  });

  test.each([
    [{ mobileData: false }, 'Mobile data is off', 'Open mobile data settings', 'mobile_data'],
    [{ vpn: true }, 'A VPN on this phone blocks sharing', 'Open VPN settings', 'vpn'],
    [{ groupFailure: 'wifi_off' }, 'Wi-Fi is off', 'Open Wi-Fi settings', 'wifi'],
    [
      { groupFailure: 'hotspot_on' },
      'The phone’s hotspot is on',
      'Open tethering settings',
      'tethering',
    ],
  ])('with %j it names the cause and leads to the setting', async (change, cause, fix, page) => {
    await flip(change);
    await app.see(cause);
    await app.tap(fix);
    await opened().toBe(page);
    await flip({ mobileData: true, vpn: false, groupFailure: 'none' });
  });

  test('the group can be shown as a QR code and renewed', async () => {
    await app.tap('Wi-Fi Direct: Ready');
    await app.phone.getByRole('img', { name: /QR code/ }).waitFor();
    const before = await app.phone.getByRole('dialog').innerText();
    await app.tap('Renew name and passphrase');
    await app.tap('Renew');
    await expect.poll(() => app.phone.getByRole('dialog').innerText()).not.toBe(before);
    await app.tap('Close');
  });

  test('a limit pauses real traffic, is raised from the paused card, and warns in the app', async () => {
    await app.tap('Limits');
    await app.phone.getByRole('switch', { name: 'Daily limit' }).click();
    await app.phone.getByRole('textbox', { name: 'Data for each day' }).fill('0,01');
    await app.tap('Save');
    app.server.computers.change(laptop, { trafficKbps: 40_000 });
    await app.see('Paused by limit');
    app.server.computers.change(laptop, { trafficKbps: 0 });

    await app.tap('Raise the limit');
    await app.phone.getByRole('textbox', { name: 'Data for each day' }).fill('12');
    await app.tap('Save');
    await app.see('Active');
    await app.see('80% of the daily limit used');
    expect(await app.phone.evaluate('bench.services.notifications.posted')).toEqual([]);
  });

  test('a computer is renamed, limited, blocked and forgotten, and its bytes still count', async () => {
    const name = '<b>仕事</b> {{name}} $t(common.app)';
    await app.tap(/Laptop/);
    await app.tap('Rename');
    await app.phone.getByRole('textbox').fill(` ${name} `);
    await app.tap('Save');
    await app.see(name);

    await app.tap(/Speed limit/);
    await app.phone.getByRole('switch').click();
    await app.phone.getByRole('textbox').fill('1 000');
    await app.tap('Save');
    await app.tap('Block');
    await app.see(/· Blocked$/);
    expect(await stored(app, 'computers')).toMatchObject([
      { name, speedLimitKbps: 1000, status: 'blocked' },
    ]);

    await app.tap('Forget this computer');
    await app.see(`Forget ${name}?`);
    await app.tap('Forget');
    await app.tab('Usage');
    await app.see('Removed computers');
    await app.tap('Reset counters');
    await app.tap('Reset');
    await app.see('No data used yet');
  });

  test('a phone without Wi-Fi Direct says so, and offers USB', async () => {
    await app.reloading(() => flip({ hasWifiDirect: false }));
    await app.see('This phone has no Wi-Fi Direct');
    expect(await app.button(/^USB/).isEnabled()).toBe(true);
  });
});
