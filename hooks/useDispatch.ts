import { useQuery } from '@tanstack/react-query';
import chunk from 'lodash/chunk';

import type { OperationInput } from '@/domain/api';
import type { AssignmentResult } from '@/domain/api/orderAdmin';
import { listWindowRanges, type WindowRange } from '@/domain/dispatch/board';
import { buildRoster, type RosterEntry } from '@/domain/dispatch/roster';
import { LIMITS } from '@/domain/limits';
import { OPEN_STATUSES, type Order } from '@/domain/model/order';
import { MINUTE_MS } from '@/domain/time';

import { useStaff } from './useAdminRecords';
import { useLiveList, usePagedLiveList, type PagedList } from './useLiveQuery';
import { useNow } from './useNow';
import {
  getOperationKey,
  useOperationMutation,
  useOperationQuery,
  type OperationMutation,
  type OperationQuery,
} from './useOperation';
import { useServices } from './useServices';
import { useSingleFlightMutation, type Mutation } from './useSingleFlightMutation';

const PAGE_SIZE = 40;
/** Planning or assigning a large day outlasts the default timeout. */
const DISPATCH_TIMEOUT_MS = 2 * MINUTE_MS;

export interface BoardFilter {
  range: WindowRange;
  isUnassignedOnly: boolean;
}

interface RosterQuery {
  data: RosterEntry[] | undefined;
  error: Error | null;
  refetch: () => void;
}

/** The area's open orders, overdue ones included, by window and then car park. */
export function useBoardOrders(
  serviceAreaId: string,
  { range, isUnassignedOnly }: BoardFilter,
): PagedList<Order> {
  return usePagedLiveList(
    {
      collection: 'orders',
      where: [
        ['serviceAreaId', '==', serviceAreaId],
        ['status', 'in', isUnassignedOnly ? ['scheduled'] : OPEN_STATUSES],
        ['windowStart', '>=', range.from],
        ['windowStart', '<=', range.to],
      ],
      orderBy: [
        ['windowStart', 'asc'],
        ['carPark.name', 'asc'],
      ],
    },
    PAGE_SIZE,
    { persist: false },
  );
}

export function useWindowRanges(serviceAreaId: string): WindowRange[] {
  const { data: windows } = useOperationQuery(
    'getDispatchWindows',
    { serviceAreaId },
    { refetchInterval: MINUTE_MS },
  );
  return listWindowRanges(windows ?? [], useNow());
}

export function useRoster(serviceAreaId: string): RosterQuery {
  const now = useNow();
  const staff = useStaff();
  const statuses = useLiveList({ collection: 'driverStatuses' }, { persist: false });
  const routes = useLiveList(
    { collection: 'routes', where: [['serviceAreaId', '==', serviceAreaId]] },
    { persist: false },
  );
  const records = staff.data &&
    statuses.data &&
    routes.data && { staff: staff.data, statuses: statuses.data, routes: routes.data };
  return {
    data: records && buildRoster(records, serviceAreaId, now),
    error: staff.error ?? statuses.error ?? routes.error,
    refetch: () => [staff, statuses, routes].forEach((query) => void query.refetch()),
  };
}

/** Assigns any number of orders, in calls of at most `LIMITS.ordersPerAssignment`. */
export function useAssignOrders(): Mutation<OperationInput<'assignOrders'>, AssignmentResult> {
  const { backend } = useServices();
  return useSingleFlightMutation({
    mutationFn: async (input: OperationInput<'assignOrders'>) => {
      const total: AssignmentResult = { assignedCount: 0, skipped: [] };
      for (const orderIds of chunk(input.orderIds, LIMITS.ordersPerAssignment)) {
        const result = await backend.call(
          'assignOrders',
          { ...input, orderIds },
          { timeoutMs: DISPATCH_TIMEOUT_MS },
        );
        total.assignedCount += result.assignedCount;
        total.skipped.push(...result.skipped);
      }
      return total;
    },
  });
}

/** Runs the planner once per mount, and again only on `refetch`, so the plan under review does not change. */
export function usePlanPreview(serviceAreaId: string): OperationQuery<'previewPlan'> {
  const { backend } = useServices();
  return useQuery({
    queryKey: [...getOperationKey('previewPlan'), serviceAreaId],
    queryFn: () => backend.call('previewPlan', { serviceAreaId }, { timeoutMs: DISPATCH_TIMEOUT_MS }),
    staleTime: Infinity,
    gcTime: 0,
  });
}

export function useApplyPlan(): OperationMutation<'applyPlan'> {
  return useOperationMutation('applyPlan', { timeoutMs: DISPATCH_TIMEOUT_MS });
}
