import type { ReactElement } from 'react';

import { IconTile, Stack, Text } from '@/components/ui/primitives';

export function EmptyPane(): ReactElement {
  return (
    <Stack fill align="center" justify="center">
      <IconTile icon="document-text-outline" tone="neutral" size={56} />
      <Text color="muted">What you choose on the left opens here.</Text>
    </Stack>
  );
}
