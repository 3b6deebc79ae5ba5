import { randomUUID } from 'node:crypto';

import { encodeLocalReceipt } from '@/dev/localReceipt';
import { TEST_CARDS } from '@/dev/testCards';
import { createCar, createTestCardToken } from '@/test/support/fixtures';

import { sendCall } from './unreliableClient';
import type { World } from './world';

const CARS_PER_CUSTOMER = 3;

async function addRandomCard(world: World, customer) {
  const behaviour = world.sampleBoolean(0.4) ? 'approves' : world.sampleItem(TEST_CARDS).behaviour;
  await sendCall(world, customer, 'addCard', { token: createTestCardToken(behaviour) });
}

/**
 * Removes spare cards and replaces deleted cars. It runs between rounds because both operations query in
 * a transaction, for which the emulator locks the whole collection.
 */
export async function prepareAccounts(world: World) {
  const { backend } = world;
  const cars = await backend.listDocuments('cars', { deletedAt: null });
  for (const customer of await backend.listDocuments('users', { role: 'customer' })) {
    if (customer.cards.length > 2) {
      await sendCall(world, customer, 'removeCard', { cardId: world.sampleItem(customer.cards).id });
    }
    const carCount = cars.filter((car) => car.userId === customer.id).length;
    for (let index = carCount; index < CARS_PER_CUSTOMER; index++) {
      await createCar(backend, customer, { tankLitres: world.sampleItem([60, null, null]) });
    }
  }
}

async function buyBundle(world: World, customer) {
  const transactionId = randomUUID();
  const receipt = encodeLocalReceipt({
    transactionId,
    bundleId: 'fills_5',
    userId: customer.id,
    pendingUntil: 0,
  });
  world.redeemedTransactionIds.push(transactionId);
  await sendCall(world, customer, 'redeemReceipt', { receipt });
}

/** Changes cards, pays debts and buys credits, concurrently with the customer's orders. */
export async function manageAccount(world: World, userId: string) {
  const customer = await world.backend.readDocument('users', userId);
  const isOwing = customer.owingCents > 0;
  await Promise.all([
    world.sampleBoolean(isOwing ? 0.8 : 0.25) && addRandomCard(world, customer),
    world.sampleBoolean(isOwing ? 0.4 : 0) && sendCall(world, customer, 'payOwing'),
    world.sampleBoolean(0.1) && buyBundle(world, customer),
  ]);
}

/** Returns the order's id if the customer saw it confirmed. */
export async function orderFuel(world: World, customer, car) {
  const { result: offer } = await sendCall(world, customer, 'getQuote', {
    carParkId: world.carPark.id,
    fuelGrade: car.fuelGrade,
  });
  if (!offer) return null;
  const isFill = world.sampleBoolean(0.5);
  const input = {
    orderId: randomUUID(),
    carId: car.id,
    quoteId: offer.quote.id,
    windowStart: world.sampleItem(offer.windows.slice(0, 3)).windowStart,
    amountType: isFill ? 'fill' : 'litres',
    requestedLitres: isFill ? null : 40,
    serviceFeeCents: offer.serviceFeeCents,
    isStaffConfirmed: false,
  };
  // Half of the customers close the app instead of retrying, which leaves the outcome to the sweep.
  const reply = await sendCall(
    world,
    customer,
    'placeOrder',
    input,
    world.sampleBoolean(0.5) ? 1 : undefined,
  );
  if (reply.refusalCode) world.incrementCount(`placeOrder refused: ${reply.refusalCode}`);
  return 'result' in reply ? input.orderId : null;
}
