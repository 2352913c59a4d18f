.map,
.map-basemap,
.map .map-layers {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
}
.map {
  isolation: isolate;
  color: #475569;
  --scale-background: #f1f5f9;
}
.map[data-theme='dark'] {
  color: #cbd5e1;
  --scale-background: #1e293b;
}
.map .map-layers {
  background: none;
  font-family: inherit;
  outline-offset: -2px;
}
.map-marker {
  position: absolute;
  display: flex;
  width: max-content;
  padding: 0;
  border: 0;
  border-radius: 999px;
  background: none;
  transform: translate(-50%, -50%);
}
button.map-marker {
  cursor: pointer;
}
button.map-marker:active {
  opacity: 0.7;
}
.map .leaflet-bottom .leaflet-control-scale {
  margin: 0 0 calc(var(--bottom-inset) + 12px) 16px;
  pointer-events: none;
}
.map .leaflet-control-scale-line {
  padding: 0 4px 2px;
  border: solid currentcolor;
  border-width: 0 0 1.5px;
  border-radius: 4px 4px 0 0;
  background: var(--scale-background);
  color: inherit;
  font-size: 11px;
  font-weight: 600;
  text-shadow: none;
}
