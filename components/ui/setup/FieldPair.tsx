import { Children, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Row } from '@/components/ui/primitives';

const MIN_FIELD_WIDTH = 130;

/** Two short fields side by side, or stacked when the text is large. */
export function FieldPair({ children }: { children: ReactNode }): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <Row align="flex-start" wrap>
      {Children.map(children, (child) => (
        <View style={{ flexGrow: 1, flexShrink: 1, flexBasis: MIN_FIELD_WIDTH * fontScale }}>{child}</View>
      ))}
    </Row>
  );
}
