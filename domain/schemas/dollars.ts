import * as yup from 'yup';

import { formatCents } from '../format';
import { parseDecimal } from './fields';

/** Returns NaN for text that is not an amount, or that has a fraction of a cent. */
function parseDollarsAsCents(text: string): number {
  const dollars = parseDecimal(text.trim().replace(/^A?\$/i, ''));
  return Number(dollars.toFixed(2)) === dollars ? Math.round(dollars * 100) : NaN;
}

/** Casts dollars as typed, such as "$12.50" or "12,5", to cents from 1 to `maxCents`. */
export function dollarsField(maxCents: number): yup.NumberSchema<number> {
  const message = `Enter an amount from $0.01 to ${formatCents(maxCents)}.`;
  return yup
    .number()
    .transform((_coerced: unknown, original: unknown) => parseDollarsAsCents(String(original)))
    .typeError(message)
    .min(1, message)
    .max(maxCents, message)
    .required(message);
}
