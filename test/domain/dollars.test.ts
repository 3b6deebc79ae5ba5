import fc from 'fast-check';

import { formatCents } from '@/domain/format';
import { dollarsField } from '@/domain/schemas/dollars';

test.each([
  ['12', 1200],
  ['12.5', 1250],
  ['12,50', 1250],
  [' $ 12.50 ', 1250],
  ['.29', 29],
  ['85.92', 8592],
])('%j is %i cents', (text, expectedCents) => {
  expect(dollarsField(8592).validateSync(text)).toBe(expectedCents);
});

test.each(['', '0', '-5', '85.93', '1.005', '1,000', '1e1', 'ten'])(
  '%j is refused with the allowed range',
  (text) => {
    expect(() => dollarsField(8592).validateSync(text)).toThrow('Enter an amount from $0.01 to $85.92.');
  },
);

test('every displayed amount under $1,000 parses back to its cents', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 99_999 }),
      (cents) => dollarsField(cents).validateSync(formatCents(cents)) === cents,
    ),
    { seed: 1 },
  );
});
