import type { LatLngTuple } from "leaflet";
import { feature } from "topojson-client";
import type { GeometryCollection, Topology } from "topojson-specification";

/** A ring that crosses 180° goes on past it, or it would be drawn as a band around the world. */
function unwrapped(ring: number[][]): LatLngTuple[] {
  let previous = ring[0]?.[0] ?? 0;
  return ring.map(([lng = 0, lat = 0]) => {
    previous = lng + 360 * Math.round((previous - lng) / 360);
    return [lat, previous];
  });
}

/** Every country's polygons, from the data that the page carries. */
export function countryPolygons(): LatLngTuple[][][] {
  const world: Topology<{ countries: GeometryCollection }> = JSON.parse(
    document.getElementById("world")?.textContent ?? "",
  );
  return feature(world, world.objects.countries)
    .features.flatMap(({ geometry }) => {
      if (geometry.type === "Polygon") return [geometry.coordinates];
      return geometry.type === "MultiPolygon" ? geometry.coordinates : [];
    })
    .map((polygon) => polygon.map(unwrapped));
}
