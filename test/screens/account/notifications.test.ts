import { screen, waitFor } from '@testing-library/react-native';
import range from 'lodash/range';

import { buildNotification } from '@/test/support/documentBuilders';
import { pressControl } from '@/test/support/interactions';
import { renderApp } from '@/test/support/renderApp';

/** The oldest 25 are unread, and the newest 20, which fill the first page, are read. */
const notifications = range(45).map((index) =>
  buildNotification({ id: `notification-${index}`, createdAt: index, read: index >= 25 }),
);

test('the unread count includes notifications beyond the first page', async () => {
  await renderApp({ documents: { notifications } });

  expect(await screen.findByRole('button', { name: 'Notifications, 9+ new' })).toBeVisible();
});

test('Mark all as read includes notifications beyond the first page', async () => {
  const { backend } = await renderApp({ path: 'notifications', documents: { notifications } });

  await pressControl('Mark all as read');

  await waitFor(() => expect(screen.queryByLabelText('Mark all as read')).toBeNull());
  expect(backend.database.updateDocument).toHaveBeenCalledTimes(25);
});
