/** Lets a test call the Windows platform: JSON in and out, on the port that it prints. */
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';
import { toProblem } from '../../companion/core/errors';
import type { Adapter, AdapterPort } from '../../companion/core/platform';
import { createWindowsPlatform } from '../../companion/windows';
import { createWindowsDriver } from '../../companion/windows/driver';
import { loadWithStandIns } from './loadWithStandIns';

const platform = createWindowsPlatform(loadWithStandIns);
let changes = 0;

const targets = {
  ...platform,
  withoutStandIns: createWindowsPlatform(),
  adapter: null as Adapter | null,
  port: null as AdapterPort | null,
  async openAdapter() {
    this.adapter = await platform.openAdapter();
    this.port = createWindowsDriver(loadWithStandIns).openPort(this.adapter.handle);
  },
  lockInstance: () => platform.lockInstance() !== null,
  watch: () => void platform.network.onChange(() => changes++),
  changes: () => changes,
};

function call(name: string, args: unknown[]): unknown {
  const steps = name.split('.');
  const owner = steps.slice(0, -1).reduce<object>((at, step) => Reflect.get(at, step), targets);
  return Reflect.apply(Reflect.get(owner, steps[steps.length - 1]), owner, args);
}

// Elevation runs this file again. The status then tells what arrived.
if (process.argv.length > 2) process.exit(process.argv.slice(2).join('').length);

const server = createServer(async (request, response) => {
  const [name, ...args] = (await json(request)) as [string, ...unknown[]];
  const reply = await (async () => call(name, args))().then(
    (value) => ({ value }),
    (error) => ({ problem: toProblem(error) }),
  );
  response.end(JSON.stringify(reply));
}).listen(0, '127.0.0.1', () => console.log((server.address() as AddressInfo).port));
