import { setUpBackend } from '@/test/support/backend';
import { createScenario, deliverOrder } from '@/test/support/fixtures';

const backend = setUpBackend();

test('every log entry about a payment carries the order id', async () => {
  const order = await deliverOrder(await createScenario(backend, { cardBehaviour: 'timesOut' }));

  expect(backend.logs).toMatchObject([
    { message: 'Payment outcome unknown', orderId: order.id },
    { message: 'Payment attempt settled', orderId: order.id, type: 'hold' },
    { message: 'Payment outcome unknown', orderId: order.id },
    { message: 'Payment attempt settled', orderId: order.id, type: 'capture' },
  ]);
});

test('a refusal is logged with its operation, code and order id', async () => {
  const { customer } = await createScenario(backend);

  await expect(backend.call(customer, 'cancelOrder', { orderId: 'missing' })).rejects.toThrow();

  expect(backend.logs).toMatchObject([{ operation: 'cancelOrder', refusal: 'notFound', orderId: 'missing' }]);
});

test('logs hold no token or contact detail, even when a provider’s error quotes one', async () => {
  const scenario = await createScenario(backend);
  const { name, email, mobile, cards } = scenario.customer;
  await backend.call(scenario.customer, 'registerPushToken', { token: 'device-token' });
  backend.services.pushSender = { send: (tokens) => Promise.reject(new Error(`Unknown token ${tokens}`)) };
  backend.services.mail = { send: ({ to }) => Promise.reject(new Error(`Unknown recipient ${to}`)) };

  await deliverOrder(scenario);
  await backend.runSchedule('mail');

  const logText = JSON.stringify(backend.logs);
  expect(logText).toMatch(/Push delivery failed.*Mail delivery failed/);
  expect(
    [name, email, mobile, cards[0].id, 'device-token'].filter((value) => logText.includes(value)),
  ).toEqual([]);
});
