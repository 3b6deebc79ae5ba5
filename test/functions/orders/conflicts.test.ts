import { setUpBackend } from '@/test/support/backend';
import {
  advanceOrder,
  buildCompletion,
  createArrivedOrder,
  createScenario,
  createUser,
  JPEG_BASE64,
} from '@/test/support/fixtures';
import { readProcessorAmounts } from '@/test/support/processorRecords';

const backend = setUpBackend();
let scenario;
let order;
let completion;

beforeEach(async () => {
  scenario = await createScenario(backend);
  order = await createArrivedOrder(scenario);
  completion = buildCompletion(scenario, order);
});

const sendCompletion = () => backend.call(scenario.driver, 'completeJob', completion);

async function resolveConflict(decision) {
  const [conflict] = await backend.listDocuments('conflicts');
  await backend.call(scenario.admin, 'resolveConflict', {
    conflictId: conflict.id,
    decision,
    reason: 'Spoke to the driver',
  });
}

test('a driver who never held the job is refused, and nothing is stored', async () => {
  const stranger = await createUser(backend, { role: 'driver', serviceAreaIds: ['sydney'] });

  await expect(backend.call(stranger, 'completeJob', completion)).rejects.toMatchObject({ code: 'notFound' });

  expect(await backend.listDocuments('conflicts')).toEqual([]);
});

describe('a completion for an order cancelled meanwhile', () => {
  beforeEach(async () => {
    await backend.call(scenario.admin, 'cancelOrderAsAdmin', {
      orderId: order.id,
      reason: 'Customer called',
    });
    await sendCompletion();
  });

  test('is stored once as a conflict, with the reason for the driver', async () => {
    expect(await sendCompletion()).toEqual({ outcome: 'conflict', message: 'This order was cancelled.' });
    expect(await backend.listDocuments('conflicts')).toMatchObject([
      { status: 'open', deliveredLitres: 38.5 },
    ]);
  });

  test('waits for an admin without charging', async () => {
    expect(await backend.listDocuments('attention')).toMatchObject([{ kind: 'conflict', orderId: order.id }]);
    expect(await readProcessorAmounts(backend)).toMatchObject({ captures: [], charges: [] });
  });

  test('cannot be accepted', async () => {
    await expect(resolveConflict('accept')).rejects.toMatchObject({ code: 'invalidState' });
  });

  test('can be written off', async () => {
    await resolveConflict('writeOff');

    expect(await backend.listDocuments('attention')).toEqual([]);
    expect(await backend.readDocument('orders', order.id)).toMatchObject({
      isSettled: true,
      adjustments: [],
    });
  });

  test('can be charged once, as an invoiced adjustment that leaves the status alone', async () => {
    await resolveConflict('charge');
    await resolveConflict('charge');

    expect((await readProcessorAmounts(backend)).charges).toEqual([8008]);
    expect(await backend.listDocuments('invoices')).toMatchObject([{ totalCents: 8008, delivery: null }]);
    expect(await backend.readDocument('orders', order.id)).toMatchObject({ status: 'cancelled' });
  });

  test('becomes owing when it is charged after the customer removed their card', async () => {
    await backend.call(scenario.customer, 'removeCard', { cardId: order.payment.cardId });

    await resolveConflict('charge');

    expect(await backend.readDocument('users', order.userId)).toMatchObject({ owingCents: 8008 });
  });
});

describe('a completion for an order reassigned meanwhile', () => {
  beforeEach(async () => {
    const driver = await createUser(backend, { role: 'driver', name: 'Jo Park', serviceAreaIds: ['sydney'] });
    await advanceOrder({ ...scenario, driver }, order, 'assigned');
  });

  test('leaves the order with its new driver', async () => {
    expect(await sendCompletion()).toEqual({
      outcome: 'conflict',
      message: 'This job was given to another driver.',
    });
    expect(await backend.readDocument('orders', order.id)).toMatchObject({
      status: 'assigned',
      driverFirstName: 'Jo',
    });
  });

  test('delivers the order, with the first driver and their photo, when accepted', async () => {
    await sendCompletion();
    await backend.call(scenario.driver, 'uploadJobPhoto', {
      orderId: order.id,
      actionId: completion.actionId,
      jpegBase64: JPEG_BASE64,
    });

    await resolveConflict('accept');

    const [photo] = await backend.listDocuments('photos');
    expect(await backend.readDocument('orders', order.id)).toMatchObject({
      status: 'delivered',
      driverFirstName: 'Sam',
      photoUrl: `photos/${photo.id}`,
    });
    expect((await readProcessorAmounts(backend)).captures).toEqual([8707]);
  });
});
