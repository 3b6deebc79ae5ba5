import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/primitives';
import type { Order } from '@/domain/model/order';

import { AssignSheet } from './AssignSheet';

export function AssignButton({ order }: { order: Order }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        label={order.driverId ? 'Reassign' : 'Assign'}
        variant="secondary"
        size="small"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <AssignSheet
          serviceAreaId={order.serviceAreaId}
          orderIds={[order.id]}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
