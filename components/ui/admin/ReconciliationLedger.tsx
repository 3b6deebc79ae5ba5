import sumBy from 'lodash/sumBy';
import type { ReactElement, ReactNode } from 'react';

import { Ledger } from '@/components/ui/primitives';
import { formatCents } from '@/domain/format';
import type { OrderTotals } from '@/domain/model/report';

/** The rows add up to the billed total. */
export function ReconciliationLedger({
  totals,
  children,
}: {
  totals: OrderTotals[];
  children: ReactNode;
}): ReactElement {
  return (
    <Ledger
      title="Reconciliation"
      rows={[
        { label: 'Captured', value: formatCents(sumBy(totals, 'capturedCents')) },
        { label: 'Refunded', value: formatCents(-sumBy(totals, 'refundedCents')) },
        { label: 'Owing', value: formatCents(sumBy(totals, 'owingCents')) },
        { label: 'Waived', value: formatCents(sumBy(totals, 'waivedCents')) },
        { label: 'Awaiting approval', value: formatCents(sumBy(totals, 'awaitingApprovalCents')) },
        { label: 'In progress', value: formatCents(sumBy(totals, 'inProgressCents')) },
      ]}
      total={{ label: 'Billed', value: formatCents(sumBy(totals, 'billedCents')) }}
    >
      {children}
    </Ledger>
  );
}
