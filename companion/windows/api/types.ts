import koffi from 'koffi';

/** Windows' own type names, so that each prototype in this folder is also valid C. */
export const ALIASES = {
  uint8: ['BYTE', 'BOOLEAN'],
  uint16: ['WORD', 'ADDRESS_FAMILY'],
  int32: [
    'BOOL',
    'LONG',
    'HRESULT',
    'SE_OBJECT_TYPE',
    'SECURITY_IMPERSONATION_LEVEL',
    'TOKEN_TYPE',
  ],
  uint32: ['DWORD', 'UINT', 'ULONG'],
  uint64: ['UINT64', 'NET_LUID'],
  str16: ['LPCWSTR'],
  'void *': [
    'PVOID',
    'LPWSTR',
    'HANDLE',
    'HKEY',
    'HMODULE',
    'HWND',
    'SC_HANDLE',
    'SERVICE_STATUS_HANDLE',
    'PACL',
    'FARPROC',
    'PIPFORWARD_CHANGE_CALLBACK',
    'PIPINTERFACE_CHANGE_CALLBACK',
    'PUNICAST_IPADDRESS_CHANGE_CALLBACK',
    'LPHANDLER_FUNCTION',
    'va_list',
  ],
};

for (const [type, names] of Object.entries(ALIASES)) {
  for (const name of names) koffi.alias(name, type);
}

export type Pointer = bigint | null;

export const GUID = koffi.struct('GUID', {
  Data1: 'DWORD',
  Data2: 'WORD',
  Data3: 'WORD',
  Data4: 'BYTE[8]',
});

export function guid(text: string) {
  const bytes = Buffer.from(text.replaceAll('-', ''), 'hex');
  return {
    Data1: bytes.readUInt32BE(0),
    Data2: bytes.readUInt16BE(4),
    Data3: bytes.readUInt16BE(6),
    Data4: [...bytes.subarray(8)],
  };
}

export type Guid = ReturnType<typeof guid>;
