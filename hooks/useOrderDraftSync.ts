import { useEffect } from 'react';

import { loadOrderDraft, resetOrderDraft, useOrderDraft } from '@/store/orderDraft';

import { useIsOrderPlaced } from './useOrders';
import { useSession } from './useSession';

/** Loads the user's saved draft, and discards it if its order was placed while the order form was closed. */
export function useOrderDraftSync(): void {
  const { userId } = useSession();
  const isPlaced = useIsOrderPlaced(useOrderDraft((draft) => draft.orderId));

  useEffect(() => {
    void loadOrderDraft(userId);
  }, [userId]);

  useEffect(() => {
    if (isPlaced) resetOrderDraft();
  }, [isPlaced]);
}
