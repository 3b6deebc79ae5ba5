import type { ReactElement } from 'react';

import { PriceChangeNotice } from '@/components/ui/customer/order/PriceChangeNotice';
import { ErrorBanner } from '@/components/ui/primitives';
import { isRefusal } from '@/lib/errors';

import { OrderButton, type OrderButtonProps } from './OrderButton';

export function OrderFooter({
  onChangeCard,
  ...buttonProps
}: OrderButtonProps & { onChangeCard: () => void }): ReactElement {
  const { quote, placement } = buttonProps;
  const price = quote.data?.quote;
  const isDeclined = isRefusal(placement.error, 'cardDeclined');
  return (
    <>
      {price && (
        <PriceChangeNotice
          key={`${price.carParkId}:${price.fuelGrade}`}
          centsPerLitre={price.centsPerLitre}
        />
      )}
      {quote.error ? (
        <ErrorBanner
          error={quote.error}
          action={{ label: 'Try again', isLoading: quote.isFetching, onPress: () => void quote.refetch() }}
        />
      ) : (
        <ErrorBanner
          error={placement.error}
          action={isDeclined ? { label: 'Change card', onPress: onChangeCard } : undefined}
        />
      )}
      <OrderButton {...buttonProps} />
    </>
  );
}
