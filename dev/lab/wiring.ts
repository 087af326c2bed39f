import { CARRIER, CARRIER_V6, GROUP_OWNER, MOBILE, MOBILE_V6, SERVER } from './addresses';
import type { Machine } from './Machine';

export interface End {
  machine: Machine;
  device: string;
}

/** One way from a computer to the phone. */
export interface Link {
  computer: End;
  phone: End;
  computerAddress: string;
  phoneAddress: string;
  /** Sets the computer's side up as DHCP would, default route included. */
  up(): Promise<void>;
  /** Takes the computer's side down, like switching its Wi-Fi off or pulling the cable. */
  down(): Promise<void>;
}

async function wire(near: End, far: End) {
  await near.machine.ip(
    `link add ${near.device} up type veth peer name ${far.device} netns ${far.machine.namespace}`,
  );
  await far.machine.ip(`link set ${far.device} up`);
}

async function lease(ends: Omit<Link, 'up' | 'down'>, metric: number): Promise<Link> {
  const { machine, device } = ends.computer;
  const link = {
    ...ends,
    up: () =>
      machine.ip(
        `link set ${device} up`,
        `address replace ${ends.computerAddress}/24 dev ${device}`,
        `route replace default via ${ends.phoneAddress} dev ${device} proto dhcp metric ${metric}`,
      ),
    down: () => machine.ip(`address flush dev ${device}`, `link set ${device} down`),
  };
  await link.up();
  await machine.sh(`echo nameserver ${ends.phoneAddress} >> /etc/resolv.conf`);
  return link;
}

export async function wireMobileData(phone: Machine, internet: Machine, ipv6: boolean) {
  await wire({ machine: phone, device: 'rmnet0' }, { machine: internet, device: 'carrier0' });
  await internet.ip(
    `address add ${CARRIER}/24 dev carrier0`,
    `address add ${CARRIER_V6}/64 dev carrier0`,
  );
  await phone.ip(`address add ${MOBILE}/24 dev rmnet0`, `route add default via ${CARRIER}`);
  if (ipv6)
    await phone.ip(`address add ${MOBILE_V6}/64 dev rmnet0`, `route add default via ${CARRIER_V6}`);
}

export function createGroup(phone: Machine) {
  // A fixed hardware address, since a bridge would otherwise change it as computers join.
  return phone.ip(
    'link add p2p0 up address 02:00:00:00:49:01 type bridge',
    `address add ${GROUP_OWNER}/24 dev p2p0`,
  );
}

export async function wireWifi(machine: Machine, phoneMachine: Machine, number: number) {
  const computer = { machine, device: 'wlan0' };
  const phone = { machine: phoneMachine, device: `radio${number}` };
  await wire(computer, phone);
  await phoneMachine.ip(`link set ${phone.device} master p2p0`);
  const computerAddress = `192.168.49.${10 + number}`;
  return lease({ computer, phone, computerAddress, phoneAddress: GROUP_OWNER }, 600);
}

/** Each cable gets a subnet of its own, as Android picks a new one for each replug. */
export async function wireUsb(machine: Machine, phoneMachine: Machine, cable: number) {
  const computer = { machine, device: 'usb0' };
  const phone = { machine: phoneMachine, device: `rndis${cable}` };
  const subnet = `192.168.${100 + cable}`;
  await wire(computer, phone);
  await phoneMachine.ip(`address add ${subnet}.129/24 dev ${phone.device}`);
  return lease(
    { computer, phone, computerAddress: `${subnet}.10`, phoneAddress: `${subnet}.129` },
    100,
  );
}

/** Gives a computer its own way to the internet, which it prefers to the phone's links. */
export async function wireOwnNetwork(machine: Machine, internet: Machine, number: number) {
  const router = { machine: internet, device: `home${number}` };
  const [gateway, address] = [1, 2].map((host) => `192.0.2.${number * 4 + host}`);
  const [gatewayV6, addressV6] = [1, 2].map((host) => `2001:db8:2:${number + 1}::${host}`);
  await wire({ machine, device: 'eth0' }, router);
  await internet.ip(
    `address add ${gateway}/30 dev ${router.device}`,
    `address add ${gatewayV6}/64 dev ${router.device}`,
  );
  await machine.ip(
    `address add ${address}/30 dev eth0`,
    `address add ${addressV6}/64 dev eth0`,
    `route add default via ${gateway} proto dhcp metric 50`,
    `route add default via ${gatewayV6} proto ra metric 50`,
  );
  await machine.sh(`echo nameserver ${SERVER} >> /etc/resolv.conf`);
  return { address, addressV6 };
}
