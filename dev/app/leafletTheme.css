/* BrowserMapView sets the variables from the app's theme. */
.leaflet-container.leaflet-container .leaflet-bar {
  overflow: hidden;
  border: 1px solid var(--map-border);
  border-radius: 10px;
}

.leaflet-container .leaflet-bar a,
.leaflet-container .leaflet-tooltip {
  border-color: var(--map-border);
  background: var(--map-surface);
  color: var(--map-text);
}

.leaflet-container .leaflet-tooltip {
  border-radius: 8px;
}

.leaflet-container .leaflet-tooltip::before {
  display: none;
}

.leaflet-container .leaflet-control-scale-line {
  border-width: 0 1px 1px;
  background: none;
  color: var(--map-text);
  text-shadow: none;
}
