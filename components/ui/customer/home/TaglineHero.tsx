import type { ReactElement } from 'react';

import { Logo } from '@/components/ui/brand/Logo';
import { Row, Stack, Text } from '@/components/ui/primitives';
import { radii, spacing } from '@/constants/layout';
import { createStyles } from '@/constants/theme';

/** Takes the hero's position on Home while there is no open order. */
export function TaglineHero(): ReactElement {
  const styles = useStyles();
  return (
    <Row style={styles.hero}>
      <Stack gap="sm" fill>
        <Text variant="title">{'Come back to\na full tank.'}</Text>
        <Text variant="small" color="muted">
          Premium fuel while you’re parked, never above the local average price.
        </Text>
      </Stack>
      <Logo size={76} />
    </Row>
  );
}

const useStyles = createStyles((theme) => ({
  hero: {
    paddingHorizontal: 20,
    paddingVertical: spacing.xl,
    borderRadius: radii.hero,
    backgroundColor: theme.tones.primary.fill,
  },
}));
