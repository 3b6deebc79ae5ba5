import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import type { Tone } from '@/constants/theme';

import { Card } from './Card';
import { Text } from './Text';

const MIN_TILE_WIDTH = 152;

interface StatTileProps {
  label: string;
  value: string;
  detail?: string;
  tone?: Tone;
}

/** Place tiles in a `<Row wrap align="stretch">`: they share its width and wrap on narrow screens. */
export function StatTile({ label, value, detail, tone }: StatTileProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <Card
      tone={tone}
      gap="xs"
      accessibilityLabel={label}
      style={{ flexGrow: 1, flexShrink: 1, flexBasis: MIN_TILE_WIDTH * fontScale }}
    >
      <Text variant="small" color={tone ?? 'muted'}>
        {label}
      </Text>
      <Text variant="title" color={tone} numberOfLines={1} adjustsFontSizeToFit>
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
