import type { CollectionReference, DocumentReference } from 'firebase-admin/firestore';

import { createCachedReader } from '../core/cachedReader';
import { readQuery, type Writer } from '../core/firestore';

/** Its document id is `effectiveAt`, so of two versions in one millisecond the later replaces the earlier. */
export interface Version {
  effectiveAt: number;
}

/** Resolves to the version in force at time `at`, or null if `history` starts later. */
type VersionReader<Data, Value> = (history: CollectionReference<Data>, at: number) => Promise<Value | null>;

/** A copy of the newest version, so that reading the current prices needs no query. */
export function getLatestVersionReference<Data>(history: CollectionReference<Data>): DocumentReference<Data> {
  return history.doc('latest');
}

export function writeVersion<Data extends Version>(
  writer: Writer,
  history: CollectionReference<Data>,
  version: Data,
): void {
  writer.set(history.doc(String(version.effectiveAt)), version);
  writer.set(getLatestVersionReference(history), version);
}

export function createVersionReader<Data extends Version, Value>(
  decode: (version: Data) => Value,
): VersionReader<Data, Value> {
  const readCachedVersions = createCachedReader((version: Data) => ({
    effectiveAt: version.effectiveAt,
    value: decode(version),
  }));

  return async (history, at) => {
    const [latest] = await readCachedVersions(history.firestore, [getLatestVersionReference(history)]);
    if (latest && latest.effectiveAt <= at) return latest.value;
    const query = history.where('effectiveAt', '<=', at).orderBy('effectiveAt', 'desc').limit(1);
    const [version] = await readQuery(query);
    return version ? decode(version) : null;
  };
}
