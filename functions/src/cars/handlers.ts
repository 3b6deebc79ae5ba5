import type { carOperations } from '@/domain/api/cars';
import { LIMITS } from '@/domain/limits';
import type { Car, CarDetails } from '@/domain/model/car';
import { Refusal } from '@/domain/refusal';

import { lockProfile } from '../accounts/profile';
import { getReference, readDocument, readQuery } from '../core/firestore';
import type { Handlers } from '../core/handler';
import { getCarCatalogue } from './catalogue';
import { queryActiveCars } from './queries';

const NOT_FOUND_MESSAGE = 'We couldn’t find that car.';
const LOCKED_FIELDS = ['plate', 'fuelGrade', 'tankLitres'] as const;

function assertLockedFieldsUnchanged(car: Car, details: CarDetails): void {
  const changedField = LOCKED_FIELDS.find((field) => car[field] !== details[field]);
  if (car.openOrderId !== null && changedField) {
    throw new Refusal(
      'carHasOpenOrder',
      'The plate, fuel and tank size can’t change while this car has an open order.',
      changedField,
    );
  }
}

export const carHandlers: Handlers<keyof typeof carOperations> = {
  getCarCatalogue: async ({ clock }) => getCarCatalogue(clock.now()),

  async saveCar({ db, clock }, { carId, ...details }, caller) {
    const reference = getReference(db, 'cars', carId);
    await db.runTransaction(async (transaction) => {
      await lockProfile(db, transaction, caller.id);
      const car = await readDocument(reference, transaction);
      if (car && (car.userId !== caller.id || car.deletedAt !== null))
        throw new Refusal('notFound', NOT_FOUND_MESSAGE);

      const activeCars = await readQuery(queryActiveCars(db, caller.id), transaction);
      if (activeCars.some(({ id, plate }) => id !== carId && plate === details.plate)) {
        throw new Refusal('alreadyExists', 'You already have a car with this plate.', 'plate');
      }
      if (car) {
        assertLockedFieldsUnchanged(car, details);
        transaction.update(reference, details);
        return;
      }
      if (activeCars.length >= LIMITS.carsPerAccount) {
        throw new Refusal(
          'limitExceeded',
          `You can have up to ${LIMITS.carsPerAccount} cars. Delete one first.`,
        );
      }
      transaction.create(reference, {
        ...details,
        id: carId,
        userId: caller.id,
        openOrderId: null,
        lastSpot: null,
        createdAt: clock.now(),
        deletedAt: null,
      });
    });
  },

  async deleteCar({ db, clock }, { carId }, caller) {
    const reference = getReference(db, 'cars', carId);
    await db.runTransaction(async (transaction) => {
      const car = await readDocument(reference, transaction);
      if (car?.userId !== caller.id) throw new Refusal('notFound', NOT_FOUND_MESSAGE);
      if (car.openOrderId !== null) {
        throw new Refusal(
          'carHasOpenOrder',
          'This car has an open order. You can delete it once the order is finished or cancelled.',
        );
      }
      if (car.deletedAt === null) transaction.update(reference, { deletedAt: clock.now() });
    });
  },
};
