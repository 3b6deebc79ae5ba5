import { formatCents, formatLitres } from '@/domain/format';
import type { Order } from '@/domain/model/order';
import type { PushMessage } from '@/domain/model/user';
import { getPayableCents } from '@/domain/orders/amounts';

type MessageText = Pick<PushMessage, 'title' | 'body'>;

function describeNoCharge(order: Order): string {
  const reason = (order.failReason ?? '').replace(/[.!]$/, '');
  return `${reason}. You won’t be charged${order.feeFromCredit ? ', and your fee credit is back' : ''}.`;
}

function describeStatus(order: Order): MessageText | null {
  const driverName = order.driverFirstName || 'Your driver';
  const { plate } = order.car;
  switch (order.status) {
    case 'scheduled':
      return null;
    case 'assigned':
      return { title: 'Driver assigned', body: `${driverName} will fill ${plate}, ${order.windowLabel}.` };
    case 'en_route':
      return {
        title: `${driverName} is on the way`,
        body: `Please check that the fuel flap on ${plate} is unlocked.`,
      };
    case 'arrived':
      return { title: `${driverName} has arrived`, body: `We’re at ${order.carPark.name} to fill ${plate}.` };
    case 'delivered':
      return {
        title: order.deliveredLitres === 0 ? 'No fuel was needed' : 'Your fuel is in',
        body: `${formatLitres(order.deliveredLitres ?? 0)} into ${plate}, for ${formatCents(getPayableCents(order))}.`,
      };
    case 'failed':
      return { title: `We couldn’t fill ${plate}`, body: describeNoCharge(order) };
    case 'cancelled':
      return { title: `Your fill for ${plate} is cancelled`, body: describeNoCharge(order) };
  }
}

function describeChange(before: Order, after: Order): MessageText | null {
  if (after.timeline.length > before.timeline.length) return describeStatus(after);
  if (after.payment.owingCents > before.payment.owingCents) {
    const amount = formatCents(after.payment.owingCents);
    return {
      title: 'Your payment didn’t go through',
      body: `${amount} is owing. Update your card to order again.`,
    };
  }
  if (after.invoiceRevision > before.invoiceRevision) {
    const amount = formatCents(getPayableCents(after));
    return { title: 'Your order was adjusted', body: `Order ${after.reference} now comes to ${amount}.` };
  }
  if (after.problem?.resolution && !before.problem?.resolution) {
    return { title: 'We’ve replied to your report', body: after.problem.resolution };
  }
  return null;
}

/** The notification that the customer gets for a change, if it is worth one. */
export function describeOrderChange(before: Order, after: Order): PushMessage | null {
  const text = describeChange(before, after);
  return text && { ...text, orderId: after.id };
}
