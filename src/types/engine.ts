/** The JSON messages between app and engine. Keys and secrets are base64. */

export type Transport = 'wifi_direct' | 'usb';
export type TransportPref = 'auto' | 'usb' | 'wifi_direct';
export type CloseReason = 'user' | 'limit' | 'blocked' | 'link_lost' | 'error';
export type SharedLimit = 'daily' | 'monthly';

export interface ByteCount {
  up: number;
  down: number;
}

export interface EngineComputer {
  id: string;
  publicKey: string;
  /** Null for a computer that was blocked while pairing. */
  secret: string | null;
  status: 'pending' | 'approved' | 'blocked';
  speedLimitKbps: number | null;
}

export interface EngineDns {
  mode: 'carrier' | 'custom';
  servers: string[];
  dotHost: string | null;
  fallback: boolean;
}

export interface EngineRouting {
  mode: 'all' | 'listed';
  /** Values are normalised: lower-case ASCII names, canonical addresses, ranges without host bits. */
  rules: {
    id: string;
    kind: 'domain' | 'ip' | 'cidr';
    value: string;
    list: 'include' | 'exclude';
  }[];
}

/** Where the engine stops by itself, as values of its cumulative counters (up plus down). */
export interface Ceilings {
  /** Nothing passes until this names the engine's own run. */
  run: string;
  /** Bounds the sum over every computer of this run, forgotten ones included. */
  shared: { bytes: number; limit: SharedLimit } | null;
  computers: Record<string, number>;
}

export interface EngineConfig {
  /** Off closes the listener. Standby listens, passes nothing and reports who appears. */
  mode: 'off' | 'standby' | 'sharing';
  privateKey: string | null;
  phoneName: string;
  group: { name: string; passphrase: string } | null;
  /** Interfaces that links may arrive on. Loopback always may, and counts as USB. */
  interfaces: { name: string; transport: Transport }[];
  transportPref: TransportPref;
  autoReconnect: boolean;
  /** Names the open pairing window. A new name brings three new attempts. */
  pairingWindow: string | null;
  computers: EngineComputer[];
  ceilings: Ceilings | null;
  routing: EngineRouting;
  dns: EngineDns;
}

export interface Allowance {
  used: number;
  limit: number | null;
}

export type EngineCommand =
  | { type: 'config'; config: EngineConfig }
  /** Asks for `ready`, then `counters`, then every event that describes the present state. */
  | { type: 'sync' }
  | { type: 'verdict'; attempt: string; approve: boolean }
  /** Answers `pairingAgreed`, after a config that holds the new computer. */
  | { type: 'pairingSaved'; attempt: string; saved: boolean }
  | { type: 'disconnect'; computerId: string }
  | { type: 'testLookup'; request: string; name: string; dns: EngineDns }
  /** Relayed to the companions' windows. Each learns only its own entry of `computers`. */
  | { type: 'usage'; daily: Allowance; monthly: Allowance; computers: Record<string, Allowance> };

export type LookupResult =
  | { ok: true; addresses: string[]; server: string | null; encrypted: boolean; millis: number }
  | {
      ok: false;
      cause: 'no_uplink' | 'timeout' | 'unreachable' | 'certificate' | 'no_such_name' | 'refused';
    };

export interface PairingRequest {
  attempt: string;
  name: string;
  os: 'windows' | 'linux';
  publicKey: string;
  fingerprint: string;
  code: string;
}

export type EngineEvent =
  | { type: 'ready'; run: string }
  | { type: 'identity'; fingerprint: string }
  | { type: 'listener'; state: 'listening' | 'closed' | 'port_busy' }
  /** True while sockets cannot be bound to mobile data, as under a VPN on the phone. */
  | { type: 'uplinkBlocked'; blocked: boolean }
  /** Cumulative for the run. Sent each second while they change, and before a pause or a close. */
  | {
      type: 'counters';
      run: string;
      computers: Record<string, ByteCount>;
      sessions: Record<string, ByteCount>;
    }
  | {
      type: 'session';
      id: string;
      computerId: string;
      transport: Transport;
      state: 'handshaking' | 'active' | 'reconnecting' | 'closed';
      serviceMode: boolean;
      closeReason: CloseReason | null;
    }
  /** The ceilings that are reached now. */
  | { type: 'paused'; shared: SharedLimit | null; computers: string[] }
  /** An approved computer newly appeared during standby. */
  | { type: 'appeared'; computerId: string }
  | ({ type: 'pairingRequest' } & PairingRequest)
  /** Both sides have confirmed the code. */
  | { type: 'pairingAgreed'; attempt: string; secret: string }
  /** The attempt's link closed before the pairing was saved. */
  | { type: 'pairingEnded'; attempt: string; attemptsLeft: number }
  | { type: 'dns'; state: 'ok' | 'fallback' | 'failing' }
  | { type: 'unresolvedRules'; ids: string[] }
  | { type: 'lookup'; request: string; result: LookupResult };
