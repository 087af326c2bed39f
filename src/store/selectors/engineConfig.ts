import type { EngineComputer, EngineConfig, EngineRouting } from '../../types/engine';
import type { State } from '../reducer';
import { IDENTITY_ENTRY } from '../slices/secretsSlice';
import { selectCeilings } from './limits';
import { memo, slice } from './memo';
import { selectGroupCredentials, selectMode } from './sharing';

/** Without its secret a computer is a stranger and is told to pair again, unless it is blocked. */
const selectEngineComputers = memo(
  [slice('computers'), slice('secrets')],
  (computers, secrets): EngineComputer[] =>
    computers
      .filter(({ id, status }) => secrets[id] || status === 'blocked')
      .map(({ id, publicKey, status, speedLimitKbps }) => ({
        id,
        publicKey,
        secret: secrets[id] ?? null,
        status,
        speedLimitKbps,
      })),
);

const selectInterfaces = memo(
  [(state) => state.device.group, (state) => state.device.usb.sharingOn],
  (group, usb): EngineConfig['interfaces'] => [
    ...(group.state === 'ready'
      ? [{ name: group.interfaceName, transport: 'wifi_direct' as const }]
      : []),
    ...usb.map((name) => ({ name, transport: 'usb' as const })),
  ],
);

const selectEngineRouting = memo([slice('routing')], ({ mode, rules }): EngineRouting => ({
  mode,
  rules: rules.map(({ id, kind, value, list }) => ({ id, kind, value, list })),
}));

/** Each field keeps its identity until it changes, so comparing two configs is cheap. */
export const selectEngineConfig = (state: State): EngineConfig => ({
  mode: selectMode(state),
  privateKey: state.secrets[IDENTITY_ENTRY] ?? null,
  phoneName: state.device.info.name,
  group: selectGroupCredentials(state),
  interfaces: selectInterfaces(state),
  transportPref: state.settings.transportPref,
  autoReconnect: state.settings.autoReconnect,
  pairingWindow: 'window' in state.pairing ? state.pairing.window : null,
  computers: selectEngineComputers(state),
  ceilings: selectCeilings(state),
  routing: selectEngineRouting(state),
  dns: state.dns,
});
