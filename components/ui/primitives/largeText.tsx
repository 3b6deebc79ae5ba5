import type { ReactElement, ReactNode } from 'react';
import { ScrollView, useWindowDimensions, type FlexStyle } from 'react-native';

import { Row, Stack } from './Stack';

/** Above this are the system's accessibility text sizes, at which a phone has room for only one column. */
const MAX_STANDARD_FONT_SCALE = 1.4;

export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale > MAX_STANDARD_FONT_SCALE;
}

/** Wraps an icon or avatar beside text. It is omitted when large text needs the width. */
export function Decoration({ children }: { children: ReactNode }): ReactNode {
  return useIsLargeText() ? null : children;
}

/** Wraps a header or footer. With large text it scrolls within `maxHeight`, which leaves room for the body. */
export function PinnedArea({
  maxHeight,
  children,
}: {
  maxHeight: `${number}%`;
  children: ReactNode;
}): ReactNode {
  if (!useIsLargeText()) return children;
  return (
    <ScrollView
      tabIndex={0}
      alwaysBounceVertical={false}
      persistentScrollbar
      keyboardShouldPersistTaps="handled"
      style={{ flexGrow: 0, flexShrink: 0, maxHeight }}
    >
      {children}
    </ScrollView>
  );
}

interface SplitRowProps {
  children: ReactNode;
  trailing: ReactNode;
  align?: FlexStyle['alignItems'];
  maxTrailingWidth?: `${number}%`;
}

/** Puts `trailing` beside `children`, or below them when the text is large. */
export function SplitRow({
  children,
  trailing,
  align,
  maxTrailingWidth = '45%',
}: SplitRowProps): ReactElement {
  const isLargeText = useIsLargeText();
  if (isLargeText || !trailing) {
    return (
      <Stack gap="xs" align="flex-start">
        <Stack gap="none" style={{ alignSelf: 'stretch' }}>
          {children}
        </Stack>
        {trailing}
      </Stack>
    );
  }
  return (
    <Row align={align}>
      <Stack gap="none" fill>
        {children}
      </Stack>
      <Stack gap="xs" align="flex-end" style={{ maxWidth: maxTrailingWidth }}>
        {trailing}
      </Stack>
    </Row>
  );
}
