import { QueryClient } from '@tanstack/react-query';

import { Refusal } from '@/domain/refusal';

const MAX_RETRY_COUNT = 2;

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        retry: (failureCount, error) => !(error instanceof Refusal) && failureCount < MAX_RETRY_COUNT,
      },
      // An offline mutation fails immediately instead of running later without the user's knowledge.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}
