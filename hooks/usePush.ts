import AsyncStorage from '@react-native-async-storage/async-storage';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import type { PushMessage } from '@/domain/model/user';
import { getUserStorageKey } from '@/lib/userStorage';

import { useProfile } from './useProfile';
import { useServices } from './useServices';
import { useSession } from './useSession';
import { useSingleFlightMutation, type Mutation } from './useSingleFlightMutation';

const PUSH_TOKEN_QUERY_KEY = ['pushToken'];
/** Saved in place of a token once the user has declined. */
const DECLINED = '';

type PushStatus = 'unavailable' | 'loading' | 'unanswered' | 'enabled' | 'disabled';

function getPushTokenKey(userId: string): string {
  return getUserStorageKey(userId, 'pushToken:v1');
}

/** This device's token: empty if the user declined, null if they have not answered, undefined while loading. */
export function usePushToken(): string | null | undefined {
  const { userId } = useSession();
  return useQuery({
    queryKey: PUSH_TOKEN_QUERY_KEY,
    queryFn: () => AsyncStorage.getItem(getPushTokenKey(userId)),
    networkMode: 'always',
    staleTime: Infinity,
  }).data;
}

export function usePushStatus(): PushStatus {
  const { push } = useServices();
  const token = usePushToken();
  if (!push) return 'unavailable';
  if (token === undefined) return 'loading';
  if (token === null) return 'unanswered';
  return token === DECLINED ? 'disabled' : 'enabled';
}

/** Turns push on or off for this device. Resolves to whether it is on, which is false after a denial. */
export function useSetPushEnabled(): Mutation<boolean, boolean> {
  const { backend, push } = useServices();
  const { id: userId, pushTokens } = useProfile();
  const savedToken = usePushToken();
  const client = useQueryClient();

  return useSingleFlightMutation({
    mutationFn: async (isEnabled) => {
      const registration = isEnabled ? await push?.register() : undefined;
      const token = registration?.status === 'granted' ? registration.token : DECLINED;

      if (savedToken && savedToken !== token)
        await backend.call('unregisterPushToken', { token: savedToken });
      if (token && !pushTokens.includes(token)) await backend.call('registerPushToken', { token });
      await AsyncStorage.setItem(getPushTokenKey(userId), token);
      client.setQueryData(PUSH_TOKEN_QUERY_KEY, token);
      return token !== DECLINED;
    },
  });
}

/** While push is on, renews the registration at each start, since tokens rotate, and delivers its messages. */
export function usePushMessages(onMessage: (message: PushMessage) => void): void {
  const { push } = useServices();
  const isEnabled = usePushStatus() === 'enabled';
  const { mutate: setPushEnabled } = useSetPushEnabled();
  const renewRegistration = useEffectEvent(() => setPushEnabled(true));
  const handleMessage = useEffectEvent(onMessage);

  useEffect(() => {
    if (!isEnabled) return;
    renewRegistration();
    return push?.onMessage((message) => handleMessage(message));
  }, [isEnabled, push]);
}
