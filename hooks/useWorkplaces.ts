import type { UseQueryResult } from '@tanstack/react-query';

import type { Company } from '@/domain/model/carPark';

import { useLiveList } from './useLiveQuery';
import { useSession } from './useSession';

/** The companies that the signed-in user has registered, newest first. */
export function useWorkplaces(): UseQueryResult<Company[]> {
  const { userId } = useSession();
  return useLiveList({
    collection: 'companies',
    where: [['userId', '==', userId]],
    orderBy: [['createdAt', 'desc']],
  });
}
