import type { AsyncStorageStatic } from '@react-native-async-storage/async-storage';
import sortBy from 'lodash/sortBy';
import * as yup from 'yup';

import { OUTBOX_STATES, type OutboxEntry } from '@/domain/jobs/outboxEntry';
import { FAILURE_TYPES } from '@/domain/model/order';

/** Increment when OutboxEntry changes shape, and keep reading the earlier versions: entries outlive updates. */
const FORMAT_VERSION = 1;

export type BatchStorage = Pick<AsyncStorageStatic, 'getAllKeys' | 'multiGet' | 'multiSet' | 'multiRemove'>;

/** A stored value that is damaged or has an unknown format version. */
export interface UnreadableEntry {
  id: string;
  text: string;
}

export interface OutboxContents {
  /** In sequence order. */
  entries: OutboxEntry[];
  unreadableEntries: UnreadableEntry[];
}

export interface OutboxStorage {
  readEntries(): Promise<OutboxContents>;
  writeEntries(entries: OutboxEntry[]): Promise<void>;
  removeEntries(ids: string[]): Promise<void>;
}

const requiredString = yup.string().required();
const requiredNumber = yup.number().required();
const nullableString = yup.string().nullable().defined();

const ACTION_FIELDS: Record<OutboxEntry['action']['type'], yup.ObjectShape> = {
  start: {},
  arrive: {},
  complete: { deliveredLitres: requiredNumber, meterReading: requiredNumber, photoFileName: nullableString },
  fail: { failureType: requiredString.oneOf(FAILURE_TYPES), reason: requiredString },
  cancel: { reason: requiredString },
  photo: { completionId: requiredString, fileName: requiredString },
};

const storedValueSchema = yup.object({
  version: requiredNumber.oneOf([FORMAT_VERSION]),
  entry: yup
    .object({
      id: requiredString,
      sequence: requiredNumber,
      occurredAt: requiredNumber,
      jobId: requiredString,
      assignedAt: requiredNumber,
      plate: requiredString,
      utcOffsetMinutes: requiredNumber,
      action: yup.lazy((action: OutboxEntry['action']) =>
        yup.object({ type: requiredString.oneOf(Object.keys(ACTION_FIELDS)), ...ACTION_FIELDS[action.type] }),
      ),
      state: requiredString.oneOf(OUTBOX_STATES),
      message: nullableString,
    })
    .required(),
});

function parseEntry(text: string): OutboxEntry | null {
  try {
    // yup cannot infer the union that `action` is validated against.
    return storedValueSchema.validateSync(JSON.parse(text), { strict: true }).entry as OutboxEntry;
  } catch {
    return null;
  }
}

/** Stores each entry under its own key, so that one damaged value cannot affect the others. */
export function createOutboxStorage(storage: BatchStorage, userId: string): OutboxStorage {
  const keyPrefix = `outbox:${userId}:`;

  return {
    async readEntries(): Promise<OutboxContents> {
      const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(keyPrefix));
      const entries: OutboxEntry[] = [];
      const unreadableEntries: UnreadableEntry[] = [];
      for (const [key, text] of await storage.multiGet(keys)) {
        if (text === null) continue;
        const entry = parseEntry(text);
        if (entry) entries.push(entry);
        else unreadableEntries.push({ id: key.slice(keyPrefix.length), text });
      }
      return { entries: sortBy(entries, 'sequence'), unreadableEntries };
    },

    writeEntries(entries: OutboxEntry[]): Promise<void> {
      return storage.multiSet(
        entries.map((entry) => [keyPrefix + entry.id, JSON.stringify({ version: FORMAT_VERSION, entry })]),
      );
    },

    removeEntries(ids: string[]): Promise<void> {
      return storage.multiRemove(ids.map((id) => keyPrefix + id));
    },
  };
}
