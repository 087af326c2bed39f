/** What passes between the main thread and the pump's worker. */
import type { CipherState } from '../../protocol/FrameCipher';

export interface PumpSetup {
  handle: unknown;
  /** One shared cell: the bytes sent since the main thread last emptied it. */
  sent: Uint32Array;
}

export type Order =
  /** `way` is the socket's descriptor, or else the shared cell of a relay. */
  | { order: 'carry'; link: number; cipher: CipherState; way: number | Int32Array }
  | { order: 'send'; link: number; type: number; text: string }
  | { order: 'release'; link: number }
  | { order: 'stop' };

export type Report =
  | { report: 'write'; link: number; bytes: Uint8Array }
  | { report: 'released'; link: number }
  /** `sent` is no longer zero. */
  | { report: 'active' };
