import moment from "moment-timezone/moment-timezone.js";

import { DAY, MINUTE } from "./dates";
import { ZONE_NAMES } from "../places/generated/zoneNames";
import { ZONE_RULES } from "../places/generated/zoneRules";

// The rules are bundled, and never asked of the device, so that an old phone and the server agree.
// The library's own smaller builds are silently an hour off in years that the schemas accept.

const keyOf = (name: string) => name.toLowerCase().replaceAll("/", "_");

const ROWS = new Map<string, string>();
for (const row of ZONE_NAMES.trimEnd().split("\n")) ROWS.set(keyOf(row.slice(0, row.indexOf("\t"))), row);
const PACKED_RULES = ZONE_RULES.split("\n");

/** Only a real place's zone has countries, under its present name. Its rules begin with their abbreviations. */
function readRow(row: string) {
  const [name = "", population, countries, rulesAt] = row.split("\t");
  return {
    name,
    population: Number(population),
    countries: countries ? countries.split(",") : [],
    rules: PACKED_RULES[Number(rulesAt)] ?? "",
  };
}

function zoneNamed(name: string) {
  const row = ROWS.get(keyOf(name));
  return row ? readRow(row) : null;
}

let places: ReturnType<typeof readRow>[] | undefined;
const zonesOfPlaces = () =>
  (places ??= [...ROWS.values()].map(readRow).filter(({ countries }) => countries.length > 0));

const knownRules = new Map<string, moment.MomentZone>();

/** The library gets each zone when it is first needed, since reading all 600 would hold up a launch. */
function loadRules(zone: string): moment.MomentZone {
  const found = zoneNamed(zone);
  if (found) moment.tz.add(`${found.name}|${found.rules}`);
  const rules = found && moment.tz.zone(found.name);
  if (!rules) throw new RangeError(`Unknown time zone: ${zone}`);
  knownRules.set(zone, rules);
  return rules;
}

const rulesOf = (zone: string) => knownRules.get(zone) ?? loadRules(zone);

const readWallClock = (local: string) => Date.parse(`${local}:00Z`);
const writeWallClock = (wallClock: number) => new Date(wallClock).toISOString().slice(0, 16);

/** The zone's name as it is properly spelled, or null if there is no such zone. */
export function findZone(name: string): string | null {
  return zoneNamed(name.trim())?.name ?? null;
}

/** East of Greenwich is positive. */
export function offsetMinutes(instant: number, zone: string): number {
  return 0 - rulesOf(zone).utcOffset(instant);
}

/** A time that the clocks repeat means the first. One that they skip moves forward with them. */
export function toInstant(local: string, zone: string): number {
  const wallClock = readWallClock(local);
  const rules = rulesOf(zone);
  const steady = rules.utcOffset(wallClock - DAY);
  // `parse` walks the zone's whole history, and is needed only near a change of the clocks.
  return wallClock + (steady === rules.utcOffset(wallClock + DAY) ? steady : rules.parse(wallClock)) * MINUTE;
}

export function toLocal(instant: number, zone: string): string {
  return writeWallClock(instant + offsetMinutes(instant, zone) * MINUTE);
}

/** KST or, where a zone has no abbreviation, UTC+4. */
export function zoneLabel(instant: number, zone: string): string {
  const abbreviation = rulesOf(zone).abbr(instant);
  const offset = /^([+-])(\d\d)(\d\d)?$/.exec(abbreviation);
  if (!offset) return abbreviation;
  const [, sign, hours, minutes] = offset;
  return `UTC${sign === "+" ? "+" : "−"}${Number(hours)}${minutes ? `:${minutes}` : ""}`;
}

/** `suggestion` is a whole local time: what the clocks show in place of the skipped one. */
type ClockQuirk = { kind: "skipped"; suggestion: string } | { kind: "repeated" };

export function clockQuirk(local: string, zone: string): ClockQuirk | null {
  const instant = toInstant(local, zone);
  const shown = toLocal(instant, zone);
  if (shown !== local) return { kind: "skipped", suggestion: shown };
  const setBack = (offsetMinutes(instant, zone) - offsetMinutes(instant + DAY, zone)) * MINUTE;
  return setBack > 0 && toLocal(instant + setBack, zone) === local ? { kind: "repeated" } : null;
}

/** The zones worth offering: those of real places, and UTC. `findZone` knows their old names too. */
export function zoneNames(): string[] {
  return [...zonesOfPlaces().map(({ name }) => name), "UTC"].sort();
}

/** Those whose `zoneLabel` this is. Only a zone that has ever had the abbreviation is worth unpacking. */
export function zonesCalled(label: string, instant: number): string[] {
  const abbreviation = label.replace(
    /^UTC([+−])(\d+):?/,
    (_, sign, hours: string) => (sign === "+" ? "+" : "-") + hours.padStart(2, "0"),
  );
  const hasHadIt = (zone: string) =>
    zoneNamed(zone)?.rules.split("|", 1)[0]?.split(" ").includes(abbreviation);
  return zoneNames().filter((zone) => hasHadIt(zone) && zoneLabel(instant, zone) === label);
}

export function countryCodes(): string[] {
  return [...new Set(zonesOfPlaces().flatMap(({ countries }) => countries))].sort();
}

/** The zone's own country comes first. */
export function countriesOfZone(zone: string): string[] {
  return zoneNamed(zone)?.countries ?? [];
}

/** The zones named after a place in the country, the most populous first. */
export function zonesOfCountry(code: string): string[] {
  return zonesOfPlaces()
    .filter(({ countries }) => countries[0] === code)
    .sort((a, b) => b.population - a.population)
    .map(({ name }) => name);
}
