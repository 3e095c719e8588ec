import { remembering } from "./cells";
import { contactOf, statusOf } from "./details";
import type { RowEntry } from "./entries";
import type { Who } from "./names";
import { pinsIn } from "./pins";
import { airportZonesIn } from "./places";
import type { TourTowns } from "./towns";
import { NOBODY_ID, settlePeople } from "../crew/nobody";
import type { EventField } from "../events/fields";
import { withDoubts } from "../imports/doubts";
import { draftOfLocated } from "../imports/itinerary/draft";
import { settleNamesakes } from "../imports/itinerary/namesakes";
import { withUsualPlaces } from "../imports/itinerary/usualPlaces";
import { locate, type Located } from "../imports/itinerary/whereabouts";
import { zoneOfLetters } from "../imports/language/times";
import { isSameTown, type Town } from "../imports/language/towns";
import { LIMITS } from "../limits";
import { except } from "../parties/roster";
import { areAdjacent, covering } from "../review/days";
import type { Doubt } from "../schemas/doubt";
import type { Draft, DraftEvent, DraftLeg } from "../schemas/import";
import { findZone } from "../time/zones";

/** "Europe/Berlin". Letters such as CET are left to the rules for times, which know that Paris keeps them too. */
const zoneNamed = remembering((text) =>
  text === "UTC" || (text && !zoneOfLetters(text)) ? findZone(text) : null,
);

/** The rules follow one party from town to town. A row's own zone, or its own city on a day of several, outranks them. */
function asWritten({ entry, start, leg }: Located, own: RowEntry, hasSeveralCities: boolean): Located {
  const { cells, isCityGuessed, eventId } = own.row;
  const named = cells.city && !isCityGuessed ? (eventId ? own.town : entry.town) : null;
  const zoneIn = (text = "") => (eventId && findZone(text)) || zoneNamed(text);
  const [zone, endZone] = [
    zoneIn(cells.timezone),
    zoneIn(cells.endTimezone) ?? zoneOfLetters(cells.endTimezone ?? ""),
  ];
  const staysPut = !entry.type.startsWith("journey");
  const doubts: Doubt[] = [...entry.doubts];
  if (named && (eventId || (staysPut && (zone || hasSeveralCities)))) start = leg = named;
  else if (named && staysPut && !isSameTown(named, start))
    start = { ...start, doubt: start.doubt ?? "travel_day" };

  const letters = !zone && cells.timezone?.toUpperCase();
  if (letters && !zoneOfLetters(letters)) doubts.push({ field: "timezone", reason: "unreadable" });
  if (zone && zone !== start.timezone && staysPut && !start.doubt)
    doubts.push({ field: "city", reason: "other_zone" });
  if (zone && start.doubt && isSameTown(start, leg)) leg = { ...leg, timezone: zone };
  if (zone) start = { ...start, timezone: zone };
  const arrivalZone = endZone ?? (eventId && start.timezone);
  const arrival = arrivalZone && {
    name: null,
    address: null,
    ...entry.destination,
    town: { ...leg, timezone: arrivalZone, doubt: null },
  };
  const clock =
    entry.start && letters && zoneOfLetters(letters) ? { ...entry.start, zoneLetters: letters } : entry.start;
  return { entry: { ...entry, doubts, start: clock, destination: arrival || entry.destination }, start, leg };
}

function locateAll(entries: RowEntry[], towns: TourTowns): Located[] {
  const cities = new Map<string, Set<string | undefined>>();
  for (const { date, row } of entries)
    cities.set(date, (cities.get(date) ?? new Set<string | undefined>()).add(row.cells.city));
  const located = locate(settleNamesakes(entries)).map((found, at) => {
    const own = entries[at];
    return own ? asWritten(found, own, (cities.get(own.date)?.size ?? 0) > 1) : found;
  });
  return withUsualPlaces(located).map((placed, at) => {
    if (entries[at]?.row.eventId) return located[at] ?? placed;
    const onTour = (town: Town): Town => {
      const known = towns.asOnTour(town, placed.entry.date);
      const isAboutTheDay = town.doubt === "travel_day" || town.doubt === "from_another_line";
      return known ? { ...known, doubt: isAboutTheDay ? town.doubt : null } : town;
    };
    return { ...placed, start: onTour(placed.start), leg: onTour(placed.leg) };
  });
}

