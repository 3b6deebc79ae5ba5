import type { ReactElement, ReactNode } from 'react';

import { formatCents } from '@/domain/format';
import type { Order } from '@/domain/model/order';
import { getEstimatedLitres, getPayableCents } from '@/domain/orders/amounts';
import { describePayment } from '@/domain/orders/paymentSummary';
import { isOpenStatus } from '@/domain/orders/status';

import { Ledger, type LedgerEntry } from '../primitives';
import { createFeeEntry, createFuelEntry } from './ledgerEntries';

function listChargeEntries(order: Order): LedgerEntry[] {
  const { car, deliveredLitres, deliveryPrice, adjustments, payment } = order;
  const entries: LedgerEntry[] = [];
  if (deliveredLitres !== null && deliveryPrice) {
    entries.push(
      createFuelEntry(car.fuelGrade, deliveredLitres, deliveryPrice.centsPerLitre),
      createFeeEntry(order),
    );
  }
  for (const { description, amountCents } of adjustments) {
    entries.push({ label: description, value: formatCents(amountCents) });
  }
  if (payment.waivedCents > 0) entries.push({ label: 'Waived', value: formatCents(-payment.waivedCents) });
  return entries;
}

/** The estimate of an open order, or the charges of a final one. */
export function OrderReceipt({ order, children }: { order: Order; children?: ReactNode }): ReactElement {
  const note = describePayment(order);
  if (isOpenStatus(order.status)) {
    const fuelEntry = createFuelEntry(
      order.car.fuelGrade,
      getEstimatedLitres(order),
      order.quotedPrice.centsPerLitre,
    );
    return (
      <Ledger
        title="Estimate"
        rows={[fuelEntry, createFeeEntry(order)]}
        total={{ label: 'On hold', value: formatCents(order.preauthCents) }}
        note={note}
      >
        {children}
      </Ledger>
    );
  }
  return (
    <Ledger
      title="Receipt"
      rows={listChargeEntries(order)}
      total={{ label: 'Total', value: formatCents(getPayableCents(order)) }}
      note={note}
    >
      {children}
    </Ledger>
  );
}
