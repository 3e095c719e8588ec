import places from "moment-timezone/data/meta/latest.json" with { type: "json" };
import packed from "moment-timezone/data/packed/latest.json" with { type: "json" };
import moment from "moment-timezone/moment-timezone.js";

import { DAY, MINUTE } from "./dates";

// The rules are bundled, and never asked of the device, so that an old phone and the server agree.
// The smaller builds of this data are silently an hour off outside their years, which the schemas accept.

const ZONES: Record<string, { countries: string[] }> = places.zones;
const COUNTRIES: Record<string, { zones: string[] }> = places.countries;

const keyOf = (name: string) => name.toLowerCase().replaceAll("/", "_");

/** Rules are packed as "Asia/Seoul|LMT KST…", and a link as "Asia/Seoul|ROK". */
const PACKED = new Map<string, { name: string; rules: string }>();
for (const zone of packed.zones) {
  const name = zone.slice(0, zone.indexOf("|"));
  PACKED.set(keyOf(name), { name, rules: zone.slice(name.length) });
}
for (const link of packed.links) {
  const [target = "", name = ""] = link.split("|");
  const rules = PACKED.get(keyOf(target))?.rules;
  if (rules) PACKED.set(keyOf(name), { name, rules });
}

const knownRules = new Map<string, moment.MomentZone>();

/** The library gets each zone when it is first needed, since reading all 600 would hold up a launch. */
function loadRules(zone: string): moment.MomentZone {
  const found = PACKED.get(keyOf(zone));
  if (found) moment.tz.add(found.name + found.rules);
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
  return PACKED.get(keyOf(name.trim()))?.name ?? null;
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
  return [...Object.keys(ZONES), "UTC"].sort();
}

/** Those whose `zoneLabel` this is. Only a zone that has ever had the abbreviation is worth unpacking. */
export function zonesCalled(label: string, instant: number): string[] {
  const abbreviation = label.replace(
    /^UTC([+−])(\d+):?/,
    (_, sign, hours: string) => (sign === "+" ? "+" : "-") + hours.padStart(2, "0"),
  );
  const hasHadIt = (zone: string) =>
    PACKED.get(keyOf(zone))?.rules.split("|", 2)[1]?.split(" ").includes(abbreviation);
  return zoneNames().filter((zone) => hasHadIt(zone) && zoneLabel(instant, zone) === label);
}

export function countryCodes(): string[] {
  return Object.keys(COUNTRIES);
}

/** The zone's own country comes first. */
export function countriesOfZone(zone: string): string[] {
  return ZONES[zone]?.countries ?? [];
}

/** The zones named after a place in the country, the most populous first. */
export function zonesOfCountry(code: string): string[] {
  return (COUNTRIES[code]?.zones ?? [])
    .filter((zone) => countriesOfZone(zone)[0] === code)
    .sort((a, b) => rulesOf(b).population - rulesOf(a).population);
}
