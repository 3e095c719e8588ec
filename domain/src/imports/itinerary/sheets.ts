import type { Item } from "./entry";
import { type Day, readRow, type RowFacts } from "./readRow";
import { monthOfHeading } from "../language/dateMentions";
import type { Place } from "../language/routes";
import { isSameTown, type Town, townOfAddress } from "../language/towns";
import { HOTEL_WORDS, NO_EVENT, typeOf } from "../language/vocabulary";
import { isDoubtful, type Row } from "../layout/rows";

/** What a file says about one day in one place, gathered from a date's line and the lines around it. */
export type Sheet = Pick<RowFacts, "days" | "isRun" | "town" | "venue" | "hotel"> & {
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
function readLooseLine(facts: RowFacts, row: Row, sheet: Sheet, followsSheet: boolean): RowFacts | null {
  const { title, place, address, town } = facts.heading;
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
    ...facts,
    town: isTownHeading ? town : null,
    venue: isHotel ? null : where,
    hotel: isHotel ? where : null,
  };
}

function opensSheet(facts: RowFacts, row: Row, sheet: Sheet): boolean {
  const isElsewhere = facts.town && sheet.town && !isSameTown(known(facts.town), known(sheet.town));
  if (facts.days.length > 0 && sheet.days.length > 0) {
    return (
      datesIn(facts.days) !== datesIn(sheet.days) ||
      Boolean(isElsewhere) ||
      (facts.items.length === 0 && (row.inTable || sheet.items.length === 0))
    );
  }
  const isTownHeading =
    facts.heading.town !== null && facts.items.length === 0 && sheet.items.length > 0 && !sheet.town;
  const isNextVenue =
    facts.items.length === 0 &&
    sheet.items.length > 0 &&
    !sheet.town &&
    facts.venue?.name &&
    sheet.venue?.name &&
    facts.venue.name !== sheet.venue.name;
  return Boolean(isElsewhere || isTownHeading || isNextVenue);
}

function addTo(sheet: Sheet, facts: RowFacts, row: Row): void {
  const { title, place, address, notes } = facts.heading;
  const isDated = facts.days.length > 0;
  const headingPlace = isDated && (place || address) ? { name: place, address, town: null } : null;
  const venue = mergePlaces(facts.venue, headingPlace);
  if (isDated && sheet.days.length === 0)
    Object.assign(sheet, { days: facts.days, isRun: facts.isRun, title, notes });
  sheet.town ??= facts.town;
  sheet.hotel = mergePlaces(sheet.hotel, facts.hotel);
  if (facts.items.length === 0) sheet.venue = mergePlaces(sheet.venue, venue);
  for (const item of facts.items) {
    const where = item.destination && item.place ? item.place : mergePlaces(venue, item.place);
    const isListedShow = isDated && (facts.town !== null || where !== null) && (!item.title || !row.inTable);
    const type = item.type ?? (item.title ? null : typeOf(title)) ?? (isListedShow ? "show" : null);
    const isDateUnsure = isDated ? facts.days.some(({ unsure }) => unsure) : sheet.days.length > 1;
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
    const facts = isLoose
      ? readLooseLine(read, row, sheet, index > 0 && sheet.rows.at(-1) === rows[index - 1])
      : read;
    if (!facts || !(facts.days.length + facts.items.length > 0 || facts.town || facts.venue || facts.hotel))
      return;
    if (opensSheet(facts, row, sheet)) sheets.push((sheet = blankSheet()));
    if (facts.items.length > 0 && facts.days.length + sheet.days.length === 0) {
      sheet.days = sheets.findLast(({ days }) => days.length > 0)?.days ?? [];
    }
    const isDayOff = facts.items.length === 0 && NO_EVENT.test(row.source.replaceAll("  ", "\t"));
    const nothing = { title: "", place: null, address: null, town: null, notes: [] };
    addTo(
      sheet,
      isDayOff ? { ...facts, town: known(facts.town), venue: null, heading: nothing } : facts,
      row,
    );
  });
  return sheets;
}
