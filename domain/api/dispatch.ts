import * as yup from 'yup';

import type { DriverRoute } from '../model/dispatch';
import { mapGrades, type ByGrade } from '../model/fuel';
import type { DeliveryWindow } from '../model/serviceArea';
import { booleanField, idField, numberField, optionalPositionField, timestampField } from '../schemas/fields';
import { declareResult, NO_INPUT, NO_RESULT, type OperationTable } from './operation';

export const MAX_STOCK_LITRES = 10_000;
const MAX_ROUTE_COUNT = 500;
const MAX_ROUTE_ORDER_COUNT = 1000;
const STOCK_MESSAGE = 'Enter the litres of each grade.';
const ORDER_IDS_MESSAGE = 'That list of orders isn’t valid.';
const ROUTES_MESSAGE = 'That plan isn’t valid.';

const stockField = yup
  .object(mapGrades(() => numberField(0, MAX_STOCK_LITRES, `Enter litres from 0 to ${MAX_STOCK_LITRES}.`)))
  .typeError(STOCK_MESSAGE)
  .exact(STOCK_MESSAGE)
  .required(STOCK_MESSAGE);
const orderIdsField = yup
  .array(idField)
  .typeError(ORDER_IDS_MESSAGE)
  .max(MAX_ROUTE_ORDER_COUNT, ORDER_IDS_MESSAGE)
  .required(ORDER_IDS_MESSAGE);
const routeField = yup
  .object({ driverId: idField, orderIds: orderIdsField })
  .typeError(ROUTES_MESSAGE)
  .exact(ROUTES_MESSAGE)
  .required(ROUTES_MESSAGE);

export interface ShiftSuggestion {
  serviceAreaId: string;
  city: string;
  litres: ByGrade<number>;
  endOptions: { endsAt: number; label: string }[];
}

export interface PlanPreview {
  plannedAt: number;
  routes: DriverRoute[];
  /** How many of the routes' tentative orders are due for assignment. */
  dueCount: number;
  travelMinutes: number;
  /** One entry per distinct reason. */
  unplanned: { reason: string; orderCount: number }[];
}

export const dispatchOperations = {
  /** One suggestion for each of the driver's areas. */
  getShiftSuggestions: { access: 'driver', input: NO_INPUT, result: declareResult<ShiftSuggestion[]>() },
  startShift: {
    access: 'driver',
    input: yup.object({ serviceAreaId: idField, endsAt: timestampField, litres: stockField }),
    result: NO_RESULT,
  },
  reloadTruck: { access: 'driver', input: yup.object({ litres: stockField }), result: NO_RESULT },
  endShift: { access: 'driver', input: NO_INPUT, result: NO_RESULT },
  /** Also recomputes the driver's route and their customers' estimates. */
  sendHeartbeat: {
    access: 'driver',
    input: yup.object({
      position: optionalPositionField,
      acknowledgedOrderIds: orderIdsField,
    }),
    result: declareResult<{ serverTime: number }>(),
  },
  /** The windows in which the area has open orders, earliest first. */
  getDispatchWindows: {
    access: 'admin',
    input: yup.object({ serviceAreaId: idField }),
    result: declareResult<DeliveryWindow[]>(),
  },
  /** Plans the rest of the area's day and stores nothing. */
  previewPlan: {
    access: 'admin',
    input: yup.object({ serviceAreaId: idField }),
    result: declareResult<PlanPreview>(),
  },
  /** Skips the orders and drivers that became ineligible after the preview. */
  applyPlan: {
    access: 'admin',
    input: yup.object({
      serviceAreaId: idField,
      plannedAt: timestampField,
      routes: yup
        .array(routeField)
        .typeError(ROUTES_MESSAGE)
        .max(MAX_ROUTE_COUNT, ROUTES_MESSAGE)
        .required(ROUTES_MESSAGE),
      /** Also assigns the orders that are not due yet. */
      assignsAll: booleanField,
    }),
    result: declareResult<{ assignedCount: number }>(),
  },
} satisfies OperationTable;
