import type { ReactElement } from 'react';

import { radii, spacing } from '@/constants/layout';
import { createStyles } from '@/constants/theme';

import { Logo } from '../brand/Logo';
import { Row, Stack, Text } from '../primitives';

export function WelcomeHero(): ReactElement {
  const styles = useStyles();
  return (
    <Stack gap="sm" style={styles.hero}>
      <Row justify="space-between">
        <Text role="heading" variant="display" color="onPrimary" maxFontSizeMultiplier={1.3}>
          Come back to a full tank.
        </Text>
        <Logo size={64} color="onPrimary" />
      </Row>
      <Text variant="small" color="onPrimary">
        Premium fuel, delivered where you park. Never above the local average price.
      </Text>
    </Stack>
  );
}

const useStyles = createStyles((theme) => ({
  hero: { padding: spacing.xl, borderRadius: radii.hero, backgroundColor: theme.colors.primary },
}));
