import fc from 'fast-check';

import { calculateFuelCents, calculateGstCents } from '@/domain/money';

test.each([
  [38.5, 205, 7893],
  [40, 208, 8320],
  [8.2, 182.5, 1497],
  [0, 208, 0],
])('%d L at %d c/L costs %d c', (litres, centsPerLitre, expectedCents) => {
  expect(calculateFuelCents(litres, centsPerLitre)).toBe(expectedCents);
});

test('fuel cost equals exact integer arithmetic rounded half up', () => {
  const property = fc.property(
    fc.integer({ min: 0, max: 20_000 }),
    fc.integer({ min: 800, max: 6000 }),
    (centilitres, tenthsOfCent) => {
      const expectedCents = Number((BigInt(centilitres) * BigInt(tenthsOfCent) + 500n) / 1000n);
      expect(calculateFuelCents(centilitres / 100, tenthsOfCent / 10)).toBe(expectedCents);
    },
  );
  fc.assert(property, { seed: 1, numRuns: 2000 });
});

test.each([
  [8592, 781],
  [699, 64],
  [1100, 100],
])('the GST in %d c is %d c', (totalCents, expectedCents) => {
  expect(calculateGstCents(totalCents)).toBe(expectedCents);
});
