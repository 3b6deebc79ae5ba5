import type { DebtStatus } from '@/domain/api/cards';

import { useServices } from './useServices';
import { useSingleFlightMutation, type Mutation } from './useSingleFlightMutation';

/** Opens the provider's card form and saves the card. Resolves to null if the user cancels. */
export function useAddCard(): Mutation<void, DebtStatus | null> & { isAvailable: boolean } {
  const { backend, cardEntry } = useServices();
  const mutation = useSingleFlightMutation({
    mutationFn: async () => {
      const token = await cardEntry?.collectCardToken();
      return token ? backend.call('addCard', { token }) : null;
    },
  });
  return { ...mutation, isAvailable: cardEntry !== null };
}
