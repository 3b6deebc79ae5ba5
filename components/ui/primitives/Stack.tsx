import type { ReactElement } from 'react';
import { View, type FlexStyle, type ViewProps } from 'react-native';

import { spacing, type Spacing } from '@/constants/layout';
import { createStyles } from '@/constants/theme';

interface StackProps extends ViewProps {
  gap?: Spacing;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  /** Takes the remaining space of the parent. */
  fill?: boolean;
  wrap?: boolean;
}

export function Stack({ gap = 'md', align, justify, fill, wrap, style, ...props }: StackProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      {...props}
      style={[
        { gap: spacing[gap], alignItems: align, justifyContent: justify },
        fill && styles.fill,
        wrap && styles.wrap,
        style,
      ]}
    />
  );
}

export function Row({ align = 'center', style, ...props }: StackProps): ReactElement {
  const styles = useStyles();
  return <Stack {...props} align={align} style={[styles.row, style]} />;
}

export function Divider(): ReactElement {
  const styles = useStyles();
  return <View style={styles.divider} />;
}

const useStyles = createStyles((theme) => ({
  fill: { flex: 1 },
  wrap: { flexWrap: 'wrap' },
  row: { flexDirection: 'row' },
  divider: { height: 1, backgroundColor: theme.colors.border },
}));
