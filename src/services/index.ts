import type {
  DeviceInfo,
  Grant,
  Group,
  GroupStatus,
  Permission,
  SettingsPage,
  UsbStatus,
} from '../types/device';
import type { EngineCommand, EngineEvent } from '../types/engine';

export type Unsubscribe = () => void;

export interface Engine {
  send(command: EngineCommand): void;
  subscribe(listener: (event: EngineEvent) => void): Unsubscribe;
}

export interface Keystore {
  get(id: string): Promise<string | null>;
  set(id: string, secret: string): Promise<void>;
  delete(id: string): Promise<void>;
}

export interface Storage {
  /** Rejects when the value cannot be read. */
  get(key: string): Promise<string | null>;
  /** Writes every entry or none. */
  setMany(entries: Record<string, string>): Promise<void>;
}

export interface Uplink {
  isUp(): boolean;
  subscribe(listener: (up: boolean) => void): Unsubscribe;
}

export interface WifiDirect {
  /** Keeps this group up, recreating it when it drops, or removes ours for null. */
  keep(group: Group | null): void;
  /** Tries again after a failure. `replaceOther` is the owner's leave to end another app's group. */
  retry(options: { replaceOther: boolean }): void;
  subscribe(listener: (status: GroupStatus) => void): Unsubscribe;
}

export interface Usb {
  status(): UsbStatus;
  subscribe(listener: (status: UsbStatus) => void): Unsubscribe;
}

export interface Permissions {
  check(): Promise<Record<Permission, Grant>>;
  request(permission: Permission): Promise<Grant>;
}

export interface NotificationText {
  /** What Android's settings call this kind of notification. */
  channel: string;
  title: string;
  body: string;
}

export interface Notifications {
  /** A warning replaces an earlier one with the same id. */
  warn(id: string, text: NotificationText): Promise<void>;
}

export interface BackgroundPlan {
  /** False in standby. */
  sharing: boolean;
  startAfterBoot: boolean;
  holdWakeLocks: boolean;
  keepScreenOn: boolean;
  notification: NotificationText & { stopLabel: string };
}

export interface Background {
  /** Runs the foreground service as planned, or ends it for null. Rejects if Android refuses. */
  apply(plan: BackgroundPlan | null): Promise<void>;
  /**
   * Start and Stop from outside the screens: the notification, the quick-settings tile, or a
   * service that Android restarted while sharing. A request made earlier waits for its listener.
   */
  subscribe(listener: (request: 'start' | 'stop') => void): Unsubscribe;
}

export interface System {
  info: DeviceInfo;
  openSettings(page: SettingsPage): Promise<void>;
  copy(text: string): Promise<void>;
  share(fileName: string, text: string): Promise<void>;
  /** Fires when the owner comes back to the app, perhaps from the system's settings. */
  onForeground(listener: () => void): Unsubscribe;
}

export interface Clock {
  now(): Date;
  after(millis: number, task: () => void): Unsubscribe;
}

/** Everything outside the app's own logic. An entry point builds these and hands them in. */
export interface Services {
  engine: Engine;
  keystore: Keystore;
  storage: Storage;
  uplink: Uplink;
  wifiDirect: WifiDirect;
  usb: Usb;
  permissions: Permissions;
  notifications: Notifications;
  background: Background;
  system: System;
  clock: Clock;
}
