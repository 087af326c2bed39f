import type { TFunction } from 'i18next';
import type { Platform } from '../core/platform';
import type { Language } from '../localization';
import type { Terminal } from './Terminal';

/** What every command works with. */
export interface Context {
  platform: Platform;
  pumpWorker: URL;
  terminal: Terminal;
  language: Language;
  t: TFunction;
  /** Aborted by Ctrl-C and its kin. */
  stop: AbortSignal;
}
