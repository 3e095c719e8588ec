import { cleanCell } from "./cells";
import { findColumns } from "./columns";
import { draftOfEntries } from "./draft";
import { findSheetEntries } from "./entries";
import { splitAtHeader } from "./headings";
import { createNameReader } from "./names";
import { toSheetRows } from "./rows";
import { withWholeDates } from "./splitDates";
import { createTourTowns } from "./towns";
import { hasHangul } from "../imports/language/text";
import { isWorthListing, type Occasion, tourName } from "../imports/readItinerary";
import { LIMITS } from "../limits";
import { Refusal } from "../refusal";
import type { SheetChoices, SheetDraft } from "../schemas/sheet";
import type { TourCopy } from "../schemas/tourRead";

export type SheetTour = Pick<TourCopy, "legs" | "parties" | "members">;

const MOST_COLUMNS = 100;

/** Turns one sheet's cells into a draft for a tour. It has no events if no column was found that gives any. */
export function readSheet(
  cells: string[][],
  tour: SheetTour,
  choices: SheetChoices,
  { today, fileName, newId }: Occasion,
  struckRows = new Set<number>(),
): SheetDraft {
  const cleaned = cells.map((row) => row.slice(0, MOST_COLUMNS).map(cleanCell));
  const struck = new Set(cleaned.filter((_, at) => struckRows.has(at)));
  const written = splitAtHeader(cleaned.filter((row) => row.some(Boolean)));
  const areStruck = [...written.above, ...written.body].map((row) => struck.has(row));
  const parts = withWholeDates(written);
  if (parts.body.filter((row) => row.filter(Boolean).length > 1).length > LIMITS.sheetRows)
    throw new Refusal("too_many_rows");

  const readNames = createNameReader(tour);
  const columns = findColumns(parts, (cell) => readNames(cell).partyIds.length > 0, choices.columns);
  const isKorean = (parts.headings.length > 0 ? parts.headings : (parts.body[0] ?? [])).some(hasHangul);
  const { rows, openDate } = toSheetRows(parts, columns, {
    today,
    isKorean,
    legs: tour.legs,
    dateOrder: choices.dateOrder,
  });
  const hasChosen = choices.columns !== undefined || choices.sheet !== undefined;
  if (!hasChosen && rows.every(({ days }) => days.length === 0)) throw new Refusal("no_dated_rows");

  const towns = createTourTowns(tour.legs);
  const marked = rows.map((row, at) => (areStruck[at] ? { ...row, isStruck: true } : row));
  const { entries, unread } = findSheetEntries(marked, columns, towns);
  return {
    name: tourName(null, fileName),
    ...draftOfEntries(entries, { towns, readNames, newId }),
    unreadLines: unread.map(({ source }) => source).filter(isWorthListing),
    layout: { sheetNames: [], sheet: 0, columns, openDate },
  };
}
