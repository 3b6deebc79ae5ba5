import * as yup from 'yup';

import { LIMITS } from '../limits';
import { REVIEW_FLAGS } from '../model/order';
import {
  choiceField,
  idField,
  integerField,
  optionalText,
  reasonField,
  requiredText,
} from '../schemas/fields';
import { deliveredLitresField } from './jobs';
import { declareResult, NO_RESULT, type OperationTable } from './operation';

const NO_ORDERS_MESSAGE = 'Choose at least one order.';

/** `reason` goes to the audit log, which customers cannot read. */
const orderActionSchema = yup.object({ orderId: idField, reason: reasonField });

export interface AssignmentResult {
  assignedCount: number;
  skipped: { orderId: string; message: string }[];
}

export const orderAdminOperations = {
  /** Assigns or reassigns. An order that cannot be assigned is skipped and does not stop the others. */
  assignOrders: {
    access: 'admin',
    input: yup.object({
      orderIds: yup
        .array(idField)
        .typeError(NO_ORDERS_MESSAGE)
        .min(1, NO_ORDERS_MESSAGE)
        .max(LIMITS.ordersPerAssignment, `Assign up to ${LIMITS.ordersPerAssignment} orders at a time.`)
        .required(NO_ORDERS_MESSAGE),
      driverId: idField,
      /** Required for an order that already has another driver. */
      reason: optionalText(LIMITS.notesLength),
    }),
    result: declareResult<AssignmentResult>(),
  },
  /** The customer sees this `reason` too. */
  cancelOrderAsAdmin: { access: 'admin', input: orderActionSchema, result: NO_RESULT },
  /** Charges or refunds the difference, and ends any wait for approval. */
  correctLitres: {
    access: 'admin',
    input: orderActionSchema.shape({ deliveredLitres: deliveredLitresField }),
    result: NO_RESULT,
  },
  /** The app generates `requestId`, so a retry refunds once. */
  refundOrder: {
    access: 'admin',
    input: orderActionSchema.shape({
      requestId: idField,
      amountCents: integerField(1, 1_000_000, 'Enter an amount to refund.'),
    }),
    result: NO_RESULT,
  },
  resolveExcessLitres: {
    access: 'admin',
    input: orderActionSchema.shape({ decision: choiceField(['approve', 'waive'], 'Choose a decision.') }),
    result: NO_RESULT,
  },
  /** Retries an owing amount on the customer's default card, or a refund that the provider declined. */
  retryPayment: { access: 'admin', input: orderActionSchema, result: NO_RESULT },
  /** Closes a refund that the provider declined and that was then paid another way. */
  recordManualRefund: { access: 'admin', input: orderActionSchema, result: NO_RESULT },
  waiveOwing: { access: 'admin', input: orderActionSchema, result: NO_RESULT },
  resolveConflict: {
    access: 'admin',
    input: yup.object({
      conflictId: idField,
      decision: choiceField(['accept', 'writeOff', 'charge'], 'Choose a decision.'),
      reason: reasonField,
    }),
    result: NO_RESULT,
  },
  clearOrderFlag: {
    access: 'admin',
    input: orderActionSchema.shape({ flag: choiceField(REVIEW_FLAGS, 'Choose a flag.') }),
    result: NO_RESULT,
  },
  /** The customer sees `resolution`. */
  resolveProblem: {
    access: 'admin',
    input: yup.object({
      orderId: idField,
      resolution: requiredText('Write a reply to the customer.', LIMITS.notesLength),
    }),
    result: NO_RESULT,
  },
} satisfies OperationTable;
