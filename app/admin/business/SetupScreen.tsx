import type { ReactElement } from 'react';

import { Columns } from '@/components/ui/admin/Columns';
import { LaunchChecklistCard } from '@/components/ui/admin/LaunchChecklistCard';
import {
  Banner,
  ListGroup,
  ListRow,
  QueryView,
  Screen,
  Section,
  SkeletonList,
} from '@/components/ui/primitives';
import { useLaunchChecklist } from '@/hooks/useReports';

import { useAdminNavigation } from '../routes';
import { SearchButton } from '../search/SearchButton';
import { findLaunchingArea, listLaunchSteps } from './launchSteps';

export function SetupScreen(): ReactElement {
  const navigation = useAdminNavigation();
  const checklistQuery = useLaunchChecklist();
  const checklist = checklistQuery.data;
  const steps = checklist ? listLaunchSteps(checklist, navigation) : [];
  const hasStepsToDo = steps.some((step) => !step.isDone);

  return (
    <Screen title="Setup" action={<SearchButton />} isWide>
      <QueryView query={checklistQuery} skeleton={<SkeletonList rowCount={1} />} />
      {checklist?.hasPaymentProvider === false && (
        <Banner
          tone="warning"
          title="No payment provider"
          message="Customers can’t order until a developer connects one to the server."
        />
      )}
      {checklist && !hasStepsToDo && (
        <Banner tone="success" title="Launch checklist complete" message="Every city is set up and open." />
      )}
      <Columns>
        {checklist && hasStepsToDo && (
          <LaunchChecklistCard
            title={`Launch ${findLaunchingArea(checklist)?.city ?? 'your first city'}`}
            steps={steps}
          />
        )}
        <Section title="Service">
          <ListGroup>
            <ListRow
              icon="map-outline"
              title="Cities"
              subtitle="Boundaries, hours and capacity"
              onPress={() => navigation.navigate('ServiceAreas')}
            />
            <ListRow
              icon="location-outline"
              title="Car parks"
              subtitle="Map, coverage and import"
              onPress={() => navigation.navigate('CarParks')}
            />
            <ListRow
              icon="pricetag-outline"
              title="List prices"
              subtitle="Beside today’s area averages"
              onPress={() => navigation.navigate('ListPrices')}
            />
            <ListRow
              icon="pulse-outline"
              title="Price feed"
              subtitle="Last poll and rejected records"
              onPress={() => navigation.navigate('FeedHealth')}
            />
          </ListGroup>
        </Section>
        <Section title="Business">
          <ListGroup>
            <ListRow
              icon="people-outline"
              title="Staff"
              subtitle="Drivers, admins and their cities"
              onPress={() => navigation.navigate('Staff')}
            />
            <ListRow
              icon="business-outline"
              title="Workplaces"
              subtitle="Companies that have registered"
              onPress={() => navigation.navigate('Companies')}
            />
            <ListRow
              icon="briefcase-outline"
              title="Business details"
              subtitle="Seller, ABN, support and brand"
              onPress={() => navigation.navigate('BusinessSettings')}
            />
            <ListRow
              icon="reader-outline"
              title="Action log"
              subtitle="Who did what, when and why"
              onPress={() => navigation.navigate('AuditLog')}
            />
          </ListGroup>
        </Section>
      </Columns>
    </Screen>
  );
}
