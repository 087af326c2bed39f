import type { Allowance, ByteCount, Transport } from '../../src/types/engine';
import type { Problem } from './errors';

export interface PairedPhone {
  /** Four groups of hex, as the phone's Pairing screen shows them. It also serves as the id. */
  fingerprint: string;
  name: string;
  /** The Wi-Fi Direct group whose passphrase is saved. */
  groupName: string | null;
}

export interface FoundPhone {
  /** `host:port`, as the `pair` and `connect` commands take it. */
  address: string;
  transport: Transport;
  /** Known for a paired phone, and for any whose Pairing screen is open. */
  fingerprint: string | null;
  /** Known for a paired phone. */
  name: string | null;
  pairingOpen: boolean;
}

export type PauseReason = 'daily' | 'monthly' | 'computer';

export interface Connected {
  state: 'connected';
  phone: PairedPhone;
  transport: Transport;
  address: string;
  mode: 'all' | 'listed';
  /** The phone's name server inside the tunnel. */
  dns: string;
  paused: PauseReason | null;
  /** `blocked` is a VPN on the phone. */
  uplink: 'up' | 'down' | 'blocked';
  usage: Record<PauseReason, Allowance> | null;
}

export type ConnectionStatus =
  /** `problem` says why it ended, and is null when the computer's user ended it. */
  | { state: 'off'; problem: Problem | null }
  | { state: 'connecting' }
  | Connected
  /** The link is lost; routes and open connections are kept. */
  | { state: 'reconnecting'; phone: PairedPhone }
  /** Still trying, while the computer uses its own network. */
  | { state: 'waiting'; problem: Problem };

export type PairingStatus =
  | { step: 'searching' }
  /** `compare` waits for `answerPairing`, then `approve` for the phone's owner. */
  | { step: 'compare' | 'approve'; code: string; fingerprint: string }
  | { step: 'paired'; phone: PairedPhone }
  | { step: 'failed'; problem: Problem };

/** Plain JSON with no secret. `towline status --json` prints it. */
export interface Status {
  computerName: string;
  /** What kind of instance this is. `none` is a command that found no running one. */
  instance: 'foreground' | 'window' | 'service' | 'none';
  serviceEnabled: boolean;
  phones: PairedPhone[];
  /** The result of the last `search`, or null before one. */
  found: FoundPhone[] | null;
  pairing: PairingStatus | null;
  connection: ConnectionStatus;
  /** Set while a phone's link could carry traffic around the tunnel. */
  warning?: Problem;
  /** Bytes a second. */
  speed: ByteCount;
}
