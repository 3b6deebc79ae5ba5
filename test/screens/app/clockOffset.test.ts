import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { DAY_MS, HOUR_MS } from '@/domain/time';
import { getServerTime, recordServerTime } from '@/store/clockOffset';
import { buildOrder } from '@/test/support/documentBuilders';
import { renderApp } from '@/test/support/renderApp';

/** Evaluates the store's module again over the same storage, as a new process does. */
function reloadClockOffset() {
  const storage = AsyncStorage;
  let clockOffset;
  jest.isolateModules(() => {
    jest.doMock('@react-native-async-storage/async-storage', () => storage);
    clockOffset = require('@/store/clockOffset');
  });
  return clockOffset;
}

test.each([
  ['ahead', DAY_MS],
  ['behind', -DAY_MS],
])('with the device clock a day %s, today’s order reads Today', async (_direction, skewMs) => {
  const order = buildOrder();
  jest.setSystemTime(order.createdAt + skewMs);

  await renderApp({
    documents: { orders: [order] },
    operations: { ping: () => ({ serverTime: order.createdAt }) },
  });

  expect(await screen.findByText('Today, 2–4 pm')).toBeVisible();
});

test('a response delayed by an hour causes no offset', () => {
  const sentAt = Date.now();
  jest.setSystemTime(sentAt + HOUR_MS);

  recordServerTime(sentAt + 100, sentAt);

  expect(getServerTime()).toBe(Date.now());
});

test('the offset is restored at the next launch', async () => {
  recordServerTime(Date.now() + DAY_MS, Date.now());

  const clockOffset = reloadClockOffset();
  await jest.advanceTimersByTimeAsync(0);

  expect(clockOffset.getServerTime()).toBe(Date.now() + DAY_MS);
});

test('the restored offset does not replace a newer measurement', async () => {
  recordServerTime(Date.now() + DAY_MS, Date.now());

  const clockOffset = reloadClockOffset();
  clockOffset.recordServerTime(Date.now(), Date.now());
  await jest.advanceTimersByTimeAsync(0);

  expect(clockOffset.getServerTime()).toBe(Date.now());
});
