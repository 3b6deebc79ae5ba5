import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/primitives';
import type { Order } from '@/domain/model/order';

import { AssignSheet } from './AssignSheet';

export function AssignButton({ order }: { order: Order }): ReactElement {
  // A copy, because the live order gains its driver before the assignment call returns.
  const [assigningOrder, setAssigningOrder] = useState<Order | null>(null);
  return (
    <>
      <Button
        label={order.driverId ? 'Reassign' : 'Assign'}
        variant="secondary"
        size="small"
        onPress={() => setAssigningOrder(order)}
      />
      {assigningOrder && (
        <AssignSheet
          serviceAreaId={order.serviceAreaId}
          orders={[assigningOrder]}
          onClose={() => setAssigningOrder(null)}
        />
      )}
    </>
  );
}
