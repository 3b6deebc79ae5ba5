import { Children, type ReactElement, type ReactNode } from 'react';

import { Row, Stack } from '@/components/ui/primitives';
import { createStyles } from '@/constants/theme';

/** Lays its children side by side as far as they fit, and in one column on a phone. */
export function Columns({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <Row gap="lg" align="flex-start" wrap>
      {Children.map(
        children,
        (child) =>
          child && (
            <Stack gap="lg" style={styles.column}>
              {child}
            </Stack>
          ),
      )}
    </Row>
  );
}

const useStyles = createStyles(() => ({ column: { flexGrow: 1, flexShrink: 1, flexBasis: 300 } }));
