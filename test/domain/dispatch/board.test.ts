import { groupOrders, listWindowRanges } from '@/domain/dispatch/board';
import { buildRoster, describeLastContact } from '@/domain/dispatch/roster';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/time';

const NOW = Date.parse('2027-03-01T07:00:00+11:00');

test('orders are grouped by window and car park', () => {
  const groups = groupOrders([
    { id: 'a', windowStart: 1, carParkId: 'kent' },
    { id: 'b', windowStart: 1, carParkId: 'kent' },
    { id: 'c', windowStart: 1, carParkId: 'york' },
    { id: 'd', windowStart: 2, carParkId: 'kent' },
  ]);
  expect(groups).toMatchObject([
    { isFirstInWindow: true, orders: [{ id: 'a' }, { id: 'b' }] },
    { isFirstInWindow: false, orders: [{ id: 'c' }] },
    { isFirstInWindow: true, orders: [{ id: 'd' }] },
  ]);
});

test('the window filter lists each day followed by its windows', () => {
  const windows = [
    { windowStart: 1, windowLabel: '2–4 pm', serviceDate: '2027-03-01', utcOffsetMinutes: 660 },
    { windowStart: 2, windowLabel: '4–6 pm', serviceDate: '2027-03-01', utcOffsetMinutes: 660 },
    { windowStart: 3, windowLabel: '6–8 am', serviceDate: '2027-03-02', utcOffsetMinutes: 660 },
  ];
  expect(listWindowRanges(windows, NOW)).toMatchObject([
    { label: 'Today and tomorrow' },
    { label: 'Today', from: 1, to: 2 },
    { label: 'Today, 2–4 pm', from: 1, to: 1 },
    { label: 'Today, 4–6 pm', from: 2, to: 2 },
    { label: 'Tomorrow', from: 3, to: 3 },
    { label: 'Tomorrow, 6–8 am', from: 3, to: 3 },
  ]);
});

test('the roster lists the area’s drivers, those on shift first', () => {
  const buildDriver = (name, serviceAreaId = 'sydney') => ({
    id: name,
    name,
    role: 'driver',
    serviceAreaIds: [serviceAreaId],
  });
  const shift = { serviceAreaId: 'sydney', endsAt: NOW + HOUR_MS };
  const records = {
    staff: [buildDriver('Ada'), buildDriver('Ben'), buildDriver('Cy'), buildDriver('Di', 'perth')],
    statuses: [
      { id: 'Ben', shift, lastContactAt: NOW - 20 * MINUTE_MS },
      { id: 'Cy', shift, lastContactAt: NOW - 19 * MINUTE_MS },
    ],
    routes: [],
  };
  expect(buildRoster(records, 'sydney', NOW)).toMatchObject([
    { name: 'Ben', availability: 'unreachable' },
    { name: 'Cy', availability: 'available' },
    { name: 'Ada', availability: 'offShift' },
  ]);
});

test.each([
  [-5000, 'Last contact just now'],
  [4.5 * MINUTE_MS, 'Last contact 4 min ago'],
  [HOUR_MS, 'Last contact 1 hour ago'],
  [3 * DAY_MS, 'Last contact 3 days ago'],
])('a contact %d ms ago reads "%s"', (elapsedMs, expected) => {
  expect(describeLastContact({ lastContactAt: NOW - elapsedMs }, NOW)).toBe(expected);
});
