import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import MapView, {
  Marker,
  Polygon,
  Polyline,
  PROVIDER_GOOGLE,
  type LatLng,
  type Region,
} from 'react-native-maps';

import { textVariants } from '@/constants/fonts';
import { durationsMs, radii, sizes } from '@/constants/layout';
import { createStyles, useTheme } from '@/constants/theme';
import type { Coordinates } from '@/domain/model/carPark';
import { getMapBounds, type MapBounds, type MapMarker, type MapViewProps } from '@/lib/services/map';
import { getToneColor, MARKER_SIZES, useMapStyles } from '@/lib/services/mapStyles';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

function toLatLng({ lat, lng }: Coordinates): LatLng {
  return { latitude: lat, longitude: lng };
}

function toRegion({ south, west, north, east }: MapBounds): Region {
  return {
    latitude: (south + north) / 2,
    longitude: (west + east) / 2,
    latitudeDelta: north - south,
    longitudeDelta: east - west,
  };
}

function MarkerIcon({ marker, isSelected }: { marker: MapMarker; isSelected: boolean }): ReactElement {
  const theme = useTheme();
  const styles = useStyles();
  const size = isSelected ? MARKER_SIZES.selected : MARKER_SIZES.normal;
  return (
    <View style={styles.touchTarget}>
      <View
        style={[
          styles.circle,
          { width: size, height: size, backgroundColor: getToneColor(theme, marker.tone) },
        ]}
      >
        <Text allowFontScaling={false} style={styles.label}>
          {marker.label}
        </Text>
      </View>
    </View>
  );
}

interface DeviceMapViewProps extends MapViewProps {
  /** Uses Apple Maps instead of Google Maps on iOS. */
  usesPlatformProvider?: boolean;
}

export function DeviceMapView(props: DeviceMapViewProps): ReactElement {
  const { markers, routes, outlines, pin, selectedMarkerId, onMarkerPress, onMapPress } = props;
  const theme = useTheme();
  const mapStyles = useMapStyles();
  const mapRef = useRef<MapView>(null);
  const [isReady, setIsReady] = useState(false);
  const { south, west, north, east } = getMapBounds(props);

  useEffect(() => {
    if (isReady) mapRef.current?.animateToRegion(toRegion({ south, west, north, east }), durationsMs.slow);
  }, [isReady, south, west, north, east]);

  function handleMapPress({ nativeEvent }: { nativeEvent: { coordinate: LatLng } }): void {
    onMapPress?.({ lat: nativeEvent.coordinate.latitude, lng: nativeEvent.coordinate.longitude });
  }

  return (
    <View style={[mapStyles.frame, props.style]}>
      <MapView
        ref={mapRef}
        accessibilityLabel={props.accessibilityLabel}
        provider={props.usesPlatformProvider ? undefined : PROVIDER_GOOGLE}
        initialRegion={toRegion({ south, west, north, east })}
        userInterfaceStyle={theme.isDark ? 'dark' : 'light'}
        toolbarEnabled={false}
        pitchEnabled={false}
        rotateEnabled={false}
        onMapReady={() => setIsReady(true)}
        onPress={handleMapPress}
        onPoiClick={handleMapPress}
        style={StyleSheet.absoluteFill}
      >
        {outlines?.map(({ id, points, tone }) => (
          <Polygon
            key={id}
            coordinates={points.map(toLatLng)}
            strokeColor={getToneColor(theme, tone)}
            strokeWidth={2}
            fillColor="transparent"
          />
        ))}
        {routes?.map(({ id, points, tone }) => (
          <Polyline
            key={id}
            coordinates={points.map(toLatLng)}
            strokeColor={getToneColor(theme, tone)}
            strokeWidth={3}
          />
        ))}
        {markers?.map((marker) => (
          <Marker
            key={marker.id}
            coordinate={toLatLng(marker)}
            anchor={CENTER_ANCHOR}
            title={marker.title}
            accessibilityLabel={marker.title}
            zIndex={marker.id === selectedMarkerId ? 1 : 0}
            onPress={() => onMarkerPress?.(marker.id)}
          >
            <MarkerIcon marker={marker} isSelected={marker.id === selectedMarkerId} />
          </Marker>
        ))}
        {pin && (
          <Marker
            coordinate={toLatLng(pin)}
            accessibilityLabel="Your pin"
            pinColor={theme.colors.primary}
            zIndex={2}
          />
        )}
      </MapView>
    </View>
  );
}

const useStyles = createStyles((theme) => ({
  touchTarget: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: theme.colors.page,
  },
  label: { ...textVariants.captionStrong, color: theme.colors.page },
}));
