import { onlineManager } from '@tanstack/react-query';

import { isRefusal, UnreachableError } from '@/lib/errors';
import { useIsUpdateRequired } from '@/store/updateRequired';

import type { Backend, CallOperation } from './types';

/** Wraps `backend` so that every call updates the online state, the version check and the session. */
export function trackCallOutcomes(backend: Backend): Backend {
  let responseCount = 0;

  function recordResponse(): void {
    responseCount += 1;
    onlineManager.setOnline(true);
  }

  const call: CallOperation = async (operation, input, options) => {
    const responseCountAtStart = responseCount;
    try {
      const result = await backend.call(operation, input, options);
      recordResponse();
      if (operation === 'ping') useIsUpdateRequired.setState(false);
      return result;
    } catch (error) {
      // A response that arrived while this call was pending is more recent evidence than its failure.
      if (error instanceof UnreachableError && responseCount === responseCountAtStart) {
        onlineManager.setOnline(false);
      }
      if (isRefusal(error)) recordResponse();
      if (isRefusal(error, 'updateRequired')) useIsUpdateRequired.setState(true);
      if (isRefusal(error, 'unauthenticated')) await backend.auth.signOut();
      throw error;
    }
  };

  return { ...backend, call };
}
