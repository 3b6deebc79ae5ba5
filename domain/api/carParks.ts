import * as yup from 'yup';

import { carParkFields, carParkRowSchema, TOO_MANY_ROWS_MESSAGE } from '../carParks/schemas';
import { LIMITS } from '../limits';
import type { CarParkListing, CarParkSummary } from '../model/carPark';
import { booleanField, idField, optionalPositionField, optionalText, reasonField } from '../schemas/fields';
import { declareResult, NO_RESULT, type OperationTable } from './operation';

const NO_ROWS_MESSAGE = 'There are no car parks to import.';

export interface CarParkMatch {
  carPark: CarParkSummary;
  /** Null when the search had no position. */
  distanceKm: number | null;
}

export interface ImportCounts {
  addedCount: number;
  updatedCount: number;
  unchangedCount: number;
  /** Rows that were skipped because no service area contains them. */
  outsideCount: number;
}

export const carParkOperations = {
  /** Active car parks whose name or address matches `query`: nearest first, or by name with no `position`. */
  searchCarParks: {
    access: 'customer',
    input: yup.object({ query: optionalText(), position: optionalPositionField }),
    result: declareResult<CarParkMatch[]>(),
  },
  /** Every car park of the area, active or not, by name. */
  listCarParks: {
    access: 'admin',
    input: yup.object({ serviceAreaId: idField }),
    result: declareResult<CarParkListing[]>(),
  },
  /** Creates or updates. The position decides the service area. The app generates a new `carParkId`. */
  saveCarPark: {
    access: 'admin',
    input: yup.object({
      carParkId: idField,
      ...carParkFields,
      active: booleanField,
      reason: reasonField,
    }),
    result: NO_RESULT,
  },
  /** Idempotent, so a file can be sent in parts and any part can be retried. */
  importCarParks: {
    access: 'admin',
    input: yup.object({
      rows: yup
        .array(carParkRowSchema)
        .typeError(NO_ROWS_MESSAGE)
        .min(1, NO_ROWS_MESSAGE)
        .max(LIMITS.importRows, TOO_MANY_ROWS_MESSAGE)
        .required(NO_ROWS_MESSAGE),
      reason: reasonField,
    }),
    result: declareResult<ImportCounts>(),
  },
} satisfies OperationTable;
