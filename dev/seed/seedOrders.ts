import { TZDate } from '@date-fns/tz';
import groupBy from 'lodash/groupBy';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/time';
import { listDeliveryWindows } from '@/functions/src/serviceAreas/windows';
import { encodeLocalReceipt } from '../localReceipt';
import { TEST_LOGINS } from '../testLogins';
import { CARS, type SeedCar } from './customers';
import { completeJob, driveToJob, failJob, placeAndAssignOrder, placeOrder } from './orderSteps';
import type { SeedClient } from './seedClient';
import { OPENING_HOURS } from './sydney';

const { admin, driver, secondDriver } = TEST_LOGINS;

/** How long before its window a seeded order is placed. */
const ORDER_LEAD_MS = 163 * MINUTE_MS;

interface PastOrder {
  daysAgo: number;
  hour: number;
  car: SeedCar;
  /** Null for a job that failed. */
  litres: number | null;
  isPhotoMissing?: boolean;
  /** A bundle that the customer buys before ordering. */
  bundleId?: string;
  problem?: string;
}

const PAST_ORDERS: PastOrder[] = [
  { daysAgo: 131, hour: 10, car: CARS.golf, litres: 41.2 },
  { daysAgo: 100, hour: 12, car: CARS.golf, litres: 44.65 },
  { daysAgo: 100, hour: 14, car: CARS.outback, litres: 52.3 },
  { daysAgo: 68, hour: 10, car: CARS.golf, litres: 38.9 },
  { daysAgo: 37, hour: 10, car: CARS.golf, litres: 43.08, bundleId: 'fills_10' },
  { daysAgo: 37, hour: 12, car: CARS.ranger, litres: 68.4 },
  { daysAgo: 13, hour: 14, car: CARS.outback, litres: 55.75 },
  { daysAgo: 13, hour: 10, car: CARS.x3, litres: 51.6, bundleId: 'fills_5' },
  { daysAgo: 6, hour: 10, car: CARS.cx5, litres: 46.12 },
  { daysAgo: 6, hour: 12, car: CARS.hilux, litres: 71.35 },
  { daysAgo: 5, hour: 10, car: CARS.rav4, litres: 39.8 },
  { daysAgo: 4, hour: 12, car: CARS.golf, litres: 42.5 },
  { daysAgo: 4, hour: 14, car: CARS.a4, litres: null },
  { daysAgo: 3, hour: 10, car: CARS.a4, litres: 47.9 },
  { daysAgo: 3, hour: 16, car: CARS.ranger, litres: 66.02 },
  {
    daysAgo: 2,
    hour: 10,
    car: CARS.x3,
    litres: 54.4,
    problem: 'The fuel flap was left open after the fill.',
  },
  { daysAgo: 1, hour: 10, car: CARS.i30, litres: 36.7 },
  { daysAgo: 1, hour: 14, car: CARS.hilux, litres: 62.15, isPhotoMissing: true },
];

export async function seedPastOrders(client: SeedClient): Promise<void> {
  for (const daysAgo of new Set(PAST_ORDERS.map((order) => order.daysAgo))) {
    await client.callAt(getLocalTime(client.now, daysAgo, 6), admin, 'pollFeedNow', {});
  }
  const ordersByCustomer = groupBy(PAST_ORDERS, (order) => order.car.owner.id);
  await Promise.all(
    Object.values(ordersByCustomer).map(async (orders) => {
      for (const order of orders) await seedPastOrder(client, order);
    }),
  );
}

async function seedPastOrder(client: SeedClient, order: PastOrder): Promise<void> {
  const { car, litres, bundleId, problem } = order;
  const index = PAST_ORDERS.indexOf(order);
  const orderId = `past-${index + 1}`;
  const windowStart = getLocalTime(client.now, order.daysAgo, order.hour);
  const placedAt = windowStart - ORDER_LEAD_MS;
  const job = { orderId, car, placedAt, windowStart, driver: index % 2 === 0 ? driver : secondDriver };

  if (bundleId) {
    const receipt = encodeLocalReceipt({
      transactionId: orderId,
      bundleId,
      userId: car.owner.id,
      pendingUntil: 0,
    });
    await client.callAt(placedAt - MINUTE_MS, car.owner, 'redeemReceipt', { receipt });
  }
  await placeAndAssignOrder(client, job);
  await driveToJob(client, job);
  if (litres === null) await failJob(client, job);
  else await completeJob(client, job, { litres, hasPhoto: !order.isPhotoMissing });
  if (problem) {
    await client.callAt(windowStart + 7 * HOUR_MS, car.owner, 'reportProblem', {
      orderId,
      description: problem,
    });
  }
}

/** Gives both drivers jobs in the current and next windows, and leaves two later orders unassigned. */
export async function seedOpenOrders(client: SeedClient): Promise<void> {
  const placedAt = client.now - 4 * HOUR_MS;
  const [current, next, , later] = listDeliveryWindows(OPENING_HOURS, placedAt).map(({ windowStart }) => ({
    placedAt,
    windowStart,
  }));
  if (!current || !next || !later)
    throw new Error('OPENING_HOURS must allow at least four upcoming windows.');

  await client.callAt(placedAt, admin, 'pollFeedNow', {});
  const jobs = [
    { ...current, orderId: 'open-1', car: CARS.x3, driver, notes: 'Reversed in, next to the lifts.' },
    { ...current, orderId: 'open-2', car: CARS.a4, driver, requestedLitres: 30 },
    { ...next, orderId: 'open-3', car: CARS.outback, driver },
    { ...current, orderId: 'open-4', car: CARS.ranger, driver: secondDriver },
    { ...next, orderId: 'open-5', car: CARS.cx5, driver: secondDriver, requestedLitres: 40 },
  ];
  await Promise.all(jobs.map((job) => placeAndAssignOrder(client, job)));
  await placeOrder(client, { ...later, orderId: 'open-6', car: CARS.hilux });
  await placeOrder(client, { ...later, orderId: 'open-7', car: CARS.rav4 });
}

function getLocalTime(now: number, daysAgo: number, hour: number): number {
  return new TZDate(now - daysAgo * DAY_MS, OPENING_HOURS.timezone).setHours(hour, 0, 0, 0);
}
