import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { Refusal } from '@/domain/refusal';
import { useIsOnline } from '@/hooks/useConnectivity';
import { useOperationMutation } from '@/hooks/useOperation';
import { subscribeToConnectivity } from '@/lib/connectivity';
import { UnreachableError } from '@/lib/errors';
import { buildUser } from '@/test/support/documentBuilders';
import { pressControl } from '@/test/support/interactions';
import { renderApp } from '@/test/support/renderApp';

function PayButton() {
  const { mutate, status } = useOperationMutation('payOwing');
  return <Text onPress={() => mutate({})}>{`${status}, isOnline=${useIsOnline()}`}</Text>;
}

async function renderPayButton(payOwing) {
  const app = await renderApp({ operations: { payOwing }, element: <PayButton /> });
  return { ...app, button: await screen.findByText('idle, isOnline=true') };
}

test('three taps send one call', async () => {
  const payOwing = jest.fn();
  const { button } = await renderPayButton(payOwing);

  fireEvent.press(button);
  fireEvent.press(button);
  fireEvent.press(button);

  await screen.findByText('success, isOnline=true');
  expect(payOwing).toHaveBeenCalledTimes(1);
});

test('a refusal leaves the app online', async () => {
  const { button } = await renderPayButton(
    jest.fn().mockRejectedValue(new Refusal('cardDeclined', 'Declined.')),
  );

  fireEvent.press(button);

  expect(await screen.findByText('error, isOnline=true')).toBeOnTheScreen();
});

test('an unreachable server counts as offline', async () => {
  const { backend, button } = await renderPayButton(jest.fn());
  backend.call.mockRejectedValue(new UnreachableError());

  fireEvent.press(button);

  expect(await screen.findByText('error, isOnline=false')).toBeOnTheScreen();
});

test('one failed call leaves the app online while the server still answers', async () => {
  const { button } = await renderPayButton(jest.fn().mockRejectedValue(new UnreachableError()));
  const onConnectivityChange = jest.fn();
  const unsubscribe = subscribeToConnectivity(onConnectivityChange);

  fireEvent.press(button);

  await screen.findByText('error, isOnline=true');
  unsubscribe();
  expect(onConnectivityChange).not.toHaveBeenCalled();
});

test('a revoked sign-in returns to Sign in', async () => {
  const { backend } = await renderApp({
    path: 'profile/delete',
    operations: {
      deleteAccount: jest.fn().mockRejectedValue(new Refusal('unauthenticated', 'Sign in again.')),
    },
  });

  await pressControl('Delete my account');
  await pressControl('Delete for good');

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  expect(backend.auth.signOut).toHaveBeenCalled();
});

test('Update required removes nothing from the phone', async () => {
  await AsyncStorage.setItem('outbox-entry', 'waiting');
  const ping = jest.fn().mockRejectedValue(new Refusal('updateRequired', 'Update Brimful.'));

  const { backend } = await renderApp({ user: buildUser({ role: 'driver' }), operations: { ping } });

  expect(await screen.findByText('Update required')).toBeOnTheScreen();
  expect(await act(() => AsyncStorage.getItem('outbox-entry'))).toBe('waiting');
  expect(backend.auth.signOut).not.toHaveBeenCalled();
});
