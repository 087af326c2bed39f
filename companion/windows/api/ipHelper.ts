import koffi from 'koffi';
import './types';

export const AF_UNSPEC = 0;
export const AF_INET = 2;
export const AF_INET6 = 23;
export const ERROR_BUFFER_OVERFLOW = 111;
export const ERROR_NO_DATA = 232;

export const GAA_FLAG_SKIP_ANYCAST = 2;
export const GAA_FLAG_SKIP_MULTICAST = 4;
export const GAA_FLAG_SKIP_DNS_SERVER = 8;
export const GAA_FLAG_INCLUDE_GATEWAYS = 0x80;
export const IF_TYPE_ETHERNET_CSMACD = 6;
export const IF_TYPE_PPP = 23;
export const IF_TYPE_SOFTWARE_LOOPBACK = 24;
export const IF_TYPE_PROP_VIRTUAL = 53;
export const IF_TYPE_IEEE80211 = 71;
export const IF_TYPE_TUNNEL = 131;
export const IfOperStatusUp = 1;
export const IpDadStatePreferred = 4;
export const RouterDiscoveryDisabled = 0;
export const MIB_IPPROTO_NETMGMT = 3;

export const DNS_INTERFACE_SETTINGS_VERSION1 = 1;
export const DNS_SETTING_NAMESERVER = 2;
export const DNS_SETTING_REGISTRATION_ENABLED = 8;

export const SOCKADDR_IN = koffi.struct('SOCKADDR_IN', {
  sin_family: 'ADDRESS_FAMILY',
  sin_port: 'WORD',
  sin_addr: 'BYTE[4]',
  sin_zero: 'BYTE[8]',
});

export const SOCKADDR_INET = koffi.union('SOCKADDR_INET', {
  Ipv4: SOCKADDR_IN,
  Ipv6: koffi.struct({
    sin6_family: 'ADDRESS_FAMILY',
    sin6_port: 'WORD',
    sin6_flowinfo: 'ULONG',
    sin6_addr: 'BYTE[16]',
    sin6_scope_id: 'ULONG',
  }),
});

const SOCKET_ADDRESS = koffi.struct({ lpSockaddr: 'PVOID', iSockaddrLength: 'int' });

export const IP_ADAPTER_UNICAST_ADDRESS_LH = koffi.struct('IP_ADAPTER_UNICAST_ADDRESS_LH', {
  Alignment: 'UINT64',
  Next: 'PVOID',
  Address: SOCKET_ADDRESS,
  _origins: 'int[2]',
  DadState: 'int',
  _lifetimes: 'ULONG[3]',
  OnLinkPrefixLength: 'BYTE',
});

export const IP_ADAPTER_GATEWAY_ADDRESS_LH = koffi.struct('IP_ADAPTER_GATEWAY_ADDRESS_LH', {
  Alignment: 'UINT64',
  Next: 'PVOID',
  Address: SOCKET_ADDRESS,
});

export const IP_ADAPTER_ADDRESSES_LH = koffi.struct('IP_ADAPTER_ADDRESSES_LH', {
  Alignment: 'UINT64',
  Next: 'PVOID',
  AdapterName: 'const char *',
  FirstUnicastAddress: 'PVOID',
  _otherAddresses: 'UINT64[4]',
  Description: 'LPCWSTR',
  FriendlyName: 'LPCWSTR',
  _physical: 'ULONG[5]',
  IfType: 'ULONG',
  OperStatus: 'int',
  _zones: 'ULONG[17]',
  _speeds: 'UINT64[4]',
  FirstGatewayAddress: 'PVOID',
  Ipv4Metric: 'ULONG',
  Ipv6Metric: 'ULONG',
  Luid: 'NET_LUID',
  Dhcpv4Server: SOCKET_ADDRESS,
  _rest: 'UINT64[25]',
});

export const MIB_IF_ROW2 = koffi.struct('MIB_IF_ROW2', {
  InterfaceLuid: 'NET_LUID',
  _description: 'ULONG[286]',
  /** A bit field whose lowest bit is HardwareInterface. */
  InterfaceAndOperStatusFlags: 'BYTE',
  _rest: 'UINT64[24]',
});

