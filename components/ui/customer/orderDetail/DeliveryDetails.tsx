import type { ReactElement } from 'react';

import { Avatar, ListGroup, ListRow } from '@/components/ui/primitives';
import { formatCarName } from '@/domain/format';
import type { Order } from '@/domain/model/order';

import { SpotRow } from '../order/SpotRow';

export function DeliveryDetails({
  order,
  onEditSpot,
}: {
  order: Order;
  onEditSpot?: () => void;
}): ReactElement {
  const { car, carPark, driverFirstName } = order;
  return (
    <ListGroup>
      {driverFirstName ? (
        <ListRow leading={<Avatar name={driverFirstName} />} title={driverFirstName} subtitle="Your driver" />
      ) : null}
      <ListRow
        icon="car-sport-outline"
        title={formatCarName(car)}
        subtitle={`${car.plate} · ${car.colour}`}
      />
      <ListRow icon="location-outline" title={carPark.name} subtitle={carPark.address} />
      <SpotRow spot={order} onEdit={onEditSpot} />
    </ListGroup>
  );
}
