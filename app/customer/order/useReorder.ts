import type { Order } from '@/domain/model/order';
import { createReorderDraft } from '@/domain/orders/draft';
import { useCars } from '@/hooks/useCars';
import { useOrderingRestriction } from '@/hooks/useOrderSelection';
import { updateOrderDraft } from '@/store/orderDraft';

import { useCustomerNavigation } from '../routes';

interface Reorder {
  canReorder: (order: Order) => boolean;
  startReorder: (order: Order) => void;
}

export function useReorder(): Reorder {
  const navigation = useCustomerNavigation();
  const { data: cars = [] } = useCars();
  const restriction = useOrderingRestriction();
  return {
    canReorder: (order) =>
      restriction === null && cars.some((car) => car.id === order.carId && car.openOrderId === null),
    startReorder: (order) => {
      updateOrderDraft(createReorderDraft(order));
      navigation.navigate('OrderFuel');
    },
  };
}
