import { randomUUID } from 'node:crypto';
import Papa from 'papaparse';

import { setUpBackend } from '../support/backend';
import {
  addCard,
  completeOrder,
  createArrivedOrder,
  createCar,
  createScenario,
  createUser,
  deliverOrder,
  placeOrder,
} from '../support/fixtures';
import { addPastOrders, countQueryReads } from '../support/orderHistory';

const backend = setUpBackend();

function exportReconciliation({ admin }, overrides = {}) {
  return backend.call(admin, 'exportReconciliation', {
    serviceAreaId: null,
    startDate: '2027-03-01',
    endDate: '2027-03-31',
    ...overrides,
  });
}

function exportSpending({ customer, car }, overrides = {}) {
  return backend.call(customer, 'exportSpending', { carId: car.id, startYear: 2026, ...overrides });
}

function parseCsv({ csv }) {
  const { data } = Papa.parse(csv, { header: true, dynamicTyping: (column) => column !== 'Date' });
  return { rows: data.slice(0, -1), totalRow: data.at(-1) };
}

function refundOrder({ admin }, order, amountCents) {
  return backend.call(admin, 'refundOrder', {
    orderId: order.id,
    requestId: randomUUID(),
    amountCents,
    reason: 'Late',
  });
}

describe('reconciliation', () => {
  test('a refunded fill has one row whose negative amounts are numbers', async () => {
    const scenario = await createScenario(backend);
    const order = await deliverOrder(scenario);
    await refundOrder(scenario, order, 1250);

    expect(parseCsv(await exportReconciliation(scenario)).rows).toEqual([
      {
        Date: '2027-03-01',
        Reference: order.reference,
        Status: 'Delivered',
        City: 'Sydney',
        'Car park': 'Kent Street Secure',
        Driver: 'Sam',
        Fuel: 'Premium 98',
        'Price (c/L)': 208,
        Litres: 38.5,
        'Fuel ($)': 80.08,
        'Service fee ($)': 6.99,
        'Adjustments ($)': -12.5,
        'Billed ($)': 74.57,
        'Captured ($)': 87.07,
        'Refunded ($)': -12.5,
        'Owing ($)': 0,
        'Waived ($)': 0,
        'Awaiting approval ($)': 0,
        'In progress ($)': 0,
        'Litres written off': 0,
      },
    ]);
  });

  test('the total row agrees with the daily totals over paid, excess, cancelled and owing orders', async () => {
    const scenario = await createScenario(backend);
    await refundOrder(scenario, await deliverOrder(scenario), 1000);
    await deliverOrder(scenario, { deliveredLitres: 50 });
    await backend.call(scenario.customer, 'cancelOrder', { orderId: (await placeOrder(scenario)).id });
    await addCard(backend, scenario.customer, 'declinesAfterHold');
    await deliverOrder(scenario);
    await backend.runSchedule('sweep');

    expect(parseCsv(await exportReconciliation(scenario)).totalRow).toMatchObject({
      Date: 'Total',
      Litres: 127,
      'Service fee ($)': 20.97,
      'Billed ($)': 275.13,
      'Captured ($)': 177.26,
      'Refunded ($)': -10,
      'Owing ($)': 87.07,
      'Awaiting approval ($)': 20.8,
    });
    expect(await backend.listDocuments('dailyTotals')).toMatchObject([
      {
        centilitres: 12700,
        billedCents: 27513,
        capturedCents: 17726,
        refundedCents: 1000,
        owingCents: 8707,
        awaitingApprovalCents: 2080,
      },
    ]);
  });

  test('written-off fuel is listed apart from billed litres', async () => {
    const scenario = await createScenario(backend);
    const order = await createArrivedOrder(scenario);
    await backend.call(scenario.admin, 'cancelOrderAsAdmin', {
      orderId: order.id,
      reason: 'At your request',
    });
    await completeOrder(scenario, order);
    const [{ id: conflictId }] = await backend.listDocuments('conflicts');
    await backend.call(scenario.admin, 'resolveConflict', {
      conflictId,
      decision: 'writeOff',
      reason: 'Our mistake',
    });

    expect(parseCsv(await exportReconciliation(scenario)).rows).toMatchObject([
      { Status: 'Cancelled', Litres: 0, 'Billed ($)': 0, 'Litres written off': 38.5 },
    ]);
  });

  test('an open order is left out', async () => {
    const scenario = await createScenario(backend);
    await placeOrder(scenario);

    expect(parseCsv(await exportReconciliation(scenario))).toMatchObject({
      rows: [],
      totalRow: { Litres: 0 },
    });
  });

  test('one city’s file leaves out other cities', async () => {
    const scenario = await createScenario(backend);
    const order = await deliverOrder(scenario);
    await addPastOrders(backend, { ...order, serviceAreaId: 'adelaide' }, 1);

    const file = await exportReconciliation(scenario, {
      serviceAreaId: 'sydney',
      startDate: '2027-02-28',
      endDate: '2027-03-01',
    });

    expect(file.fileName).toBe('brimful-reconciliation-sydney-2027-02-28-to-2027-03-01.csv');
    expect(parseCsv(file).rows).toMatchObject([{ Reference: order.reference }]);
  });

  test('orders outside the range are not read', async () => {
    const scenario = await createScenario(backend);
    await addPastOrders(backend, await deliverOrder(scenario), 20);

    // The service area and the one order in March.
    expect(await countQueryReads(() => exportReconciliation(scenario))).toBe(2);
  });

  test.each([
    [{ endDate: '2027-04-01' }, 'Export up to 31 days at a time.'],
    [{ endDate: '2027-02-28' }, 'The last day can’t be before the first.'],
    [{ startDate: '2027-02-30' }, 'That date isn’t valid.'],
    [{ serviceAreaId: 'darwin' }, 'We couldn’t find that city.'],
  ])('%j is refused', async (overrides, message) => {
    const admin = await createUser(backend, { role: 'admin' });

    await expect(exportReconciliation({ admin }, overrides)).rejects.toMatchObject({ message });
  });
});

