import * as yup from 'yup';

import type { FeeBundle } from '../model/credit';
import { idField, integerField, reasonField, requiredText } from '../schemas/fields';
import { declareResult, NO_INPUT, NO_RESULT, type OperationTable } from './operation';

const MAX_RECEIPT_LENGTH = 20_000;

export const creditOperations = {
  getFeeSchedule: {
    access: 'customer',
    input: NO_INPUT,
    result: declareResult<{ standardFeeCents: number; bundles: FeeBundle[] }>(),
  },
  redeemReceipt: {
    access: 'customer',
    input: yup.object({ receipt: requiredText('That receipt isn’t valid.', MAX_RECEIPT_LENGTH) }),
    result: declareResult<{ status: 'granted' | 'alreadyGranted' | 'pending'; creditsAdded: number }>(),
  },
  /** The app generates `requestId`, so a retry grants once. */
  grantGoodwillCredits: {
    access: 'admin',
    input: yup.object({
      requestId: idField,
      userId: idField,
      credits: integerField(1, 20, 'Enter from 1 to 20 credits.'),
      reason: reasonField,
    }),
    result: NO_RESULT,
  },
  /** Writes off the spent credits of a refunded purchase. `purchaseId` is the attention item's `subjectId`. */
  resolveStoreRefund: {
    access: 'admin',
    input: yup.object({ purchaseId: idField, reason: reasonField }),
    result: NO_RESULT,
  },
} satisfies OperationTable;
