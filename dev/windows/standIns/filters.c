/* The Windows Filtering Platform. Only dynamic sessions are taken, since others outlive a crash. */
#include "standIns.h"
#include <fwpmu.h>

/* The first words of the keys, which these headers lack. */
#define CONNECT_V4 0xc38d57d1
#define CONNECT_V6 0x4a72393b
#define LOCAL_INTERFACE 0x4cd62a49
#define REMOTE_ADDRESS 0xb235ae9a
#define REMOTE_PORT 0xc35a604d
#define FLAGS 0x632ce23b

/* A session's handle points at the key of its sublayer. */
EXPORT DWORD FwpmEngineOpen0(const wchar_t *server, UINT32 authentication,
                             SEC_WINNT_AUTH_IDENTITY_W *identity, const FWPM_SESSION0 *session,
                             HANDLE *engine) {
  if (server || authentication != RPC_C_AUTHN_WINNT || session->flags != 1) return ERROR_NOT_SUPPORTED;
  *engine = calloc(1, sizeof(GUID));
  return NO_ERROR;
}

EXPORT DWORD FwpmEngineClose0(HANDLE engine) {
  drop_owner(engine);
  free(engine);
  return NO_ERROR;
}

EXPORT DWORD FwpmSubLayerAdd0(HANDLE engine, const FWPM_SUBLAYER0 *sublayer, PSECURITY_DESCRIPTOR security) {
  if (!sublayer->displayData.name) return FWP_E_NULL_DISPLAY_NAME;
  *(GUID *)engine = sublayer->subLayerKey;
  return NO_ERROR;
}

/* Gives the length of the text, or 0 for a value that does not suit its field. */
static int describe(const FWPM_FILTER_CONDITION0 *condition, char *text) {
  const FWP_CONDITION_VALUE0 *value = &condition->conditionValue;
  DWORD field = condition->fieldKey.Data1;
  char word[64];
  if (field == FLAGS && condition->matchType == FWP_MATCH_FLAGS_ALL_SET &&
      value->type == FWP_UINT32 && value->uint32 == FWP_CONDITION_FLAG_IS_LOOPBACK)
    return sprintf(text, " via=loopback");
  if (condition->matchType != FWP_MATCH_EQUAL) return 0;
  if (field == LOCAL_INTERFACE && value->type == FWP_UINT64)
    return sprintf(text, " via=%s", interface_name(*value->uint64, word));
  if (field == REMOTE_PORT && value->type == FWP_UINT16) return sprintf(text, " port=%d", value->uint16);
  if (field == REMOTE_ADDRESS && value->type == FWP_V4_ADDR_MASK)
    return sprintf(text, " to=%s/%d", inet_ntop(AF_INET, &(ULONG){htonl(value->v4AddrMask->addr)}, word, 64),
                   __builtin_popcount(value->v4AddrMask->mask));
  if (field == REMOTE_ADDRESS && value->type == FWP_V6_ADDR_MASK)
    return sprintf(text, " to=%s/%d", inet_ntop(AF_INET6, value->v6AddrMask->addr, word, 64),
                   value->v6AddrMask->prefixLength);
  return 0;
}

EXPORT DWORD FwpmFilterAdd0(HANDLE engine, const FWPM_FILTER0 *filter, PSECURITY_DESCRIPTOR security, UINT64 *id) {
  DWORD layer = filter->layerKey.Data1;
  if (!filter->displayData.name) return FWP_E_NULL_DISPLAY_NAME;
  if (layer != CONNECT_V4 && layer != CONNECT_V6) return FWP_E_LAYER_NOT_FOUND;
  if (!IsEqualGUID(&filter->subLayerKey, engine)) return FWP_E_SUBLAYER_NOT_FOUND;
  if (filter->weight.type != FWP_UINT64) return FWP_E_INVALID_WEIGHT;
  char conditions[512] = "";
  for (UINT32 i = 0; i < filter->numFilterConditions; i++)
    if (!describe(&filter->filterCondition[i], conditions + strlen(conditions))) return FWP_E_TYPE_MISMATCH;
  add_fact(engine, "filter sublayer=%lx weight=%llu family=%d action=%s%s", filter->subLayerKey.Data1,
           *filter->weight.uint64, layer == CONNECT_V4 ? 4 : 6,
           filter->action.type == FWP_ACTION_BLOCK ? "block" : "permit", conditions);
  return NO_ERROR;
}
