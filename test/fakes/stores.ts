import type { Keystore, Storage } from '../../src/services';

export type Entries = Record<string, string>;

class Vault {
  readonly entries: Map<string, string>;
  /** While set, every call rejects. */
  failing = false;
  /** Reading these rejects. */
  readonly unreadable = new Set<string>();
  /** Called after each change, for keeping the entries somewhere. */
  onChange: () => void = () => {};

  constructor(entries: Entries = {}) {
    this.entries = new Map(Object.entries(entries));
  }

  async get(key: string): Promise<string | null> {
    if (this.failing || this.unreadable.has(key)) throw new Error('The value cannot be read.');
    return this.entries.get(key) ?? null;
  }

  dump(): Entries {
    return Object.fromEntries(this.entries);
  }

  protected async write(changes: Record<string, string | null>): Promise<void> {
    if (this.failing) throw new Error('The value cannot be written.');
    for (const [key, value] of Object.entries(changes)) {
      if (value === null) this.entries.delete(key);
      else this.entries.set(key, value);
      this.unreadable.delete(key);
    }
    this.onChange();
  }
}

export class FakeKeystore extends Vault implements Keystore {
  set(id: string, secret: string) {
    return this.write({ [id]: secret });
  }

  delete(id: string) {
    return this.write({ [id]: null });
  }
}

export class FakeStorage extends Vault implements Storage {
  setMany(entries: Entries) {
    return this.write(entries);
  }
}
