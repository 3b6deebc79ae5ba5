import type { CarDetails } from '@/domain/model/car';

export type CarFormValues = Record<keyof CarDetails, string>;

export function toCarFormValues(car: CarDetails | undefined): CarFormValues {
  return {
    make: car?.make ?? '',
    model: car?.model ?? '',
    year: String(car?.year ?? ''),
    colour: car?.colour ?? '',
    plate: car?.plate ?? '',
    // No default grade: the wrong fuel damages an engine, so the owner must choose.
    fuelGrade: car?.fuelGrade ?? '',
    tankLitres: String(car?.tankLitres ?? ''),
  };
}
