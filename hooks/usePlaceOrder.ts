import { useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useEffect, useEffectEvent } from 'react';

import type { OrderRequest } from '@/domain/orders/draft';
import { isRefusal } from '@/lib/errors';
import { loadOrderDraft, resetOrderDraft, updateOrderDraft, useOrderDraft } from '@/store/orderDraft';

import { getOperationKey, useOperationMutation } from './useOperation';
import { useIsOrderPlaced } from './useOrders';
import { useSession } from './useSession';

export interface OrderPlacement {
  isPending: boolean;
  error: Error | null;
  submit: (request: OrderRequest) => void;
  clearError: () => void;
}

/** Calls `onPlaced` when the order exists, whether the reply or the listener reports it first. */
export function usePlaceOrder(onPlaced: (orderId: string) => void): OrderPlacement {
  const client = useQueryClient();
  const mutation = useOperationMutation('placeOrder', {
    onError: (error) => {
      // A replay of the same id would return the same decline.
      if (isRefusal(error, 'cardDeclined')) updateOrderDraft({ orderId: null });
      if (isRefusal(error, 'quoteExpired', 'feeChanged', 'windowUnavailable')) {
        void client.invalidateQueries({ queryKey: getOperationKey('getQuote') });
      }
    },
  });
  const draftOrderId = useOrderDraft((draft) => draft.orderId);
  const submittedOrderId = mutation.variables?.orderId ?? draftOrderId;
  const isPlaced = useIsOrderPlaced(submittedOrderId) || mutation.isSuccess;
  const handlePlaced = useEffectEvent(onPlaced);

  useEffect(() => {
    if (!isPlaced || !submittedOrderId) return;
    handlePlaced(submittedOrderId);
    resetOrderDraft();
  }, [isPlaced, submittedOrderId]);

  function submit(request: OrderRequest): void {
    const orderId = useOrderDraft.getState().orderId ?? randomUUID();
    updateOrderDraft({ orderId, carId: request.carId, windowStart: request.windowStart });
    mutation.mutate({ ...request, orderId });
  }

  return { isPending: mutation.isPending, error: mutation.error, submit, clearError: mutation.reset };
}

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
