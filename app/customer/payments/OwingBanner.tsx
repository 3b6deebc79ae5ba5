import type { ReactElement } from 'react';

import { Banner, type Action } from '@/components/ui/primitives';
import { formatCents } from '@/domain/format';
import { useProfile } from '@/hooks/useProfile';

import { useCustomerNavigation } from '../routes';

/** Renders nothing unless the account has a debt. Leads to Payment Methods unless `action` is given. */
export function OwingBanner({ action }: { action?: Action }): ReactElement | null {
  const navigation = useCustomerNavigation();
  const { owingCents } = useProfile();
  if (owingCents === 0) return null;

  return (
    <Banner
      tone="error"
      icon="card-outline"
      title={`You owe ${formatCents(owingCents)}`}
      message="A payment didn’t go through. Pay it, or use another card, to order again."
      action={action ?? { label: 'Fix payment', onPress: () => navigation.navigate('PaymentMethods') }}
    />
  );
}
