import * as yup from 'yup';

import { LIMITS } from '../limits';
import { FAILURE_TYPES } from '../model/order';
import {
  booleanField,
  choiceField,
  decimalField,
  idField,
  reasonField,
  stringField,
  timestampField,
} from '../schemas/fields';
import { declareResult, NO_RESULT, type OperationTable } from './operation';

const MAX_METER_READING = 1_000_000_000;
const MAX_PHOTO_BASE64_LENGTH = (LIMITS.photoBytes / 3) * 4;

/** The phone generates `actionId`, so a replay has no further effect. */
const jobActionSchema = yup.object({ actionId: idField, orderId: idField, occurredAt: timestampField });

export const deliveredLitresField = decimalField(
  0,
  LIMITS.maxDeliveredLitres,
  2,
  `Enter litres from 0 to ${LIMITS.maxDeliveredLitres}.`,
);

export const pumpReadingSchema = yup.object({
  deliveredLitres: deliveredLitresField,
  meterReading: decimalField(0, MAX_METER_READING, 2, 'Enter the meter reading, in digits only.').test(
    'atLeastDeliveredLitres',
    'The meter reading can’t be less than the litres pumped.',
    (meterReading, { parent }) => !(meterReading < parent.deliveredLitres),
  ),
});

export type CompletionResult = { outcome: 'applied' } | { outcome: 'conflict'; message: string };

export const jobOperations = {
  startJob: { access: 'driver', input: jobActionSchema, result: NO_RESULT },
  arriveAtJob: { access: 'driver', input: jobActionSchema, result: NO_RESULT },
  completeJob: {
    access: 'driver',
    input: jobActionSchema.concat(pumpReadingSchema).shape({ hasPhoto: booleanField }),
    result: declareResult<CompletionResult>(),
  },
  /** The customer sees `reason` only if it is one of `PRESET_FAILURE_REASONS`. */
  failJob: {
    access: 'driver',
    input: jobActionSchema.shape({
      failureType: choiceField(FAILURE_TYPES, 'Choose what went wrong.'),
      reason: reasonField,
    }),
    result: NO_RESULT,
  },
  cancelJob: { access: 'driver', input: jobActionSchema.shape({ reason: reasonField }), result: NO_RESULT },
  /** Sent after `completeJob` has answered, with the same `actionId`, whether it applied or conflicted. */
  uploadJobPhoto: {
    access: 'driver',
    input: yup.object({
      actionId: idField,
      orderId: idField,
      jpegBase64: stringField()
        .max(MAX_PHOTO_BASE64_LENGTH, `The photo is over ${LIMITS.photoBytes / 1000} KB.`)
        .matches(/^\/9j\/[A-Za-z0-9+/]*={0,2}$/, 'The photo isn’t a JPEG.')
        .required('The photo is missing.'),
    }),
    result: NO_RESULT,
  },
} satisfies OperationTable;
