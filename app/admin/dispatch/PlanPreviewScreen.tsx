import sumBy from 'lodash/sumBy';
import { useState, type ReactElement } from 'react';

import { PlanSummary } from '@/components/ui/dispatch/PlanSummary';
import {
  Button,
  ErrorBanner,
  IconButton,
  ListGroup,
  QueryView,
  Screen,
  showToast,
  SwitchRow,
} from '@/components/ui/primitives';
import type { PlanPreview } from '@/domain/api/dispatch';
import { countTentativeJobs, type RosterEntry } from '@/domain/dispatch/roster';
import { formatCount } from '@/domain/format';
import type { ServiceArea } from '@/domain/model/serviceArea';
import { useIsOnline } from '@/hooks/useConnectivity';
import { useApplyPlan, usePlanPreview, useRoster } from '@/hooks/useDispatch';

import { useAdminNavigation, type AdminScreenProps } from '../routes';
import { AreaScope } from '../setup/AreaScope';
import { RouteOverview } from './RouteOverview';

function listPlannedDrivers(roster: RosterEntry[], { routes }: PlanPreview): RosterEntry[] {
  return roster.flatMap((driver) =>
    routes.filter(({ id }) => id === driver.id).map((route) => ({ ...driver, route })),
  );
}

function PlanReview({ area }: { area: ServiceArea }): ReactElement {
  const navigation = useAdminNavigation();
  const isOnline = useIsOnline();
  const roster = useRoster(area.id);
  const previewQuery = usePlanPreview(area.id);
  const application = useApplyPlan();
  const [assignsAll, setAssignsAll] = useState(false);

  const preview = previewQuery.isFetching ? undefined : previewQuery.data;
  const tentativeCount = sumBy(preview?.routes, countTentativeJobs);
  const laterCount = tentativeCount - (preview?.dueCount ?? 0);
  const remainingCount = assignsAll ? 0 : laterCount;
  const summary = `Assigns ${formatCount(tentativeCount - remainingCount, 'order')}, pencils in ${remainingCount}`;

  function replan(): void {
    application.reset();
    void previewQuery.refetch();
  }

  function applyPreview({ plannedAt, routes }: PlanPreview): void {
    application.mutate(
      {
        serviceAreaId: area.id,
        plannedAt,
        assignsAll,
        routes: routes.map(({ id, orderIds }) => ({ driverId: id, orderIds })),
      },
      {
        onSuccess: ({ assignedCount }) => {
          showToast(`Plan applied. ${formatCount(assignedCount, 'order')} assigned.`);
          navigation.goBack();
        },
      },
    );
  }

  return (
    <Screen
      title="Check the plan"
      subtitle={`The rest of today in ${area.city}`}
      action={
        <IconButton
          icon="refresh"
          label="Plan again"
          isDisabled={previewQuery.isFetching || application.isPending}
          onPress={replan}
        />
      }
      footer={
        preview?.routes.some(({ orderIds }) => orderIds.length > 0) && (
          <>
            <ErrorBanner error={application.error} />
            <Button
              label="Apply plan"
              detail={isOnline ? summary : 'You’re offline'}
              isDisabled={!isOnline}
              isLoading={application.isPending}
              onPress={() => applyPreview(preview)}
            />
          </>
        )
      }
    >
      <QueryView query={{ data: preview, error: previewQuery.error, refetch: replan }}>
        {(plan) => (
          <>
            <PlanSummary preview={plan} />
            {laterCount > 0 && (
              <ListGroup>
                <SwitchRow
                  title="Assign later orders too"
                  subtitle={`Ends free cancellation for ${formatCount(laterCount, 'order')} not due yet.`}
                  value={assignsAll}
                  onChange={setAssignsAll}
                />
              </ListGroup>
            )}
            <QueryView query={roster}>
              {(drivers) => <RouteOverview area={area} drivers={listPlannedDrivers(drivers, plan)} />}
            </QueryView>
          </>
        )}
      </QueryView>
    </Screen>
  );
}

export function PlanPreviewScreen({ route }: AdminScreenProps<'PlanPreview'>): ReactElement {
  return (
    <AreaScope title="Check the plan" serviceAreaId={route.params?.serviceAreaId}>
      {({ area }) => <PlanReview area={area} />}
    </AreaScope>
  );
}
