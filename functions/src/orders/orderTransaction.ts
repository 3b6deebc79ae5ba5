import type { Firestore, Transaction } from 'firebase-admin/firestore';
import isEqual from 'lodash/isEqual';

import type { Order } from '@/domain/model/order';
import type { PaymentAttempt } from '@/domain/model/paymentAttempt';
import type { PushMessage, User } from '@/domain/model/user';
import { getBalanceCents } from '@/domain/orders/amounts';
import { isOpenStatus } from '@/domain/orders/status';
import { Refusal } from '@/domain/refusal';

import { readBusinessSettings } from '../core/businessSettings';
import { getReference, readDocument, readDocuments } from '../core/firestore';
import type { Services } from '../core/services';
import { clearDispatchAttention } from '../dispatch/dispatchAttention';
import { issueInvoice } from '../invoices/issueInvoice';
import { writeJob } from '../jobs/writeJob';
import { sendPush, writeNotification } from '../notifications/notify';
import { planPayment } from '../payments/planPayment';
import { recordTotalsChange } from '../reports/dailyTotals';
import { recordSpendingChange } from '../reports/monthlySpending';
import { removeBooking } from '../serviceAreas/bookings';
import { updateOrderAttention } from './orderAttention';
import type { OrderChange } from './orderChange';
import { describeOrderChange } from './orderMessages';
import { releaseCarAndCredit } from './reservation';

export const ORDER_NOT_FOUND_MESSAGE = 'We couldn’t find that order.';

export interface OrderContext {
  order: Order;
  /** Null once the account is deleted. */
  customer: User | null;
  transaction: Transaction;
}

/** Returns the changed order, or `context.order` itself for no change. It may run more than once. */
export type OrderMutation = (context: OrderContext) => Order | Promise<Order>;

interface OrderKey {
  orderId: string;
  /** The order's owner. If the caller knows it, both documents are read in one round trip. */
  userId?: string;
}

interface CommitResult {
  order: Order;
  customer: User | null;
  /** Stored as pending, but not yet sent to the provider. */
  newAttempt: PaymentAttempt | null;
  message: PushMessage | null;
}

function getInvoicedFigures({ deliveredLitres, adjustments, payment }: Order): unknown[] {
  return [deliveredLitres, adjustments, payment.waivedCents, payment.awaitingApprovalCents];
}

function isOrderSettled(order: Order): boolean {
  return (
    !isOpenStatus(order.status) &&
    order.payment.pendingAttemptId === null &&
    order.payment.awaitingApprovalCents === 0 &&
    order.openConflictCount === 0 &&
    getBalanceCents(order) === 0
  );
}

async function writeDerivedDocuments(
  services: Services,
  transaction: Transaction,
  change: OrderChange,
): Promise<void> {
  const { before, after, customer } = change;
  if (isOpenStatus(before.status) && !isOpenStatus(after.status)) {
    releaseCarAndCredit(services, transaction, after);
    removeBooking(services, transaction, after);
  }
  if (after.invoiceRevision > before.invoiceRevision) {
    issueInvoice(services, transaction, {
      order: after,
      customer,
      settings: await readBusinessSettings(services.db),
    });
  }
  const owingDeltaCents = after.payment.owingCents - before.payment.owingCents;
  if (customer && owingDeltaCents !== 0) {
    transaction.update(getReference(services.db, 'users', customer.id), {
      owingCents: customer.owingCents + owingDeltaCents,
    });
  }
  await writeJob(services, transaction, change);
  updateOrderAttention(services, transaction, change);
  clearDispatchAttention(services, transaction, change);
  recordTotalsChange(services, transaction, change);
  recordSpendingChange(services, transaction, change);
}

async function writeOrder(
  services: Services,
  context: OrderContext,
  changedOrder: Order,
): Promise<CommitResult> {
  const { order: before, customer, transaction } = context;
  const { order, attempt } = planPayment(changedOrder, customer, services.clock.now());
  const needsInvoice = !isEqual(getInvoicedFigures(before), getInvoicedFigures(order));
  const after = {
    ...order,
    isSettled: isOrderSettled(order),
    invoiceRevision: order.invoiceRevision + (needsInvoice ? 1 : 0),
  };

  transaction.set(getReference(services.db, 'orders', after.id), after);
  if (attempt) transaction.create(getReference(services.db, 'paymentAttempts', attempt.id), attempt);
  await writeDerivedDocuments(services, transaction, { before, after, customer });
  const message = describeOrderChange(before, after);
  if (customer && message) writeNotification(services, transaction, customer, message);
  return { order: after, customer, newAttempt: attempt, message };
}

async function readOrderAndCustomer(
  db: Firestore,
  transaction: Transaction,
  { orderId, userId }: OrderKey,
): Promise<[Order | null, User | null]> {
  const orderReference = getReference(db, 'orders', orderId);
  if (userId) return readDocuments(transaction, [orderReference, getReference(db, 'users', userId)]);
  const order = await readDocument(orderReference, transaction);
  return [order, order && (await readDocument(getReference(db, 'users', order.userId), transaction))];
}

/**
 * Applies `mutate` and, in the same transaction, everything that follows from it: the next payment attempt,
 * car lock, fee credit, booking, driver's job, invoice, attention items, totals and notification.
 */
export async function runOrderTransaction(
  services: Services,
  key: OrderKey,
  mutate: OrderMutation,
): Promise<CommitResult> {
  const { db } = services;
  const result = await db.runTransaction(async (transaction): Promise<CommitResult> => {
    const [order, customer] = await readOrderAndCustomer(db, transaction, key);
    if (!order) throw new Refusal('notFound', ORDER_NOT_FOUND_MESSAGE);
    const context = { order, customer, transaction };
    const changedOrder = await mutate(context);
    if (changedOrder === order) return { order, customer, newAttempt: null, message: null };
    return writeOrder(services, context, changedOrder);
  });
  if (result.customer && result.message) await sendPush(services, result.customer, result.message);
  return result;
}
