import { renderInvoiceHtml } from '@/domain/invoices/renderInvoiceHtml';
import type { Invoice } from '@/domain/model/invoice';

import { useServices } from './useServices';
import { useSingleFlightMutation, type Mutation } from './useSingleFlightMutation';

export function useShareInvoice(): Mutation<Invoice> {
  const { files } = useServices();
  return useSingleFlightMutation({
    mutationFn: (invoice: Invoice) =>
      files.sharePdf(`tax-invoice-${invoice.number}.pdf`, renderInvoiceHtml(invoice)),
  });
}
