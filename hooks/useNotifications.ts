import { useMutation } from '@tanstack/react-query';

import type { Notification } from '@/domain/model/user';

import { usePagedLiveList, type PagedList } from './useLiveQuery';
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

/** Counts within the inbox's first page, so that it shares that listener and its cost stays constant. */
export function useUnreadCount(): number {
  return useNotifications().data?.filter((notification) => !notification.read).length ?? 0;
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
