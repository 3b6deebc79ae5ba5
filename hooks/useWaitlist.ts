import type { UseQueryResult } from '@tanstack/react-query';

import type { WaitlistEntry } from '@/domain/model/user';

import { useLiveDocument } from './useLiveQuery';
import { useServices } from './useServices';
import { useSession } from './useSession';
import { useSingleFlightMutation, type Mutation } from './useSingleFlightMutation';

export function useWaitlistEntry(): UseQueryResult<WaitlistEntry | null> {
  return useLiveDocument('waitlist', useSession().userId);
}

/** A null city leaves the waitlist. */
export function useSetWaitlistCity(): Mutation<string | null> {
  const { call } = useServices().backend;
  return useSingleFlightMutation({
    mutationFn: (city) => (city === null ? call('leaveWaitlist', {}) : call('joinWaitlist', { city })),
  });
}
