import { calculateDayProgress, calculateLitresOnBoard, listWorkDays } from '@/domain/jobs/totals';
import { DAY_MS, HOUR_MS } from '@/domain/time';
import { buildDriverJob, buildWindow, WINDOW_START } from '@/test/support/jobBuilders';

function buildDelivery(deliveredLitres, finishedAt, overrides = {}) {
  return buildDriverJob({ status: 'delivered', deliveredLitres, finishedAt, ...overrides });
}

test('progress counts today’s and overdue jobs only', () => {
  const jobs = [
    buildDriverJob(buildWindow(WINDOW_START - DAY_MS)),
    buildDriverJob(),
    buildDriverJob(buildWindow(WINDOW_START + DAY_MS)),
    buildDelivery(30, WINDOW_START),
    buildDelivery(30, WINDOW_START - DAY_MS),
    buildDriverJob({ status: 'cancelled', finishedAt: WINDOW_START }),
  ];
  expect(calculateDayProgress(jobs, WINDOW_START)).toMatchObject({ doneCount: 1, jobCount: 3 });
});

test('litres to load use the set litres, else the tank size, else 70', () => {
  const jobs = [
    buildDriverJob({ requestedLitres: 40 }),
    buildDriverJob({ requestedLitres: null, car: { tankLitres: 55 } }),
    buildDriverJob({ requestedLitres: null, car: { tankLitres: null, fuelGrade: 'premiumDiesel' } }),
  ];
  expect(calculateDayProgress(jobs, WINDOW_START).litresToLoad).toEqual({
    premium95: 0,
    premium98: 95,
    premiumDiesel: 70,
  });
});

test('work days split at the area’s midnight and sum litres exactly', () => {
  const midnight = Date.parse('2027-03-02T00:00:00+11:00');
  const jobs = [
    buildDelivery(10.1, midnight - HOUR_MS),
    buildDelivery(20.2, midnight - 1),
    buildDelivery(5, midnight),
  ];
  expect(listWorkDays(jobs)).toMatchObject([
    { date: '2027-03-02', fillCount: 1, litres: { premium98: 5 } },
    { date: '2027-03-01', fillCount: 2, litres: { premium98: 30.3 } },
  ]);
});

describe('calculateLitresOnBoard', () => {
  const shift = {
    loadedAt: WINDOW_START,
    loadedLitres: { premium95: 100, premium98: 100, premiumDiesel: 0 },
  };

  test.each([
    ['a delivery since the load', buildDelivery(30, WINDOW_START + HOUR_MS), 70],
    ['a delivery before the load', buildDelivery(30, WINDOW_START - HOUR_MS), 100],
    [
      'an unsent delivery from a slow clock',
      buildDelivery(30, WINDOW_START - HOUR_MS, { syncState: 'pending' }),
      70,
    ],
    ['a delivery of more than was loaded', buildDelivery(120, WINDOW_START + HOUR_MS), 0],
  ])('after %s', (_description, job, expectedLitres) => {
    expect(calculateLitresOnBoard(shift, [job])).toEqual({
      ...shift.loadedLitres,
      premium98: expectedLitres,
    });
  });
});
