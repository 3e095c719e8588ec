import { inClockOrder, writes24Hours } from "./clockOrder";
import { type PlacedSheet, readDays } from "./days";
import { anItem, type Entry, type Item } from "./entry";
import { withLandings } from "./landings";
import { withAnyTown } from "./lastResort";
import { readList } from "./listHabits";
import { toSheets } from "./sheets";
import { itemsOf } from "./shows";
import { doubtsWhere } from "../doubts";
import { typeOf } from "../language/eventTypes";
import { doubted, isSameTown, type Town } from "../language/towns";
import { FESTIVAL_WORDS, HOTEL_WORDS } from "../language/vocabulary";
import { isDoubtful } from "../layout/lines";
import type { Row } from "../layout/rows";

const TOUR_WORDS = /\b(?:tour\w*|dates|venue)\b|투어/i;

/** A line's own town counts for a show, and for whatever has no surer heading above it. */
function townOf(item: Item, day: PlacedSheet): Town | null {
  const own = item.town ?? (item.destination ? null : item.place?.town) ?? null;
  if (!own || !day.town) return own ?? day.town;
  const isSurer =
    own.doubt !== "from_a_name" && own.doubt !== "small_town" && item.type === "show" && item.town;
  return isSurer || day.town.doubt === "from_a_name" || day.town.doubt === "travel_day" || !day.town.name
    ? own
    : day.town;
}

function entriesOf(day: PlacedSheet, items: Item[]): Entry[] {
  const misread = (text?: string | null) =>
    text && day.rows.some((row) => row.source.includes(text) && isDoubtful(row, text)) && "hard_to_read";
  // In a skewed photo, one time without words means that the others may stand beside the wrong ones.
  const isShifted = day.rows.some(({ scanned }) => scanned) && day.items.some(({ title }) => !title);
  // An act plays on one day of a festival, and on each day of a run at a theatre.
  const isFestival = day.runsUntil && FESTIVAL_WORDS.test(items[0]?.source ?? "") && items.length === 1;
  return day.days.slice(0, isFestival ? 1 : undefined).flatMap(({ date, doubt }) =>
    items.map((item) => {
      const town = townOf(item, day);
      const title = item.title || (item.type && (item.place?.name ?? town?.name)) || item.source;
      // With no hotel in sight, "Final check-in" may be a count of heads.
      const mayBeRollCall =
        item.type === "hotel_checkin" && !day.hotel && !item.endDate && !HOTEL_WORDS.test(item.source);
      const doubts = doubtsWhere({
        date: doubt ?? (day.runsUntil && "one_of_several_days"),
        startLocal: isShifted && item.start && "unclear_layout",
        type: (!item.type || mayBeRollCall) && "by_default",
        title: !item.title && title === item.source ? "by_default" : misread(title),
        locationName: misread(item.place?.name),
        address: misread(item.place?.address),
      });
      const heading = { venue: day.venue, hotel: day.hotel };
      return {
        ...item,
        type: item.type ?? "call_time",
        title,
        date,
        town,
        heading,
        doubts: [...item.doubts, ...doubts],
      };
    }),
  );
}

