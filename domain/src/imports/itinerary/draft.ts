import type { Entry } from "./entry";
import { settleNamesakes } from "./namesakes";
import { withUsualPlaces } from "./usualPlaces";
import { locate, type Located } from "./whereabouts";
import { isListedNightBefore, timeProblem } from "../../edits/eventRules";
import { EMPTY_DETAILS } from "../../events/fields";
import { LIMITS } from "../../limits";
import { Refusal } from "../../refusal";
import { cleanText } from "../../schemas/fields";
import type { Draft, DraftEvent, DraftLeg } from "../../schemas/import";
import { dateOf, shiftDate } from "../../time/dates";
import { offsetMinutes, toInstant, zoneLabel } from "../../time/zones";
import { withChecks } from "../checkDraft";
import { doubtsWhere, withDoubts } from "../doubts";
import { cut } from "../language/text";
import { zoneOfLetters } from "../language/times";
import { hasRival, isSameTown, type Town } from "../language/towns";

/** Stands in, marked unconfirmed, until the reviewer names the city. */
const UNKNOWN_ZONE = "UTC";

/** An end with no date of its own is the first such time after the start, which may be the day before. */
function endOf(
  { end, endDate, date }: Entry,
  startLocal: string | null,
  zone: string,
  endZone: string,
): string | null {
  if (!end) return null;
  const onDay = (days: number) => `${shiftDate(dateOf(startLocal ?? date), days)}T${end.time}`;
  if (endDate || end.addedDays > 0 || !startLocal)
    return `${endDate ?? shiftDate(date, end.addedDays)}T${end.time}`;
  return (
    [-1, 0, 1, 2].map(onDay).find((local) => toInstant(local, endZone) >= toInstant(startLocal, zone)) ?? null
  );
}

/** "9:00 ET" on a day in Los Angeles is New York's time. On a day in Toronto it is Toronto's own. */
function zoneOf({ entry, start }: Located): string {
  const [letters = "", own] = [entry.start?.zoneLetters, start.timezone];
  const written = letters && zoneOfLetters(letters);
  if (!written || !own) return written || own || UNKNOWN_ZONE;
  const noon = toInstant(`${entry.date}T12:00`, own);
  return zoneLabel(noon, own) === letters || offsetMinutes(noon, own) === offsetMinutes(noon, written)
    ? own
    : written;
}

function timesOf(located: Located) {
  const [{ entry }, timezone] = [located, zoneOf(located)];
  const endZone = entry.destination?.town?.timezone ?? timezone;
  const startLocal = entry.start && `${shiftDate(entry.date, entry.start.addedDays)}T${entry.start.time}`;
  const date =
    !startLocal || isListedNightBefore({ date: entry.date, startLocal }) ? entry.date : dateOf(startLocal);
  const times = {
    date,
    startLocal,
    timezone,
    endLocal: endOf(entry, startLocal, timezone, endZone),
    endTimezone: endZone === timezone ? null : endZone,
  };
  // A time that cannot be, such as one that the clocks skip, is left for the reviewer to read off its line.
  const withoutEnd = { ...times, endLocal: null };
  return [times, withoutEnd].find((version) => !timeProblem(version)) ?? { ...withoutEnd, startLocal: null };
}

/** The town of an address that lies neither in the event's own, nor in a district of it. */
function otherCityOf({ place }: Entry, own: Town): string | null {
  const isOwn = !own.name || isSameTown(place?.town, own) || place?.address?.includes(own.name);
  return place?.address && !isOwn && !place.town?.doubt ? (place.town?.name ?? null) : null;
}

