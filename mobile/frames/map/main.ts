import * as L from "leaflet";

import { listenToApp, sendToApp } from "../bridge";
import type { FromMap, MapMarker, ToMap } from "./messages";
import { countryPolygons } from "./outline";

const leafletStyle = document.createElement("style");
leafletStyle.textContent = document.getElementById("leaflet.css")?.textContent ?? "";
document.head.prepend(leafletStyle);

const map = L.map(document.body.appendChild(document.createElement("div")), {
  preferCanvas: true,
  attributionControl: false,
  zoomControl: false,
  scrollWheelZoom: false,
  maxZoom: 18,
});
const shown = L.layerGroup().addTo(map);
let tiles: L.TileLayer | undefined;
let framed: string | undefined;

function drawGround({ land, words }: ToMap): void {
  document.documentElement.lang = words.language;
  L.control.scale({ imperial: false }).addTo(map);
  L.control.zoom({ position: "topright", zoomInTitle: words.zoomIn, zoomOutTitle: words.zoomOut }).addTo(map);
  // Under the tiles, if there are any, so that the outline shows wherever one fails to load.
  map.createPane("outline").style.zIndex = "100";
  const style = {
    pane: "outline",
    color: land.edge,
    weight: 1,
    fillColor: land.fill,
    fillOpacity: 1,
    interactive: false,
  };
  for (const polygon of countryPolygons()) L.polygon(polygon, style).addTo(map);
}

function markerOf({ lat, lng, name, color, userId, initials }: MapMarker): L.Marker {
  // Leaflet reads a string as HTML, so a name goes in as an element's text.
  const html = document.createElement("span");
  html.textContent = initials ?? name;
  html.style.setProperty("--color", color);
  const icon = L.divIcon({
    html,
    className: userId ? "person" : "place",
    iconSize: userId ? [44, 44] : [10, 16],
  });
  const marker = L.marker([lat, lng], {
    icon,
    title: name,
    interactive: !!userId,
    keyboard: !!userId,
    zIndexOffset: userId ? 1000 : 0,
  });
  return userId ? marker.on("click keypress", () => sendToApp({ userId } satisfies FromMap)) : marker;
}

listenToApp<ToMap>((message) => {
  const people = message.markers.filter(({ userId }) => userId);
  const party = people
    .map(({ userId }) => userId)
    .sort()
    .join();
  // The view moves only when someone comes or goes, so it does not undo the user's own zoom.
  if (party !== framed)
    map.fitBounds(L.latLngBounds(people), { padding: [56, 40], maxZoom: 16, animate: false });
  if (framed === undefined) drawGround(message);
  if (message.tileUrl) tiles ??= L.tileLayer(message.tileUrl).addTo(map);
  framed = party;
  shown.clearLayers();
  for (const marker of message.markers) markerOf(marker).addTo(shown);
});
