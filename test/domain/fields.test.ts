import { OPERATIONS } from '@/domain/api';
import { pumpReadingSchema } from '@/domain/api/jobs';
import { mobileField, parseDecimal, stringField } from '@/domain/schemas/fields';

test.each([
  '0412 345 678',
  '+61 412-345-678',
  '61412345678',
  '(04) 1234 5678',
  '+61 (0)412.345.678',
  '412345678',
])('reads the mobile %s', (text) => {
  expect(mobileField.validateSync(text)).toBe('+61412345678');
});

test.each(['02 9374 4000', '0412 345 67', '+64 412 345 678'])('refuses the mobile %s', (text) => {
  expect(() => mobileField.validateSync(text)).toThrow('Australian mobile');
});

test.each(['38.5', '38,5', ' 38.50 '])('reads "%s" as 38.5', (text) => {
  expect(parseDecimal(text)).toBe(38.5);
});

test.each(['1,000', '3 8', '1e3', '0x10', ''])('does not guess a number for "%s"', (text) => {
  expect(parseDecimal(text)).toBeNaN();
});

test.each([
  [{ deliveredLitres: 200, meterReading: 200 }, true],
  [{ deliveredLitres: 200.01, meterReading: 500 }, false],
  [{ deliveredLitres: -0.01, meterReading: 500 }, false],
  [{ deliveredLitres: 38.555, meterReading: 500 }, false],
  [{ deliveredLitres: '38,5', meterReading: '38,49' }, false],
])('the pump reading %j is valid: %s', (reading, expected) => {
  expect(pumpReadingSchema.isValidSync(reading)).toBe(expected);
});

test.each([
  ['9 L', { requestedLitres: 9 }, false],
  ['10 L', { requestedLitres: 10 }, true],
  ['120 L', { requestedLitres: 120 }, true],
  ['121 L', { requestedLitres: 121 }, false],
  ['a fill that also names litres', { amountType: 'fill' }, false],
  ['500 characters of notes', { notes: 'x'.repeat(500) }, true],
  ['501 characters of notes', { notes: 'x'.repeat(501) }, false],
  ['a bay of 120 characters', { bay: 'x'.repeat(120) }, true],
  ['a bay of 121 characters', { bay: 'x'.repeat(121) }, false],
])('validates an order with %s', (_name, overrides, expected) => {
  const ids = { orderId: 'order-1', carId: 'car-1', quoteId: 'quote-1' };
  const input = {
    ...ids,
    windowStart: 0,
    amountType: 'litres',
    requestedLitres: 40,
    serviceFeeCents: 699,
    isStaffConfirmed: false,
  };

  expect(OPERATIONS.placeOrder.input.isValidSync({ ...input, ...overrides })).toBe(expected);
});

test.each([
  [300_000, true],
  [300_001, false],
])('a photo of %d bytes is valid: %s', (byteCount, expected) => {
  const jpegBase64 = Buffer.concat([Buffer.from([0xff, 0xd8, 0xff])], byteCount).toString('base64');

  expect(
    OPERATIONS.uploadJobPhoto.input.isValidSync({ orderId: 'order-1', actionId: 'action-1', jpegBase64 }),
  ).toBe(expected);
});

test('text keeps a whole emoji and loses half of one', () => {
  expect(stringField().cast('Bay \u{1F697}\uD83D')).toBe('Bay \u{1F697}');
});
