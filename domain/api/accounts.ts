import * as yup from 'yup';

import { ROLES } from '../model/user';
import {
  choiceField,
  emailField,
  idField,
  mobileField,
  optionalPositionField,
  optionalText,
  reasonField,
  requiredText,
  stringField,
} from '../schemas/fields';
import { declareResult, NO_INPUT, NO_RESULT, type OperationTable } from './operation';

const MAX_AREAS_PER_DRIVER = 20;
const AREAS_MESSAGE = `Choose up to ${MAX_AREAS_PER_DRIVER} areas.`;

const codeField = stringField((text) => text.replace(/[\s-]/g, ''))
  .matches(/^\d{6}$/, 'Enter the 6-digit code.')
  .required('Enter the 6-digit code.');

const pushTokenSchema = yup.object({ token: requiredText('That device isn’t valid.', 500) });

export const profileSchema = yup.object({ name: requiredText('Enter your name.'), mobile: mobileField });

export const accountOperations = {
  requestSignInCode: {
    access: 'anyone',
    input: yup.object({ email: emailField }),
    result: declareResult<{ resendAfterSeconds: number }>(),
  },
  verifySignInCode: {
    access: 'anyone',
    input: yup.object({ email: emailField, code: codeField }),
    result: declareResult<{ customToken: string; passwordRemoved: boolean }>(),
  },
  /** Creates `users/{uid}` for the caller's ID token if it is missing. Every non-public operation needs it. */
  ensureProfile: { access: 'anyone', input: NO_INPUT, result: NO_RESULT },
  /** Takes a code from `requestSignInCode` for the caller's own address. */
  confirmEmail: { access: 'signedIn', input: yup.object({ code: codeField }), result: NO_RESULT },
  /** `city` is used when `position` is null. `waitlistCity` is null inside an active service area. */
  completeOnboarding: {
    access: 'signedIn',
    input: profileSchema.shape({ position: optionalPositionField, city: optionalText() }),
    result: declareResult<{ waitlistCity: string | null }>(),
  },
  joinWaitlist: {
    access: 'customer',
    input: yup.object({ city: requiredText('Choose your city.') }),
    result: NO_RESULT,
  },
  leaveWaitlist: { access: 'customer', input: NO_INPUT, result: NO_RESULT },
  registerPushToken: { access: 'signedIn', input: pushTokenSchema, result: NO_RESULT },
  unregisterPushToken: { access: 'signedIn', input: pushTokenSchema, result: NO_RESULT },
  deleteAccount: { access: 'signedIn', input: NO_INPUT, result: NO_RESULT },
  setUserRole: {
    access: 'admin',
    input: yup.object({
      email: emailField,
      role: choiceField(ROLES, 'Choose a role.'),
      serviceAreaIds: yup
        .array(idField)
        .typeError(AREAS_MESSAGE)
        .max(MAX_AREAS_PER_DRIVER, AREAS_MESSAGE)
        .required(AREAS_MESSAGE)
        .test(
          'driverHasArea',
          'Choose at least one area for a driver.',
          (ids, { parent }) => parent.role !== 'driver' || ids.length > 0,
        ),
      reason: reasonField,
    }),
    result: NO_RESULT,
  },
  emailWaitlist: {
    access: 'admin',
    input: yup.object({ serviceAreaId: idField }),
    result: declareResult<{ recipientCount: number }>(),
  },
} satisfies OperationTable;
