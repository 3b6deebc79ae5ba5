import groupBy from 'lodash/groupBy';
import type { ReactElement } from 'react';

import { BarChart, type Bar } from '@/components/ui/charts/BarChart';
import { Card, Divider, Stack, Text } from '@/components/ui/primitives';
import type { DailyTotals } from '@/domain/model/report';
import type { ReportMetric } from '@/domain/reports/metrics';
import { formatDate } from '@/domain/time';

interface MetricCardProps {
  metric: ReportMetric;
  /** One bar is drawn for each, whether or not `totals` has it. */
  dates: string[];
  totals: DailyTotals[];
}

export function MetricCard({ metric, dates, totals }: MetricCardProps): ReactElement {
  const formatValue = (value: number | null): string =>
    value === null ? 'No fills' : metric.formatValue(value);
  const totalsByDate = groupBy(totals, 'serviceDate');
  const bars = dates.map((date): Bar => {
    const value = metric.calculateValue(totalsByDate[date] ?? []);
    return {
      label: formatDate(date, 'EEE d MMM'),
      axisLabel: formatDate(date, 'EEE'),
      value: value ?? 0,
      valueLabel: formatValue(value),
    };
  });
  return (
    <Card accessibilityLabel={metric.title}>
      <Stack gap="xs">
        <Text role="heading" variant="label" color="muted">
          {metric.title}
        </Text>
        <Text variant="display">{formatValue(metric.calculateValue(totals))}</Text>
        <Text variant="small" color="muted">
          {metric.description}
        </Text>
      </Stack>
      <Divider />
      <BarChart label={`${metric.title} by day`} bars={bars} />
    </Card>
  );
}
