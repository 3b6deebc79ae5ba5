import type { ReactElement } from 'react';

import { formatCents, formatLitres } from '@/domain/format';
import type { Order } from '@/domain/model/order';
import { calculateFuelCents } from '@/domain/money';
import { isOpenStatus } from '@/domain/orders/status';
import { useAdminDocument } from '@/hooks/useAdminRecords';

import { StaffActionButton } from './StaffActionButton';

export function ConflictButtons({
  order,
  conflictId,
}: {
  order: Order;
  conflictId: string;
}): ReactElement | null {
  const { data: conflict } = useAdminDocument('conflicts', conflictId);
  if (!conflict) return null;

  const litres = formatLitres(conflict.deliveredLitres);
  const fuelCost = formatCents(calculateFuelCents(conflict.deliveredLitres, conflict.price.centsPerLitre));
  const reasonField = { suggestions: ['Confirmed with the driver', 'Customer agreed'] };
  return (
    <>
      {isOpenStatus(order.status) ? (
        <StaffActionButton
          key="accept"
          label="Accept"
          variant="secondary"
          operation="resolveConflict"
          initialValues={{ conflictId, decision: 'accept' }}
          title={`Accept ${litres} as the delivery?`}
          message={`The order becomes delivered by ${conflict.driverName}, and the customer is charged as usual.`}
          confirmLabel="Accept delivery"
          successMessage="Delivery accepted"
          reasonField={reasonField}
        />
      ) : (
        <StaffActionButton
          key="charge"
          label="Charge"
          operation="resolveConflict"
          initialValues={{ conflictId, decision: 'charge' }}
          title={`Charge for ${litres}?`}
          message="The fuel is invoiced as an extra fill. The order’s status stays as it is."
          confirmLabel={`Charge ${fuelCost}`}
          successMessage="Extra fill invoiced"
          reasonField={reasonField}
        />
      )}
      <StaffActionButton
        label="Write off"
        operation="resolveConflict"
        initialValues={{ conflictId, decision: 'writeOff' }}
        title={`Write off ${litres}?`}
        message="The customer isn’t charged for this fuel. This can’t be undone."
        confirmLabel={`Write off ${fuelCost}`}
        successMessage="Fuel written off"
        isDestructive
        reasonField={{ suggestions: ['Our mistake', 'Entered on the wrong job'] }}
      />
    </>
  );
}
