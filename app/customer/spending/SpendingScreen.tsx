import range from 'lodash/range';
import { useState, type ReactElement } from 'react';

import { SpendingSummary, type SpendingMeasure } from '@/components/ui/customer/SpendingSummary';
import { ChipGroup, QueryView, Screen } from '@/components/ui/primitives';
import {
  formatFinancialYear,
  getFinancialYear,
  listFinancialYearMonths,
} from '@/domain/reports/financialYear';
import { useNow } from '@/hooks/useNow';
import { useProfile } from '@/hooks/useProfile';
import { useMonthlySpending } from '@/hooks/useSpending';

import { SpendingExports } from './SpendingExports';

export function SpendingScreen(): ReactElement {
  const currentYear = getFinancialYear(useNow());
  const firstYear = getFinancialYear(useProfile().createdAt);
  const [startYear, setStartYear] = useState(currentYear);
  const [measure, setMeasure] = useState<SpendingMeasure>('costCents');
  const months = listFinancialYearMonths(startYear);
  const spending = useMonthlySpending(months);
  const yearOptions = range(currentYear, firstYear - 1, -1).map((year) => ({
    value: year,
    label: formatFinancialYear(year),
  }));

  return (
    <Screen title="Your spending" subtitle={`July ${startYear} to June ${startYear + 1}`}>
      {yearOptions.length > 1 && (
        <ChipGroup label="Financial year" options={yearOptions} value={startYear} onChange={setStartYear} />
      )}
      <QueryView
        query={spending}
        empty={{
          icon: 'stats-chart-outline',
          title: 'No fills this financial year',
          message: 'After a fill, you’ll see what you spent and saved here.',
        }}
      >
        {(monthlySpending) => (
          <>
            <SpendingSummary
              months={months}
              spending={monthlySpending}
              measure={measure}
              onMeasureChange={setMeasure}
            />
            <SpendingExports startYear={startYear} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
