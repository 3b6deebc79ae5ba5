import type { ReactElement } from 'react';

import { spacing } from '@/constants/layout';
import { createStyles, type Tone } from '@/constants/theme';

import { Button, type Action } from './Button';
import { IconTile, type IconName } from './Icon';
import { Stack } from './Stack';
import { Text } from './Text';

export interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message?: string;
  action?: Action;
}

export function EmptyState({ icon, tone, title, message, action }: EmptyStateProps): ReactElement {
  const styles = useStyles();
  return (
    <Stack gap="lg" align="center" style={styles.container}>
      <IconTile icon={icon} tone={tone} size={72} />
      <Stack gap="xs" style={styles.text}>
        <Text role="heading" variant="heading" align="center">
          {title}
        </Text>
        {message ? (
          <Text color="muted" align="center">
            {message}
          </Text>
        ) : null}
      </Stack>
      {action && (
        <Stack style={styles.action}>
          <Button {...action} />
        </Stack>
      )}
    </Stack>
  );
}

const useStyles = createStyles(() => ({
  container: { paddingVertical: spacing.xxl, paddingHorizontal: spacing.lg },
  action: { minWidth: 180, maxWidth: '100%' },
  text: { width: '100%', maxWidth: 360 },
}));
