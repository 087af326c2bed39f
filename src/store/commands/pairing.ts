import { nanoid } from 'nanoid';
import type { PairingRequest } from '../../types/engine';
import { reasonOf } from '../../types/failure';
import { computerSchema, MAX_COMPUTERS, NAME_LENGTH, type Computer } from '../../types/records';
import type { PairingFailure } from '../../types/views';
import { checked, type AsyncCommand, type Command } from '../command';
import type { State } from '../reducer';
import { computerAdded, computerChanged } from '../slices/computersSlice';
import type { EventOf } from '../slices/events';
import {
  attemptAdvanced,
  isUndecided,
  pairingFinished,
  requestArrived,
  windowOpened,
} from '../slices/pairingSlice';
import { IDENTITY_ENTRY } from '../slices/secretsSlice';
import { commitWithSecret } from './keychain';
import { startSharing } from './sharing';

/** Line breaks and direction overrides would let a name pose as the text around it. */
const UNPRINTABLE = /[\p{Cc}\u2028-\u202e\u2066-\u2069]+/gu;

function tidyName({ name, os }: PairingRequest) {
  const letters = [...name.replace(UNPRINTABLE, ' ').trim()].slice(0, NAME_LENGTH.max);
  return letters.join('').trim() || (os === 'windows' ? 'Windows' : 'Linux');
}

const findKnown = ({ computers }: State, { publicKey }: PairingRequest) =>
  computers.find((computer) => computer.publicKey === publicKey);

const failed = (cause: PairingFailure, window: string) =>
  pairingFinished({ window, outcome: { phase: 'failed', cause } });

/** A known key keeps its record, and with it its name, limits and history. */
function recordFor(state: State, request: PairingRequest, status: Computer['status'], now: Date) {
  const known = findKnown(state, request);
  const { id, name } = known ?? { id: nanoid(), name: request.name };
  const fresh = () =>
    checked(computerSchema, {
      ...request,
      id,
      status,
      speedLimitKbps: null,
      monthlyCapBytes: null,
      pairedAt: now.toISOString(),
      lastSeenAt: null,
      serviceMode: false,
      warnedCap: null,
      reachedCap: null,
    });
  return {
    id,
    name,
    plan: () => (known ? computerChanged({ id, status }) : computerAdded(fresh())),
  };
}

export const openPairing =
  (): AsyncCommand =>
  async (dispatch, getState, { clock }) => {
    const window = nanoid();
    const started = dispatch(startSharing());
    dispatch(windowOpened({ window, now: clock.now().getTime() }));
    await started;
    if (!getState().secrets[IDENTITY_ENTRY]) dispatch(failed('keychain', window));
  };

export const closePairing = (): Command => (dispatch) => {
  dispatch(pairingFinished({ outcome: { phase: 'closed' } }));
};

export const receiveRequest =
  (event: EventOf<'pairingRequest'>): Command =>
  (dispatch, getState, { engine, clock }) => {
    const state = getState();
    const { attempt, os, publicKey, fingerprint, code } = event;
    if (state.pairing.phase !== 'waiting') return;
    if (state.computers.length >= MAX_COMPUTERS && !findKnown(state, event)) {
      engine.send({ type: 'verdict', attempt, approve: false });
      dispatch(failed('too_many_computers', state.pairing.window));
      return;
    }
    const request = { attempt, name: tidyName(event), os, publicKey, fingerprint, code };
    dispatch(requestArrived({ request, now: clock.now().getTime() }));
  };

export const approvePairing =
  (): Command =>
  (dispatch, getState, { engine }) => {
    const { pairing } = getState();
    if (pairing.phase !== 'comparing') return;
    dispatch(attemptAdvanced('confirming'));
    engine.send({ type: 'verdict', attempt: pairing.request.attempt, approve: true });
  };

export const rejectPairing =
  ({ block }: { block: boolean }): AsyncCommand =>
  async (dispatch, getState, { engine, clock, saver }) => {
    const { pairing } = getState();
    if (!isUndecided(pairing)) return;
    const { request, window } = pairing;
    const { name, plan } = recordFor(getState(), request, 'blocked', clock.now());
    dispatch(attemptAdvanced('saving'));
    engine.send({ type: 'verdict', attempt: request.attempt, approve: false });
    try {
      if (block) await saver.commit(plan);
      dispatch(pairingFinished({ window, outcome: { phase: 'rejected', name, blocked: block } }));
    } catch (error) {
      dispatch(failed(reasonOf(error), window));
    }
  };

export const savePairing =
  ({ attempt, secret }: EventOf<'pairingAgreed'>): AsyncCommand =>
  async (dispatch, getState, { engine, clock }) => {
    const { pairing } = getState();
    const answer = (saved: boolean) => engine.send({ type: 'pairingSaved', attempt, saved });
    if (pairing.phase !== 'confirming' || pairing.request.attempt !== attempt) return answer(false);
    const { request, window } = pairing;
    const { id, name, plan } = recordFor(getState(), request, 'approved', clock.now());
    dispatch(attemptAdvanced('saving'));
    try {
      await dispatch(commitWithSecret(id, secret, plan));
      answer(true);
      dispatch(pairingFinished({ window, outcome: { phase: 'paired', computerId: id, name } }));
    } catch (error) {
      answer(false);
      dispatch(failed(reasonOf(error), window));
    }
  };
