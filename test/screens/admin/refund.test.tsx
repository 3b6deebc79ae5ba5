import { screen, waitFor } from '@testing-library/react-native';

import { buildDeliveredOrder, buildUser } from '@/test/support/documentBuilders';
import { enterText, pressControl } from '@/test/support/interactions';
import { renderApp } from '@/test/support/renderApp';

function renderOrder(refundOrder) {
  return renderApp({
    user: buildUser({ role: 'admin' }),
    path: 'orders/order-1',
    documents: { orders: [buildDeliveredOrder()] },
    operations: { refundOrder },
  });
}

async function submitRefund(amount: string) {
  await pressControl('Refund');
  await enterText('Amount in dollars', amount);
  await pressControl('Late delivery');
  await pressControl('Send refund');
}

function waitForSheetToClose() {
  return waitFor(() => expect(screen.queryByLabelText('Amount in dollars')).not.toBeOnTheScreen());
}

function listRequestIds(refundOrder) {
  return refundOrder.mock.calls.map(([input]) => input.requestId);
}

test('a refund above what was paid is not sent', async () => {
  const refundOrder = jest.fn();
  await renderOrder(refundOrder);

  await submitRefund('85.93');

  expect(await screen.findByText('Enter an amount from $0.01 to $85.92.')).toBeOnTheScreen();
  expect(refundOrder).not.toHaveBeenCalled();
});

test('a retry after an unknown outcome reuses its request id', async () => {
  const refundOrder = jest.fn().mockRejectedValueOnce(new Error('internal'));
  await renderOrder(refundOrder);

  await submitRefund('10');
  await screen.findByText('Something went wrong. Please try again.');
  await pressControl('Send refund');
  await waitForSheetToClose();

  const [firstId, secondId] = listRequestIds(refundOrder);
  expect(secondId).toBe(firstId);
});

test('a second refund has a new request id', async () => {
  const refundOrder = jest.fn();
  await renderOrder(refundOrder);

  await submitRefund('10');
  await waitForSheetToClose();
  await submitRefund('10');
  await waitForSheetToClose();

  expect(new Set(listRequestIds(refundOrder)).size).toBe(2);
});
