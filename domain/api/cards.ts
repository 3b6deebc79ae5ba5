import * as yup from 'yup';

import { idField, requiredText } from '../schemas/fields';
import { declareResult, NO_INPUT, NO_RESULT, type OperationTable } from './operation';

/** The account's debt after an attempt to collect it. */
export interface DebtStatus {
  owingCents: number;
  /** Null when nothing was declined, including while the bank's answer is unknown. */
  declineMessage: string | null;
}

const cardIdSchema = yup.object({ cardId: idField });

export const cardOperations = {
  /** The new card becomes the default. */
  addCard: {
    access: 'customer',
    input: yup.object({ token: requiredText('Enter your card details.', 500) }),
    result: declareResult<DebtStatus>(),
  },
  setDefaultCard: { access: 'customer', input: cardIdSchema, result: declareResult<DebtStatus>() },
  removeCard: { access: 'customer', input: cardIdSchema, result: NO_RESULT },
  payOwing: { access: 'customer', input: NO_INPUT, result: declareResult<DebtStatus>() },
} satisfies OperationTable;
