import { text } from 'node:stream/consumers';
import { beforeAll, expect, test } from 'vitest';
import { describeApp, stored } from '../support/browser';

describeApp('forms', { viewport: { width: 390, height: 844 } }, (app) => {
  const field = (name) => app.phone.getByRole('textbox', { name });

  beforeAll(async () => {
    await app.onboard();
    await app.tab('Settings');
  });

  test('an ambiguous or out-of-range limit gets its cause, and nothing is saved', async () => {
    await app.tap(/^Limits/);
    await app.phone.getByRole('switch', { name: 'Monthly limit' }).click();
    for (const [typed, cause] of [
      ['1,500', /thousands or a decimal/],
      ['0.001', /out of range/],
      ['lots', /digits only/],
    ]) {
      await field('Data for each month').fill(typed);
      await app.tap('Save');
      await app.see(cause);
    }
    expect(await stored(app, 'limits')).toBeNull();
  });

  test('neither leaving nor a failed save loses what was typed', async () => {
    await field('Data for each month').fill(' 1,5 ');
    await app.tap('Back');
    await app.tap('Keep editing');
    await app.bench('flip', { storageFails: true });
    await app.tap('Save');
    await app.see('Not saved');

    await app.bench('flip', { storageFails: false });
    await app.tap('Save');
    await app.see(/^1\.5\sGB a month$/);
    expect((await stored(app, 'limits')).monthlyBytes).toBe(1.5e9);
  });

  test('acceptance 9: 10.0.0.0/40 gets a validation error, and nothing is saved', async () => {
    await app.tap(/^Routing/);
    await app.see('Nothing is excluded');
    await app.tap('Add to the exclude list');
    await field('Destinations').fill('10.0.0.0/40');
    await app.tap('Save');
    await app.see('An IPv4 prefix can be /32 at most.');
    expect(await stored(app, 'routing')).toBeNull();
  });

  test('pasted rules are shown as they will be saved, then checked, edited and deleted', async () => {
    const values = async () => (await stored(app, 'routing'))?.rules.map(({ value }) => value);
    await field('Destinations').fill(
      'HTTPS://Bücher.Example./shop?id=1\n 10.1.2.3/8, *.Example.com',
    );
    await app.see('10.0.0.0/8');
    await app.tap('Save');
    await expect.poll(values).toEqual(['xn--bcher-kva.example', '10.0.0.0/8', '*.example.com']);

    await field('Would this go over mobile data?').fill('www.example.com');
    await app.see('The exclude rule *.example.com decides.');

    await app.tap(/^10\.0\.0\.0/);
    await field('Destination').fill('[2001:DB8:0:0::1]');
    await app.tap('Save');
    await app.tap('Delete bücher.example');
    await app.tap('Delete');
    await expect.poll(values).toEqual(['2001:db8::1', '*.example.com']);
    await app.tap('Back');
  });

  test('DNS settings are checked, tested through the engine and saved', async () => {
    await app.tap(/^DNS/);
    await app.phone.getByRole('radio', { name: 'Custom' }).click();
    await field('First server').fill('dns.example.com');
    await app.tap('Test');
    await app.see(/address, not its name/);
    await field('First server').fill(' 203.0.113.10 ');
    await app.tap('Test');
    await app.see(/^Answered in \d+ ms$/);
    await app.tap('Save');
    await expect
      .poll(() => stored(app, 'dns'))
      .toMatchObject({ mode: 'custom', servers: ['203.0.113.10'] });
  });

  test('the export holds the settings', async () => {
    const [download] = await Promise.all([
      app.page.waitForEvent('download'),
      app.tap(/^Export settings/),
    ]);
    expect(JSON.parse(await text(await download.createReadStream()))).toMatchObject({
      limits: { monthlyBytes: 1.5e9 },
    });
  });

  test('another language changes words and numbers at once', async () => {
    await app.tap(/^Language/);
    await app.phone.getByRole('radio', { name: 'Українська' }).click();
    expect(await app.button(/^Ліміти/).innerText()).toMatch(/1,5\sГБ на місяць/);
  });
});
