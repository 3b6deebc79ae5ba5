import { HOUR_MS } from '@/domain/time';
import { setUpBackend } from '@/test/support/backend';
import {
  addCard,
  createScenario,
  createTestCardToken,
  createUser,
  deliverOrder,
  placeOrder,
} from '@/test/support/fixtures';
import { readProcessorAmounts } from '@/test/support/processorRecords';

const backend = setUpBackend();

describe('after a declined capture', () => {
  let scenario;
  let order;

  beforeEach(async () => {
    scenario = await createScenario(backend);
    await addCard(backend, scenario.customer, 'declinesAfterHold');
    order = await deliverOrder(scenario);
  });

  test('the order is delivered and owing, and its hold is released', async () => {
    expect(order).toMatchObject({ status: 'delivered', payment: { owingCents: 8707 } });
    expect(await readProcessorAmounts(backend)).toMatchObject({ captures: [], heldCents: 0 });
  });

  test('new orders are blocked', async () => {
    await expect(placeOrder(scenario)).rejects.toMatchObject({ code: 'paymentOwing' });
  });

  test('paying with the same card reports the decline', async () => {
    expect(await backend.call(scenario.customer, 'payOwing')).toEqual({
      owingCents: 8707,
      declineMessage: expect.stringContaining('declined'),
    });
  });

  test('changing the default card collects the debt and lifts the block', async () => {
    await backend.call(scenario.customer, 'setDefaultCard', { cardId: scenario.customer.cards[0].id });

    expect((await readProcessorAmounts(backend)).charges).toEqual([8707]);
    expect(await placeOrder(scenario)).toMatchObject({ status: 'scheduled' });
  });
});

describe('removing a card', () => {
  const removeFirstCard = ({ customer }) =>
    backend.call(customer, 'removeCard', { cardId: customer.cards[0].id });

  test('is refused while it backs an open order', async () => {
    const scenario = await createScenario(backend);
    await placeOrder(scenario);

    await expect(removeFirstCard(scenario)).rejects.toMatchObject({ code: 'cardInUse' });
  });

  test('is refused while a charge on it awaits approval', async () => {
    const scenario = await createScenario(backend);
    await deliverOrder(scenario, { deliveredLitres: 50 });

    await expect(removeFirstCard(scenario)).rejects.toMatchObject({ code: 'cardInUse' });
  });

  test('passes the default to a remaining card', async () => {
    const scenario = await createScenario(backend);
    const { customer } = scenario;
    await addCard(backend, customer);
    await backend.call(customer, 'setDefaultCard', { cardId: customer.cards[0].id });

    await removeFirstCard(scenario);

    const { cards, defaultPaymentMethodId } = await backend.readDocument('users', customer.id);
    expect(cards).toMatchObject([{ id: defaultPaymentMethodId }]);
  });
});

describe('adding a card', () => {
  test('twice with one token saves it once', async () => {
    const customer = await createUser(backend);
    const token = createTestCardToken('approves');

    await backend.call(customer, 'addCard', { token });
    await backend.call(customer, 'addCard', { token });

    expect((await backend.readDocument('users', customer.id)).cards).toHaveLength(1);
  });

  test('accepts the 10th card and refuses the 11th', async () => {
    const customer = await createUser(backend);
    for (let count = 0; count < 10; count++) await addCard(backend, customer);
    backend.clock.advance(HOUR_MS);

    await expect(addCard(backend, customer)).rejects.toMatchObject({ code: 'limitExceeded' });
  });

  test('allows 10 attempts an hour', async () => {
    const customer = await createUser(backend);
    const addInvalidCard = () => backend.call(customer, 'addCard', { token: 'unknown' });
    for (let count = 0; count < 10; count++)
      await expect(addInvalidCard()).rejects.toMatchObject({ code: 'cardDeclined' });

    await expect(addInvalidCard()).rejects.toMatchObject({ code: 'rateLimited' });
    backend.clock.advance(HOUR_MS);
    await expect(addInvalidCard()).rejects.toMatchObject({ code: 'cardDeclined' });
  });
});
