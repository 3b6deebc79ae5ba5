import type { UseQueryResult } from '@tanstack/react-query';

import type { Car } from '@/domain/model/car';
import { DAY_MS } from '@/domain/time';

import { useLiveList } from './useLiveQuery';
import { useOperationQuery, type OperationQuery } from './useOperation';
import { useSession } from './useSession';

export function useCars(): UseQueryResult<Car[]> {
  const { userId } = useSession();
  return useLiveList({
    collection: 'cars',
    where: [
      ['userId', '==', userId],
      ['deletedAt', '==', null],
    ],
    orderBy: [['createdAt', 'asc']],
  });
}

export function useCarCatalogue(): OperationQuery<'getCarCatalogue'> {
  // The form falls back to free text, which is quicker than waiting for retries.
  return useOperationQuery('getCarCatalogue', {}, { staleTime: DAY_MS, retry: false, persist: true });
}

export function useCarsIncludingDeleted(): UseQueryResult<Car[]> {
  return useLiveList({ collection: 'cars', where: [['userId', '==', useSession().userId]] });
}
