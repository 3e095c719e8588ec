import { type Entry, flagsWhere } from "./entry";
import { locate, type Located } from "./whereabouts";
import { isListedNightBefore, timeProblem, withAutomaticFlags } from "../../edits/eventRules";
import { EMPTY_DETAILS } from "../../events/fields";
import { LIMITS } from "../../limits";
import { Refusal } from "../../refusal";
import { cleanText } from "../../schemas/fields";
import type { Draft, DraftEvent, DraftLeg } from "../../schemas/import";
import { dateOf, shiftDate } from "../../time/dates";
import { toInstant } from "../../time/zones";
import { cut } from "../language/text";
import { isSameTown } from "../language/towns";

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

function timesOf({ entry, clock }: Located) {
  const timezone = clock?.timezone ?? UNKNOWN_ZONE;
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

function toEvent(located: Located, id: string, legId: string): DraftEvent {
  const { entry, clock } = located;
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
    destinationName: cut(destination?.name, LIMITS.place),
    destinationAddress: cut(destination?.address, LIMITS.address),
    carrier: cut(entry.carrier, LIMITS.place),
    flightNumber: entry.flightNumber,
    notes: cleanText(entry.notes.filter(Boolean).join("\n").slice(0, LIMITS.notes)) || null,
    source: entry.source,
  };
  const isArrivalUnsure = destination?.town?.unsure ?? entry.type === "journey_flight";
  const doubts = flagsWhere({
    timezone: clock?.unsure ?? true,
    endLocal: entry.end && !event.endLocal,
    endTimezone: event.endLocal && isArrivalUnsure,
  });
  return { ...event, unconfirmedFields: withAutomaticFlags([...entry.doubts, ...doubts], event) };
}

/** A run of days in one town is a leg. */
export function toLegsAndEvents(entries: Entry[], newId: () => string): Pick<Draft, "legs" | "events"> {
  if (entries.length === 0) throw new Refusal("nothing_found");
  if (entries.length > LIMITS.eventsPerTour) throw new Refusal("too_many_events");
  const legs: DraftLeg[] = [];
  const events = locate([...entries].sort((a, b) => a.date.localeCompare(b.date))).map(
    (located, index, all) => {
      const { entry, town } = located;
      let leg = legs.at(-1);
      if (!leg || !isSameTown(town, all[index - 1]?.town ?? null)) {
        if (leg && entry.destination && leg.city === entry.place?.town?.name && leg.endDate < entry.date)
          leg.endDate = entry.date;
        leg = {
          id: newId(),
          city: town?.name ?? null,
          countryCode: town?.countryCode ?? null,
          timezone: town?.timezone ?? UNKNOWN_ZONE,
          startDate: entry.date,
          endDate: entry.date,
          sortIndex: legs.length,
          unconfirmed: true,
          source: entry.source,
        };
        legs.push(leg);
      }
      const event = toEvent(located, newId(), leg.id);
      const lastDate = entry.type === "hotel_checkin" ? (entry.endDate ?? event.date) : event.date;
      if (lastDate > leg.endDate) leg.endDate = lastDate;
      leg.unconfirmed &&= town?.unsure ?? true;
      return event;
    },
  );
  if (legs.length > LIMITS.legsPerTour) throw new Refusal("too_many_legs");
  return { legs, events };
}
