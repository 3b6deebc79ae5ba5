import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import differenceBy from 'lodash/differenceBy';

import { ConfirmSheet } from '@/components/ui/primitives';
import type { Notification, PushMessage } from '@/domain/model/user';
import type { Backend, Database, Unsubscribe } from '@/lib/backend/types';
import type { Push, PushRegistration } from '@/lib/services/providers';

import { presentSheet } from './sheetHost';

const TOKEN_KEY = 'localPushToken';

function requestPermission(): Promise<boolean> {
  return presentSheet((close) => (
    <ConfirmSheet
      isOpen
      title="Allow Brimful to send notifications?"
      confirmLabel="Allow"
      cancelLabel="Don’t allow"
      onConfirm={() => close(true)}
      onClose={() => close(false)}
    />
  ));
}

function watchNewNotifications(
  database: Database,
  userId: string,
  handler: (message: PushMessage) => void,
): Unsubscribe {
  let previous: Notification[] | undefined;
  return database.watchList(
    {
      collection: 'notifications',
      where: [['userId', '==', userId]],
      orderBy: [['createdAt', 'desc']],
      limit: 5,
    },
    {
      onData(notifications: Notification[]): void {
        differenceBy(notifications, previous ?? notifications, 'id')
          .reverse()
          .forEach(handler);
        previous = notifications;
      },
      onError: console.warn,
    },
  );
}

/** Delivers each new inbox notification inside the app, as a push service would while the app is open. */
export function createLocalPush({ auth, database }: Backend): Push {
  return {
    async register(): Promise<PushRegistration> {
      const savedToken = await AsyncStorage.getItem(TOKEN_KEY);
      if (!savedToken && !(await requestPermission())) return { status: 'denied' };
      const token = savedToken ?? randomUUID();
      await AsyncStorage.setItem(TOKEN_KEY, token);
      return { status: 'granted', token };
    },

    async unregister(): Promise<void> {
      // A saved token also records the permission, so it is replaced instead of removed.
      if (await AsyncStorage.getItem(TOKEN_KEY)) await AsyncStorage.setItem(TOKEN_KEY, randomUUID());
    },

    onMessage(handler: (message: PushMessage) => void): Unsubscribe {
      let stopListener: Unsubscribe | undefined;
      const unsubscribeFromAuth = auth.onUserChange((user) => {
        stopListener?.();
        stopListener = user ? watchNewNotifications(database, user.userId, handler) : undefined;
      });
      return () => {
        unsubscribeFromAuth();
        stopListener?.();
      };
    },
  };
}
