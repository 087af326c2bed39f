import koffi from 'koffi';
import { guid } from './types';

export const RPC_C_AUTHN_WINNT = 10;
export const FWPM_SESSION_FLAG_DYNAMIC = 1;
export const FWP_ACTION_BLOCK = 0x1001;
export const FWP_ACTION_PERMIT = 0x1002;
export const FWP_MATCH_EQUAL = 0;
export const FWP_MATCH_FLAGS_ALL_SET = 6;
export const FWP_UINT16 = 2;
export const FWP_UINT32 = 3;
export const FWP_UINT64 = 4;
export const FWP_V4_ADDR_MASK = 0x100;
export const FWP_V6_ADDR_MASK = 0x101;
export const FWP_CONDITION_FLAG_IS_LOOPBACK = 1;

export const FWPM_LAYER_ALE_AUTH_CONNECT_V4 = guid('c38d57d1-05a7-4c33-904f-7fbceee60e82');
export const FWPM_LAYER_ALE_AUTH_CONNECT_V6 = guid('4a72393b-319f-44bc-84c3-ba54dcb3b6b4');
export const FWPM_CONDITION_IP_LOCAL_INTERFACE = guid('4cd62a49-59c3-4969-b7f3-bda5d32890a4');
export const FWPM_CONDITION_IP_REMOTE_ADDRESS = guid('b235ae9a-1d64-49b8-a44c-5ff3d9095045');
export const FWPM_CONDITION_IP_REMOTE_PORT = guid('c35a604d-d22b-4e1a-91b4-68f674ee674b');
export const FWPM_CONDITION_FLAGS = guid('632ce23b-5167-435c-86d7-e903684aa80c');

const FWPM_DISPLAY_DATA0 = koffi.struct({ name: 'LPCWSTR', description: 'LPCWSTR' });
const FWP_BYTE_BLOB = koffi.struct({ size: 'UINT', data: 'PVOID' });
const FWP_VALUE0 = koffi.struct({ type: 'int', uint64: 'UINT64 *' });
koffi.opaque('SEC_WINNT_AUTH_IDENTITY_W');

export const FWP_V4_ADDR_AND_MASK = koffi.struct('FWP_V4_ADDR_AND_MASK', {
  addr: 'UINT',
  mask: 'UINT',
});

export const FWP_V6_ADDR_AND_MASK = koffi.struct('FWP_V6_ADDR_AND_MASK', {
  addr: 'BYTE[16]',
  prefixLength: 'BYTE',
});

export const FWPM_SESSION0 = koffi.struct('FWPM_SESSION0', {
  sessionKey: 'GUID',
  displayData: FWPM_DISPLAY_DATA0,
  flags: 'UINT',
  _rest: 'UINT64[4]',
});

export const FWPM_SUBLAYER0 = koffi.struct('FWPM_SUBLAYER0', {
  subLayerKey: 'GUID',
  displayData: FWPM_DISPLAY_DATA0,
  _flagsAndProvider: 'UINT64[4]',
  weight: 'WORD',
});

export const FWPM_FILTER_CONDITION0 = koffi.struct('FWPM_FILTER_CONDITION0', {
  fieldKey: 'GUID',
  matchType: 'int',
  conditionValue: koffi.struct({
    type: 'int',
    Anonymous: koffi.union({
      uint16: 'WORD',
      uint32: 'UINT',
      uint64: 'UINT64 *',
      v4AddrMask: 'FWP_V4_ADDR_AND_MASK *',
      v6AddrMask: 'FWP_V6_ADDR_AND_MASK *',
    }),
  }),
});

export const FWPM_FILTER0 = koffi.struct('FWPM_FILTER0', {
  filterKey: 'GUID',
  displayData: FWPM_DISPLAY_DATA0,
  flags: 'UINT',
  providerKey: 'PVOID',
  providerData: FWP_BYTE_BLOB,
  layerKey: 'GUID',
  subLayerKey: 'GUID',
  weight: FWP_VALUE0,
  numFilterConditions: 'UINT',
  filterCondition: 'FWPM_FILTER_CONDITION0 *',
  action: koffi.struct({ type: 'UINT', filterType: 'GUID' }),
  _rest: 'UINT64[6]',
});

export const fwpuclnt = [
  'DWORD FwpmEngineOpen0(LPCWSTR server, UINT authentication, SEC_WINNT_AUTH_IDENTITY_W *identity, const FWPM_SESSION0 *session, _Out_ HANDLE *engine)',
  'DWORD FwpmEngineClose0(HANDLE engine)',
  'DWORD FwpmSubLayerAdd0(HANDLE engine, const FWPM_SUBLAYER0 *subLayer, PVOID security)',
  'DWORD FwpmFilterAdd0(HANDLE engine, const FWPM_FILTER0 *filter, PVOID security, UINT64 *id)',
] as const;
