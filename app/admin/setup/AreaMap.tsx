import type { MultiPolygon } from 'geojson';
import type { ReactElement } from 'react';

import { useIsWideLayout } from '@/components/ui/primitives';
import { spacing } from '@/constants/layout';
import { createStyles } from '@/constants/theme';
import { listOuterRings } from '@/domain/geo';
import { useServices } from '@/hooks/useServices';
import type { MapViewProps } from '@/lib/services/map';

interface AreaMapProps extends Omit<MapViewProps, 'outlines' | 'style'> {
  boundaries: MultiPolygon[];
  /** Fills the secondary pane of a `TwoPane`, instead of having a fixed height. */
  isPane?: boolean;
}

export function AreaMap({ boundaries, isPane, ...mapProps }: AreaMapProps): ReactElement {
  const { MapView } = useServices();
  const styles = useStyles();
  const inlineStyle = useIsWideLayout() ? styles.tall : styles.short;
  const outlines = boundaries.flatMap(listOuterRings).map((points, index) => ({ id: String(index), points }));
  return <MapView {...mapProps} outlines={outlines} style={isPane ? styles.pane : inlineStyle} />;
}

const useStyles = createStyles(() => ({
  short: { height: 220 },
  tall: { height: 320 },
  pane: { flex: 1, margin: spacing.xxl },
}));
