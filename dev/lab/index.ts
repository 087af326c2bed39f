import { randomBytes } from 'node:crypto';
import which from 'which';
import { bundleCompanion } from '../../scripts/bundleCompanion';
import { fail } from '../../scripts/fail';
import { Computer } from './Computer';
import { Internet } from './Internet';
import { createNamespace, Machine, type Namespace } from './Machine';
import { Phone, type PhoneOptions } from './Phone';
import { createGroup, wireMobileData, wireOwnNetwork, wireWifi } from './wiring';

export const LAB_TOOLS = ['ip', 'nsenter', 'mount', 'sysctl'];

/** Ends the process with a sentence, unless the lab and these further tools can run. */
export function requireLab(tools: string[] = []) {
  if (process.platform !== 'linux' || process.getuid?.() !== 0)
    fail('The lab makes network namespaces, so run it as root on Linux.');
  const missing = [...LAB_TOOLS, ...tools].filter((tool) => !which.sync(tool, { nothrow: true }));
  if (missing.length > 0) fail(`The lab needs these programs: ${missing.join(', ')}.`);
}

export interface ComputerOptions {
  name?: string;
  /** Its first link. `plugUsb` adds a cable later. */
  link?: 'wifi' | 'usb';
  ownNetwork?: boolean;
  /** A command to run as the companion, in place of this checkout's. */
  program?: string[];
}

export type Lab = Awaited<ReturnType<typeof startLab>>;

/** Starts an internet and a phone that is sharing. Nothing in the lab can reach the host's network. */
export async function startLab(options: PhoneOptions = {}) {
  const tag = randomBytes(3).toString('hex');
  const namespaces: Namespace[] = [];
  let computers = 0;

  async function addNamespace(role: string) {
    const namespace = await createNamespace(`towline-${tag}-${role}`);
    namespaces.push(namespace);
    return namespace;
  }

  const internet = new Internet(await addNamespace('internet'));
  const phone = new Phone(await addNamespace('phone'), options);
  const companion = [process.execPath, await bundleCompanion({})];

  /** Adds a computer that can reach the phone and is not yet paired. */
  async function addComputer({ name, link = 'wifi', ownNetwork, program }: ComputerOptions = {}) {
    const number = computers++;
    const namespace = await addNamespace(`computer${number}`);
    const computer = new Computer(
      namespace,
      name ?? `Computer ${number + 1}`,
      phone,
      program ?? companion,
    );
    if (ownNetwork) computer.own = await wireOwnNetwork(computer, internet, number);
    if (link === 'usb') await computer.plugUsb();
    else computer.wifi = await wireWifi(computer, phone, number);
    return computer;
  }

  async function addConnectedComputer(computerOptions?: ComputerOptions) {
    const computer = await addComputer(computerOptions);
    await computer.pair();
    await computer.connect();
    return computer;
  }

  /** Adds a machine with no link, for a test to wire up. */
  const addMachine = async (role: string) => new Machine(await addNamespace(role));

  async function stop() {
    await phone.stop();
    await Promise.all(namespaces.splice(0).map((namespace) => namespace.remove()));
  }

  try {
    await wireMobileData(phone, internet, options.ipv6 ?? true);
    await createGroup(phone);
    await Promise.all([internet.start(), phone.start()]);
  } catch (error) {
    await stop();
    throw error;
  }
  return { internet, phone, addComputer, addConnectedComputer, addMachine, stop };
}
