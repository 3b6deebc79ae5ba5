import { getFirstName } from '@/domain/format';
import { Refusal } from '@/domain/refusal';

import { recordStaffAction, type StaffAction } from '../core/auditLog';
import { getReference, readDocument } from '../core/firestore';
import type { Services } from '../core/services';
import { transitionOrder } from './transition';
import { updateOrder } from './updateOrder';

const FIRST_ASSIGNMENT_REASON = 'Needed a driver';

interface Assignment {
  orderId: string;
  driverId: string;
  /** Null for automatic dispatch. */
  staffAction: Pick<StaffAction, 'actor' | 'reason'> | null;
  canReassign: boolean;
}

/** Throws a `Refusal` when the order or the driver is no longer eligible. */
export async function assignOrder(services: Services, assignment: Assignment): Promise<void> {
  const { orderId, driverId, staffAction, canReassign } = assignment;
  await updateOrder(services, orderId, async ({ order, transaction }) => {
    if (!canReassign && order.status !== 'scheduled')
      throw new Refusal('invalidState', 'This order is no longer waiting for a driver.');
    const driver = await readDocument(getReference(services.db, 'users', driverId), transaction);
    if (driver?.role !== 'driver') throw new Refusal('notFound', 'We couldn’t find that driver.');
    const driverName = driver.name || driver.email;
    if (!driver.serviceAreaIds.includes(order.serviceAreaId)) {
      throw new Refusal('invalidState', `${driverName} doesn’t work in this order’s area.`);
    }

    const assignedOrder = transitionOrder(
      { ...order, driverId, driverFirstName: getFirstName(driver.name) },
      { status: 'assigned', at: services.clock.now() },
    );
    // A repeat must not send a job that the driver has started back to `assigned`.
    if (order.driverId === driverId) return order;
    if (staffAction) {
      const isReassignment = order.driverId !== null;
      if (isReassignment && staffAction.reason === '') {
        throw new Refusal(
          'invalidInput',
          'This order already has a driver. Give a reason to reassign it.',
          'reason',
        );
      }
      recordStaffAction(services, transaction, {
        actor: staffAction.actor,
        summary: `${isReassignment ? 'Reassigned' : 'Assigned'} to ${driverName}`,
        reason: staffAction.reason || FIRST_ASSIGNMENT_REASON,
        orderId,
        subjectUserId: order.userId,
      });
    }
    return assignedOrder;
  });
}
