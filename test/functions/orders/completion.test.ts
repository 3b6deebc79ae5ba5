import { mapGrades } from '@/domain/model/fuel';
import { DAY_MS, HOUR_MS } from '@/domain/time';
import { setUpBackend, START_TIME } from '@/test/support/backend';
import {
  buildCompletion,
  completeOrder,
  createArrivedOrder,
  createScenario,
  deliverOrder,
  setStationPrices,
} from '@/test/support/fixtures';
import { readProcessorAmounts } from '@/test/support/processorRecords';

const backend = setUpBackend();

function setPriceAt(sydneyTime, centsPerLitre) {
  backend.clock.set(Date.parse(`2027-03-01T${sydneyTime}:00+11:00`));
  return setStationPrices(backend, Array(8).fill(centsPerLitre));
}

describe('the delivery price', () => {
  let scenario;
  let order;

  beforeEach(async () => {
    scenario = await createScenario(backend);
    order = await createArrivedOrder(scenario);
  });

  test('follows the area average down', async () => {
    await setPriceAt('10:00', 205);

    expect(await completeOrder(scenario, order)).toMatchObject({
      status: 'delivered',
      fuelCents: 7893,
      totalCents: 8592,
      isSettled: true,
    });
    expect(await readProcessorAmounts(backend)).toMatchObject({
      holds: [9019],
      captures: [8592],
      heldCents: 0,
    });
  });

  test('stays at the quote when the area average rises', async () => {
    await setPriceAt('10:00', 230);

    expect((await completeOrder(scenario, order)).deliveryPrice).toMatchObject({
      centsPerLitre: 208,
      avgCentsPerLitre: 230,
    });
  });

  test('is 205.0 for a fill completed at 10:05 and sent at 14:00 when the price is 199.0', async () => {
    await setPriceAt('10:00', 205);
    await setPriceAt('14:00', 199);
    const occurredAt = Date.parse('2027-03-01T10:05:00+11:00');

    const deliveredOrder = await completeOrder(scenario, order, { occurredAt });

    expect(deliveredOrder).toMatchObject({
      deliveryPrice: { centsPerLitre: 205 },
      totalCents: 8592,
      flags: [],
    });
    expect(deliveredOrder.timeline.at(-1).at).toBe(occurredAt);
  });

  test('is the lower of the quote and the list price when no average is fresh', async () => {
    await backend.call(scenario.admin, 'setListPrices', {
      serviceAreaId: 'sydney',
      ...mapGrades(() => 201.5),
      reason: 'Wholesale fell',
    });
    backend.clock.advance(25 * HOUR_MS);

    expect((await completeOrder(scenario, order)).deliveryPrice).toMatchObject({
      centsPerLitre: 201.5,
      avgCentsPerLitre: null,
    });
  });

  test.each([
    ['behind', 'assignment', -DAY_MS, 208],
    ['ahead', 'receipt', DAY_MS, 199],
  ])(
    'with a phone clock a day %s is the price at %s, and the order is flagged',
    async (_direction, _bound, skewMs, expectedPrice) => {
      await setPriceAt('10:00', 199);
      const occurredAt = backend.clock.now() + skewMs;

      const deliveredOrder = await completeOrder(scenario, order, { occurredAt });

      expect(deliveredOrder).toMatchObject({
        deliveryPrice: { centsPerLitre: expectedPrice },
        flags: ['clockSkew'],
      });
      expect(deliveredOrder.timeline.at(-1).at).toBe(occurredAt);
    },
  );

  test('with a phone clock seconds ahead is not flagged', async () => {
    expect((await completeOrder(scenario, order, { occurredAt: START_TIME + 5000 })).flags).toEqual([]);
  });
});

test.each([
  { name: 'zero litres captures the fee', deliveredLitres: 0, captures: [699], payment: { waivedCents: 0 } },
  {
    name: 'a remainder of 48 c above the hold is waived',
    deliveredLitres: 40.23,
    captures: [9019],
    payment: { waivedCents: 48, awaitingApprovalCents: 0 },
  },
  {
    name: 'a remainder of 50 c beyond the limit awaits approval',
    deliveredLitres: 40.24,
    captures: [9019],
    payment: { waivedCents: 0, awaitingApprovalCents: 50 },
  },
  {
    name: 'a total under 50 c is waived',
    feeCredits: 1,
    deliveredLitres: 0.2,
    captures: [],
    payment: { waivedCents: 42 },
  },
])('$name', async ({ feeCredits, deliveredLitres, captures, payment }) => {
  const order = await deliverOrder(await createScenario(backend, { feeCredits }), { deliveredLitres });

  expect(order).toMatchObject({ status: 'delivered', payment, invoiceRevision: 1 });
  expect(await readProcessorAmounts(backend)).toMatchObject({ captures, charges: [], heldCents: 0 });
});

test('zero litres on a credit releases the hold and keeps the credit spent', async () => {
  const order = await deliverOrder(await createScenario(backend, { feeCredits: 1 }), { deliveredLitres: 0 });

  expect(await readProcessorAmounts(backend)).toMatchObject({ captures: [], heldCents: 0 });
  expect(await backend.readDocument('users', order.userId)).toMatchObject({ feeCredits: 0 });
});

test('a fill above its hold but within its limit charges the remainder separately', async () => {
  await deliverOrder(await createScenario(backend), { deliveredLitres: 110 }, { amountType: 'fill' });

  expect(await readProcessorAmounts(backend)).toMatchObject({ captures: [15_259], charges: [8320] });
});

test('a completion sent again is captured once', async () => {
  const scenario = await createScenario(backend);
  const completion = buildCompletion(scenario, await createArrivedOrder(scenario));
  await backend.call(scenario.driver, 'completeJob', completion);

  expect(await backend.call(scenario.driver, 'completeJob', completion)).toEqual({ outcome: 'applied' });
  expect((await readProcessorAmounts(backend)).captures).toEqual([8707]);
});

test('the sweep looks up a capture with an unknown outcome instead of sending it again', async () => {
  const scenario = await createScenario(backend, { cardBehaviour: 'timesOut' });
  const order = await createArrivedOrder(scenario);
  const { payments } = backend.services;
  const captureHold = jest.fn(payments.captureHold);
  backend.services.payments = {
    ...payments,
    captureHold,
    findResult: () => Promise.reject(new Error('Timeout')),
  };
  expect(await completeOrder(scenario, order)).toMatchObject({ status: 'delivered', isSettled: false });

  backend.services.payments = { ...payments, captureHold };
  await backend.runSchedule('sweep');

  expect(await backend.readDocument('orders', order.id)).toMatchObject({ isSettled: true });
  expect(captureHold).toHaveBeenCalledTimes(1);
});
