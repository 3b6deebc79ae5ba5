import type { Firestore, Transaction } from 'firebase-admin/firestore';

import type { AttentionItem } from '@/domain/model/admin';
import type { Job } from '@/domain/model/job';
import { MINUTE_MS } from '@/domain/time';

import { clearAttention, raiseAttention } from '../core/attention';
import { runForEach } from '../core/concurrency';
import { getCollection, getReference, readDocument, readDocuments, readQuery } from '../core/firestore';
import type { Services } from '../core/services';
import { buildOrderAttention } from '../orders/orderAttention';
import type { OrderChange } from '../orders/orderChange';
import { isDueForAttention, type DispatchContext } from './horizon';
import type { UnplannedOrder } from './planArea';
import { readOrders, readUnacknowledgedJobs } from './queries';

const ACKNOWLEDGEMENT_TIMEOUT_MS = 5 * MINUTE_MS;

/** Clears the items that a change of the order's status or driver resolves, in the same transaction. */
export function clearDispatchAttention(
  services: Services,
  transaction: Transaction,
  { before, after }: OrderChange,
): void {
  if (before.status === after.status && before.driverId === after.driverId) return;
  if (before.status === 'scheduled')
    clearAttention(services, transaction, { kind: 'unplannable', subjectId: after.id });
  if (before.status === 'assigned')
    clearAttention(services, transaction, { kind: 'unacknowledged', subjectId: after.id });
}

function readAttentionItems(db: Firestore, kind: AttentionItem['kind']): Promise<AttentionItem[]> {
  return readQuery(getCollection(db, 'attention').where('kind', '==', kind));
}

function raiseUnplannable(services: Services, { order: { id }, reason }: UnplannedOrder): Promise<void> {
  return services.db.runTransaction(async (transaction) => {
    const order = await readDocument(getReference(services.db, 'orders', id), transaction);
    if (order?.status === 'scheduled')
      raiseAttention(services, transaction, buildOrderAttention(order, 'unplannable', reason));
  });
}

/** Makes the area's `unplannable` items match those of `unplanned` that are due for attention. */
export async function syncUnplannableItems(
  services: Services,
  context: DispatchContext,
  unplanned: UnplannedOrder[],
): Promise<void> {
  const { db } = services;
  const items = await readAttentionItems(db, 'unplannable');
  const storedReasons = new Map(items.map(({ subjectId, detail }) => [subjectId, detail]));
  const expected = unplanned.filter(({ order }) => isDueForAttention(context, order));
  await runForEach(
    expected.filter(({ order, reason }) => storedReasons.get(order.id) !== reason),
    (entry) => raiseUnplannable(services, entry),
  );

  const expectedIds = new Set(expected.map(({ order }) => order.id));
  const otherOrders = await readOrders(
    db,
    [...storedReasons.keys()].filter((id) => !expectedIds.has(id)),
  );
  const resolvedOrders = otherOrders.filter((order) => order.serviceAreaId === context.area.id);
  if (resolvedOrders.length === 0) return;
  const batch = db.batch();
  for (const { id } of resolvedOrders)
    clearAttention(services, batch, { kind: 'unplannable', subjectId: id });
  await batch.commit();
}

function isAcknowledgementOverdue(job: Job, now: number): boolean {
  return (
    job.status === 'assigned' &&
    job.acknowledgedAt === null &&
    now - job.assignedAt >= ACKNOWLEDGEMENT_TIMEOUT_MS
  );
}

function raiseUnacknowledged(services: Services, orderId: string): Promise<void> {
  const { db, clock } = services;
  return db.runTransaction(async (transaction) => {
    const [order, job] = await readDocuments(transaction, [
      getReference(db, 'orders', orderId),
      getReference(db, 'jobs', orderId),
    ]);
    if (!order || !job || !isAcknowledgementOverdue(job, clock.now())) return;
    const detail = `${order.driverFirstName || 'The driver'}’s phone hasn’t confirmed this job for ${order.windowLabel}.`;
    raiseAttention(services, transaction, buildOrderAttention(order, 'unacknowledged', detail));
  });
}

export async function raiseUnacknowledgedItems(services: Services, context: DispatchContext): Promise<void> {
  const [jobs, items] = await Promise.all([
    readUnacknowledgedJobs(services.db, context.area.id),
    readAttentionItems(services.db, 'unacknowledged'),
  ]);
  const raisedIds = new Set(items.map(({ subjectId }) => subjectId));
  const overdueJobs = jobs.filter(
    (job) =>
      !raisedIds.has(job.id) && isDueForAttention(context, job) && isAcknowledgementOverdue(job, context.now),
  );
  await runForEach(overdueJobs, ({ id }) => raiseUnacknowledged(services, id));
}
