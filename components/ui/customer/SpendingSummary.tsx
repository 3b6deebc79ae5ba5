import keyBy from 'lodash/keyBy';
import sumBy from 'lodash/sumBy';
import type { ReactElement } from 'react';

import { BarChart, type Bar } from '@/components/ui/charts/BarChart';
import { Card, ChipGroup, Row, StatTile, type Option } from '@/components/ui/primitives';
import { formatCents, formatCount, formatLitres } from '@/domain/format';
import type { MonthlySpending } from '@/domain/model/report';
import { formatDate } from '@/domain/time';

export type SpendingMeasure = 'costCents' | 'centilitres' | 'savingCents';

const MEASURE_OPTIONS: Option<SpendingMeasure>[] = [
  { value: 'costCents', label: 'Cost' },
  { value: 'centilitres', label: 'Litres' },
  { value: 'savingCents', label: 'Saving' },
];

function formatMeasure(measure: SpendingMeasure, value: number): string {
  return measure === 'centilitres' ? formatLitres(value / 100) : formatCents(value);
}

interface SpendingSummaryProps {
  months: string[];
  spending: MonthlySpending[];
  measure: SpendingMeasure;
  onMeasureChange: (measure: SpendingMeasure) => void;
}

export function SpendingSummary({
  months,
  spending,
  measure,
  onMeasureChange,
}: SpendingSummaryProps): ReactElement {
  const spendingByMonth = keyBy(spending, 'month');
  const formatTotal = (totalMeasure: SpendingMeasure): string =>
    formatMeasure(totalMeasure, sumBy(spending, totalMeasure));
  const bars = months.map((month): Bar => {
    const value = spendingByMonth[month]?.[measure] ?? 0;
    return {
      label: formatDate(month, 'MMMM yyyy'),
      axisLabel: formatDate(month, 'MMMMM'),
      value,
      valueLabel: formatMeasure(measure, value),
    };
  });

  return (
    <>
      <Row wrap align="stretch">
        <StatTile
          label="Spent"
          value={formatTotal('costCents')}
          detail={`${formatCount(sumBy(spending, 'fillCount'), 'fill')} · ${formatTotal('centilitres')}`}
        />
        <StatTile
          label="Saved"
          tone="success"
          value={formatTotal('savingCents')}
          detail="against the area average"
        />
      </Row>
      <Card gap="lg">
        <ChipGroup label="Chart shows" options={MEASURE_OPTIONS} value={measure} onChange={onMeasureChange} />
        <BarChart label="By month" bars={bars} />
      </Card>
    </>
  );
}
