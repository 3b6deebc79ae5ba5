import fc from 'fast-check';
import attempt from 'lodash/attempt';

import { mergePrices, parseFeed, selectCurrentPrices } from '@/domain/prices/feed';
import { REJECTION_LABELS } from '@/domain/prices/feedRecord';
import { Refusal } from '@/domain/refusal';

const NOW = Date.parse('2027-03-01T00:00:00Z');
const RAW_RECORD = {
  stationId: '42',
  name: 'Metro Fuel',
  lat: -33.87,
  lng: 151.2,
  grade: 'premium98',
  centsPerLitre: 208.9,
  observedAt: '2027-03-01T00:00:00Z',
};
const RECORD = { ...RAW_RECORD, observedAt: NOW };

const parseRecord = (overrides) => parseFeed(JSON.stringify([{ ...RAW_RECORD, ...overrides }]), NOW);

test.each([
  { stationId: 42 },
  { stationId: ' 42 ' },
  { lat: '-33.87', lng: '151.2', centsPerLitre: '208.9' },
  { grade: 'PREMIUM98' },
  { grade: 'Premium 98' },
  { observedAt: '2027-03-01T10:30:00+10:30' },
  { observedAt: '2027-03-01 08:00:00.000+0800' },
  { brand: 'an extra field' },
])('reads %j like the clean record', (overrides) => {
  expect(parseRecord(overrides)).toEqual({ records: [RECORD], rejected: [] });
});

test.each([
  { stationId: 'nsw/42' },
  { centsPerLitre: 80 },
  { centsPerLitre: 600 },
  { observedAt: '2027-03-01T00:05:00Z' },
  { name: null },
])('accepts %j', (overrides) => {
  expect(parseRecord(overrides).records).toHaveLength(1);
});

test.each([
  [{ centsPerLitre: null }, 'noPrice'],
  [{ centsPerLitre: '' }, 'noPrice'],
  [{ centsPerLitre: 0 }, 'priceOutOfRange'],
  [{ centsPerLitre: 79.9 }, 'priceOutOfRange'],
  [{ centsPerLitre: 600.1 }, 'priceOutOfRange'],
  [{ lat: null }, 'badCoordinates'],
  [{ lat: 0, lng: 0 }, 'badCoordinates'],
  [{ lat: 151.2, lng: -33.87 }, 'badCoordinates'],
  [{ observedAt: '2027-03-01T00:00:00' }, 'timeWithoutZone'],
  [{ observedAt: '2027-02-30T00:00:00Z' }, 'badTime'],
  [{ observedAt: '01/03/2027' }, 'badTime'],
  [{ observedAt: '2027-03-01T00:05:00.001Z' }, 'futureTime'],
  [{ stationId: null }, 'noStationId'],
  [{ grade: null }, 'malformedRecord'],
])('rejects %j as %s', (overrides, cause) => {
  expect(parseRecord(overrides)).toMatchObject({ records: [], rejected: [{ index: 0, cause }] });
});

test('skips another grade silently, even with an invalid price', () => {
  expect(parseRecord({ grade: 'e10', centsPerLitre: 0 })).toEqual({ records: [], rejected: [] });
});

test('keeps the valid records around an invalid one', () => {
  expect(parseFeed(JSON.stringify([RAW_RECORD, null, RAW_RECORD]), NOW).records).toHaveLength(2);
});

test('ignores a byte order mark', () => {
  expect(parseFeed(`\uFEFF${JSON.stringify([RAW_RECORD])}`, NOW).records).toEqual([RECORD]);
});

test('within a poll the newest record wins, then the cheaper', () => {
  const records = [
    { ...RECORD, centsPerLitre: 150, observedAt: NOW - 1 },
    { ...RECORD, centsPerLitre: 210 },
    RECORD,
  ];
  expect(selectCurrentPrices(records).premium98).toEqual([RECORD]);
});

test('an older polled price does not replace a stored one', () => {
  expect(mergePrices([RECORD], [{ ...RECORD, observedAt: NOW - 1 }])).toEqual([RECORD]);
});

test('any text is either parsed or refused', () => {
  fc.assert(
    fc.property(fc.oneof(fc.string({ unit: 'binary' }), fc.json()), (text) => {
      const result = attempt(parseFeed, text, NOW);
      return result instanceof Refusal || Array.isArray(result.records);
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('any value in any field gives a usable record, a skip or a named cause', () => {
  fc.assert(
    fc.property(fc.constantFrom(...Object.keys(RAW_RECORD)), fc.jsonValue(), (field, value) => {
      const { records, rejected } = parseRecord({ [field]: value });
      const numbers = records.flatMap((record) => [
        record.lat,
        record.lng,
        record.centsPerLitre,
        record.observedAt,
      ]);
      return numbers.every(Number.isFinite) && rejected.every(({ cause }) => cause in REJECTION_LABELS);
    }),
    { seed: 1, numRuns: 1000 },
  );
});
