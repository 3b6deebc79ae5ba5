import type { ReactElement } from 'react';

import { CreditBalance } from '@/components/ui/customer/credits/CreditBalance';
import { CreditEntryRow } from '@/components/ui/customer/credits/CreditEntryRow';
import { Banner, ListScreen, Section } from '@/components/ui/primitives';
import { useCreditHistory } from '@/hooks/useCredits';
import { useProfile } from '@/hooks/useProfile';
import { useServices } from '@/hooks/useServices';

import { useCustomerNavigation } from '../routes';
import { BundleShop } from './BundleShop';

export function CreditsScreen(): ReactElement {
  const navigation = useCustomerNavigation();
  const { billing } = useServices();
  const { feeCredits } = useProfile();
  const history = useCreditHistory();
  return (
    <ListScreen
      title="Fee credits"
      listHeader={
        <>
          <CreditBalance feeCredits={feeCredits} />
          <Section title="Fee bundles">
            {billing ? (
              <BundleShop billing={billing} />
            ) : (
              <Banner tone="neutral" message="Fee bundles aren’t available yet." />
            )}
          </Section>
          <Section title="History" />
        </>
      }
      query={history}
      getKey={(entry) => entry.id}
      renderItem={(entry) => (
        <CreditEntryRow
          entry={entry}
          onOpenOrder={(orderId) => navigation.navigate('OrderDetail', { orderId })}
        />
      )}
      hasDividers
      empty={{
        icon: 'ticket-outline',
        tone: 'credit',
        title: 'No credits yet',
        message: 'Credits you buy and use will be listed here.',
      }}
    />
  );
}
