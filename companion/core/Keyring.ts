import { randomBytes } from 'node:crypto';
import * as z from 'zod/mini';
import { fingerprintOf, KEY_BYTES, KeyPair } from '../protocol/keys';
import { groupSchema, keySchema, transportPrefSchema } from '../protocol/messages';
import { createQueue } from '../../src/utils/queue';
import { CompanionError, toError, type ProblemCode } from './errors';
import type { PrivateFile } from './platform';
import type { PairedPhone } from './status';

const VERSION = 1;

const phoneSchema = z.object({
  publicKey: keySchema,
  secret: keySchema,
  name: z.string(),
  group: z.nullable(groupSchema),
  transportPref: transportPrefSchema,
  /** Where it was paired, if its user had to type that. */
  address: z.nullable(z.string()),
});

const fileSchema = z.object({
  version: z.literal(VERSION),
  privateKey: keySchema,
  computerName: z.string(),
  /** The one used last comes first. */
  phones: z.array(phoneSchema),
});
const newerSchema = z.object({ version: z.number().check(z.gt(VERSION)) });

export type Phone = z.infer<typeof phoneSchema>;
type Contents = z.infer<typeof fileSchema>;

function parse(text: string): Contents {
  let json: unknown;
  try {
    json = JSON.parse(text);
    return fileSchema.parse(json);
  } catch {
    // Neither parser's message may be shown, since it could quote a key.
    throw new CompanionError(
      newerSchema.safeParse(json).success ? 'keys_newer' : 'keys_unreadable',
    );
  }
}

const failAs = (otherwise: ProblemCode) => (error: unknown) => {
  throw toError(error, otherwise);
};

export function summarize({ publicKey, name, group }: Phone): PairedPhone {
  const fingerprint = fingerprintOf(Buffer.from(publicKey, 'base64'));
  return { fingerprint, name: name || fingerprint, groupName: group?.name ?? null };
}

const simplified = (text: string) =>
  text
    .normalize()
    .toLowerCase()
    .replace(/[\s:-]/g, '');

export function answersTo(phone: Phone, query: string): boolean {
  const { name, fingerprint } = summarize(phone);
  return [name, fingerprint].map(simplified).includes(simplified(query));
}

/** The computer's key and its pairings. A file that cannot be read is never overwritten. */
export class Keyring {
  onChange = () => {};
  private contents: Contents;
  private readonly inTurn = createQueue();

  constructor(
    private readonly file: PrivateFile,
    computerName: string,
  ) {
    const privateKey = randomBytes(KEY_BYTES).toString('base64');
    this.contents = { version: VERSION, privateKey, computerName, phones: [] };
  }

  get computerName(): string {
    return this.contents.computerName;
  }

  get phones(): Phone[] {
    return this.contents.phones;
  }

  identity(): KeyPair {
    return new KeyPair(Buffer.from(this.contents.privateKey, 'base64'));
  }

  /** The phones with that name or fingerprint, or all when there is no query. Never empty. */
  matching(query?: string): Phone[] {
    if (this.phones.length === 0) throw new CompanionError('not_paired');
    if (!query?.trim()) return this.phones;
    const matches = this.phones.filter((phone) => answersTo(phone, query));
    if (matches.length === 0) throw new CompanionError('unknown_phone', query);
    return matches;
  }

  load(): Promise<void> {
    return this.inTurn(async () => void (await this.read()));
  }

  setComputerName(computerName: string) {
    return this.change(() => ({ computerName }));
  }

  add(phone: Phone) {
    return this.change(() => ({ phones: [phone, ...this.without(phone)] }));
  }

  /** Records what a phone has said of itself, and that it is the one used last. */
  revise(phone: Phone, news: Pick<Phone, 'name' | 'group' | 'transportPref'>) {
    return this.change(() => {
      const saved = this.phones.find(({ publicKey }) => publicKey === phone.publicKey);
      return saved ? { phones: [{ ...saved, ...news }, ...this.without(phone)] } : {};
    });
  }

  remove(phone: Phone) {
    return this.change(() => ({ phones: this.without(phone) }));
  }

  private without(phone: Phone): Phone[] {
    return this.phones.filter(({ publicKey }) => publicKey !== phone.publicKey);
  }

  private async read(): Promise<string | null> {
    const text = await this.file.read().catch(failAs('keys_unreadable'));
    this.contents = text === null ? { ...this.contents, phones: [] } : parse(text);
    this.onChange();
    return text;
  }

  /** Reads first, since another command may have written meanwhile. */
  private change(edit: () => Partial<Contents>): Promise<void> {
    return this.inTurn(async () => {
      const before = await this.read();
      const contents = { ...this.contents, ...edit() };
      const text = JSON.stringify(contents, null, 2);
      if (text === before) return;
      await this.file.write(text).catch(failAs('keys_unwritable'));
      this.contents = contents;
      this.onChange();
    });
  }
}
