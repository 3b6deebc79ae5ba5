import { Appearance } from 'react-native';

import { useAppearanceStore } from '@/store/appearance';
import { pressControl } from '@/test/support/interactions';
import { renderApp } from '@/test/support/renderApp';

const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

beforeEach(async () => {
  useAppearanceStore.setState({ appearance: 'light' });
  await renderApp({ path: 'profile' });
});

test('the saved appearance is applied to native views at launch', () => {
  expect(setColorScheme).toHaveBeenLastCalledWith('light');
});

test.each([
  ['Dark', 'dark'],
  ['Match phone', 'unspecified'],
])('choosing %s sets the native colour scheme to %s', async (label, expectedScheme) => {
  await pressControl(label, 'radio');

  expect(setColorScheme).toHaveBeenLastCalledWith(expectedScheme);
});
