import { existsSync } from 'node:fs';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { LAB_TOOLS } from '../../dev/lab';
import { openPage } from '../../dev/lab/browser';
import { createNamespace, Machine } from '../../dev/lab/Machine';
import { printed } from '../../dev/lab/waiting';
import { describeWith } from '../support/needs';

// It needs no root. The namespace only keeps its ports apart from a workbench that is really running.
describeWith(
  { root: true, tools: [...LAB_TOOLS, 'chromium', 'curl', 'pgrep'] },
  'npm run dev',
  () => {
    let namespace, machine, running, url;
    const start = (env) =>
      machine.spawn('env', [...env, process.execPath, '--import', 'tsx', 'dev/start.ts']);

    beforeAll(async () => {
      namespace = await createNamespace(`towline-dev-${process.pid}`);
      machine = new Machine(namespace);
    });
    afterAll(() => namespace?.remove());

    test('says what to do without a JDK', async () => {
      expect(await start(['PATH=/nowhere'])).toMatchObject({
        exitCode: 1,
        stderr: expect.stringMatching(/^The engine needs a JDK: [^\n]*$/),
      });
    });

    test('prints one address, where the app opens', async () => {
      running = start(['-u', 'NODE_ENV']);
      [url] = await printed(running, /http:\S+/);
      const page = await openPage(machine, url);
      await page.frameLocator('iframe').getByRole('button', { name: 'Get started' }).click();
      expect(await page.getByRole('heading', { level: 1 }).innerText()).toBe('Towline workbench');
      await page.context().browser().close();
    });

    test('takes no orders from another site', async () => {
      const headers = [
        'Connection: Upgrade',
        'Upgrade: websocket',
        'Sec-WebSocket-Version: 13',
        `Sec-WebSocket-Key: ${'A'.repeat(22)}==`,
      ];
      const statusFor = async (origin) =>
        (
          await machine.spawn('curl', [
            '-sm',
            '5',
            '-o',
            '/dev/null',
            '-w',
            '%{http_code}',
            ...[...headers, `Origin: ${origin}`].flatMap((header) => ['-H', header]),
            `${url}workbench`,
          ])
        ).stdout;
      expect([
        await statusFor('http://example.test'),
        await statusFor(new URL(url).origin),
      ]).toEqual(['000', '101']);
    });

    test('says what to do about a busy port', async () => {
      expect(await start([])).toMatchObject({
        exitCode: 1,
        stderr: expect.stringMatching(/^Port \d+ is busy: [^\n]*$/),
      });
    });

    test('leaves no process after Ctrl-C', async () => {
      const children = (await machine.sh(`pgrep -P ${running.pid}`)).split('\n');
      running.kill('SIGINT');
      expect((await running).exitCode).toBe(0);
      await expect.poll(() => children.filter((pid) => existsSync(`/proc/${pid}/exe`))).toEqual([]);
    });
  },
);
