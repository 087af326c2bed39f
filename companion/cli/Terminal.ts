import { createInterface, type Interface } from 'node:readline';
import { plainText } from '../protocol/text';

/** Lines in and out. Whatever is printed passes `plainText`, since names come from elsewhere. */
export class Terminal {
  private reader: { input: Interface; lines: AsyncIterator<string> } | null = null;
  private midLine = false;

  constructor() {
    // A reader that has gone, such as `head`, must not end the connection uncleanly.
    for (const stream of [process.stdout, process.stderr]) stream.on('error', () => {});
  }

  say(line: string) {
    this.endLine();
    process.stdout.write(`${plainText(line)}\n`);
  }

  complain(line: string) {
    this.endLine();
    process.stderr.write(`${plainText(line)}\n`);
  }

  /** Null at the end of input. */
  async ask(question: string, { hidden = false } = {}): Promise<string | null> {
    // In terminal mode readline does the echoing, and here it has nowhere to echo to.
    const { lines } = (this.reader ??= this.openReader(hidden && process.stdin.isTTY));
    this.endLine();
    process.stdout.write(`${plainText(question)} `);
    this.midLine = true;
    const { value = null } = await lines.next();
    if (value !== null && process.stdin.isTTY && !hidden) this.midLine = false;
    return value;
  }

  /** Resolves once all output has left. */
  async close() {
    this.endLine();
    this.reader?.input.close();
    for (const stream of [process.stdout, process.stderr])
      await new Promise((resolve) => stream.write('', resolve));
  }

  private openReader(terminal = false) {
    const input = createInterface({ input: process.stdin, terminal });
    input.on('SIGINT', () => process.emit('SIGINT'));
    return { input, lines: input[Symbol.asyncIterator]() };
  }

  private endLine() {
    if (this.midLine) process.stdout.write('\n');
    this.midLine = false;
  }
}
