import { LIMITS } from '@/domain/limits';

import { setUpBackend } from '../support/backend';
import { createCar, createScenario, createUser, placeOrder } from '../support/fixtures';

const backend = setUpBackend();

describe('the catalogue', () => {
  test('lists at least 40 makes, with those particular to Australia', async () => {
    const { makes } = await backend.call(await createUser(backend), 'getCarCatalogue');
    const names = makes.flatMap(({ name, models }) => [name, ...models]);
    expect(makes.length).toBeGreaterThanOrEqual(40);
    expect(names).toEqual(expect.arrayContaining(['Holden', 'HiLux', 'Ranger', 'D-Max', 'GWM', 'LDV']));
  });

  test('lists years from next year back to 1990', async () => {
    const { years } = await backend.call(await createUser(backend), 'getCarCatalogue');
    expect([years[0], years.at(-1)]).toEqual([2028, 1990]);
  });
});

describe('saving a car', () => {
  let customer;
  beforeEach(async () => {
    customer = await createUser(backend);
  });

  test('stores the plate in capitals without separators', async () => {
    expect(await createCar(backend, customer, { plate: ' ab-12.c d ' })).toMatchObject({ plate: 'AB12CD' });
  });

  test.each([
    ['year', 1990, 1989],
    ['year', 2028, 2029],
    ['tankLitres', 10, 9],
    ['tankLitres', 200, 201],
    ['plate', 'A', '-'],
    ['plate', 'ABCDE1234', 'ABCDE12345'],
    ['colour', 'x'.repeat(120), 'x'.repeat(121)],
  ])('accepts a %s at its limit and refuses one beyond (%#)', async (field, validValue, invalidValue) => {
    expect(await createCar(backend, customer, { [field]: validValue })).toMatchObject({
      [field]: validValue,
    });
    await expect(createCar(backend, customer, { [field]: invalidValue })).rejects.toMatchObject({
      code: 'invalidInput',
      field,
    });
  });

  test('refuses a plate that the account already has', async () => {
    await createCar(backend, customer, { plate: 'ABC123' });
    await expect(createCar(backend, customer, { plate: 'abc 123' })).rejects.toMatchObject({
      code: 'alreadyExists',
      field: 'plate',
    });
  });

  test('keeps one of two cars saved at once with the same plate', async () => {
    await Promise.allSettled([1, 2].map(() => createCar(backend, customer, { plate: 'ABC123' })));
    expect(await backend.listDocuments('cars')).toHaveLength(1);
  });

  test('accepts a plate that another account has', async () => {
    await createCar(backend, await createUser(backend), { plate: 'ABC123' });
    expect(await createCar(backend, customer, { plate: 'ABC123' })).toMatchObject({ userId: customer.id });
  });

  test('accepts the plate of a deleted car', async () => {
    const car = await createCar(backend, customer);
    await backend.call(customer, 'deleteCar', { carId: car.id });
    expect(await createCar(backend, customer, { plate: car.plate })).toMatchObject({ deletedAt: null });
  });

  test('does not restore a deleted car', async () => {
    const car = await createCar(backend, customer);
    await backend.call(customer, 'deleteCar', { carId: car.id });
    await expect(createCar(backend, customer, { carId: car.id })).rejects.toMatchObject({ code: 'notFound' });
  });

  test('accepts a 20th car and refuses a 21st', async () => {
    for (let index = 0; index < LIMITS.carsPerAccount; index++)
      await createCar(backend, customer, { plate: `CAR${index}` });
    await expect(createCar(backend, customer)).rejects.toThrow('up to 20 cars');
  });
});

describe('a car with an open order', () => {
  let scenario;
  let order;
  beforeEach(async () => {
    scenario = await createScenario(backend);
    order = await placeOrder(scenario);
  });

  function editCar(changes) {
    return createCar(backend, scenario.customer, {
      carId: scenario.car.id,
      plate: scenario.car.plate,
      ...changes,
    });
  }

  function deleteCar() {
    return backend.call(scenario.customer, 'deleteCar', { carId: scenario.car.id });
  }

  test.each([
    ['plate', 'NEW123'],
    ['fuelGrade', 'premiumDiesel'],
    ['tankLitres', 50],
  ])('has its %s locked', async (field, value) => {
    await expect(editCar({ [field]: value })).rejects.toMatchObject({ code: 'carHasOpenOrder', field });
  });

  test('keeps its lock when another field changes', async () => {
    await editCar({ colour: 'Blue' });
    expect(await backend.listDocuments('cars')).toMatchObject([{ colour: 'Blue', openOrderId: order.id }]);
  });

  test('cannot be deleted', async () => {
    await expect(deleteCar()).rejects.toMatchObject({ code: 'carHasOpenOrder' });
  });

  test('can be deleted once the order is cancelled', async () => {
    await backend.call(scenario.customer, 'cancelOrder', { orderId: order.id });
    await deleteCar();
    expect(await backend.listDocuments('cars')).toMatchObject([{ deletedAt: backend.clock.now() }]);
  });
});
