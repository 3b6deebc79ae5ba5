import type { Transaction } from 'firebase-admin/firestore';
import isEqual from 'lodash/isEqual';
import pick from 'lodash/pick';

import { getFirstName } from '@/domain/format';
import { JOB_ORDER_FIELDS, type Job } from '@/domain/model/job';
import type { Order } from '@/domain/model/order';
import type { User } from '@/domain/model/user';
import { isOpenStatus } from '@/domain/orders/status';

import { getReference, readDocument } from '../core/firestore';
import type { Services } from '../core/services';
import type { OrderChange } from '../orders/orderChange';
import { clampActionTime } from './jobAccess';

type JobProgress = Pick<Job, 'customer' | 'finishedAt'> & Partial<Pick<Job, 'driverNotes'>>;

/** A driver can read the customer's mobile and the gate codes only while the job is open. */
function getJobProgress(order: Order, customer: User | null, now: number): JobProgress {
  if (isOpenStatus(order.status)) {
    return {
      customer: customer && { firstName: getFirstName(customer.name), mobile: customer.mobile },
      finishedAt: null,
    };
  }
  const lastEvent = order.timeline.at(-1);
  const finishedAt =
    order.deliveryPrice?.computedAt ?? (lastEvent ? clampActionTime(order, lastEvent, now) : now);
  return { customer: null, driverNotes: '', finishedAt };
}

/** Keeps `jobs/{orderId}` in step with its order. */
export async function writeJob(
  { db, clock }: Services,
  transaction: Transaction,
  change: OrderChange,
): Promise<void> {
  const { before, after, customer } = change;
  if (after.driverId === null) return;
  const reference = getReference(db, 'jobs', after.id);
  const orderFields = pick(after, JOB_ORDER_FIELDS);

  if (after.driverId !== before.driverId) {
    const carPark = await readDocument(getReference(db, 'carParks', after.carParkId));
    transaction.set(reference, {
      ...orderFields,
      driverId: after.driverId,
      assignedAt: clock.now(),
      driverNotes: carPark?.driverNotes ?? '',
      acknowledgedAt: null,
      routeIndex: null,
      ...getJobProgress(after, customer, clock.now()),
    });
  } else if (!isEqual(orderFields, pick(before, JOB_ORDER_FIELDS))) {
    transaction.update(reference, { ...orderFields, ...getJobProgress(after, customer, clock.now()) });
  }
}
