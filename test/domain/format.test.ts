import { formatCents, formatLitres, formatSpot } from '@/domain/format';
import { formatDateTime } from '@/domain/time';

test.each([
  [8592, '$85.92'],
  [123_456_789, '$1,234,567.89'],
  [-500, '−$5.00'],
])('formats %d c as %s', (cents, expected) => {
  expect(formatCents(cents)).toBe(expected);
});

test.each([
  [40, '40 L'],
  [0.1 + 0.2, '0.3 L'],
  [1234.56, '1,234.56 L'],
])('formats %d litres as %s', (litres, expected) => {
  expect(formatLitres(litres)).toBe(expected);
});

test.each([
  [{ level: 'B2', bay: '14' }, 'Level B2 · Bay 14'],
  [{ level: 'Level 3', bay: '' }, 'Level 3'],
])('formats the spot %j as %s', (spot, expected) => {
  expect(formatSpot(spot)).toBe(expected);
});

test.each([
  ['2027-03-01T00:05:00+10:30', 'Today, 12:05 am'],
  ['2027-03-02T12:00:00+10:30', 'Tomorrow, 12:00 pm'],
  ['2027-02-26T14:30:00+10:30', 'Fri 26 Feb, 2:30 pm'],
  ['2026-12-30T09:00:00+10:30', '30 Dec 2026, 9:00 am'],
])('formats %s at its own UTC offset as %s', (time, expected) => {
  expect(formatDateTime(Date.parse(time), 630, Date.parse('2027-03-01T23:50:00+10:30'))).toBe(expected);
});
