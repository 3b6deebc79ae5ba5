import type { ReactElement } from 'react';

import { Button, ErrorBanner } from '@/components/ui/primitives';
import { getInvoiceId } from '@/domain/model/invoice';
import type { Order } from '@/domain/model/order';
import { useShareInvoice } from '@/hooks/useInvoice';
import { useLiveDocument } from '@/hooks/useLiveQuery';

export function InvoiceButton({ order }: { order: Order }): ReactElement {
  const {
    data: invoice,
    error,
    isLoading,
    isPaused,
  } = useLiveDocument('invoices', getInvoiceId(order.id, order.invoiceRevision));
  const shareInvoice = useShareInvoice();
  return (
    <>
      <ErrorBanner error={shareInvoice.error ?? error} />
      <Button
        label="Tax invoice (PDF)"
        detail={isPaused && !invoice ? 'Needs a connection' : undefined}
        icon="share-outline"
        variant="secondary"
        isLoading={isLoading || shareInvoice.isPending}
        isDisabled={!invoice && !isLoading}
        onPress={() => invoice && shareInvoice.mutate(invoice)}
      />
    </>
  );
}
