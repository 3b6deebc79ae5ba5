import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { OperationResult } from '@/domain/api';
import type { CreditEntry } from '@/domain/model/credit';
import { purchaseBundle, restorePurchases, type PurchaseOutcome } from '@/lib/purchases';
import { getCacheOptions } from '@/lib/queryCache';
import type { Billing } from '@/lib/services/providers';
import { rejectAfterTimeout } from '@/lib/timeout';

import { useOnReconnect } from './useConnectivity';
import { usePagedLiveList, type PagedList } from './useLiveQuery';
import { useServices } from './useServices';
import { useSession } from './useSession';
import { useSingleFlightMutation, type Mutation } from './useSingleFlightMutation';

const PAGE_SIZE = 20;
const STORE_TIMEOUT_MS = 12_000;

export function useCreditHistory(): PagedList<CreditEntry> {
  const { userId } = useSession();
  return usePagedLiveList(
    { collection: 'creditLedger', where: [['userId', '==', userId]], orderBy: [['createdAt', 'desc']] },
    PAGE_SIZE,
  );
}

/** The standard fee from the server, with the bundles as the store sells them. */
export function useFeeSchedule(billing: Billing): UseQueryResult<OperationResult<'getFeeSchedule'>> {
  const { call } = useServices().backend;
  return useQuery({
    ...getCacheOptions(true),
    queryKey: ['feeSchedule'],
    queryFn: async () => {
      const [schedule, bundles] = await Promise.all([call('getFeeSchedule', {}), billing.listBundles()]);
      return { ...schedule, bundles };
    },
  });
}

/**
 * Takes a bundle id. Rejects with a TimeoutError when the store is slow, so that the user can retry. The
 * purchase continues regardless, and `onOutcome` receives its result whenever that arrives.
 */
export function useBundlePurchase(
  billing: Billing,
  onOutcome: (outcome: PurchaseOutcome) => void,
): Mutation<string> {
  const { call } = useServices().backend;
  return useSingleFlightMutation({
    mutationFn: (bundleId: string) =>
      rejectAfterTimeout(purchaseBundle(billing, call, bundleId).then(onOutcome), STORE_TIMEOUT_MS),
  });
}

export function usePurchaseRestore(): Mutation<void, PurchaseOutcome> {
  const { backend, billing } = useServices();
  return useMutation({
    mutationFn: async (): Promise<PurchaseOutcome> =>
      billing ? restorePurchases(billing, backend.call) : { status: 'nothingToRestore' },
  });
}

/** Completes interrupted purchases at start-up, on reconnection and on return to the foreground. */
export function useAutomaticPurchaseRestore(): void {
  const { mutate: restore } = usePurchaseRestore();
  useEffect(() => restore(), [restore]);
  useOnReconnect(restore);
}
