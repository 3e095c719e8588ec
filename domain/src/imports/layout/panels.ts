import { isHeader } from "./header";
import { heightOf, type Line, textOf } from "./lines";
import { findDateMentions } from "../language/dateMentions";
import { findFlightNumber } from "../language/flights";
import { roleOf, splitAtColon } from "../language/labels";
import { hasTime, opensWithDate, opensWithTime } from "../language/sentences";
import { hasWords } from "../language/text";
import { findTimes } from "../language/times";

type Sides = { left: Line[]; right: Line[] };

function isScheduleItem(text: string): boolean {
  const times = findTimes(text);
  return opensWithTime(text) && hasWords(text.slice(times[0]?.end, times[1]?.start));
}

function opensWithPlaceLabel(text: string): boolean {
  const role = roleOf(splitAtColon(text)?.label ?? text.split("\t")[0] ?? "");
  return role === "venue" || role === "hotel";
}

const count = (lines: Line[], test: (text: string) => boolean) => lines.map(textOf).filter(test).length;

/** Two lists of dates, two schedules, or details of a place beside a schedule or another place. */
function arePanels({ left, right }: Sides): boolean {
  const both = (test: (text: string) => boolean) => Math.min(count(left, test), count(right, test));
  const isDatedItem = (text: string) =>
    opensWithDate(text) && hasWords(text.slice(findDateMentions(text)[0]?.end));
  const isDetailsBeside = (details: Line[], schedule: Line[]) =>
    count(schedule, isScheduleItem) >= 3 &&
    count(details, opensWithPlaceLabel) > 0 &&
    // A centred "Venue: Lido" over a narrow schedule stands beside nothing.
    details.some((line) => schedule.some(({ top, bottom }) => top < line.bottom && line.top < bottom)) &&
    details.some((line) => /^\D+:/.test(textOf(line)) || !schedule.some(({ top }) => top === line.top));
  const hasFlights = count(left, (text) => findFlightNumber(text) !== null) > 1;
  return (
    both(isDatedItem) >= 2 ||
    (both(isScheduleItem) >= 2 && both(opensWithDate) > 0) ||
    (both(isScheduleItem) >= 3 && !hasFlights) ||
    both(opensWithPlaceLabel) > 0 ||
    isDetailsBeside(left, right) ||
    isDetailsBeside(right, left)
  );
}

function splitAt(lines: Line[], gutter: number): Sides {
  const side = (isRight: boolean) =>
    lines
      .map((line) => ({ ...line, cells: line.cells.filter(({ left }) => left >= gutter === isRight) }))
      .filter(({ cells }) => cells.length > 0);
  return { left: side(false), right: side(true) };
}

/** A table's columns are no panels, unless its heading starts over. */
function cutsTable(lines: Line[], gutter: number): boolean {
  return lines.filter(isHeader).some(({ cells }) => {
    const firstOnRight = cells.find(({ left }) => left >= gutter);
    return firstOnRight && firstOnRight.text !== cells[0]?.text;
  });
}

/** Puts a ticket's Return below its Outbound, if they stand side by side. */
export function unfoldRoundTrip(lines: Line[]): Line[] {
  const start = lines.findIndex((line) =>
    /^(?:out(?:bound|ward)|depart|가는)[^\t]*\t(?:inbound|return|오는)[^\t]*$/i.test(textOf(line)),
  );
  const [top, back] = [lines[start], lines[start]?.cells[1]];
  if (!top || !back) return lines;
  const gutter = back.left - heightOf(top);
  const end = lines.findIndex(
    ({ cells }, index) => index > start && cells.some(({ left, right }) => left < gutter && right > gutter),
  );
  const run = lines.slice(start, end < 0 ? undefined : end);
  const { left, right } = splitAt(run, gutter);
  const areJourneys = count(left, hasTime) > 0 && count(right, hasTime) > 0;
  return areJourneys
    ? [...lines.slice(0, start), ...left, ...right, ...lines.slice(start + run.length)]
    : lines;
}

/** Puts panels that stand side by side one below the other, as a person would read them. */
export function unfoldPanels(lines: Line[]): Line[] {
  const tried = new Set<string>();
  for (const [index, line] of lines.entries()) {
    for (const [column, cell] of line.cells.entries()) {
      const rest = textOf({ cells: line.cells.slice(column) });
      if (!opensWithDate(rest) && !isScheduleItem(rest) && !opensWithPlaceLabel(rest)) continue;
      const gutter = cell.left - heightOf(line) * 0.8;
      const crosses = ({ cells }: Line) => cells.some(({ left, right }) => left < gutter && right > gutter);
      const start = lines.slice(0, index).findLastIndex(crosses) + 1;
      const length = lines.slice(start).findIndex(crosses);
      const run = lines.slice(start, length < 0 ? undefined : start + length);
      const sides = splitAt(run, gutter);
      const key = `${start} ${run.length} ${sides.left.flatMap(({ cells }) => cells).length}`;
      if (tried.has(key)) continue;
      tried.add(key);
      if (sides.left.length === 0 || cutsTable(run, gutter) || !arePanels(sides)) continue;
      const below = lines.slice(start + run.length);
      return [...lines.slice(0, start), ...[sides.left, sides.right, below].flatMap(unfoldPanels)];
    }
  }
  return lines;
}
