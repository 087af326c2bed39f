import { fingerprintOf } from '../../protocol/keys';
import { toProblem } from '../errors';
import { summarize } from '../Keyring';
import type { Parts } from '../parts';
import type { FoundPhone } from '../status';
import { formatAddress, type Candidate } from './candidates';

/** Lists every phone in reach. It joins none and uses up no pairing attempt. */
export async function search({ finder, keyring }: Parts, stop: AbortSignal): Promise<FoundPhone[]> {
  async function identify(candidate: Candidate): Promise<FoundPhone[]> {
    const found: FoundPhone = {
      address: formatAddress(candidate),
      transport: candidate.transport,
      fingerprint: null,
      name: null,
      pairingOpen: false,
    };
    try {
      const { link } = await finder.greetStranger(candidate, stop);
      link.sever();
      found.fingerprint = fingerprintOf(link.noise.remoteKey);
      found.pairingOpen = true;
    } catch (error) {
      if (toProblem(error).code === 'no_phone') return [];
    }
    const known = await finder.recognize(candidate, keyring.phones, stop).catch(() => null);
    if (!known) return [found];
    known.link.sever();
    const { name, fingerprint } = summarize(known.phone);
    return [{ ...found, name, fingerprint }];
  }

  const candidates = (await Promise.all([finder.nearby(), finder.forwarded()])).flat();
  return (await Promise.all(candidates.map(identify))).flat();
}
