import { fireEvent, renderAsync, screen } from '@testing-library/react-native';

import { BarChart } from '@/components/ui/charts/BarChart';
import { Button, ChipGroup, Select, Sheet, Stepper, TextField } from '@/components/ui/primitives';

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

  fireEvent.press(screen.getByRole('button', { name: 'Increase litres' }));

  expect(onChange).toHaveBeenCalledWith(45);
});

test('a password is masked until it is revealed', async () => {
  await renderAsync(<TextField label="Password" secureTextEntry />);
  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', true);

  fireEvent.press(screen.getByRole('button', { name: 'Show characters' }));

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

test('a bar chart labels each bar with its value', async () => {
  const bars = [
    { label: 'July', value: 0, valueLabel: '$0.00' },
    { label: 'August', value: 8592, valueLabel: '$85.92' },
  ];
  await renderAsync(<BarChart label="Cost" bars={bars} />);

  expect(screen.getByRole('button', { name: 'July: $0.00' })).toBeVisible();
  expect(screen.getByRole('button', { name: 'August: $85.92' })).toBeVisible();
});
