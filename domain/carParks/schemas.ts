import * as yup from 'yup';

import { formatCount } from '../format';
import { LIMITS } from '../limits';
import { CAR_PARK_TYPES } from '../model/carPark';
import { choiceField, coordinateFields, numberField, optionalText, requiredText } from '../schemas/fields';

const INVALID_ROW_MESSAGE = 'That row isn’t a car park.';

export const TOO_MANY_ROWS_MESSAGE = `Import up to ${formatCount(LIMITS.importRows, 'row')} at a time. Split the file and try again.`;

export const carParkFields = {
  name: requiredText('Enter the car park’s name.'),
  address: optionalText(),
  ...coordinateFields,
  type: choiceField(CAR_PARK_TYPES, 'The type must be secure or workplace.'),
  companyName: optionalText(),
  clearanceMetres: numberField(1, 10, 'Enter a clearance from 1 to 10 metres, like 2.1.')
    .nullable()
    .default(null),
  accessNotes: optionalText(LIMITS.notesLength),
  driverNotes: optionalText(LIMITS.notesLength),
};

/** An empty or null value stands for a blank cell, which leaves an existing car park's value unchanged. */
export const carParkRowSchema = yup
  .object({ ...carParkFields, type: carParkFields.type.notRequired().default(null) })
  .typeError(INVALID_ROW_MESSAGE)
  .exact(INVALID_ROW_MESSAGE)
  .required(INVALID_ROW_MESSAGE);

export type CarParkRow = yup.InferType<typeof carParkRowSchema>;
