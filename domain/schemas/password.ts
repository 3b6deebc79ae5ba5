import * as yup from 'yup';

import { LIMITS } from '../limits';

const MIN_PASSWORD_LENGTH = 8;

export const PASSWORD_HINT = `Use at least ${MIN_PASSWORD_LENGTH} characters.`;

export const currentPasswordField = yup.string().required('Enter your password.');

export const newPasswordField = yup
  .string()
  .min(MIN_PASSWORD_LENGTH, PASSWORD_HINT)
  .max(LIMITS.textLength, `Use ${LIMITS.textLength} characters or fewer.`)
  .required('Choose a password.');
