import { screen } from '@testing-library/react-native';
import * as Location from 'expo-location';

import { buildUser } from '@/test/support/documentBuilders';
import { enterText, pressControl } from '@/test/support/interactions';
import { renderApp } from '@/test/support/renderApp';

jest.mock('expo-location');

const CONTACT = { name: 'Mia Chen', mobile: '+61412345678' };

beforeEach(() => {
  Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: false });
});

async function submitContactDetails() {
  const completeOnboarding = jest.fn(() => ({ waitlistCity: 'Perth' }));
  await renderApp({ user: buildUser({ name: '', mobile: '' }), operations: { completeOnboarding } });
  await enterText('Full name', ' Mia Chen ');
  await enterText('Mobile number', '0412 345 678');
  await pressControl('Continue');
  return completeOnboarding;
}

test('with location denied, the user picks their city', async () => {
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: false });
  const completeOnboarding = await submitContactDetails();

  await pressControl('Perth', 'radio');
  await pressControl(/^Continue/);

  expect(await screen.findByText('Not available here yet')).toBeOnTheScreen();
  expect(completeOnboarding).toHaveBeenCalledWith({ ...CONTACT, position: null, city: 'Perth' });
});

test('with location services off, the user picks their city', async () => {
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  Location.getLastKnownPositionAsync.mockRejectedValue(new Error('Location services are disabled'));

  await submitContactDetails();

  expect(await screen.findByText('Where do you park?')).toBeOnTheScreen();
});

test('with location granted, the position is sent', async () => {
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  Location.getLastKnownPositionAsync.mockResolvedValue({ coords: { latitude: -31.95, longitude: 115.86 } });

  const completeOnboarding = await submitContactDetails();

  await screen.findByText('Not available here yet');
  expect(completeOnboarding).toHaveBeenCalledWith({
    ...CONTACT,
    position: { lat: -31.95, lng: 115.86 },
    city: '',
  });
});
