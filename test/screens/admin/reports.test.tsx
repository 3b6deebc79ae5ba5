import { screen } from '@testing-library/react-native';

import { DAY_MS, formatDate, toLocalDate } from '@/domain/time';

import { buildUser } from '@/test/support/documentBuilders';
import { renderApp } from '@/test/support/renderApp';

function getPastDate(daysAgo: number) {
  return toLocalDate(Date.now() - daysAgo * DAY_MS, 600);
}

function buildDailyTotals(serviceAreaId: string, serviceDate: string, deliveredCount: number) {
  return {
    id: `${serviceAreaId}_${serviceDate}`,
    serviceAreaId,
    serviceDate,
    deliveredCount,
    onTimeCount: 0,
    failedCount: 0,
    cancelledCount: 0,
    centilitres: 0,
    billedCents: 0,
    capturedCents: 0,
    refundedCents: 0,
    owingCents: 0,
    waivedCents: 0,
    awaitingApprovalCents: 0,
    inProgressCents: 0,
  };
}

function renderReports(dailyTotals) {
  return renderApp({
    user: buildUser({ role: 'admin' }),
    path: 'reports',
    documents: { dailyTotals },
    operations: { getWaitlistCounts: () => [] },
  });
}

test('a day’s bar adds up its cities', async () => {
  const date = getPastDate(2);
  await renderReports([buildDailyTotals('sydney', date, 30), buildDailyTotals('adelaide', date, 12)]);

  expect(await screen.findByLabelText('Fills by day')).toHaveAccessibilityValue({
    text: `${formatDate(date, 'EEE d MMM')}: 42 fills`,
  });
});

test('a period with no orders says so instead of drawing empty charts', async () => {
  await renderReports([buildDailyTotals('sydney', getPastDate(10), 30)]);

  expect(await screen.findByText('No finished orders')).toBeOnTheScreen();
});
