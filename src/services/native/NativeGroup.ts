import { TurboModuleRegistry, type TurboModule } from 'react-native';

export type GroupFacts = {
  name: string;
  passphrase: string;
  interfaceName: string;
  isOwner: boolean;
};

/** Wi-Fi Direct. Android may leave any of these promises unsettled. */
export interface Spec extends TurboModule {
  /** The group that the phone is in, whichever app made it. */
  describe(): Promise<GroupFacts | null>;
  /** Resolves before the group stands. Rejects with the code `unsupported` or `refused`. */
  create(name: string, passphrase: string, band: string): Promise<void>;
  remove(): Promise<void>;
  /** Lets Android power Wi-Fi Direct down until the next call. */
  release(): void;
}

export default TurboModuleRegistry.getEnforcing<Spec>('TowlineGroup');
