import { useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useEffect, useEffectEvent, useState } from 'react';

import type { OrderRequest } from '@/domain/orders/draft';
import { isRefusal } from '@/lib/errors';
import { resetOrderDraft, updateOrderDraft, useOrderDraft } from '@/store/orderDraft';

import { getOperationKey } from './useOperation';
import { useIsOrderPlaced } from './useOrders';
import { useServices } from './useServices';
import { useSingleFlightMutation } from './useSingleFlightMutation';

export interface OrderPlacement {
  isPending: boolean;
  error: Error | null;
  submit: (request: OrderRequest) => void;
  clearError: () => void;
}

/** Calls `onPlaced` when the order exists, whether the reply or the listener reports it first. */
export function usePlaceOrder(onPlaced: (orderId: string) => void): OrderPlacement {
  const { call } = useServices().backend;
  const client = useQueryClient();
  // Unlike the draft's id, this remains when `useOrderDraftSync` resets the draft.
  const [lastSentOrderId, setLastSentOrderId] = useState<string | null>(null);

  /** The draft keeps the order's id until the outcome is known, so that a retry is a replay. */
  async function sendOrder(request: OrderRequest): Promise<void> {
    const earlierOrderId = useOrderDraft.getState().orderId;
    const orderId = earlierOrderId ?? randomUUID();
    setLastSentOrderId(orderId);
    updateOrderDraft({ orderId, carId: request.carId, windowStart: request.windowStart });

    await call('placeOrder', { ...request, orderId }).catch((error: unknown) => {
      if (!isRefusal(error, 'cardDeclined')) throw error;
      updateOrderDraft({ orderId: null });
      if (earlierOrderId === null) throw error;
      // A replay reports the decline of the earlier submission, so the current card has not been tried yet.
      return sendOrder(request);
    });
  }

  const mutation = useSingleFlightMutation({
    mutationFn: sendOrder,
    onError: (error) => {
      if (isRefusal(error, 'quoteExpired', 'feeChanged', 'windowUnavailable')) {
        void client.invalidateQueries({ queryKey: getOperationKey('getQuote') });
      }
    },
  });
  const draftOrderId = useOrderDraft((draft) => draft.orderId);
  const submittedOrderId = lastSentOrderId ?? draftOrderId;
  const isPlaced = useIsOrderPlaced(submittedOrderId) || mutation.isSuccess;
  const handlePlaced = useEffectEvent(onPlaced);

  useEffect(() => {
    if (!isPlaced || !submittedOrderId) return;
    handlePlaced(submittedOrderId);
    resetOrderDraft();
  }, [isPlaced, submittedOrderId]);

  return {
    isPending: mutation.isPending,
    error: mutation.error,
    submit: mutation.mutate,
    clearError: mutation.reset,
  };
}
