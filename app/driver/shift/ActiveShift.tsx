import { useState, type ReactElement } from 'react';

import { GradeTotals } from '@/components/ui/driver';
import {
  Button,
  Card,
  ConfirmSheet,
  ListGroup,
  ListRow,
  Screen,
  showToast,
  Text,
} from '@/components/ui/primitives';
import { formatCount } from '@/domain/format';
import { isOpenJob } from '@/domain/jobs/driverJob';
import { describeShift } from '@/domain/jobs/jobText';
import { calculateLitresOnBoard } from '@/domain/jobs/totals';
import type { Shift } from '@/domain/model/dispatch';
import { useJobs } from '@/hooks/driver/useJobs';
import { useIsOnline } from '@/hooks/useConnectivity';
import { useOperationMutation } from '@/hooks/useOperation';

import { useOutboxHeader } from '../outbox/useOutboxHeader';
import { useDriverNavigation } from '../routes';
import { LocationSharing } from './LocationSharing';
import { ReloadSheet } from './ReloadSheet';

export function ActiveShift({ shift }: { shift: Shift }): ReactElement {
  const navigation = useDriverNavigation();
  const header = useOutboxHeader();
  const isOnline = useIsOnline();
  const jobs = useJobs().data ?? [];
  const [openSheet, setOpenSheet] = useState<'reload' | 'end' | null>(null);
  const endShift = useOperationMutation('endShift', {
    onSuccess: () => {
      showToast('Your shift has ended.');
      navigation.popTo('Tabs');
    },
  });
  const openJobCount = jobs.filter(isOpenJob).length;
  const openJobWarning =
    openJobCount > 0
      ? ` You still have ${formatCount(openJobCount, 'job')} to do or hand back to dispatch.`
      : '';

  return (
    <Screen
      {...header}
      title="Your shift"
      footer={
        <>
          <Button
            label="I’ve reloaded"
            detail={isOnline ? undefined : 'Needs signal. Your jobs work without it.'}
            icon="water"
            size="large"
            isDisabled={!isOnline}
            onPress={() => setOpenSheet('reload')}
          />
          <Button
            label="End shift"
            variant="dangerGhost"
            isDisabled={!isOnline}
            onPress={() => setOpenSheet('end')}
          />
        </>
      }
    >
      <ListGroup>
        <ListRow {...describeShift(shift)} icon="time-outline" />
      </ListGroup>
      <Text variant="small" color="muted">
        Pencilled-in jobs join your list shortly before their window. Open Brimful between stops: new jobs
        only go to phones we’ve heard from lately.
      </Text>
      <Card>
        <GradeTotals title="On board" litres={calculateLitresOnBoard(shift, jobs)} />
      </Card>
      <LocationSharing />
      {openSheet === 'reload' && <ReloadSheet shift={shift} onClose={() => setOpenSheet(null)} />}
      <ConfirmSheet
        isOpen={openSheet === 'end'}
        title="End your shift?"
        message={`You won’t be given any more jobs.${openJobWarning}`}
        confirmLabel="End my shift"
        isDestructive
        isLoading={endShift.isPending}
        error={endShift.error}
        onConfirm={() => endShift.mutate({})}
        onClose={() => setOpenSheet(null)}
      />
    </Screen>
  );
}
