import sortBy from 'lodash/sortBy';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { radii, spacing } from '@/constants/layout';
import { createStyles } from '@/constants/theme';
import type { StationEvidence } from '@/domain/model/price';

import { Row, Stack, Text, useIsLargeText } from '../primitives';

/** Prices differ by a few percent, so the scale starts at the lowest one, which gets this bar width. */
const MIN_BAR_PERCENT = 30;
/** Equal in every row, so that the segments of the average line join up. */
const PRICE_COLUMN_WIDTH = 42;

interface PriceBarProps {
  name: string;
  detail?: string;
  centsPerLitre: number;
  barPercent: number;
  averagePercent: number;
  isHighlighted?: boolean;
}

function PriceBar({
  name,
  detail,
  centsPerLitre,
  barPercent,
  averagePercent,
  isHighlighted,
}: PriceBarProps): ReactElement {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const isLargeText = useIsLargeText();
  const textProps = isHighlighted
    ? ({ variant: 'smallStrong', color: 'primary' } as const)
    : ({ variant: 'small' } as const);
  return (
    <Row accessible role={isHighlighted ? undefined : 'listitem'} gap="none" wrap style={styles.row}>
      <Stack gap="none" style={[styles.name, isLargeText ? styles.fullWidth : { flex: 3 * fontScale }]}>
        <Text {...textProps}>{name}</Text>
        {detail ? (
          <Text variant="caption" color="muted">
            {detail}
          </Text>
        ) : null}
      </Stack>
      <View style={styles.plot}>
        <View style={[styles.bar, isHighlighted && styles.highlightedBar, { width: `${barPercent}%` }]} />
        <View style={[styles.averageLine, { left: `${averagePercent}%` }]} />
      </View>
      <Text {...textProps} align="right" style={{ minWidth: PRICE_COLUMN_WIDTH * fontScale }}>
        {centsPerLitre.toFixed(1)}
      </Text>
    </Row>
  );
}

interface StationBarsProps {
  stations: StationEvidence[];
  centsPerLitre: number;
  avgCentsPerLitre: number;
}

export function StationBars({ stations, centsPerLitre, avgCentsPerLitre }: StationBarsProps): ReactElement {
  const prices = [centsPerLitre, ...stations.map((station) => station.centsPerLitre)];
  const minPrice = Math.min(...prices);
  const priceRange = Math.max(...prices) - minPrice || 1;
  const toPercent = (price: number): number =>
    MIN_BAR_PERCENT + ((price - minPrice) / priceRange) * (100 - MIN_BAR_PERCENT);
  const averagePercent = toPercent(avgCentsPerLitre);

  return (
    <View>
      <PriceBar
        name="Brimful"
        centsPerLitre={centsPerLitre}
        barPercent={toPercent(centsPerLitre)}
        averagePercent={averagePercent}
        isHighlighted
      />
      <View role="list" aria-label="Nearby stations">
        {sortBy(stations, 'centsPerLitre').map((station) => (
          <PriceBar
            key={station.id}
            name={station.name}
            detail={`${station.distanceKm.toFixed(1)} km away`}
            centsPerLitre={station.centsPerLitre}
            barPercent={toPercent(station.centsPerLitre)}
            averagePercent={averagePercent}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { columnGap: spacing.sm },
  fullWidth: { width: '100%' },
  name: { paddingVertical: spacing.xs },
  plot: { flex: 2, alignSelf: 'stretch', justifyContent: 'center' },
  bar: { height: 10, borderRadius: radii.pill, backgroundColor: colors.inputBorder, opacity: 0.5 },
  highlightedBar: { backgroundColor: colors.primary, opacity: 1 },
  averageLine: { position: 'absolute', top: 0, bottom: 0, width: 1.5, backgroundColor: colors.mutedText },
}));
