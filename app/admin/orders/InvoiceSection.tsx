import orderBy from 'lodash/orderBy';
import type { ReactElement } from 'react';

import { RecordSection } from '@/components/ui/admin/RecordSection';
import { ListGroup, ListRow, showToast } from '@/components/ui/primitives';
import { formatCents } from '@/domain/format';
import type { Invoice } from '@/domain/model/invoice';
import { formatDateTime } from '@/domain/time';
import { useOrderRecords } from '@/hooks/useAdminRecords';
import { useShareInvoice } from '@/hooks/useInvoice';
import { getErrorMessage } from '@/lib/errors';

import type { OrderSectionProps } from './orderSections';

export function InvoiceSection({ order, now }: OrderSectionProps): ReactElement {
  const share = useShareInvoice();
  const shareInvoice = (invoice: Invoice): void =>
    share.mutate(invoice, { onError: (error) => showToast(getErrorMessage(error), 'error') });
  return (
    <RecordSection title="Invoices" query={useOrderRecords('invoices', order.id)}>
      {(invoices) => (
        <ListGroup>
          {orderBy(invoices, 'revision', 'desc').map((invoice, index) => (
            <ListRow
              key={invoice.id}
              icon="document-text-outline"
              tone={index === 0 ? 'primary' : 'neutral'}
              title={invoice.number}
              subtitle={`${index === 0 ? 'Current' : 'Replaced'} · ${formatCents(invoice.totalCents)}\n${formatDateTime(invoice.issuedAt, invoice.utcOffsetMinutes, now)}`}
              onPress={() => shareInvoice(invoice)}
            />
          ))}
        </ListGroup>
      )}
    </RecordSection>
  );
}
