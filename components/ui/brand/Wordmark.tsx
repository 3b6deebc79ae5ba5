import type { ReactElement } from 'react';

import { Row, Text } from '../primitives';
import { Logo } from './Logo';

export function Wordmark({ size = 40 }: { size?: number }): ReactElement {
  return (
    <Row accessible role="img" aria-label="Brimful" gap="xs">
      <Logo size={size} />
      <Text
        variant="display"
        color="primary"
        allowFontScaling={false}
        style={{ fontSize: size * 0.8, lineHeight: size * 1.1 }}
      >
        Brimful
      </Text>
    </Row>
  );
}
