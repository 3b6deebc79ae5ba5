import range from 'lodash/range';

import { createArrivalRequests } from '@/domain/jobs/nextStep';
import { HOUR_MS, MINUTE_MS } from '@/domain/time';
import { hashText } from '@/functions/src/core/hash';
import { UnreachableError } from '@/lib/errors';
import { setUpBackend } from '@/test/support/backend';
import {
  addCard,
  createCar,
  createScenario,
  createUser,
  JPEG_BASE64,
  placeOrder,
} from '@/test/support/fixtures';
import { COMPLETE_ACTION } from '@/test/support/jobBuilders';
import { createPhoneStorage, openTestOutbox, waitForPendingCount } from '@/test/support/outbox';
import { readProcessorAmounts } from '@/test/support/processorRecords';

const JOB_COUNT = 40;
/** Start, Arrived, Complete and the photo. */
const ENTRIES_PER_JOB = 4;
/** 38.5 L at 208.0 c/L, plus the fee. */
const CAPTURE_CENTS = 8707;
const LINK_SEED = 7;
const TEST_TIMEOUT_MS = 300_000;

const backend = setUpBackend();

async function assignJobs(scenario) {
  const orderIds = range(JOB_COUNT).map((index) => `order-${index}`);
  for (const orderId of orderIds) {
    const customer = await createUser(backend, { emailVerified: false });
    const car = await createCar(backend, customer);
    await addCard(backend, customer);
    await placeOrder({ ...scenario, customer, car }, { orderId });
  }
  await backend.call(scenario.admin, 'assignOrders', { orderIds, driverId: scenario.driver.id });
  return backend.listDocuments('jobs');
}

/** Once connected, drops a third of requests and a third of replies, the same ones in whatever order they run. */
function createLossyLink(driver) {
  const attemptCounts = new Map<string, number>();
  const link = { isConnected: false, dropCounts: { request: 0, reply: 0 }, call };

  function transmitMessage(direction: 'request' | 'reply', attemptKey: string) {
    const hash = hashText(`${LINK_SEED}:${direction}:${attemptKey}`);
    if (parseInt(hash.slice(0, 8), 16) % 3 !== 0) return;
    link.dropCounts[direction] += 1;
    throw new UnreachableError();
  }

  async function call(operation, input) {
    if (!link.isConnected) throw new UnreachableError();
    const requestKey = `${operation}:${input.orderId}`;
    attemptCounts.set(requestKey, (attemptCounts.get(requestKey) ?? 0) + 1);
    const attemptKey = `${requestKey}:${attemptCounts.get(requestKey)}`;

    transmitMessage('request', attemptKey);
    const result = await backend.call(driver, operation, input);
    transmitMessage('reply', attemptKey);
    return result;
  }

  return link;
}

/** Opens the outbox as a launch of the app does. After `terminate`, replies in flight are not stored. */
async function launchApp(phoneStorage, link) {
  const asyncStorage = { ...phoneStorage.asyncStorage };
  const outbox = await openTestOutbox(
    { ...phoneStorage, asyncStorage },
    { call: link.call, getTime: backend.clock.now, getRetryDelayMs: () => 1 },
  );
  const stopSending = outbox.startSending();

  function terminate() {
    stopSending();
    asyncStorage.multiSet = async () => {};
  }
  return { outbox, terminate };
}

test(
  '40 jobs recorded offline are each delivered and captured once, across restarts and a lossy link',
  async () => {
    const scenario = await createScenario(backend);
    const jobs = await assignJobs(scenario);
    const phoneStorage = createPhoneStorage();
    const link = createLossyLink(scenario.driver);
    const expectedTimes = [];

    let app = await launchApp(phoneStorage, link);
    for (const [index, job] of jobs.entries()) {
      if (index === JOB_COUNT / 2) {
        app.terminate();
        app = await launchApp(phoneStorage, link);
      }
      const arrivedAt = backend.clock.now();
      await app.outbox.enqueueActions(createArrivalRequests(job));
      backend.clock.advance(10 * MINUTE_MS);
      const photoFileName = `${job.id}.jpg`;
      phoneStorage.photoFiles.set(photoFileName, JPEG_BASE64);
      await app.outbox.enqueueActions([{ job, action: { ...COMPLETE_ACTION, photoFileName } }]);
      expectedTimes.push([
        { status: 'en_route', at: arrivedAt },
        { status: 'arrived', at: arrivedAt },
        { status: 'delivered', at: backend.clock.now() },
      ]);
    }

    backend.clock.advance(HOUR_MS);
    link.isConnected = true;
    await waitForPendingCount(app.outbox, (JOB_COUNT * ENTRIES_PER_JOB) / 2);
    app.terminate();
    app = await launchApp(phoneStorage, link);
    await waitForPendingCount(app.outbox, 0);
    app.terminate();
    // The server may still be handling requests that the app sent before its restart.
    await backend.waitForPendingCalls();

    const orders = await backend.listDocuments('orders', { status: 'delivered' });
    expect(orders.map(({ timeline }) => timeline.filter(({ actionId }) => actionId))).toMatchObject(
      expectedTimes,
    );
    expect(orders.flatMap(({ flags }) => flags)).toEqual([]);
    expect(await readProcessorAmounts(backend)).toMatchObject({
      captures: Array(JOB_COUNT).fill(CAPTURE_CENTS),
      charges: [],
      heldCents: 0,
    });
    expect(await backend.listDocuments('photos')).toHaveLength(JOB_COUNT);
    expect(await backend.listDocuments('conflicts')).toEqual([]);
    expect(link.dropCounts.request).toBeGreaterThan(JOB_COUNT);
    expect(link.dropCounts.reply).toBeGreaterThan(JOB_COUNT);
  },
  TEST_TIMEOUT_MS,
);
