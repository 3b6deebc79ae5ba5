import type { ReactElement } from 'react';

import { SpotRow } from '@/components/ui/customer/order/SpotRow';
import { ListGroup, ListRow, Section } from '@/components/ui/primitives';
import type { CarParkSpot } from '@/domain/orders/draft';

import { useCustomerNavigation } from '../routes';

export function LocationSection({ spot }: { spot: CarParkSpot | null }): ReactElement {
  const navigation = useCustomerNavigation();
  return (
    <Section title="Where">
      <ListGroup>
        <ListRow
          icon="location-outline"
          title={spot?.carPark.name ?? 'Pick a car park'}
          subtitle={spot?.carPark.address ?? 'Secure and workplace car parks'}
          onPress={() => navigation.navigate('ChooseLocation')}
        />
        {spot && <SpotRow spot={spot} onEdit={() => navigation.navigate('ParkingSpot')} />}
      </ListGroup>
    </Section>
  );
}
