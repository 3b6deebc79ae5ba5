import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '@/constants/layout';
import { createStyles } from '@/constants/theme';

import { Banner } from './Banner';
import { PinnedArea } from './largeText';
import { OfflineContext } from './OfflineContext';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

export interface ScreenFrameProps extends ScreenHeaderProps {
  /** Replaces the standard header. */
  header?: ReactNode;
  /** Pinned under the header. */
  banner?: ReactNode;
  /** Pinned above the keyboard, the tab bar and the home indicator. */
  footer?: ReactNode;
  isWide?: boolean;
}

function getColumnStyle(isWide: boolean | undefined): ViewStyle {
  return {
    width: '100%',
    maxWidth: isWide ? sizes.wideContentMaxWidth : sizes.contentMaxWidth,
    alignSelf: 'center',
    paddingHorizontal: spacing.lg,
  };
}

/** The height covered by the floating tab bar or, without one, by the home indicator. */
function useBottomInset(): number {
  const tabBarHeight = useContext(BottomTabBarHeightContext) ?? 0;
  return Math.max(tabBarHeight, useSafeAreaInsets().bottom);
}

export function useScreenBodyStyle({ footer, isWide }: ScreenFrameProps): ViewStyle {
  const bottomInset = useBottomInset();
  return {
    ...getColumnStyle(isWide),
    flexGrow: 1,
    paddingTop: spacing.xs,
    paddingBottom: spacing.lg + (footer ? 0 : bottomInset),
  };
}

export function ScreenFrame({
  header,
  banner,
  footer,
  isWide,
  children,
  ...headerProps
}: ScreenFrameProps & { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const isOffline = useContext(OfflineContext);
  const columnStyle = getColumnStyle(isWide);

  // Edge-to-edge Android does not resize the window for the keyboard, so both platforms use padding.
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={[styles.page, { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }]}
    >
      <PinnedArea maxHeight="35%">
        <View style={[columnStyle, styles.header]}>
          {header ?? <ScreenHeader {...headerProps} />}
          {isOffline && <Banner tone="warning" icon="cloud-offline-outline" title="Offline" />}
          {banner}
        </View>
      </PinnedArea>
      {children}
      {footer ? (
        <PinnedArea maxHeight="40%">
          <View style={[columnStyle, styles.footer, { paddingBottom: bottomInset + spacing.md }]}>
            {footer}
          </View>
        </PinnedArea>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyles((theme) => ({
  page: { flex: 1, backgroundColor: theme.colors.page },
  header: { minHeight: sizes.header, justifyContent: 'center', gap: spacing.md, paddingVertical: spacing.md },
  footer: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: theme.colors.border,
  },
}));
