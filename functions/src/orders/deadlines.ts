import { OPEN_STATUSES } from '@/domain/model/order';
import { isOpenStatus } from '@/domain/orders/status';

import { runForEach } from '../core/concurrency';
import { getCollection, readQuery } from '../core/firestore';
import type { Services } from '../core/services';
import { cancelOrder, setOrderFlag } from './transition';
import { updateOrder } from './updateOrder';

const MISSED_WINDOW_REASON = 'Sorry, we couldn’t get a driver to you in time';

/** Cancels unassigned orders. The others are only flagged, as a completion may be queued on a phone. */
export async function handleEndedWindows(services: Services): Promise<void> {
  const now = services.clock.now();
  const orders = await readQuery(
    getCollection(services.db, 'orders').where('status', 'in', OPEN_STATUSES).where('windowEnd', '<=', now),
  );
  await runForEach(
    orders.filter(({ flags }) => !flags.includes('overdue')),
    ({ id }) =>
      updateOrder(services, id, ({ order }) =>
        order.status === 'scheduled'
          ? cancelOrder(order, MISSED_WINDOW_REASON, { at: now })
          : setOrderFlag(order, 'overdue', isOpenStatus(order.status)),
      ),
  );
}

export async function flagMissingPhotos(services: Services): Promise<void> {
  const orders = await readQuery(
    getCollection(services.db, 'orders').where('photoDueAt', '<=', services.clock.now()),
  );
  await runForEach(orders, ({ id }) =>
    updateOrder(services, id, ({ order }) =>
      order.photoDueAt === null ? order : setOrderFlag({ ...order, photoDueAt: null }, 'noPhoto', true),
    ),
  );
}
