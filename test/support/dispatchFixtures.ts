import { mapGrades } from '@/domain/model/fuel';
import { DEFAULT_DISPATCH_SETTINGS } from '@/domain/model/serviceArea';

import type { BackendClient } from './backendClient';
import {
  buildJobAction,
  CAR_PARK_POSITION,
  completeOrder,
  createCar,
  createCarPark,
  createScenario,
  createUser,
  placeOrder,
  type Scenario,
} from './fixtures';

const KM_PER_DEGREE_OF_LATITUDE = 111.19508;

/** A time such as "09:30" in Sydney, on the day that the dispatch tests use. */
export function parseLocalTime(time: string) {
  return Date.parse(`2027-03-01T${time}:00+11:00`);
}

/** The position that is `minutes` of travel north of the depot. */
export function getPositionNorth(minutes: number) {
  return { ...CAR_PARK_POSITION, lat: CAR_PARK_POSITION.lat + minutes / KM_PER_DEGREE_OF_LATITUDE };
}

/**
 * It is 7 am, so the first window is 10 am–12 pm. The depot is at the scenario's car park, a kilometre takes
 * a minute, entering a car park 5 minutes and a fill 8.
 */
export function createDispatchScenario(backend: BackendClient, settings = {}) {
  backend.clock.set(parseLocalTime('07:00'));
  const dispatch = {
    ...DEFAULT_DISPATCH_SETTINGS,
    depot: CAR_PARK_POSITION,
    roadFactor: 1,
    speedKmh: 60,
    entryMinutes: 5,
    minutesPerFill: 8,
    ...settings,
  };
  return createScenario(backend, { area: { dispatch } });
}

export function createSecondDriver({ backend, area }: Scenario) {
  return createUser(backend, { role: 'driver', name: 'Lena Rossi', serviceAreaIds: [area.id] });
}

export function createCarParkNorth({ backend, admin }: Scenario, minutes: number) {
  return createCarPark(backend, admin, { name: `North ${minutes} Parking`, ...getPositionNorth(minutes) });
}

/** Orders 40 L of Premium 98 for a new car. */
export async function placeNewCarOrder(
  scenario: Scenario,
  { carPark = scenario.carPark, car = {}, ...overrides } = {},
) {
  return placeOrder(
    { ...scenario, carPark, car: await createCar(scenario.backend, scenario.customer, car) },
    overrides,
  );
}

export function startShift(
  { backend, driver, area }: Scenario,
  { litres = 500, endsAt = parseLocalTime('21:00') } = {},
) {
  return backend.call(driver, 'startShift', {
    serviceAreaId: area.id,
    endsAt,
    litres: mapGrades(() => litres),
  });
}

export function sendHeartbeat({ backend, driver }: Scenario, overrides = {}) {
  return backend.call(driver, 'sendHeartbeat', { position: null, acknowledgedOrderIds: [], ...overrides });
}

/** Sets the clock to `time`, sends the driver's heartbeat and runs the dispatch schedule. */
export async function runDispatchAt(scenario: Scenario, time: string) {
  scenario.backend.clock.set(parseLocalTime(time));
  await sendHeartbeat(scenario);
  await scenario.backend.runSchedule('dispatch');
}

export async function deliverAssignedOrder(scenario: Scenario, order, completionOverrides = {}) {
  await scenario.backend.call(scenario.driver, 'startJob', buildJobAction(scenario, order));
  await scenario.backend.call(scenario.driver, 'arriveAtJob', buildJobAction(scenario, order));
  return completeOrder(scenario, order, completionOverrides);
}
