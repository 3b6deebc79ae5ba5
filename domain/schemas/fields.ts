import * as yup from 'yup';

import { LIMITS } from '../limits';
import type { Coordinates } from '../model/carPark';

type OptionalText = yup.StringSchema<string, yup.AnyObject, '', 'd'>;

/** Half of an emoji, left by cutting text. Firestore cannot store one. */
const UNPAIRED_SURROGATES = /[\uD800-\uDFFF]/gu;

/** A string that `normalize` cleans up. Unlike `yup.string()`, it does not coerce other types. */
export function stringField(normalize = (text: string): string => text.trim()): yup.StringSchema {
  return yup
    .string()
    .transform((_coerced: unknown, original: unknown) =>
      typeof original === 'string' ? normalize(original.replace(UNPAIRED_SURROGATES, '')) : original,
    )
    .typeError('Enter this as text.');
}

function boundedText(maxLength: number): yup.StringSchema {
  return stringField().max(maxLength, `Use ${maxLength} characters or fewer.`);
}

export function requiredText(
  missingMessage: string,
  maxLength: number = LIMITS.textLength,
): yup.StringSchema<string> {
  return boundedText(maxLength).required(missingMessage);
}

export function optionalText(maxLength: number = LIMITS.textLength): OptionalText {
  return boundedText(maxLength).defined().default('');
}

/** Parses a decimal typed with a point or a comma. Returns NaN for other text, such as the ambiguous "1,000". */
export function parseDecimal(text: string): number {
  const trimmed = text.trim();
  const isDecimal = /^-?(\d+[.,]?\d*|[.,]\d+)$/.test(trimmed) && !/^\d+,\d{3}$/.test(trimmed);
  return isDecimal ? Number(trimmed.replace(',', '.')) : NaN;
}

/** A number from `min` to `max`, or text that holds one. Blank text is null. */
export function numberField(min: number, max: number, message: string): yup.NumberSchema<number> {
  return yup
    .number()
    .transform((_coerced: unknown, original: unknown) => {
      if (typeof original !== 'string') return original;
      return original.trim() === '' ? null : parseDecimal(original);
    })
    .typeError(message)
    .min(min, message)
    .max(max, message)
    .required(message);
}

export function integerField(min: number, max: number, message: string): yup.NumberSchema<number> {
  return numberField(min, max, message).integer(message);
}

export function decimalField(
  min: number,
  max: number,
  decimalPlaces: number,
  message: string,
): yup.NumberSchema<number> {
  return numberField(min, max, message).test({
    name: 'decimalPlaces',
    message: `Use at most ${decimalPlaces} decimal ${decimalPlaces === 1 ? 'place' : 'places'}.`,
    skipAbsent: true,
    test: (value) => Number(value.toFixed(decimalPlaces)) === value,
  });
}

export function choiceField<Choice extends string>(
  choices: readonly Choice[],
  message: string,
): yup.StringSchema<Choice> {
  return stringField().oneOf(choices, message).required(message);
}

/** Safe as a Firestore document id. Composite ids join these with "_". */
export const idField = stringField()
  .matches(/^[A-Za-z0-9][\w-]{0,127}$/, 'That reference isn’t valid.')
  .required('That reference isn’t valid.');

export const booleanField = yup
  .boolean()
  .transform((_coerced: unknown, original: unknown) => original)
  .typeError('Choose yes or no.')
  .required('Choose yes or no.');

export const timestampField = integerField(0, Date.UTC(3000, 0), 'That time isn’t valid.');

export const dateField = requiredText('Choose a date.').test(
  'calendarDate',
  'That date isn’t valid.',
  (value) => new Date(`${value}T00:00:00Z`).toJSON()?.slice(0, 10) === value,
);

export const reasonField = requiredText('Give a reason.', LIMITS.notesLength);

export const emailField = stringField((text) => text.trim().toLowerCase())
  .max(LIMITS.textLength, `Use ${LIMITS.textLength} characters or fewer.`)
  .email('Enter a valid email address.')
  .matches(/@.+\./, { message: 'Enter a valid email address.', excludeEmptyString: true })
  .required('Enter your email address.');

/** Normalised to E.164. */
export const mobileField = stringField((text) =>
  text.replace(/[\s().\-–]/g, '').replace(/^(?:\+61|001161|0061|61)?0?(?=4\d{8}$)/, '+61'),
)
  .matches(/^\+614\d{8}$/, {
    message: 'Enter an Australian mobile, like 0412 345 678.',
    excludeEmptyString: true,
  })
  .required('Enter your mobile number.');

export const coordinateFields = {
  lat: numberField(-90, 90, 'Enter a latitude from -90 to 90.'),
  lng: numberField(-180, 180, 'Enter a longitude from -180 to 180.'),
};

export const optionalPositionField: yup.ObjectSchema<Coordinates | null, yup.AnyObject, null, 'd'> = yup
  .object(coordinateFields)
  .typeError('That location isn’t valid.')
  .exact('That location isn’t valid.')
  .nullable()
  .default(null);