function toEvent(located: Located, id: string, legId: string, hasOneZone: boolean): DraftEvent {
  const { entry, start, leg } = located;
  const { place, destination } = entry;
  const event = {
    ...EMPTY_DETAILS,
    ...timesOf(located),
    id,
    legId,
    type: entry.type,
    title: cut(entry.title, LIMITS.title) ?? entry.date,
    locationName: cut(place?.name, LIMITS.place),
    address: cut(place?.address, LIMITS.address),
    localAddress: place?.localAddress ?? null,
    destinationName: cut(destination?.name, LIMITS.place),
    destinationAddress: cut(destination?.address, LIMITS.address),
    destinationLocalAddress: destination?.localAddress ?? null,
    carrier: cut(entry.carrier, LIMITS.place),
    flightNumber: entry.flightNumber,
    notes: cleanText(entry.notes.filter(Boolean).join("\n").slice(0, LIMITS.notes)) || null,
    source: entry.source,
    startCity: isSameTown(start, leg) ? null : start.name,
    addressCity: otherCityOf(entry, start),
    doubts: [],
  };
  // On a tour within one zone, it does not matter to the clocks which of its towns was meant.
  const isZoneSure = hasOneZone && (start.doubt === "from_another_line" || start.doubt === "travel_day");
  const arrivalDoubt = destination?.town
    ? destination.town.doubt
    : entry.type === "journey_flight" && "unknown_city";
  const doubts = doubtsWhere({
    city: start.doubt,
    timezone: !isZoneSure && !entry.start?.zoneLetters && start.doubt,
    startLocal: entry.start && !event.startLocal && "impossible_time",
    endLocal: entry.end && !event.endLocal && "impossible_time",
    endTimezone: event.endLocal && arrivalDoubt,
    locationName: place?.name && place.doubt,
    address: place?.address && place.doubt !== "several_names" && place.doubt,
    destinationName: destination?.name && destination.doubt,
  });
  return withDoubts(event, [...entry.doubts, ...doubts]);
}

/** Where no line says which Auburn is meant, the reviewer must hear that there are several, since the clocks depend on it. */
function withOpenNamesakes(all: Located[]): Located[] {
  const sure = new Set(all.flatMap(({ leg }) => (leg.doubt ? [] : leg.name)));
  return all.map((located) => {
    const { start } = located;
    const isGuess = start.doubt === "small_town" || start.doubt === "from_another_line";
    return isGuess && !sure.has(start.name) && hasRival(start.namesakes)
      ? { ...located, start: { ...start, doubt: "several_cities" } }
      : located;
  });
}

export function toLegsAndEvents(entries: Entry[], newId: () => string): Pick<Draft, "legs" | "events"> {
  if (entries.length === 0) throw new Refusal("nothing_found");
  const inOrder = settleNamesakes(entries).sort((a, b) => a.date.localeCompare(b.date));
  return draftOfLocated(withOpenNamesakes(withUsualPlaces(locate(inOrder))), newId);
}

/** Each entry becomes an event, in their order. A run of days in one town is a leg. */
export function draftOfLocated(all: Located[], newId: () => string): Pick<Draft, "legs" | "events"> {
  if (all.length > LIMITS.eventsPerTour) throw new Refusal("too_many_events");
  const hasOneZone = all.every(
    ({ start, leg }) => start.timezone === leg.timezone && leg.timezone === all[0]?.leg.timezone,
  );
  const legs: DraftLeg[] = [];
  const events = all.map((located, index) => {
    const { entry, start, leg: town } = located;
    let leg = legs.at(-1);
    if (!leg || !isSameTown(town, all[index - 1]?.leg)) {
      if (leg && isSameTown(start, all[index - 1]?.leg) && leg.endDate < entry.date) leg.endDate = entry.date;
      leg = {
        id: newId(),
        city: cut(town.name, LIMITS.place),
        countryCode: town.countryCode,
        timezone: town.timezone ?? UNKNOWN_ZONE,
        startDate: entry.date,
        endDate: entry.date,
        sortIndex: legs.length,
        unconfirmed: true,
        source: entry.source,
      };
      legs.push(leg);
    }
    const event = toEvent(located, newId(), leg.id, hasOneZone);
    const lastDate = entry.type === "hotel_checkin" ? (entry.endDate ?? event.date) : event.date;
    if (lastDate > leg.endDate) leg.endDate = lastDate;
    leg.unconfirmed &&= town.doubt !== null;
    return event;
  });
  if (legs.length > LIMITS.legsPerTour) throw new Refusal("too_many_legs");
  return withChecks({ legs, events });
}
