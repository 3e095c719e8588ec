import { joinWrapped, overlapOf } from "./header";
import { type Cell, heightOf, type Line, middleOf, textOf } from "./lines";
import { hadNoRoom } from "./wraps";
import { findDateMentions } from "../language/dateMentions";
import { findTown } from "../language/findTown";
import { opensWithLabel } from "../language/labels";
import { hasDate, hasTime, opensWithDate, opensWithTime } from "../language/sentences";

// A table without a header, whose rows take several lines:
//
//                     Salle Nord, Lille, France
//   5 September 2027
//                     with Glass Orchard
//
// Whether a date stands at the top, the middle or the foot of its row is decided once, by position alone. A
// schedule is read in the same way, with times in place of dates.

/** A date's line, and all the lines of its row. */
type Band = { dated: Line; lines: Line[] };

const OFF_CENTRE = 0.45;
const FARTHEST_LINE = 4;

/** "09.20 -" over "11.30" */
const endsInDash = (line?: Line) => /\d ?[-–~]$/.test(line?.cells[0]?.text ?? "");

/** Where the date that opens a line ends. */
function dateEdgeOf({ cells: [cell] }: Line): number | null {
  const [date] = cell && opensWithDate(cell.text) ? findDateMentions(cell.text) : [];
  return cell && date ? cell.left + ((cell.right - cell.left) * date.end) / cell.text.length : null;
}

function findTables(lines: Line[], isInTable: (line: Line) => boolean): Line[][] {
  const tables: Line[][] = [[]];
  lines.forEach((line, index) => {
    const belongs = isInTable(line);
    const drop = (line.top - (lines[index - 1] ?? line).bottom) / heightOf(line);
    if (!belongs || drop > FARTHEST_LINE || drop < -2) tables.push([]);
    if (belongs) tables.at(-1)?.push(line);
  });
  return tables;
}

/** The rows, if each date lies midway between the first and the last line of one. */
function centredBands(lines: Line[], dated: Line[]): Band[] | null {
  const bands: Band[] = [];
  let rest = lines;
  for (const date of dated) {
    const isMirror = (line: Line) =>
      Math.abs(middleOf(rest[0] ?? line) + middleOf(line) - 2 * middleOf(date)) < OFF_CENTRE * heightOf(date);
    const own = rest.slice(0, rest.findLastIndex(isMirror) + 1);
    if (!own.includes(date) || own.some((line) => line !== date && dated.includes(line))) return null;
    bands.push({ dated: date, lines: own });
    rest = rest.slice(own.length);
  }
  return bands;
}

function bandsOf(table: Line[], dated: Line[]): { bands: Band[]; isUnclear: boolean } {
  const at = dated.map((line) => table.indexOf(line));
  const [first = 0, last = 0] = [at[0], at.at(-1)];
  // A title over the table lines up with none of its columns.
  const columns = table.slice(first, last + 1).flatMap(({ cells }) => cells);
  const isInColumn = (line: Line) =>
    line.cells.every((cell) =>
      columns.some((other) => other !== cell && Math.abs(other.left - cell.left) < heightOf(line) / 3),
    );
  const start = table.slice(0, first).findLastIndex((line) => !isInColumn(line)) + 1;
  const trailing = table.slice(last + 1).findIndex((line) => !isInColumn(line));
  const end = trailing < 0 ? table.length : last + 1 + trailing;

  const centred = table.slice(0, first + 1).map((_, skipped) => centredBands(table.slice(skipped), dated));
  const showsLead = ({ dated: date, lines: [top] }: Band, index: number) =>
    top &&
    top !== date &&
    ((index === 0 && isInColumn(top)) || date.cells.length === 1 || (top.gap ?? 0) > (date.gap ?? 0) + 0.15);
  const middle = centred.find((bands) => bands?.some(showsLead));
  if (middle) return { bands: middle, isUnclear: false };
  const [hasLinesAbove, hasLinesBelow] = [start < first, end > last + 1];
  const isAtFoot = hasLinesAbove && !hasLinesBelow;
  const bands = dated.map((date, index) => ({
    dated: date,
    lines: isAtFoot
      ? table.slice((at[index - 1] ?? start - 1) + 1, table.indexOf(date) + 1)
      : table.slice(at[index], at[index + 1] ?? end),
  }));
  return { bands, isUnclear: hasLinesAbove && hasLinesBelow };
}

/** A row's cells, each with the lines that are stacked in it. */
function stacksOf({ lines }: Band): Cell[][] {
  const stacks: Cell[][] = [];
  for (const cell of lines.flatMap(({ cells }) => cells)) {
    const stack = stacks.find((other) => other.some((above) => overlapOf(above, cell) > 0));
    if (stack) stack.push(cell);
    else stacks.push([cell]);
  }
  return stacks;
}

