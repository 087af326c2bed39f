/** What the hooks hand to the screens. A day is a local date, YYYY-MM-DD. */
import type { GroupFailure } from './device';
import type { Allowance, ByteCount, PairingRequest, SharedLimit, Transport } from './engine';
import type { FailureReason } from './failure';
import type { Computer, GroupCredentials, RecordName } from './records';

export interface Sharing {
  state: 'stopped' | 'waiting' | 'active' | 'paused';
  /** Stopped, but listening for a paired computer. */
  standby: boolean;
  /** The limit behind a pause, and the day on which it lifts by itself. */
  pause: { limit: SharedLimit; until: string } | null;
}

export interface Transports {
  wifiDirect:
    | { state: 'unsupported' | 'off' | 'starting' | 'ready' }
    /** `blocked` means that only the system's settings can still grant it. */
    | { state: 'no_permission'; blocked: boolean }
    | { state: 'failed'; cause: GroupFailure };
  /** `cable` is plugged in with Android's USB network sharing off. */
  usb: { state: 'unplugged' | 'cable' | 'ready' };
  /** Null without Wi-Fi Direct, and while the keychain refuses. */
  group: GroupCredentials | null;
}

export interface ComputerView extends Computer {
  link: { state: 'active' | 'reconnecting'; transport: Transport } | null;
  pausedByCap: boolean;
  /** The phone has no secret for it, so it cannot connect until codes are compared. */
  needsPairing: boolean;
}

export type PairingFailure = FailureReason | 'no_attempts_left' | 'stopped';

export type Pairing =
  | { phase: 'closed' | 'timeout' }
  /** `endsAt` is in epoch milliseconds. `interrupted`: the last computer left before the end. */
  | { phase: 'waiting'; window: string; endsAt: number; interrupted: boolean }
  /** `confirming`: the owner has approved, and the computer's user has yet to. */
  | {
      phase: 'comparing' | 'confirming' | 'saving';
      window: string;
      endsAt: number;
      request: PairingRequest;
    }
  | { phase: 'paired'; computerId: string; name: string }
  | { phase: 'rejected'; name: string; blocked: boolean }
  | { phase: 'failed'; cause: PairingFailure };

/** From `first` to `last`, both included. `next` is the following cycle's first day. */
export interface Cycle {
  first: string;
  last: string;
  next: string;
}

export interface Allowances {
  daily: Allowance;
  monthly: Allowance;
}

export interface DayTotal extends ByteCount {
  date: string;
}

export interface ComputerUsage {
  /** Null stands for all removed computers together. */
  computer: Pick<Computer, 'id' | 'name' | 'os'> | null;
  today: ByteCount;
  month: ByteCount;
}

export interface Forecast {
  /** Where the cycle would end at the recent pace. */
  cycleBytes: number;
  /** The day on which the monthly limit would be reached, if that is within the cycle. */
  limitReachedOn: string | null;
}

export interface UsageSummary {
  /** Nothing is recorded for any day. */
  empty: boolean;
  today: ByteCount;
  month: ByteCount;
  /** Those that used data in this cycle, the largest first and removed computers last. */
  computers: ComputerUsage[];
  /** Null with no recent usage, and once the monthly limit is reached. */
  forecast: Forecast | null;
}

export interface LimitAlert {
  level: 'warned' | 'reached';
  subject: SharedLimit | 'computer';
  /** Set when the subject is a computer. */
  computer: Pick<Computer, 'id' | 'name'> | null;
  limit: number;
}

/** The most urgent comes first. Those that are `dismissible` stay until closed or untrue. */
export type Notice = { id: string; dismissible: boolean } & (
  | ({ kind: 'limit'; warnPercent: number } & LimitAlert)
  | { kind: 'unreadable'; record: RecordName }
  | {
      kind:
        | 'keychain'
        | 'save_failed'
        | 'no_uplink'
        | 'stopped_no_uplink'
        | 'vpn'
        | 'port_busy'
        | 'background_refused'
        | 'dns_fallback'
        | 'dns_failing'
        | 'usb_outside'
        | 'battery'
        | 'notifications_off';
    }
);
