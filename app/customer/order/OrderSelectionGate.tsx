import type { ReactElement } from 'react';

import { QueryScreen } from '@/components/ui/primitives';
import type { ResolvedDraft } from '@/domain/orders/draft';
import { useCars } from '@/hooks/useCars';
import { useOrderSelection } from '@/hooks/useOrderSelection';

import { useCustomerNavigation } from '../routes';

interface OrderSelectionGateProps {
  children: (selection: ResolvedDraft) => ReactElement;
}

/** Renders an ordering screen once there is a car to order for, and otherwise explains why there is none. */
export function OrderSelectionGate({ children }: OrderSelectionGateProps): ReactElement {
  const navigation = useCustomerNavigation();
  const selection = useOrderSelection();
  const hasCars = Boolean(useCars().data?.length);
  if (selection.data) return children(selection.data);

  return (
    <QueryScreen
      title="Order fuel"
      query={selection}
      empty={{
        icon: 'car-sport-outline',
        title: 'No car to fill',
        message: hasCars ? 'Each car can have one order at a time.' : 'Add yours to order fuel for it.',
        action: { label: 'Add car', onPress: () => navigation.navigate('AddCar') },
      }}
    />
  );
}
