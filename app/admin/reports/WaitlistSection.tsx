import type { ReactElement } from 'react';

import { RecordSection } from '@/components/ui/admin/RecordSection';
import { Card, LedgerRow, ProgressBar, Stack } from '@/components/ui/primitives';
import { formatCount } from '@/domain/format';
import { useWaitlistCounts } from '@/hooks/useReports';

export function WaitlistSection(): ReactElement {
  const countsQuery = useWaitlistCounts();
  const largestCount = countsQuery.data?.[0]?.entryCount ?? 1;
  return (
    <RecordSection title="Waitlist by city" query={countsQuery} emptyMessage="Nobody is waiting.">
      {(counts) => (
        <Card gap="lg" accessibilityLabel="Waitlist">
          {counts.map(({ city, entryCount }) => (
            <Stack key={city} gap="xs">
              <LedgerRow label={city} value={formatCount(entryCount, 'person', 'people')} />
              <ProgressBar
                label={`${city} against the longest waitlist`}
                fraction={entryCount / largestCount}
              />
            </Stack>
          ))}
        </Card>
      )}
    </RecordSection>
  );
}
