import { endOfMonth } from 'date-fns/endOfMonth';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { subMonths } from 'date-fns/subMonths';
import range from 'lodash/range';

import { DAY_MS, toLocalDate } from '../time';
import type { DateRange } from './dateRange';

/** During delivery hours every mainland capital has the same date as UTC+10, whatever the device's zone. */
const REPORT_UTC_OFFSET_MINUTES = 600;
/** Tax records are kept for five years. */
const MONTH_COUNT = 60;

interface ReportPeriod extends DateRange {
  label: string;
}

function getRecentPeriod(dayCount: number, now: number): ReportPeriod {
  return {
    label: `Last ${dayCount} days`,
    startDate: toLocalDate(now - (dayCount - 1) * DAY_MS, REPORT_UTC_OFFSET_MINUTES),
    endDate: toLocalDate(now, REPORT_UTC_OFFSET_MINUTES),
  };
}

function getMonthPeriod(dayInMonth: Date): ReportPeriod {
  return {
    label: format(dayInMonth, 'MMMM yyyy'),
    startDate: format(dayInMonth, 'yyyy-MM-01'),
    endDate: format(endOfMonth(dayInMonth), 'yyyy-MM-dd'),
  };
}

/** The last 7 and 30 days, then calendar months from the current one backwards. */
export function listReportPeriods(now: number): [ReportPeriod, ...ReportPeriod[]] {
  const today = parseISO(toLocalDate(now, REPORT_UTC_OFFSET_MINUTES));
  const months = range(MONTH_COUNT).map((monthsAgo) => getMonthPeriod(subMonths(today, monthsAgo)));
  return [getRecentPeriod(7, now), getRecentPeriod(30, now), ...months];
}
