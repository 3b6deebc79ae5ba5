import type { DocumentReference, DocumentSnapshot, Firestore, Timestamp } from 'firebase-admin/firestore';

/** Leaves out missing documents. Callers must not mutate the values. */
type CachedReader<Data, Value> = (db: Firestore, references: DocumentReference<Data>[]) => Promise<Value[]>;

/**
 * Returns a reader for large documents that rarely change. It is never stale: each call fetches the update times,
 * and downloads and decodes only the documents that changed since this process last read them.
 */
export function createCachedReader<Data, Value>(decode: (data: Data) => Value): CachedReader<Data, Value> {
  const entriesByPath = new Map<string, { updateTime?: Timestamp; value: Value }>();

  async function readValue({ ref, updateTime }: DocumentSnapshot): Promise<Value | null> {
    if (!updateTime) return null;
    const entry = entriesByPath.get(ref.path);
    if (entry?.updateTime?.isEqual(updateTime)) return entry.value;

    const snapshot = await ref.get();
    if (!snapshot.exists) return null;
    const value = decode(snapshot.data() as Data);
    entriesByPath.set(ref.path, { updateTime: snapshot.updateTime, value });
    return value;
  }

  return async (db, references) => {
    if (references.length === 0) return [];
    const emptySnapshots = await db.getAll(...(references as DocumentReference[]), { fieldMask: [] });
    const values = await Promise.all(emptySnapshots.map(readValue));
    return values.filter((value) => value !== null);
  };
}
