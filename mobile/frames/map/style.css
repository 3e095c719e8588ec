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

.person span {
  display: grid;
  place-items: center;
  width: 34px;
  height: 34px;
  margin: 2px;
  border: 3px solid white;
  border-radius: 50%;
  background: var(--color);
  box-shadow: 0 2px 6px #0004;
  color: white;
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
