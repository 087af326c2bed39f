/** Windows holds back updates and syncing on a metered network. Where it refuses, we carry on. */
import type { Api } from '../api';
import { HKEY_LOCAL_MACHINE, REG_DWORD } from '../api/system';
import type { Guid } from '../api/types';
import * as wlan from '../api/wlan';
import { ADAPTER_GUID } from '../names';

export function markWifiMetered(api: Api, radio: Guid, profile: string): void {
  const cost = Uint32Array.of(wlan.WCM_CONNECTION_COST_FIXED, wlan.WCM_CONNECTION_COST_SOURCE_USER);
  const property = wlan.wcm_intf_property_connection_cost;
  api.WcmSetProperty(radio, profile, property, null, cost.byteLength, cost);
}

/** No call does this for a wired adapter. This is the value behind the switch in Settings. */
export function markAdapterMetered(api: Api): void {
  const key = `SOFTWARE\\Microsoft\\DusmSvc\\Profiles\\{${ADAPTER_GUID}}\\*`;
  const cost = Uint32Array.of(wlan.WCM_CONNECTION_COST_FIXED);
  api.RegSetKeyValueW(HKEY_LOCAL_MACHINE, key, 'UserCost', REG_DWORD, cost, cost.byteLength);
}
