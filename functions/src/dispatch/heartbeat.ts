import uniq from 'lodash/uniq';

import type { OperationInput, OperationResult } from '@/domain/api';
import type { Coordinates } from '@/domain/model/carPark';
import type { User } from '@/domain/model/user';

import { clearAttention } from '../core/attention';
import { getReference, readDocument, readDocuments } from '../core/firestore';
import type { Services } from '../core/services';
import { updateRoute } from './updateRoute';

function recordContact(
  { db, clock }: Services,
  driverId: string,
  position: Coordinates | null,
): Promise<void> {
  const reference = getReference(db, 'driverStatuses', driverId);
  return db.runTransaction(async (transaction) => {
    const status = await readDocument(reference, transaction);
    const now = clock.now();
    const shift = status?.shift ?? null;
    const lastPosition =
      shift && position ? { ...position, observedAt: now } : (status?.lastPosition ?? null);
    transaction.set(reference, { id: driverId, lastContactAt: now, lastPosition, shift });
  });
}

/** Ignores the ids of jobs that the driver does not hold, as one may have been reassigned meanwhile. */
async function acknowledgeJobs(services: Services, driverId: string, orderIds: string[]): Promise<void> {
  if (orderIds.length === 0) return;
  const { db, clock } = services;
  await db.runTransaction(async (transaction) => {
    const jobs = await readDocuments(
      transaction,
      uniq(orderIds).map((id) => getReference(db, 'jobs', id)),
    );
    for (const job of jobs) {
      if (job?.driverId !== driverId || job.acknowledgedAt !== null) continue;
      transaction.update(getReference(db, 'jobs', job.id), { acknowledgedAt: clock.now() });
      clearAttention(services, transaction, { kind: 'unacknowledged', subjectId: job.id });
    }
  });
}

export async function sendHeartbeat(
  services: Services,
  input: OperationInput<'sendHeartbeat'>,
  driver: User,
): Promise<OperationResult<'sendHeartbeat'>> {
  await Promise.all([
    recordContact(services, driver.id, input.position),
    acknowledgeJobs(services, driver.id, input.acknowledgedOrderIds),
  ]);
  await updateRoute(services, driver.id);
  return { serverTime: services.clock.now() };
}
