import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { PushOffer } from '@/app/account/PushOffer';
import { buildNotification, buildUser } from '@/test/support/documentBuilders';
import { pressControl } from '@/test/support/interactions';
import { renderApp } from '@/test/support/renderApp';

const notification = buildNotification();
const GRANTED = { status: 'granted', token: 'device-token' };

function createPush(registration) {
  return {
    register: jest.fn(async () => registration),
    unregister: jest.fn(async () => {}),
    onMessage: jest.fn(() => () => {}),
  };
}

async function turnOnPush(push) {
  const operations = { registerPushToken: jest.fn(), unregisterPushToken: jest.fn() };
  const app = await renderApp({ path: 'notifications', operations, services: { push } });
  fireEvent(await screen.findByLabelText('Push notifications'), 'valueChange', true);
  return { ...app, operations };
}

test('with notifications denied, a status change shows inside the app only', async () => {
  const push = createPush({ status: 'denied' });
  const { backend, operations } = await turnOnPush(push);
  await screen.findByText(/^Notifications are blocked/);

  backend.setDocument('notifications', notification);

  expect(await screen.findByText('Sam is on the way')).toBeOnTheScreen();
  expect(operations.registerPushToken).not.toHaveBeenCalled();
  expect(push.onMessage).not.toHaveBeenCalled();
});

test('with notifications denied, the phone’s settings can be opened', async () => {
  await turnOnPush(createPush({ status: 'denied' }));

  await pressControl('Open settings');

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

test('with notifications allowed, the token is registered and messages are shown', async () => {
  const push = createPush(GRANTED);
  const { operations } = await turnOnPush(push);
  await screen.findByText('Updates are sent to this phone.');

  act(() => push.onMessage.mock.calls[0][0](notification));

  expect(await screen.findByText('Sam is on the way')).toBeOnTheScreen();
  expect(operations.registerPushToken).toHaveBeenCalledWith({ token: 'device-token' });
});

test('turning notifications off unregisters the token', async () => {
  const { operations } = await turnOnPush(createPush(GRANTED));
  await screen.findByText('Updates are sent to this phone.');

  fireEvent(screen.getByLabelText('Push notifications'), 'valueChange', false);

  await screen.findByText('Updates show in the app only.');
  expect(operations.unregisterPushToken).toHaveBeenCalledWith({ token: 'device-token' });
});

test('declining the offer hides it without prompting for permission', async () => {
  const push = createPush(GRANTED);
  await renderApp({ services: { push }, element: <PushOffer /> });

  await pressControl('No thanks');

  await waitFor(() => expect(screen.queryByText('Turn on notifications')).not.toBeOnTheScreen());
  expect(push.register).not.toHaveBeenCalled();
});

describe('the device’s token', () => {
  let push;
  let app;

  beforeEach(async () => {
    push = createPush(GRANTED);
    app = await turnOnPush(push);
    await screen.findByText('Updates are sent to this phone.');
  });

  async function signOutOffline() {
    push.unregister.mockRejectedValueOnce(new Error('Network request failed'));
    await act(async () => app.backend.setReachable(false));
    await act(() => app.backend.auth.signOut());
    await waitFor(() => expect(push.unregister).toHaveBeenCalledTimes(1));
  }

  test('is revoked when the session ends', async () => {
    await act(() => app.backend.auth.signOut());

    await waitFor(() => expect(push.unregister).toHaveBeenCalledTimes(1));
  });

  test('is revoked on reconnection after an offline sign-out', async () => {
    await signOutOffline();

    app.backend.setReachable(true);

    await waitFor(() => expect(push.unregister).toHaveBeenCalledTimes(2));
  });

  test('is revoked at the next user’s launch after an offline sign-out', async () => {
    await signOutOffline();
    app.unmount();

    await renderApp({ user: buildUser({ id: 'user-2' }), services: { push } });

    await screen.findByText('No cars yet');
    expect(push.unregister).toHaveBeenCalledTimes(2);
  });

  test('is kept at its owner’s next launch', async () => {
    app.unmount();

    await renderApp({ operations: app.operations, services: { push } });

    await screen.findByText('No cars yet');
    expect(push.unregister).not.toHaveBeenCalled();
  });
});
