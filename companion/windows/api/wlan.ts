import koffi from 'koffi';
import './types';

export const WLAN_API_VERSION_2_0 = 2;
export const ERROR_NDIS_DOT11_POWER_STATE_INVALID = 0x80342002;
export const wlan_interface_state_disconnected = 4;
export const wlan_connection_mode_profile = 0;
export const dot11_BSS_type_infrastructure = 1;

export const wcm_intf_property_connection_cost = 4;
export const WCM_CONNECTION_COST_FIXED = 2;
export const WCM_CONNECTION_COST_SOURCE_USER = 2;

export const WLAN_INTERFACE_INFO = koffi.struct('WLAN_INTERFACE_INFO', {
  InterfaceGuid: 'GUID',
  strInterfaceDescription: 'WORD[256]',
  isState: 'int',
});

/** Its items follow it in memory. */
export const WLAN_INTERFACE_INFO_LIST = koffi.struct('WLAN_INTERFACE_INFO_LIST', {
  dwNumberOfItems: 'DWORD',
  dwIndex: 'DWORD',
});

export const WLAN_CONNECTION_PARAMETERS = koffi.struct('WLAN_CONNECTION_PARAMETERS', {
  wlanConnectionMode: 'int',
  strProfile: 'LPCWSTR',
  pDot11Ssid: 'PVOID',
  pDesiredBssidList: 'PVOID',
  dot11BssType: 'int',
  dwFlags: 'DWORD',
});

export const wlanapi = [
  'DWORD WlanOpenHandle(DWORD version, PVOID reserved, _Out_ DWORD *agreed, _Out_ HANDLE *client)',
  'DWORD WlanCloseHandle(HANDLE client, PVOID reserved)',
  'DWORD WlanEnumInterfaces(HANDLE client, PVOID reserved, _Out_ WLAN_INTERFACE_INFO_LIST **list)',
  'void WlanFreeMemory(PVOID memory)',
  'DWORD WlanSetProfile(HANDLE client, const GUID *radio, DWORD flags, LPCWSTR xml, LPCWSTR security, BOOL overwrite, PVOID reserved, _Out_ DWORD *reason)',
  'DWORD WlanConnect(HANDLE client, const GUID *radio, WLAN_CONNECTION_PARAMETERS *request, PVOID reserved)',
] as const;

export const wcmapi = [
  'DWORD WcmSetProperty(const GUID *adapter, LPCWSTR profile, int property, PVOID reserved, DWORD size, const void *data)',
] as const;
