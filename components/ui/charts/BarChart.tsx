import clamp from 'lodash/clamp';
import { useRef, useState, type ReactElement } from 'react';
import { View, type GestureResponderEvent } from 'react-native';

import { radii, spacing } from '@/constants/layout';
import { createStyles } from '@/constants/theme';

import { Row, Stack, Text } from '../primitives';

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

const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/**
 * Shows the value of one bar above the plot: the touched one, or else the last that is not zero. Bars are
 * narrower than a finger, so the whole plot is one control that works like a slider.
 */
export function BarChart({ label, bars }: BarChartProps): ReactElement {
  const styles = useStyles();
  const [selectedLabel, setSelectedLabel] = useState<string>();
  const plotWidthRef = useRef(1);
  const selectedBar =
    bars.find((bar) => bar.label === selectedLabel) ?? bars.findLast((bar) => bar.value > 0) ?? bars.at(-1);
  const selectedIndex = bars.findIndex((bar) => bar === selectedBar);
  const maxValue = Math.max(1, ...bars.map((bar) => bar.value));
  const hasBarLabels = bars.length <= MAX_LABELLED_BARS;

  function selectBar(index: number): void {
    setSelectedLabel(bars[clamp(index, 0, bars.length - 1)]?.label);
  }

  function selectTouchedBar({ nativeEvent }: GestureResponderEvent): void {
    selectBar(Math.floor((nativeEvent.locationX / plotWidthRef.current) * bars.length));
  }

  return (
    <Stack gap="sm">
      <Row aria-hidden justify="space-between" wrap>
        <Text variant="small" color="muted">
          {selectedBar?.label}
        </Text>
        <Text variant="heading">{selectedBar?.valueLabel}</Text>
      </Row>
      <Row
        accessible
        role="slider"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={bars.length - 1}
        aria-valuenow={selectedIndex}
        aria-valuetext={`${selectedBar?.label}: ${selectedBar?.valueLabel}`}
        accessibilityActions={ADJUST_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          selectBar(selectedIndex + (nativeEvent.actionName === 'increment' ? 1 : -1))
        }
        onLayout={({ nativeEvent }) => {
          plotWidthRef.current = nativeEvent.layout.width;
        }}
        onStartShouldSetResponder={() => true}
        onResponderGrant={selectTouchedBar}
        onResponderMove={selectTouchedBar}
        gap="none"
        align="flex-start"
        style={styles.columns}
      >
        {bars.map((bar) => (
          <View key={bar.label} style={styles.column}>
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
          </View>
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
  // Makes `locationX` relative to the plot instead of to the touched bar.
  columns: { pointerEvents: 'box-only' },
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
