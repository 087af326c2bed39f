import type { CompanionError, ProblemCode } from './errors';
import { Dismissal } from './Session';

/** No retry can cure these. */
const FINAL: ProblemCode[] = [
  'no_rights',
  'no_tun',
  'no_wintun',
  'not_paired',
  'unknown_phone',
  'disconnected',
];
const LINK_FAILURES: ProblemCode[] = ['link_lost', 'link_error', 'replaced'];
const RIVALRY_MS = 30_000;
const ABSENCE_MS = 60_000;

/** Decides which failures a connection outlasts. */
export class Patience {
  /** What `join` reports: the computer merely waits after a Stop, and must not wake a standby. */
  waiting = false;
  private hasConnected = false;
  private invited = false;
  private replacedAt = -Infinity;
  private absentSince: number | null = null;

  /** `wait` is that of the `connect` command. */
  constructor(private readonly wait?: boolean) {}

  connected() {
    this.hasConnected = true;
    this.waiting = false;
  }

  /** For the failure that ended a session. */
  outlastsEnd(failure: CompanionError, autoReconnect: boolean): boolean {
    if (!autoReconnect && LINK_FAILURES.includes(failure.code)) return false;
    if (failure.code === 'replaced') {
      // Once is a new pairing or a stale link of our own. Twice is a copy of this computer's key.
      if (performance.now() - this.replacedAt < RIVALRY_MS) return false;
      this.replacedAt = performance.now();
    }
    return this.outlasts(failure);
  }

  /** For a failed attempt. */
  outlasts(failure: CompanionError): boolean {
    this.notePresence(failure);
    const sealed = failure instanceof Dismissal;
    if (FINAL.includes(failure.code) || (sealed && failure.code === 'forgotten')) return false;
    if (this.hasConnected) return true;
    // A phone that has asked to try again may restart its links meanwhile, as when standby wakes.
    this.invited ||= sealed && failure.retryMs !== undefined;
    return this.wait ?? this.invited;
  }

  /** A computer that has been out of reach for a while has newly appeared when it returns. */
  private notePresence({ code }: CompanionError) {
    if (code === 'stopped') this.waiting = true;
    if (code !== 'no_phone') this.absentSince = null;
    else if (performance.now() - (this.absentSince ??= performance.now()) >= ABSENCE_MS)
      this.waiting = false;
  }
}
