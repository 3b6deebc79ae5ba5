import { useState, type ReactElement } from 'react';

import { Columns } from '@/components/ui/admin/Columns';
import { MetricCard } from '@/components/ui/admin/MetricCard';
import { ReconciliationLedger } from '@/components/ui/admin/ReconciliationLedger';
import {
  Button,
  EmptyState,
  ErrorBanner,
  QueryView,
  Screen,
  Select,
  Stack,
} from '@/components/ui/primitives';
import { FieldPair } from '@/components/ui/setup/FieldPair';
import { sizes } from '@/constants/layout';
import type { OperationInput } from '@/domain/api';
import type { DailyTotals } from '@/domain/model/report';
import { listDates } from '@/domain/reports/dateRange';
import { REPORT_METRICS } from '@/domain/reports/metrics';
import { listReportPeriods } from '@/domain/reports/reportPeriods';
import { useNow } from '@/hooks/useNow';
import { useDailyTotals, useShareReconciliation } from '@/hooks/useReports';
import { useServiceAreas } from '@/hooks/useServiceAreas';

import { SearchButton } from '../search/SearchButton';
import { WaitlistSection } from './WaitlistSection';

/** Not a valid id, so no area can have it. */
const ALL_AREAS = '*';

interface PeriodReportProps {
  scope: OperationInput<'exportReconciliation'>;
  totalsOfAllAreas: DailyTotals[];
}

function PeriodReport({ scope, totalsOfAllAreas }: PeriodReportProps): ReactElement {
  const share = useShareReconciliation();
  const totals = totalsOfAllAreas.filter(
    (day) => scope.serviceAreaId === null || day.serviceAreaId === scope.serviceAreaId,
  );
  if (totals.length === 0) {
    return (
      <EmptyState
        icon="bar-chart-outline"
        title="No finished orders"
        message="Try another period or city. New fills show here within five minutes."
      />
    );
  }
  return (
    <Columns>
      {REPORT_METRICS.map((metric) => (
        <MetricCard key={metric.title} metric={metric} dates={listDates(scope)} totals={totals} />
      ))}
      <ReconciliationLedger totals={totals}>
        <ErrorBanner error={share.error} />
        <Button
          label="Export CSV"
          icon="download-outline"
          variant="secondary"
          size="small"
          isLoading={share.isPending}
          onPress={() => share.mutate(scope)}
        />
      </ReconciliationLedger>
    </Columns>
  );
}

export function ReportsScreen(): ReactElement {
  const periods = listReportPeriods(useNow());
  const areas = useServiceAreas().data ?? [];
  const [periodLabel, setPeriodLabel] = useState(periods[0].label);
  const [areaId, setAreaId] = useState(ALL_AREAS);
  const { startDate, endDate } = periods.find(({ label }) => label === periodLabel) ?? periods[0];
  const scope = { startDate, endDate, serviceAreaId: areaId === ALL_AREAS ? null : areaId };
  const totalsQuery = useDailyTotals(scope);

  const periodOptions = periods.map(({ label }) => ({ value: label, label }));
  const areaOptions = [
    { value: ALL_AREAS, label: 'All cities' },
    ...areas.map((area) => ({ value: area.id, label: area.city })),
  ];

  return (
    <Screen title="Reports" subtitle="Updated every five minutes" action={<SearchButton />} isWide>
      <Stack style={{ maxWidth: sizes.contentMaxWidth }}>
        <FieldPair>
          <Select
            label="Period"
            options={periodOptions}
            value={periodLabel}
            isSearchable={false}
            onChange={setPeriodLabel}
          />
          <Select
            label="City"
            options={areaOptions}
            value={areaId}
            isSearchable={false}
            onChange={setAreaId}
          />
        </FieldPair>
      </Stack>
      <QueryView query={totalsQuery}>
        {(totals) => <PeriodReport scope={scope} totalsOfAllAreas={totals} />}
      </QueryView>
      <WaitlistSection />
    </Screen>
  );
}
