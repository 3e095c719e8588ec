import { readTimeCell, spelledOut, withoutTba } from "./cells";
import { type Parts, roleOfHeading } from "./headings";
import { findWhere } from "../imports/language/addresses";
import { findDateMentions, weekdayOf } from "../imports/language/dateMentions";
import { isActivity, typeOf } from "../imports/language/eventTypes";
import { findTown } from "../imports/language/findTown";
import { airportCodesIn, findFlightNumber } from "../imports/language/flights";
import { roleOf } from "../imports/language/labels";
import { regionsNamed } from "../imports/language/regions";
import { hasWords } from "../imports/language/text";
import { HOTEL_WORDS, NO_SHOW, VENUE_WORDS } from "../imports/language/vocabulary";
import type { ColumnRole, SheetLayout } from "../schemas/sheet";

export type Column = SheetLayout["columns"][number];
type Test = (cell: string) => unknown;

const SAMPLED_CELLS = 24;
const EXAMPLES = 3;

const isDate: Test = (cell) => findDateMentions(spelledOut(cell)).length > 0;
const mayBeTime: Test = (cell) => readTimeCell(cell).times.length > 0;
/** 12.50 and 800 may as well be a price and a capacity. */
const isTime: Test = (cell) =>
  mayBeTime(cell) && !/^[\d.,]+$/.test(spelledOut(cell)) && !readTimeCell(cell).remark;
const isWeekday: Test = (cell) => /^(?:[a-z]{3,9}\.?|.(?:요일)?)$/i.test(cell) && weekdayOf(cell) !== null;
const isAirport: Test = (cell) => airportCodesIn(cell)[0] === cell;
const isTown: Test = (cell) => {
  const found = findTown(cell);
  return found?.stands === "apart" && found.end - found.start > cell.length - 3;
};

/** The first that most of a column's cells fit is its role, unless another column has that. */
const BY_CONTENT: [ColumnRole, Test, share?: number][] = [
  ["date", isDate],
  ["weekday", isWeekday],
  ["startLocal", isTime],
  ["endLocal", isTime],
  ["flightNumber", (cell) => findFlightNumber(cell)?.written === cell],
  ["region", (cell) => regionsNamed(cell).length > 0, 0.8],
  ["origin", isAirport],
  ["destinationName", isAirport],
  ["title", isActivity],
  ["city", isTown],
  ["address", (cell) => findWhere(cell).address],
  ["hotel", (cell) => HOTEL_WORDS.test(cell), 0.6],
  ["locationName", (cell) => VENUE_WORDS.test(cell), 0.2],
];

const MAY_REPEAT: ColumnRole[] = ["ignored", "timed", "region", "notes", "partyIds", "connectedUserIds"];
/** What the second column of a kind holds. */
const SECOND: Partial<Record<ColumnRole, ColumnRole>> = {
  date: "endDate",
  startLocal: "endLocal",
  title: "notes",
  locationName: "address",
};

/** A heading such as Depart, Day or Check-in has several meanings, and its cells tell which. */
function roleUnder(
  heading: string,
  most: (test: Test, share?: number) => boolean,
  named: (ColumnRole | undefined)[],
): ColumnRole | undefined {
  const role = roleOfHeading(heading);
  // Our own export means each heading as it stands.
  if (role && named.includes("id")) return role;
  const holdsTimes = most(mayBeTime) && !most(isDate);
  switch (role) {
    case undefined:
      if (/^(?:name|이름)$/i.test(heading) && (named.includes("flightNumber") || named.includes("origin")))
        return "connectedUserIds";
      return typeOf(heading.replaceAll("_", " ")) && (holdsTimes || !most(Boolean)) ? "timed" : undefined;
    case "date":
    case "endDate":
      if (most(isWeekday)) return "weekday";
      if (holdsTimes && typeOf(heading)) return "timed";
      if (holdsTimes && most(isTime)) return "startLocal";
      return /^day/i.test(heading) && !most(isDate) ? "ignored" : role;
    case "origin":
      return most(isDate) ? "date" : holdsTimes ? "departure" : role;
    case "destinationName":
      return most(mayBeTime) ? "arrival" : most(isDate) ? "endDate" : role;
    case "locationName":
      return roleOf(heading) === "place" && !named.includes("city") && most(isTown) ? "city" : role;
    case "connectedUserIds":
      return most((cell) => /^\d+ ?\S*$/.test(cell)) ? "ignored" : role;
    default:
      return role;
  }
}

/** Recognises each column by its heading, or else by its cells. The planner's `chosen` roles outrank both. */
export function findColumns({ headings, body }: Parts, isKnownName: Test, chosen?: ColumnRole[]): Column[] {
  const full = body.filter((row) => row.filter(Boolean).length > 1);
  const width = Math.max(headings.length, ...full.map((row) => row.findLastIndex(Boolean) + 1));
  const columns = Array.from({ length: width }, (_, at) => {
    const written = [...new Set(full.map((row) => row[at] ?? ""))]
      .filter(Boolean)
      .slice(0, SAMPLED_CELLS)
      .map((cell) => cell.slice(0, 120));
    const cells = written.filter((cell) => withoutTba(cell) && !NO_SHOW.test(cell));
    const most = (test: Test, share = 0.5) =>
      cells.length > 0 && cells.filter(test).length >= cells.length * share;
    const heading = headings[at] ?? "";
    const role = chosen ? (chosen[at] ?? "ignored") : roleUnder(heading, most, headings.map(roleOfHeading));
    return { heading, examples: written.slice(0, EXAMPLES), role, isGuessed: false, most };
  });
  const has = (role: ColumnRole) => columns.some((column) => column.role === role);

  if (!chosen) {
    for (const [at, column] of columns.entries()) {
      if (column.role === "address" && columns[at - 1]?.role === "hotel") column.role = "hotelAddress";
      const { role } = column;
      if (role && !MAY_REPEAT.includes(role) && columns.slice(0, at).some((other) => other.role === role)) {
        const second = SECOND[role] ?? "ignored";
        column.role = has(second) && !MAY_REPEAT.includes(second) ? "ignored" : second;
        column.isGuessed = true;
      }
      if ((role === "startLocal" || role === "departure") && !has("date") && column.most(isDate))
        column.role = "date";
    }
    for (const column of columns.filter(({ role }) => !role)) {
      const byContent = () =>
        BY_CONTENT.find(([role, test, share]) => !has(role) && column.most(test, share))?.[0];
      if (has("timed") && column.heading && column.most(isTime) && !column.most(isDate))
        column.role = "timed";
      else column.role = column.most(isKnownName) && !has("partyIds") ? "partyIds" : byContent();
      column.isGuessed = column.role !== undefined;
    }
    // Without a title or a venue there would be no event, so the first column of names is taken for one.
    const names = columns.find(({ role, most }) => !role && most(hasWords));
    if (
      names &&
      !has("locationName") &&
      (!names.heading || !(has("title") || has("origin") || has("flightNumber")))
    )
      Object.assign(names, { role: "locationName", isGuessed: true });
  }
  return columns.map(({ heading, examples, role = "ignored", isGuessed }) => ({
    heading,
    examples,
    role,
    isGuessed,
  }));
}
