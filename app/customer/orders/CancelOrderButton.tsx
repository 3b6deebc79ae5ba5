import { useState, type ReactElement } from 'react';

import { Banner, Button, ConfirmSheet, showToast } from '@/components/ui/primitives';
import { formatCents } from '@/domain/format';
import type { Order } from '@/domain/model/order';
import { canCustomerCancel } from '@/domain/orders/status';
import { useOperationMutation } from '@/hooks/useOperation';

import { useCustomerNavigation } from '../routes';

export function CancelOrderButton({ order }: { order: Order }): ReactElement {
  const navigation = useCustomerNavigation();
  const [isConfirming, setIsConfirming] = useState(false);
  const cancellation = useOperationMutation('cancelOrder', {
    onSuccess: () => {
      setIsConfirming(false);
      showToast('Order cancelled');
    },
  });
  const creditClause = order.feeFromCredit ? ' and return your fee credit' : '';

  function closeSheet(): void {
    setIsConfirming(false);
    cancellation.reset();
  }

  return (
    <>
      {canCustomerCancel(order.status) ? (
        <Button label="Cancel order" variant="dangerGhost" onPress={() => setIsConfirming(true)} />
      ) : (
        <Banner
          tone="neutral"
          message="A driver has this order, so only our team can cancel it now."
          action={{ label: 'Get help', onPress: () => navigation.navigate('Help') }}
        />
      )}
      <ConfirmSheet
        isOpen={isConfirming}
        title="Cancel this order?"
        message={`It’s free. We’ll release the ${formatCents(order.preauthCents)} hold${creditClause}.`}
        confirmLabel="Yes, cancel it"
        cancelLabel="Keep order"
        isDestructive
        isLoading={cancellation.isPending}
        error={cancellation.error}
        onConfirm={() => cancellation.mutate({ orderId: order.id })}
        onClose={closeSheet}
      />
    </>
  );
}
