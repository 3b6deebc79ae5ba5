import { screen } from '@testing-library/react-native';
import { Share } from 'react-native';

import { pressControl } from '@/test/support/interactions';
import { renderApp } from '@/test/support/renderApp';

function renderWorkplace(fields) {
  const company = {
    id: 'company-1',
    userId: 'user-1',
    name: 'Wattle Labs',
    carParkAddress: '12 Pitt Street',
    createdAt: 0,
    ...fields,
  };
  return renderApp({ path: 'workplaces', documents: { companies: [company] } });
}

test('a rejected workplace shows the reason', async () => {
  await renderWorkplace({ status: 'rejected', rejectionReason: 'The entrance is too low.' });

  expect(await screen.findByText('The entrance is too low.')).toBeOnTheScreen();
});

test('an approved workplace shares its invitation through the share sheet', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await renderWorkplace({ status: 'approved' });

  await pressControl('Share invitation');

  expect(share).toHaveBeenCalledWith({ message: expect.stringContaining('“Wattle Labs”') });
});

test('a workplace needs a pin', async () => {
  await renderApp({ path: 'workplaces/new', operations: { searchCarParks: () => [] } });

  await pressControl('Submit');

  expect(await screen.findByRole('alert', { name: 'Tap the map to place the pin.' })).toBeOnTheScreen();
});
