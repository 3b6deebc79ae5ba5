import type { ReactElement } from 'react';

import { Button, ErrorBanner } from '@/components/ui/primitives';
import type { DebtStatus } from '@/domain/api/cards';
import { useAddCard } from '@/hooks/useCards';
import { useIsOnline } from '@/hooks/useConnectivity';

function getDisabledReason(isAvailable: boolean, isOnline: boolean): string | undefined {
  if (!isAvailable) return 'Card payments aren’t available yet';
  return isOnline ? undefined : 'Needs a connection';
}

interface AddCardButtonProps {
  detail?: string;
  onAdded?: (debt: DebtStatus) => void;
}

export function AddCardButton({ detail, onAdded }: AddCardButtonProps): ReactElement {
  const addCard = useAddCard();
  const disabledReason = getDisabledReason(addCard.isAvailable, useIsOnline());
  return (
    <>
      <ErrorBanner error={addCard.error} />
      <Button
        label="Add a card"
        icon="add"
        detail={disabledReason ?? detail}
        isDisabled={disabledReason !== undefined}
        isLoading={addCard.isPending}
        onPress={() => addCard.mutate(undefined, { onSuccess: (debt) => debt && onAdded?.(debt) })}
      />
    </>
  );
}
