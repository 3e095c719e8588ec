import type { PlacedSheet } from "./days";
import { anItem, type Item } from "./entry";
import { doubtsWhere } from "../doubts";
import { DEPARTURE_WORDS, typeOf } from "../language/eventTypes";
import { townAtEdge } from "../language/findTown";
import { hasPlaceWord, isName } from "../language/names";
import { FIXTURE, HOTEL_WORDS, NO_SHOW, TENTATIVE, UNDECIDED } from "../language/vocabulary";

/** What the file is as a whole: whether it speaks of shows, and whether most of its days have a schedule. */
export type FileKind = { speaksOfShows: boolean; hasSchedules: boolean };

const DOORS = /^doors?\b/i;
/** "3/02 – Release show and new tour dates" */
const POST_TITLE = /\b(?:dates|announce(?:s|ment)|newsletter)\b/i;
/** "Visit City Museum" */
const OUTING = /^(?:visit|explore|tour of) /i;
/** With no time to it, "Breakfast at the hotel" or "Morning arrival" only describes the day. */
const PASSING = /^(?:\w+ )?(?:breakfast|lunch|arrival)\b/i;

/** The event that a date with a place or a town is by itself, as on a poster. Null if the line is not understood. */
function headline(day: PlacedSheet, { speaksOfShows, hasSchedules }: FileKind): Item | null {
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
    PASSING.test(activity) ||
    town?.doubt === "travel_day"
  )
    return null;
  if (!told && ((day.isProgramme && !listing.isPlainPlace) || OUTING.test(venue?.name ?? ""))) return null;
  const isLabelled = day.rows.some(({ fields }) =>
    fields.some(({ role }) => role === "venue" || role === "place"),
  );
  const hasPlace =
    Boolean(venue?.name ?? venue?.address) &&
    (isListed || isLabelled || listing.isPlainPlace || (town && town.doubt !== "from_a_name"));
  // "6 March, Leeds" or "Leeds – TBA – ask us" is a show among other shows, and a free day among days with schedules.
  const isTownAlone =
    town?.name &&
    (!listing.hasOtherWords || (isListed && UNDECIDED.test(source))) &&
    (told ?? (!hasSchedules && day.told.length === 0 && (isListed || speaksOfShows)));
  if (!hasPlace && !isTownAlone) return null;
  // "Radio Interview", "Hotel Amano" or "FB Away", where the venue should be.
  const name = venue?.name ?? "";
  const isHotel =
    HOTEL_WORDS.test(name) && !/(?:theat(?:er|re)|arena|casino|caf[eé]|ballroom|stadium)$/i.test(name);
  const isOdd = (typeOf(name) ?? "show") !== "show" || isHotel || FIXTURE.test(name);
  const isSure =
    !POST_TITLE.test(day.head[0] ?? "") &&
    (told ??
      (!isOdd &&
        (hasPlace
          ? isListed || (speaksOfShows && (isLabelled || listing.isPlainPlace))
          : isListed && speaksOfShows)));
  // "Quarry Sessions, Cornwall" is taken for a town only because a region follows it.
  const mayBeVenue =
    !told && town?.doubt === "unknown_city" && !town.namesakes[0]?.centre && !UNDECIDED.test(source);
  return anItem(source, {
    type: told ?? "show",
    title: activity,
    place: hasPlace ? venue : null,
    notes: listing.notes,
    doubts: doubtsWhere({
      date: (TENTATIVE.test(source) || (hasPlace && UNDECIDED.test(listing.notes.join()))) && "tentative",
      type: !isSure && "by_default",
      // Pale or coloured print may have been missed altogether.
      // In "with Night Ferry Corn Hall, Diss" nothing tells where the guest ends and the venue begins.
      locationName:
        !hasPlace &&
        (day.rows.some(({ scanned }) => scanned)
          ? "hard_to_read"
          : (mayBeVenue || listing.notes.some((note) => hasPlaceWord(note) || note.split(" ").length > 4)) &&
            "several_names"),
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

/** "9:45 Hays High School", on a tour's day that has only such lines, is a show there. */
function withBareVenues(items: Item[]): Item[] {
  if (!items.every(({ type, title, place }) => !type && title === place?.name)) return items;
  return items.map((item) => ({
    ...item,
    type: "show",
    town: item.town ?? townAtEdge(item.title, "start")?.town ?? null,
    doubts: [...item.doubts, ...doubtsWhere({ type: "by_default" })],
  }));
}

/** After "Doors", on a day that has no word for its show, "20:45 The Lanterns" is an act. */
function withActs(all: Item[]): Item[] {
  const doors = all.findIndex(({ title }) => /^doors?(?: open)?$/i.test(title));
  if (doors < 0 || all.some(({ type }) => type === "show")) return all;
  // "21:00–22:00 Ghost Train" goes nowhere.
  const items = all.map((item, index) =>
    index > doors &&
    item.type === "journey_ground" &&
    item.end &&
    !item.place &&
    !item.destination &&
    isName(item.title) &&
    !DEPARTURE_WORDS.test(item.title)
      ? { ...item, type: null }
      : item,
  );
  const end = items.findIndex(
    ({ type, title }, index) => index > doors && type && !/change ?over/i.test(title),
  );
  return items.map((item, index) =>
    index > doors && (end < 0 || index < end) && !item.type && isName(item.title)
      ? { ...item, type: "show", doubts: [...item.doubts, ...doubtsWhere({ type: "by_default" })] }
      : item,
  );
}

/** A day's events: its schedule, or what its running text tells, or else the show that its head announces. */
export function itemsOf(day: PlacedSheet, kind: FileKind): Item[] {
  if (day.isCancelled || (day.isHeading && day.items.length === 0)) return [];
  const show = headline(day, kind);
  const timed = day.bareTimes.map((item) =>
    show ? { ...show, start: item.start, end: item.end, doubts: [...show.doubts, ...item.doubts] } : item,
  );
  const written = [...timed, ...withActs(day.items.map(asListed))];
  const items = kind.speaksOfShows ? withBareVenues(written) : written;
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
