import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

export type ServicePlan = {
  sharing: boolean;
  startAfterBoot: boolean;
  holdWakeLocks: boolean;
  keepScreenOn: boolean;
};

/** The foreground service. Calls of `follow` and `end` must not overlap. */
export interface Spec extends TurboModule {
  /** Resolves once the service is in the foreground. */
  follow(plan: ServicePlan): Promise<void>;
  end(): Promise<void>;
  /** Gives `start` or `stop` once, or null. */
  takeRequest(): string | null;
  /** Silent until the first `takeRequest`. */
  readonly onRequest: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('TowlineService');
