import type { OperationInput } from '@/domain/api';
import type { CompletionResult } from '@/domain/api/jobs';
import { formatLitres } from '@/domain/format';
import type { Completion, Conflict } from '@/domain/model/job';
import type { Order } from '@/domain/model/order';
import type { User } from '@/domain/model/user';
import { calculateDeliveryPrice } from '@/domain/prices/priceCap';

import { raiseAttention } from '../core/attention';
import { getReference, readDocument } from '../core/firestore';
import type { Services } from '../core/services';
import { applyCompletion } from '../orders/billing';
import { buildOrderAttention } from '../orders/orderAttention';
import type { OrderContext } from '../orders/orderTransaction';
import { updateOrder } from '../orders/updateOrder';
import { readLocalPrices } from '../prices/localPrices';
import { clampActionTime, describeWithdrawal, getCompletionId, isActionApplied } from './jobAccess';

type CompleteJobInput = OperationInput<'completeJob'>;

async function buildCompletion(
  { db, clock }: Services,
  order: Order,
  input: CompleteJobInput,
  driver: User,
): Promise<Completion> {
  const { actionId, occurredAt, deliveredLitres, meterReading, hasPhoto } = input;
  const pricedAt = clampActionTime(order, { at: occurredAt, driverId: driver.id }, clock.now());
  const localPrices = await readLocalPrices(db, order.carPark, order.car.fuelGrade, pricedAt);
  return {
    actionId,
    driverId: driver.id,
    driverName: driver.name,
    occurredAt,
    deliveredLitres,
    meterReading,
    hasPhoto,
    photoUrl: null,
    price: calculateDeliveryPrice(localPrices, order.quotedPrice.centsPerLitre, pricedAt),
  };
}

function storeConflict(
  services: Services,
  { order, transaction }: OrderContext,
  completion: Completion,
): Order {
  const conflict: Conflict = {
    ...completion,
    id: getCompletionId({ orderId: order.id, actionId: completion.actionId }),
    orderId: order.id,
    message: describeWithdrawal(order, completion.driverId) ?? 'This job wasn’t marked as arrived.',
    status: 'open',
    createdAt: services.clock.now(),
  };
  transaction.create(getReference(services.db, 'conflicts', conflict.id), conflict);
  const detail = `${conflict.driverName} pumped ${formatLitres(conflict.deliveredLitres)}. ${conflict.message}`;
  raiseAttention(services, transaction, {
    ...buildOrderAttention(order, 'conflict', detail),
    subjectId: conflict.id,
  });
  return { ...order, openConflictCount: order.openConflictCount + 1 };
}

/** A completion from a driver who ever held the job is either applied or stored as a conflict. */
export async function completeJob(
  services: Services,
  input: CompleteJobInput,
  driver: User,
): Promise<CompletionResult> {
  const conflictReference = getReference(services.db, 'conflicts', getCompletionId(input));
  const action = { actionId: input.actionId, driverId: driver.id, status: 'delivered' } as const;

  const committedOrder = await updateOrder(services, input.orderId, async (context) => {
    const { order, transaction } = context;
    if (isActionApplied(order, action)) return order;
    const [completion, existingConflict] = await Promise.all([
      buildCompletion(services, order, input, driver),
      readDocument(conflictReference, transaction),
    ]);
    if (existingConflict) return order;
    if (order.driverId !== driver.id || order.status !== 'arrived')
      return storeConflict(services, context, completion);
    return applyCompletion(order, completion, { now: services.clock.now(), canSkipStatuses: false });
  });

  const conflict = isActionApplied(committedOrder, action) ? null : await readDocument(conflictReference);
  return conflict ? { outcome: 'conflict', message: conflict.message } : { outcome: 'applied' };
}