describe('spending', () => {
  test('a fill shows its cost after refunds, with its GST', async () => {
    const scenario = await createScenario(backend);
    const order = await deliverOrder(scenario);
    await refundOrder(scenario, order, 699);

    expect(parseCsv(await exportSpending(scenario)).rows).toEqual([
      {
        Date: '2027-03-01',
        Reference: order.reference,
        Customer: 'Mia Tran',
        Car: 'Mazda CX-5 (BRM123)',
        'Car park': 'Kent Street Secure',
        Fuel: 'Premium 98',
        'Price (c/L)': 208,
        Litres: 38.5,
        'Total ($)': 80.08,
        'GST included ($)': 7.28,
        'Saving ($)': 0,
      },
    ]);
  });

  test('financial years divide between 30 June and 1 July', async () => {
    backend.clock.set(Date.parse('2026-07-01T06:00:00+10:00'));
    const scenario = await createScenario(backend);
    await addPastOrders(backend, await deliverOrder(scenario), 1);

    const previousYear = parseCsv(await exportSpending(scenario, { startYear: 2025 }));
    const currentYear = parseCsv(await exportSpending(scenario, { startYear: 2026 }));

    expect([previousYear.rows.at(-1).Date, currentYear.rows[0].Date]).toEqual(['2026-06-30', '2026-07-01']);
  });

  test('cancelled orders and other cars are left out', async () => {
    const scenario = await createScenario(backend);
    await backend.call(scenario.customer, 'cancelOrder', { orderId: (await placeOrder(scenario)).id });
    await deliverOrder({ ...scenario, car: await createCar(backend, scenario.customer) });

    expect(parseCsv(await exportSpending(scenario)).rows).toEqual([]);
  });

  test('another customer’s car is refused', async () => {
    const { car } = await createScenario(backend);

    await expect(exportSpending({ car, customer: await createUser(backend) })).rejects.toMatchObject({
      code: 'notFound',
    });
  });
});

describe('both files', () => {
  test.each([
    ["Nguyễn O'Brien", "Nguyễn O'Brien"],
    ['<b>x</b>, "B2"', '<b>x</b>, "B2"'],
    ['=1+1', "'=1+1"],
    ['@SUM(A1)\nLevel 2', "'@SUM(A1)\nLevel 2"],
  ])('write the text %j as %j', async (name, expectedCell) => {
    const scenario = await createScenario(backend, { carPark: { name }, customer: { name } });
    await deliverOrder(scenario);

    expect(parseCsv(await exportReconciliation(scenario)).rows).toMatchObject([{ 'Car park': expectedCell }]);
    expect(parseCsv(await exportSpending(scenario)).rows).toMatchObject([
      { 'Car park': expectedCell, Customer: expectedCell },
    ]);
  });

  test('start with the byte order mark that Excel needs for accents', async () => {
    const scenario = await createScenario(backend);

    expect((await exportReconciliation(scenario)).csv).toMatch(/^\ufeff"Date",/);
    expect((await exportSpending(scenario)).csv).toMatch(/^\ufeff"Date",/);
  });
});
