import type { Item } from "./entry";
import { type Day, readRow, type Said } from "./readRow";
import { monthOfHeading } from "../language/dateMentions";
import type { Place } from "../language/routes";
import { isSameTown, type Town, townOfAddress } from "../language/towns";
import { HOTEL_WORDS, NO_EVENT, typeOf } from "../language/vocabulary";
import { isDoubtful, type Row } from "../layout/rows";

/** What a file says about one day in one place, gathered from a date's line and the lines around it. */
export type Sheet = Pick<Said, "days" | "isRun" | "town" | "venue" | "hotel"> & {
  title: string;
  notes: string[];
  items: Item[];
  /** The rows that gave anything, which count as read if the sheet gives an event. */
  rows: Row[];
};

const LONGEST_HEADING = 60;

const blankSheet = (): Sheet => ({
  days: [],
  isRun: false,
  town: null,
  venue: null,
  hotel: null,
  title: "",
  notes: [],
  items: [],
  rows: [],
});
const datesIn = (days: Day[]) => days.map(({ date }) => date).join();
const known = (town: Sheet["town"]): Town | null => (town === "unknown" ? null : town);

function mergePlaces(first: Place | null, second: Place | null): Place | null {
  if (!first || !second) return first ?? second;
  return {
    name: first.name ?? second.name,
    address: first.address ?? second.address,
    town: first.town ?? second.town,
  };
}

/** A line with no date, time or label counts only where it plainly names the day's town, venue or address. */
function readLooseLine(said: Said, row: Row, sheet: Sheet, followsSheet: boolean): Said | null {
  const { title, place, address, town } = said.heading;
  const name = place ?? title;
  if (
    monthOfHeading(row.source) ||
    (!address && (row.source.length > LONGEST_HEADING || /[.!?:]$|: |^\P{L}*\p{Ll}/u.test(row.source)))
  )
    return null;
  const isUnderDate = followsSheet && sheet.days.length > 0 && sheet.items.length === 0 && !sheet.venue?.name;
  const isTownHeading =
    town !== null &&
    !isDoubtful(row, row.source) &&
    (!name || isUnderDate || (!town.unsure && (place !== null || typeOf(title) === "show")));
  const isPlace =
    address !== null ||
    (isUnderDate && !sheet.title) ||
    (sheet.items.length === 0 && !sheet.venue && place !== null && followsSheet);
  if (!isTownHeading && !isPlace) return null;
  const found = (place ?? (typeOf(title) ? null : title)) || null;
  const where =
    found || address ? { name: found, address, town: address ? townOfAddress(address) : null } : null;
  const isHotel = HOTEL_WORDS.test(name);
  return {
    ...said,
    town: isTownHeading ? town : null,
    venue: isHotel ? null : where,
    hotel: isHotel ? where : null,
  };
}

function opensSheet(said: Said, row: Row, sheet: Sheet): boolean {
  const isElsewhere = said.town && sheet.town && !isSameTown(known(said.town), known(sheet.town));
  if (said.days.length > 0 && sheet.days.length > 0) {
    return (
      datesIn(said.days) !== datesIn(sheet.days) ||
      Boolean(isElsewhere) ||
      (said.items.length === 0 && (row.inTable || sheet.items.length === 0))
    );
  }
  const isTownHeading =
    said.heading.town !== null && said.items.length === 0 && sheet.items.length > 0 && !sheet.town;
  const isNextVenue =
    said.items.length === 0 &&
    sheet.items.length > 0 &&
    !sheet.town &&
    said.venue?.name &&
    sheet.venue?.name &&
    said.venue.name !== sheet.venue.name;
  return Boolean(isElsewhere || isTownHeading || isNextVenue);
}

function addTo(sheet: Sheet, said: Said, row: Row): void {
  const { title, place, address, notes } = said.heading;
  const isDated = said.days.length > 0;
  const headingPlace = isDated && (place || address) ? { name: place, address, town: null } : null;
  const venue = mergePlaces(said.venue, headingPlace);
  if (isDated && sheet.days.length === 0)
    Object.assign(sheet, { days: said.days, isRun: said.isRun, title, notes });
  sheet.town ??= said.town;
  sheet.hotel = mergePlaces(sheet.hotel, said.hotel);
  if (said.items.length === 0) sheet.venue = mergePlaces(sheet.venue, venue);
  for (const item of said.items) {
    const where = item.destination && item.place ? item.place : mergePlaces(venue, item.place);
    const isListedShow = isDated && (said.town !== null || where !== null) && (!item.title || !row.inTable);
    const type = item.type ?? (item.title ? null : typeOf(title)) ?? (isListedShow ? "show" : null);
    const isDateUnsure = isDated ? said.days.some(({ unsure }) => unsure) : sheet.days.length > 1;
    const doubts = isDateUnsure ? [...item.doubts, "date" as const] : item.doubts;
    sheet.items.push({ ...item, type, doubts, title: item.title || title, place: where });
  }
  sheet.rows.push(row);
}

/** Groups rows by day. A date governs the rows under it, and a new town starts a new sheet. */
export function toSheets(rows: Row[]): Sheet[] {
  let sheet = blankSheet();
  const sheets = [sheet];
  rows.forEach((row, index) => {
    if (row.isAside) return;
    const read = readRow(row);
    const isLabelled = row.fields.some(({ role }) => role);
    const isLoose = read.days.length + read.items.length === 0 && !isLabelled;
    const said = isLoose
      ? readLooseLine(read, row, sheet, index > 0 && sheet.rows.at(-1) === rows[index - 1])
      : read;
    if (!said || !(said.days.length + said.items.length > 0 || said.town || said.venue || said.hotel)) return;
    if (opensSheet(said, row, sheet)) sheets.push((sheet = blankSheet()));
    if (said.items.length > 0 && said.days.length + sheet.days.length === 0) {
      sheet.days = sheets.findLast(({ days }) => days.length > 0)?.days ?? [];
    }
    const isDayOff = said.items.length === 0 && NO_EVENT.test(row.source.replaceAll("  ", "\t"));
    const nothing = { title: "", place: null, address: null, town: null, notes: [] };
    addTo(sheet, isDayOff ? { ...said, town: known(said.town), venue: null, heading: nothing } : said, row);
  });
  return sheets;
}
