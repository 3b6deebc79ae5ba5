import type { Transaction } from 'firebase-admin/firestore';

import { renderInvoiceHtml } from '@/domain/invoices/renderInvoiceHtml';
import { renderInvoiceText } from '@/domain/invoices/renderInvoiceText';
import type { BusinessSettings } from '@/domain/model/admin';
import { getInvoiceId, type Invoice } from '@/domain/model/invoice';
import type { Order } from '@/domain/model/order';
import type { User } from '@/domain/model/user';
import { calculateGstCents } from '@/domain/money';
import { getPayableCents } from '@/domain/orders/amounts';

import { getReference } from '../core/firestore';
import type { Services } from '../core/services';
import { getUtcOffsetMinutes } from '../core/timeZone';
import { queueMail } from '../mail/mailQueue';

interface InvoiceSource {
  order: Order;
  /** Null once the account is deleted. */
  customer: User | null;
  settings: BusinessSettings;
}

function formatInvoiceNumber(orderReference: string, revision: number): string {
  return revision === 1 ? `INV-${orderReference}` : `INV-${orderReference}-${revision}`;
}

function getDelivery(order: Order): Invoice['delivery'] {
  const { deliveredLitres: litres, deliveryPrice: price, fuelCents, serviceFeeCents, feeFromCredit } = order;
  if (litres === null || price === null || fuelCents === null) return null;
  return { litres, price, fuelCents, serviceFeeCents, feeFromCredit };
}

function buildInvoice({ order, customer, settings }: InvoiceSource, now: number): Invoice {
  const revision = order.invoiceRevision;
  const isFirstRevision = revision === 1;
  const issuedAt = isFirstRevision && order.deliveryPrice ? order.deliveryPrice.computedAt : now;
  const totalCents = getPayableCents(order);
  return {
    id: getInvoiceId(order.id, revision),
    number: formatInvoiceNumber(order.reference, revision),
    revision,
    replacesNumber: isFirstRevision ? null : formatInvoiceNumber(order.reference, revision - 1),
    orderId: order.id,
    userId: order.userId,
    sellerName: settings.sellerName,
    sellerAbn: settings.sellerAbn,
    customerName: customer?.name ?? '',
    plate: customer ? order.car.plate : '',
    carParkName: order.carPark.name,
    fuelGrade: order.car.fuelGrade,
    delivery: getDelivery(order),
    adjustments: order.adjustments,
    waivedCents: order.payment.waivedCents,
    awaitingApprovalCents: order.payment.awaitingApprovalCents,
    totalCents,
    gstCents: calculateGstCents(totalCents),
    issuedAt,
    utcOffsetMinutes: getUtcOffsetMinutes(order.timezone, issuedAt),
  };
}

/** Stores revision `order.invoiceRevision` and queues its email. Makes no reads in `transaction`. */
export function issueInvoice(services: Services, transaction: Transaction, source: InvoiceSource): void {
  const invoice = buildInvoice(source, services.clock.now());
  transaction.create(getReference(services.db, 'invoices', invoice.id), invoice);
  if (!source.customer) return;
  queueMail(services, transaction, source.customer.id, {
    subject: `Your ${invoice.replacesNumber ? 'adjusted ' : ''}Brimful tax invoice ${invoice.number}`,
    text: renderInvoiceText(invoice),
    html: renderInvoiceHtml(invoice),
  });
}
