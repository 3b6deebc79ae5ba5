import * as yup from 'yup';

import { mapGrades, type ByGrade } from '../model/fuel';
import { idField, numberField, optionalPositionField, timestampField } from '../schemas/fields';
import { declareResult, NO_INPUT, NO_RESULT, type OperationTable } from './operation';

const stockField = yup
  .object(mapGrades(() => numberField(0, 10_000, 'Enter litres from 0 to 10000.')))
  .exact()
  .required();

export interface ShiftSuggestion {
  serviceAreaId: string;
  city: string;
  litres: ByGrade<number>;
  endOptions: { endsAt: number; label: string }[];
}

export const dispatchOperations = {
  /** One suggestion for each of the driver's areas. */
  getShiftSuggestions: { access: 'driver', input: NO_INPUT, result: declareResult<ShiftSuggestion[]>() },
  startShift: {
    access: 'driver',
    input: yup.object({ serviceAreaId: idField, endsAt: timestampField, litres: stockField }),
    result: NO_RESULT,
  },
  reloadTruck: { access: 'driver', input: yup.object({ litres: stockField }), result: NO_RESULT },
  endShift: { access: 'driver', input: NO_INPUT, result: NO_RESULT },
  sendHeartbeat: {
    access: 'driver',
    input: yup.object({
      position: optionalPositionField,
      acknowledgedOrderIds: yup.array(idField).max(200).required(),
    }),
    result: NO_RESULT,
  },
} satisfies OperationTable;
