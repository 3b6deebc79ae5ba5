import { randomUUID } from 'node:crypto';

import { encodeLocalReceipt } from '@/dev/localReceipt';
import { TEST_CARDS } from '@/dev/testCards';
import { createTestCardToken } from '@/test/support/fixtures';

import { sendCall } from './unreliableClient';
import type { World } from './world';

async function addRandomCard(world: World, customer) {
  const behaviour = world.sampleBoolean(0.4) ? 'approves' : world.sampleItem(TEST_CARDS).behaviour;
  await sendCall(world, customer, 'addCard', { token: createTestCardToken(behaviour) });
}

/** Runs between rounds: `removeCard` queries in a transaction, for which the emulator locks every order. */
export async function removeOldCards(world: World) {
  for (const customer of await world.backend.listDocuments('users', (user) => user.cards.length > 2)) {
    await sendCall(world, customer, 'removeCard', { cardId: world.sampleItem(customer.cards).id });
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

export async function replaceCar(world: World, customer, car) {
  const { refusalCode } = await sendCall(world, customer, 'deleteCar', { carId: car.id });
  if (refusalCode === 'carHasOpenOrder') return;
  const { make, model, year, colour, plate, fuelGrade, tankLitres } = car;
  await sendCall(world, customer, 'saveCar', {
    carId: randomUUID(),
    make,
    model,
    year,
    colour,
    plate,
    fuelGrade,
    tankLitres,
  });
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
