import { fullDatesIn, spelledOut } from "./cells";
import type { Column } from "./columns";
import { type Calendar, type DateCell, readDateCells } from "./dates";
import type { Parts } from "./headings";
import { findDateMentions, monthOfHeading } from "../imports/language/dateMentions";
import { findTown } from "../imports/language/findTown";
import { ASIDE_WORDS, CANCELLED } from "../imports/language/vocabulary";
import { idInput } from "../inputs/fields";
import type { DoubtReason } from "../schemas/doubt";
import type { ColumnRole } from "../schemas/sheet";
import { daysBetween, shiftDate } from "../time/dates";

export type Cells = Partial<Record<ColumnRole, string>>;

export type SheetRow = {
  /** By role, without the empty ones. Columns of one role are joined by line breaks. */
  cells: Cells;
  timed: { heading: string; text: string }[];
  source: string;
  /** Several for "5–7 March". None if the row has no date that can be read. */
  days: { date: string; doubt: DoubtReason | null }[];
  /** A time in the date's own cell. */
  timeOfDate: string;
  endDate: string | null;
  /** Its city is that of a row above, on another day, in a sheet that otherwise writes it on each. */
  isCityGuessed: boolean;
  /** The event that it was exported from. */
  eventId: string | null;
  /** Some of its text has a line through it. */
  isStruck?: boolean;
};

const DITTO = /^(?:["”〃]|''|ditto|same(?: as above)?|상동)$/i;
/** ＧＭＰ, as an East Asian keyboard can type it. */
const FULL_WIDTH = /[\uff01-\uff5e]+/g;
const TICK = /^(?:y|yes|true|x|1|o|예|✓)$/i;
const LONGEST_RUN_DAYS = 14;

function toCells(row: string[], columns: Column[]): Pick<SheetRow, "cells" | "timed" | "source" | "eventId"> {
  const [cells, timed]: [Cells, SheetRow["timed"]] = [{}, []];
  const id = row[columns.findIndex(({ role }) => role === "id")];
  const eventId = (id && idInput.safeParse(id).data) || null;
  for (const [at, { role, heading }] of columns.entries()) {
    const text = eventId
      ? row[at]
      : row[at]?.replace(/[^\S\n]+/g, " ").replace(FULL_WIDTH, (letters) => letters.normalize("NFKC"));
    if (!text) continue;
    if (role === "timed") timed.push({ heading, text });
    else if (role === "cancelled" && TICK.test(text) && CANCELLED.test(heading)) cells[role] = heading;
    else cells[role] = cells[role] ? `${cells[role]}\n${text}` : text;
  }
  const source = row.filter((text) => text && text !== id && text !== cells.pins).join(" | ");
  return { cells, timed, eventId, source };
}

/** Whether a column is filled only where its value changes, so that a value plainly governs the rows below it. */
function isWrittenOnce(rows: { cells: Cells }[], role: ColumnRole): boolean {
  return rows.every(({ cells }, at) => !cells[role] || cells[role] !== rows[at - 1]?.cells[role]);
}

function daysOf({ dates }: DateCell): SheetRow["days"] {
  const [first, last] = dates;
  if (!first || !last) return dates.map(({ date, doubt }) => ({ date, doubt }));
  const length = Math.min(daysBetween(first.date, last.date) + 1, LONGEST_RUN_DAYS);
  const all = last.endsRange
    ? Array.from({ length }, (_, day) => shiftDate(first.date, day))
    : dates.map(({ date }) => date);
  return all.map((date) => ({ date, doubt: first.doubt ?? "one_of_several_days" }));
}

/** Gives each row its cells by role, and the date and city that govern it. */
export function toSheetRows({ above, body }: Parts, columns: Column[], calendar: Calendar) {
  const has = (...roles: ColumnRole[]) => columns.some(({ role }) => roles.includes(role));
  let upper: string[] = [];
  const lines = [...above.map((row) => [row.filter(Boolean).join(" ")]), ...body].map((written) => {
    const row = (upper = written.map((text, at) => (DITTO.test(text) ? (upper[at] ?? "") : text)));
    const own = toCells(written, columns);
    const line = own.eventId || row.every((text, at) => text === written[at]) ? own : toCells(row, columns);
    // A title, a footer or a day's heading is no event, whichever column it stands in.
    return row.filter(Boolean).length > 1
      ? { ...line, isAlone: false }
      : { ...line, cells: {} as Cells, timed: [], isAlone: true };
  });

  const texts = lines.flatMap(({ cells, source, isAlone }, at) => {
    const end = [cells.endLocal, cells.arrival].find((text) => text && fullDatesIn(text).length > 0);
    if (!isAlone)
      return [
        cells.date ? `${spelledOut(cells.date)}${cells.weekday ? ` (${cells.weekday})` : ""}` : "",
        cells.endDate ?? end ?? "",
      ];
    const next = lines.find((line, index) => index > at && !line.isAlone);
    // A heading gives the year or the month, or the date of the rows below it that have none.
    const counts =
      findDateMentions(source).length > 0
        ? !next?.cells.date
        : at < above.length || at === 0 || monthOfHeading(source);
    return [next && counts && !ASIDE_WORDS.test(source) ? source : "", ""];
  });
  const { cells: dated, openDate } = readDateCells(texts, calendar);

  const listsEvents = has("title", "type", "flightNumber", "startLocal");
  const [datesGovern, citiesGovern] = [
    isWrittenOnce(lines, "date"),
    has("title", "type") && isWrittenOnce(lines, "city"),
  ];
  let days: SheetRow["days"] = [];
  let where: Cells & { on?: string } = {};
  const rows = lines.map(({ isAlone, ...line }, at): SheetRow => {
    const [own, end] = [dated[2 * at], dated[2 * at + 1]];
    if (own && (!isAlone || own.dates.length > 0)) days = daysOf(own);
    const on = days[0]?.date;
    const isOtherCity = Boolean(line.cells.city && line.cells.city !== where.city);
    const headed = isAlone && own?.dates.length && findTown(own.rest);
    if (line.cells.city)
      where = {
        city: line.cells.city,
        region: line.cells.region ?? (isOtherCity ? undefined : where.region),
        on,
      };
    else if (headed && headed.stands === "apart")
      where = { city: own.rest.slice(headed.start, headed.end), on };
    const isDateSure = own || (listsEvents && datesGovern && (!isOtherCity || has("title")));
    return {
      ...line,
      cells: isAlone ? {} : { ...line.cells, city: where.city, region: where.region },
      days: days.map(({ date, doubt }) => ({ date, doubt: isDateSure ? doubt : "from_another_line" })),
      timeOfDate:
        /\d/.test(own?.rest ?? "") && !/^(?:0?0:00(?::00)?|12:00(?::00)? ?am)\b/i.test(own?.rest ?? "")
          ? (own?.rest ?? "")
          : "",
      endDate: end?.dates[0]?.date ?? null,
      isCityGuessed: !line.cells.city && where.on !== on && !(citiesGovern && has("city")),
    };
  });
  return { rows, openDate };
}
