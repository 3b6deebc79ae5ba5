import type { ReactElement } from 'react';
import { View } from 'react-native';

import { spacing } from '@/constants/layout';
import { createStyles } from '@/constants/theme';

import { Icon } from './Icon';
import { Row, Stack } from './Stack';
import { Text } from './Text';

export interface TimelineStep {
  title: string;
  detail?: string;
  time?: string;
  state: 'done' | 'current' | 'upcoming' | 'failed';
}

const MARKERS = {
  done: { icon: 'checkmark-circle', color: 'primary', label: 'Done' },
  current: { icon: 'radio-button-on', color: 'primary', label: 'Now' },
  upcoming: { icon: 'ellipse-outline', color: 'muted', label: 'Still to come' },
  failed: { icon: 'close-circle', color: 'error', label: 'Stopped' },
} as const;

export function Timeline({ steps }: { steps: readonly TimelineStep[] }): ReactElement {
  const styles = useStyles();
  return (
    <View role="list" aria-label="Timeline">
      {steps.map(({ title, detail, time, state }, index) => {
        const isLast = index === steps.length - 1;
        const marker = MARKERS[state];
        return (
          <Row key={index} accessible role="listitem" align="stretch">
            <Stack role="img" aria-label={marker.label} gap="none" align="center">
              <Icon name={marker.icon} color={marker.color} size={24} />
              {!isLast && <View style={[styles.connector, state === 'done' && styles.doneConnector]} />}
            </Stack>
            <Stack gap="none" fill style={!isLast && styles.spaced}>
              <Row gap="none" justify="space-between" wrap>
                <Text
                  variant={state === 'upcoming' ? 'body' : 'bodyStrong'}
                  color={state === 'upcoming' ? 'muted' : 'default'}
                >
                  {title}
                </Text>
                {time ? (
                  <Text variant="small" color="muted">
                    {time}
                  </Text>
                ) : null}
              </Row>
              {detail ? (
                <Text variant="small" color="muted">
                  {detail}
                </Text>
              ) : null}
            </Stack>
          </Row>
        );
      })}
    </View>
  );
}

const useStyles = createStyles((theme) => ({
  connector: { flex: 1, width: 2, backgroundColor: theme.colors.border },
  doneConnector: { backgroundColor: theme.colors.primary },
  spaced: { paddingBottom: spacing.lg },
}));
