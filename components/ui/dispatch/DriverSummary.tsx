import type { ReactElement } from 'react';

import { describeLastContact, describeLoad, type RosterEntry } from '@/domain/dispatch/roster';
import { formatTime } from '@/domain/time';

import { Badge, Row, Stack, Text } from '../primitives';

function AvailabilityBadge({ driver }: { driver: RosterEntry }): ReactElement {
  const shift = driver.status?.shift;
  if (!shift || driver.availability === 'offShift') return <Badge label="Off shift" />;
  if (driver.availability === 'unreachable') return <Badge label="Out of contact" tone="warning" />;
  return <Badge label={`On until ${formatTime(shift.endsAt, shift.utcOffsetMinutes)}`} tone="success" />;
}

/** A driver's load, shift and last contact. */
export function DriverSummary({ driver, now }: { driver: RosterEntry; now: number }): ReactElement {
  return (
    <Stack gap="xs">
      <Text variant="small" color="muted">
        {describeLoad(driver.route)}
      </Text>
      <Row gap="sm" wrap>
        <AvailabilityBadge driver={driver} />
        <Text variant="caption" color="muted">
          {describeLastContact(driver.status, now)}
        </Text>
      </Row>
    </Stack>
  );
}
