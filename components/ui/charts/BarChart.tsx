import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { radii, spacing } from '@/constants/layout';
import { createStyles } from '@/constants/theme';

import { Row, Stack, Text, Touchable } from '../primitives';

export interface Bar {
  label: string;
  /** A shorter form of `label` for the axis. */
  axisLabel?: string;
  value: number;
  valueLabel: string;
}

interface BarChartProps {
  label: string;
  bars: readonly Bar[];
}

const PLOT_HEIGHT = 128;
const MIN_BAR_HEIGHT = 3;
/** With more bars than this, the axis labels only the first and the last. */
const MAX_LABELLED_BARS = 12;

/** Shows the value of one bar above the plot: the tapped one, or else the last that is not zero. */
export function BarChart({ label, bars }: BarChartProps): ReactElement {
  const styles = useStyles();
  const [selectedLabel, setSelectedLabel] = useState<string>();
  const selectedBar =
    bars.find((bar) => bar.label === selectedLabel) ?? bars.findLast((bar) => bar.value > 0) ?? bars.at(-1);
  const maxValue = Math.max(1, ...bars.map((bar) => bar.value));
  const hasBarLabels = bars.length <= MAX_LABELLED_BARS;

  return (
    <Stack role="group" aria-label={label} gap="sm">
      <Row aria-hidden justify="space-between" wrap>
        <Text variant="small" color="muted">
          {selectedBar?.label}
        </Text>
        <Text variant="heading">{selectedBar?.valueLabel}</Text>
      </Row>
      <Row gap="none" align="flex-start">
        {bars.map((bar) => (
          <Touchable
            key={bar.label}
            aria-label={`${bar.label}: ${bar.valueLabel}`}
            onPress={() => setSelectedLabel(bar.label)}
            style={styles.column}
          >
            <View style={styles.plot}>
              <View
                style={[
                  styles.bar,
                  bar === selectedBar && styles.selectedBar,
                  { height: Math.max(MIN_BAR_HEIGHT, (bar.value / maxValue) * PLOT_HEIGHT) },
                ]}
              />
            </View>
            {hasBarLabels && (
              <Text variant="caption" color="muted" align="center" allowFontScaling={false}>
                {bar.axisLabel ?? bar.label}
              </Text>
            )}
          </Touchable>
        ))}
      </Row>
      {!hasBarLabels && (
        <Row aria-hidden justify="space-between">
          <Text variant="caption" color="muted">
            {bars.at(0)?.label}
          </Text>
          <Text variant="caption" color="muted">
            {bars.at(-1)?.label}
          </Text>
        </Row>
      )}
    </Stack>
  );
}

const useStyles = createStyles((theme) => ({
  column: { flex: 1, gap: spacing.xs },
  plot: { height: PLOT_HEIGHT, alignItems: 'center', justifyContent: 'flex-end' },
  bar: {
    width: '70%',
    maxWidth: 40,
    opacity: 0.45,
    borderTopLeftRadius: radii.tag,
    borderTopRightRadius: radii.tag,
    backgroundColor: theme.colors.primary,
  },
  selectedBar: { opacity: 1 },
}));
