import range from 'lodash/range';

/** The zero-based index of July, in which the Australian financial year starts. */
const FIRST_MONTH_INDEX = 6;

/** The calendar year in which the financial year of `timestamp` starts, in the device's time zone. */
export function getFinancialYear(timestamp: number): number {
  const date = new Date(timestamp);
  return date.getMonth() >= FIRST_MONTH_INDEX ? date.getFullYear() : date.getFullYear() - 1;
}

/** July to June, as YYYY-MM. */
export function listFinancialYearMonths(startYear: number): string[] {
  return range(12).map((offset) =>
    new Date(Date.UTC(startYear, FIRST_MONTH_INDEX + offset)).toISOString().slice(0, 7),
  );
}

/** "2026–27". */
export function formatFinancialYear(startYear: number): string {
  return `${startYear}–${String(startYear + 1).slice(-2)}`;
}
