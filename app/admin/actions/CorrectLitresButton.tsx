import { useField } from 'formik';
import type { ReactElement } from 'react';

import { PumpedLitresField } from '@/components/ui/orders/PumpedLitresField';
import { deliveredLitresField } from '@/domain/api/jobs';
import { formatCents, formatLitres } from '@/domain/format';
import type { Order } from '@/domain/model/order';
import { calculateFuelCents } from '@/domain/money';

import { StaffActionButton } from './StaffActionButton';

function describeCorrection({ deliveryPrice, fuelCents }: Order, litresText: string): string | undefined {
  if (!deliveryPrice || fuelCents === null || !deliveredLitresField.isValidSync(litresText)) return undefined;
  const correctedCents = calculateFuelCents(
    deliveredLitresField.cast(litresText),
    deliveryPrice.centsPerLitre,
  );
  return `The fuel will cost ${formatCents(correctedCents)} instead of ${formatCents(fuelCents)}.`;
}

function CorrectedLitresField({ order }: { order: Order }): ReactElement {
  const [{ value }] = useField<string>('deliveredLitres');
  return <PumpedLitresField hint={describeCorrection(order, value)} />;
}

export function CorrectLitresButton({ order }: { order: Order }): ReactElement {
  return (
    <StaffActionButton
      label="Correct litres"
      operation="correctLitres"
      initialValues={{ orderId: order.id, deliveredLitres: '' }}
      title="How much was pumped?"
      message={`${formatLitres(order.deliveredLitres ?? 0)} is on record. The difference is charged or refunded, with an adjusted invoice.`}
      confirmLabel="Save correction"
      successMessage="Litres corrected"
      reasonField={{ suggestions: ['Driver mistyped', 'Checked against the meter'] }}
    >
      <CorrectedLitresField order={order} />
    </StaffActionButton>
  );
}
