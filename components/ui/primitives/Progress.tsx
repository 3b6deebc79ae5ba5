import clamp from 'lodash/clamp';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { durationsMs, radii } from '@/constants/layout';
import { createStyles, useTheme, type Tone } from '@/constants/theme';

import { Row } from './Stack';

interface StepBarsProps {
  /** One-based. */
  step: number;
  stepCount: number;
}

export function StepBars({ step, stepCount }: StepBarsProps): ReactElement {
  const styles = useStyles();
  return (
    <Row accessible role="img" aria-label={`Step ${step} of ${stepCount}`} gap="sm">
      {Array.from({ length: stepCount }, (_, index) => (
        <View
          key={index}
          style={[styles.step, index < step && styles.reachedStep, index === step - 1 && styles.currentStep]}
        />
      ))}
    </Row>
  );
}

const WIDTH_TRANSITION = { transitionProperty: 'width', transitionDuration: durationsMs.slow } as const;

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  fraction: number;
  tone?: Tone;
}

export function ProgressBar({ label, fraction, tone = 'primary' }: ProgressBarProps): ReactElement {
  const { tones } = useTheme();
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  const percent = Math.round(clamp(fraction, 0, 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <Animated.View
        style={[
          styles.indicator,
          { width: `${percent}%`, backgroundColor: tones[tone].text },
          !isMotionReduced && WIDTH_TRANSITION,
        ]}
      />
    </View>
  );
}

const useStyles = createStyles((theme) => ({
  step: { flex: 1, height: 4, borderRadius: radii.pill, backgroundColor: theme.colors.border },
  reachedStep: { backgroundColor: theme.colors.primary },
  currentStep: { flex: 2 },
  track: { height: 8, borderRadius: radii.pill, backgroundColor: theme.colors.border },
  indicator: { height: '100%', borderRadius: radii.pill },
}));
