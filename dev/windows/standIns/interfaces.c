/* Wine lists the namespace's real interfaces, but cannot configure them or tell of a change. */
#include "standIns.h"

#define WINE(call) ((__typeof__(&call))GetProcAddress(LoadLibraryA("iphlpapi"), #call))

const char *interface_name(ULONG64 luid, char name[64]) {
  if (luid == ADAPTER_LUID) return has_fact("adapter ") ? strcpy(name, "adapter") : NULL;
  MIB_IF_ROW2 row = {.InterfaceLuid.Value = luid};
  if (WINE(GetIfEntry2)(&row)) return NULL;
  sprintf(name, "%ls", row.Alias);
  return name;
}

/* Dresses the lab's devices as the cards that they stand for. */
EXPORT ULONG GetAdaptersAddresses(ULONG family, ULONG flags, void *reserved,
                                  IP_ADAPTER_ADDRESSES *list, ULONG *size) {
  ULONG error = WINE(GetAdaptersAddresses)(family, flags, reserved, list, size);
  for (IP_ADAPTER_ADDRESSES *entry = error ? NULL : list; entry; entry = entry->Next) {
    entry->Ipv4Metric = 25;
    if (!wcscmp(entry->FriendlyName, L"wlan0")) entry->IfType = IF_TYPE_IEEE80211;
    if (!wcscmp(entry->FriendlyName, L"usb0"))
      entry->Description = L"Remote NDIS based Internet Sharing Device";
    if (!wcscmp(entry->FriendlyName, L"vpn0")) entry->Ipv4Metric = 1;
    if (!wcscmp(entry->FriendlyName, L"wintun0")) entry->OperStatus = IfOperStatusNotPresent;
  }
  return error;
}

EXPORT DWORD GetIfEntry2(MIB_IF_ROW2 *row) {
  DWORD error = WINE(GetIfEntry2)(row);
  row->InterfaceAndOperStatusFlags.HardwareInterface = wcscmp(row->Alias, L"vpn0") != 0;
  return error;
}

static int version_of(const MIB_IPINTERFACE_ROW *row) { return row->Family == AF_INET ? 4 : 6; }

static BOOL name_switch(const MIB_IPINTERFACE_ROW *row, char *text) {
  char name[64];
  if (!interface_name(row->InterfaceLuid.Value, name)) return FALSE;
  sprintf(text, "%s-lacks-ipv%d", name, version_of(row));
  if (is_on(text)) return FALSE;
  sprintf(text, "%s-ignores-default-routes-ipv%d", name, version_of(row));
  return TRUE;
}

EXPORT DWORD GetIpInterfaceEntry(MIB_IPINTERFACE_ROW *row) {
  char name[128];
  if (!name_switch(row, name)) return ERROR_NOT_FOUND;
  row->UseAutomaticMetric = TRUE;
  row->BaseReachableTime = 30000;
  row->SitePrefixLength = 64;
  row->DisableDefaultRoutes = is_on(name);
  return NO_ERROR;
}

EXPORT DWORD SetIpInterfaceEntry(MIB_IPINTERFACE_ROW *row) {
  char name[128];
  if (!name_switch(row, name)) return ERROR_NOT_FOUND;
  BOOL kept_the_rest = row->BaseReachableTime == 30000;
  if (!kept_the_rest || (row->Family == AF_INET && row->SitePrefixLength))
    return ERROR_INVALID_PARAMETER;
  turn(name, row->DisableDefaultRoutes);
  if (row->InterfaceLuid.Value != ADAPTER_LUID) return NO_ERROR;
  sprintf(name, "ipv%d ", version_of(row));
  drop_facts(name);
  add_fact(ADAPTER, "%smtu %lu metric %lu", name, row->NlMtu, row->UseAutomaticMetric ? 5 : row->Metric);
  return NO_ERROR;
}

/* Windows may report a change when there was none, so reporting one all the time is fair. */
static DWORD notify_often(void *callback, void *context, HANDLE *watch) {
  return CreateTimerQueueTimer(watch, NULL, callback, context, 500, 500, 0) ? NO_ERROR : GetLastError();
}

#define NOTIFY(call, Callback)                                                                      \
  EXPORT DWORD call(ADDRESS_FAMILY family, Callback callback, void *context, BOOLEAN now, HANDLE *watch) { \
    return notify_often(callback, context, watch);                                                  \
  }

NOTIFY(NotifyIpInterfaceChange, PIPINTERFACE_CHANGE_CALLBACK)
NOTIFY(NotifyUnicastIpAddressChange, PUNICAST_IPADDRESS_CHANGE_CALLBACK)
NOTIFY(NotifyRouteChange2, PIPFORWARD_CHANGE_CALLBACK)

EXPORT DWORD CancelMibChangeNotify2(HANDLE watch) {
  return DeleteTimerQueueTimer(NULL, watch, INVALID_HANDLE_VALUE) ? NO_ERROR : GetLastError();
}
