import type { NavigatorScreenParams } from '@react-navigation/native';

export const TABS = {
  Home: { icon: 'home', title: 'home.title' },
  Computers: { icon: 'laptop', title: 'computers.title' },
  Usage: { icon: 'stats-chart', title: 'usage.title' },
  Settings: { icon: 'settings', title: 'settings.title' },
} as const;

export type TabParams = Record<keyof typeof TABS, undefined>;

export type StackParams = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabParams>;
  Pairing: undefined;
  Computer: { id: string };
  Limits: undefined;
  Routing: undefined;
  Dns: undefined;
  Privacy: undefined;
  About: undefined;
  Licences: undefined;
};

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- how React Navigation learns the routes
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackParams {}
  }
}
