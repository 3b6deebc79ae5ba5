import sumBy from 'lodash/sumBy';

import { formatCents, formatCount, formatLitres } from '../format';
import type { OrderTotals } from '../model/report';

export interface ReportMetric {
  title: string;
  description: string;
  /** Null for a rate over no orders. */
  calculateValue: (totals: OrderTotals[]) => number | null;
  formatValue: (value: number) => string;
}

function calculatePercent(count: number, totalCount: number): number | null {
  return totalCount === 0 ? null : (100 * count) / totalCount;
}

function formatPercent(percent: number): string {
  return `${Number(percent.toFixed(1))}%`;
}

export const REPORT_METRICS: ReportMetric[] = [
  {
    title: 'Fills',
    description: 'Orders delivered',
    calculateValue: (totals) => sumBy(totals, 'deliveredCount'),
    formatValue: (count) => formatCount(count, 'fill'),
  },
  {
    title: 'Litres',
    description: 'Fuel billed',
    calculateValue: (totals) => sumBy(totals, 'centilitres') / 100,
    formatValue: formatLitres,
  },
  {
    title: 'Revenue',
    description: 'Captured less refunds, with GST',
    calculateValue: (totals) => sumBy(totals, 'capturedCents') - sumBy(totals, 'refundedCents'),
    formatValue: formatCents,
  },
  {
    title: 'On time',
    description: 'Fills done by the end of their window',
    calculateValue: (totals) =>
      calculatePercent(sumBy(totals, 'onTimeCount'), sumBy(totals, 'deliveredCount')),
    formatValue: formatPercent,
  },
  {
    title: 'Failure rate',
    description: 'Visits with no car or no access',
    calculateValue: (totals) => {
      const failedCount = sumBy(totals, 'failedCount');
      return calculatePercent(failedCount, failedCount + sumBy(totals, 'deliveredCount'));
    },
    formatValue: formatPercent,
  },
];