export const MIB_IPINTERFACE_ROW = koffi.struct('MIB_IPINTERFACE_ROW', {
  Family: 'ADDRESS_FAMILY',
  InterfaceLuid: 'NET_LUID',
  _advertising: 'ULONG[7]',
  UseAutomaticMetric: 'BOOLEAN',
  _configuration: 'BOOLEAN[4]',
  RouterDiscoveryBehavior: 'int',
  DadTransmits: 'ULONG',
  _timesAndZones: 'ULONG[21]',
  SitePrefixLength: 'ULONG',
  Metric: 'ULONG',
  NlMtu: 'ULONG',
  _readOnly: 'BYTE[10]',
  DisableDefaultRoutes: 'BOOLEAN',
});

export const MIB_UNICASTIPADDRESS_ROW = koffi.struct('MIB_UNICASTIPADDRESS_ROW', {
  Address: SOCKADDR_INET,
  InterfaceLuid: 'NET_LUID',
  _originsAndLifetimes: 'ULONG[5]',
  OnLinkPrefixLength: 'BYTE',
  DadState: 'int',
  ScopeId: 'ULONG',
  CreationTimeStamp: 'UINT64',
});

export const MIB_IPFORWARD_ROW2 = koffi.struct('MIB_IPFORWARD_ROW2', {
  InterfaceLuid: 'NET_LUID',
  InterfaceIndex: 'ULONG',
  DestinationPrefix: koffi.struct({ Prefix: SOCKADDR_INET, PrefixLength: 'BYTE' }),
  NextHop: SOCKADDR_INET,
  SitePrefixLength: 'BYTE',
  _lifetimes: 'ULONG[2]',
  Metric: 'ULONG',
  Protocol: 'int',
  _rest: 'ULONG[3]',
});

export const DNS_INTERFACE_SETTINGS = koffi.struct('DNS_INTERFACE_SETTINGS', {
  Version: 'ULONG',
  Flags: 'UINT64',
  Domain: 'LPCWSTR',
  NameServer: 'LPCWSTR',
  SearchList: 'LPCWSTR',
  RegistrationEnabled: 'ULONG',
  RegisterAdapterName: 'ULONG',
  EnableLLMNR: 'ULONG',
  QueryAdapterName: 'ULONG',
  ProfileNameServer: 'LPCWSTR',
});

export const iphlpapi = [
  'ULONG GetAdaptersAddresses(ULONG family, ULONG flags, PVOID reserved, IP_ADAPTER_ADDRESSES_LH *list, _Inout_ ULONG *size)',
  'DWORD GetIfEntry2(_Inout_ MIB_IF_ROW2 *row)',
  'DWORD GetIpInterfaceEntry(_Inout_ MIB_IPINTERFACE_ROW *row)',
  'DWORD SetIpInterfaceEntry(MIB_IPINTERFACE_ROW *row)',
  'void InitializeUnicastIpAddressEntry(MIB_UNICASTIPADDRESS_ROW *row)',
  'DWORD CreateUnicastIpAddressEntry(const MIB_UNICASTIPADDRESS_ROW *row)',
  'DWORD DeleteUnicastIpAddressEntry(const MIB_UNICASTIPADDRESS_ROW *row)',
  'void InitializeIpForwardEntry(MIB_IPFORWARD_ROW2 *row)',
  'DWORD CreateIpForwardEntry2(const MIB_IPFORWARD_ROW2 *row)',
  'DWORD SetIpForwardEntry2(const MIB_IPFORWARD_ROW2 *row)',
  'DWORD DeleteIpForwardEntry2(const MIB_IPFORWARD_ROW2 *row)',
  'DWORD SetInterfaceDnsSettings(GUID adapter, const DNS_INTERFACE_SETTINGS *settings)',
  'DWORD NotifyIpInterfaceChange(ADDRESS_FAMILY family, PIPINTERFACE_CHANGE_CALLBACK callback, PVOID context, BOOLEAN now, _Out_ HANDLE *watch)',
  'DWORD NotifyUnicastIpAddressChange(ADDRESS_FAMILY family, PUNICAST_IPADDRESS_CHANGE_CALLBACK callback, PVOID context, BOOLEAN now, _Out_ HANDLE *watch)',
  'DWORD NotifyRouteChange2(ADDRESS_FAMILY family, PIPFORWARD_CHANGE_CALLBACK callback, PVOID context, BOOLEAN now, _Out_ HANDLE *watch)',
  'DWORD CancelMibChangeNotify2(HANDLE watch)',
] as const;

/** What `ipconfig /flushdns` calls. It is exported, but in no header. */
export const dnsapi = ['BOOL DnsFlushResolverCache(void)'] as const;
