import { useState, type ReactElement } from 'react';

import { EmptyPane } from '@/components/ui/admin/EmptyPane';
import { useIsWideLayout } from '@/components/ui/primitives';

import { CompanyDetail } from './companies/CompanyScreen';
import { CustomerDetail } from './customers/CustomerScreen';
import { OrderDetail } from './orders/OrderScreen';
import { useAdminNavigation } from './routes';

export interface DetailTarget {
  type: 'order' | 'customer' | 'company';
  id: string;
}

interface DetailSelection {
  /** Null on a phone. */
  selectedTarget: DetailTarget | null;
  openDetail: (target: DetailTarget) => void;
}

/** Opens a record in the secondary pane of the wide layout, and as its own screen on a phone. */
export function useDetailSelection(): DetailSelection {
  const navigation = useAdminNavigation();
  const isWideLayout = useIsWideLayout();
  const [selectedTarget, setSelectedTarget] = useState<DetailTarget | null>(null);

  function navigateToDetail({ type, id }: DetailTarget): void {
    if (type === 'order') navigation.navigate('Order', { orderId: id });
    else if (type === 'customer') navigation.navigate('Customer', { userId: id });
    else navigation.navigate('Company', { companyId: id });
  }

  return isWideLayout
    ? { selectedTarget, openDetail: setSelectedTarget }
    : { selectedTarget: null, openDetail: navigateToDetail };
}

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
