import { fireEvent, renderAsync, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Keyboard, Platform } from 'react-native';

import { BarChart } from '@/components/ui/charts/BarChart';
import { Button, ChipGroup, Select, Sheet, Stepper, SwitchRow, TextField } from '@/components/ui/primitives';
import { pressControl } from '@/test/support/interactions';

const options = [
  { value: 'red', label: 'Red' },
  { value: 'blue', label: 'Blue' },
];

test.each(['isLoading', 'isDisabled'])('a button with %s ignores presses', async (propName) => {
  const onPress = jest.fn();
  await renderAsync(<Button label="Pay" onPress={onPress} {...{ [propName]: true }} />);

  fireEvent.press(screen.getByText('Pay'));

  expect(screen.getByRole('button')).toBeDisabled();
  expect(onPress).not.toHaveBeenCalled();
});

test('a chip group reports its selection to screen readers', async () => {
  await renderAsync(<ChipGroup label="Colour" options={options} value="blue" onChange={jest.fn()} />);

  expect(screen.getByRole('radio', { checked: true })).toHaveTextContent('Blue');
});

test('a select announces its label and its value', async () => {
  await renderAsync(<Select label="Colour" options={options} value="red" onChange={jest.fn()} />);

  expect(screen.getByRole('button', { name: 'Colour, Red' })).toBeEnabled();
});

test('a stepper does not step past its maximum', async () => {
  const onChange = jest.fn();
  await renderAsync(<Stepper label="litres" value={43} min={10} max={45} step={5} onChange={onChange} />);

  await pressControl('Increase litres');

  expect(onChange).toHaveBeenCalledWith(45);
});

test('a password is masked until it is revealed', async () => {
  await renderAsync(<TextField label="Password" secureTextEntry />);
  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', true);

  await pressControl('Show characters');

  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
});

test('a character limit counts text without truncating it', async () => {
  await renderAsync(<TextField label="Notes" value="Too long" characterLimit={5} />);

  expect(screen.getByText('8/5')).toBeVisible();
  expect(screen.getByLabelText('Notes')).not.toHaveProp('maxLength');
});

test('the system back action closes a sheet', async () => {
  const onClose = jest.fn();
  await renderAsync(<Sheet isOpen title="Cancel this order?" onClose={onClose} />);

  fireEvent(screen.getByLabelText('Cancel this order?'), 'requestClose');

  expect(onClose).toHaveBeenCalledTimes(1);
});

describe('a sheet with unsaved input', () => {
  async function requestClose() {
    const onClose = jest.fn();
    await renderAsync(<Sheet isOpen isDirty title="Refund" onClose={onClose} />);
    fireEvent.press(screen.getByRole('button', { name: 'Close' }));
    return onClose;
  }

  test('stays open if the user keeps editing', async () => {
    const onClose = await requestClose();

    fireEvent.press(screen.getByRole('button', { name: 'Keep editing' }));

    expect(screen.getByRole('heading', { name: 'Refund' })).toBeVisible();
    expect(onClose).not.toHaveBeenCalled();
  });

  test('closes once the user discards the input', async () => {
    const onClose = await requestClose();

    fireEvent.press(screen.getByRole('button', { name: 'Discard' }));

    expect(onClose).toHaveBeenCalledTimes(1);
  });
});

describe('a bar chart', () => {
  async function renderChart() {
    const bars = [
      { label: 'July', value: 0, valueLabel: '$0.00' },
      { label: 'August', value: 8592, valueLabel: '$85.92' },
      { label: 'September', value: 0, valueLabel: '$0.00' },
    ];
    await renderAsync(<BarChart label="Cost" bars={bars} />);
    return screen.getByRole('slider', { name: 'Cost' });
  }

  test('starts on the last bar that has a value', async () => {
    expect(await renderChart()).toHaveAccessibilityValue({ text: 'August: $85.92' });
  });

  test('selects the bar under a touch', async () => {
    const plot = await renderChart();

    fireEvent(plot, 'layout', { nativeEvent: { layout: { width: 300 } } });
    fireEvent(plot, 'responderGrant', { nativeEvent: { locationX: 250 } });

    expect(plot).toHaveAccessibilityValue({ text: 'September: $0.00' });
  });

  test('steps to the previous bar for a screen reader', async () => {
    const plot = await renderChart();

    fireEvent(plot, 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } });

    expect(plot).toHaveAccessibilityValue({ text: 'July: $0.00' });
  });
});

test('a switch passes its label to the native control', async () => {
  await renderAsync(<SwitchRow title="Open for orders" value onChange={jest.fn()} />);

  expect(screen.getByLabelText('Open for orders')).toHaveProp('accessibilityLabel', 'Open for orders');
});

test('opening a sheet dismisses the keyboard', async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();

  await renderAsync(<Sheet isOpen title="Discard?" onClose={jest.fn()} />);

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});

if (Platform.OS === 'ios') {
  test('with VoiceOver, a select offers its options as radio buttons', async () => {
    const onChange = jest.fn();
    jest.mocked(AccessibilityInfo.isScreenReaderEnabled).mockResolvedValueOnce(true);
    await renderAsync(<Select label="Colour" options={options} value="red" onChange={onChange} />);

    await pressControl('Colour, Red');
    await pressControl('Blue', 'radio');

    expect(onChange).toHaveBeenCalledWith('blue');
  });

  test('VoiceOver announces a field’s error', async () => {
    await renderAsync(<TextField label="Plate" error="Enter a plate." />);

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Enter a plate.');
  });
}