/** Adds what a sheet can say and a printed itinerary does not. */
function withDetails(
  event: DraftEvent,
  entry: RowEntry,
  readNames: Means["readNames"],
  countryCode: string | null,
): DraftEvent {
  const { row, isMain } = entry;
  const { cells, eventId } = row;
  const [who, without] = [readNames(entry.who), readNames(entry.without)];
  const absentIds = except(without.connectedUserIds, [NOBODY_ID]);
  const people = { before: who.connectedUserIds, after: except(who.connectedUserIds, absentIds) };
  const status = statusOf(row);
  const { doubts: phoneDoubts, ...contact } = contactOf(isMain ? row : { ...row, cells: {} }, countryCode);
  const cancelled = entry.isCancelled || status.cancelled;
  // An address keeps its line breaks.
  const whole = (text?: string) => (isMain && text?.slice(0, LIMITS.address)) || null;
  const isBorrowed = (field: EventField) =>
    event.doubts.some(
      (doubt) =>
        doubt.field === field && (doubt.reason === "from_another_line" || doubt.reason === "travel_day"),
    );
  const said: Partial<Record<EventField, unknown>> = {
    ...contact,
    legId: cells.city && !row.isCityGuessed,
    timezone: cells.timezone ?? entry.start?.zoneLetters,
    endTimezone: cells.endTimezone,
    localAddress: cells.localAddress,
    destinationLocalAddress: cells.destinationLocalAddress,
    notes: isMain && cells.notes,
    partyIds: who.isStated,
    connectedUserIds: without.isStated,
    cancelled: cancelled !== null,
  };
  const stated = [...entry.stated, ...(Object.keys(said) as EventField[]).filter((field) => said[field])];
  const detailed: DraftEvent = {
    ...event,
    ...contact,
    ...(eventId && {
      eventId,
      address: whole(cells.address),
      destinationAddress: whole(cells.destinationAddress),
      ...pinsIn(cells),
    }),
    localAddress: whole(cells.localAddress) ?? event.localAddress,
    destinationLocalAddress: whole(cells.destinationLocalAddress) ?? event.destinationLocalAddress,
    cancelled: cancelled ?? false,
    partyIds: who.partyIds,
    connectedUserIds: settlePeople(people, []),
    row: {
      stated: stated.filter((field) => !isBorrowed(field)),
      isExact: eventId !== null,
      unknownNames: who.unknownNames,
      ...(entry.without && { without: { userIds: absentIds, unknownNames: without.unknownNames } }),
      ...(eventId && event.type === "journey_flight" && { airportZones: airportZonesIn(cells) }),
    },
  };
  return withDoubts(detailed, [...event.doubts, ...status.doubts, ...phoneDoubts]);
}

/** Two parties in two cities take turns down the sheet, and still make one leg each. */
function withJoinedLegs({ legs, events }: Pick<Draft, "legs" | "events">): Pick<Draft, "legs" | "events"> {
  const joined: DraftLeg[] = [];
  const legIds = new Map<string, string>();
  for (const leg of legs) {
    const earlier = joined.findLast(
      (other) => leg.city && other.city === leg.city && other.timezone === leg.timezone,
    );
    if (!earlier || !areAdjacent(earlier, leg)) joined.push({ ...leg, sortIndex: joined.length });
    else {
      Object.assign(earlier, covering(earlier, leg.endDate), {
        unconfirmed: earlier.unconfirmed && leg.unconfirmed,
      });
      legIds.set(leg.id, earlier.id);
    }
  }
  return {
    legs: joined,
    events: events.map((event) => ({ ...event, legId: legIds.get(event.legId) ?? event.legId })),
  };
}

type Means = { towns: TourTowns; readNames: (text: string) => Who; newId: () => string };

export function draftOfEntries(
  entries: RowEntry[],
  { towns, readNames, newId }: Means,
): Pick<Draft, "legs" | "events"> {
  const located = locateAll(entries, towns);
  const { legs, events } = draftOfLocated(located, newId);
  const detailed = events.map((event, at) => {
    const entry = entries[at];
    return entry ? withDetails(event, entry, readNames, located[at]?.start.countryCode ?? null) : event;
  });
  return withJoinedLegs({ legs, events: detailed });
}
