import { inClockOrder, writes24Hours } from "./clockOrder";
import { anItem, type Entry, flagsWhere, type Item } from "./entry";
import { carryOver, shareVenues } from "./neighbours";
import { type Sheet, toSheets } from "./sheets";
import type { Place } from "../language/routes";
import { NO_EVENT, TENTATIVE, typeOf } from "../language/vocabulary";
import { isDoubtful, type Row } from "../layout/rows";

const BULLET_LENGTH = 4;
const THE_VENUE = /^(?:the )?(?:venue|theat(?:re|er)|공연장)$/i;
const THE_HOTEL = /^(?:the )?(?:hotel|(?:hotel )?lobby|(?:숙소|호텔)(?: 로비| 앞)?|로비)$/i;
const AT_HOTEL = /lobby|hotel|check[ -]?out|로비|숙소|호텔|체크 ?아웃/i;
const AT_VENUE =
  /load|get[ -]?(?:in|out)|(?:sound|line) ?check|rehears|doors|curfew|change ?over|venue|stage|반입|리허설|사운드|입장|철수|공연/i;

/** A day's venue and hotel are named once, and hold for the calls that by their nature take place there. */
function withPlaces(item: Item, { venue, hotel }: Sheet): Item {
  const named = (place: Place | null) =>
    (THE_VENUE.test(place?.name ?? "") ? venue : THE_HOTEL.test(place?.name ?? "") ? hotel : null) ?? place;
  const staysPut = !item.type?.startsWith("journey");
  const isAtHotel = item.type === "hotel_checkin" || (staysPut && AT_HOTEL.test(item.title));
  const isAtVenue = item.type === "show" || !item.title || (staysPut && AT_VENUE.test(item.title));
  const usual = isAtHotel ? hotel : isAtVenue ? venue : null;
  const place = item.place && item.place.name !== usual?.name ? named(item.place) : (usual ?? item.place);
  return { ...item, place, destination: named(item.destination) };
}

/** A date with a place or a name and no times under it, as on a poster, is an event itself. */
function headlineItems(sheet: Sheet, next: Sheet | undefined): Item[] {
  const source = sheet.rows.map((row) => row.source).join("\n");
  const headsItsDays = sheet.isRun && sheet.days.some(({ date }) => date === next?.days[0]?.date);
  const opensWithDate = sheet.rows.some(
    ({ inTable, fields }) => inTable || (fields[0]?.dates[0]?.start ?? Infinity) < BULLET_LENGTH,
  );
  const isNamed =
    sheet.venue ?? sheet.town ?? (sheet.title && (opensWithDate || typeOf(sheet.title) === "show"));
  if (headsItsDays || NO_EVENT.test(source.replaceAll("  ", "\t")) || !isNamed) return [];
  const type = typeOf(sheet.title) ?? (sheet.venue || sheet.town ? "show" : null);
  return [
    anItem(source, {
      type,
      title: sheet.title,
      notes: sheet.notes,
      doubts: flagsWhere({ date: TENTATIVE.test(source) || !(opensWithDate || type === "show") }),
    }),
  ];
}

/** A sheet's head often repeats the show's time, which its schedule gives again in full. */
function withoutRepeats(items: Item[]): Item[] {
  const isRepeat = (item: Item, later: Item) =>
    item.start?.time === later.start?.time &&
    (item.title === later.title ||
      (item.type === "show" && later.type === "show" && item.place?.name === later.place?.name));
  return items.filter((item, index) => !items.slice(index + 1).some((later) => isRepeat(item, later)));
}

function entriesOf(sheet: Sheet, next: Sheet | undefined, is24Hours: boolean): Entry[] {
  const written = sheet.items.length > 0 ? sheet.items : headlineItems(sheet, next);
  const items = inClockOrder(withoutRepeats(written.map((item) => withPlaces(item, sheet))), is24Hours);
  const isMisread = (text?: string | null) =>
    text && sheet.rows.some((row) => row.source.includes(text) && isDoubtful(row, text));
  return sheet.days.flatMap(({ date, unsure }) =>
    items.map((item) => {
      const town =
        sheet.town ??
        sheet.venue?.town ??
        sheet.hotel?.town ??
        (item.type === "hotel_checkin" ? item.place?.town : null) ??
        null;
      const title =
        item.title || sheet.title || item.place?.name || (town !== "unknown" && town?.name) || item.source;
      const doubts = flagsWhere({
        date: unsure || title === item.source,
        title: title === item.source || isMisread(title),
        locationName: isMisread(item.place?.name),
        address: isMisread(item.place?.address),
      });
      const type = item.type ?? (!item.title && (item.place || town) ? "show" : "call_time");
      return { ...item, type, title, date, town, doubts: [...item.doubts, ...doubts] };
    }),
  );
}

/** A hotel that a day names is a stay from that day on, unless the file has a check-in for it. */
function staysIn(sheet: Sheet, entries: Entry[]): Entry[] {
  const { hotel } = sheet;
  const last = entries.at(-1);
  const stay = entries.findLast(({ type }) => type === "hotel_checkin");
  if (!hotel?.name || !last || stay?.place?.name === hotel.name || stay?.date === last.date) return [];
  const source = sheet.rows.find((row) => row.source.includes(hotel.name ?? ""))?.source ?? hotel.name;
  const item = anItem(source, {
    title: hotel.name,
    place: hotel,
    doubts: flagsWhere({ date: sheet.days[0]?.unsure }),
  });
  return [{ ...item, type: "hotel_checkin", date: sheet.days[0]?.date ?? last.date, town: last.town }];
}

/** The events that our own rules find, and the rows that gave none. */
export function findEntries(rows: Row[]): { entries: Entry[]; unread: Row[] } {
  const sheets = toSheets(rows);
  shareVenues(sheets);
  carryOver(sheets);
  const is24Hours = writes24Hours(rows.map(({ fields }) => fields.map(({ text }) => text).join("\t")));
  const read = new Set<Row>();
  const entries: Entry[] = [];
  sheets.forEach((sheet, index) => {
    const found = entriesOf(sheet, sheets[index + 1], is24Hours);
    if (found.length === 0) return;
    entries.push(...found);
    entries.push(...staysIn(sheet, entries));
    for (const row of sheet.rows) read.add(row);
  });
  return { entries, unread: rows.filter((row) => !read.has(row)) };
}