/** The first arrival at a hotel is its check-in. A hotel that a day only names is a stay from that day on. */
function withStay(found: Entry[], day: PlacedSheet, lastStay: Entry | undefined): Entry[] {
  const [{ hotel }, last] = [day, found.at(-1)];
  if (!last || found.some(({ type }) => type === "hotel_checkin")) return found;
  const guessed = doubtsWhere({ type: "by_default" });
  const arrival = found.find(
    ({ title, place }) => /^(?!.*\bback\b).*\barriv|도착/i.test(title) && HOTEL_WORDS.test(place?.name ?? ""),
  );
  const name = hotel?.name ?? (/\p{Lu}.* /u.test(arrival?.place?.name ?? "") ? arrival?.place?.name : null);
  // "Holiday Inn Express" is the "Holiday Inn Express & Suites Houston" of the page before.
  const opening = (words?: string | null) =>
    words
      ?.split(" ")
      .slice(0, isSameTown(lastStay?.place?.town ?? day.town, day.town) ? 3 : undefined)
      .join();
  if (
    lastStay &&
    (!name ||
      [lastStay.heading?.hotel, lastStay.place].some((other) => opening(other?.name) === opening(name)))
  )
    return found;
  if (arrival)
    return found.map((entry) =>
      entry === arrival ? { ...entry, type: "hotel_checkin", doubts: [...entry.doubts, ...guessed] } : entry,
    );
  const row = day.rows.findLast(({ source }) => hotel?.name && source.includes(hotel.name));
  if (!hotel?.name || !row) return found;
  const stay = anItem(row.source, {
    title: hotel.name,
    place: hotel,
    town: day.town,
    doubts: [...guessed, ...doubtsWhere({ date: day.days[0]?.doubt })],
  });
  return [...found, { ...stay, type: "hotel_checkin", date: day.days[0]?.date ?? last.date }];
}

/** A summary or a sheet's head often repeats what a later line gives in full: "5 March Berlin", "Show time: 21:30". */
function withoutRepeats(entries: Entry[]): Entry[] {
  const placeOf = (entry: Entry) => entry.place?.name ?? entry.heading?.venue?.name;
  const isToldBy = (entry: Entry, other: Entry) =>
    (entry.start?.time === other.start?.time ||
      (!entry.start && entry.type === "show" && entry.heading?.venue !== other.heading?.venue)) &&
    (!entry.place?.name || placeOf(entry) === placeOf(other)) &&
    (entry.title === other.title || (entry.type === "show" && Boolean(placeOf(other))));
  const alike = new Map<string, Entry[]>();
  const repeats = new Set<Entry>();
  for (const entry of entries) {
    const earlier = alike.get(entry.date + entry.type) ?? [];
    const told = earlier.filter((other) => isToldBy(other, entry));
    for (const repeat of told.length === 0 && earlier.some((other) => isToldBy(entry, other))
      ? [entry]
      : told)
      repeats.add(repeat);
    alike.set(
      entry.date + entry.type,
      [...earlier, entry].filter((other) => !repeats.has(other)),
    );
  }
  return entries.filter((entry) => !repeats.has(entry));
}

/** The events that our own rules find, and the rows that gave none. */
export function findEntries(rows: Row[]): { entries: Entry[]; unread: Row[] } {
  const days = readDays(toSheets(rows));
  readList(days);
  const is24Hours = writes24Hours(rows.map(({ fields }) => fields.map(({ text }) => text).join("\t")));
  const kind = {
    speaksOfShows: rows.some(({ source }) => TOUR_WORDS.test(source) || typeOf(source) === "show"),
    hasSchedules:
      days.filter((day) => day.items.length + day.told.length > 0).length >
      days.filter((day) => day.days.length > 0).length / 3,
  };
  const read = new Set<Row>();
  const entries: Entry[] = [];
  /** The town of a day without events, such as "Day off in Lyon", where the next day then begins. */
  let passed: Town | null = null;
  for (const day of days) {
    const own = entriesOf(day, inClockOrder(itemsOf(day, kind), is24Hours));
    const [first, ...others] = withStay(
      own,
      day,
      entries.findLast(({ type }) => type === "hotel_checkin"),
    );
    if (!first) {
      if (!day.isCancelled && !day.isHeading && day.days.length > 0) passed = day.town ?? passed;
      continue;
    }
    entries.push({ ...first, town: first.town ?? doubted(passed, "from_another_line") }, ...others);
    passed = null;
    for (const row of day.rows) read.add(row);
  }
  const told = new Set(entries.map(({ source }) => source));
  return {
    entries: withAnyTown(withLandings(withoutRepeats(entries)), rows),
    unread: rows.filter((row) => !read.has(row) && !(row.isProse && told.has(row.source))),
  };
}
