import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';

import { EMPTY_DRAFT } from '@/domain/orders/draft';
import { Refusal } from '@/domain/refusal';
import { DAY_MS, MINUTE_MS } from '@/domain/time';
import { updateOrderDraft } from '@/store/orderDraft';
import {
  buildCar,
  buildCarPark,
  buildQuoteOffer,
  buildUser,
  buildWindow,
  CARD,
} from '@/test/support/documentBuilders';
import { enterText, pressControl, setAppState } from '@/test/support/interactions';
import { renderApp } from '@/test/support/renderApp';

const carParks = [
  buildCarPark(),
  buildCarPark({ id: 'car-park-2', name: 'Acme Tower', type: 'workplace', companyName: 'Acme' }),
];

const deniedLocation = {
  hasPermission: async () => false,
  requestPosition: async () => ({ status: 'denied' }),
};

function renderOrderForm({ operations = {}, ...options } = {}) {
  return renderApp({
    path: 'order',
    services: { location: deniedLocation },
    user: buildUser({ cards: [CARD], defaultPaymentMethodId: CARD.id }),
    documents: { cars: [buildCar()] },
    operations: {
      getQuote: () => buildQuoteOffer(),
      searchCarParks: ({ query }) =>
        carParks.filter(({ name }) => name.includes(query)).map((carPark) => ({ carPark, distanceKm: null })),
      ...operations,
    },
    ...options,
  });
}

test('a fill with no tank size holds 70 L and the fee', async () => {
  await renderOrderForm();

  expect(await screen.findByText('Place order · $152.59 hold')).toBeVisible();
});

test('a sold-out window cannot be chosen', async () => {
  await renderOrderForm({
    operations: {
      getQuote: () =>
        buildQuoteOffer({
          windows: [buildWindow({ windowStart: 1, windowLabel: '12–2 pm', soldOut: true }), buildWindow()],
        }),
    },
  });

  expect(await screen.findByRole('radio', { name: '12–2 pm · Sold out' })).toBeDisabled();
  expect(screen.getByRole('radio', { name: '2–4 pm' })).toBeChecked();
});

test('a retry after an unknown outcome sends the same order id', async () => {
  const placeOrder = jest.fn().mockRejectedValue(new Refusal('paymentPending', 'Waiting for your bank.'));
  await renderOrderForm({ operations: { placeOrder } });

  await pressControl(/Place order/);
  await screen.findByText('Waiting for your bank.');
  await pressControl(/Place order/);

  const [[firstInput], [secondInput]] = placeOrder.mock.calls;
  expect(firstInput.orderId).toEqual(expect.any(String));
  expect(secondInput.orderId).toBe(firstInput.orderId);
});

test('a hold that was declined in the background does not decline the next attempt', async () => {
  const placeOrder = jest
    .fn()
    .mockRejectedValueOnce(new Refusal('paymentPending', 'Waiting for your bank.'))
    .mockRejectedValueOnce(new Refusal('cardDeclined', 'Declined.'));
  await renderOrderForm({ operations: { placeOrder } });
  await pressControl(/Place order/);
  await screen.findByText('Waiting for your bank.');

  await pressControl(/Place order/);

  expect(await screen.findByText('Your order')).toBeOnTheScreen();
  const [pendingId, , placedId] = placeOrder.mock.calls.map(([input]) => input.orderId);
  expect(placedId).not.toBe(pendingId);
});

test('a new order that is declined is not sent again', async () => {
  const placeOrder = jest.fn().mockRejectedValue(new Refusal('cardDeclined', 'Declined.'));
  await renderOrderForm({ operations: { placeOrder } });

  await pressControl(/Place order/);

  expect(await screen.findByText('Declined.')).toBeVisible();
  expect(placeOrder).toHaveBeenCalledTimes(1);
});

/** The first quote holds $145.60, and each later one $152.59. */
function createChangingQuote() {
  return jest
    .fn(() => buildQuoteOffer())
    .mockReturnValueOnce(buildQuoteOffer({ serviceFeeCents: 0, feeFromCredit: true }));
}

