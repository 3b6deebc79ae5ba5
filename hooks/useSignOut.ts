import noop from 'lodash/noop';

import { usePushToken } from './usePush';
import { useServices } from './useServices';
import { useSingleFlightMutation, type Mutation } from './useSingleFlightMutation';

const UNREGISTER_TIMEOUT_MS = 3_000;

export function useSignOut(): Mutation {
  const { auth, call } = useServices().backend;
  const token = usePushToken();
  return useSingleFlightMutation({
    mutationFn: async () => {
      // Best effort, because signing out must also work offline. `usePushRevocation` covers a failure.
      if (token)
        await call('unregisterPushToken', { token }, { timeoutMs: UNREGISTER_TIMEOUT_MS }).catch(noop);
      await auth.signOut();
    },
  });
}
