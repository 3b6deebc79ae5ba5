import { Children, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { Row, Stack } from '@/components/ui/primitives';

const MIN_COLUMN_WIDTH = 300;

/** Lays its children side by side as far as they fit, and in one column on a phone. */
export function Columns({ children }: { children: ReactNode }): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <Row gap="lg" align="flex-start" wrap>
      {Children.map(
        children,
        (child) =>
          child && (
            <Stack gap="lg" style={{ flexGrow: 1, flexShrink: 1, flexBasis: MIN_COLUMN_WIDTH * fontScale }}>
              {child}
            </Stack>
          ),
      )}
    </Row>
  );
}
