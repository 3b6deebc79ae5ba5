import { format } from 'date-fns/format';
import type { ReactElement } from 'react';

import { ListRow, type IconName } from '@/components/ui/primitives';
import type { CreditEntry } from '@/domain/model/credit';

const REASONS: Record<CreditEntry['reason'], { title: string; icon: IconName }> = {
  purchase: { title: 'Bundle bought', icon: 'ticket-outline' },
  order: { title: 'Used on an order', icon: 'water-outline' },
  orderRefund: { title: 'Returned from an order', icon: 'arrow-undo-outline' },
  goodwill: { title: 'A gift from Brimful', icon: 'gift-outline' },
  storeRefund: { title: 'Bundle refunded by the store', icon: 'storefront-outline' },
};

export function CreditEntryRow({
  entry,
  onOpenOrder,
}: {
  entry: CreditEntry;
  onOpenOrder: (orderId: string) => void;
}): ReactElement {
  const { reason, delta, orderId, createdAt } = entry;
  return (
    <ListRow
      {...REASONS[reason]}
      tone={delta > 0 ? 'credit' : 'neutral'}
      subtitle={format(createdAt, 'd MMM yyyy')}
      value={`${delta > 0 ? '+' : '−'}${Math.abs(delta)}`}
      onPress={orderId ? () => onOpenOrder(orderId) : undefined}
    />
  );
}
