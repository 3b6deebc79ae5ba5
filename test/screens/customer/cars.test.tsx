import { act, screen } from '@testing-library/react-native';

import { Refusal } from '@/domain/refusal';
import { buildCar } from '@/test/support/documentBuilders';
import { enterText, pressControl } from '@/test/support/interactions';
import { renderApp } from '@/test/support/renderApp';

const catalogue = { makes: [{ name: 'Mazda', models: ['CX-5'] }], years: [2021] };

async function renderEditCar({ car = buildCar(), ...operations } = {}) {
  const saveCar = jest.fn();
  await renderApp({
    path: `cars/${car.id}`,
    documents: { cars: [car] },
    operations: { getCarCatalogue: () => catalogue, saveCar, ...operations },
  });
  return saveCar;
}

test('the model is typed when the catalogue cannot load', async () => {
  const saveCar = await renderEditCar({
    getCarCatalogue: () => Promise.reject(new Refusal('providerUnavailable', 'Try later.')),
  });

  await enterText('Model', 'MX-5');
  await pressControl('Save car');

  await screen.findByText('Your cars');
  expect(saveCar).toHaveBeenCalledWith(
    expect.objectContaining({ carId: 'car-1', model: 'MX-5', year: 2021 }),
  );
});

test('an invalid plate is refused beside its field', async () => {
  const saveCar = await renderEditCar();

  await enterText('Number plate', 'ABCDE12345');
  await pressControl('Save car');

  expect(await screen.findByText('Use 1 to 9 letters or digits.')).toBeVisible();
  expect(saveCar).not.toHaveBeenCalled();
});

test('a car’s year is checked against the server’s time, not the device’s', async () => {
  const serverTime = Date.now();
  jest.setSystemTime(Date.UTC(2010, 0, 1));
  const saveCar = await renderEditCar({ ping: () => ({ serverTime }) });

  await pressControl('Save car');

  await screen.findByText('Your cars');
  expect(saveCar).toHaveBeenCalledWith(expect.objectContaining({ year: 2021 }));
});

test('an open order locks the plate and the fuel', async () => {
  await renderEditCar({ car: buildCar({ openOrderId: 'order-1' }) });

  expect(await screen.findByLabelText('Number plate')).toHaveProp('readOnly', true);
  expect(screen.getByRole('radio', { name: /Premium 95/ })).toBeDisabled();
});

test('going back with unsaved text asks first, and keeps the text', async () => {
  await renderEditCar();
  await enterText('Colour', 'Teal');

  await pressControl('Back');
  await pressControl('Keep editing');

  expect(screen.getByLabelText('Colour')).toHaveDisplayValue('Teal');
});

/** Presses Back while the save is pending, then settles the save with `getOutcome`. */
async function goBackDuringSave(getOutcome) {
  const saveCar = await renderEditCar();
  let finishSave;
  saveCar.mockReturnValue(new Promise((resolve) => (finishSave = resolve)).then(getOutcome));
  await enterText('Colour', 'Teal');
  await pressControl('Save car');
  await pressControl('Back');
  await act(async () => finishSave());
}

test('going back during a save that fails keeps the text', async () => {
  await goBackDuringSave(() => Promise.reject(new Refusal('providerUnavailable', 'Try later.')));

  await pressControl('Keep editing');

  expect(screen.getByLabelText('Colour')).toHaveDisplayValue('Teal');
});

test('going back during a save that succeeds closes the form without a question', async () => {
  await goBackDuringSave(() => undefined);

  expect(await screen.findByText('Your cars')).toBeVisible();
});
