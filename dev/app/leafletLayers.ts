import * as L from 'leaflet';

import { fontFamilies } from '@/constants/fonts';
import type { Theme } from '@/constants/theme';
import type { Coordinates } from '@/domain/model/carPark';
import type { MapMarker, MapViewProps } from '@/lib/services/map';
import { getToneColor, MARKER_SIZES } from '@/lib/services/mapStyles';

const PIN_SIZE = 28;

/** Text is assigned as `textContent`, because Leaflet would parse a string as HTML. */
function createElement(text: string, style: Partial<CSSStyleDeclaration>): HTMLElement {
  const element = document.createElement('div');
  element.textContent = text;
  Object.assign(element.style, { font: `12px ${fontFamilies.bold}`, ...style });
  return element;
}

function createIconElement(marker: Pick<MapMarker, 'title' | 'label' | 'tone'>, theme: Theme): HTMLElement {
  const element = createElement(marker.label ?? '', {
    display: 'grid',
    placeItems: 'center',
    height: '100%',
    boxSizing: 'border-box',
    borderRadius: '50%',
    border: `2px solid ${theme.colors.page}`,
    boxShadow: `0 1px 4px ${theme.colors.shadow}`,
    background: getToneColor(theme, marker.tone),
    color: theme.colors.page,
  });
  element.role = 'img';
  element.ariaLabel = marker.title;
  if (!marker.label) {
    element.append(
      createElement('', { width: '8px', height: '8px', borderRadius: '50%', background: 'currentColor' }),
    );
  }
  return element;
}

function createMarkerLayer(marker: MapMarker, isSelected: boolean, theme: Theme): L.Marker {
  const size = isSelected ? MARKER_SIZES.selected : MARKER_SIZES.normal;
  const icon = L.divIcon({ html: createIconElement(marker, theme), className: '', iconSize: [size, size] });
  return L.marker(marker, { icon, keyboard: false, zIndexOffset: isSelected ? 1000 : 0 }).bindTooltip(
    createElement(marker.title, {}),
    { permanent: isSelected, direction: 'top', offset: [0, -size / 2], opacity: 1 },
  );
}

function createPinLayer(pin: Coordinates, theme: Theme): L.Marker {
  const element = createIconElement({ title: 'Your pin' }, theme);
  Object.assign(element.style, { borderBottomLeftRadius: '0', transform: 'rotate(-45deg)' });
  const tipOffset = PIN_SIZE / 2 + PIN_SIZE / Math.SQRT2;
  const icon = L.divIcon({
    html: element,
    className: '',
    iconSize: [PIN_SIZE, PIN_SIZE],
    iconAnchor: [PIN_SIZE / 2, tipOffset],
  });
  return L.marker(pin, { icon, keyboard: false, interactive: false, zIndexOffset: 2000 });
}

export function createContentLayer(props: MapViewProps, theme: Theme): L.LayerGroup {
  const { outlines = [], routes = [], markers = [], pin, selectedMarkerId, onMarkerPress } = props;
  return L.layerGroup([
    ...outlines.map(({ points, tone }) =>
      L.polygon(points, {
        color: getToneColor(theme, tone),
        weight: 2,
        fillOpacity: 0.08,
        interactive: false,
      }),
    ),
    ...routes.map(({ points, tone }) =>
      L.polyline(points, { color: getToneColor(theme, tone), weight: 3, interactive: false }),
    ),
    ...markers.map((marker) =>
      createMarkerLayer(marker, marker.id === selectedMarkerId, theme).on('click', () =>
        onMarkerPress?.(marker.id),
      ),
    ),
    ...(pin ? [createPinLayer(pin, theme)] : []),
  ]);
}

/** A grid that pans and zooms with the map, in place of tiles, which would need a hosted service. */
export class GridBackgroundLayer extends L.GridLayer {
  private readonly lineColor: string;

  constructor(lineColor: string) {
    super();
    this.lineColor = lineColor;
  }

  protected createTile(): HTMLElement {
    const line = `${this.lineColor} 1px, transparent 1px`;
    return createElement('', {
      backgroundImage: `linear-gradient(${line}), linear-gradient(90deg, ${line})`,
      backgroundSize: '32px 32px',
    });
  }
}
