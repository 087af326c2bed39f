/** What passes between the workbench's page and its server. */
import type { Status } from '../../companion/core/status';
import type { EngineCommand, EngineEvent, Transport } from '../../src/types/engine';

export const SOCKET_PATH = '/workbench';

export interface ComputerSetup {
  name: string;
  os: 'linux' | 'windows';
  /** Null while it is out of reach. */
  link: Transport | null;
  trafficKbps: number;
}

export interface ComputerReport extends ComputerSetup {
  id: string;
  status: Status;
  /** What the companion would tell its user. */
  sentences: string[];
}

export type ComputerAction =
  'pair' | 'confirm' | 'deny' | 'connect' | 'disconnect' | 'lookUp' | 'remove';

export type Order =
  | { order: 'engine'; command: EngineCommand }
  | { order: 'mobileData'; on: boolean; vpn: boolean }
  | { order: 'restartEngine' }
  | { order: 'addComputer'; setup: ComputerSetup }
  | {
      order: 'changeComputer';
      id: string;
      changes: Partial<Pick<ComputerSetup, 'link' | 'trafficKbps'>>;
    }
  | { order: 'act'; id: string; action: ComputerAction };

export type News =
  { news: 'engine'; event: EngineEvent } | { news: 'computers'; computers: ComputerReport[] };
