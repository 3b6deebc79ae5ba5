import capitalize from 'lodash/capitalize';
import { useState, type ReactElement } from 'react';

import { OrderStatusBadge } from '@/components/ui/orders';
import {
  Avatar,
  Banner,
  Card,
  EmptyState,
  ListGroup,
  ListRow,
  QueryView,
  Row,
  Screen,
  SearchField,
  Section,
  Text,
  TwoPane,
} from '@/components/ui/primitives';
import type { SearchResults } from '@/domain/api/search';
import type { Order } from '@/domain/model/order';
import { formatWindow } from '@/domain/time';
import { useAdminDocument } from '@/hooks/useAdminRecords';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useNow } from '@/hooks/useNow';
import { useOperationQuery } from '@/hooks/useOperation';
import { isRefusal } from '@/lib/errors';

import { DetailPane, useDetailSelection, type DetailTarget } from '../DetailPane';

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
      <Text
        variant="small"
        color="muted"
      >{`${order.car.plate} · ${formatWindow(order, now)} · ${order.carPark.name}`}</Text>
    </Card>
  );
}

interface ResultListProps {
  results: SearchResults;
  selectedId: string | undefined;
  onOpen: (target: DetailTarget) => void;
}

function ResultList({ results: { accounts, orders }, selectedId, onOpen }: ResultListProps): ReactElement {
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

export function SearchScreen(): ReactElement {
  const [text, setText] = useState('');
  const query = useDebouncedValue(text.trim());
  const search = useOperationQuery('searchRecords', query === '' ? null : { query });
  const { selectedTarget, openDetail } = useDetailSelection();

  function renderBody(): ReactElement {
    if (query === '') {
      return (
        <EmptyState
          icon="search-outline"
          title="Find an order or account"
          message="Type a number plate, an email address or an order reference."
        />
      );
    }
    if (isRefusal(search.error)) return <Banner tone="error" message={search.error.message} />;
    return (
      <QueryView query={search}>
        {(results) => <ResultList results={results} selectedId={selectedTarget?.id} onOpen={openDetail} />}
      </QueryView>
    );
  }

  return (
    <TwoPane
      primary={
        <Screen
          title="Search"
          banner={
            <SearchField label="Plate, email or reference" autoFocus value={text} onChangeText={setText} />
          }
        >
          {renderBody()}
        </Screen>
      }
      secondary={<DetailPane target={selectedTarget} />}
    />
  );
}
