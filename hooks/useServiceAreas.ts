import type { UseQueryResult } from '@tanstack/react-query';

import type { ServiceArea } from '@/domain/model/serviceArea';

import { useLiveList } from './useLiveQuery';

/** Sorted by city. Only admins can read service areas. */
export function useServiceAreas(): UseQueryResult<ServiceArea[]> {
  return useLiveList({ collection: 'serviceAreas', orderBy: [['city', 'asc']] });
}
