import isPlainObject from 'lodash/isPlainObject';
import * as yup from 'yup';

import { OPERATIONS, type CallEnvelope, type OperationName } from '@/domain/api';
import { APP_VERSION_PATTERN } from '@/domain/appVersion';
import { Refusal } from '@/domain/refusal';
import { choiceField, stringField } from '@/domain/schemas/fields';

const MALFORMED_MESSAGE = 'That request isn’t valid. Update the app and try again.';

const envelopeSchema = yup.object({
  operation: choiceField(Object.keys(OPERATIONS) as OperationName[], MALFORMED_MESSAGE),
  input: yup.mixed().required(MALFORMED_MESSAGE),
  appVersion: stringField().matches(APP_VERSION_PATTERN, MALFORMED_MESSAGE).required(MALFORMED_MESSAGE),
});

function validateObject<Schema extends yup.AnyObjectSchema>(
  schema: Schema,
  value: unknown,
  context: object,
): yup.InferType<Schema> {
  const hasOnlyKnownFields =
    isPlainObject(value) && Object.keys(value as object).every((key) => Object.hasOwn(schema.fields, key));
  if (!hasOnlyKnownFields) throw new Refusal('invalidInput', MALFORMED_MESSAGE);
  try {
    return schema.validateSync(value, { context });
  } catch (error) {
    // yup throws a TypeError for some nested values, such as an object with a `constructor` key.
    if (!yup.ValidationError.isError(error)) throw new Refusal('invalidInput', MALFORMED_MESSAGE);
    throw new Refusal('invalidInput', error.message, error.path || null);
  }
}

export function parseEnvelope(data: unknown): CallEnvelope {
  return validateObject(envelopeSchema, data, {});
}

export function parseInput({ operation, input }: CallEnvelope, now: number): Record<string, unknown> {
  return validateObject<yup.AnyObjectSchema>(OPERATIONS[operation].input, input, { now });
}
