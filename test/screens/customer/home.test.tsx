import { act, screen } from '@testing-library/react-native';

import { buildCar, buildDeliveredOrder, buildOrder, buildUser } from '@/test/support/documentBuilders';
import { pressControl } from '@/test/support/interactions';
import { renderApp } from '@/test/support/renderApp';

test('the hero follows the arrival estimate', async () => {
  const { backend } = await renderApp({ documents: { orders: [buildOrder()] } });
  await screen.findByText('Scheduled');
  const estimate = { arrivalAt: Date.parse('2027-01-11T16:20:00+11:00'), stopsBefore: 3, isLate: true };

  await act(async () => backend.setDocument('orders', buildOrder({ status: 'assigned', estimate })));

  expect(await screen.findByText('Arriving about 4:20 pm · 3 stops before yours')).toBeVisible();
  expect(screen.getByText('Running late')).toBeVisible();
});

test('a fill of a deleted car cannot be reordered', async () => {
  await renderApp({
    documents: {
      cars: [buildCar({ deletedAt: 1 }), buildCar({ id: 'car-2' })],
      orders: [buildDeliveredOrder()],
    },
  });

  expect(await screen.findByText('38.5 L Premium 98')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Order fuel' })).toBeEnabled();
  expect(screen.queryByText('Reorder')).toBeNull();
});

test('Home offers to confirm an unverified email address', async () => {
  await renderApp({ user: buildUser({ emailVerified: false }) });

  expect(await screen.findByRole('button', { name: 'Confirm email' })).toBeVisible();
});

test('the Orders tab filters by status', async () => {
  await renderApp({
    documents: { orders: [buildDeliveredOrder(), buildOrder({ id: 'order-2', status: 'cancelled' })] },
  });
  await pressControl('Orders', 'tab');
  await screen.findByText('$85.92');

  await pressControl('Not filled', 'radio');

  expect(await screen.findByText('No charge')).toBeVisible();
  expect(screen.queryByText('$85.92')).toBeNull();
});
