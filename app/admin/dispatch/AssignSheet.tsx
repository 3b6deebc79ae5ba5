import noop from 'lodash/noop';
import { useState, type ReactElement } from 'react';

import { DriverSummary } from '@/components/ui/dispatch/DriverSummary';
import {
  Button,
  ChoiceCard,
  ErrorBanner,
  QueryView,
  Sheet,
  showToast,
  Stack,
  TextField,
} from '@/components/ui/primitives';
import type { AssignmentResult } from '@/domain/api/orderAdmin';
import type { RosterEntry } from '@/domain/dispatch/roster';
import { formatCount, getFirstName } from '@/domain/format';
import { LIMITS } from '@/domain/limits';
import { useIsOnline } from '@/hooks/useConnectivity';
import { useAssignOrders, useRoster } from '@/hooks/useDispatch';
import { useNow } from '@/hooks/useNow';

/** A longer list collapses to the selected driver, which keeps the button in view. */
const MAX_EXPANDED_DRIVER_COUNT = 4;

interface AssignSheetProps {
  serviceAreaId: string;
  orderIds: string[];
  onAssigned?: () => void;
  onClose: () => void;
}

function showAssignmentResult({ assignedCount, skipped }: AssignmentResult, driver: RosterEntry): void {
  const summary = `${formatCount(assignedCount, 'order')} assigned to ${getFirstName(driver.name)}`;
  if (skipped[0]) showToast(`${summary}, ${skipped.length} skipped. ${skipped[0].message}`, 'error');
  else showToast(summary);
}

/** Mount it only while it is open, because it listens to the area's drivers. */
export function AssignSheet({
  serviceAreaId,
  orderIds,
  onAssigned,
  onClose,
}: AssignSheetProps): ReactElement {
  const now = useNow();
  const isOnline = useIsOnline();
  const roster = useRoster(serviceAreaId);
  const assignment = useAssignOrders();
  const [driverId, setDriverId] = useState<string | null>(null);
  const [reason, setReason] = useState('');
  const selectedDriver = roster.data?.find(({ id }) => id === driverId);
  const isCollapsed = selectedDriver !== undefined && (roster.data?.length ?? 0) > MAX_EXPANDED_DRIVER_COUNT;

  function submitAssignment(): void {
    if (!selectedDriver) return;
    // Unlike `mutate` callbacks, the promise also settles if the assignment unmounts this sheet's parent.
    assignment.mutateAsync({ orderIds, driverId: selectedDriver.id, reason }).then((result) => {
      onClose();
      onAssigned?.();
      showAssignmentResult(result, selectedDriver);
    }, noop);
  }

  return (
    <Sheet
      isOpen
      isDirty={reason !== ''}
      title={orderIds.length === 1 ? 'Who takes this order?' : `Who takes these ${orderIds.length} orders?`}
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
            <Stack role="radiogroup" aria-label="Driver" gap="sm">
              {(selectedDriver && isCollapsed ? [selectedDriver] : drivers).map((driver) => (
                <ChoiceCard
                  key={driver.id}
                  title={driver.name}
                  isSelected={driver.id === driverId}
                  onPress={() => setDriverId(driver.id)}
                >
                  <DriverSummary driver={driver} now={now} />
                </ChoiceCard>
              ))}
            </Stack>
            {isCollapsed && (
              <Button
                label="Choose another driver"
                variant="ghost"
                size="small"
                onPress={() => setDriverId(null)}
              />
            )}
            <TextField
              label="Reason (optional)"
              value={reason}
              characterLimit={LIMITS.notesLength}
              onChangeText={setReason}
            />
            <ErrorBanner error={assignment.error} />
            <Button
              label={selectedDriver ? `Assign to ${getFirstName(selectedDriver.name)}` : 'Choose a driver'}
              detail={isOnline ? undefined : 'You’re offline'}
              isDisabled={!selectedDriver || !isOnline}
              isLoading={assignment.isPending}
              onPress={submitAssignment}
            />
          </>
        )}
      </QueryView>
    </Sheet>
  );
}
