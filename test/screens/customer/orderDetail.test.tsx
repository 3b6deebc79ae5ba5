import { act, screen } from '@testing-library/react-native';

import { Refusal } from '@/domain/refusal';
import { buildDeliveredOrder, buildOrder } from '@/test/support/documentBuilders';
import { pressControl } from '@/test/support/interactions';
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

test('a cancellation that is refused after Close was pressed still shows its reason', async () => {
  let rejectCall;
  const cancelOrder = () => new Promise((_resolve, reject) => (rejectCall = reject));
  await renderApp({
    path: 'orders/order-1',
    documents: { orders: [buildOrder()] },
    operations: { cancelOrder },
  });
  await pressControl('Cancel order');
  await pressControl('Yes, cancel it');
  await screen.findByRole('button', { name: 'Yes, cancel it', busy: true });

  await pressControl('Close');
  await act(async () => rejectCall(new Refusal('invalidState', 'A driver already has this order.')));

  expect(await screen.findByText('A driver already has this order.')).toBeOnTheScreen();
});

test('the timeline shows a reassignment as a change of driver', async () => {
  const [scheduledEvent] = buildOrder().timeline;
  const assignedEvents = ['driver-1', 'driver-2'].map((driverId) => ({
    ...scheduledEvent,
    status: 'assigned',
    driverId,
  }));

  await renderOrder(buildOrder({ status: 'assigned', timeline: [scheduledEvent, ...assignedEvents] }));

  expect(screen.getByText('Driver changed')).toBeVisible();
});
