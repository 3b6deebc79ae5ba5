import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

/** Waits until the control is present and enabled, then presses it. */
export async function pressControl(name: string | RegExp, role = 'button') {
  await fireEventAsync.press(await screen.findByRole(role, { name, disabled: false }));
}

export async function enterText(label: string, text: string) {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text);
}

/** Notifies the listeners that were added since the mock of `AppState.addEventListener` was last cleared. */
export async function setAppState(state: AppStateStatus) {
  const { calls } = jest.mocked(AppState.addEventListener).mock;
  await act(async () => calls.forEach(([, listener]) => listener(state)));
}
