import type { ReactElement } from 'react';

import { EmptyPane } from '@/components/ui/admin/EmptyPane';

import { CompanyDetail } from './companies/CompanyScreen';
import { CustomerDetail } from './customers/CustomerScreen';
import { OrderDetail } from './orders/OrderScreen';
import type { DetailTarget } from './useDetailSelection';

interface DetailPaneProps {
  target: DetailTarget | null;
  hidesAttention?: boolean;
}

/** Keyed by id, so that each record opens scrolled to its top. */
export function DetailPane({ target, hidesAttention }: DetailPaneProps): ReactElement {
  if (!target) return <EmptyPane />;
  const { type, id } = target;
  switch (type) {
    case 'order':
      return <OrderDetail key={id} orderId={id} isPane hidesAttention={hidesAttention} />;
    case 'customer':
      return <CustomerDetail key={id} userId={id} isPane />;
    case 'company':
      return <CompanyDetail key={id} companyId={id} isPane />;
  }
}
