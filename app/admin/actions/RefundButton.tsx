import { useField } from 'formik';
import type { ReactElement } from 'react';

import { FormTextField } from '@/components/ui/forms';
import { Chip, Row, Stack } from '@/components/ui/primitives';
import { OPERATIONS } from '@/domain/api';
import { formatCents } from '@/domain/format';
import type { Order } from '@/domain/model/order';
import { getRefundableCents } from '@/domain/orders/amounts';
import { dollarsField } from '@/domain/schemas/dollars';

import { StaffActionButton } from './StaffActionButton';

function RefundAmountField({ order }: { order: Order }): ReactElement {
  const [, , { setValue }] = useField<string>('amountCents');
  const refundableCents = getRefundableCents(order);
  const presets = [
    { label: 'Everything', cents: refundableCents },
    { label: 'Service fee', cents: order.serviceFeeCents },
  ].filter(({ cents }) => cents > 0 && cents <= refundableCents);
  return (
    <Stack gap="sm">
      <FormTextField name="amountCents" label="Amount in dollars" inputMode="decimal" />
      <Row gap="sm" wrap>
        {presets.map(({ label, cents }) => (
          <Chip
            key={label}
            label={`${label}, ${formatCents(cents)}`}
            onPress={() => void setValue((cents / 100).toFixed(2))}
          />
        ))}
      </Row>
    </Stack>
  );
}

export function RefundButton({ order }: { order: Order }): ReactElement {
  return (
    <StaffActionButton
      label="Refund"
      operation="refundOrder"
      schema={OPERATIONS.refundOrder.input.shape({ amountCents: dollarsField(getRefundableCents(order)) })}
      initialValues={{ orderId: order.id, amountCents: '' }}
      title="How much to refund?"
      message="It goes back to the card that paid, with an adjusted invoice. This can’t be undone."
      confirmLabel="Send refund"
      successMessage="Refund recorded"
      reasonField={{ suggestions: ['Late delivery', 'Customer complaint'] }}
    >
      <RefundAmountField order={order} />
    </StaffActionButton>
  );
}
