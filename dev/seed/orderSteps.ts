import { readFileSync } from 'node:fs';
import path from 'node:path';
import { MINUTE_MS } from '@/domain/time';
import { getCollection, readQuery } from '@/functions/src/core/firestore';
import { TEST_LOGINS, type TestAccount } from '../testLogins';
import type { SeedCar } from './customers';
import type { SeedClient } from './seedClient';

const PHOTO_BASE64 = readFileSync(path.join(__dirname, 'fuelCap.jpg'), 'base64');

export interface SeedOrder {
  orderId: string;
  car: SeedCar;
  placedAt: number;
  windowStart: number;
  requestedLitres?: number;
  notes?: string;
}

export interface SeedJob extends SeedOrder {
  driver: TestAccount;
}

export async function placeOrder({ services, callAt }: SeedClient, order: SeedOrder): Promise<void> {
  const { orderId, placedAt, windowStart, requestedLitres = null, notes = '' } = order;
  const { owner, details, carParkName } = order.car;
  const [carPark] = await readQuery(getCollection(services.db, 'carParks').where('name', '==', carParkName));
  if (!carPark) throw new Error(`carParks.csv has no car park named "${carParkName}".`);

  const { quote, serviceFeeCents } = await callAt(placedAt, owner, 'getQuote', {
    carParkId: carPark.id,
    fuelGrade: details.fuelGrade,
  });
  await callAt(placedAt, owner, 'placeOrder', {
    orderId,
    carId: details.plate,
    quoteId: quote.id,
    windowStart,
    amountType: requestedLitres === null ? 'fill' : 'litres',
    requestedLitres,
    serviceFeeCents,
    isStaffConfirmed: false,
    level: order.car.level,
    bay: order.car.bay,
    notes,
  });
}

export async function placeAndAssignOrder(client: SeedClient, job: SeedJob): Promise<void> {
  await placeOrder(client, job);
  await client.callAt(job.placedAt + 95 * MINUTE_MS, TEST_LOGINS.admin, 'assignOrders', {
    orderIds: [job.orderId],
    driverId: job.driver.id,
    reason: '',
  });
}

export async function driveToJob({ callAt }: SeedClient, job: SeedJob): Promise<void> {
  const start = buildAction(job, 12);
  await callAt(start.occurredAt, job.driver, 'startJob', start);
  const arrival = buildAction(job, 34);
  await callAt(arrival.occurredAt, job.driver, 'arriveAtJob', arrival);
}

export async function completeJob(
  { callAt }: SeedClient,
  job: SeedJob,
  { litres, hasPhoto }: { litres: number; hasPhoto: boolean },
): Promise<void> {
  const action = buildAction(job, 43);
  const reading = { deliveredLitres: litres, meterReading: Math.round(18_000 + litres * 37) };
  await callAt(action.occurredAt, job.driver, 'completeJob', { ...action, ...reading, hasPhoto });
  if (hasPhoto) {
    await callAt(action.occurredAt, job.driver, 'uploadJobPhoto', {
      actionId: action.actionId,
      orderId: job.orderId,
      jpegBase64: PHOTO_BASE64,
    });
  }
}

export async function failJob({ callAt }: SeedClient, job: SeedJob): Promise<void> {
  const action = buildAction(job, 41);
  await callAt(action.occurredAt, job.driver, 'failJob', {
    ...action,
    failureType: 'noAccess',
    reason: 'Fuel flap locked',
  });
}

function buildAction(
  { orderId, windowStart }: SeedJob,
  minutesIntoWindow: number,
): { orderId: string; actionId: string; occurredAt: number } {
  return {
    orderId,
    actionId: `action-${minutesIntoWindow}`,
    occurredAt: windowStart + minutesIntoWindow * MINUTE_MS,
  };
}
