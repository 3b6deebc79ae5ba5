import * as yup from 'yup';

import { LIMITS } from '../limits';
import type { CarCatalogue } from '../model/car';
import { FUEL_GRADES } from '../model/fuel';
import { choiceField, idField, integerField, requiredText, stringField } from '../schemas/fields';
import { declareResult, NO_INPUT, NO_RESULT, type OperationTable } from './operation';

export function normalizePlate(plate: string): string {
  return plate.replace(/[\s.·•\-–—]/g, '').toUpperCase();
}

export function getLatestCarYear(now: number): number {
  return new Date(now).getFullYear() + 1;
}

const YEAR_MESSAGE = `Choose a year from ${LIMITS.minCarYear} to next year.`;

export const carDetailsSchema = yup.object({
  make: requiredText('Choose a make.'),
  model: requiredText('Choose a model.'),
  // The server passes its clock as `context.now`.
  year: integerField(LIMITS.minCarYear, Infinity, YEAR_MESSAGE).test(
    'latestYear',
    YEAR_MESSAGE,
    (year, { options }) => year <= getLatestCarYear(options.context?.now ?? Date.now()),
  ),
  colour: requiredText('Enter the colour.'),
  plate: stringField(normalizePlate)
    .matches(/^[A-Z0-9]{1,9}$/, { message: 'Use 1 to 9 letters or digits.', excludeEmptyString: true })
    .required('Enter the number plate.'),
  fuelGrade: choiceField(FUEL_GRADES, 'Choose a fuel.'),
  tankLitres: integerField(
    LIMITS.minTankLitres,
    LIMITS.maxTankLitres,
    `Enter whole litres from ${LIMITS.minTankLitres} to ${LIMITS.maxTankLitres}.`,
  )
    .nullable()
    .default(null),
});

export const carOperations = {
  getCarCatalogue: { access: 'customer', input: NO_INPUT, result: declareResult<CarCatalogue>() },
  /** Creates or updates. The app generates `carId`, so a retry saves the same car. */
  saveCar: { access: 'customer', input: carDetailsSchema.shape({ carId: idField }), result: NO_RESULT },
  deleteCar: { access: 'customer', input: yup.object({ carId: idField }), result: NO_RESULT },
} satisfies OperationTable;
