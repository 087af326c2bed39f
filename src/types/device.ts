/** What the phone's hardware and system report. */

export type Band = 'auto' | '2ghz' | '5ghz';

export interface Group {
  name: string;
  passphrase: string;
  band: Band;
}

export type GroupFailure =
  | 'unsupported'
  | 'permission'
  | 'wifi_off'
  | 'location_off'
  | 'hotspot_on'
  | 'other_group'
  | 'band'
  | 'unknown';

export type GroupStatus =
  | { state: 'off' | 'starting' }
  | { state: 'ready'; interfaceName: string }
  | { state: 'failed'; cause: GroupFailure };

export interface UsbStatus {
  cable: boolean;
  /** The interfaces of Android's USB network sharing. Empty while that is off. */
  sharingOn: string[];
}

/** `blocked` means that only the system's settings can still grant it. */
export type Grant = 'granted' | 'denied' | 'blocked';

/** `nearby` is what Wi-Fi Direct needs, and `battery` is the exemption from battery saving. */
export type Permission = 'nearby' | 'notifications' | 'battery';

export type SettingsPage =
  'app' | 'notifications' | 'mobile_data' | 'wifi' | 'location' | 'tethering' | 'vpn';

export interface DeviceInfo {
  name: string;
  /** A BCP 47 tag. */
  locale: string;
  hasWifiDirect: boolean;
  /** Up to Android 12, `nearby` is the location permission. */
  nearbyIsLocation: boolean;
}
