import capitalize from 'lodash/capitalize';
import type { ReactElement } from 'react';

import { OrderStatusBadge } from '@/components/ui/orders';
import { Avatar, Card, EmptyState, ListGroup, ListRow, Row, Section, Text } from '@/components/ui/primitives';
import type { SearchResults } from '@/domain/api/search';
import type { Order } from '@/domain/model/order';
import { formatWindow } from '@/domain/time';
import { useAdminDocument } from '@/hooks/useAdminRecords';
import { useNow } from '@/hooks/useNow';

import type { DetailTarget } from '../useDetailSelection';

interface OrderResultProps {
  match: Order;
  isSelected: boolean;
  onPress: () => void;
}

function OrderResult({ match, isSelected, onPress }: OrderResultProps): ReactElement {
  const now = useNow();
  // The match is a snapshot, so the live document replaces it once loaded.
  const order = useAdminDocument('orders', match.id).data ?? match;
  return (
    <Card gap="xs" isSelected={isSelected} onPress={onPress}>
      <Row gap="xs" justify="space-between" wrap>
        <Text variant="bodyStrong">{order.reference}</Text>
        <OrderStatusBadge status={order.status} />
      </Row>
      <Text variant="small" color="muted">{`${order.car.plate} · ${formatWindow(order, now)}`}</Text>
      <Text variant="small" color="muted">
        {order.carPark.name}
      </Text>
    </Card>
  );
}

interface SearchResultListProps {
  results: SearchResults;
  selectedId: string | undefined;
  onOpen: (target: DetailTarget) => void;
}

export function SearchResultList({
  results: { accounts, orders },
  selectedId,
  onOpen,
}: SearchResultListProps): ReactElement {
  if (accounts.length + orders.length === 0) {
    return (
      <EmptyState
        icon="search-outline"
        tone="neutral"
        title="No matches"
        message="Check the spelling, or try just the first few characters."
      />
    );
  }
  return (
    <>
      {accounts.length > 0 && (
        <Section title="Accounts">
          <ListGroup>
            {accounts.map(({ id, name, email, role }) => (
              <ListRow
                key={id}
                leading={<Avatar name={name || email} />}
                title={name || email}
                subtitle={`${capitalize(role)} · ${email}`}
                onPress={() => onOpen({ type: 'customer', id })}
              />
            ))}
          </ListGroup>
        </Section>
      )}
      {orders.length > 0 && (
        <Section title="Orders">
          {orders.map((order) => (
            <OrderResult
              key={order.id}
              match={order}
              isSelected={order.id === selectedId}
              onPress={() => onOpen({ type: 'order', id: order.id })}
            />
          ))}
        </Section>
      )}
    </>
  );
}
