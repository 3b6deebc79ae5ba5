import { listDates } from '@/domain/reports/dateRange';
import { REPORT_METRICS } from '@/domain/reports/metrics';
import { listReportPeriods } from '@/domain/reports/reportPeriods';

const SYDNEY_MORNING = Date.parse('2028-03-01T07:00:00+11:00');

function calculateMetric(title, totals) {
  return REPORT_METRICS.find((metric) => metric.title === title).calculateValue(totals);
}

test('the last 7 days end on the Australian date, not the UTC date', () => {
  expect(listReportPeriods(SYDNEY_MORNING)[0]).toEqual({
    label: 'Last 7 days',
    startDate: '2028-02-24',
    endDate: '2028-03-01',
  });
});

test('a month runs from its first day to its last', () => {
  expect(listReportPeriods(SYDNEY_MORNING)).toContainEqual({
    label: 'February 2028',
    startDate: '2028-02-01',
    endDate: '2028-02-29',
  });
});

test('a range lists both of its end dates', () => {
  expect(listDates({ startDate: '2027-12-31', endDate: '2028-01-02' })).toEqual([
    '2027-12-31',
    '2028-01-01',
    '2028-01-02',
  ]);
});

test('the on-time rate weights each day by its fills', () => {
  const totals = [
    { deliveredCount: 1, onTimeCount: 0 },
    { deliveredCount: 9, onTimeCount: 9 },
  ];

  expect(calculateMetric('On time', totals)).toBe(90);
});

test('the failure rate leaves out cancelled orders', () => {
  expect(calculateMetric('Failure rate', [{ deliveredCount: 3, failedCount: 1, cancelledCount: 6 }])).toBe(
    25,
  );
});

test.each(['On time', 'Failure rate'])('%s has no value for a day with no orders', (title) => {
  expect(calculateMetric(title, [])).toBeNull();
});

test('revenue is what was captured less what was refunded', () => {
  expect(calculateMetric('Revenue', [{ capturedCents: 8592, refundedCents: 1000, owingCents: 500 }])).toBe(
    7592,
  );
});
