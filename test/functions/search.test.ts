import { getReference } from '@/functions/src/core/firestore';

import { setUpBackend } from '../support/backend';
import { createCar, createScenario, createUser, placeOrder } from '../support/fixtures';
import { addPastOrders, countQueryReads } from '../support/orderHistory';

const backend = setUpBackend();

let scenario;
let order;
beforeEach(async () => {
  scenario = await createScenario(backend, { customer: { email: 'mia.tran@example.test' } });
  order = await placeOrder(scenario);
});

function search(query: string) {
  return backend.call(scenario.admin, 'searchRecords', { query });
}

test('a plate finds its orders and its owner', async () => {
  expect(await search(' brm-123 ')).toMatchObject({
    orders: [{ id: order.id }],
    accounts: [{ id: scenario.customer.id }],
  });
});

test('the start of a plate finds each owner once', async () => {
  await createCar(backend, scenario.customer, { plate: 'BRM456' });
  await createCar(backend, await createUser(backend), { plate: 'XYZ789' });

  expect((await search('brm')).accounts).toMatchObject([{ id: scenario.customer.id }]);
});

test('the start of an email finds the account, without its cards or tokens', async () => {
  expect((await search('MIA.T')).accounts).toEqual([
    { id: scenario.customer.id, name: 'Mia Tran', email: 'mia.tran@example.test', role: 'customer' },
  ]);
});

test.each(['7k3qo 9m2tl', '7K3Q0'])('the reference %j finds its order', async (query) => {
  await getReference(backend.db, 'orders', order.id).update({ reference: '7K3Q0-9M2T1' });

  expect((await search(query)).orders).toMatchObject([{ id: order.id }]);
});

test('text that is no plate, email or reference finds nothing', async () => {
  for (const query of ['-', 'a/b', '<b>x</b>', '=1+1', "Nguyễn O'Brien", '< >']) {
    expect(await search(query)).toEqual({ orders: [], accounts: [] });
  }
});

test('a plate with a long history returns its latest 20 orders, newest first', async () => {
  await addPastOrders(backend, order, 30);

  const dates = (await search('BRM123')).orders.map((match) => match.serviceDate);

  expect([dates.length, dates[0], dates.at(-1)]).toEqual([20, '2027-03-01', '2027-02-10']);
});

test('reads do not grow with history', async () => {
  await addPastOrders(backend, order, 30);
  const smallReadCount = await countQueryReads(() => search('BRM123'));
  await addPastOrders(backend, order, 60);
  const largeReadCount = await countQueryReads(() => search('BRM123'));

  expect([smallReadCount, largeReadCount]).toEqual([21, 21]);
});