test.each([
  ['ahead', 365 * DAY_MS],
  ['behind', -365 * DAY_MS],
])('with the clock a year %s, a quote is replaced after 30 minutes', async (_direction, offsetMs) => {
  jest.setSystemTime(Date.now() + offsetMs);
  const getQuote = createChangingQuote();
  await renderOrderForm({ operations: { getQuote } });
  await screen.findByText('Place order · $145.60 hold');

  await act(async () => jest.advanceTimersByTime(29 * MINUTE_MS));
  expect(getQuote).toHaveBeenCalledTimes(1);
  await act(async () => jest.advanceTimersByTime(MINUTE_MS));

  expect(await screen.findByText('Place order · $152.59 hold')).toBeVisible();
});

test('returning to the app replaces the quote, even if the clock has moved back', async () => {
  await renderOrderForm({ operations: { getQuote: createChangingQuote() } });
  await screen.findByText('Place order · $145.60 hold');

  await setAppState('background');
  jest.setSystemTime(Date.now() - DAY_MS);
  await setAppState('active');

  expect(await screen.findByText('Place order · $152.59 hold')).toBeVisible();
});

test('a changed fee shows the new total and waits for another confirmation', async () => {
  const getQuote = createChangingQuote();
  const placeOrder = jest.fn().mockRejectedValue(new Refusal('feeChanged', 'Your service fee has changed.'));
  await renderOrderForm({ operations: { getQuote, placeOrder } });

  await pressControl(/\$145\.60 hold/);

  expect(await screen.findByText('Place order · $152.59 hold')).toBeVisible();
  expect(screen.getByText('Your service fee has changed.')).toBeVisible();
  expect(placeOrder).toHaveBeenCalledTimes(1);
});

test('losing the connection disables ordering', async () => {
  const { backend } = await renderOrderForm();
  await screen.findByText(/hold$/);

  await act(async () => backend.setReachable(false));

  expect(await screen.findByRole('button', { name: /Ordering needs a connection/ })).toBeDisabled();
});

test('without a card provider the form says that payments are unavailable', async () => {
  await renderOrderForm({ user: buildUser() });

  expect(await screen.findByRole('button', { name: /Card payments aren’t available yet/ })).toBeDisabled();
});

test('with location denied, a car park is found by name', async () => {
  await renderOrderForm({ path: 'order/location' });
  await pressControl('Show nearest first');
  await screen.findByText(/Location is off/);

  await enterText('Search car parks', 'Acme');

  expect(await screen.findByRole('radio')).toHaveTextContent(/Acme Tower/);
});

test('a workplace car park needs a staff confirmation', async () => {
  await renderOrderForm({ path: 'order/location' });
  await pressControl(/Staff of Acme/, 'radio');
  await pressControl(/Continue/);

  await pressControl(/Use this spot/);
  expect(await screen.findByText('We deliver here only to people who work here.')).toBeVisible();
  await pressControl('I work at Acme', 'checkbox');
  await pressControl(/Use this spot/);

  expect(await screen.findByText('Place order · $152.59 hold')).toBeVisible();
});

test('one account’s draft does not reach the next account on the phone', async () => {
  const { unmount } = await renderOrderForm();
  await pressControl('Set litres', 'radio');
  unmount();

  await renderOrderForm({
    user: buildUser({ id: 'user-2' }),
    path: undefined,
    documents: { cars: [buildCar({ userId: 'user-2' })] },
  });
  await pressControl('Order fuel');

  expect(await screen.findByRole('radio', { name: 'Fill the tank' })).toBeChecked();
});

const SAVED_DRAFT = { ...EMPTY_DRAFT, carId: 'car-1', amountType: 'litres' };

test('a saved draft of format version 1 is restored', async () => {
  await AsyncStorage.setItem('user:user-1:orderDraft', JSON.stringify({ version: 1, state: SAVED_DRAFT }));

  await renderOrderForm();

  expect(await screen.findByRole('radio', { name: 'Set litres' })).toBeChecked();
});

test.each([
  ['truncated JSON', '{"version":1,"state":{'],
  ['a spot with no car park', JSON.stringify({ version: 1, state: { ...SAVED_DRAFT, spot: {} } })],
  ['another format version', JSON.stringify({ version: 2, state: SAVED_DRAFT })],
])('a saved draft with %s is replaced by an empty one', async (_description, json) => {
  updateOrderDraft(SAVED_DRAFT);
  await AsyncStorage.setItem('user:user-1:orderDraft', json);

  await renderOrderForm();

  expect(await screen.findByRole('radio', { name: 'Fill the tank' })).toBeChecked();
});
