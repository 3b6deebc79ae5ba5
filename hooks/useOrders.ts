import type { UseQueryResult } from '@tanstack/react-query';

import { OPEN_STATUSES, type Order, type OrderStatus } from '@/domain/model/order';
import type { ListQuery } from '@/lib/backend/types';

import { useLiveDocument, useLiveList, usePagedLiveList, type PagedList } from './useLiveQuery';
import { useSession } from './useSession';

const PAGE_SIZE = 20;
const RECENT_FILL_COUNT = 3;

/** The signed-in customer's orders, newest first. Without `statuses`, all of them. */
function useOrderListQuery(statuses?: readonly OrderStatus[]): ListQuery<'orders'> {
  const ownerFilter = ['userId', '==', useSession().userId] as const;
  return {
    collection: 'orders',
    where: statuses ? [ownerFilter, ['status', 'in', statuses]] : [ownerFilter],
    orderBy: [['createdAt', 'desc']],
  };
}

export function useOpenOrders(): UseQueryResult<Order[]> {
  return useLiveList(useOrderListQuery(OPEN_STATUSES));
}

export function useRecentFills(): UseQueryResult<Order[]> {
  return useLiveList({ ...useOrderListQuery(['delivered']), limit: RECENT_FILL_COUNT });
}

export function useOrderHistory(statuses?: readonly OrderStatus[]): PagedList<Order> {
  return usePagedLiveList(useOrderListQuery(statuses), PAGE_SIZE);
}

/** `data` is null if the order does not exist or belongs to another account. */
export function useOrder(orderId: string): UseQueryResult<Order | null> {
  return useLiveDocument('orders', orderId, { treatDeniedAsMissing: true });
}

export function useIsOrderPlaced(orderId: string | null | undefined): boolean {
  const { userId } = useSession();
  // A document query would cache "not found", which Order Detail would then show briefly.
  const { data } = useLiveList(
    orderId
      ? {
          collection: 'orders',
          where: [
            ['userId', '==', userId],
            ['id', '==', orderId],
          ],
        }
      : null,
    { persist: false },
  );
  return data !== undefined && data.length > 0;
}
