import { randomUUID } from 'node:crypto';

import { createCardToken, TEST_CARDS, type CardBehaviour } from '@/dev/testCards';
import { FUEL_GRADES, mapGrades } from '@/domain/model/fuel';
import type { User } from '@/domain/model/user';
import { buildNewUser } from '@/functions/src/accounts/profile';
import { getReference } from '@/functions/src/core/firestore';
import { storePrices } from '@/functions/src/prices/snapshots';
import { storeServiceArea } from '@/functions/src/serviceAreas/storeServiceArea';
import { OPERATIONS } from '@/domain/api';

import type { BackendClient } from './backendClient';

export const CAR_PARK_POSITION = { lat: -33.8688, lng: 151.2093 };
export const GATE_CODE = '7391#';
/** Their mean is 208.0. */
export const STATION_PRICES = [200, 202, 204, 206, 210, 212, 214, 216];
export const LIST_PRICE = 210;
export const JPEG_BASE64 =
  '/9j/4AAQSkZJRgABAQAAAQABAAD/2wBDAP//////////////////////////////////////////////////////////////////////////////////////wAALCAACAAIBAREA/8QAFAABAAAAAAAAAAAAAAAAAAAAAP/EABQQAQAAAAAAAAAAAAAAAAAAAAD/2gAIAQEAAD8AP//Z';

export const SYDNEY_POLYGON = JSON.stringify({
  type: 'Polygon',
  coordinates: [
    [
      [150.7, -34.1],
      [151.35, -34.1],
      [151.35, -33.6],
      [150.7, -33.6],
      [150.7, -34.1],
    ],
  ],
});

const DEFAULT_NAMES = { customer: 'Mia Tran', driver: 'Sam Okafor', admin: 'Priya Nair' };

/** An onboarded account with a confirmed email address, in Auth and in Firestore. */
export async function createUser(
  backend: BackendClient,
  { password, ...fields }: Partial<User> & { password?: string } = {},
) {
  const { id = randomUUID(), role = 'customer' } = fields;
  const user: User = {
    ...buildNewUser(
      { id, email: `${role}-${id.slice(0, 8)}@example.test`, emailVerified: true },
      backend.clock.now(),
    ),
    name: DEFAULT_NAMES[role],
    mobile: '+61491570006',
    ...fields,
  };
  const { auth } = backend.services;
  await auth.createUser({ uid: id, email: user.email, emailVerified: user.emailVerified, password });
  if (role !== 'customer') await auth.setCustomUserClaims(id, { role });
  await getReference(backend.db, 'users', id).set(user);
  return user;
}

/** One station per price, all near `CAR_PARK_POSITION`, for every grade. */
export function buildStationRecords(prices: number[], observedAt) {
  return FUEL_GRADES.flatMap((grade) =>
    prices.map((centsPerLitre, index) => ({
      stationId: `station-${index + 1}`,
      name: `Harbour Fuel ${index + 1}`,
      lat: CAR_PARK_POSITION.lat + 0.003 * (index + 1),
      lng: CAR_PARK_POSITION.lng,
      grade,
      centsPerLitre,
      observedAt,
    })),
  );
}

export function setStationPrices(backend: BackendClient, prices: number[]) {
  return storePrices(backend.services, buildStationRecords(prices, backend.clock.now()));
}

export async function createCarPark(backend: BackendClient, admin: User, fields = {}) {
  const carParkId = randomUUID();
  await backend.call(admin, 'saveCarPark', {
    carParkId,
    name: 'Kent Street Secure',
    address: '100 Kent Street, Sydney',
    ...CAR_PARK_POSITION,
    type: 'secure',
    active: true,
    clearanceMetres: 2.2,
    accessNotes: 'Enter from Kent Street.',
    driverNotes: `Gate code ${GATE_CODE}`,
    reason: 'New car park',
    ...fields,
  });
  return backend.readDocument('carParks', carParkId);
}

export async function createCar(backend: BackendClient, customer: User, fields = {}) {
  const carId = randomUUID();
  await backend.call(customer, 'saveCar', {
    carId,
    make: 'Mazda',
    model: 'CX-5',
    year: 2021,
    colour: 'Red',
    plate: `C${carId.slice(0, 5)}`,
    fuelGrade: 'premium98',
    tankLitres: null,
    ...fields,
  });
  return backend.readDocument('cars', carId);
}

export function createTestCardToken(behaviour: CardBehaviour) {
  const card = TEST_CARDS.find((testCard) => testCard.behaviour === behaviour);
  return createCardToken({ card, expiryMonth: 12, expiryYear: 2099 }, randomUUID());
}

/** The card becomes the customer's default. */
export function addCard(backend: BackendClient, customer: User, behaviour: CardBehaviour = 'approves') {
  return backend.call(customer, 'addCard', { token: createTestCardToken(behaviour) });
}

