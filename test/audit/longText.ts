import cloneDeepWith from 'lodash/cloneDeepWith';

import { LIMITS } from '@/domain/limits';
import type { BackendClient } from '@/test/support/backendClient';

const LONG_NAME = 'Wollongong Harbour Western Medical Centre and Commercial Towers '.repeat(3);

export const SPACED_NAME = LONG_NAME.slice(0, LIMITS.textLength);
export const UNSPACED_NAME = LONG_NAME.replaceAll(' ', '').slice(0, LIMITS.textLength);

/** The stored fields that hold text which someone typed. */
const TYPED_FIELDS = new Set(
  `accessNotes actorName address bay carParkAddress carParkName city colour companyName contactName
   customerName description driverFirstName driverName driverNotes failReason firstName level make model name
   notes partnerBrand sellerName summary title`.split(/\s+/),
);

/** Sets every typed field of every stored document to `text`. */
export async function replaceTypedText({ db }: BackendClient, text: string) {
  const batch = db.batch();
  for (const collection of await db.listCollections()) {
    for (const snapshot of (await collection.get()).docs) {
      const data = cloneDeepWith(snapshot.data(), (value, key) =>
        typeof value === 'string' && TYPED_FIELDS.has(String(key)) ? text : undefined,
      );
      batch.set(snapshot.ref, data);
    }
  }
  await batch.commit();
}
