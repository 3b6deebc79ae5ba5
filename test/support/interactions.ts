import { fireEventAsync, screen } from '@testing-library/react-native';

/** Waits until the control is present and enabled, then presses it. */
export async function pressControl(name: string | RegExp, role = 'button') {
  await fireEventAsync.press(await screen.findByRole(role, { name, disabled: false }));
}

export async function enterText(label: string, text: string) {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text);
}
