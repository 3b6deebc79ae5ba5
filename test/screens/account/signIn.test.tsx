import { screen, waitFor } from '@testing-library/react-native';

import { convertAuthError } from '@/lib/backend/authErrors';
import { TimeoutError } from '@/lib/timeout';
import { buildUser } from '@/test/support/documentBuilders';
import { enterText, pressControl } from '@/test/support/interactions';
import { renderApp } from '@/test/support/renderApp';

test('a slow sign-in shows progress, then a retry message', async () => {
  const { backend } = await renderApp({ user: null });
  let rejectSignIn;
  backend.auth.signInWithPassword.mockReturnValue(new Promise((_resolve, reject) => (rejectSignIn = reject)));
  await enterText('Email', 'mia@example.test');
  await enterText('Password', 'correct-password');

  await pressControl('Sign in');
  await waitFor(() => expect(backend.auth.signInWithPassword).toHaveBeenCalled());
  expect(screen.getByRole('button', { name: 'Sign in' })).toBeBusy();
  rejectSignIn(convertAuthError(new TimeoutError(20_000), ''));

  expect(
    await screen.findByText('That took too long. Check your connection and try again.'),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Sign in' })).toBeEnabled();
});

test('a new code can be requested once the countdown ends', async () => {
  const requestSignInCode = jest.fn(() => ({ resendAfterSeconds: 60 }));
  await renderApp({
    user: null,
    path: 'sign-in/code?email=mia@example.test',
    operations: { requestSignInCode },
  });
  await pressControl('Send code');
  expect(await screen.findByRole('button', { name: 'Send a new code in 60 s' })).toBeDisabled();

  jest.setSystemTime(Date.now() + 60_000);
  await pressControl('Send a new code');

  await screen.findByRole('button', { name: 'Send a new code in 60 s' });
  expect(requestSignInCode).toHaveBeenCalledTimes(2);
});

test('a link opened while signed out is followed after sign-in', async () => {
  const { backend } = await renderApp({ user: null, path: 'profile/details' });
  await screen.findByRole('button', { name: 'Sign in' });

  backend.setUser(buildUser());

  expect(await screen.findByLabelText('Full name')).toHaveDisplayValue('Mia Chen');
});
