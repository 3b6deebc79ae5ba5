import type { ReactElement } from 'react';

import { useCustomerNavigation } from '@/app/customer/routes';
import { NotificationCard } from '@/components/ui/account/NotificationCard';
import { ErrorBanner, IconButton, ListScreen } from '@/components/ui/primitives';
import type { Notification } from '@/domain/model/user';
import { useIsOnline } from '@/hooks/useConnectivity';
import { useMarkAsRead, useNotifications, useUnreadNotifications } from '@/hooks/useNotifications';
import { useNow } from '@/hooks/useNow';

import { PushSetting } from './PushSetting';

export function NotificationsScreen(): ReactElement {
  const navigation = useCustomerNavigation();
  const notifications = useNotifications();
  const { mutate: markAsRead, error } = useMarkAsRead();
  const isOnline = useIsOnline();
  const now = useNow();
  const unreadNotifications = useUnreadNotifications();

  function openNotification(notification: Notification): void {
    if (!notification.read && isOnline) markAsRead([notification]);
    if (notification.orderId) navigation.navigate('OrderDetail', { orderId: notification.orderId });
  }

  return (
    <ListScreen
      title="Notifications"
      action={
        isOnline &&
        unreadNotifications.length > 0 && (
          <IconButton
            icon="checkmark-done"
            label="Mark all as read"
            onPress={() => markAsRead(unreadNotifications)}
          />
        )
      }
      banner={<ErrorBanner error={error} />}
      listHeader={<PushSetting />}
      query={notifications}
      getKey={({ id }) => id}
      renderItem={(notification) => (
        <NotificationCard
          notification={notification}
          now={now}
          onPress={
            notification.orderId || !notification.read ? () => openNotification(notification) : undefined
          }
        />
      )}
      empty={{
        icon: 'notifications-outline',
        title: 'No notifications yet',
        message: 'Updates about your orders will show up here.',
      }}
    />
  );
}
