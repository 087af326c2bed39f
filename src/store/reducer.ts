import { combineSlices } from '@reduxjs/toolkit';
import { computersSlice } from './slices/computersSlice';
import { deviceSlice } from './slices/deviceSlice';
import { dismissedSlice } from './slices/dismissedSlice';
import { dnsSlice } from './slices/dnsSlice';
import { engineSlice } from './slices/engineSlice';
import { limitsSlice } from './slices/limitsSlice';
import { pairingSlice } from './slices/pairingSlice';
import { routingSlice } from './slices/routingSlice';
import { secretsSlice } from './slices/secretsSlice';
import { sessionsSlice } from './slices/sessionsSlice';
import { settingsSlice } from './slices/settingsSlice';
import { sharingSlice } from './slices/sharingSlice';
import { speedsSlice } from './slices/speedsSlice';
import { storageSlice } from './slices/storageSlice';
import { usageSlice } from './slices/usageSlice';

export const reducer = combineSlices(
  computersSlice,
  deviceSlice,
  dismissedSlice,
  dnsSlice,
  engineSlice,
  limitsSlice,
  pairingSlice,
  routingSlice,
  secretsSlice,
  sessionsSlice,
  settingsSlice,
  sharingSlice,
  speedsSlice,
  storageSlice,
  usageSlice,
);

export type State = ReturnType<typeof reducer>;
