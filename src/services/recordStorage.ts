import { z } from 'zod';
import { recordSchemas, type RecordName, type Records } from '../types/records';
import type { Storage } from './index';

const FORMAT_VERSION = 1;
/** With this many unreadable keys for one record, storage itself is at fault. */
const MAX_KEYS = 10;

export const RECORD_NAMES = Object.keys(recordSchemas) as RecordName[];

export interface Unreadable {
  record: RecordName;
  key: string;
}

export const keyOf = (record: RecordName, number = 1) =>
  number === 1 ? `towline.${record}` : `towline.${record}.${number}`;

export const encodeRecord = (data: Records[RecordName]) =>
  JSON.stringify({ version: FORMAT_VERSION, data });

function decodeRecord(record: RecordName, text: string) {
  const envelope = z.object({ version: z.literal(FORMAT_VERSION), data: recordSchemas[record] });
  return envelope.parse(JSON.parse(text)).data;
}

/**
 * A value that cannot be read cannot be copied either. So it is set aside by leaving it where it
 * is, and the record moves on to its next key.
 */
async function findRecord(storage: Storage, record: RecordName) {
  const unreadable: Unreadable[] = [];
  while (unreadable.length < MAX_KEYS) {
    const key = keyOf(record, unreadable.length + 1);
    try {
      const text = await storage.get(key);
      const data = text === null ? null : decodeRecord(record, text);
      return { record, key, text, data, unreadable };
    } catch {
      unreadable.push({ record, key });
    }
  }
  throw new Error('Storage cannot be read.');
}

export type RecordStorage = Awaited<ReturnType<typeof openRecordStorage>>;

export async function openRecordStorage(storage: Storage) {
  const slots = await Promise.all(RECORD_NAMES.map((record) => findRecord(storage, record)));
  const filled = slots.filter(({ data }) => data !== null);

  return {
    found: Object.fromEntries(filled.map(({ record, data }) => [record, data])) as Partial<Records>,
    unreadable: slots.flatMap(({ unreadable }) => unreadable),

    /** Writes those of the records that differ from what is stored: all of them, or none. */
    async write(records: Partial<Records>): Promise<void> {
      const changes = slots.flatMap((slot) => {
        const data = records[slot.record];
        const text = data && encodeRecord(data);
        return text && text !== slot.text ? [{ slot, text }] : [];
      });
      if (changes.length === 0) return;
      await storage.setMany(Object.fromEntries(changes.map(({ slot, text }) => [slot.key, text])));
      for (const { slot, text } of changes) slot.text = text;
    },
  };
}
