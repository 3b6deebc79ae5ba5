import { createReorderDraft, EMPTY_DRAFT, resolveDraft, resolveWindow } from '@/domain/orders/draft';
import { getOrderingRestriction } from '@/domain/orders/eligibility';
import { buildCar, buildCarPark, buildDeliveredOrder, buildWindow } from '@/test/support/documentBuilders';

const otherSpot = {
  carPark: buildCarPark({ id: 'car-park-2', type: 'workplace' }),
  level: '1',
  bay: '2',
  notes: '',
};

describe('resolveDraft', () => {
  test('defaults to a fill at the last spot of the first car without an open order', () => {
    const availableCar = buildCar({ id: 'car-2' });

    const selection = resolveDraft(EMPTY_DRAFT, [buildCar({ openOrderId: 'order-1' }), availableCar]);

    expect(selection).toMatchObject({
      car: availableCar,
      spot: availableCar.lastSpot,
      requestedLitres: null,
    });
  });

  test('keeps a car that is locked by the draft’s own submission', () => {
    const car = buildCar({ openOrderId: 'order-1' });

    expect(resolveDraft({ ...EMPTY_DRAFT, orderId: 'order-1' }, [car])?.car).toBe(car);
  });

  test('does not give a deleted car’s spot to another car', () => {
    const draft = { ...EMPTY_DRAFT, carId: 'deleted-car', spot: otherSpot };

    expect(resolveDraft(draft, [buildCar({ lastSpot: null })])?.spot).toBeNull();
  });

  test('limits the litres to the tank size', () => {
    const draft = { ...EMPTY_DRAFT, amountType: 'litres', litres: 60 };

    expect(resolveDraft(draft, [buildCar({ tankLitres: 45 })])?.requestedLitres).toBe(45);
  });

  test('needs a staff confirmation at a car park where the car has not been filled', () => {
    const draft = { ...EMPTY_DRAFT, carId: 'car-1', spot: otherSpot };

    expect(resolveDraft(draft, [buildCar()])?.isStaffConfirmed).toBe(false);
  });
});

describe('resolveWindow', () => {
  const windows = [
    buildWindow({ windowStart: 1, windowLabel: '10 am–12 pm', soldOut: true }),
    buildWindow({ windowStart: 2, windowLabel: '12–2 pm' }),
    buildWindow({ windowStart: 3, windowLabel: '2–4 pm' }),
  ];

  test('defaults to the first window that is not sold out', () => {
    expect(resolveWindow(EMPTY_DRAFT, windows)).toBe(windows[1]);
  });

  test('defaults a reorder to the same time of day', () => {
    expect(resolveWindow(createReorderDraft(buildDeliveredOrder()), windows)).toBe(windows[2]);
  });

  test.each([
    ['has sold out', 1],
    ['has passed', 0],
  ])('selects nothing when the chosen window %s', (_reason, windowStart) => {
    expect(resolveWindow({ ...EMPTY_DRAFT, windowStart }, windows)).toBeNull();
  });
});

test.each([
  [null, {}],
  ['Ordering needs a connection', { isOnline: false }],
  ['Pay what’s owing first', { owingCents: 1 }],
  ['Add a car first', { cars: [] }],
  ['Your car already has an order', { cars: [buildCar({ openOrderId: 'order-1' })] }],
])('getOrderingRestriction returns %p', (expectedRestriction, overrides) => {
  const state = { isOnline: true, owingCents: 0, cars: [buildCar()], draft: EMPTY_DRAFT, ...overrides };

  expect(getOrderingRestriction(state)).toBe(expectedRestriction);
});
