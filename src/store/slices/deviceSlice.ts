import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { DeviceInfo, Grant, GroupStatus, Permission, UsbStatus } from '../../types/device';

interface DeviceState {
  info: DeviceInfo;
  permissions: Record<Permission, Grant>;
  uplink: boolean;
  group: GroupStatus;
  usb: UsbStatus;
  /** Android would not run the foreground service. */
  backgroundRefused: boolean;
}

const initialState: DeviceState = {
  info: { name: '', locale: 'en', hasWifiDirect: false, nearbyIsLocation: false },
  permissions: { nearby: 'denied', notifications: 'denied', battery: 'denied' },
  uplink: true,
  group: { state: 'off' },
  usb: { cable: false, sharingOn: [] },
  backgroundRefused: false,
};

export const deviceSlice = createSlice({
  name: 'device',
  initialState,
  reducers: {
    deviceChanged: (state, { payload }: PayloadAction<Partial<DeviceState>>) =>
      Object.assign(state, payload),
  },
});

export const { deviceChanged } = deviceSlice.actions;
