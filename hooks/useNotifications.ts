import { useMutation } from '@tanstack/react-query';

import { MAX_BADGE_COUNT } from '@/constants/layout';
import type { Notification } from '@/domain/model/user';

import { useLiveList, usePagedLiveList, type PagedList } from './useLiveQuery';
import { useServices } from './useServices';
import { useSession } from './useSession';
import type { Mutation } from './useSingleFlightMutation';

const PAGE_SIZE = 20;

export function useNotifications(): PagedList<Notification> {
  const { userId } = useSession();
  return usePagedLiveList(
    { collection: 'notifications', where: [['userId', '==', userId]], orderBy: [['createdAt', 'desc']] },
    PAGE_SIZE,
  );
}

/** Empty while loading. */
export function useUnreadNotifications(limit?: number): Notification[] {
  const { userId } = useSession();
  const { data = [] } = useLiveList({
    collection: 'notifications',
    where: [
      ['userId', '==', userId],
      ['read', '==', false],
    ],
    limit,
  });
  return data;
}

/** Reads only as many documents as a badge can distinguish. */
export function useUnreadCount(): number {
  return useUnreadNotifications(MAX_BADGE_COUNT + 1).length;
}

export function useMarkAsRead(): Mutation<Notification[]> {
  const { database } = useServices().backend;
  return useMutation({
    mutationFn: async (notifications) => {
      await Promise.all(
        notifications.map(({ id }) => database.updateDocument('notifications', id, { read: true })),
      );
    },
  });
}
