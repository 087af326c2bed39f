import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import ipaddr from 'ipaddr.js';
import type { Api } from '../api';
import * as wfp from '../api/filtering';
import { type Guid, guid, type Pointer } from '../api/types';
import { check } from '../calls';
import { PRODUCT } from '../names';
import { FAMILIES, familyOf, type Luid } from './ipHelper';

export const DNS_PORT = 53;

/** Matches the outgoing connections that meet all of its conditions. */
export interface Rule {
  action: 'permit' | 'block';
  via?: Luid;
  to?: string;
  port?: number;
  loopback?: true;
}

const LAYERS = { 4: wfp.FWPM_LAYER_ALE_AUTH_CONNECT_V4, 6: wfp.FWPM_LAYER_ALE_AUTH_CONNECT_V6 };
const ACTIONS = { permit: wfp.FWP_ACTION_PERMIT, block: wfp.FWP_ACTION_BLOCK };
const displayData = { name: PRODUCT };

function condition(fieldKey: Guid, type: number, value: object, matchType = wfp.FWP_MATCH_EQUAL) {
  return { fieldKey, matchType, conditionValue: { type, Anonymous: value } };
}

function rangeCondition(range: string) {
  const field = wfp.FWPM_CONDITION_IP_REMOTE_ADDRESS;
  const [address, prefixLength] = ipaddr.parseCIDR(range);
  if (address.kind() === 'ipv6') {
    const v6AddrMask = { addr: address.toByteArray(), prefixLength };
    return condition(field, wfp.FWP_V6_ADDR_MASK, { v6AddrMask });
  }
  const mask = 2 ** 32 - 2 ** (32 - prefixLength);
  const addr = (Buffer.from(address.toByteArray()).readUInt32BE() & mask) >>> 0;
  return condition(field, wfp.FWP_V4_ADDR_MASK, { v4AddrMask: { addr, mask } });
}

function conditionsOf({ via, to, port, loopback }: Rule) {
  const isLoopback = { uint32: wfp.FWP_CONDITION_FLAG_IS_LOOPBACK };
  return [
    via &&
      condition(wfp.FWPM_CONDITION_IP_LOCAL_INTERFACE, wfp.FWP_UINT64, { uint64: [BigInt(via)] }),
    to && rangeCondition(to),
    port && condition(wfp.FWPM_CONDITION_IP_REMOTE_PORT, wfp.FWP_UINT16, { uint16: port }),
    loopback &&
      condition(wfp.FWPM_CONDITION_FLAGS, wfp.FWP_UINT32, isLoopback, wfp.FWP_MATCH_FLAGS_ALL_SET),
  ].filter(Boolean);
}

/**
 * A list of rules in the Windows Filtering Platform, where the first match decides. They also cut
 * connections that are already open, and Windows removes them when this process ends, however it
 * ends. A permit only exempts from this list: any other firewall can still block.
 */
export class Firewall {
  private session: Pointer = null;
  private rules: Rule[] = [];

  constructor(private readonly api: Api) {}

  /** The new rules stand before the old ones go, so nothing slips between them. */
  set(rules: Rule[]): void {
    if (isDeepStrictEqual(rules, this.rules)) return;
    const session = rules.length > 0 ? this.install(rules) : null;
    if (this.session) this.api.FwpmEngineClose0(this.session);
    this.session = session;
    this.rules = rules;
  }

  private install(rules: Rule[]): Pointer {
    const { api } = this;
    const opened = [null];
    const options = { displayData, flags: wfp.FWPM_SESSION_FLAG_DYNAMIC };
    check(
      api,
      'network_failed',
      api.FwpmEngineOpen0(null, wfp.RPC_C_AUTHN_WINNT, null, options, opened),
    );
    try {
      this.addFilters(opened[0], rules);
      return opened[0];
    } catch (error) {
      api.FwpmEngineClose0(opened[0]);
      throw error;
    }
  }

  private addFilters(session: Pointer, rules: Rule[]): void {
    const { api } = this;
    const subLayer = { subLayerKey: guid(randomUUID()), displayData, weight: 0xffff };
    check(api, 'network_failed', api.FwpmSubLayerAdd0(session, subLayer, null));
    for (const [index, rule] of rules.entries()) {
      const conditions = conditionsOf(rule);
      for (const family of rule.to ? [familyOf(rule.to)] : FAMILIES) {
        const filter = {
          displayData,
          layerKey: LAYERS[family],
          subLayerKey: subLayer.subLayerKey,
          weight: { type: wfp.FWP_UINT64, uint64: [rules.length - index] },
          numFilterConditions: conditions.length,
          filterCondition: conditions,
          action: { type: ACTIONS[rule.action] },
        };
        check(api, 'network_failed', api.FwpmFilterAdd0(session, filter, null, null));
      }
    }
  }
}
