import type { ReactElement } from 'react';

import { radii, spacing } from '@/constants/layout';
import { createStyles, useTheme, type Tone } from '@/constants/theme';

import { Button, type Action } from './Button';
import { Icon, type IconName } from './Icon';
import { Row, Stack } from './Stack';
import { Text } from './Text';
import { useVoiceOverAnnouncement } from './useVoiceOverAnnouncement';

interface BannerProps {
  tone?: Tone;
  icon?: IconName;
  title?: string;
  message?: string;
  action?: Action;
}

const TONE_ICONS: Record<Tone, IconName> = {
  neutral: 'information-circle-outline',
  primary: 'information-circle-outline',
  info: 'information-circle-outline',
  credit: 'ticket-outline',
  success: 'checkmark-circle-outline',
  warning: 'warning-outline',
  error: 'alert-circle-outline',
};

export function Banner({ tone = 'info', icon, title, message, action }: BannerProps): ReactElement {
  const { tones } = useTheme();
  const styles = useStyles();
  useVoiceOverAnnouncement(tone === 'error' ? (title ?? message) : undefined);

  return (
    <Row
      role={tone === 'error' ? 'alert' : 'status'}
      aria-live="polite"
      gap="sm"
      justify="flex-end"
      wrap
      style={[styles.banner, { backgroundColor: tones[tone].fill }]}
    >
      <Row gap="sm" align="flex-start" style={styles.content}>
        <Icon name={icon ?? TONE_ICONS[tone]} color={tone} />
        <Stack gap="none" fill>
          {title ? (
            <Text variant="smallStrong" color={tone}>
              {title}
            </Text>
          ) : null}
          {message ? (
            <Text variant="small" color={tone}>
              {message}
            </Text>
          ) : null}
        </Stack>
      </Row>
      {action && <Button {...action} variant="outline" size="small" />}
    </Row>
  );
}

const useStyles = createStyles(() => ({
  banner: { padding: spacing.md, borderRadius: radii.card },
  content: { flexGrow: 1, flexShrink: 1, flexBasis: 190 },
}));
