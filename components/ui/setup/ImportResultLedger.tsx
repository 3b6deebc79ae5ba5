import type { ReactElement } from 'react';

import { Ledger } from '@/components/ui/primitives';
import type { ImportCounts } from '@/domain/api/carParks';
import { formatCount } from '@/domain/format';

interface ImportResultLedgerProps {
  counts: ImportCounts;
  /** The rows that the preview had already excluded. */
  errorCount: number;
}

export function ImportResultLedger({ counts, errorCount }: ImportResultLedgerProps): ReactElement {
  return (
    <Ledger
      title="Result"
      rows={[
        { label: 'Added', value: formatCount(counts.addedCount, 'car park') },
        { label: 'Updated', value: formatCount(counts.updatedCount, 'car park') },
        { label: 'Already up to date', value: formatCount(counts.unchangedCount, 'car park') },
        { label: 'Skipped', value: formatCount(counts.outsideCount + errorCount, 'row') },
      ]}
    />
  );
}
