import type { Engine } from '../../src/services';
import type {
  ByteCount,
  CloseReason,
  EngineCommand,
  EngineConfig,
  EngineEvent,
  LookupResult,
  PairingRequest,
  Transport,
} from '../../src/types/engine';
import { addCounts, NO_BYTES, sumCounts, totalOf } from '../../src/utils/usage';
import { Listeners } from '../../src/utils/Listeners';

type SessionEvent = Extract<EngineEvent, { type: 'session' }>;

/** 32 bytes in base64 that a label stands for. */
export const keyFor = (label: string) => btoa(encodeURI(label).slice(-32).padEnd(32, '.'));

let serial = 0;

/** The engine's side of the bridge, with no network. Its methods play what computers would do. */
export class ScriptedEngine implements Engine {
  readonly commands: EngineCommand[] = [];
  config: EngineConfig | null = null;
  /** Whether the computer's user confirms the code as soon as the owner approves. */
  confirms = true;
  /** Null leaves Test unanswered. */
  lookupResult: LookupResult | null = {
    ok: true,
    addresses: ['203.0.113.10'],
    server: null,
    encrypted: false,
    millis: 24,
  };

  private run = `run-${++serial}`;
  private computers: Record<string, ByteCount> = {};
  private readonly sessions = new Map<string, { event: SessionEvent; bytes: ByteCount }>();
  private readonly listeners = new Listeners<EngineEvent>();
  readonly subscribe = this.listeners.add;
  readonly emit = this.listeners.emit;

  /** Like the real bridge, it answers only after the call has returned. */
  send(command: EngineCommand): void {
    this.commands.push(command);
    if (command.type === 'config') this.config = command.config;
    void Promise.resolve().then(() => this.answer(command));
  }

  /** Gives the attempt's name. The same computer name brings the same key. */
  requestPairing(request: Partial<PairingRequest> = {}): string {
    const { name = 'Laptop', attempt = `attempt-${++serial}` } = request;
    const known = { os: 'linux', fingerprint: '5e1f 09ab 77c2 d430', code: '482913' } as const;
    this.emit({
      type: 'pairingRequest',
      attempt,
      name,
      publicKey: keyFor(name),
      ...known,
      ...request,
    });
    return attempt;
  }

  /** Opens a session, or brings a reconnecting one back. */
  connect(computerId: string, transport: Transport = 'wifi_direct', serviceMode = false): void {
    const known = this.sessions.get(computerId);
    const event: SessionEvent = {
      type: 'session',
      id: known?.event.id ?? `session-${++serial}`,
      computerId,
      transport,
      state: 'active',
      serviceMode,
      closeReason: null,
    };
    this.sessions.set(computerId, { event, bytes: known?.bytes ?? NO_BYTES });
    this.emit(event);
  }

  loseLink(computerId: string): void {
    const session = this.sessions.get(computerId);
    if (session) this.emit((session.event = { ...session.event, state: 'reconnecting' }));
  }

  close(computerId: string, closeReason: CloseReason = 'user'): void {
    const session = this.sessions.get(computerId);
    this.sessions.delete(computerId);
    if (session) this.emit({ ...session.event, state: 'closed', closeReason });
  }

  /** Carries one second's traffic as far as the ceilings allow, and gives the bytes that passed. */
  transfer(computerId: string, { up = 0, down = 0 }: Partial<ByteCount>): number {
    const session = this.sessions.get(computerId);
    if (!session || this.config?.ceilings?.run !== this.run) return 0;
    const room = Math.max(0, Math.min(this.sharedRoom(), this.roomOf(computerId)));
    const passed = { up: Math.min(up, room), down: Math.min(down, Math.max(0, room - up)) };
    session.bytes = addCounts(session.bytes, passed);
    this.computers[computerId] = addCounts(this.computers[computerId] ?? NO_BYTES, passed);
    this.reportCounters();
    this.reportPause();
    return totalOf(passed);
  }

  /** Starts a new run that remembers nothing. */
  restart(): void {
    this.run = `run-${++serial}`;
    this.config = null;
    this.computers = {};
    this.sessions.clear();
    this.emit({ type: 'ready', run: this.run });
  }

  private answer(command: EngineCommand) {
    switch (command.type) {
      case 'sync':
        this.emit({ type: 'ready', run: this.run });
        this.reportCounters();
        for (const { event } of this.sessions.values()) this.emit(event);
        return this.reportPause();
      case 'config':
        return this.reconcile(command.config);
      case 'verdict':
        return this.judge(command.attempt, command.approve);
      case 'disconnect':
        return this.close(command.computerId);
      case 'testLookup':
        if (!this.lookupResult) return;
        return this.emit({ type: 'lookup', request: command.request, result: this.lookupResult });
    }
  }

  private judge(attempt: string, approve: boolean) {
    if (!approve) this.emit({ type: 'pairingEnded', attempt, attemptsLeft: 2 });
    else if (this.confirms) this.emit({ type: 'pairingAgreed', attempt, secret: keyFor(attempt) });
  }

  private reconcile({ mode, privateKey, computers }: EngineConfig) {
    if (privateKey) this.emit({ type: 'identity', fingerprint: 'a41c 7be0 3d92 f856' });
    for (const computerId of [...this.sessions.keys()]) {
      const status = computers.find(({ id }) => id === computerId)?.status;
      if (status === 'blocked') this.close(computerId, 'blocked');
      else if (status !== 'approved' || mode !== 'sharing') this.close(computerId);
    }
    this.reportPause();
  }

  private sharedRoom() {
    const ceiling = this.config?.ceilings?.shared?.bytes ?? Infinity;
    return ceiling - totalOf(sumCounts(Object.values(this.computers)));
  }

  private roomOf(computerId: string) {
    const ceiling = this.config?.ceilings?.computers[computerId] ?? Infinity;
    return ceiling - totalOf(this.computers[computerId] ?? NO_BYTES);
  }

  private reportCounters() {
    const sessions = [...this.sessions.values()].map(({ event, bytes }) => [event.id, bytes]);
    this.emit({
      type: 'counters',
      run: this.run,
      computers: { ...this.computers },
      sessions: Object.fromEntries(sessions),
    });
  }

  private reportPause() {
    const { shared = null, computers = {} } = this.config?.ceilings ?? {};
    this.emit({
      type: 'paused',
      shared: shared && this.sharedRoom() <= 0 ? shared.limit : null,
      computers: Object.keys(computers).filter((id) => this.roomOf(id) <= 0),
    });
  }
}
