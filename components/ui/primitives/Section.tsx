import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { spacing } from '@/constants/layout';
import { createStyles } from '@/constants/theme';

import { Button, type Action } from './Button';
import { Row, Stack } from './Stack';
import { Text } from './Text';

interface SectionProps {
  title: string;
  action?: Action;
  children?: ReactNode;
}

export function Section({ title, action, children }: SectionProps): ReactElement {
  const styles = useStyles();
  return (
    <Stack style={styles.section}>
      <Row justify="space-between">
        <Text role="heading" variant="label" color="muted">
          {title}
        </Text>
        {action && (
          <View style={styles.action}>
            <Button {...action} variant="ghost" size="small" />
          </View>
        )}
      </Row>
      {children}
    </Stack>
  );
}

const useStyles = createStyles(() => ({
  section: { marginTop: spacing.xs },
  // Negative margins keep the full touch target without making the heading taller.
  action: { marginVertical: -spacing.md, marginRight: -spacing.md },
}));
