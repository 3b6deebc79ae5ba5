import type { ReactElement } from 'react';

import type { RosterEntry } from '@/domain/dispatch/roster';
import { formatLitres } from '@/domain/format';
import { FUEL_GRADE_LABELS, FUEL_GRADES } from '@/domain/model/fuel';

import { CallButton } from '../admin/ContactButtons';
import { Avatar, Card, Decoration, Divider, Icon, Row, Stack, Text, Touchable } from '../primitives';
import { DriverSummary } from './DriverSummary';
import { RouteTimeline } from './RouteTimeline';

interface DriverCardProps {
  driver: RosterEntry;
  now: number;
  /** Shown above the timeline while the card is expanded. */
  map: ReactElement;
  isExpanded: boolean;
  onToggle: () => void;
}

export function DriverCard({ driver, now, map, isExpanded, onToggle }: DriverCardProps): ReactElement {
  const litres = driver.route?.litresOnBoard;
  return (
    <Card accessibilityLabel={driver.name}>
      <Touchable aria-expanded={isExpanded} onPress={onToggle}>
        <Row>
          <Decoration>
            <Avatar name={driver.name} />
          </Decoration>
          <Stack gap="none" fill>
            <Text variant="bodyStrong">{driver.name}</Text>
            <DriverSummary driver={driver} now={now} />
          </Stack>
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} color="muted" />
        </Row>
      </Touchable>
      {isExpanded && (
        <>
          {driver.route?.visits.length ? map : <Divider />}
          <RouteTimeline route={driver.route} />
          {litres && (
            <Text variant="small" color="muted">
              On board:{' '}
              {FUEL_GRADES.map((grade) => `${formatLitres(litres[grade])} ${FUEL_GRADE_LABELS[grade]}`).join(
                ', ',
              )}
            </Text>
          )}
          {driver.mobile ? <CallButton mobile={driver.mobile} label="Call driver" /> : null}
        </>
      )}
    </Card>
  );
}
