import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { sizes } from '@/constants/layout';
import { createStyles } from '@/constants/theme';

export function useIsWideLayout(): boolean {
  return useWindowDimensions().width >= sizes.wideLayoutMinWidth;
}

interface TwoPaneProps {
  primary: ReactNode;
  /** Rendered only in the wide layout. On a phone, navigate to this content instead. */
  secondary: ReactNode;
}

/** Each pane usually holds a `Screen` or `ListScreen`, and scrolls independently. */
export function TwoPane({ primary, secondary }: TwoPaneProps): ReactElement {
  const styles = useStyles();
  const isWideLayout = useIsWideLayout();
  return (
    <View style={styles.container}>
      <View style={styles.primary}>{primary}</View>
      {isWideLayout && <View style={styles.secondary}>{secondary}</View>}
    </View>
  );
}

const useStyles = createStyles((theme) => ({
  container: { flex: 1, flexDirection: 'row', backgroundColor: theme.colors.page },
  primary: { flex: 1 },
  secondary: { flex: 1, borderLeftWidth: 1, borderLeftColor: theme.colors.border },
}));
