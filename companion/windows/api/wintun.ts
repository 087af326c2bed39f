import './types';

/** Wintun 0.14's published interface. */
export const wintun = [
  'HANDLE WintunCreateAdapter(LPCWSTR name, LPCWSTR type, const GUID *id)',
  'void WintunCloseAdapter(HANDLE adapter)',
  'void WintunGetAdapterLUID(HANDLE adapter, _Out_ NET_LUID *luid)',
  'HANDLE WintunStartSession(HANDLE adapter, DWORD capacity)',
  'void WintunEndSession(HANDLE session)',
  'HANDLE WintunGetReadWaitEvent(HANDLE session)',
  'PVOID WintunReceivePacket(HANDLE session, DWORD *size)',
  'void WintunReleaseReceivePacket(HANDLE session, PVOID packet)',
  'PVOID WintunAllocateSendPacket(HANDLE session, DWORD size)',
  'void WintunSendPacket(HANDLE session, PVOID packet)',
] as const;
