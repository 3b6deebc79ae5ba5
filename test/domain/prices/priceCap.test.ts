import fc from 'fast-check';

import { calculateDeliveryPrice, calculateQuotedPrice } from '@/domain/prices/priceCap';

const price = fc.integer({ min: 800, max: 6000 }).map((tenths) => tenths / 10);
const buildLocalPrices = (listCentsPerLitre, avgCentsPerLitre) => ({
  listCentsPerLitre,
  avgCentsPerLitre,
  stations: [],
});

test.each([
  { list: 210, average: 208, expected: 208 },
  { list: 205.9, average: 208, expected: 205.9 },
])('quotes $expected for a list price of $list and an average of $average', ({ list, average, expected }) => {
  expect(calculateQuotedPrice(buildLocalPrices(list, average), 0).centsPerLitre).toBe(expected);
});

test('gives no quote without a list price', () => {
  expect(calculateQuotedPrice(buildLocalPrices(null, 208), 0)).toBeNull();
});

test('gives no quote without an average', () => {
  expect(calculateQuotedPrice(buildLocalPrices(210, null), 0)).toBeNull();
});

test('the charged price is one of the list price, average and quote, and exceeds none of them', () => {
  fc.assert(
    fc.property(fc.option(price), fc.option(price), price, (list, average, quoted) => {
      const { centsPerLitre } = calculateDeliveryPrice(buildLocalPrices(list, average), quoted, 0);
      const caps = [list, average, quoted].filter((cap) => cap !== null);
      return caps.includes(centsPerLitre) && caps.every((cap) => centsPerLitre <= cap);
    }),
    { seed: 1, numRuns: 1000 },
  );
});
