import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { chromium, type BrowserContextOptions } from 'playwright-core';
import type { Computer } from './Computer';
import type { Machine } from './Machine';
import { until } from './waiting';

function writeScript(machine: Machine, name: string, text: string): string {
  mkdirSync(machine.path('/run/bin'), { recursive: true });
  const path = machine.path(`/run/bin/${name}`);
  writeFileSync(path, `#!/bin/sh\n${text}\n`, { mode: 0o755 });
  return path;
}

/** A page of a Chromium that runs on this machine. */
export async function openPage(machine: Machine, url: string, options?: BrowserContextOptions) {
  const enter = machine.prefix.map((word) => `'${word.replaceAll("'", `'\\''`)}'`).join(' ');
  const browser = await chromium.launch({
    executablePath: writeScript(machine, 'browser', `exec ${enter} chromium "$@"`),
  });
  const page = await browser.newPage(options);
  page.setDefaultTimeout(120_000);
  await page.goto(url);
  return page;
}

/** Starts `towline` with no arguments. `door` is the address that it hands to the desktop's browser. */
export async function openWindow(computer: Computer, options?: BrowserContextOptions) {
  writeScript(computer, 'xdg-open', 'printf %s "$1" >/run/opening; mv /run/opening /run/opened');
  computer.companion = computer.towline([], {
    env: { PATH: `/run/bin:${process.env.PATH}`, SUDO_UID: '0' },
  });
  await until('the window', () => existsSync(computer.path('/run/opened')));
  const door = readFileSync(computer.path('/run/opened'), 'utf8');
  return { door, page: await openPage(computer, door, options) };
}
