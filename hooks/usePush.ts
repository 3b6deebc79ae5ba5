import AsyncStorage from '@react-native-async-storage/async-storage';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import type { PushMessage } from '@/domain/model/user';
import { revokeStalePushToken, setPushTokenOwner } from '@/lib/pushTokenOwner';
import { getUserStorageKey } from '@/lib/userStorage';

import { useOnReconnect } from './useConnectivity';
import { useProfile } from './useProfile';
import { useServices } from './useServices';
import { useSession } from './useSession';
import { useSingleFlightMutation, type Mutation } from './useSingleFlightMutation';

const PUSH_TOKEN_QUERY_KEY = ['pushToken'];
/** Runs registrations and revocations in series, so that a revocation never invalidates a newer token. */
const PUSH_MUTATION_SCOPE = { id: 'push' };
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
  const services = useServices();
  const { backend, push } = services;
  const { id: userId, pushTokens } = useProfile();
  const savedToken = usePushToken();
  const client = useQueryClient();

  return useSingleFlightMutation({
    scope: PUSH_MUTATION_SCOPE,
    mutationFn: async (isEnabled) => {
      if (isEnabled) await setPushTokenOwner(services, userId);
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

/** Revokes the token of any account but `userId`, which is null while signed out. Retries on reconnection. */
export function usePushRevocation(userId: string | null): void {
  const services = useServices();
  const { mutate: revokeToken } = useMutation({
    scope: PUSH_MUTATION_SCOPE,
    mutationFn: () => revokeStalePushToken(services, userId),
  });

  useEffect(() => revokeToken(), [revokeToken, userId]);
  useOnReconnect(revokeToken);
}
