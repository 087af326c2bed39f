import { randomUUID } from 'node:crypto';
import { existsSync, readFileSync } from 'node:fs';
import { writeFileSync } from 'atomically';
import { describeState } from '../../../companion/cli/narration';
import { toProblem } from '../../../companion/core/errors';
import { createTranslator, describeProblem } from '../../../companion/localization';
import { createDemoComputer, memoryFile, type DemoComputer } from '../../computer';
import { DOMAIN } from '../../lab/addresses';
import type { ComputerAction, ComputerReport, ComputerSetup } from '../messages';

interface Saved {
  id: string;
  setup: ComputerSetup;
  keys: string | null;
}

interface Entry extends Saved {
  computer: DemoComputer;
  /** What came of the last action. */
  remark?: string;
}

const t = createTranslator('en');

/** The workbench's demo computers. */
export class Computers {
  private readonly entries = new Map<string, Entry>();

  constructor(
    private readonly port: number,
    private readonly onChange: () => void,
    private readonly file?: string,
  ) {}

  async restore() {
    if (!this.file || !existsSync(this.file)) return;
    for (const saved of JSON.parse(readFileSync(this.file, 'utf8')) as Saved[]) {
      const { computer } = await this.create(saved);
      if (computer.controller.status().phones.length > 0) await this.act(saved.id, 'connect');
    }
  }

  /** A new computer asks to pair at once. */
  async add(setup: ComputerSetup) {
    const { id } = await this.create({ id: randomUUID(), setup, keys: null });
    await this.act(id, 'pair');
    return id;
  }

  change(id: string, changes: Partial<ComputerSetup>) {
    const { setup, computer } = this.entry(id);
    const { link, trafficKbps } = Object.assign(setup, changes);
    computer.setLinks(...(link ? [link] : []));
    computer.setTraffic(trafficKbps);
    this.save();
  }

  async act(id: string, action: ComputerAction) {
    const entry = this.entry(id);
    entry.remark =
      (await this.perform(entry, action).catch((error) => describeProblem(t, toProblem(error)))) ||
      undefined;
    this.save();
  }

  reports(): ComputerReport[] {
    return [...this.entries.values()].map(({ id, setup, computer, remark }) => {
      const status = computer.controller.status();
      const sentences =
        status.pairing?.step === 'failed'
          ? [describeProblem(t, status.pairing.problem)]
          : describeState(t, status);
      return { id, ...setup, status, sentences: sentences.concat(remark ?? []) };
    });
  }

  async close() {
    await Promise.all([...this.entries.values()].map(({ computer }) => computer.close()));
  }

  private async perform({ id, computer }: Entry, action: ComputerAction): Promise<string | void> {
    const { run } = computer.controller;
    switch (action) {
      case 'pair':
        return computer.pair();
      case 'confirm':
      case 'deny':
        return run({ type: 'answerPairing', matches: action === 'confirm' });
      case 'connect':
        await run({ type: 'cancelPairing' });
        return run({ type: 'connect', wait: true });
      case 'disconnect':
        return run({ type: 'disconnect' });
      case 'lookUp': {
        // A new name each time, so that no cache answers.
        const name = `${randomUUID().slice(0, 4)}.${DOMAIN}`;
        return `${name}: ${(await computer.lookup(name))?.join(', ') || 'no answer'}`;
      }
      case 'remove':
        this.entries.delete(id);
        return computer.close();
    }
  }

  private async create(saved: Saved): Promise<Entry> {
    const keyFile = memoryFile(saved.keys, (keys) => {
      entry.keys = keys;
      this.save();
    });
    const { name, os } = saved.setup;
    const entry: Entry = {
      ...saved,
      computer: await createDemoComputer({ name, os, port: this.port, keyFile }),
    };
    let wasPaired = false;
    entry.computer.controller.subscribe(({ pairing }) => {
      const isPaired = pairing?.step === 'paired';
      if (isPaired && !wasPaired) void this.act(saved.id, 'connect');
      wasPaired = isPaired;
      this.onChange();
    });
    this.entries.set(saved.id, entry);
    this.change(saved.id, {});
    return entry;
  }

  private entry(id: string): Entry {
    const entry = this.entries.get(id);
    if (!entry) throw new Error('That computer was removed.');
    return entry;
  }

  private save() {
    const saved = [...this.entries.values()].map(({ id, setup, keys }): Saved => ({
      id,
      setup,
      keys,
    }));
    if (this.file) writeFileSync(this.file, JSON.stringify(saved), { fsync: false });
    this.onChange();
  }
}
