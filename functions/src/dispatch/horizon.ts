import { TZDate } from '@date-fns/tz';
import { endOfDay } from 'date-fns/endOfDay';

import type { DeliveryWindow, ServiceArea } from '@/domain/model/serviceArea';
import { HOUR_MS, MINUTE_MS } from '@/domain/time';

/** How long before an order is due an admin hears of a problem. Earlier, a later shift may yet solve it. */
const ATTENTION_LEAD_MS = 2 * HOUR_MS;

/** One service area at one instant. */
export interface DispatchContext {
  area: ServiceArea;
  now: number;
}

function getAssignmentHorizon({ area, now }: DispatchContext): number {
  return now + area.dispatch.assignLeadMinutes * MINUTE_MS;
}

/** The latest `windowStart` that is planned: the rest of the area's day, and whatever else is due. */
export function getPlanningHorizon(context: DispatchContext): number {
  const dayEnd = endOfDay(new TZDate(context.now, context.area.timezone)).getTime();
  return Math.max(dayEnd, getAssignmentHorizon(context));
}

export function isDueForAssignment(context: DispatchContext, window: DeliveryWindow): boolean {
  return window.windowStart <= getAssignmentHorizon(context);
}

export function isDueForAttention(context: DispatchContext, window: DeliveryWindow): boolean {
  return window.windowStart <= getAssignmentHorizon(context) + ATTENTION_LEAD_MS;
}
