import type { ReactElement } from 'react';

import { createStyles, type Tone } from '@/constants/theme';

import { Card } from './Card';
import { Text } from './Text';

interface StatTileProps {
  label: string;
  value: string;
  detail?: string;
  tone?: Tone;
}

/** Place tiles in a `<Row wrap align="stretch">`: they share its width and wrap on narrow screens. */
export function StatTile({ label, value, detail, tone }: StatTileProps): ReactElement {
  const styles = useStyles();
  return (
    <Card tone={tone} gap="xs" accessibilityLabel={label} style={styles.tile}>
      <Text variant="small" color={tone ?? 'muted'}>
        {label}
      </Text>
      <Text variant="title" color={tone}>
        {value}
      </Text>
      {detail ? (
        <Text variant="caption" color={tone ?? 'muted'}>
          {detail}
        </Text>
      ) : null}
    </Card>
  );
}

const useStyles = createStyles(() => ({ tile: { flexGrow: 1, flexBasis: 136 } }));
