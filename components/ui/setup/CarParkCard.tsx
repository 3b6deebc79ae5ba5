import type { ReactElement } from 'react';

import { Badge, Card, Icon, Row, Stack, Text } from '@/components/ui/primitives';
import type { CarParkListing } from '@/domain/model/carPark';

import type { CarParkStatus } from './carParkStatus';

interface CarParkCardProps {
  carPark: CarParkListing;
  status: CarParkStatus;
  onPress: () => void;
}

export function CarParkCard({ carPark, status, onPress }: CarParkCardProps): ReactElement {
  return (
    <Card onPress={onPress}>
      <Row>
        <Stack gap="xs" fill>
          <Text variant="bodyStrong">{carPark.name}</Text>
          {carPark.address !== '' && (
            <Text variant="small" color="muted">
              {carPark.address}
            </Text>
          )}
          <Row gap="sm" wrap>
            <Badge {...status} />
            {carPark.companyName !== null && <Badge label="Workplace" tone="info" />}
          </Row>
        </Stack>
        <Icon name="chevron-forward" size={18} color="muted" />
      </Row>
    </Card>
  );
}
