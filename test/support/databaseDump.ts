import type { Firestore } from 'firebase-admin/firestore';
import isEqual from 'lodash/isEqual';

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

export async function restoreDatabase(db: Firestore, dump: Awaited<ReturnType<typeof dumpDatabase>>) {
  const current = await dumpDatabase(db);
  const batch = db.batch();
  for (const path of Object.keys({ ...current, ...dump })) {
    if (!dump[path]) batch.delete(db.doc(path));
    else if (!isEqual(dump[path], current[path])) batch.set(db.doc(path), dump[path]);
  }
  await batch.commit();
}
