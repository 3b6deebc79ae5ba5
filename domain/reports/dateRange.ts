import range from 'lodash/range';

import { DAY_MS, toLocalDate } from '../time';

/** Both dates are YYYY-MM-DD and inclusive. */
export interface DateRange {
  startDate: string;
  endDate: string;
}

export function listDates({ startDate, endDate }: DateRange): string[] {
  return range(Date.parse(startDate), Date.parse(endDate) + DAY_MS, DAY_MS).map((timestamp) =>
    toLocalDate(timestamp, 0),
  );
}
