import type { Finder } from './finding/Finder';
import type { Keyring } from './Keyring';
import type { NetworkWatch } from './NetworkWatch';
import type { Platform } from './platform';

/** What one controller's connections and pairings share. */
export interface Parts {
  platform: Platform;
  /** The bundled entry that calls `runPump`. */
  pumpWorker: URL | string;
  keyring: Keyring;
  watch: NetworkWatch;
  finder: Finder;
}
