// Cuts moment-timezone's rules, which run for centuries either way, down to the years that a date can be in.
import { createRequire } from "node:module";

import { inRoot } from "../lib/paths.js";
import { unique, writeTable } from "../lib/placeTables.js";

/** The rules are packed by the same copy of the library that will unpack them. */
const fromDomain = createRequire(inRoot("domain/package.json"));
const moment = fromDomain("moment-timezone/moment-timezone-utils.js");
/** @type {{ zones: string[], links: string[] }} */
const packed = fromDomain("moment-timezone/data/packed/latest.json");
/** @type {{ zones: Record<string, { countries: string[] }> }} */
const places = fromDomain("moment-timezone/data/meta/latest.json");

/** One more either way than the schemas accept, which domain/src/time/zones.test.ts holds them to. */
const [FIRST_YEAR, LAST_YEAR] = [1969, 2100];

const zones = packed.zones.map((text) => {
  const zone = moment.tz.filterYears(moment.tz.unpack(text), FIRST_YEAR, LAST_YEAR);
  // Between the name and the population. In these years, many zones have the same.
  const rules = moment.tz.pack(zone).split("|").slice(1, 5).join("|");
  return { name: zone.name, rules, population: text.split("|")[5] ?? "" };
});
const links = packed.links.flatMap((link) => {
  const [target, name = ""] = link.split("|");
  return zones.filter((zone) => zone.name === target).map((zone) => ({ ...zone, name }));
});

const allRules = unique(zones.map(({ rules }) => rules));
writeTable(
  "zoneRules",
  allRules.map((rules) => [rules]),
);
writeTable(
  "zoneNames",
  [...zones, ...links]
    .sort((a, b) => (a.name < b.name ? -1 : 1))
    .map(({ name, rules, population }) => [
      name,
      population,
      places.zones[name]?.countries.join() ?? "",
      allRules.indexOf(rules),
    ]),
);
