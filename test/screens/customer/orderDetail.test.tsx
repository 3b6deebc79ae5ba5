import { screen } from '@testing-library/react-native';

import { buildDeliveredOrder, buildOrder } from '@/test/support/documentBuilders';
import { renderApp } from '@/test/support/renderApp';

async function renderOrder(order, documents = {}) {
  await renderApp({ path: `orders/${order.id}`, documents: { orders: [order], ...documents } });
  await screen.findByText(order.reference);
}

test('an assigned order names its driver and can no longer be cancelled', async () => {
  await renderOrder(buildOrder({ status: 'assigned', driverFirstName: 'Sam' }));

  expect(screen.getByText('Sam')).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Cancel order' })).toBeNull();
});

test('the spot cannot be edited once the driver has arrived', async () => {
  await renderOrder(buildOrder({ status: 'arrived' }));

  expect(screen.getByText('Level B2 · Bay 14')).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Level B2 · Bay 14' })).toBeNull();
});

test('the receipt shows the delivered litres at the delivery price', async () => {
  await renderOrder(buildDeliveredOrder());

  expect(screen.getByLabelText('Receipt')).toHaveTextContent(
    /38\.5 L × 205\.0 c\/L.*\$78\.93.*\$6\.99.*\$85\.92/,
  );
});

test('a delivered order shows the driver’s photo', async () => {
  await renderOrder(buildDeliveredOrder({ photoUrl: 'photos/photo-1' }), {
    photos: [{ id: 'photo-1', jpegBase64: '/9j/' }],
  });

  expect(await screen.findByLabelText('Photo of the fuel cap after the fill')).toBeVisible();
});

test('a failed order gives the reason, and says that nothing was charged', async () => {
  await renderOrder(
    buildOrder({ status: 'failed', failureType: 'noAccess', failReason: 'Fuel flap locked' }),
  );

  expect(screen.getByText('Fuel flap locked')).toBeVisible();
  expect(screen.getByText(/^Nothing was charged/)).toBeVisible();
});

test('a link to an unknown order says that it was not found', async () => {
  await renderApp({ path: 'orders/unknown' });

  expect(await screen.findByText('Order not found')).toBeVisible();
});

test('a link to another account’s order says that it was not found', async () => {
  const order = buildOrder({ userId: 'user-2' });

  await renderApp({ path: `orders/${order.id}`, documents: { orders: [order] }, deniedIds: [order.id] });

  expect(await screen.findByText('Order not found')).toBeVisible();
});
