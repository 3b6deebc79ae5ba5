import type { UseQueryResult } from '@tanstack/react-query';

import type { OperationInput } from '@/domain/api';
import type { MonthlySpending } from '@/domain/model/report';

import { useLiveList } from './useLiveQuery';
import { useServices } from './useServices';
import { useSession } from './useSession';
import { useSingleFlightMutation, type Mutation } from './useSingleFlightMutation';

/** One document for each of `months` (YYYY-MM) that had a fill. */
export function useMonthlySpending(months: string[]): UseQueryResult<MonthlySpending[]> {
  const { userId } = useSession();
  return useLiveList({
    collection: 'monthlySpending',
    where: [
      ['userId', '==', userId],
      ['month', 'in', months],
    ],
  });
}

export function useSpendingExport(): Mutation<OperationInput<'exportSpending'>> {
  const { backend, files } = useServices();
  return useSingleFlightMutation({
    mutationFn: async (input: OperationInput<'exportSpending'>) => {
      const { fileName, csv } = await backend.call('exportSpending', input);
      await files.shareCsv(fileName, csv);
    },
  });
}
