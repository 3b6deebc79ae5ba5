import type { ReactElement, ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/constants/layout';
import { createStyles } from '@/constants/theme';

import { Wordmark } from '../brand/Wordmark';
import { Row, Stack, useIsWideLayout } from '../primitives';

/** In the wide layout, shows `tabs` in a rail beside `children`. */
export function SideRailLayout({ tabs, children }: { tabs: ReactNode; children: ReactNode }): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isWideLayout = useIsWideLayout();
  return (
    <Row gap="none" align="stretch" fill>
      {isWideLayout && (
        <Stack gap="xl" style={[styles.rail, { paddingTop: insets.top + spacing.lg }]}>
          <Wordmark size={28} />
          <Stack role="tablist" gap="xs">
            {tabs}
          </Stack>
        </Stack>
      )}
      <Stack gap="none" fill>
        {children}
      </Stack>
    </Row>
  );
}

const useStyles = createStyles((theme) => ({
  rail: {
    width: 200,
    paddingHorizontal: spacing.lg,
    borderRightWidth: 1,
    borderRightColor: theme.colors.border,
    backgroundColor: theme.colors.card,
  },
}));
