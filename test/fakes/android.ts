import type {
  Background,
  BackgroundPlan,
  Notifications,
  NotificationText,
  Permissions,
  System,
} from '../../src/services';
import type { DeviceInfo, Grant, Permission, SettingsPage } from '../../src/types/device';
import { Listeners } from '../../src/utils/Listeners';

const allGranted = (): Record<Permission, Grant> => ({
  nearby: 'granted',
  notifications: 'granted',
  battery: 'granted',
});

export class FakePermissions implements Permissions {
  /** The app sees a change when it next comes to the foreground. */
  grants = allGranted();
  /** What the owner answers when asked. */
  answers = allGranted();
  onChange: () => void = () => {};

  async check() {
    return { ...this.grants };
  }

  async request(permission: Permission) {
    if (this.grants[permission] === 'denied') this.grants[permission] = this.answers[permission];
    this.onChange();
    return this.grants[permission];
  }
}

export class FakeNotifications implements Notifications {
  /** Every warning so far, replaced ones included. */
  readonly posted: ({ id: string } & NotificationText)[] = [];
  onChange: () => void = () => {};

  async warn(id: string, text: NotificationText) {
    this.posted.push({ id, ...text });
    this.onChange();
  }
}

type Request = 'start' | 'stop';

export class FakeBackground implements Background {
  plan: BackgroundPlan | null = null;
  /** While set, the service may not run. */
  refusing = false;
  onChange: () => void = () => {};
  private readonly waiting: Request[] = [];
  private readonly listeners = new Listeners<Request>();

  async apply(plan: BackgroundPlan | null) {
    if (plan && this.refusing) throw new Error('The service may not start.');
    this.plan = plan;
    this.onChange();
  }

  subscribe(listener: (request: Request) => void) {
    this.waiting.splice(0).forEach(listener);
    return this.listeners.add(listener);
  }

  /** As the notification's button or the tile does. */
  request(request: Request) {
    if (this.listeners.isEmpty) this.waiting.push(request);
    else this.listeners.emit(request);
  }
}

export class FakeSystem implements System {
  readonly info: DeviceInfo;
  readonly opened: SettingsPage[] = [];
  onChange: () => void = () => {};
  readonly copied: string[] = [];
  readonly shared: { fileName: string; text: string }[] = [];
  private readonly listeners = new Listeners<void>();
  readonly onForeground = this.listeners.add;
  /** As when the owner comes back to the app. */
  readonly foreground = this.listeners.emit;

  constructor(info: Partial<DeviceInfo> = {}) {
    this.info = {
      name: 'Pixel 8',
      locale: 'en-US',
      hasWifiDirect: true,
      nearbyIsLocation: false,
      ...info,
    };
  }

  async openSettings(page: SettingsPage) {
    this.opened.push(page);
    this.onChange();
  }

  async copy(text: string) {
    this.copied.push(text);
  }

  async share(fileName: string, text: string) {
    this.shared.push({ fileName, text });
  }
}
