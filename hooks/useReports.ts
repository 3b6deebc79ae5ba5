import { useIsFocused } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';

import type { OperationInput } from '@/domain/api';
import type { DailyTotals } from '@/domain/model/report';
import type { DateRange } from '@/domain/reports/dateRange';

import { useLiveList } from './useLiveQuery';
import { useOperationQuery, type OperationQuery } from './useOperation';
import { useServices } from './useServices';
import { useSingleFlightMutation, type Mutation } from './useSingleFlightMutation';

const EXPORT_TIMEOUT_MS = 120_000;

/** One document per area and day that had a final order. */
export function useDailyTotals({ startDate, endDate }: DateRange): UseQueryResult<DailyTotals[]> {
  return useLiveList(
    {
      collection: 'dailyTotals',
      where: [
        ['serviceDate', '>=', startDate],
        ['serviceDate', '<=', endDate],
      ],
    },
    { persist: false },
  );
}

/** Refetches each time its screen gains focus. */
export function useLaunchChecklist(): OperationQuery<'getLaunchChecklist'> {
  return useOperationQuery('getLaunchChecklist', {}, { enabled: useIsFocused(), persist: true });
}

/** Refetches each time its screen gains focus. */
export function useWaitlistCounts(): OperationQuery<'getWaitlistCounts'> {
  return useOperationQuery('getWaitlistCounts', {}, { enabled: useIsFocused() });
}

export function useShareReconciliation(): Mutation<OperationInput<'exportReconciliation'>> {
  const { backend, files } = useServices();
  return useSingleFlightMutation({
    mutationFn: async (input) => {
      const { fileName, csv } = await backend.call('exportReconciliation', input, {
        timeoutMs: EXPORT_TIMEOUT_MS,
      });
      await files.shareCsv(fileName, csv);
    },
  });
}
