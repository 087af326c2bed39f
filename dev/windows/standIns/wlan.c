/* Two radios, of which the first is in use. */
#include "standIns.h"
#include <wlanapi.h>

#define RADIO_IS_OFF 0x80342002

EXPORT DWORD WlanEnumInterfaces(HANDLE client, void *reserved, WLAN_INTERFACE_INFO_LIST **result) {
  WLAN_INTERFACE_INFO_LIST *list = calloc(1, sizeof *list + 2 * sizeof(WLAN_INTERFACE_INFO));
  list->dwNumberOfItems = is_on("no-radio") ? 0 : 2;
  list->InterfaceInfo[0] = (WLAN_INTERFACE_INFO){{1}, L"Busy", wlan_interface_state_connected};
  list->InterfaceInfo[1] = (WLAN_INTERFACE_INFO){{2}, L"Idle", wlan_interface_state_disconnected};
  *result = list;
  return NO_ERROR;
}

EXPORT void WlanFreeMemory(void *memory) { free(memory); }

static const char *utf8(LPCWSTR wide, char text[2048]) {
  WideCharToMultiByte(CP_UTF8, 0, wide, -1, text, 2048, NULL, NULL);
  return text;
}

EXPORT DWORD WlanSetProfile(HANDLE client, const GUID *radio, DWORD flags, LPCWSTR xml,
                            LPCWSTR security, BOOL overwrite, void *reserved, DWORD *reason) {
  if (flags || !overwrite || !reason) return ERROR_INVALID_PARAMETER;
  add_fact(NULL, "profile %s", utf8(xml, (char[2048]){0}));
  return NO_ERROR;
}

EXPORT DWORD WlanConnect(HANDLE client, const GUID *radio, WLAN_CONNECTION_PARAMETERS *const request, void *reserved) {
  if (is_on("radio-off")) return RADIO_IS_OFF;
  if (request->wlanConnectionMode != wlan_connection_mode_profile ||
      request->dot11BssType != dot11_BSS_type_infrastructure || !has_fact("profile "))
    return ERROR_INVALID_PARAMETER;
  add_fact(NULL, "joined %s on radio %lu", utf8(request->strProfile, (char[2048]){0}), radio->Data1);
  return NO_ERROR;
}

EXPORT DWORD WcmSetProperty(const GUID *radio, LPCWSTR profile, int property, void *reserved,
                            DWORD size, const DWORD *cost) {
  if (property != 4 || size != 8) return ERROR_INVALID_PARAMETER;
  add_fact(NULL, "cost %lu for %s", cost[0], utf8(profile, (char[2048]){0}));
  return NO_ERROR;
}
