import * as yup from 'yup';

import {
  coordinateFields,
  emailField,
  idField,
  integerField,
  reasonField,
  requiredText,
} from '../schemas/fields';
import { NO_RESULT, type OperationTable } from './operation';

const decisionSchema = yup.object({ companyId: idField, reason: reasonField });

export const companyOperations = {
  /** The app generates `companyId`, so a retry registers once. */
  registerWorkplace: {
    access: 'customer',
    input: yup.object({
      companyId: idField,
      name: requiredText('Enter the company’s name.'),
      carParkAddress: requiredText('Enter the car park’s address.'),
      ...coordinateFields,
      contactName: requiredText('Enter a contact name.'),
      workEmail: emailField,
      estUsers: integerField(1, 100_000, 'Enter a whole number of people, in digits only.'),
    }),
    result: NO_RESULT,
  },
  approveCompany: { access: 'admin', input: decisionSchema, result: NO_RESULT },
  rejectCompany: { access: 'admin', input: decisionSchema, result: NO_RESULT },
} satisfies OperationTable;
