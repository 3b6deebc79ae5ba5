import 'leaflet/dist/leaflet.css';
import './leafletTheme.css';

import * as L from 'leaflet';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { useTheme } from '@/constants/theme';
import { getMapBounds, type MapViewProps } from '@/lib/services/map';
import { useMapStyles } from '@/lib/services/mapStyles';

import { createContentLayer, GridBackgroundLayer } from './leafletLayers';

function createMap(container: HTMLElement): L.Map {
  // A zoom animation that is still running when the map unmounts throws.
  const map = L.map(container, {
    attributionControl: false,
    zoomAnimation: false,
    zoomSnap: 0.25,
    maxZoom: 18,
  });
  L.control.scale({ imperial: false }).addTo(map);
  return map.fitWorld();
}

export function BrowserMapView(props: MapViewProps): ReactElement {
  const theme = useTheme();
  const mapStyles = useMapStyles();
  const containerRef = useRef<HTMLDivElement>(null);
  const mapRef = useRef<L.Map>(null);
  const [area, setArea] = useState(0);
  const { south, west, north, east } = getMapBounds(props);

  useEffect(() => {
    if (!containerRef.current) return;
    const map = createMap(containerRef.current);
    mapRef.current = map;
    return () => void map.remove();
  }, []);

  useEffect(() => {
    if (area === 0) return;
    mapRef.current
      ?.invalidateSize()
      .fitBounds(L.latLngBounds([south, west], [north, east]), { animate: false });
  }, [area, south, west, north, east]);

  useEffect(() => {
    const background = new GridBackgroundLayer(theme.colors.border);
    mapRef.current?.addLayer(background);
    return () => void background.remove();
  }, [theme]);

  useEffect(() => {
    const map = mapRef.current;
    const content = createContentLayer(props, theme);
    const handleClick = ({ latlng }: L.LeafletMouseEvent): void => {
      const { lat, lng } = latlng.wrap();
      props.onMapPress?.({ lat, lng });
    };
    map?.addLayer(content).on('click', handleClick);
    return () => void map?.removeLayer(content).off('click', handleClick);
  }, [props, theme]);

  const cssVariables = {
    '--map-border': theme.colors.border,
    '--map-surface': theme.colors.card,
    '--map-text': theme.colors.text,
  };
  return (
    <View
      onLayout={({ nativeEvent: { layout } }) => setArea(layout.width * layout.height)}
      style={[mapStyles.frame, props.style]}
    >
      <div
        ref={containerRef}
        role="group"
        aria-label={props.accessibilityLabel}
        style={{ position: 'absolute', inset: 0, background: theme.colors.mutedFill, ...cssVariables }}
      />
    </View>
  );
}
