import { mapGrades } from '@/domain/model/fuel';
import { HOUR_MS } from '@/domain/time';
import { raiseAttention } from '@/functions/src/core/attention';

import { startBackend, type Backend } from '../../support/backend';
import { registerWorkplace } from '../../support/companyFixtures';
import { dumpDatabase, restoreDatabase } from '../../support/databaseDump';
import {
  addCard,
  advanceOrder,
  buildOrderInput,
  completeOrder,
  createArrivedOrder,
  createCar,
  createScenario,
  createUser,
  deliverOrder,
  placeOrder,
} from '../../support/fixtures';
import { requestCode } from '../accounts/signInHelpers';

async function createOrders(scenario) {
  const { backend, admin, customer } = scenario;
  const addCar = async () => ({ ...scenario, car: await createCar(backend, customer) });
  const orders = {
    scheduled: await placeOrder(await addCar()),
    assigned: await advanceOrder(scenario, await placeOrder(await addCar()), 'assigned'),
    enRoute: await advanceOrder(scenario, await placeOrder(await addCar()), 'en_route'),
    arrived: await createArrivedOrder(await addCar()),
    delivered: await deliverOrder(await addCar(), { actionId: 'completion' }),
    excess: await deliverOrder(await addCar(), { deliveredLitres: 60, hasPhoto: false }),
    conflicted: await createArrivedOrder(await addCar()),
  };
  await backend.call(customer, 'reportProblem', { orderId: orders.excess.id, description: 'Too much fuel.' });
  await backend.call(admin, 'cancelOrderAsAdmin', { orderId: orders.conflicted.id, reason: 'Closed.' });
  await completeOrder(scenario, orders.conflicted);
  return orders;
}

/** Its customer's default card is then replaced without collecting the debt, so that a retry succeeds. */
async function createOwingOrder(scenario) {
  const { backend } = scenario;
  const customer = await createUser(backend);
  await addCard(backend, customer, 'approves');
  await addCard(backend, customer, 'declinesAfterHold');
  const order = await deliverOrder({ ...scenario, customer, car: await createCar(backend, customer) });
  const { cards } = await backend.readDocument('users', customer.id);
  await backend.db.doc(`users/${customer.id}`).update({ defaultPaymentMethodId: cards[0].id });
  return order;
}

async function createFailedRefundOrder(scenario) {
  const { backend, admin } = scenario;
  const customer = await createUser(backend);
  await addCard(backend, customer, 'declinesRefund');
  const order = await deliverOrder({ ...scenario, customer, car: await createCar(backend, customer) });
  await backend.call(admin, 'refundOrder', {
    orderId: order.id,
    requestId: 'refund',
    amountCents: 699,
    reason: 'Late.',
  });
  return order;
}

async function createStoreRefundItem({ backend, customer }) {
  const batch = backend.db.batch();
  raiseAttention(backend.services, batch, {
    kind: 'storeRefund',
    subjectId: 'purchase',
    orderId: null,
    userId: customer.id,
    title: customer.name,
    detail: 'The store refunded a bundle.',
  });
  await batch.commit();
}

async function createExampleData(backend: Backend) {
  const scenario = await createScenario(backend);
  const { area, customer, driver } = scenario;
  const orders = {
    ...(await createOrders(scenario)),
    owing: await createOwingOrder(scenario),
    failedRefund: await createFailedRefundOrder(scenario),
  };
  const shiftInput = {
    serviceAreaId: area.id,
    endsAt: backend.clock.now() + 8 * HOUR_MS,
    litres: mapGrades(() => 500),
  };
  await backend.call(driver, 'startShift', shiftInput);
  await createStoreRefundItem(scenario);
  await addCard(backend, customer);
  const otherCustomer = await createUser(backend);
  await addCard(backend, otherCustomer);
  await backend.call(otherCustomer, 'joinWaitlist', { city: area.city });
  const otherCar = await createCar(backend, otherCustomer);

  return {
    ...scenario,
    orders,
    shiftInput,
    unusedCard: (await backend.readDocument('users', customer.id)).cards.at(-1),
    orderInput: await buildOrderInput(scenario),
    company: await registerWorkplace(backend, customer),
    conflict: (await backend.listDocuments('conflicts'))[0],
    otherDriver: await createUser(backend, { role: 'driver', serviceAreaIds: [area.id] }),
    otherCustomer,
    otherOrderInput: await buildOrderInput({ ...scenario, customer: otherCustomer, car: otherCar }),
    otherCustomerCode: await requestCode(backend, otherCustomer.email),
  };
}

export type ExampleData = Awaited<ReturnType<typeof createExampleData>>;

/** Builds, once per test file, a database in which every operation has a call that succeeds. */
export function setUpExampleData() {
  const data = {} as ExampleData;
  let backend: Backend;
  let initialDocuments;
  beforeAll(async () => {
    backend = await startBackend();
    Object.assign(data, await createExampleData(backend));
    initialDocuments = await dumpDatabase(backend.db);
  });
  afterAll(() => backend.close());

  return {
    data,
    restoreExampleData: () => restoreDatabase(backend.db, initialDocuments),
    async expectNothingChanged() {
      expect(await dumpDatabase(backend.db)).toEqual(initialDocuments);
    },
  };
}
