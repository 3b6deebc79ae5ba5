import sum from 'lodash/sum';
import * as yup from 'yup';

import { APP_VERSION_PATTERN, isVersionBelow } from '../appVersion';
import { emailField, reasonField, requiredText, stringField } from '../schemas/fields';
import { declareResult, NO_INPUT, NO_RESULT, type OperationTable } from './operation';

const ABN_WEIGHTS = [10, 1, 3, 5, 7, 9, 11, 13, 15, 17, 19];
const ABN_MODULUS = 89;

/** Landlines, mobiles, and 13, 1300 and 1800 numbers. */
const PHONE_PATTERN = /^(?:(?:\+610?|0)[23478]\d{8}|1[38]00\d{6}|13\d{4})$/;

function removeSeparators(text: string): string {
  return text.replace(/[\s().\-–]/g, '');
}

/** Groups 11 digits as "51 824 753 556", the form that invoices print. */
function normalizeAbn(text: string): string {
  return removeSeparators(text)
    .replace(/^ABN:?/i, '')
    .replace(/^(\d{2})(\d{3})(\d{3})(\d{3})$/, '$1 $2 $3 $4');
}

/** The Australian Business Register's checksum, which subtracts 1 from the first digit before weighting. */
function hasValidAbnChecksum(abn: string): boolean {
  const digits = removeSeparators(abn);
  const products = ABN_WEIGHTS.map(
    (weight, index) => weight * (Number(digits[index]) - (index === 0 ? 1 : 0)),
  );
  return sum(products) % ABN_MODULUS === 0;
}

const abnField = stringField(normalizeAbn)
  .required('Enter the 11 digits of the ABN.')
  .test('abn', (abn, { createError }) => {
    if (!/^\d{2}( \d{3}){3}$/.test(abn)) return createError({ message: 'Enter the 11 digits of the ABN.' });
    return hasValidAbnChecksum(abn) || createError({ message: 'That isn’t a valid ABN. Check each digit.' });
  });

const supportPhoneField = stringField()
  .max(24, 'Enter an Australian number, like 1300 123 456.')
  .defined()
  .default('')
  .test(
    'phone',
    'Enter an Australian number, like 1300 123 456.',
    (phone) => phone === '' || PHONE_PATTERN.test(removeSeparators(phone)),
  );

const versionField = stringField((text) => text.trim().replace(/^v/i, ''))
  .matches(APP_VERSION_PATTERN, 'Enter a version like 1.2.0.')
  .required('Enter a version like 1.2.0.');

export const settingsOperations = {
  /** The app's reachability probe. */
  ping: { access: 'anyone', input: NO_INPUT, result: declareResult<{ serverTime: number }>() },
  /** `minimumAppVersion` cannot exceed `callerAppVersion`, so that the caller can always undo the change. */
  saveBusinessSettings: {
    access: 'admin',
    input: yup.object({
      sellerName: requiredText('Enter the seller’s name.'),
      sellerAbn: abnField,
      supportEmail: emailField.required('Enter a support email address.'),
      supportPhone: supportPhoneField,
      partnerBrand: requiredText('Enter the fuel brand.'),
      minimumAppVersion: versionField.test(
        'notAboveCallerVersion',
        'That’s newer than your own app, so it would lock you out. Update yours first.',
        (minimumVersion, { parent }) =>
          !APP_VERSION_PATTERN.test(minimumVersion) ||
          !isVersionBelow(String(parent.callerAppVersion), minimumVersion),
      ),
      callerAppVersion: versionField,
      reason: reasonField,
    }),
    result: NO_RESULT,
  },
} satisfies OperationTable;
