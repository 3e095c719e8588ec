import * as L from "leaflet";

import { listenToApp, sendToApp } from "../bridge";
import type { FromMap, MapMarker, ToMap } from "./messages";
import { countryPolygons } from "./outline";
import { spreadApart } from "./spread";

const PERSON_SIZE = 44;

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
const countries = L.featureGroup().addTo(map);
const shown = L.layerGroup().addTo(map);
let tiles: L.TileLayer | undefined;
let markers: MapMarker[] | undefined;

function drawGround({ words }: ToMap): void {
  document.documentElement.lang = words.language;
  L.control.scale({ imperial: false }).addTo(map);
  L.control.zoom({ position: "topright", zoomInTitle: words.zoomIn, zoomOutTitle: words.zoomOut }).addTo(map);
  // Under the tiles, if there are any, so that the outline shows wherever one fails to load.
  map.createPane("outline").style.zIndex = "100";
  for (const polygon of countryPolygons())
    L.polygon(polygon, { pane: "outline", weight: 1, fillOpacity: 1, interactive: false }).addTo(countries);
}

function paint({ isDark, land, controls }: ToMap): void {
  const { style, classList } = document.documentElement;
  if (style.getPropertyValue("--ground") === controls.ground) return;
  classList.toggle("dark", isDark);
  style.setProperty("--ground", controls.ground);
  style.setProperty("--text", controls.text);
  style.setProperty("--edge", land.edge);
  countries.setStyle({ color: land.edge, fillColor: land.fill });
}

function markerOf(
  { lat, lng, name, color, userId, initials }: MapMarker,
  shift?: { x: number; y: number },
): L.Marker {
  // Leaflet reads a string as HTML, so a name goes in as an element's text.
  const html = document.createElement("span");
  html.textContent = initials ?? name;
  html.style.setProperty("--color", color);
  const icon = L.divIcon({
    html,
    className: userId ? "person" : "place",
    iconSize: userId ? [PERSON_SIZE, PERSON_SIZE] : [10, 16],
    iconAnchor: shift && [PERSON_SIZE / 2 - shift.x, PERSON_SIZE / 2 - shift.y],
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

/** In a fixed order, so that people who stand together do not swap places at each update. */
const peopleOf = (all: MapMarker[] = []) =>
  all.filter(({ userId }) => userId).sort((a, b) => String(a.userId).localeCompare(String(b.userId)));

function isInView(person: MapMarker): boolean {
  const margin = L.point(PERSON_SIZE / 2, PERSON_SIZE / 2);
  return L.bounds(margin, map.getSize().subtract(margin)).contains(map.latLngToContainerPoint(person));
}

function drawMarkers(): void {
  const people = peopleOf(markers);
  const shifts = spreadApart(
    people.map((person) => map.latLngToLayerPoint(person)),
    PERSON_SIZE,
  );
  shown.clearLayers();
  for (const place of markers ?? []) if (!place.userId) markerOf(place).addTo(shown);
  people.forEach((person, index) => markerOf(person, shifts[index]).addTo(shown));
}

map.on("zoomend", drawMarkers);

listenToApp<ToMap>((message) => {
  const [before, people] = [peopleOf(markers), peopleOf(message.markers)];
  // The view moves only when someone comes, goes or walks out of it, so it does not undo the user's own zoom.
  const isOutgrown = people.some((person, index) => {
    const earlier = before[index];
    return !earlier || earlier.userId !== person.userId || (isInView(earlier) && !isInView(person));
  });
  if (isOutgrown || people.length < before.length)
    map.fitBounds(L.latLngBounds(people), { padding: [80, 40], maxZoom: 16, animate: false });
  if (!markers) drawGround(message);
  paint(message);
  if (message.tileUrl) tiles ??= L.tileLayer(message.tileUrl).addTo(map);
  markers = message.markers;
  drawMarkers();
});
