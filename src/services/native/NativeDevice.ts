import { TurboModuleRegistry, type TurboModule } from 'react-native';

export type DeviceFacts = {
  name: string;
  locale: string;
  hasWifiDirect: boolean;
};

export interface Spec extends TurboModule {
  describe(): DeviceFacts;
  isBatteryExempt(): boolean;
  /** Resolves when Android's question is shown, not when it is answered. */
  askBatteryExemption(): Promise<void>;
  copy(text: string): Promise<void>;
  share(fileName: string, text: string): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('TowlineDevice');
