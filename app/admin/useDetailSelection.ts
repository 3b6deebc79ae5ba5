import { useState } from 'react';

import { useIsWideLayout } from '@/components/ui/primitives';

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
