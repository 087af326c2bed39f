import { nanoid } from 'nanoid';
import type { LookupResult } from '../../types/engine';
import { dnsConfigSchema, type DnsConfig } from '../../types/records';
import { checked, type AsyncCommand } from '../command';
import { dnsChanged } from '../slices/dnsSlice';

/** The engine gives up well before this, unless it restarts in between. */
const LOOKUP_MILLIS = 15_000;

export const saveDns =
  (dns: DnsConfig): AsyncCommand =>
  (_, __, { saver }) =>
    saver.commit(() => dnsChanged(checked(dnsConfigSchema, dns)));

/** Tries settings that need not be saved yet. Neither name nor answer enters the state. */
export const testLookup =
  ({ name, dns }: { name: string; dns: DnsConfig }): AsyncCommand<LookupResult> =>
  (_, __, { engine, clock }) =>
    new Promise((resolve) => {
      const request = nanoid();
      const finish = (result: LookupResult) => {
        cancelTimeout();
        unsubscribe();
        resolve(result);
      };
      const cancelTimeout = clock.after(LOOKUP_MILLIS, () =>
        finish({ ok: false, cause: 'timeout' }),
      );
      const unsubscribe = engine.subscribe((event) => {
        if (event.type === 'lookup' && event.request === request) finish(event.result);
      });
      engine.send({ type: 'testLookup', request, name, dns });
    });
