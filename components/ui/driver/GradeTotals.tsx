import type { ReactElement } from 'react';

import { createStyles } from '@/constants/theme';
import { formatLitres } from '@/domain/format';
import { FUEL_GRADES, type ByGrade } from '@/domain/model/fuel';

import { GradeTag } from '../orders';
import { Row, Stack, Text } from '../primitives';

interface GradeTotalsProps {
  title: string;
  litres: ByGrade<number>;
  /** Shown under each total, as an error where it is less than the total. */
  litresOnBoard?: ByGrade<number> | null;
}

export function GradeTotals({ title, litres, litresOnBoard }: GradeTotalsProps): ReactElement {
  const styles = useStyles();
  return (
    <Stack role="group" aria-label={title} gap="sm">
      <Text variant="label" color="muted">
        {title}
      </Text>
      <Row gap="sm" align="flex-start" wrap>
        {FUEL_GRADES.map((grade) => (
          <Stack key={grade} accessible gap="xs" style={styles.column}>
            <GradeTag grade={grade} />
            <Text variant="heading">{formatLitres(litres[grade])}</Text>
            {litresOnBoard && <StockLevel onBoard={litresOnBoard[grade]} required={litres[grade]} />}
          </Stack>
        ))}
      </Row>
    </Stack>
  );
}

function StockLevel({ onBoard, required }: { onBoard: number; required: number }): ReactElement {
  const label = `${formatLitres(Math.floor(onBoard))} on board`;
  return onBoard < required ? (
    <Text variant="captionStrong" color="error">{`Only ${label}`}</Text>
  ) : (
    <Text variant="caption" color="muted">
      {label}
    </Text>
  );
}

const useStyles = createStyles(() => ({ column: { flexGrow: 1, maxWidth: '100%' } }));
