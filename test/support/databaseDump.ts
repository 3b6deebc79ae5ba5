import type { Firestore } from 'firebase-admin/firestore';

const SUBCOLLECTION_NAMES = ['listPriceHistory', 'priceSnapshots'];

/** Every stored document, by path. */
export async function dumpDatabase(db: Firestore) {
  const queries = [
    ...(await db.listCollections()),
    ...SUBCOLLECTION_NAMES.map((name) => db.collectionGroup(name)),
  ];
  const snapshots = await Promise.all(queries.map((query) => query.get()));
  const documents = snapshots.flatMap((snapshot) => snapshot.docs);
  return Object.fromEntries(documents.map((document) => [document.ref.path, document.data()]));
}
