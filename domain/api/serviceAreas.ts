import * as yup from 'yup';

import {
  DEFAULT_AREA_SETTINGS,
  DEFAULT_DISPATCH_SETTINGS,
  TIME_ZONES,
  WINDOW_HOURS,
} from '../model/serviceArea';
import {
  booleanField,
  choiceField,
  idField,
  integerField,
  numberField,
  optionalPositionField,
  reasonField,
  requiredText,
  stringField,
} from '../schemas/fields';
import { NO_RESULT, type OperationTable } from './operation';

const HOUR_MESSAGE = 'Choose an even hour.';
const DISPATCH_MESSAGE = 'Those dispatch settings aren’t valid.';

const hourField = integerField(0, 24, HOUR_MESSAGE).test(
  'windowBoundary',
  HOUR_MESSAGE,
  (hour) => hour % WINDOW_HOURS === 0,
);

/** Gives `field` the value `defaultValue` when it is omitted or left blank. */
function addDefault(
  field: yup.NumberSchema<number>,
  defaultValue: number,
): yup.NumberSchema<number, yup.AnyObject, number, 'd'> {
  return field
    .transform((value: unknown, original: unknown) => (original === '' ? undefined : value))
    .default(defaultValue);
}

const { automatic, roadFactor, speedKmh, minutesPerFill, entryMinutes, assignLeadMinutes } =
  DEFAULT_DISPATCH_SETTINGS;

const dispatchField = yup
  .object({
    automatic: booleanField.default(automatic),
    /** Null means the centre of the area. */
    depot: optionalPositionField,
    roadFactor: addDefault(numberField(1, 3, 'Enter a number from 1 to 3.'), roadFactor),
    speedKmh: addDefault(numberField(5, 110, 'Enter a speed from 5 to 110.'), speedKmh),
    minutesPerFill: addDefault(numberField(1, 60, 'Enter 1 to 60 minutes.'), minutesPerFill),
    entryMinutes: addDefault(numberField(0, 60, 'Enter 0 to 60 minutes.'), entryMinutes),
    assignLeadMinutes: addDefault(integerField(10, 2880, 'Enter 10 to 2880 minutes.'), assignLeadMinutes),
  })
  .typeError(DISPATCH_MESSAGE)
  .nonNullable(DISPATCH_MESSAGE)
  .exact(DISPATCH_MESSAGE);

export const serviceAreaOperations = {
  /** Creates or updates. The app generates the `serviceAreaId` of a new area, so a retry creates it once. */
  saveServiceArea: {
    access: 'admin',
    input: yup.object({
      serviceAreaId: idField,
      city: requiredText('Enter the city’s name.'),
      /** GeoJSON text, which `parseBoundary` validates. */
      polygon: stringField().required('Paste the boundary, or choose a GeoJSON file.'),
      timezone: choiceField<string>(TIME_ZONES, 'Choose a time zone.'),
      openingHour: hourField.default(DEFAULT_AREA_SETTINGS.openingHour),
      closingHour: hourField
        .moreThan(yup.ref('openingHour'), 'Choose a time after opening.')
        .default(DEFAULT_AREA_SETTINGS.closingHour),
      jobsPerWindow: addDefault(
        integerField(1, 100_000, 'Enter a whole number from 1 to 100000.'),
        DEFAULT_AREA_SETTINGS.jobsPerWindow,
      ),
      active: booleanField,
      dispatch: dispatchField,
      reason: reasonField,
    }),
    result: NO_RESULT,
  },
} satisfies OperationTable;
