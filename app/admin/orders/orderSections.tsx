import sortBy from 'lodash/sortBy';
import type { ReactElement } from 'react';

import { DeliveryPhoto } from '@/app/customer/orders/DeliveryPhoto';
import { AttentionCard } from '@/components/ui/admin/AttentionCard';
import { AuditEntryRow } from '@/components/ui/admin/AuditEntryRow';
import { ConflictCard } from '@/components/ui/admin/ConflictCard';
import { PaymentAttemptRow } from '@/components/ui/admin/PaymentAttemptRow';
import { RecordSection } from '@/components/ui/admin/RecordSection';
import { ListGroup } from '@/components/ui/primitives';
import type { Order } from '@/domain/model/order';
import { formatDateTime } from '@/domain/time';
import { useOrderRecords } from '@/hooks/useAdminRecords';

import { AttentionActions } from '../attention/AttentionActions';

export interface OrderSectionProps {
  order: Order;
  now: number;
}

export function AttentionSection({ order, now }: OrderSectionProps): ReactElement {
  return (
    <RecordSection title="Needs attention" query={useOrderRecords('attention', order.id)}>
      {(items) =>
        items.map((item) => (
          <AttentionCard key={item.id} item={item} now={now}>
            <AttentionActions item={item} />
          </AttentionCard>
        ))
      }
    </RecordSection>
  );
}

export function ConflictSection({ order, now }: OrderSectionProps): ReactElement {
  return (
    <RecordSection title="Conflicting deliveries" query={useOrderRecords('conflicts', order.id)}>
      {(conflicts) =>
        sortBy(conflicts, 'createdAt').map((conflict) => (
          <ConflictCard
            key={conflict.id}
            conflict={conflict}
            timeLabel={formatDateTime(conflict.occurredAt, order.utcOffsetMinutes, now)}
          >
            {conflict.photoUrl !== null && <DeliveryPhoto photoPath={conflict.photoUrl} />}
          </ConflictCard>
        ))
      }
    </RecordSection>
  );
}

export function PaymentSection({ order, now }: OrderSectionProps): ReactElement {
  return (
    <RecordSection
      title="Payment history"
      query={useOrderRecords('paymentAttempts', order.id)}
      emptyMessage="Nothing has gone to the bank."
    >
      {(attempts) => (
        <ListGroup>
          {sortBy(attempts, 'createdAt').map((attempt) => (
            <PaymentAttemptRow
              key={attempt.id}
              attempt={attempt}
              timeLabel={formatDateTime(attempt.createdAt, order.utcOffsetMinutes, now)}
            />
          ))}
        </ListGroup>
      )}
    </RecordSection>
  );
}

export function AuditSection({ order, now }: OrderSectionProps): ReactElement {
  return (
    <RecordSection title="Staff actions" query={useOrderRecords('auditLog', order.id)}>
      {(entries) => (
        <ListGroup>
          {sortBy(entries, 'createdAt').map((entry) => (
            <AuditEntryRow
              key={entry.id}
              entry={entry}
              timeLabel={formatDateTime(entry.createdAt, order.utcOffsetMinutes, now)}
            />
          ))}
        </ListGroup>
      )}
    </RecordSection>
  );
}
