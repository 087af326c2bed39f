import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

export type RadioFacts = {
  wifiOn: boolean;
  locationOn: boolean;
  cable: boolean;
  /** The interfaces on which Android itself shares its connection. */
  tethered: string[];
  /** The owner's switch. */
  mobileDataOn: boolean;
  mobileNetwork: boolean;
  /** Whether the engine is asking for a mobile network. */
  mobileHeld: boolean;
};

export interface Spec extends TurboModule {
  read(): RadioFacts;
  /** Silent until the first `read`. It also fires when a Wi-Fi Direct group changes. */
  readonly onChange: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('TowlineRadios');
