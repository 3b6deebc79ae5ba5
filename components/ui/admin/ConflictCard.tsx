import type { ReactElement, ReactNode } from 'react';

import { Ledger } from '@/components/ui/primitives';
import { formatCents, formatLitres, formatPrice } from '@/domain/format';
import type { Conflict } from '@/domain/model/job';
import { calculateFuelCents } from '@/domain/money';

const STATUS_LABELS: Record<Conflict['status'], string> = {
  open: 'Not decided',
  accepted: 'Accepted as the delivery',
  writtenOff: 'Written off',
  charged: 'Charged as an extra fill',
};

interface ConflictCardProps {
  conflict: Conflict;
  timeLabel: string;
  children: ReactNode;
}

export function ConflictCard({ conflict, timeLabel, children }: ConflictCardProps): ReactElement {
  const { deliveredLitres, price, status } = conflict;
  return (
    <Ledger
      rows={[
        { label: 'Driver', value: conflict.driverName },
        { label: 'Completed', value: timeLabel },
        {
          label: 'Fuel',
          detail: `${formatLitres(deliveredLitres)} × ${formatPrice(price.centsPerLitre)}`,
          value: formatCents(calculateFuelCents(deliveredLitres, price.centsPerLitre)),
        },
        { label: 'Meter reading', value: String(conflict.meterReading) },
        { label: 'Decision', value: STATUS_LABELS[status], color: status === 'open' ? 'warning' : 'default' },
      ]}
      note={`The driver was told: “${conflict.message}”`}
    >
      {children}
    </Ledger>
  );
}
