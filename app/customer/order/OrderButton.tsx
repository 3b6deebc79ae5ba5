import noop from 'lodash/noop';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/primitives';
import { formatCents, formatLitres, formatPrice } from '@/domain/format';
import type { WindowOption } from '@/domain/model/serviceArea';
import { calculateHoldCents } from '@/domain/orders/amounts';
import { buildOrderRequest, type ResolvedDraft } from '@/domain/orders/draft';
import type { OperationQuery } from '@/hooks/useOperation';
import { useOrderingRestriction } from '@/hooks/useOrderSelection';
import type { OrderPlacement } from '@/hooks/usePlaceOrder';
import { useProfile } from '@/hooks/useProfile';

import { AddCardButton } from '../payments/AddCardButton';
import { useCustomerNavigation } from '../routes';

export interface OrderButtonProps {
  selection: ResolvedDraft;
  quote: OperationQuery<'getQuote'>;
  window: WindowOption | null;
  placement: OrderPlacement;
}

function DisabledOrderButton({ reason }: { reason: string }): ReactElement {
  return <Button label="Place order" detail={reason} isDisabled onPress={noop} />;
}

/** Places the order, leads to the next missing detail, or explains why neither is possible. */
export function OrderButton({ selection, quote, window, placement }: OrderButtonProps): ReactElement {
  const navigation = useCustomerNavigation();
  const restriction = useOrderingRestriction();
  const { defaultPaymentMethodId } = useProfile();
  const { spot, isStaffConfirmed, requestedLitres } = selection;
  const offer = quote.data;

  if (restriction) return <DisabledOrderButton reason={restriction} />;
  if (!spot)
    return (
      <Button
        label="Choose location"
        detail="Then see times and today’s price"
        onPress={() => navigation.navigate('ChooseLocation')}
      />
    );
  if (quote.error) return <DisabledOrderButton reason="We need a price first" />;
  if (!offer || quote.isFetching) return <DisabledOrderButton reason="Checking today’s price" />;
  if (spot.carPark.type === 'workplace' && !isStaffConfirmed) {
    return <Button label="Confirm you work here" onPress={() => navigation.navigate('ParkingSpot')} />;
  }
  if (!window) return <DisabledOrderButton reason="Choose a delivery window" />;
  if (!defaultPaymentMethodId) return <AddCardButton detail="Then place your order" />;

  const { centsPerLitre } = offer.quote;
  const amount = requestedLitres === null ? 'Full tank' : formatLitres(requestedLitres);
  const holdCents = calculateHoldCents(selection, centsPerLitre, offer.serviceFeeCents);
  return (
    <Button
      label={`Place order · ${formatCents(holdCents)} hold`}
      detail={`${window.dayLabel}, ${window.windowLabel} · ${amount} at ${formatPrice(centsPerLitre)}`}
      isLoading={placement.isPending}
      onPress={() => placement.submit(buildOrderRequest({ ...selection, spot }, offer, window))}
    />
  );
}
