import type { Command } from '../../core/commands';
import type { Problem } from '../../core/errors';
import type { Status } from '../../core/status';

const RETRY_MS = 500;

/** `closed` means that Towline has exited, and `refused` that this tab was not opened by it. */
export type View = Status | 'loading' | 'closed' | 'refused';

/** The page's end of the control server. */
export class Client {
  private view: View = 'loading';
  private readonly listeners = new Set<() => void>();
  private readonly headers: HeadersInit;

  constructor(token: string) {
    this.headers = { authorization: `Bearer ${token}` };
  }

  readonly snapshot = (): View => this.view;

  readonly subscribe = (listener: () => void) => {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  };

  /** Gives the problem, or null when it was done. */
  readonly run = async (command: Command): Promise<Problem | null> => {
    const request = { method: 'POST', headers: this.headers, body: JSON.stringify(command) };
    const response = await fetch('/command', request).catch(() => null);
    // A browser drops its requests when the network changes, as it does after many a command.
    // The status shows what came of it, or that Towline has gone.
    if (!response || response.ok) return null;
    return response.status === 409 ? response.json() : { code: 'unexpected' };
  };

  async follow(): Promise<void> {
    for (let failures = 0; failures < 3; failures++) {
      const response = await fetch('/status', { headers: this.headers }).catch(() => null);
      if (response && !response.ok) return this.show('refused');
      if (response) {
        failures = 0;
        await this.read(response).catch(() => {});
      } else await new Promise((resolve) => setTimeout(resolve, RETRY_MS));
    }
    this.show('closed');
  }

  private async read({ body }: Response) {
    const reader = body!.pipeThrough(new TextDecoderStream()).getReader();
    let unfinished = '';
    for (let part = await reader.read(); !part.done; part = await reader.read()) {
      const lines = (unfinished + part.value).split('\n');
      unfinished = lines.pop()!;
      for (const line of lines) this.show(JSON.parse(line));
    }
  }

  private show(view: View) {
    this.view = view;
    for (const listener of this.listeners) listener();
  }
}
