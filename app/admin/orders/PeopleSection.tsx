import type { ReactElement } from 'react';

import { Avatar, ListGroup, ListRow, Section } from '@/components/ui/primitives';
import type { Order } from '@/domain/model/order';
import { useAdminDocument } from '@/hooks/useAdminRecords';

import { useAdminNavigation } from '../routes';

function PersonRow({ userId, roleLabel }: { userId: string; roleLabel: string }): ReactElement {
  const navigation = useAdminNavigation();
  const { data: user } = useAdminDocument('users', userId);
  if (user === null)
    return <ListRow icon="person-outline" tone="neutral" title="Deleted account" subtitle={roleLabel} />;
  return (
    <ListRow
      leading={<Avatar name={user?.name ?? ''} />}
      title={user?.name || roleLabel}
      subtitle={user?.name ? roleLabel : undefined}
      onPress={() => navigation.navigate('Customer', { userId })}
    />
  );
}

export function PeopleSection({ order }: { order: Order }): ReactElement {
  return (
    <Section title="People">
      <ListGroup>
        <PersonRow userId={order.userId} roleLabel="Customer" />
        {order.driverId !== null && <PersonRow userId={order.driverId} roleLabel="Driver" />}
      </ListGroup>
    </Section>
  );
}
