import sumBy from 'lodash/sumBy';
import type { ReactElement } from 'react';

import type { PlanPreview } from '@/domain/api/dispatch';
import { formatCount } from '@/domain/format';

import { Banner, Row, Stack, StatTile } from '../primitives';

export function PlanSummary({ preview }: { preview: PlanPreview }): ReactElement {
  const routes = preview.routes.filter((route) => route.orderIds.length > 0);
  return (
    <Stack>
      <Row wrap align="stretch">
        <StatTile
          label="Planned"
          value={formatCount(
            sumBy(routes, (route) => route.orderIds.length),
            'fill',
          )}
          detail={`by ${formatCount(routes.length, 'driver')}`}
        />
        <StatTile
          label="Travel"
          value={formatCount(preview.travelMinutes, 'min', 'min')}
          detail="ending at the depot"
        />
      </Row>
      {preview.unplanned.map(({ reason, orderCount }) => (
        <Banner
          key={reason}
          tone="warning"
          title={`${formatCount(orderCount, 'order')} can’t be planned`}
          message={reason}
        />
      ))}
    </Stack>
  );
}
