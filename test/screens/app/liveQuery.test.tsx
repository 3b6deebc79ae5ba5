import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import range from 'lodash/range';
import { useState } from 'react';
import { Button, Text } from 'react-native';

import { useLiveDocument, useLiveList, usePagedLiveList } from '@/hooks/useLiveQuery';
import { renderApp } from '@/test/support/renderApp';

const PROFILE_LISTENER_COUNT = 1;
const documents = { cars: [{ id: 'car-1', plate: 'ABC123' }] };

function PlateList() {
  const { data, error } = useLiveList({ collection: 'cars' });
  return <Text>{error ? `error: ${error.message}` : `list: ${data?.map((car) => car.plate)}`}</Text>;
}

function PlateDetail() {
  return <Text>detail: {useLiveDocument('cars', 'car-1').data?.plate}</Text>;
}

function PagedPlateList() {
  const { data, hasMore, loadMore } = usePagedLiveList(
    { collection: 'cars', orderBy: [['plate', 'asc']] },
    2,
  );
  return <Button title={`${data?.map((car) => car.plate)} hasMore=${hasMore}`} onPress={loadMore} />;
}

function Toggle({ children }) {
  const [isMounted, setIsMounted] = useState(false);
  return (
    <>
      <Text onPress={() => setIsMounted(!isMounted)}>toggle</Text>
      {isMounted && children}
    </>
  );
}

function renderToggle(toggledElement, permanentElement = null) {
  return renderApp({
    documents,
    element: (
      <>
        {permanentElement}
        <Toggle>{toggledElement}</Toggle>
      </>
    ),
  });
}

async function pressToggle() {
  fireEvent.press(await screen.findByText('toggle'));
}

test('a list shows each later snapshot', async () => {
  const { backend } = await renderApp({ documents, element: <PlateList /> });
  await screen.findByText('list: ABC123');

  backend.setDocument('cars', { id: 'car-1', plate: 'XYZ789' });

  expect(await screen.findByText('list: XYZ789')).toBeOnTheScreen();
});

test('two observers of one query share a listener', async () => {
  const { backend } = await renderToggle(<PlateList />, <PlateList />);
  await screen.findByText('list: ABC123');
  const watchList = jest.spyOn(backend.database, 'watchList');

  await pressToggle();

  expect(await screen.findAllByText('list: ABC123')).toHaveLength(2);
  expect(watchList).not.toHaveBeenCalled();
});

test('a listener stops when its last observer unmounts, and restarts for the next', async () => {
  const { backend } = await renderToggle(<PlateList />);
  await pressToggle();
  await screen.findByText('list: ABC123');

  await pressToggle();
  expect(backend.getListenerCount()).toBe(PROFILE_LISTENER_COUNT);

  backend.setDocument('cars', { id: 'car-1', plate: 'XYZ789' });
  await pressToggle();
  expect(await screen.findByText('list: XYZ789')).toBeOnTheScreen();
});

test('a listener that fails is restarted', async () => {
  const { backend } = await renderToggle(<PlateList />);
  const watchList = jest.spyOn(backend.database, 'watchList');
  await pressToggle();
  await screen.findByText('list: ABC123');

  act(() => watchList.mock.calls[0][1].onError(new Error('permission-denied')));
  backend.setDocument('cars', { id: 'car-1', plate: 'XYZ789' });

  expect(await screen.findByText('list: XYZ789')).toBeOnTheScreen();
});

test('a listener that keeps failing surfaces its error', async () => {
  const { backend } = await renderToggle(<PlateList />);
  jest.spyOn(backend.database, 'watchList').mockImplementation((_query, observer) => {
    void Promise.resolve().then(() => observer.onError(new Error('permission-denied')));
    return () => {};
  });

  await pressToggle();

  expect(await screen.findByText('error: permission-denied')).toBeOnTheScreen();
});

test('a document that is in a cached list opens offline', async () => {
  const { backend } = await renderToggle(<PlateDetail />, <PlateList />);
  await screen.findByText('list: ABC123');
  await act(async () => backend.setReachable(false));

  await pressToggle();

  expect(screen.getByText('detail: ABC123')).toBeOnTheScreen();
});

test('a closed document follows its list, so it is current when reopened offline', async () => {
  const { backend } = await renderToggle(<PlateDetail />, <PlateList />);
  await pressToggle();
  await screen.findByText('detail: ABC123');
  await pressToggle();
  backend.setDocument('cars', { id: 'car-1', plate: 'XYZ789' });
  await act(async () => backend.setReachable(false));

  await pressToggle();

  expect(screen.getByText('detail: XYZ789')).toBeOnTheScreen();
});

test('a list that was opened offline loads when the server returns', async () => {
  const { backend } = await renderToggle(<PlateList />);
  await screen.findByText('toggle');
  await act(async () => backend.setReachable(false));
  await pressToggle();

  backend.setReachable(true);

  expect(await screen.findByText('list: ABC123')).toBeOnTheScreen();
  await waitFor(() => expect(backend.database.reconnect).toHaveBeenCalled());
});

test('a paged list grows by one page until it ends', async () => {
  const cars = range(5).map((index) => ({ id: `car-${index}`, plate: `${index}` }));
  await renderApp({ documents: { cars }, element: <PagedPlateList /> });

  fireEvent.press(await screen.findByText(/^0,1 hasMore=true$/i));
  fireEvent.press(await screen.findByText(/^0,1,2,3 hasMore=true$/i));

  expect(await screen.findByText(/^0,1,2,3,4 hasMore=false$/i)).toBeOnTheScreen();
});
