import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import { useContext, type ReactElement, type ReactNode } from 'react';

import { sizes } from '@/constants/layout';
import { createStyles } from '@/constants/theme';

import { IconButton } from './IconButton';
import { Row, Stack } from './Stack';
import { Text } from './Text';

export interface ScreenHeaderProps {
  title?: string;
  subtitle?: string;
  /** A control at the trailing edge, usually an `IconButton`. */
  action?: ReactNode;
  /** Overrides the default back action, which pops the enclosing stack. */
  onBack?: () => void;
}

/** The header is pinned, so its text scales less than the body in order to leave room for it. */
const MAX_FONT_SCALE = 1.4;

/** Returns `undefined` for a tab and for the first route of a stack, which have no back button. */
function useStackBackAction(): (() => void) | undefined {
  const navigation = useContext(NavigationContext);
  const route = useContext(NavigationRouteContext);
  const state = navigation?.getState();
  const canPop = state?.type === 'stack' && state.routes[0]?.key !== route?.key;
  return canPop ? () => navigation?.goBack() : undefined;
}

export function ScreenHeader({ title, subtitle, action, onBack }: ScreenHeaderProps): ReactElement {
  const styles = useStyles();
  const popStack = useStackBackAction();
  const goBack = onBack ?? popStack;
  const align = goBack ? 'center' : 'left';
  return (
    <Row gap="sm">
      {goBack && <IconButton icon="chevron-back" label="Back" onPress={goBack} />}
      <Stack gap="none" fill>
        {title ? (
          <Text
            role="heading"
            variant={goBack ? 'heading' : 'title'}
            align={align}
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {title}
          </Text>
        ) : null}
        {subtitle ? (
          <Text
            variant="small"
            color="muted"
            align={align}
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {subtitle}
          </Text>
        ) : null}
      </Stack>
      <Row gap="sm" justify="flex-end" style={styles.action}>
        {action}
      </Row>
    </Row>
  );
}

const useStyles = createStyles(() => ({ action: { minWidth: sizes.touchTarget } }));
