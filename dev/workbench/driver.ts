/** Drives the workbench in Chromium, for tests, screenshots and timings. `buildPage` comes first. */
import { chromium, type BrowserContextOptions, type Frame } from 'playwright-core';
import which from 'which';
import type { ComputerSetup } from './messages';
import { startWorkbench } from './server';
import { serveBuiltPage } from './server/page';

export const BROWSERS = ['chromium', 'chromium-browser', 'google-chrome'];

export function launchChromium() {
  const [executablePath] = BROWSERS.flatMap((name) => which.sync(name, { nothrow: true }) ?? []);
  if (!executablePath) throw new Error('Install Chromium, and put "chromium" on your PATH.');
  // Skia draws through WebGL, and nothing but loopback is to be reached.
  const args = [
    '--enable-unsafe-swiftshader',
    '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
  ];
  return chromium.launch({ executablePath, args });
}

export type DrivenWorkbench = Awaited<ReturnType<typeof openWorkbench>>;

/** With a viewport, the phone fills the page and there is no panel. */
export async function openWorkbench(options: BrowserContextOptions = {}) {
  const [browser, server] = await Promise.all([
    launchChromium(),
    serveBuiltPage().then((pages) => startWorkbench(pages, { enginePort: 0 })),
  ]);
  const page = await browser.newPage({
    viewport: { width: 1100, height: 920 },
    locale: 'en-US',
    ...options,
  });
  /** All that the page has logged or thrown. */
  const logged: string[] = [];
  page.on('console', (message) => message.type() === 'error' && logged.push(message.text()));
  page.on('pageerror', (error) => logged.push(String(error.stack)));
  page.setDefaultTimeout(60_000);
  await page.goto(server.url + (options.viewport ? 'phone.html' : ''));
  const phone: Frame = page.frames().at(-1)!;

  const button = (name: string | RegExp) => phone.getByRole('button', { name, exact: true });
  const tap = (name: string | RegExp) => button(name).click();
  const tab = (name: string) => phone.getByRole('tab', { name }).click();
  const see = (text: string | RegExp) =>
    phone.getByText(text, { exact: true }).filter({ visible: true }).first().waitFor();

  /** Calls a method of the page's `Bench`. */
  const bench = (method: string, ...args: unknown[]) =>
    phone.evaluate(`bench.${method}(...${JSON.stringify(args)})`);

  async function reloading(action: () => Promise<unknown>) {
    await Promise.all([page.waitForEvent('framenavigated'), action()]);
    await phone.waitForFunction('window.store?.getState().engine.fingerprint');
  }

  async function onboard() {
    for (const label of ['Get started', 'I understand', 'Continue', 'Finish']) await tap(label);
    await see('Stopped');
  }

  /** Pairs a demo computer from Home or Computers, and gives its id in the workbench. */
  async function pair(setup: Partial<ComputerSetup> & { name: string }) {
    await tap('Pair new computer');
    await see('Waiting for a computer');
    const id = await server.computers.add({
      os: 'linux',
      link: 'wifi_direct',
      trafficKbps: 0,
      ...setup,
    });
    await tap('Approve');
    await server.computers.act(id, 'confirm');
    await tap('Done');
    return id;
  }

  return {
    server,
    page,
    phone,
    logged,
    button,
    tap,
    tab,
    see,
    bench,
    reloading,
    onboard,
    pair,
    loadDemo: (size: string) =>
      reloading(() => phone.evaluate(`bench.loadDemo('${size}', store.getState())`)),
    close: () => browser.close().then(server.close),
  };
}
