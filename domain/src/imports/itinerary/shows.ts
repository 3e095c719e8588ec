import type { DaySheet } from "./days";
import { anItem, type Item } from "./entry";
import { doubtsWhere } from "../doubts";
import { typeOf } from "../language/eventTypes";
import { flightPlace } from "../language/flights";
import { hasHangul } from "../language/text";
import { HOTEL_WORDS, NO_SHOW, TENTATIVE, UNDECIDED } from "../language/vocabulary";

/** What the file is as a whole: whether it speaks of shows, and whether most of its days have a schedule. */
export type FileKind = { speaksOfShows: boolean; hasSchedules: boolean };

const DOORS = /^doors?\b/i;

/** The event that a date with a place or a town is by itself, as on a poster. Null if the line is not understood. */
function headline(day: DaySheet, { speaksOfShows, hasSchedules }: FileKind): Item | null {
  const { listing, town, venue, isListed } = day;
  const source = day.rows.map((row) => row.source).join("\n");
  // "Night Ferry @ Lido" is a band, and no journey.
  const activity =
    typeOf(listing.activity)?.startsWith("journey") && /^\p{Lu}\S+ \p{Lu}\S+ at /u.test(listing.activity)
      ? ""
      : listing.activity;
  const told = typeOf(activity);
  if (
    NO_SHOW.test(source.replaceAll("  ", "\t")) ||
    told?.startsWith("journey") ||
    town?.doubt === "travel_day"
  )
    return null;
  if (day.isProgramme && !told && !listing.isPlainPlace) return null;
  const isLabelled = day.rows.some(({ fields }) =>
    fields.some(({ role }) => role === "venue" || role === "place"),
  );
  const hasPlace =
    Boolean(venue?.name ?? venue?.address) &&
    (isListed || isLabelled || listing.isPlainPlace || (town && town.doubt !== "from_a_name"));
  // "6 March, Leeds" is a show among other shows, and a free day among days with schedules.
  const isTownAlone =
    town?.name &&
    !listing.hasOtherWords &&
    (told ?? (!hasSchedules && day.told.length === 0 && (isListed || speaksOfShows)));
  if (!hasPlace && !isTownAlone) return null;
  // "Radio Interview" or "Hotel Amano", where the venue should be.
  const isOdd = (typeOf(venue?.name ?? "") ?? "show") !== "show" || HOTEL_WORDS.test(venue?.name ?? "");
  const isSure =
    told ??
    (!isOdd &&
      (hasPlace
        ? isListed || (speaksOfShows && (isLabelled || listing.isPlainPlace))
        : isListed && speaksOfShows));
  return anItem(source, {
    type: told ?? "show",
    title: activity,
    place: hasPlace ? venue : null,
    notes: listing.notes,
    doubts: doubtsWhere({
      date: (TENTATIVE.test(source) || (hasPlace && UNDECIDED.test(listing.notes.join()))) && "tentative",
      type: !isSure && "by_default",
      // Pale or coloured print may have been missed altogether.
      locationName: !hasPlace && day.rows.some(({ scanned }) => scanned) && "hard_to_read",
    }),
  });
}

/** "Trinity Lutheran, Garden City, KS – 7:00 p.m." under a date is a show, though it has no word for one. */
const asListed = (item: Item): Item =>
  !item.type &&
  item.town &&
  item.town.doubt !== "from_a_name" &&
  item.place?.name &&
  item.title.startsWith(item.place.name)
    ? { ...item, type: "show", title: item.place.name }
    : item;

/** "Flight AA 2345 departs ORD" goes to where the next line says: "Arrive DFW". */
function withLanding(item: Item, index: number, items: Item[]): Item {
  const next = items[index + 1];
  if (item.type !== "journey_flight" || item.destination || !next || !/arriv|\bland|도착/i.test(next.title))
    return item;
  const destination = flightPlace(next.title, hasHangul(next.title));
  return destination?.town ? { ...item, destination } : item;
}

/** A day's events: its schedule, or what its running text tells, or else the show that its head announces. */
export function itemsOf(day: DaySheet, kind: FileKind): Item[] {
  if (day.isCancelled || (day.isHeading && day.items.length === 0)) return [];
  const show = headline(day, kind);
  const timed = day.bareTimes.map((item) =>
    show ? { ...show, start: item.start, end: item.end, doubts: [...show.doubts, ...item.doubts] } : item,
  );
  const items = [...timed, ...day.items.map(asListed).map(withLanding)];
  if (items.length === 0 && day.told.length > 0 && !(show?.place && day.isListed))
    return day.told.filter(({ start }) => start ?? day.isProgramme);
  // "5 March  Lido, Berlin  Doors 7pm"
  const [only, another] = items;
  if (!show && only?.town && only.place && !another && DOORS.test(only.title))
    return [only, anItem(only.source, { type: "show", town: only.town, place: only.place })];
  return show && items.every(({ title }) => DOORS.test(title)) && (show.place || items.length === 0)
    ? [...items, show]
    : items;
}
