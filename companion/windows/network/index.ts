import { isDeepStrictEqual } from 'node:util';
import { dialWithNode } from '../../core/dialWithNode';
import type { Network, NetworkLink, PrivateFile } from '../../core/platform';
import type { Api } from '../api';
import { type Interface, listInterfaces } from './interfaces';
import { joinGroup } from './joinGroup';
import { Suppression } from './Suppression';
import { watchInterfaces } from './watchInterfaces';

function toLinks(interfaces: Interface[]): NetworkLink[] {
  return interfaces
    .filter(({ kind }) => kind !== 'ours')
    .map(({ name, kind, addresses, gateway, dhcpServer }): NetworkLink => ({
      name,
      kind: kind === 'wifi' || kind === 'usb' ? kind : 'other',
      addresses,
      // Windows may hide a suppressed link's router, but a phone is its link's DHCP server too.
      gateway: gateway && gateway !== '0.0.0.0' ? gateway : dhcpServer,
    }))
    .sort((a, b) => a.name.localeCompare(b.name));
}

export function createNetwork(api: Api, suppressed: PrivateFile): Network {
  const suppression = new Suppression(api, suppressed);
  return {
    links: async () => toLinks(await listInterfaces(api)),
    onChange(listener) {
      let known: NetworkLink[] | undefined;
      return watchInterfaces(api, (interfaces) => {
        const before = known;
        known = toLinks(interfaces);
        if (!isDeepStrictEqual(before, known)) listener();
      });
    },
    dial: dialWithNode,
    suppress: (links) => suppression.set(links),
    joinGroup: async (group) => joinGroup(api, group),
  };
}
