/* The adapter's addresses, routes and DNS. */
#include "standIns.h"

static const char *text_of(const SOCKADDR_INET *address, char text[64]) {
  const void *bytes = &address->Ipv6.sin6_addr;
  if (address->si_family == AF_INET) bytes = &address->Ipv4.sin_addr;
  return inet_ntop(address->si_family, bytes, text, 64);
}

static BOOL is_adapter(NET_LUID luid) { return luid.Value == ADAPTER_LUID && has_fact("adapter "); }

static int version_of(const SOCKADDR_INET *address) { return address->si_family == AF_INET ? 4 : 6; }

static const char *address_fact(const MIB_UNICASTIPADDRESS_ROW *row, char fact[128]) {
  sprintf(fact, "address %d %s/%d", version_of(&row->Address), text_of(&row->Address, (char[64]){0}),
          row->OnLinkPrefixLength);
  return fact;
}

EXPORT void InitializeUnicastIpAddressEntry(MIB_UNICASTIPADDRESS_ROW *row) {
  *row = (MIB_UNICASTIPADDRESS_ROW){.ValidLifetime = ~0u, .PreferredLifetime = ~0u, .OnLinkPrefixLength = 255};
}

EXPORT DWORD CreateUnicastIpAddressEntry(const MIB_UNICASTIPADDRESS_ROW *row) {
  char fact[128];
  if (!is_adapter(row->InterfaceLuid)) return ERROR_NOT_FOUND;
  if (!row->ValidLifetime) return ERROR_INVALID_PARAMETER;
  if (has_fact(address_fact(row, fact))) return ERROR_OBJECT_ALREADY_EXISTS;
  add_fact(ADAPTER, "%s", fact);
  return NO_ERROR;
}

EXPORT DWORD DeleteUnicastIpAddressEntry(const MIB_UNICASTIPADDRESS_ROW *row) {
  return drop_facts(address_fact(row, (char[128]){0})) ? NO_ERROR : ERROR_NOT_FOUND;
}

static const char *route_prefix(const MIB_IPFORWARD_ROW2 *row, char fact[192]) {
  sprintf(fact, "route %s/%d via %s ", text_of(&row->DestinationPrefix.Prefix, (char[64]){0}),
          row->DestinationPrefix.PrefixLength, text_of(&row->NextHop, (char[64]){0}));
  return fact;
}

EXPORT void InitializeIpForwardEntry(MIB_IPFORWARD_ROW2 *row) {
  *row = (MIB_IPFORWARD_ROW2){
      .ValidLifetime = ~0u, .PreferredLifetime = ~0u, .SitePrefixLength = 255, .Metric = ~0u};
}

EXPORT DWORD CreateIpForwardEntry2(const MIB_IPFORWARD_ROW2 *row) {
  char fact[192];
  sprintf(fact, "address %d ", version_of(&row->NextHop));
  if (!is_adapter(row->InterfaceLuid) || !has_fact(fact)) return ERROR_NOT_FOUND;
  if (!row->ValidLifetime || row->NextHop.si_family != row->DestinationPrefix.Prefix.si_family ||
      row->SitePrefixLength > row->DestinationPrefix.PrefixLength)
    return ERROR_INVALID_PARAMETER;
  if (has_fact(route_prefix(row, fact))) return ERROR_OBJECT_ALREADY_EXISTS;
  add_fact(ADAPTER, "%smetric %lu", fact, row->Metric);
  return NO_ERROR;
}

EXPORT DWORD DeleteIpForwardEntry2(const MIB_IPFORWARD_ROW2 *row) {
  return drop_facts(route_prefix(row, (char[192]){0})) ? NO_ERROR : ERROR_NOT_FOUND;
}

EXPORT DWORD SetIpForwardEntry2(const MIB_IPFORWARD_ROW2 *row) {
  return DeleteIpForwardEntry2(row) ?: CreateIpForwardEntry2(row);
}

/* Newer than these headers, so it is declared here from Microsoft's reference. */
typedef struct {
  ULONG Version;
  ULONG64 Flags;
  PWSTR Domain, NameServer, SearchList;
  ULONG RegistrationEnabled, RegisterAdapterName, EnableLLMNR, QueryAdapterName;
  PWSTR ProfileNameServer;
} DnsSettings;

EXPORT DWORD SetInterfaceDnsSettings(GUID adapter, const DnsSettings *settings) {
  char fact[32];
  sprintf(fact, "adapter %08lx ", adapter.Data1);
  if (!has_fact(fact)) return ERROR_FILE_NOT_FOUND;
  if (settings->Version != 1 || !(settings->Flags & 2)) return ERROR_INVALID_PARAMETER;
  drop_facts("dns ");
  if (*settings->NameServer) add_fact(ADAPTER, "dns %ls", settings->NameServer);
  return NO_ERROR;
}
