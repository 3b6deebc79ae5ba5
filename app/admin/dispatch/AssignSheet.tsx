import { FormikProvider } from 'formik';
import type { ReactElement } from 'react';

import { ReasonField } from '@/components/ui/admin/ReasonField';
import { DriverField } from '@/components/ui/dispatch/DriverField';
import { Banner, Button, QueryView, Sheet, showToast } from '@/components/ui/primitives';
import { OPERATIONS } from '@/domain/api';
import type { AssignmentResult } from '@/domain/api/orderAdmin';
import { formatCount, getFirstName } from '@/domain/format';
import type { Order } from '@/domain/model/order';
import { reasonField } from '@/domain/schemas/fields';
import { useIsOnline } from '@/hooks/useConnectivity';
import { useAssignOrders, useRoster } from '@/hooks/useDispatch';
import { useForm } from '@/hooks/useForm';
import { useNow } from '@/hooks/useNow';

const assignmentSchema = OPERATIONS.assignOrders.input;
const reassignmentSchema = assignmentSchema.shape({ reason: reasonField });

interface AssignSheetProps {
  serviceAreaId: string;
  orders: Order[];
  onAssigned?: () => void;
  onClose: () => void;
}

function showAssignmentResult({ assignedCount, skipped }: AssignmentResult, driverName: string): void {
  const summary = `${formatCount(assignedCount, 'order')} assigned to ${driverName}`;
  if (skipped[0]) showToast(`${summary}, ${skipped.length} skipped. ${skipped[0].message}`, 'error');
  else showToast(summary);
}

/** Mount it only while it is open, because it listens to the area's drivers. */
export function AssignSheet({ serviceAreaId, orders, onAssigned, onClose }: AssignSheetProps): ReactElement {
  const now = useNow();
  const isOnline = useIsOnline();
  const roster = useRoster(serviceAreaId);
  const assignment = useAssignOrders();
  const isReassignment = orders.some(({ driverId }) => driverId !== null);

  /** Empty when no driver on the roster has `driverId`. */
  function getDriverName(driverId: string): string {
    return getFirstName(roster.data?.find(({ id }) => id === driverId)?.name ?? '');
  }

  const form = useForm({
    schema: isReassignment ? reassignmentSchema : assignmentSchema,
    initialValues: { orderIds: orders.map(({ id }) => id), driverId: '', reason: '' },
    onSubmit: async (input) => {
      const result = await assignment.mutateAsync(input);
      onClose();
      onAssigned?.();
      showAssignmentResult(result, getDriverName(input.driverId));
    },
  });
  const driverName = getDriverName(form.values.driverId);
  const hasReason = form.values.reason !== '';
  // The server also requires a reason for an order that was assigned after the sheet opened.
  const showsReason = isReassignment || hasReason || form.errors.reason !== undefined;

  return (
    <FormikProvider value={form}>
      <Sheet
        isOpen
        isDirty={hasReason}
        title={orders.length === 1 ? 'Who takes this order?' : `Who takes these ${orders.length} orders?`}
        onClose={onClose}
      >
        <QueryView
          query={roster}
          empty={{
            icon: 'people-outline',
            title: 'No drivers in this city',
            message: 'Appoint one in Setup, under Staff.',
          }}
        >
          {(drivers) => (
            <>
              <DriverField drivers={drivers} orders={orders} now={now} />
              {showsReason && (
                <ReasonField suggestions={['Driver unavailable', 'Running late', 'Closer driver']} />
              )}
              {form.submitError ? <Banner tone="error" message={form.submitError} /> : null}
              <Button
                label={driverName ? `Assign to ${driverName}` : 'Choose a driver'}
                detail={isOnline ? undefined : 'You’re offline'}
                isDisabled={!driverName || !isOnline}
                isLoading={form.isSubmitting}
                onPress={form.submit}
              />
            </>
          )}
        </QueryView>
      </Sheet>
    </FormikProvider>
  );
}
