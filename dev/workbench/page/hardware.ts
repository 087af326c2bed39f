import type { Grant, GroupFailure, Permission } from '../../../src/types/device';

/** The switches of the stand-in phone. */
export interface Hardware extends Record<Permission, Grant> {
  mobileData: boolean;
  vpn: boolean;
  hasWifiDirect: boolean;
  groupFailure: GroupFailure | 'none';
  usb: 'unplugged' | 'cable' | 'tethering';
  /** What the owner answers in a permission dialog. */
  allowsWhenAsked: boolean;
  keychainFails: boolean;
  storageFails: boolean;
  backgroundRefused: boolean;
}

export const NEW_PHONE: Hardware = {
  mobileData: true,
  vpn: false,
  hasWifiDirect: true,
  groupFailure: 'none',
  usb: 'unplugged',
  nearby: 'denied',
  notifications: 'denied',
  battery: 'denied',
  allowsWhenAsked: true,
  keychainFails: false,
  storageFails: false,
  backgroundRefused: false,
};
