import type { ReactElement, ReactNode } from 'react';

import { Screen, Stack, Text } from '@/components/ui/primitives';
import { sizes } from '@/constants/layout';

interface DetailScreenProps {
  title: string;
  /** In a secondary pane the header has no back button, because the primary pane has it. */
  isPane?: boolean;
  children: ReactNode;
}

export function DetailScreen({ title, isPane, children }: DetailScreenProps): ReactElement {
  const paneHeader = (
    <Stack justify="center" style={{ minHeight: sizes.touchTarget }}>
      <Text role="heading" variant="heading">
        {title}
      </Text>
    </Stack>
  );
  return (
    <Screen title={title} header={isPane ? paneHeader : undefined} isWide={!isPane}>
      {children}
    </Screen>
  );
}
