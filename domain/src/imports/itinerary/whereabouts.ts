import { type Entry, isTrip } from "./entry";
import { leavingHome, returnHome } from "./home";
import { groupedBy } from "../../review/grouped";
import { regionsNamed } from "../language/regions";
import { hasHangul } from "../language/text";
import { doubted, isSameTown, type Town, UNKNOWN_TOWN, unlistedTown } from "../language/towns";

/** `start` is the town where an entry begins, and `leg` the one that it is filed under: where a journey ends. */
export type Located = { entry: Entry; start: Town; leg: Town };

/** The town as the file names it elsewhere: an airport's "Incheon" gives way to the day's "Seoul". */
function arrivalOf({ type, town: stated, place, destination }: Entry): Town | null {
  const arrival = destination?.town ?? null;
  const isStated =
    stated &&
    type === "journey_flight" &&
    stated.timezone === arrival?.timezone &&
    !isSameTown(stated, place?.town);
  return isStated && !isSameTown(stated, arrival) ? stated : arrival;
}

/** Where the party is before a trip, whichever town heads the day. `here` is where it last was. */
function beforeTrip(stated: Town | null, trip: Entry, here: Town | null): Town | null {
  const origin = trip.place?.town ?? null;
  const isHeadedByGoal =
    isSameTown(stated, arrivalOf(trip)) || (origin && origin.timezone !== stated?.timezone);
  // Before a first flight that names neither end, the heading may as well say where it goes.
  if (
    trip.type === "journey_flight" &&
    !origin &&
    !arrivalOf(trip) &&
    (!here || here.doubt === "travel_day") &&
    stated
  )
    return doubted(here ?? stated, "travel_day");
  if (stated && !isHeadedByGoal && (origin || arrivalOf(trip) || !here || isSameTown(here, stated)))
    return stated;
  return doubted(origin && origin.timezone !== here?.timezone ? origin : here, "travel_day");
}

/** How many of a day's entries lead up to a ride that names no town, such as "11:00 Van leaves", if that opens the day. */
function countToFirstRide(entries: Entry[]): number {
  const count =
    entries.findIndex(
      ({ type, title }) => type !== "call_time" || /load[ -]?in|get[ -]?in|sound|rehears|리허설/i.test(title),
    ) + 1;
  const ride = entries[count - 1];
  return ride?.type === "journey_ground" && !/venue|공연장/i.test(ride.title) && !entries.some(isTrip)
    ? count
    : 0;
}

/** With nothing else to go by, the party is in Topeka until "Buses leave Topeka for the hotel". */
const townLeft = (entries: Entry[]): Town =>
  doubted(entries.find(({ type }) => type.startsWith("journey"))?.place?.town ?? null, "travel_day") ??
  UNKNOWN_TOWN;

function locateDay(entries: Entry[], wokeIn: Town | null): Located[] {
  const home = wokeIn ? null : leavingHome(entries);
  const setsOff =
    wokeIn?.name &&
    entries[0]?.town &&
    !isSameTown(wokeIn, entries[0].town) &&
    entries[0].town.doubt !== "from_another_line"
      ? countToFirstRide(entries)
      : 0;
  let here = wokeIn;
  let lastTrip: Entry | undefined;
  return entries.map((entry, index) => {
    const nextTrip = entries.slice(index).find(isTrip);
    // The heading of a day that has left its town, as "Berlin" has after the night bus to Prague.
    const isOutdated = lastTrip && isSameTown(entry.town, lastTrip.town) && !isSameTown(entry.town, here);
    const hasArrived = lastTrip && entry.town?.doubt === "travel_day" && isSameTown(entry.town, here);
    const stated = isOutdated ? null : hasArrived ? here : entry.town;
    const own = entry === nextTrip ? entry.place?.town : null;
    const usual = nextTrip
      ? beforeTrip(stated, nextTrip, here)
      : (stated ?? doubted(here, "from_another_line"));
    const atHome =
      home &&
      index < home.count &&
      (doubted(entries[home.count - 1]?.place?.town ?? null, "travel_day") ??
        (home.isForHeading ? UNKNOWN_TOWN : doubted(usual, "travel_day")));
    const start =
      own ??
      (index < setsOff ? doubted(wokeIn, "travel_day") : atHome || usual) ??
      townLeft(entries.slice(index));
    here = entry === nextTrip ? (arrivalOf(entry) ?? doubted(entry.town, "travel_day") ?? start) : start;
    if (entry === nextTrip) lastTrip = entry;
    return { entry, start, leg: start.name || entry.type === "journey_flight" ? here : start };
  });
}

/** Follows the tour from town to town. The entries must be in the order of their dates. */
export function locate(entries: Entry[]): Located[] {
  const days = groupedBy(entries, ({ date }) => date);
  const located: Located[] = [];
  for (const day of days.values()) {
    const last = located.at(-1);
    // A night flight that names no goal lands where the next day is.
    const landed = last?.entry.type === "journey_flight" ? doubted(day[0]?.town ?? null, "travel_day") : null;
    located.push(...locateDay(day, last ? (arrivalOf(last.entry) ?? landed ?? last.leg) : null));
  }

  returnHome(located);

  // Until the reviewer says otherwise, an unknown town keeps the country and clocks of the nearest known one.
  let near = located.flatMap(({ start, leg }) => [start, leg]).find(({ timezone }) => timezone);
  // A Korean notice that names no town is most likely about Korea.
  if (!near && entries.some(({ source }) => hasHangul(source))) near = unlistedTown("", regionsNamed("KR"));
  const complete = (town: Town): Town => {
    if (town.timezone) return (near = town);
    return near
      ? { ...town, timezone: near.timezone, countryCode: town.name && near.countryCode }
      : UNKNOWN_TOWN;
  };
  return located.map(({ entry, start, leg }) => ({ entry, start: complete(start), leg: complete(leg) }));
}
