import { useState, type ReactElement } from 'react';

import { PriceProof } from '@/components/ui/orders';
import { ChipGroup } from '@/components/ui/primitives';
import { formatPrice } from '@/domain/format';
import type { Order } from '@/domain/model/order';
import { getEstimatedLitres } from '@/domain/orders/amounts';
import { formatDateTime } from '@/domain/time';

type PriceField = 'deliveryPrice' | 'quotedPrice';

const OPTIONS: { value: PriceField; label: string }[] = [
  { value: 'deliveryPrice', label: 'At delivery' },
  { value: 'quotedPrice', label: 'When ordered' },
];

export function PriceEvidenceTabs({ order, now }: { order: Order; now: number }): ReactElement {
  const [field, setField] = useState<PriceField>('deliveryPrice');
  const price = order[field] ?? order.quotedPrice;
  const listPrice = price.listCentsPerLitre === null ? 'not set' : formatPrice(price.listCentsPerLitre);
  return (
    <>
      {order.deliveryPrice && (
        <ChipGroup label="Price evidence" options={OPTIONS} value={field} onChange={setField} />
      )}
      <PriceProof
        price={price}
        litres={order.deliveredLitres ?? getEstimatedLitres(order)}
        caption={`${formatDateTime(price.computedAt, order.utcOffsetMinutes, now)} · List price ${listPrice}`}
      />
    </>
  );
}
