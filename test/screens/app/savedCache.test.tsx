import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';
import { Text } from 'react-native';

import { DAY_MS } from '@/domain/time';
import { useLiveDocument } from '@/hooks/useLiveQuery';
import { useSession } from '@/hooks/useSession';
import phoneCache from '@/test/fixtures/phoneCache.json';
import { buildUser } from '@/test/support/documentBuilders';
import { renderApp } from '@/test/support/renderApp';
import { drainConsoleMessages } from '@/test/support/setupScreenTests';

const CACHE_KEY = 'user:user-1:cache';
const documents = { cars: [{ id: 'car-1', plate: 'ABC123' }] };

function Plate({ carId = 'car-1', persist = true }) {
  const { data } = useLiveDocument('cars', carId, { persist });
  return <Text>{`${useSession().role}: ${data?.plate}`}</Text>;
}

function waitForSavedText(text) {
  return waitFor(async () => {
    const json = await AsyncStorage.getItem(CACHE_KEY);
    expect(json?.includes(text)).toBe(true);
    return json;
  });
}

async function saveCache(user = buildUser()) {
  const { unmount } = await renderApp({ user, documents, element: <Plate /> });
  const json = await waitForSavedText('ABC123');
  unmount();
  return json;
}

test('a cold start with no server shows the saved role and data', async () => {
  const user = buildUser({ role: 'driver' });
  await saveCache(user);

  await renderApp({ user, isReachable: false, element: <Plate /> });

  expect(await screen.findByText('driver: ABC123')).toBeOnTheScreen();
});

test('a stored cache of format version 1 opens Home with its order and car', async () => {
  await AsyncStorage.multiSet(Object.entries(phoneCache).map(([key, value]) => [key, JSON.stringify(value)]));

  await renderApp({ isReachable: false });

  expect(await screen.findByText(/2–4 pm/)).toBeOnTheScreen();
  expect(screen.getByText('Mazda CX-5')).toBeOnTheScreen();
  expect(screen.getByText('Offline')).toBeOnTheScreen();
});

test.each([
  ['truncated JSON', '{"buster":"1:customer","timestamp":1,"clientState":{"queries":[{'],
  ['JSON of another shape', '{"buster":"1:customer","timestamp":1,"clientState":{"queries":[null]}}'],
])('a cache holding %s is rebuilt', async (_description, json) => {
  await AsyncStorage.multiSet([
    [CACHE_KEY, json],
    ['session', json],
  ]);

  await renderApp({ documents, element: <Plate /> });

  expect(await screen.findByText('customer: ABC123')).toBeOnTheScreen();
  await waitForSavedText('ABC123');
  expect(drainConsoleMessages()).toContainEqual(expect.stringContaining('cache will be discarded'));
});

test('data saved under a clock that was a day ahead is still refreshed', async () => {
  await saveCache();
  jest.setSystemTime(Date.now() - DAY_MS);

  await renderApp({ documents: { cars: [{ id: 'car-1', plate: 'XYZ789' }] }, element: <Plate /> });

  expect(await screen.findByText('customer: XYZ789')).toBeOnTheScreen();
});

test('saving continues after the clock moves back a day', async () => {
  const { backend } = await renderApp({ documents, element: <Plate /> });
  await waitForSavedText('ABC123');

  jest.setSystemTime(Date.now() - DAY_MS);
  backend.setDocument('cars', { id: 'car-1', plate: 'XYZ789' });

  expect(await waitForSavedText('XYZ789')).not.toContain('ABC123');
});

test('a cache of another format version is discarded', async () => {
  const cache = JSON.parse(await saveCache());
  await AsyncStorage.setItem(CACHE_KEY, JSON.stringify({ ...cache, buster: '0:customer' }));

  await renderApp({ isReachable: false, element: <Plate /> });

  expect(await screen.findByText('Not available offline')).toBeOnTheScreen();
});

test('the cache stays under 1 MB, counted in bytes', async () => {
  const cars = ['A', 'B', 'C'].map((id) => ({ id, plate: `PLATE${id}`, colour: 'ễ'.repeat(140_000) }));

  await renderApp({
    documents: { cars },
    element: (
      <>
        {cars.map(({ id }) => (
          <Plate key={id} carId={id} />
        ))}
      </>
    ),
  });

  const json = await waitForSavedText('PLATE');
  expect(Buffer.byteLength(json)).toBeLessThan(1_000_000);
  expect(json.match(/PLATE[ABC]/g)).toHaveLength(2);
});

test('a query that opts out is not saved', async () => {
  const cars = [...documents.cars, { id: 'car-2', plate: 'PRIVATE' }];

  await renderApp({
    documents: { cars },
    element: (
      <>
        <Plate carId="car-2" persist={false} />
        <Plate />
      </>
    ),
  });

  await screen.findByText('customer: PRIVATE');
  expect(await waitForSavedText('ABC123')).not.toContain('PRIVATE');
});

test('signing out removes the session and the cache, and nothing else', async () => {
  await AsyncStorage.setItem('outbox-entry', 'waiting');
  const { backend } = await renderApp({ path: 'help' });
  await waitForSavedText('Mia Chen');

  await act(() => backend.auth.signOut());

  await screen.findByRole('button', { name: 'Sign in' });
  expect(new Set(await AsyncStorage.getAllKeys())).toEqual(new Set(['outbox-entry', 'clockOffset']));
});

test('a role change refreshes the token and drops what the old role had loaded', async () => {
  const { backend } = await renderApp({ user: buildUser({ role: 'admin' }), documents, element: <Plate /> });
  await waitForSavedText('ABC123');
  const { watchDocument } = backend.database;
  backend.database.watchDocument = (collection, ...args) =>
    collection === 'users' ? watchDocument(collection, ...args) : () => {};

  backend.setDocument('users', buildUser({ role: 'customer' }));

  expect(await screen.findByText('customer: undefined')).toBeOnTheScreen();
  expect(backend.auth.refreshToken).toHaveBeenCalledTimes(1);
});
