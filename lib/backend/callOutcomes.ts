import { onlineManager } from '@tanstack/react-query';
import noop from 'lodash/noop';

import { isRefusal, UnreachableError } from '@/lib/errors';
import { recordServerTime } from '@/store/clockOffset';
import { useIsUpdateRequired } from '@/store/updateRequired';

import type { Backend, CallOperation } from './types';

const PROBE_TIMEOUT_MS = 10_000;

/** Measures the clock offset. A failure needs no handling, because a tracked `call` records its own outcome. */
export function probeServer(call: CallOperation): void {
  const sentAt = Date.now();
  call('ping', {}, { timeoutMs: PROBE_TIMEOUT_MS })
    .then(({ serverTime }) => recordServerTime(serverTime, sentAt))
    .catch(noop);
}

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
      if (error instanceof UnreachableError) {
        // One failed call can also be a server fault or a lost packet, so a probe decides.
        if (operation !== 'ping') probeServer(call);
        // A response that arrived while the probe was pending is more recent evidence than its failure.
        else if (responseCount === responseCountAtStart) onlineManager.setOnline(false);
      }
      if (isRefusal(error)) recordResponse();
      if (isRefusal(error, 'updateRequired')) useIsUpdateRequired.setState(true);
      if (isRefusal(error, 'unauthenticated')) await backend.auth.signOut();
      throw error;
    }
  };

  return { ...backend, call };
}
