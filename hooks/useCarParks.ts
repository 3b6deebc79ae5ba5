import { keepPreviousData } from '@tanstack/react-query';

import { LIMITS } from '@/domain/limits';
import type { Coordinates } from '@/domain/model/carPark';

import { useDebouncedValue } from './useDebouncedValue';
import { useOperationQuery, type OperationQuery } from './useOperation';

export function useCarParkSearch(
  searchText: string,
  position: Coordinates | null,
): OperationQuery<'searchCarParks'> {
  const query = useDebouncedValue(searchText.trim().slice(0, LIMITS.textLength));
  return useOperationQuery('searchCarParks', { query, position }, { placeholderData: keepPreviousData });
}
