import { buildNewUser } from '@/functions/src/accounts/profile';
import { getReference } from '@/functions/src/core/firestore';
import { createCardToken, TEST_CARDS, type CardBehaviour } from '../testCards';
import { TEST_LOGINS, TEST_PASSWORD, type TestAccount } from '../testLogins';
import { CARS, CUSTOMERS } from './customers';
import type { SeedClient } from './seedClient';
import { SERVICE_AREA_ID } from './sydney';

/** From the numbers that the Australian regulator reserves for fiction. */
const FICTIONAL_MOBILES = [
  '0006',
  '0156',
  '0157',
  '0158',
  '0159',
  '0110',
  '0313',
  '0737',
  '1266',
  '1491',
  '1804',
  '2549',
  '2665',
].map((suffix) => `+6149157${suffix}`);

export async function seedAccounts({ services }: SeedClient, time: number): Promise<void> {
  const { driver, secondDriver, admin } = TEST_LOGINS;
  const accounts: TestAccount[] = [...Object.values(CUSTOMERS), driver, secondDriver, admin];
  await Promise.all(
    accounts.map(async ({ id, role, name, email }, index) => {
      await services.auth.createUser({ uid: id, email, password: TEST_PASSWORD, emailVerified: true });
      await services.auth.setCustomUserClaims(id, { role });
      await getReference(services.db, 'users', id).set({
        ...buildNewUser({ id, email, emailVerified: true }, time),
        role,
        name,
        mobile: FICTIONAL_MOBILES[index] ?? '',
        serviceAreaIds: role === 'driver' ? [SERVICE_AREA_ID] : [],
      });
    }),
  );
}

export async function seedCarsAndCards(client: SeedClient, time: number): Promise<void> {
  const cars = Object.values(CARS);
  for (const { owner, details } of cars) {
    await client.callAt(time, owner, 'saveCar', { carId: details.plate, ...details });
  }
  for (const owner of new Set(cars.map((car) => car.owner))) {
    // One card fails at capture, so that one account is owing.
    const token = createToken(owner === CUSTOMERS.jack ? 'declinesAfterHold' : 'approves', owner);
    await client.callAt(time, owner, 'addCard', { token });
  }
}

function createToken(behaviour: CardBehaviour, owner: TestAccount): string {
  const card = TEST_CARDS.find((testCard) => testCard.behaviour === behaviour);
  if (!card) throw new Error(`No test card has the behaviour "${behaviour}".`);
  return createCardToken({ card, expiryMonth: 8, expiryYear: new Date().getFullYear() + 3 }, owner.id);
}
