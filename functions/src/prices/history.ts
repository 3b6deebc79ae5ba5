import type { CollectionReference, Transaction } from 'firebase-admin/firestore';

import { readQuery } from '../core/firestore';

/** Its document id is `effectiveAt`, so of two versions in one millisecond the later replaces the earlier. */
export interface Version {
  effectiveAt: number;
}

/** The version in force at time `at`, or null if `history` starts later. */
export async function readVersionAt<Data extends Version>(
  history: CollectionReference<Data>,
  at: number,
  transaction?: Transaction,
): Promise<Data | null> {
  const query = history.where('effectiveAt', '<=', at).orderBy('effectiveAt', 'desc').limit(1);
  const [version] = await readQuery(query, transaction);
  return version ?? null;
}
