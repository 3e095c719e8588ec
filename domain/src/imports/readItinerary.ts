import { LIMITS } from "../limits";
import type { Draft } from "../schemas/import";
import { readConfirmation } from "./confirmation/readConfirmation";
import { withoutDateline } from "./itinerary/dateline";
import { dateDayHeadings } from "./itinerary/dayHeadings";
import { toLegsAndEvents } from "./itinerary/draft";
import { findEntries } from "./itinerary/entries";
import { joinParagraphs } from "./itinerary/paragraphs";
import { cut, hasWords, tidy } from "./language/text";
import { withCapitals } from "./layout/capitals";
import { withoutFurniture } from "./layout/furniture";
import { type Line, textOf } from "./layout/lines";
import { type Row, toRows } from "./layout/rows";
import { withPlainDates } from "./layout/shortDates";
import { type Statement, toStatements } from "./layout/statements";

export type Occasion = {
  /** Decides the year of dates that have none. */
  today: string;
  /** Names the tour if no heading does. */
  fileName: string;
  newId: () => string;
};

const SAME_SIZE = 0.88;
const TOUR_WORDS = /\btour\b|투어|콘서트/i;

/** The lines above the first event that are set largest, or failing that one that speaks of a tour. */
function headingOf(rows: Row[], unread: Row[]): Row[] {
  const isLegible = ({ source, doubtfulWords }: Row) => doubtfulWords.join("").length < source.length / 3;
  const candidates = unread
    .filter((row, index) => rows[index] === row && !row.isAside && row.fields.every(({ role }) => !role))
    .filter(
      (row) => /\p{L}{4}|[가-힣]{2}/u.test(row.source) && row.source.length <= LIMITS.name && isLegible(row),
    );
  const largest = Math.max(...candidates.map(({ height }) => height));
  const isLarge = ({ height }: Row) => height > largest * SAME_SIZE;
  const standsOut = rows.filter(isLarge).length < rows.length / 2;
  return standsOut
    ? candidates.filter(isLarge).slice(0, 2)
    : candidates.filter(({ source }) => TOUR_WORDS.test(source)).slice(-1);
}

export function tourName(heading: string | null | undefined, fileName: string): string {
  return cut(tidy(heading ?? ""), LIMITS.name) ?? cut(fileName.replace(/\.\w+$/, ""), LIMITS.name) ?? "";
}

export const isWorthListing = (line: string): boolean => hasWords(line) || /\d\D?\d/.test(line);

/** Turns statements into a draft, whether they were a page's lines or rows of cells. */
export function readStatements(statements: Statement[], { today, fileName, newId }: Occasion): Draft {
  const rows = joinParagraphs(withoutDateline(dateDayHeadings(toRows(statements, today))));
  const { entries, unread } = findEntries(rows);
  const heading = headingOf(rows, unread);
  return {
    name: tourName(heading.map(({ source }) => source).join(" "), fileName),
    ...toLegsAndEvents(entries, newId),
    unreadLines: unread
      .flatMap((row) => (heading.includes(row) ? [] : row.source.split("\n")))
      .filter(isWorthListing),
  };
}

/** Turns a file's lines into a draft by our own rules. Refuses a file in which they find no event. */
export function readItinerary(printed: Line[][], occasion: Occasion): Draft {
  const pages = withoutFurniture(printed);
  const bookings = readConfirmation(pages.flat(), occasion.today);
  if (bookings.length === 0)
    return readStatements(toStatements(withCapitals(withPlainDates(pages))), occasion);
  const read = new Set(bookings.flatMap(({ source }) => source.split("\n")));
  const lines = pages.flat().map((line) => textOf(line).replaceAll("\t", "  "));
  return {
    name: tourName(null, occasion.fileName),
    ...toLegsAndEvents(bookings, occasion.newId),
    unreadLines: lines.filter((line) => !read.has(line) && isWorthListing(line)),
  };
}
