import type { ReactElement } from 'react';

import { radii, spacing } from '@/constants/layout';
import { createStyles, useTheme } from '@/constants/theme';
import { FUEL_GRADE_LABELS, type FuelGrade } from '@/domain/model/fuel';

import { Icon, Row, Text } from '../primitives';

interface GradeTagProps {
  grade: FuelGrade;
  size?: 'small' | 'large';
}

export function GradeTag({ grade, size = 'small' }: GradeTagProps): ReactElement {
  const styles = useStyles();
  const { text, fill } = useTheme().grades[grade];
  const isLarge = size === 'large';
  return (
    <Row style={styles.container}>
      <Row gap="sm" justify="center" style={[styles[size], { backgroundColor: fill }]}>
        {isLarge && <Icon name="water" size={24} tintColor={text} />}
        <Text variant={isLarge ? 'title' : 'captionStrong'} style={{ color: text }}>
          {FUEL_GRADE_LABELS[grade]}
        </Text>
      </Row>
    </Row>
  );
}

const useStyles = createStyles(() => ({
  container: { maxWidth: '100%' },
  small: { flexShrink: 1, paddingHorizontal: spacing.sm, paddingVertical: 3, borderRadius: radii.tag },
  large: { flex: 1, padding: spacing.md, borderRadius: radii.button },
}));
