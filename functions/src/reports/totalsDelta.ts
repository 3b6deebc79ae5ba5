import { FieldValue } from 'firebase-admin/firestore';
import mapValues from 'lodash/mapValues';
import mergeWith from 'lodash/mergeWith';

type Totals<Field extends string> = Record<Field, number>;

/** Null when `after` equals `before`. */
export function subtractTotals<Field extends string>(
  after: Totals<Field>,
  before: Totals<Field>,
): Totals<Field> | null {
  const delta = mergeWith(
    { ...after },
    before,
    (minuend: number, subtrahend: number) => minuend - subtrahend,
  );
  return Object.values(delta).every((value) => value === 0) ? null : delta;
}

export function addTotals<Field extends string>(first: Totals<Field>, second: Totals<Field>): Totals<Field> {
  return mergeWith({ ...first }, second, (left: number, right: number) => left + right);
}

export function toIncrements<Field extends string>(delta: Totals<Field>): Record<Field, FieldValue> {
  return mapValues(delta, (value) => FieldValue.increment(value));
}
