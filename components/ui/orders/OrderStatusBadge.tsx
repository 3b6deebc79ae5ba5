import type { ReactElement } from 'react';

import type { Tone } from '@/constants/theme';
import type { OrderStatus } from '@/domain/model/order';
import { STATUS_LABELS } from '@/domain/orders/status';

import { Badge } from '../primitives';

const STATUS_TONES: Record<OrderStatus, Tone> = {
  scheduled: 'info',
  assigned: 'info',
  en_route: 'primary',
  arrived: 'primary',
  delivered: 'success',
  failed: 'error',
  cancelled: 'neutral',
};

export function OrderStatusBadge({ status }: { status: OrderStatus }): ReactElement {
  return <Badge label={STATUS_LABELS[status]} tone={STATUS_TONES[status]} />;
}
