import { listDeliveryWindows } from '@/functions/src/serviceAreas/windows';

const ADELAIDE = { timezone: 'Australia/Adelaide', openingHour: 6, closingHour: 20 };
const OVERNIGHT = { ...ADELAIDE, openingHour: 0, closingHour: 6 };

const listWindows = (isoTime, area = ADELAIDE) => listDeliveryWindows(area, Date.parse(isoTime));
const listDates = (isoTime) => [...new Set(listWindows(isoTime).map((window) => window.serviceDate))];

test('labels a day’s windows', () => {
  expect(listWindows('2027-06-01T21:00+09:30').map((window) => window.windowLabel)).toEqual([
    '6–8 am',
    '8–10 am',
    '10 am–12 pm',
    '12–2 pm',
    '2–4 pm',
    '4–6 pm',
    '6–8 pm',
  ]);
});

test('offers a window that starts in exactly two hours', () => {
  expect(listWindows('2027-06-01T08:00+09:30')[0]).toEqual({
    windowStart: Date.parse('2027-06-01T10:00+09:30'),
    windowEnd: Date.parse('2027-06-01T12:00+09:30'),
    windowLabel: '10 am–12 pm',
    serviceDate: '2027-06-01',
    utcOffsetMinutes: 570,
  });
});

test('omits a window that starts in just under two hours', () => {
  expect(listWindows('2027-06-01T08:00:00.001+09:30')[0].windowLabel).toBe('12–2 pm');
});

test.each([
  ['starts', '2027-10-02T15:00+09:30', '2027-10-02T18:00+09:30', '2027-10-03T06:00+10:30', [570, 630]],
  ['ends', '2027-04-03T15:00+10:30', '2027-04-03T18:00+10:30', '2027-04-04T06:00+09:30', [630, 570]],
])(
  'keeps local hours when daylight saving %s overnight',
  (_change, now, lastToday, firstTomorrow, offsets) => {
    expect(listWindows(now).slice(0, 2)).toMatchObject([
      { windowStart: Date.parse(lastToday), windowLabel: '6–8 pm', utcOffsetMinutes: offsets[0] },
      { windowStart: Date.parse(firstTomorrow), windowLabel: '6–8 am', utcOffsetMinutes: offsets[1] },
    ]);
  },
);

test.each([
  ['late before a 23-hour day', '2027-10-02T23:30+09:30', ['2027-10-03']],
  ['early in a 25-hour day', '2027-04-04T00:15+10:30', ['2027-04-04', '2027-04-05']],
])('offers only today and tomorrow %s', (_description, now, expectedDates) => {
  expect(listDates(now)).toEqual(expectedDates);
});

test('omits the window whose start hour daylight saving skips', () => {
  expect(listWindows('2027-10-02T12:00+09:30', OVERNIGHT).map((window) => window.windowLabel)).toEqual([
    '12–2 am',
    '4–6 am',
  ]);
});

test('offers the window once when its start hour repeats', () => {
  expect(listWindows('2027-04-03T12:00+10:30', OVERNIGHT).map((window) => window.windowStart)).toEqual(
    ['2027-04-04T00:00+10:30', '2027-04-04T02:00+09:30', '2027-04-04T04:00+09:30'].map(Date.parse),
  );
});

test('offers tomorrow’s last window in an area that closes at midnight', () => {
  expect(listWindows('2027-04-03T00:00+10:30', { ...ADELAIDE, closingHour: 24 }).at(-1)).toMatchObject({
    serviceDate: '2027-04-04',
    windowLabel: '10 pm–12 am',
  });
});
