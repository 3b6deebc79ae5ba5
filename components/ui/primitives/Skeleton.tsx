import type { ReactElement } from 'react';
import type { DimensionValue } from 'react-native';
import Animated, { useReducedMotion, type CSSAnimationProperties } from 'react-native-reanimated';

import { radii } from '@/constants/layout';
import { useTheme } from '@/constants/theme';

import { Card } from './Card';
import { Row, Stack } from './Stack';

const PULSE_ANIMATION: CSSAnimationProperties = {
  animationName: { from: { opacity: 0.8 }, to: { opacity: 0.35 } },
  animationDuration: '800ms',
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
};

interface SkeletonProps {
  width?: DimensionValue;
  height?: number;
  radius?: number;
}

export function Skeleton({
  width = '100%',
  height = 16,
  radius = radii.button,
}: SkeletonProps): ReactElement {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View
      style={[
        { width, height, borderRadius: radius, backgroundColor: colors.border },
        !isMotionReduced && PULSE_ANIMATION,
      ]}
    />
  );
}

export function SkeletonList({ rowCount = 3 }: { rowCount?: number }): ReactElement {
  return (
    <Stack>
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index}>
          <Row>
            <Skeleton width={40} height={40} />
            <Stack gap="sm" fill>
              <Skeleton width="55%" />
              <Skeleton width="80%" height={12} />
            </Stack>
          </Row>
        </Card>
      ))}
    </Stack>
  );
}
