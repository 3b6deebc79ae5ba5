import type { ReactElement } from 'react';

import { AmountPicker } from '@/components/ui/customer/order/AmountPicker';
import { CarPicker } from '@/components/ui/customer/order/CarPicker';
import { FlapReminder } from '@/components/ui/customer/order/FlapReminder';
import { QuoteSummary } from '@/components/ui/customer/order/QuoteSummary';
import { WindowPicker } from '@/components/ui/customer/order/WindowPicker';
import { ListGroup, ListRow, Screen, Section, Skeleton } from '@/components/ui/primitives';
import { formatCard } from '@/domain/format';
import { getMaxRequestLitres } from '@/domain/orders/amounts';
import { isCarAvailable, resolveWindow, type ResolvedDraft } from '@/domain/orders/draft';
import { useCars } from '@/hooks/useCars';
import type { OrderPlacement } from '@/hooks/usePlaceOrder';
import { useProfile } from '@/hooks/useProfile';
import { useQuote } from '@/hooks/useQuote';
import { selectDraftCar, updateOrderDraft, useOrderDraft } from '@/store/orderDraft';

import { OwingBanner } from '../payments/OwingBanner';
import { useCustomerNavigation } from '../routes';
import { LocationSection } from './LocationSection';
import { OrderFooter } from './OrderFooter';

interface OrderFormProps {
  selection: ResolvedDraft;
  placement: OrderPlacement;
}

export function OrderForm({ selection, placement }: OrderFormProps): ReactElement {
  const { car, spot, requestedLitres } = selection;
  const navigation = useCustomerNavigation();
  const { cards, defaultPaymentMethodId } = useProfile();
  const { data: cars = [] } = useCars();
  const draft = useOrderDraft();
  const quote = useQuote(spot && { carParkId: spot.carPark.id, fuelGrade: car.fuelGrade });
  // After a failed refresh, `data` still holds the expired quote.
  const offer = quote.error ? undefined : quote.data;
  const window = offer ? resolveWindow(draft, offer.windows) : null;
  const defaultCard = cards.find((card) => card.id === defaultPaymentMethodId);

  function changeCard(): void {
    if (placement.error) placement.clearError();
    navigation.navigate('PaymentMethods');
  }

  return (
    <Screen
      title="Order fuel"
      footer={
        <OrderFooter
          selection={selection}
          quote={quote}
          window={window}
          placement={placement}
          onChangeCard={changeCard}
        />
      }
    >
      <OwingBanner />
      <Section title="Car">
        <CarPicker
          cars={cars}
          selectedCarId={car.id}
          isAvailable={(candidate) => isCarAvailable(candidate, draft)}
          onChange={({ id }) => selectDraftCar(id)}
        />
      </Section>
      <LocationSection spot={spot} />
      {(offer || quote.isLoading) && (
        <Section title="When">
          {offer ? (
            <WindowPicker
              windows={offer.windows}
              selectedStart={window?.windowStart}
              onChange={(windowStart) => updateOrderDraft({ windowStart })}
            />
          ) : (
            <Skeleton height={168} />
          )}
        </Section>
      )}
      <Section title="How much">
        <AmountPicker
          requestedLitres={requestedLitres}
          maxLitres={getMaxRequestLitres(car)}
          onChange={updateOrderDraft}
        />
      </Section>
      {offer && (
        <Section title="Your price">
          <QuoteSummary offer={offer} selection={selection} />
        </Section>
      )}
      {defaultCard && (
        <ListGroup>
          <ListRow
            icon="card-outline"
            title={formatCard(defaultCard)}
            subtitle="Your default card"
            onPress={changeCard}
          />
        </ListGroup>
      )}
      <FlapReminder />
    </Screen>
  );
}
