import map from 'lodash/map';
import sum from 'lodash/sum';
import type { ReactElement } from 'react';

import { formatDeviceDateTime } from '@/components/ui/admin/formatDeviceDateTime';
import { Banner, Ledger, Row, StatTile } from '@/components/ui/primitives';
import { formatCount } from '@/domain/format';
import type { FeedStatus, RejectionCause } from '@/domain/model/price';
import { getFeedProblem } from '@/domain/prices/feedHealth';
import { REJECTION_LABELS } from '@/domain/prices/feedRecord';

export function FeedStatusPanel({ status, now }: { status: FeedStatus; now: number }): ReactElement {
  const problem = getFeedProblem(status, now);
  const rejectedCount = sum(Object.values(status.rejectedCounts));

  function formatTimestamp(timestamp: number | null): string {
    return timestamp === null ? 'None yet' : formatDeviceDateTime(timestamp, now);
  }

  return (
    <>
      {problem ? (
        <Banner tone="error" title={problem.title} message={problem.detail} />
      ) : (
        <Banner tone="success" title="The price feed is working" message="It’s polled every 30 minutes." />
      )}
      <Row wrap align="stretch">
        <StatTile
          label="Prices accepted"
          value={status.acceptedCount.toLocaleString('en-AU')}
          detail="In the last poll"
        />
        <StatTile
          label="Prices rejected"
          value={rejectedCount.toLocaleString('en-AU')}
          detail="In the last poll"
        />
      </Row>
      <Ledger
        title="Timing"
        rows={[
          { label: 'Last poll', value: formatTimestamp(status.lastAttemptAt) },
          { label: 'Last good poll', value: formatTimestamp(status.lastSuccessAt) },
          { label: 'Newest price', value: formatTimestamp(status.newestObservedAt) },
        ]}
        note="When a poll fails, quotes keep using each station’s last price until it is 24 hours old."
      />
      {rejectedCount > 0 && (
        <Ledger
          title="Why prices were rejected"
          rows={map(status.rejectedCounts, (count = 0, cause) => ({
            label: REJECTION_LABELS[cause as RejectionCause],
            value: formatCount(count, 'record'),
          }))}
        />
      )}
    </>
  );
}
