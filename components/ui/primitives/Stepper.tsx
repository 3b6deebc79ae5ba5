import type { ReactElement } from 'react';

import { Card } from './Card';
import { IconButton } from './IconButton';
import { Row, Stack } from './Stack';
import { Text } from './Text';

interface StepperProps {
  /** Names the quantity for screen readers, as in "Increase litres". */
  label: string;
  value: number;
  min: number;
  max: number;
  step?: number;
  unit?: string;
  hint?: string;
  onChange: (value: number) => void;
}

export function Stepper({
  label,
  value,
  min,
  max,
  step = 1,
  unit,
  hint,
  onChange,
}: StepperProps): ReactElement {
  return (
    <Card>
      <Row>
        <IconButton
          icon="remove"
          label={`Decrease ${label}`}
          isDisabled={value <= min}
          onPress={() => onChange(Math.max(min, value - step))}
        />
        <Stack gap="none" align="center" fill>
          <Text accessibilityLiveRegion="polite" variant="display">
            {value}
            {unit ? <Text variant="heading" color="muted">{` ${unit}`}</Text> : null}
          </Text>
          {hint ? (
            <Text variant="caption" color="muted" align="center">
              {hint}
            </Text>
          ) : null}
        </Stack>
        <IconButton
          icon="add"
          variant="primary"
          label={`Increase ${label}`}
          isDisabled={value >= max}
          onPress={() => onChange(Math.min(max, value + step))}
        />
      </Row>
    </Card>
  );
}
