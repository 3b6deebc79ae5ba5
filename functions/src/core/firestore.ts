import {
  Timestamp,
  type CollectionReference,
  type DocumentReference,
  type Firestore,
  type Query,
  type Transaction,
} from 'firebase-admin/firestore';

import type { CollectionName, Collections } from '@/domain/model/collections';

/** The write methods that a transaction and a batch have in common. */
export interface Writer {
  set<Data>(reference: DocumentReference<Data>, data: Data): unknown;
  delete(reference: DocumentReference<unknown>): unknown;
}

export function getCollection<Name extends CollectionName>(
  db: Firestore,
  name: Name,
): CollectionReference<Collections[Name]> {
  return getPrivateCollection<Collections[Name]>(db, name);
}

/** A collection that no client reads, so its document type is declared beside the code that uses it. */
export function getPrivateCollection<Data>(db: Firestore, name: string): CollectionReference<Data> {
  return db.collection(name) as CollectionReference<Data>;
}

export function getReference<Name extends CollectionName>(
  db: Firestore,
  name: Name,
  id: string,
): DocumentReference<Collections[Name]> {
  return getCollection(db, name).doc(id);
}

export async function readDocument<Data>(
  reference: DocumentReference<Data>,
  transaction?: Transaction,
): Promise<Data | null> {
  const snapshot = await (transaction ? transaction.get(reference) : reference.get());
  return snapshot.data() ?? null;
}

type DataOf<References> = {
  [Index in keyof References]: References[Index] extends DocumentReference<infer Data> ? Data | null : never;
};

/** Reads `references` in one round trip. A missing document is null. */
export async function readDocuments<References extends DocumentReference<unknown>[]>(
  reader: Firestore | Transaction,
  references: [...References],
): Promise<DataOf<References>> {
  const snapshots = references.length > 0 ? await reader.getAll(...(references as DocumentReference[])) : [];
  return snapshots.map((snapshot) => snapshot.data() ?? null) as DataOf<References>;
}

export async function readQuery<Data>(query: Query<Data>, transaction?: Transaction): Promise<Data[]> {
  const snapshot = await (transaction ? transaction.get(query) : query.get());
  return snapshot.docs.map((document) => document.data());
}

/** Adds the `deleteAt` field that the collection's TTL policy in firestore.indexes.json acts on. */
export function addTimeToLive<Data>(data: Data, deleteAt: number): Data {
  return { ...data, deleteAt: Timestamp.fromMillis(deleteAt) };
}
