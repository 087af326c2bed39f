import { randomBytes } from 'node:crypto';
import { ProtocolError } from '../protocol/frames';
import { deriveLinkKeys, introduction, pairingCode } from '../protocol/handshake';
import { fingerprintOf, KEY_BYTES } from '../protocol/keys';
import type { Fields } from '../protocol/messages';
import { aborted, deferred } from './async';
import { CompanionError, toProblem, type ProblemCode } from './errors';
import { formatAddress, type Address } from './finding/candidates';
import { summarize, type Phone } from './Keyring';
import type { Ending, Link } from './Link';
import type { Parts } from './parts';
import type { PairingStatus } from './status';

/** Long enough for a second open Pairing screen to answer too. */
const GRACE_MS = 700;

const FAILURES: Partial<Record<Ending, ProblemCode>> = {
  rejected: 'pairing_rejected',
  pairing_closed: 'pairing_closed',
  stopped: 'pairing_closed',
  busy: 'pairing_busy',
  not_saved: 'pairing_not_saved',
  blocked: 'blocked',
  lost: 'link_lost',
};

/** One attempt to pair. It never retries, since each try would show a stranger another code. */
export class Pairing {
  private readonly life = new AbortController();
  private readonly answered = deferred<boolean>();
  private readonly finished: Promise<void>;
  private codeShown = false;

  constructor(
    private readonly parts: Parts,
    private readonly address: Address | null,
    private readonly onStatus: (status: PairingStatus) => void,
  ) {
    onStatus({ step: 'searching' });
    this.finished = this.run().then(
      (phone) => onStatus({ step: 'paired', phone: summarize(phone) }),
      (error) => onStatus({ step: 'failed', problem: toProblem(error) }),
    );
  }

  /** An answer that comes before the code is ignored. */
  answer(matches: boolean) {
    if (this.codeShown) this.answered.resolve(matches);
  }

  async cancel() {
    this.life.abort();
    await this.finished;
  }

  private async run(): Promise<Phone> {
    const link = await this.findPhone();
    try {
      const { name, group } = await this.agree(link);
      const phone: Phone = {
        publicKey: link.noise.remoteKey.toString('base64'),
        secret: deriveLinkKeys(link.noise).pairingSecret.toString('base64'),
        name,
        group,
        transportPref: 'auto',
        address: this.address && formatAddress(this.address),
      };
      await this.parts.keyring.add(phone);
      return phone;
    } catch (error) {
      await link.close('rejected');
      throw error;
    } finally {
      await link.close('done');
    }
  }

  private async findPhone(): Promise<Link> {
    const { finder } = this.parts;
    const { signal } = this.life;
    const greet = finder.greetStranger.bind(finder);
    const answers = await finder
      .sweep({ greet, graceMs: GRACE_MS, address: this.address }, signal)
      .catch((error) => {
        throw signal.aborted ? new CompanionError('pairing_cancelled') : error;
      });
    const [link, ...others] = answers.map((answer) => answer.link);
    for (const other of others) other.sever();
    const alone = others.every(({ noise }) => noise.remoteKey.equals(link.noise.remoteKey));
    if (alone && !signal.aborted) return link;
    link.sever();
    if (signal.aborted) throw new CompanionError('pairing_cancelled');
    const choices = [link, ...others].map(
      ({ endpoint, noise }) => `${formatAddress(endpoint)} (${fingerprintOf(noise.remoteKey)})`,
    );
    throw new CompanionError('several_phones', choices.join(', '));
  }

  private async agree(link: Link): Promise<Fields<'paired'>> {
    const phoneNonce = deferred<Buffer>();
    const paired = deferred<Fields<'paired'>>();
    link.onMessage = (message) => {
      if (message.kind === 'nonce') phoneNonce.resolve(Buffer.from(message.nonce, 'base64'));
      if (message.kind !== 'paired') return;
      if (!this.answered.settled) throw new ProtocolError('paired without a confirmation');
      paired.resolve(message);
    };
    const interruption = Promise.race([
      link.ended.then((ending) => FAILURES[ending] ?? 'link_error'),
      aborted(this.life.signal).then(() => 'pairing_cancelled' as const),
    ]).then((code) => Promise.reject(new CompanionError(code)));
    const unlessEnded = <T>({ promise }: { promise: Promise<T> }) =>
      Promise.race([promise, interruption]);

    const { keyring, platform } = this.parts;
    const nonce = randomBytes(KEY_BYTES);
    link.introduce(introduction(nonce, { name: keyring.computerName, os: platform.os }));
    const code = pairingCode(link.noise.hash, nonce, await unlessEnded(phoneNonce));
    link.send({ kind: 'reveal', nonce: nonce.toString('base64') });
    link.keepAlive();

    const fingerprint = fingerprintOf(link.noise.remoteKey);
    this.codeShown = true;
    this.onStatus({ step: 'compare', code, fingerprint });
    if (!(await unlessEnded(this.answered))) throw new CompanionError('codes_differ');
    link.send({ kind: 'confirm' });
    this.onStatus({ step: 'approve', code, fingerprint });
    return unlessEnded(paired);
  }
}
