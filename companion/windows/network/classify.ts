import * as ip from '../api/ipHelper';
import { ADAPTER_GUID } from '../names';

export type InterfaceKind = 'ours' | 'wifi' | 'usb' | 'vpn' | 'other';

interface Traits {
  /** In braces. */
  guid: string;
  type: number;
  description: string;
  hardware: boolean;
}

const VPN_TYPES: number[] = [ip.IF_TYPE_PPP, ip.IF_TYPE_PROP_VIRTUAL, ip.IF_TYPE_TUNNEL];

// Descriptions are translated, but these words are kept.
const USB_SHARING = /NDIS(?! ?\d)|NCM/i;
const STANDS_FOR_HARDWARE = /Hyper-V|Multiplex/i;

export function classify({ guid, type, description, hardware }: Traits): InterfaceKind {
  if (guid.toUpperCase() === `{${ADAPTER_GUID}}`) return 'ours';
  if (type === ip.IF_TYPE_IEEE80211) return 'wifi';
  if (VPN_TYPES.includes(type)) return 'vpn';
  if (USB_SHARING.test(description)) return 'usb';
  // Many VPNs pose as Ethernet cards.
  const virtual = type === ip.IF_TYPE_ETHERNET_CSMACD && !hardware;
  return virtual && !STANDS_FOR_HARDWARE.test(description) ? 'vpn' : 'other';
}
