import { Component } from 'react';
import { View, type ViewProps } from 'react-native';

/** Replaces react-native-maps: renders plain views that keep their props, and records camera calls. */
export default class MapView extends Component<ViewProps> {
  animateToRegion = jest.fn();

  render() {
    return <View testID="map" {...this.props} />;
  }
}

export function Marker(props: ViewProps) {
  return <View testID="map-marker" {...props} />;
}

export const Polygon = View;
export const Polyline = View;
export const PROVIDER_GOOGLE = 'google';
