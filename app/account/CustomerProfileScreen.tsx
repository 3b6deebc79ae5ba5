import type { ReactElement } from 'react';

import { useCustomerNavigation } from '@/app/customer/routes';
import { ListGroup, ListRow, Section } from '@/components/ui/primitives';
import { formatCard } from '@/domain/format';
import { useProfile } from '@/hooks/useProfile';
import { useWaitlistEntry } from '@/hooks/useWaitlist';
import { useWorkplaces } from '@/hooks/useWorkplaces';

import { ProfileScreen } from './ProfileScreen';

export function CustomerProfileScreen(): ReactElement {
  const { navigate } = useCustomerNavigation();
  const { cards, defaultPaymentMethodId } = useProfile();
  const waitlistEntry = useWaitlistEntry().data;
  const latestWorkplace = useWorkplaces().data?.[0];
  const defaultCard = cards.find((card) => card.id === defaultPaymentMethodId);

  return (
    <ProfileScreen>
      <Section title="Your fills">
        <ListGroup>
          <ListRow
            icon="card-outline"
            title="Payment methods"
            subtitle={defaultCard && formatCard(defaultCard)}
            onPress={() => navigate('PaymentMethods')}
          />
          <ListRow icon="bar-chart-outline" title="Spending" onPress={() => navigate('Spending')} />
          <ListRow
            icon="notifications-outline"
            title="Notifications"
            onPress={() => navigate('Notifications')}
          />
        </ListGroup>
      </Section>
      <Section title="Bring Brimful to you">
        <ListGroup>
          <ListRow
            icon="business-outline"
            title="Register workplace"
            subtitle="Get fills in your staff car park"
            onPress={() => navigate('RegisterWorkplace')}
          />
          {latestWorkplace && (
            <ListRow
              icon="briefcase-outline"
              title="Your workplaces"
              onPress={() => navigate('Workplaces')}
            />
          )}
          {waitlistEntry?.notifiedAt === null && (
            <ListRow
              icon="map-outline"
              title="Waitlist"
              subtitle={waitlistEntry.city}
              onPress={() => navigate('Waitlist')}
            />
          )}
        </ListGroup>
      </Section>
    </ProfileScreen>
  );
}
