html,
body,
.leaflet-container {
  height: 100%;
  margin: 0;
  background: transparent;
  font-family: system-ui, sans-serif;
}

.leaflet-container .leaflet-bar a {
  width: 44px;
  height: 44px;
  line-height: 44px;
}

.leaflet-container .leaflet-bar a,
.leaflet-container .leaflet-control-scale-line {
  border-color: var(--edge);
  background: var(--ground);
  color: var(--text);
  text-shadow: none;
}

.leaflet-container .leaflet-bar a.leaflet-disabled {
  color: var(--edge);
}

/* An operator's tiles are drawn for daylight. Turning the hue back keeps water blue and parks green. */
.dark .leaflet-tile-pane {
  filter: invert(0.9) hue-rotate(180deg);
}

.person span {
  display: grid;
  place-items: center;
  width: 34px;
  height: 34px;
  margin: 2px;
  border: 3px solid var(--ground);
  border-radius: 50%;
  background: var(--color);
  box-shadow: 0 2px 6px #0004;
  color: var(--ground);
  font-size: 12px;
  font-weight: 800;
}

.place span {
  color: var(--color);
  font-size: 12px;
  font-weight: 700;
  white-space: nowrap;
}

.place span::before {
  content: "◆ ";
}
