import countBy from 'lodash/countBy';
import noop from 'lodash/noop';
import remove from 'lodash/remove';

import { isOpenStatus } from '@/domain/orders/status';
import { DAY_MS, MINUTE_MS } from '@/domain/time';
import { getCollection, readQuery } from '@/functions/src/core/firestore';
import type { Backend } from '@/test/support/backend';

import { adjustOrder, cancelOrderAsAdmin, dispatchOrder, resolveAttentionItems } from './adminActor';
import { manageAccount, orderFuel, prepareAccounts } from './customerActor';
import { checkInvariants, readFinalState } from './invariants';
import { changePrices } from './priceActor';
import { checkRoundInvariants } from './roundInvariants';
import { runFaultySchedule, sendCall } from './unreliableClient';
import { createWorld, type World } from './world';

const MAX_IDLE_ROUND_COUNT = 20;

async function recordFinalStatus(world: World, orderId: string) {
  const { status } = await world.backend.readDocument('orders', orderId);
  if (!isOpenStatus(status)) world.finalStatuses.set(orderId, status);
}

/** Checked as soon as an order is confirmed, because two orders for a car could both finish within the round. */
async function checkCarLock(world: World, carId: string) {
  const orders = await readQuery(getCollection(world.backend.db, 'orders').where('carId', '==', carId));
  const openCount = orders.filter((order) => isOpenStatus(order.status)).length;
  if (openCount > 1) world.violations.push(`Car ${carId} has ${openCount} open orders`);
}

async function runOrder(world: World, customer, car) {
  const orderId = await orderFuel(world, customer, car);
  if (!orderId) return;
  await checkCarLock(world, car.id);
  await Promise.all([
    world.sampleBoolean(0.9) && dispatchOrder(world, orderId),
    world.sampleBoolean(0.06) && dispatchOrder(world, orderId),
    world.sampleBoolean(0.1) && sendCall(world, customer, 'cancelOrder', { orderId }),
    world.sampleBoolean(0.03) && cancelOrderAsAdmin(world, orderId),
  ]);
  await recordFinalStatus(world, orderId);
  // These meet either a final order or one whose completion is still on an offline phone.
  if (world.sampleBoolean(0.1)) await cancelOrderAsAdmin(world, orderId);
  if (world.sampleBoolean(0.1)) await dispatchOrder(world, orderId);
  if (world.sampleBoolean(0.15)) await adjustOrder(world, orderId);
}

function runCustomer(world: World, customer, cars) {
  const car = world.sampleItem(cars);
  return Promise.all([
    manageAccount(world, customer.id),
    runOrder(world, customer, car),
    world.sampleBoolean(0.3) && runOrder(world, customer, world.sampleItem([car, ...cars])),
    world.sampleBoolean(0.05) && sendCall(world, customer, 'deleteCar', { carId: car.id }),
  ]);
}

async function runRound(world: World) {
  const { backend } = world;
  // Eight days outlast a hold.
  backend.clock.advance(world.sampleBoolean(0.08) ? 8 * DAY_MS : world.sampleInteger(20, 240) * MINUTE_MS);
  await changePrices(world);
  await prepareAccounts(world);
  const cars = await backend.listDocuments('cars', { deletedAt: null });
  const reconnectedQueues = remove(world.offlineQueues, () => world.sampleBoolean(0.5));
  await Promise.all([
    ...world.customers.map((customer) =>
      runCustomer(
        world,
        customer,
        cars.filter((car) => car.userId === customer.id),
      ),
    ),
    ...reconnectedQueues.map((sendActions) => sendActions()),
    resolveAttentionItems(world),
    ...['sweep', 'sweep', 'mail'].map((name) => runFaultySchedule(world, name)),
  ]);
  world.incrementCount('rounds, each with two overlapping sweeps');
  world.violations.push(...(await checkRoundInvariants(backend)));
}

async function countDocuments(backend: Backend, collection: string) {
  return (await backend.db.collection(collection).count().get()).data().count;
}

/** Reconnects every phone, then lets the schedules run with no faults. */
async function recoverFromFaults(world: World) {
  const { backend } = world;
  await Promise.all(world.offlineQueues.map((sendActions) => sendActions()));
  await backend.runSchedule('sweep');
}

/** `seed` fixes the random sequence. Concurrent calls draw from it in whatever order they are scheduled. */
export async function runSimulation(backend: Backend, { seed, orderCount, onProgress = noop }) {
  const world = await createWorld(backend, { seed, orderCount });
  let placedCount = 0;
  let idleRoundCount = 0;
  while (placedCount < orderCount && idleRoundCount < MAX_IDLE_ROUND_COUNT) {
    await runRound(world);
    const previousCount = placedCount;
    placedCount = await countDocuments(backend, 'orders');
    onProgress(placedCount);
    idleRoundCount = placedCount > previousCount ? 0 : idleRoundCount + 1;
  }
  if (placedCount < orderCount)
    world.violations.push(`Ordering stalled at ${placedCount} of ${orderCount} orders`);
  await recoverFromFaults(world);

  const state = await readFinalState(backend);
  return {
    violations: [...world.violations, ...checkInvariants(state, world)],
    counts: {
      ...world.counts,
      orders: state.orders.length,
      ...countBy(state.orders, (order) => `orders: ${order.status}`),
      ...countBy(state.conflicts, (conflict) => `conflicts: ${conflict.status}`),
      ...countBy(
        state.paymentAttempts,
        (attempt) => `payments: ${attempt.type} ${attempt.declineReason ?? attempt.status}`,
      ),
    },
  };
}