/** "Royal Festival" over "Hall" is one name, unless some line of that column ends though there was room. */
function joinStack(stack: Cell[], all: Cell[][]): Cell {
  const whole = {
    text: "",
    left: Math.min(...stack.map(({ left }) => left)),
    right: Math.max(...stack.map(({ right }) => right)),
  };
  const column = all.filter((other) => other.some((cell) => overlapOf(cell, whole) > 0));
  const margin = Math.max(...column.flat().map(({ right }) => right));
  const isBroken = (other: Cell[], index: number) => {
    const [upper, lower] = [other[index - 1], other[index]];
    if (!upper || !lower) return false;
    // Nothing wraps into "Lille, France", or on from it.
    const [end, start] = [upper, lower].map(({ text }) => (text.includes(",") ? findTown(text) : null));
    return (
      end?.end === upper.text.length ||
      (start?.start === 0 && !upper.text.includes(",")) ||
      !hadNoRoom(upper, lower, margin)
    );
  };
  const hasBreak = (other: Cell[]) => other.some((_, index) => isBroken(other, index));
  const isAlwaysBroken =
    column.every(({ length }) => length > 1) && column.some(hasBreak) && !hasBreak(stack);
  const text = stack.reduce(
    (above, { text: own }, index) =>
      isBroken(stack, index) || (isAlwaysBroken && index === stack.length - 1)
        ? `${above}\n${own}`
        : joinWrapped(above, own),
    "",
  );
  return { ...whole, text };
}

/** Makes one line of each row. A row that holds a schedule or labels keeps its lines, under its date. */
function unfoldBand(band: Band, all: Cell[][]): Line[] {
  const { dated, lines } = band;
  const texts = lines.map(textOf);
  // In a picture, a line with a town of its own has lost its date.
  const towns = dated.scanned ? texts.flatMap((text) => findTown(text)?.town ?? []) : [];
  if (new Set(towns.flatMap(({ name, doubt }) => (doubt ? [] : name))).size > 1) return lines;
  if (
    texts.filter(hasTime).length > (endsInDash(dated) ? 2 : 1) ||
    texts.some((text) => opensWithLabel(text))
  ) {
    if (lines[0] === dated) return lines;
    const rest = lines.map((line) => (line === dated ? { ...line, cells: line.cells.slice(1) } : line));
    return [{ ...dated, cells: dated.cells.slice(0, 1) }, ...rest.filter(({ cells }) => cells.length > 0)];
  }
  const cells = stacksOf(band).map((stack) => joinStack(stack, all));
  const doubtfulWords = lines.flatMap((line) => line.doubtfulWords);
  return [{ ...dated, cells: cells.sort((a, b) => a.left - b.left), doubtfulWords }];
}

function joinRows(lines: Line[], opening: Set<Line>, isBeside: (line: Line) => boolean): Line[] {
  const replaced = new Map<Line, Line[]>();
  for (const table of findTables(lines, (line) => opening.has(line) || isBeside(line))) {
    const dated = table.filter((line) => opening.has(line));
    if (dated.length === 0 || dated.length === table.length) continue;
    const { bands, isUnclear } = bandsOf(table, dated);
    const stacks = bands.flatMap(stacksOf);
    for (const band of bands) {
      for (const line of band.lines) replaced.set(line, []);
      replaced.set(
        band.dated,
        unfoldBand(band, stacks).map((line) => ({ ...line, isUnclear, gap: null })),
      );
    }
  }
  return lines.flatMap((line) => replaced.get(line) ?? line);
}

export function joinBands(page: Line[]): Line[] {
  const leftOf = ({ cells }: Line) => cells[0]?.left ?? 0;
  const dated = page.filter((line) => dateEdgeOf(line) !== null);
  const edge = Math.min(...dated.flatMap((line) => dateEdgeOf(line) ?? []));
  const lines = joinRows(page, new Set(dated), (line) => leftOf(line) > edge);

  const isEnd = (line: Line, above?: Line) => endsInDash(above) && !endsInDash(line);
  const timed = lines.filter(
    (line, index) =>
      opensWithTime(line.cells[0]?.text ?? "") && !hasDate(textOf(line)) && !isEnd(line, lines[index - 1]),
  );
  const columns = timed.flatMap(({ cells }) => cells.slice(1).map(({ left }) => left));
  const isInColumn = (line: Line) =>
    columns.some((left) => Math.abs(left - leftOf(line)) < heightOf(line) / 3);
  return joinRows(
    lines,
    new Set(timed),
    (line) =>
      !hasDate(textOf(line)) &&
      (isInColumn(line) || (hasTime(textOf(line)) && isEnd(line, lines[lines.indexOf(line) - 1]))),
  );
}
