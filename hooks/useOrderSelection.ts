import type { UseQueryResult } from '@tanstack/react-query';

import { resolveDraft, type ResolvedDraft } from '@/domain/orders/draft';
import { getOrderingRestriction } from '@/domain/orders/eligibility';
import { useOrderDraft } from '@/store/orderDraft';

import { useCars } from './useCars';
import { useIsOnline } from './useConnectivity';
import { useProfile } from './useProfile';

interface OrderSelectionQuery extends Pick<UseQueryResult, 'error' | 'refetch'> {
  /** Undefined until the cars have loaded, and null when none of them can take an order. */
  data: ResolvedDraft | null | undefined;
}

/** The draft with its defaults applied. */
export function useOrderSelection(): OrderSelectionQuery {
  const { data: cars, error, refetch } = useCars();
  const draft = useOrderDraft();
  return { data: cars && resolveDraft(draft, cars), error, refetch };
}

export function useOrderingRestriction(): string | null {
  return getOrderingRestriction({
    isOnline: useIsOnline(),
    owingCents: useProfile().owingCents,
    cars: useCars().data,
    draft: useOrderDraft(),
  });
}
