import type { ReactElement } from 'react';

import { GradeTag, NumberPlate } from '@/components/ui/orders';
import { Card, Decoration, Icon, IconTile, Row, Stack, Text } from '@/components/ui/primitives';
import { formatCarName } from '@/domain/format';
import type { CarDetails } from '@/domain/model/car';

export function CarCard({ car, onPress }: { car: CarDetails; onPress: () => void }): ReactElement {
  return (
    <Card onPress={onPress}>
      <Row>
        <Decoration>
          <IconTile icon="car-sport-outline" size={48} />
        </Decoration>
        <Stack gap="xs" fill>
          <Text variant="bodyStrong">{formatCarName(car)}</Text>
          <Row gap="sm" wrap>
            <NumberPlate plate={car.plate} />
            <GradeTag grade={car.fuelGrade} />
          </Row>
        </Stack>
        <Icon name="chevron-forward" size={18} color="muted" />
      </Row>
    </Card>
  );
}
