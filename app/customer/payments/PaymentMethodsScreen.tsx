import { useState, type ReactElement } from 'react';

import { PaymentCardRow } from '@/components/ui/customer/PaymentCardRow';
import { Banner, ConfirmSheet, EmptyState, ErrorBanner, Screen, showToast } from '@/components/ui/primitives';
import type { DebtStatus } from '@/domain/api/cards';
import { formatCard } from '@/domain/format';
import type { Card } from '@/domain/model/user';
import { useOperationMutation } from '@/hooks/useOperation';
import { useProfile } from '@/hooks/useProfile';

import { AddCardButton } from './AddCardButton';
import { OwingBanner } from './OwingBanner';

function CollectionResult({ debt }: { debt: DebtStatus }): ReactElement {
  if (debt.declineMessage) return <Banner tone="error" message={debt.declineMessage} />;
  return <Banner message="We’re waiting for your bank to confirm the payment." />;
}

export function PaymentMethodsScreen(): ReactElement {
  const { cards, defaultPaymentMethodId, owingCents } = useProfile();
  const [lastCollection, setLastCollection] = useState<DebtStatus>();
  const [cardToRemove, setCardToRemove] = useState<Card>();
  const payOwing = useOperationMutation('payOwing');
  const setDefaultCard = useOperationMutation('setDefaultCard');
  const removeCard = useOperationMutation('removeCard', { onSuccess: () => setCardToRemove(undefined) });

  function showCollection(debt: DebtStatus): void {
    setLastCollection(debt.owingCents > 0 ? debt : undefined);
    if (owingCents > 0 && debt.owingCents === 0) showToast('All paid. You can order again.');
  }

  function closeRemoveSheet(): void {
    setCardToRemove(undefined);
    removeCard.reset();
  }

  return (
    <Screen title="Payment methods" footer={<AddCardButton onAdded={showCollection} />}>
      <OwingBanner
        action={{
          label: 'Pay now',
          isLoading: payOwing.isPending,
          onPress: () => payOwing.mutate({}, { onSuccess: showCollection }),
        }}
      />
      {owingCents > 0 && lastCollection && <CollectionResult debt={lastCollection} />}
      <ErrorBanner error={setDefaultCard.error ?? (owingCents > 0 && payOwing.error)} />
      {cards.length === 0 && (
        <EmptyState
          icon="card-outline"
          title="No cards yet"
          message="We hold an estimate when you order, and charge only for the litres that go in."
        />
      )}
      {cards.map((card) => (
        <PaymentCardRow
          key={card.id}
          card={card}
          isDefault={card.id === defaultPaymentMethodId}
          isBecomingDefault={setDefaultCard.isPending && setDefaultCard.variables.cardId === card.id}
          onMakeDefault={() => setDefaultCard.mutate({ cardId: card.id }, { onSuccess: showCollection })}
          onRemove={() => setCardToRemove(card)}
        />
      ))}
      <Banner
        tone="neutral"
        icon="shield-checkmark-outline"
        message="Our payment provider keeps your card. Brimful never sees its number."
      />
      {cardToRemove && (
        <ConfirmSheet
          isOpen
          title={`Remove ${formatCard(cardToRemove)}?`}
          confirmLabel="Remove card"
          isDestructive
          isLoading={removeCard.isPending}
          error={removeCard.error}
          onConfirm={() => removeCard.mutate({ cardId: cardToRemove.id })}
          onClose={closeRemoveSheet}
        />
      )}
    </Screen>
  );
}
