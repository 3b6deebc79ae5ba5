import uniq from 'lodash/uniq';

import type { OperationInput } from '@/domain/api';
import type { AssignmentResult } from '@/domain/api/orderAdmin';
import type { User } from '@/domain/model/user';
import { Refusal } from '@/domain/refusal';

import { runForEach } from '../core/concurrency';
import type { Services } from '../core/services';
import { updateReassignedRoutes } from '../dispatch/updateRoute';
import { assignOrder } from '../orders/assignOrder';

/** Refuses the call only when no order could be assigned. */
export async function assignOrders(
  services: Services,
  input: OperationInput<'assignOrders'>,
  admin: User,
): Promise<AssignmentResult> {
  const orderIds = uniq(input.orderIds);
  const staffAction = { actor: admin, reason: input.reason };
  const refused: { orderId: string; refusal: Refusal }[] = [];
  await runForEach(orderIds, async (orderId) => {
    try {
      await assignOrder(services, { orderId, driverId: input.driverId, staffAction, canReassign: true });
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      refused.push({ orderId, refusal: error });
    }
  });

  const assignedCount = orderIds.length - refused.length;
  if (assignedCount === 0 && refused[0]) throw refused[0].refusal;
  await updateReassignedRoutes(services, input.driverId, orderIds);
  return {
    assignedCount,
    skipped: refused.map(({ orderId, refusal }) => ({ orderId, message: refusal.message })),
  };
}
