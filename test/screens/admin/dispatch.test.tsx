import { screen, waitFor } from '@testing-library/react-native';

import { DEFAULT_DISPATCH_SETTINGS } from '@/domain/model/serviceArea';
import { Refusal } from '@/domain/refusal';
import { buildCar, buildOrder, buildUser } from '@/test/support/documentBuilders';
import { pressControl } from '@/test/support/interactions';
import { renderApp } from '@/test/support/renderApp';

function buildArea(id: string, city: string) {
  return {
    id,
    city,
    active: true,
    dispatch: { ...DEFAULT_DISPATCH_SETTINGS, depot: { lat: -33.9, lng: 151.2 } },
  };
}

function renderBoard(operations = {}, orderFields = {}) {
  return renderApp({
    user: buildUser({ role: 'admin' }),
    path: 'dispatch?serviceAreaId=sydney',
    documents: {
      serviceAreas: [buildArea('perth', 'Perth'), buildArea('sydney', 'Sydney')],
      users: [buildUser({ id: 'driver-1', role: 'driver', name: 'Sam Okafor', serviceAreaIds: ['sydney'] })],
      orders: [
        buildOrder({
          id: 'order-1',
          serviceAreaId: 'sydney',
          car: buildCar({ plate: 'SYD111' }),
          ...orderFields,
        }),
        buildOrder({ id: 'order-2', serviceAreaId: 'perth', car: buildCar({ plate: 'PER222' }) }),
      ],
    },
    operations: { getDispatchWindows: () => [], ...operations },
  });
}

async function assignOrderToSam() {
  await pressControl(/SYD111/, 'checkbox');
  await pressControl(/^(Assign|Reassign) 1 order/);
  await pressControl(/Sam Okafor/, 'radio');
  await pressControl('Assign to Sam');
}

test('the city filter shows only that city’s orders', async () => {
  await renderBoard();

  await pressControl('Perth', 'radio');

  expect(await screen.findByText('PER222')).toBeOnTheScreen();
  expect(screen.queryByText('SYD111')).toBeNull();
});

test('a successful assignment clears the selection', async () => {
  await renderBoard({ assignOrders: () => ({ assignedCount: 1, skipped: [] }) });

  await assignOrderToSam();

  await waitFor(() => expect(screen.getByRole('checkbox', { name: /SYD111/ })).not.toBeChecked());
});

test('a refused assignment shows its reason in the sheet', async () => {
  await renderBoard({
    assignOrders: () => Promise.reject(new Refusal('notFound', 'We couldn’t find that driver.')),
  });

  await assignOrderToSam();

  expect(await screen.findByText('We couldn’t find that driver.')).toBeOnTheScreen();
});

test('a reassignment without a reason is not sent', async () => {
  const assignOrders = jest.fn();
  await renderBoard({ assignOrders }, { status: 'assigned', driverId: 'driver-2' });

  await assignOrderToSam();

  expect(await screen.findByText('Give a reason.')).toBeOnTheScreen();
  expect(assignOrders).not.toHaveBeenCalled();
});

test('the sheet asks for a reason when the order was assigned after it opened', async () => {
  const assignOrders = jest
    .fn()
    .mockRejectedValueOnce(new Refusal('invalidInput', 'Give a reason to reassign it.', 'reason'))
    .mockResolvedValue({ assignedCount: 1, skipped: [] });
  await renderBoard({ assignOrders });

  await assignOrderToSam();
  await pressControl('Closer driver');
  await pressControl('Assign to Sam');

  await waitFor(() =>
    expect(assignOrders.mock.calls).toMatchObject([[{ reason: '' }], [{ reason: 'Closer driver' }]]),
  );
});

test('an order cannot be reassigned to its current driver', async () => {
  await renderBoard({}, { status: 'assigned', driverId: 'driver-1' });

  await pressControl(/SYD111/, 'checkbox');
  await pressControl('Reassign 1 order');

  expect(await screen.findByRole('radio', { name: /Sam Okafor/ })).toBeDisabled();
});
