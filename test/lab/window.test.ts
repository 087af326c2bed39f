import { afterAll, beforeAll, expect, test } from 'vitest';
import { MOBILE } from '../../dev/lab/addresses';
import { openWindow } from '../../dev/lab/browser';
import { saveLimits } from '../../src/store';
import { describeLab, downloads, seenAs } from '../support/lab';

describeLab(
  'the companion’s window, in Chromium',
  { tools: ['chromium', 'setpriv', 'ss'] },
  (lab) => {
    let phone, computer, page, door;
    const tap = (name) => page.getByRole('button', { name, exact: true }).last().click();
    const see = (text) => page.getByText(text).first().waitFor();

    beforeAll(async () => {
      ({ phone } = lab);
      computer = await lab.addComputer();
      ({ page, door } = await openWindow(computer));
    });
    afterAll(() => page?.context().browser().close());

    test('finds the phone, shows the code, and is online once both sides confirm', async () => {
      await phone.pair(async () => {
        await tap('Pair');
        const label = await page.getByLabel(/^Pairing code/).getAttribute('aria-label');
        await tap('The codes match');
        return { code: label.replace(/\D/g, '') };
      });
      await see(/^Online$/);
      expect(await seenAs(computer)).toBe(MOBILE);
    });

    test('shows speed, usage against the limit, and why it is paused', async () => {
      await phone.command(saveLimits({ dailyBytes: 30e6 }));
      const [intact] = await Promise.all([downloads(computer, 20e6), see(/\d\sMbit\/s/)]);
      expect(intact).toBe(true);
      await see(/left of 30\sMB/);
      await phone.command(saveLimits({ dailyBytes: 10e6 }));
      await see(/daily limit is reached/);
      await phone.command(saveLimits({ dailyBytes: null }));
    });

    test('listens on loopback only, and obeys neither a web site nor another user', async () => {
      expect(
        (await computer.sh('ss -Hltn'))
          .match(/\S+(?=:\d+ )/g)
          .filter((address) => address !== '127.0.0.1'),
      ).toEqual([]);
      const { origin } = new URL(page.url());
      const asOther = (...args) =>
        computer
          .run('setpriv', ['--reuid=65534', 'curl', '-s', '-w', '%{http_code}', ...args])
          .then(({ stdout }) => stdout);
      const command = [`${origin}/command`, '-d', '{"type":"disconnect"}'];
      expect(await asOther(door)).toBe('403');
      expect(await asOther(`${origin}/status`)).toBe('401');
      expect(await asOther(...command, '-H', 'Authorization: Bearer guess')).toBe('401');
      expect(await asOther(...command, '-H', 'Origin: http://example.test')).toBe('403');
      expect(await asOther(origin, '-H', 'Host: example.test')).toBe('403');
      await expect.poll(() => seenAs(computer)).toBe(MOBILE);
    });

    test('survives a reload, disconnects, connects and forgets', async () => {
      await page.reload();
      await tap('Disconnect');
      await see(/^Not connected$/);
      await tap('Connect');
      await see(/^Online$/);
      await page.getByRole('button', { name: /^Forget/ }).click();
      await tap('Forget');
      await see('Pair with your phone');
      expect(await seenAs(computer, undefined, { seconds: 1 })).toBeNull();
    });

    test('ends once the page is closed and nothing is connected', async () => {
      await page.goto('about:blank');
      expect((await computer.companion).exitCode).toBe(0);
    });
  },
);
