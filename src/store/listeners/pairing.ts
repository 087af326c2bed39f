import { isUndecided, pairingFinished } from '../slices/pairingSlice';
import type { Scope } from './scope';

export function listenToEndPairing({ dispatch, tools, watch, timer }: Scope) {
  const expiry = timer(() => dispatch(pairingFinished({ outcome: { phase: 'timeout' } })));
  watch(
    ({ pairing }) => (pairing.phase === 'waiting' || isUndecided(pairing) ? pairing.endsAt : null),
    (endsAt) => (endsAt ? expiry.restart(endsAt - tools.clock.now().getTime()) : expiry.cancel()),
  );
}
