import * as yup from 'yup';

import { LIMITS } from '../limits';
import { AMOUNT_TYPES } from '../model/order';
import {
  booleanField,
  choiceField,
  idField,
  integerField,
  optionalText,
  requiredText,
  timestampField,
} from '../schemas/fields';
import { NO_RESULT, type OperationTable } from './operation';

const LITRES_MESSAGE = `Choose whole litres from ${LIMITS.minOrderLitres} to ${LIMITS.maxOrderLitres}.`;

export const parkingSpotSchema = yup.object({
  level: optionalText(),
  bay: optionalText(),
  notes: optionalText(LIMITS.notesLength),
});

export const orderOperations = {
  /**
   * Holds the estimate on the default card. The app generates `orderId`, and a replay returns the first
   * call's outcome, so a new attempt after `cardDeclined` needs a new id.
   */
  placeOrder: {
    access: 'customer',
    input: parkingSpotSchema.shape({
      orderId: idField,
      carId: idField,
      quoteId: idField,
      windowStart: timestampField,
      amountType: choiceField(AMOUNT_TYPES, 'Choose a fill or a number of litres.'),
      requestedLitres: integerField(LIMITS.minOrderLitres, LIMITS.maxOrderLitres, LITRES_MESSAGE)
        .nullable()
        .default(null)
        .test(
          'matchesAmountType',
          'Choose either a fill or a number of litres.',
          (litres, { parent }) => (litres === null) === (parent.amountType === 'fill'),
        ),
      /** The fee that the app showed. */
      serviceFeeCents: integerField(0, 100_000, 'That fee isn’t valid.'),
      /** The customer's confirmation that they work at a workplace car park's company. */
      isStaffConfirmed: booleanField,
    }),
    result: NO_RESULT,
  },
  cancelOrder: { access: 'customer', input: yup.object({ orderId: idField }), result: NO_RESULT },
  updateOrderSpot: {
    access: 'customer',
    input: parkingSpotSchema.shape({ orderId: idField }),
    result: NO_RESULT,
  },
  reportProblem: {
    access: 'customer',
    input: yup.object({
      orderId: idField,
      description: requiredText('Tell us what went wrong.', LIMITS.notesLength),
    }),
    result: NO_RESULT,
  },
} satisfies OperationTable;
