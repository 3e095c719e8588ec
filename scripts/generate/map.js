// The crew map: one page that holds Leaflet and the outline of every country.
import { readFileSync } from "node:fs";

import { writeFramePage } from "../lib/framePage.js";

/** @param {string} file */
const packaged = (file) => readFileSync(new URL(import.meta.resolve(file)), "utf8");

await writeFramePage("map", {
  blocks: {
    world: packaged("world-atlas/countries-50m.json"),
    "leaflet.css": packaged("leaflet/dist/leaflet.css"),
  },
  // Tiles are asked for only from a server that the operator has named.
  imageSources: "https: http: data:",
});
