import type { ReactElement } from 'react';

import { radii, spacing } from '@/constants/layout';
import { createStyles } from '@/constants/theme';

import { Icon, Row, Stack, Text } from '../primitives';

const BENEFITS = [
  'Premium fuel, delivered where you park',
  'Never above the local average price',
  'No keys, no queue, no detour',
];

export function WelcomeHero(): ReactElement {
  const styles = useStyles();
  return (
    <Stack gap="lg" style={styles.hero}>
      <Text role="heading" variant="display" color="onPrimary" maxFontSizeMultiplier={1.3}>
        Come back to a full&nbsp;tank.
      </Text>
      <Stack gap="xs">
        {BENEFITS.map((benefit) => (
          <Row key={benefit} gap="sm">
            <Icon name="checkmark-circle" size={18} color="onPrimary" />
            <Text variant="small" color="onPrimary">
              {benefit}
            </Text>
          </Row>
        ))}
      </Stack>
    </Stack>
  );
}

const useStyles = createStyles((theme) => ({
  hero: { padding: spacing.xl, borderRadius: radii.hero, backgroundColor: theme.colors.primary },
}));
