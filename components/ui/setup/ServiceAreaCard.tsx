import type { ReactElement } from 'react';

import { Badge, Card, Decoration, Icon, IconTile, Row, Stack, Text } from '@/components/ui/primitives';
import { formatCount } from '@/domain/format';
import type { ServiceArea } from '@/domain/model/serviceArea';
import { formatHourRange } from '@/domain/openingHours';

interface ServiceAreaCardProps {
  area: ServiceArea;
  onPress: () => void;
}

export function ServiceAreaCard({ area, onPress }: ServiceAreaCardProps): ReactElement {
  return (
    <Card onPress={onPress}>
      <Row>
        <Decoration>
          <IconTile icon="map-outline" tone={area.active ? 'primary' : 'neutral'} />
        </Decoration>
        <Stack gap="none" fill>
          <Row gap="sm" wrap>
            <Text variant="bodyStrong">{area.city}</Text>
            <Badge label={area.active ? 'Open' : 'Not open'} tone={area.active ? 'success' : 'neutral'} />
          </Row>
          <Text variant="small" color="muted">
            {formatHourRange(area.openingHour, area.closingHour)} · {formatCount(area.jobsPerWindow, 'job')} a
            window
          </Text>
        </Stack>
        <Icon name="chevron-forward" size={18} color="muted" />
      </Row>
    </Card>
  );
}
