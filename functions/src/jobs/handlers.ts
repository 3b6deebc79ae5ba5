import type { OperationInput } from '@/domain/api';
import type { jobOperations } from '@/domain/api/jobs';
import type { Order, OrderStatus } from '@/domain/model/order';
import type { User } from '@/domain/model/user';
import { FAILURE_LABELS, PRESET_FAILURE_REASONS } from '@/domain/orders/status';
import { Refusal } from '@/domain/refusal';

import { recordStaffAction, type StaffAction } from '../core/auditLog';
import type { Handlers } from '../core/handler';
import type { Services } from '../core/services';
import { transitionOrder } from '../orders/transition';
import { updateOrder } from '../orders/updateOrder';
import { completeJob } from './completeJob';
import { describeWithdrawal, isActionApplied, requireFirstAssignment } from './jobAccess';
import { uploadJobPhoto } from './uploadJobPhoto';

interface JobTransition {
  status: OrderStatus;
  failure?: Pick<Order, 'failureType' | 'failReason'>;
  audit?: Pick<StaffAction, 'summary' | 'reason'>;
}

async function transitionJob(
  services: Services,
  input: OperationInput<'startJob'>,
  driver: User,
  transition: JobTransition,
): Promise<void> {
  const { orderId, actionId, occurredAt } = input;
  const { status, failure, audit } = transition;
  await updateOrder(services, orderId, ({ order, transaction }) => {
    requireFirstAssignment(order, driver.id);
    if (isActionApplied(order, { actionId, driverId: driver.id, status })) return order;
    const withdrawalMessage = describeWithdrawal(order, driver.id);
    if (withdrawalMessage) throw new Refusal('invalidState', withdrawalMessage);
    if (audit)
      recordStaffAction(services, transaction, {
        ...audit,
        actor: driver,
        orderId,
        subjectUserId: order.userId,
      });
    return transitionOrder({ ...order, ...failure }, { status, at: occurredAt, actionId });
  });
}

export const jobHandlers: Handlers<keyof typeof jobOperations> = {
  startJob: (services, input, driver) => transitionJob(services, input, driver, { status: 'en_route' }),
  arriveAtJob: (services, input, driver) => transitionJob(services, input, driver, { status: 'arrived' }),
  completeJob,
  uploadJobPhoto,

  failJob: (services, { failureType, reason, ...action }, driver) => {
    const label = FAILURE_LABELS[failureType];
    return transitionJob(services, action, driver, {
      status: 'failed',
      failure: {
        failureType,
        failReason: PRESET_FAILURE_REASONS[failureType].includes(reason) ? reason : label,
      },
      audit: { summary: `Marked “${label}”`, reason },
    });
  },

  cancelJob: (services, { reason, ...action }, driver) =>
    transitionJob(services, action, driver, {
      status: 'cancelled',
      failure: { failureType: null, failReason: 'Sorry, your driver couldn’t make this delivery' },
      audit: { summary: 'Cancelled the order', reason },
    }),
};
