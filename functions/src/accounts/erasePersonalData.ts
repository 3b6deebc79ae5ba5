import {
  type DocumentData,
  type Firestore,
  type Query,
  type QueryDocumentSnapshot,
} from 'firebase-admin/firestore';
import chunk from 'lodash/chunk';
import compact from 'lodash/compact';

import type { CollectionName } from '@/domain/model/collections';

import { mapInBatches } from '../core/concurrency';
import { getCollection, getReference, readDocuments } from '../core/firestore';
import { queryUserMail } from '../mail/mailQueue';

const PAGE_SIZE = 300;
const MAX_IN_FILTER_VALUES = 30;
const ERASED_AUDIT_FIELDS = { reason: 'Erased with the account' };
const DELETED_COLLECTIONS: CollectionName[] = [
  'cars',
  'monthlySpending',
  'notifications',
  'photos',
  'quotes',
  'waitlist',
];

/** The typed text that both an order and its job hold. */
const ERASED_FREE_TEXT = {
  'car.make': 'Deleted',
  'car.model': 'car',
  'car.colour': '',
  'car.plate': '',
  level: '',
  bay: '',
  notes: '',
  failReason: null,
};

/** Yields the matches of `query` without their fields, so memory use does not grow with history. */
async function* readPages(query: Query): AsyncGenerator<QueryDocumentSnapshot[]> {
  const firstPageQuery = query.select().limit(PAGE_SIZE);
  let page = await firstPageQuery.get();
  while (!page.empty) {
    yield page.docs;
    if (page.size < PAGE_SIZE) return;
    page = await firstPageQuery.startAfter(page.docs.at(-1)).get();
  }
}

async function deleteMatches(query: Query): Promise<void> {
  for await (const documents of readPages(query)) {
    const batch = query.firestore.batch();
    for (const { ref } of documents) batch.delete(ref);
    await batch.commit();
  }
}

async function updateMatches(query: Query, changes: DocumentData): Promise<void> {
  for await (const documents of readPages(query)) {
    const batch = query.firestore.batch();
    for (const { ref } of documents) batch.update(ref, changes);
    await batch.commit();
  }
}

function queryOwned(db: Firestore, name: CollectionName, userId: string): Query {
  return db.collection(name).where('userId', '==', userId);
}

/** A job has its order's id and no `userId`. */
async function eraseJobs(db: Firestore, orderIds: string[]): Promise<void> {
  const jobs = await readDocuments(
    db,
    orderIds.map((id) => getReference(db, 'jobs', id)),
  );
  const batch = db.batch();
  for (const { id } of compact(jobs)) batch.update(getReference(db, 'jobs', id), ERASED_FREE_TEXT);
  await batch.commit();
}

async function eraseOrders(db: Firestore, userId: string): Promise<void> {
  const ordersQuery = queryOwned(db, 'orders', userId);
  await updateMatches(ordersQuery, {
    ...ERASED_FREE_TEXT,
    'payment.cardLabel': 'a removed card',
    photoUrl: null,
    photoDueAt: null,
    problem: null,
  });
  for await (const orders of readPages(ordersQuery)) {
    const orderIds = orders.map(({ id }) => id);
    await eraseJobs(db, orderIds);
    await mapInBatches(chunk(orderIds, MAX_IN_FILTER_VALUES), (ids) =>
      updateMatches(getCollection(db, 'auditLog').where('orderId', 'in', ids), ERASED_AUDIT_FIELDS),
    );
  }
  await updateMatches(queryOwned(db, 'invoices', userId), { customerName: '', plate: '' });
}

async function eraseCompanies(db: Firestore, userId: string): Promise<void> {
  const companiesQuery = queryOwned(db, 'companies', userId);
  await deleteMatches(companiesQuery.where('status', 'in', ['pending', 'rejected']));
  await updateMatches(companiesQuery, { contactName: '', workEmail: '' });
}

async function eraseAdminRecords(db: Firestore, userId: string): Promise<void> {
  const attentionQuery = queryOwned(db, 'attention', userId);
  await deleteMatches(attentionQuery.where('kind', 'in', ['pendingCompany', 'problemReport']));
  await updateMatches(attentionQuery, { title: 'Deleted account' });
  await updateMatches(
    getCollection(db, 'auditLog').where('subjectUserId', '==', userId),
    ERASED_AUDIT_FIELDS,
  );
}

/**
 * Runs for every role, since a customer may once have been a driver. The audit log keeps staff names,
 * so that nobody can hide their actions by deleting their account.
 */
async function eraseDriverRecords(db: Firestore, userId: string): Promise<void> {
  await getReference(db, 'driverStatuses', userId).delete();
  await getReference(db, 'routes', userId).delete();
  await updateMatches(getCollection(db, 'orders').where('driverId', '==', userId), { driverFirstName: null });
  await updateMatches(getCollection(db, 'conflicts').where('driverId', '==', userId), {
    driverName: 'Former driver',
  });
}

/** Deletes what only served the user, and anonymises the financial records that must be kept. */
export async function erasePersonalData(db: Firestore, userId: string): Promise<void> {
  await deleteMatches(queryUserMail(db, userId));
  for (const name of DELETED_COLLECTIONS) await deleteMatches(queryOwned(db, name, userId));
  await eraseOrders(db, userId);
  await eraseCompanies(db, userId);
  await eraseAdminRecords(db, userId);
  await eraseDriverRecords(db, userId);
}
