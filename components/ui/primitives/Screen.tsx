import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { ScreenFrame, useScreenBodyStyle, type ScreenFrameProps } from './ScreenFrame';
import { Stack } from './Stack';

interface ScreenProps extends ScreenFrameProps {
  /** Pass `false` when the body does its own scrolling. */
  isScrollable?: boolean;
  children?: ReactNode;
}

export function Screen({ isScrollable = true, children, ...frameProps }: ScreenProps): ReactElement {
  const bodyStyle = useScreenBodyStyle(frameProps);
  return (
    <ScreenFrame {...frameProps}>
      {isScrollable ? (
        <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerStyle={{ flexGrow: 1 }}>
          <Stack gap="lg" style={bodyStyle}>
            {children}
          </Stack>
        </ScrollView>
      ) : (
        <Stack gap="lg" fill style={bodyStyle}>
          {children}
        </Stack>
      )}
    </ScreenFrame>
  );
}
