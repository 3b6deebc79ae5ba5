import * as yup from 'yup';

import { LIMITS } from '../limits';
import {
  coordinateFields,
  emailField,
  idField,
  integerField,
  optionalText,
  reasonField,
  requiredText,
} from '../schemas/fields';
import { NO_RESULT, type OperationTable } from './operation';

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
  approveCompany: {
    access: 'admin',
    input: yup.object({ companyId: idField, reason: optionalText(LIMITS.notesLength) }),
    result: NO_RESULT,
  },
  rejectCompany: {
    access: 'admin',
    input: yup.object({ companyId: idField, reason: reasonField }),
    result: NO_RESULT,
  },
} satisfies OperationTable;