/** Sydney, open for orders at 208.0 c/L, with an admin, a driver, and a customer who has a car and a card. */
export async function createScenario(backend: BackendClient, options = {}) {
  const { cardBehaviour = 'approves', feeCredits = 0, stationPrices = STATION_PRICES } = options;
  const serviceAreaId = 'sydney';
  const [admin, driver, { id: customerId }] = await Promise.all([
    createUser(backend, { role: 'admin' }),
    createUser(backend, { role: 'driver', serviceAreaIds: [serviceAreaId] }),
    createUser(backend, options.customer),
  ]);
  const caller = { id: customerId, role: 'customer' };

  const areaInput = {
    serviceAreaId,
    city: 'Sydney',
    polygon: SYDNEY_POLYGON,
    timezone: 'Australia/Sydney',
    active: true,
    jobsPerWindow: 2000,
    reason: 'New city',
  };
  // Not through `saveServiceArea`, which would also poll the feed.
  await storeServiceArea(
    backend.services,
    OPERATIONS.saveServiceArea.input.cast({ ...areaInput, ...options.area }),
    admin,
  );
  await backend.call(admin, 'setListPrices', {
    serviceAreaId,
    ...mapGrades(() => LIST_PRICE),
    reason: 'First prices',
  });
  await setStationPrices(backend, stationPrices);
  const carPark = await createCarPark(backend, admin, options.carPark);

  const car = await createCar(backend, caller, { plate: 'BRM123', ...options.car });
  if (cardBehaviour) await addCard(backend, caller, cardBehaviour);
  if (feeCredits > 0) {
    await backend.call(admin, 'grantGoodwillCredits', {
      requestId: randomUUID(),
      userId: customerId,
      credits: feeCredits,
      reason: 'Welcome',
    });
  }
  const area = await backend.readDocument('serviceAreas', serviceAreaId);
  const customer = await backend.readDocument('users', customerId);
  return { backend, area, carPark, admin, driver, customer, car };
}

export type Scenario = Awaited<ReturnType<typeof createScenario>>;

/** Gets a quote and returns the input for a 40 L order in the first window. */
export async function buildOrderInput({ backend, customer, car, carPark }: Scenario, overrides = {}) {
  const offer = await backend.call(customer, 'getQuote', { carParkId: carPark.id, fuelGrade: car.fuelGrade });
  return {
    orderId: randomUUID(),
    carId: car.id,
    quoteId: offer.quote.id,
    windowStart: offer.windows[0].windowStart,
    amountType: 'litres',
    requestedLitres: overrides.amountType === 'fill' ? null : 40,
    serviceFeeCents: offer.serviceFeeCents,
    isStaffConfirmed: false,
    level: 'B2',
    bay: '14',
    notes: '',
    ...overrides,
  };
}

export async function placeOrder(scenario: Scenario, overrides = {}) {
  const input = await buildOrderInput(scenario, overrides);
  await scenario.backend.call(scenario.customer, 'placeOrder', input);
  return scenario.backend.readDocument('orders', input.orderId);
}

export function buildJobAction({ backend }: Scenario, order, overrides = {}) {
  return { actionId: randomUUID(), orderId: order.id, occurredAt: backend.clock.now(), ...overrides };
}

/** Takes a scheduled order to `assigned`, `en_route` or `arrived`. */
export async function advanceOrder(scenario: Scenario, order, status: 'assigned' | 'en_route' | 'arrived') {
  const { backend, admin, driver } = scenario;
  await backend.call(admin, 'assignOrders', {
    orderIds: [order.id],
    driverId: driver.id,
    reason: 'Closer driver',
  });
  if (status !== 'assigned') await backend.call(driver, 'startJob', buildJobAction(scenario, order));
  if (status === 'arrived') await backend.call(driver, 'arriveAtJob', buildJobAction(scenario, order));
  return backend.readDocument('orders', order.id);
}

/** The input for 38.5 L, with a photo still to be uploaded. */
export function buildCompletion(scenario: Scenario, order, overrides = {}) {
  return buildJobAction(scenario, order, {
    deliveredLitres: 38.5,
    meterReading: 1204.5,
    hasPhoto: true,
    ...overrides,
  });
}

export async function completeOrder(scenario: Scenario, order, overrides = {}) {
  await scenario.backend.call(scenario.driver, 'completeJob', buildCompletion(scenario, order, overrides));
  return scenario.backend.readDocument('orders', order.id);
}

export async function createArrivedOrder(scenario: Scenario, orderOverrides = {}) {
  return advanceOrder(scenario, await placeOrder(scenario, orderOverrides), 'arrived');
}

/** Places an order and takes it all the way to `delivered`. */
export async function deliverOrder(scenario: Scenario, completionOverrides = {}, orderOverrides = {}) {
  return completeOrder(scenario, await createArrivedOrder(scenario, orderOverrides), completionOverrides);
}
