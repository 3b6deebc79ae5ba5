import type { OperationInput } from '@/domain/api';
import { formatLitres, formatPrice } from '@/domain/format';
import type { Conflict } from '@/domain/model/job';
import type { Adjustment } from '@/domain/model/order';
import type { User } from '@/domain/model/user';
import { calculateFuelCents } from '@/domain/money';
import { Refusal } from '@/domain/refusal';

import { clearAttention } from '../core/attention';
import { recordStaffAction } from '../core/auditLog';
import { getReference, readDocument } from '../core/firestore';
import type { Services } from '../core/services';
import { applyCompletion } from '../orders/billing';
import { updateOrder } from '../orders/updateOrder';

const RESOLUTIONS = {
  accept: { status: 'accepted', verb: 'Accepted' },
  writeOff: { status: 'writtenOff', verb: 'Wrote off' },
  charge: { status: 'charged', verb: 'Charged' },
} as const;

/** Fuel only: the order's service fee is charged at most once. */
function buildExtraFill({ id, deliveredLitres, price }: Conflict): Adjustment {
  return {
    id,
    type: 'extraFill',
    amountCents: calculateFuelCents(deliveredLitres, price.centsPerLitre),
    litres: deliveredLitres,
    description: `Fuel delivered: ${formatLitres(deliveredLitres)} at ${formatPrice(price.centsPerLitre)}`,
  };
}

export async function resolveConflict(
  services: Services,
  input: OperationInput<'resolveConflict'>,
  admin: User,
): Promise<void> {
  const { conflictId, decision, reason } = input;
  const { status, verb } = RESOLUTIONS[decision];
  const conflictReference = getReference(services.db, 'conflicts', conflictId);
  const orderId = (await readDocument(conflictReference))?.orderId;
  if (!orderId) throw new Refusal('notFound', 'We couldn’t find that conflict.');

  await updateOrder(services, orderId, async ({ order, transaction }) => {
    const conflict = await readDocument(conflictReference, transaction);
    if (conflict?.status === status) return order;
    if (conflict?.status !== 'open')
      throw new Refusal('invalidState', 'This conflict has already been resolved.');

    transaction.update(conflictReference, { status });
    clearAttention(services, transaction, { kind: 'conflict', subjectId: conflictId });
    const summary = `${verb} ${formatLitres(conflict.deliveredLitres)} pumped by ${conflict.driverName}`;
    recordStaffAction(services, transaction, {
      actor: admin,
      summary,
      reason,
      orderId,
      subjectUserId: order.userId,
    });

    const resolvedOrder = { ...order, openConflictCount: order.openConflictCount - 1 };
    switch (decision) {
      case 'accept':
        return applyCompletion(resolvedOrder, conflict, { now: services.clock.now(), canSkipStatuses: true });
      case 'charge':
        return { ...resolvedOrder, adjustments: [...order.adjustments, buildExtraFill(conflict)] };
      case 'writeOff':
        return resolvedOrder;
    }
  });
}
