import { formatCents, formatLitres, formatPrice } from '@/domain/format';
import { FUEL_GRADE_LABELS, type FuelGrade } from '@/domain/model/fuel';
import type { Order } from '@/domain/model/order';
import { calculateFuelCents } from '@/domain/money';

import type { LedgerEntry } from '../primitives';

export function createFuelEntry(grade: FuelGrade, litres: number, centsPerLitre: number): LedgerEntry {
  return {
    label: FUEL_GRADE_LABELS[grade],
    detail: `${formatLitres(litres)} × ${formatPrice(centsPerLitre)}`,
    value: formatCents(calculateFuelCents(litres, centsPerLitre)),
  };
}

export function createFeeEntry(fee: Pick<Order, 'serviceFeeCents' | 'feeFromCredit'>): LedgerEntry {
  return fee.feeFromCredit
    ? { label: 'Service fee', value: '$0 from credit', color: 'credit' }
    : { label: 'Service fee', value: formatCents(fee.serviceFeeCents) };
}
