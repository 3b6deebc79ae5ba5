import type { Transaction } from 'firebase-admin/firestore';

import { formatCents, formatLitres } from '@/domain/format';
import type { AttentionKind } from '@/domain/model/admin';
import type { Order, OrderFlag } from '@/domain/model/order';
import { getLimitLitres } from '@/domain/orders/amounts';

import { clearAttention, raiseAttention, type AttentionContent } from '../core/attention';
import type { Services } from '../core/services';
import type { OrderChange } from './orderChange';

const FLAG_DETAILS: Record<OrderFlag, string> = {
  noPhoto: 'The fill was completed without a photo of the fuel cap.',
  zeroLitres: 'The fill was completed with no fuel pumped.',
  clockSkew: 'The driver’s phone had the wrong time, so the fill was priced at the nearest possible time.',
  overdue: 'The window has ended. The completion may still be waiting on the driver’s phone.',
};

export function buildOrderAttention(order: Order, kind: AttentionKind, detail: string): AttentionContent {
  const title = `${order.car.plate || order.reference} · ${order.carPark.name}`;
  return { kind, subjectId: order.id, orderId: order.id, userId: order.userId, title, detail };
}

function listOrderAttention(order: Order): AttentionContent[] {
  const { owingCents, awaitingApprovalCents, failedRefundCents, cardLabel } = order.payment;
  const items = order.flags.map((flag) => buildOrderAttention(order, flag, FLAG_DETAILS[flag]));
  if (owingCents > 0) {
    items.push(
      buildOrderAttention(
        order,
        'owing',
        `${formatCents(owingCents)} couldn’t be collected from ${cardLabel}.`,
      ),
    );
  }
  if (awaitingApprovalCents > 0) {
    const litres = `${formatLitres(order.deliveredLitres ?? 0)} against a limit of ${formatLitres(getLimitLitres(order))}`;
    items.push(
      buildOrderAttention(
        order,
        'excessLitres',
        `${litres}. ${formatCents(awaitingApprovalCents)} is waiting for approval.`,
      ),
    );
  }
  if (failedRefundCents > 0) {
    items.push(
      buildOrderAttention(
        order,
        'refundFailed',
        `A refund of ${formatCents(failedRefundCents)} was declined.`,
      ),
    );
  }
  if (order.problem && order.problem.resolution === null) {
    items.push(buildOrderAttention(order, 'problemReport', order.problem.description));
  }
  return items;
}

/** An order's attention items are derived from its state, so none outlives its cause. */
export function updateOrderAttention(
  services: Services,
  transaction: Transaction,
  { before, after }: OrderChange,
): void {
  const previousItems = listOrderAttention(before);
  const currentItems = listOrderAttention(after);
  for (const item of previousItems) {
    if (!currentItems.some(({ kind }) => kind === item.kind)) clearAttention(services, transaction, item);
  }
  for (const item of currentItems) {
    const isUnchanged = previousItems.some(
      ({ kind, detail }) => kind === item.kind && detail === item.detail,
    );
    if (!isUnchanged) raiseAttention(services, transaction, item);
  }
}
