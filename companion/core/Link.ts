import { FrameCipher, type CipherState } from '../protocol/FrameCipher';
import { Frame, FrameReader, plainFrame, ProtocolError } from '../protocol/frames';
import { deriveLinkKeys, type Handshake } from '../protocol/handshake';
import {
  parseClose,
  parseControl,
  type CloseReason,
  type ComputerMessage,
  type PhoneMessage,
} from '../protocol/messages';
import type { Noise } from '../protocol/Noise';
import { deferred, onAbort, withDeadline } from './async';
import { CompanionError, type ProblemCode } from './errors';
import type { Endpoint, Network, Wire } from './platform';

const GREETING_MS = 5000;
const KEEPALIVE_MS = 5000;
export const SILENCE_MS = 15_000;
const LINGER_MS = 2000;

const UNSEALED_CLOSES: Partial<Record<number, ProblemCode>> = {
  1: 'forgotten',
  2: 'blocked',
  3: 'pairing_closed',
  4: 'other_version',
  5: 'other_phone',
  6: 'pairing_busy',
};

export type Ending = CloseReason | 'lost';

/** Whoever seals and writes a link's frames: this thread at first, and then the pump's. */
export interface Sender {
  send(type: number, text: string): void;
  /** Resolves once all that was sent has reached the socket. */
  release(): Promise<void>;
}

/** One TCP connection to a phone: its handshake, its sealed frames and its signs of life. */
export class Link {
  onPacket: (packet: Buffer) => void = () => {};
  /** What it throws closes the link as a broken rule. */
  onMessage: (message: PhoneMessage) => void = () => {};
  ending: Ending | null = null;

  private readonly end = deferred<Ending>();
  readonly ended = this.end.promise;
  private readonly greeted = deferred<ProblemCode | null>();
  private readonly reader = new FrameReader((type, body) => this.takeFrame(type, body));
  private wire!: Wire;
  private ciphers: { opener: FrameCipher; sealer: FrameCipher } | null = null;
  private sender: Sender | null = null;
  private heardAt = performance.now();
  private watchdog?: NodeJS.Timeout;
  private keepalive?: NodeJS.Timeout;

  private constructor(
    readonly endpoint: Endpoint,
    readonly noise: Noise,
  ) {}

  /** Resolves after the handshake's second message, and otherwise rejects with a `CompanionError`. */
  static open(network: Network, endpoint: Endpoint, handshake: Handshake, stop: AbortSignal) {
    return withDeadline(GREETING_MS, stop, async (signal) => {
      const link = new Link(endpoint, handshake.noise);
      await link.dial(network, signal);
      link.wire.socket.write(plainFrame(Frame.hello, handshake.firstHello));
      const unsubscribe = onAbort(signal, () => link.sever());
      const refusal = await link.greeted.promise;
      unsubscribe();
      if (!refusal) return link;
      link.sever();
      throw new CompanionError(refusal);
    });
  }

  /** Sends the third message of a pairing's handshake. */
  introduce(payload: Buffer) {
    this.wire.socket.write(plainFrame(Frame.hello, this.noise.write(payload)));
    this.beginSealing();
  }

  send(message: ComputerMessage) {
    this.sendFrame(Frame.control, JSON.stringify(message));
  }

  /** The phone takes keepalives only once it counts the link as finished. */
  keepAlive() {
    if (this.ending) return;
    this.keepalive ??= setInterval(() => this.sendFrame(Frame.keepalive, ''), KEEPALIVE_MS);
  }

  handOver(takeOver: (wire: Wire, cipher: CipherState) => Sender) {
    if (this.ciphers && !this.ending)
      this.sender = takeOver(this.wire, this.ciphers.sealer.surrender());
  }

  /** Says why, and lingers, since closing a socket that has unread input would lose the reason. */
  async close(reason: CloseReason) {
    if (this.ending) return;
    this.sendFrame(Frame.close, JSON.stringify({ reason }));
    this.finish(reason);
    const closed = new Promise((resolve) => this.wire.socket.once('close', resolve));
    const linger = setTimeout(() => this.wire.sever(), LINGER_MS);
    await this.sender?.release();
    this.wire.socket.end();
    await closed;
    clearTimeout(linger);
  }

  /** Leaves without a word, so the phone keeps the session. */
  sever(ending: Ending = 'lost') {
    this.finish(ending);
    this.wire.sever();
    void this.sender?.release();
  }

  private async dial(network: Network, signal: AbortSignal) {
    const onread = {
      buffer: () => this.reader.space(),
      callback: (count: number) => {
        this.takeBytes(count);
        return true;
      },
    };
    this.wire = await network.dial(this.endpoint, { onread, signal }).catch(() => {
      throw new CompanionError('no_phone');
    });
    this.wire.socket.setNoDelay(true);
    for (const event of ['error', 'end', 'close']) this.wire.socket.on(event, () => this.sever());
    this.watchSilence();
  }

  private finish(ending: Ending) {
    this.ending ??= ending;
    clearTimeout(this.watchdog);
    clearInterval(this.keepalive);
    this.greeted.resolve('no_phone');
    this.end.resolve(this.ending);
  }

  private watchSilence() {
    if (this.ending) return;
    const left = this.heardAt + SILENCE_MS - performance.now();
    if (left <= 0) return this.sever();
    // A process that was suspended runs its timers before it reads, so let it read first.
    this.watchdog = setTimeout(() => setImmediate(() => this.watchSilence()), left);
  }

  private sendFrame(type: number, text: string) {
    if (!this.ending) this.sender?.send(type, text);
  }

  private beginSealing() {
    const { toPhone, toComputer } = deriveLinkKeys(this.noise);
    const sealer = new FrameCipher(toPhone);
    this.ciphers = { sealer, opener: new FrameCipher(toComputer) };
    this.sender = {
      send: (type, text) => this.wire.socket.write(sealer.seal(type, Buffer.from(text))),
      release: async () => {},
    };
    this.reader.expectSealed();
  }

  private takeBytes(count: number) {
    if (this.ending) return;
    this.heardAt = performance.now();
    try {
      this.reader.advance(count);
    } catch {
      void this.close('error');
    }
  }

  private takeFrame(type: number, sealed: Buffer) {
    if (this.ending) return;
    if (!this.ciphers) return this.greeted.resolve(this.takeGreeting(type, sealed));
    const body = this.ciphers.opener.open(type, sealed);
    if (type === Frame.packet) this.onPacket(body);
    else if (type === Frame.control) this.takeMessage(parseControl(body));
    else if (type === Frame.close) this.sever(parseClose(body));
    else if (type !== Frame.keepalive) throw new ProtocolError('unknown frame type');
  }

  private takeGreeting(type: number, body: Buffer): ProblemCode | null {
    if (type === Frame.close && body.length === 1) return UNSEALED_CLOSES[body[0]] ?? 'link_error';
    if (type !== Frame.hello || this.greeted.settled) throw new ProtocolError('unexpected frame');
    try {
      this.noise.read(body);
    } catch {
      // When connecting, the two hold different secrets: one side missed the end of a pairing.
      return this.noise.finished ? 'forgotten' : 'link_error';
    }
    if (this.noise.finished) this.beginSealing();
    return null;
  }

  private takeMessage(message: PhoneMessage | null) {
    if (message?.kind === 'probe') this.send({ kind: 'echo', id: message.id });
    else if (message) this.onMessage(message);
  }
}
