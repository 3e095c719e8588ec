import type { Sheet } from "./sheets";
import type { Row } from "../layout/rows";

/** A heading such as "Berlin, 12–14 Oct" holds for the days under it. In a list of shows, each has its own town. */
export function carryOver(sheets: Sheet[]): void {
  let run: Sheet | undefined;
  sheets.forEach((sheet, index) => {
    const [before, after] = [sheets[index - 1], sheets[index + 1]];
    if (sheet.isRun && sheet.items.length === 0) run = sheet;
    if (sheet.town || sheet.venue?.town || sheet === run) return;
    const isListed = (other?: Sheet) => other?.rows.length === 1 && other.town !== null;
    if (run?.days.some(({ date }) => date === sheet.days[0]?.date)) {
      Object.assign(sheet, {
        town: run.town,
        venue: sheet.venue ?? run.venue,
        hotel: sheet.hotel ?? run.hotel,
      });
      sheet.rows.unshift(...run.rows);
    } else if (
      sheet.venue &&
      sheet.venue.name !== before?.venue?.name &&
      isListed(before) &&
      isListed(after ?? before)
    ) {
      sheet.town = "unknown";
    }
  });
}

/** "Date: 5 March 8pm, 6 March 6pm" followed by "Venue: …" names the venue of both. */
export function shareVenues(sheets: Sheet[]): void {
  const isDateLine = (row?: Row) => row !== undefined && !row.inTable && row.fields[0]?.role === "date";
  sheets.reduceRight((later, sheet) => {
    if (isDateLine(sheet.rows.at(-1)) && isDateLine(later.rows[0]) && !later.town)
      sheet.venue ??= later.venue;
    return sheet;
  });
}
