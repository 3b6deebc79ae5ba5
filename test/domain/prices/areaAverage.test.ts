import fc from 'fast-check';

import { calculateAreaAverage, selectStations } from '@/domain/prices/areaAverage';
import { calculateCoverage } from '@/domain/prices/coverage';
import { DAY_MS } from '@/domain/time';
import { moveNorth, SYDNEY_CENTRE } from '@/test/support/priceBuilders';

const NOW = Date.parse('2027-03-01T00:00:00Z');

function buildPrice(stationId, distanceKm, overrides = {}) {
  return {
    stationId,
    name: stationId,
    ...moveNorth(distanceKm),
    centsPerLitre: 200,
    observedAt: NOW,
    ...overrides,
  };
}

function buildPrices(amounts) {
  return amounts.map((centsPerLitre, index) => buildPrice(`s${index}`, 0.1 * index, { centsPerLitre }));
}

const selectIds = (prices) => selectStations(prices, SYDNEY_CENTRE, NOW).map((station) => station.id);
const calculateAverage = (amounts) =>
  calculateAreaAverage(selectStations(buildPrices(amounts), SYDNEY_CENTRE, NOW));

test('averages only the nearest eight stations', () => {
  expect(calculateAverage([200, 202, 204, 206, 210, 212, 214, 216, 500]).avgCentsPerLitre).toBe(208);
});

test('selects the nearest eight within 5 km, however the stations are spread', () => {
  const distancesArbitrary = fc.uniqueArray(fc.nat({ max: 60 }), { maxLength: 50, size: 'max' });
  const property = fc.property(distancesArbitrary, (hectometres) => {
    const prices = hectometres.map((distance) => buildPrice(String(distance), distance / 10 + 0.01));
    const nearest = hectometres.filter((distance) => distance < 50).sort((left, right) => left - right);
    expect(selectIds(prices)).toEqual(nearest.slice(0, 8).map(String));
  });
  fc.assert(property, { seed: 1 });
});

test('rounds half up to a tenth of a cent', () => {
  expect(calculateAverage([200.1, 200.2, 200.1, 200.2]).avgCentsPerLitre).toBe(200.2);
});

test('three stations give an average', () => {
  expect(calculateAverage([200, 201, 203]).avgCentsPerLitre).toBe(201.3);
});

test('two stations give none', () => {
  expect(calculateAverage([200, 201])).toEqual({ avgCentsPerLitre: null, stations: [] });
});

test('counts a station up to 5 km north', () => {
  expect(selectIds([buildPrice('inside', 4.999), buildPrice('outside', 5.001)])).toEqual(['inside']);
});

test('counts a station up to 5 km east, where a degree is shorter', () => {
  const prices = [buildPrice('inside', 0, { lng: 151.2634 }), buildPrice('outside', 0, { lng: 151.2635 })];
  expect(selectIds(prices)).toEqual(['inside']);
});

test('counts a price only while it is under 24 hours old', () => {
  const prices = [
    buildPrice('fresh', 1, { observedAt: NOW - DAY_MS + 1 }),
    buildPrice('stale', 1, { observedAt: NOW - DAY_MS }),
  ];
  expect(selectIds(prices)).toEqual(['fresh']);
});

test('a stale station does not displace a farther fresh one', () => {
  const stalePrices = buildPrices(Array(8).fill(200)).map((price) => ({ ...price, observedAt: 0 }));
  expect(selectIds([...stalePrices, buildPrice('far', 4)])).toEqual(['far']);
});

test('orders equal distances by price, then by id as text', () => {
  const prices = [buildPrice('9', 1), buildPrice('10', 1), buildPrice('cheap', -1, { centsPerLitre: 190 })];
  expect(selectIds(prices)).toEqual(['cheap', '10', '9']);
});

test('the average is within half a tenth of the exact mean', () => {
  const amounts = fc.array(fc.integer({ min: 800, max: 6000 }), { minLength: 3, maxLength: 8 });
  fc.assert(
    fc.property(amounts, (tenths) => {
      const exactMean = tenths.reduce((total, value) => total + value) / tenths.length / 10;
      const { avgCentsPerLitre } = calculateAverage(tenths.map((value) => value / 10));
      return Math.abs(avgCentsPerLitre - exactMean) < 0.050001;
    }),
    { seed: 1 },
  );
});

describe('calculateCoverage', () => {
  const prices = {
    premium95: buildPrices([190, 191]),
    premium98: buildPrices([200, 201, 202]),
    premiumDiesel: [],
  };

  test('counts stations even when they are too few for an average', () => {
    const { stationCounts } = calculateCoverage([{ id: 'a', ...SYDNEY_CENTRE, active: true }], prices, NOW);
    expect(stationCounts).toEqual({ a: { premium95: 2, premium98: 3, premiumDiesel: 0 } });
  });

  test('leaves inactive car parks out of the averages', () => {
    const { averages } = calculateCoverage([{ id: 'a', ...SYDNEY_CENTRE, active: false }], prices, NOW);
    expect(averages.premium98).toBeNull();
  });
});
