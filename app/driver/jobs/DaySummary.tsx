import type { ReactElement } from 'react';

import { GradeTotals } from '@/components/ui/driver';
import { ListGroup, ListRow, ProgressBar, Row, Stack, Text } from '@/components/ui/primitives';
import { spacing } from '@/constants/layout';
import { createStyles } from '@/constants/theme';
import type { DriverJob } from '@/domain/jobs/driverJob';
import { describeShift } from '@/domain/jobs/jobText';
import { calculateDayProgress, calculateLitresOnBoard } from '@/domain/jobs/totals';
import { useShift } from '@/hooks/driver/useShift';

import { useDriverNavigation } from '../routes';

const OFF_SHIFT_TEXT = { title: 'Start your shift', subtitle: 'Say what’s on the truck to get jobs' };

export function DaySummary({ jobs, now }: { jobs: DriverJob[]; now: number }): ReactElement {
  const styles = useStyles();
  const navigation = useDriverNavigation();
  const shift = useShift().data;
  const { doneCount, jobCount, litresToLoad } = calculateDayProgress(jobs, now);
  const remainingCount = jobCount - doneCount;

  return (
    <ListGroup>
      {jobCount > 0 && (
        <Stack style={styles.progress}>
          <Row justify="space-between" align="baseline" wrap>
            <Text variant="title">{`${doneCount} of ${jobCount} done`}</Text>
            {remainingCount > 0 && <Text color="muted">{`${remainingCount} to go`}</Text>}
          </Row>
          <ProgressBar label="Today’s jobs" fraction={doneCount / jobCount} />
          {remainingCount > 0 && (
            <GradeTotals
              title={shift ? 'Litres still needed' : 'Litres to load'}
              litres={litresToLoad}
              litresOnBoard={shift && calculateLitresOnBoard(shift, jobs)}
            />
          )}
        </Stack>
      )}
      <ListRow
        {...(shift ? describeShift(shift) : OFF_SHIFT_TEXT)}
        icon={shift ? 'time-outline' : 'play'}
        onPress={() => navigation.navigate('Shift')}
      />
    </ListGroup>
  );
}

const useStyles = createStyles(() => ({ progress: { paddingVertical: spacing.md } }));
