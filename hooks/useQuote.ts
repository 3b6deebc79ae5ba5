import type { OperationInput } from '@/domain/api';
import type { QuoteOffer } from '@/domain/api/prices';

import { useOperationQuery, type OperationQuery } from './useOperation';

/** Leaves time for an order that is submitted just before the refresh to reach the server. */
const EXPIRY_MARGIN_MS = 10_000;

/** Uses only the server's timestamps, so a wrong device clock has no effect. */
function getUsableDurationMs({ quote }: QuoteOffer): number {
  return quote.expiresAt - quote.computedAt - EXPIRY_MARGIN_MS;
}

/**
 * Requests a new quote when the current one expires, and on every mount, reconnection and return to the
 * foreground. `staleTime` is not used because it is measured on the device clock. A null `input` disables it.
 */
export function useQuote(input: OperationInput<'getQuote'> | null): OperationQuery<'getQuote'> {
  return useOperationQuery('getQuote', input, {
    gcTime: 0,
    refetchOnMount: 'always',
    refetchOnReconnect: 'always',
    refetchOnWindowFocus: 'always',
    refetchInterval: ({ state }) => (state.data ? getUsableDurationMs(state.data) : false),
  });
}
