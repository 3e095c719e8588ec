import { joinWrapped, overlapOf } from "./header";
import { type Cell, heightOf, type Line, middleOf, textOf } from "./lines";
import { spreadOverRows } from "./mergedCells";
import { joinWrappedCells, type Placed, WRAP_PITCH } from "./wrappedCells";
import { BARE_DAY, DOTTED_PAIR, findDateMentions } from "../language/dateMentions";
import { opensWithLabel, type LabelRole, roleOf } from "../language/labels";
import { findTimes } from "../language/times";
import { UNDECIDED } from "../language/vocabulary";

/** `values` has a text for each column, and is null for a line that only stands among the table's rows. */
export type TableLine = { line: Line; values: string[] | null };

const MERGED_ROLES: (LabelRole | null)[] = ["date", "city", "region", "venue", "place", "hotel"];
const DAY_NAME = /^(?:day \d+|제 ?\d+ ?일차?|\d+ ?일차|(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*,?)$/i;

const hasDate = (text: string) => findDateMentions(text, [DOTTED_PAIR, BARE_DAY]).length > 0;
const middle = ({ line }: Placed) => middleOf(line);

/** Headings are often centred over text that is not, so full rows show how wide each column really is. */
function placeInColumns(header: Line, lines: Line[]): Placed[] {
  const full = lines.filter(({ cells }) => cells.length === header.cells.length);
  const columns = header.cells.map((heading, index): Cell => {
    const cells = [heading, ...full.flatMap((line) => line.cells[index] ?? [])].filter((cell) =>
      header.cells.every((other) => other === heading || overlapOf(cell, other) <= 0),
    );
    return {
      text: "",
      left: Math.min(...cells.map(({ left }) => left)),
      right: Math.max(...cells.map(({ right }) => right)),
    };
  });
  return lines.map((line) => {
    const values = columns.map(() => "");
    const levels = columns.map(() => middleOf(line));
    for (const cell of line.cells) {
      const overlaps = columns.map((column) => overlapOf(cell, column));
      const index = overlaps.indexOf(Math.max(...overlaps));
      values[index] = `${values[index]}\t${cell.text}`.trim();
      levels[index] = cell.middle ?? middleOf(line);
    }
    return { line: { ...line }, values, levels };
  });
}

function isRow({ line, values }: Placed, roles: (LabelRole | null)[]): boolean {
  if (line.cells.length < 2 || opensWithLabel(textOf(line))) return false;
  return values.some((value, index) => {
    const role = roles[index];
    if (role === "date" || role === "checkIn") {
      const hasOwnContent = values.some(
        (other, column) => other && !MERGED_ROLES.includes(roles[column] ?? null),
      );
      return hasDate(value) && (hasOwnContent || !roles.includes("title"));
    }
    return role !== "notes" && (findTimes(value, role === "time").length > 0 || UNDECIDED.test(value));
  });
}

/** Copies each centred, merged cell of a column into the rows that it spans. */
function fillMerged(lines: Placed[], rows: Placed[], column: number, isDate: boolean, height: number): void {
  // "Day 2" over its date is one cell, but two dates never are.
  const dated = isDate ? lines.filter(({ values }) => hasDate(values[column] ?? "")) : [];
  const isWhole = (part: Placed) => (dated.length > 0 ? dated : rows).includes(part);
  const cells: Placed[][] = [];
  const end = Math.max(...rows.map(middle)) + height * WRAP_PITCH;
  for (const placed of lines.filter((other) => other.values[column] && middle(other) < end)) {
    const above = cells.at(-1)?.at(-1);
    const isClose = above && middle(placed) - middle(above) < height * WRAP_PITCH;
    if (isClose && !(isWhole(placed) && cells.at(-1)?.some(isWhole))) cells.at(-1)?.push(placed);
    else cells.push([placed]);
  }
  const middles = cells.map((parts) => parts.reduce((sum, part) => sum + middle(part), 0) / parts.length);
  const { cellOfRow, error } = spreadOverRows(middles, rows.map(middle));
  const isExact = error < height * 0.7;
  const startsLow = (middles[0] ?? 0) > Math.min(...rows.map(middle)) + height;
  if (!isExact && !(isDate && startsLow && cells.flat().some((part) => !rows.includes(part)))) return;

  const texts = cells.map((parts) => parts.map(({ values }) => values[column] ?? "").reduce(joinWrapped));
  const doubts = cells.map((parts) => parts.flatMap(({ line }) => line.doubtfulWords));
  for (const part of cells.flat()) part.values[column] = "";
  rows.forEach((row, index) => {
    const cell = cellOfRow[index] ?? -1;
    const text = (row.values[column] = texts[cell] ?? "");
    const doubtful = (doubts[cell] ?? []).filter((word) => text.includes(word));
    row.line.isUnclear ||= !isExact;
    row.line.doubtfulWords = [...row.line.doubtfulWords, ...doubtful];
  });
}

/** A date under "Day 2" or "Friday", at the top of their cell, holds from that first line on. True if any was found. */
function liftDates(lines: Placed[], rows: Placed[], column: number): boolean {
  const filled = lines.filter(({ values }) => values[column]);
  const isDayName = (placed?: Placed) => DAY_NAME.test(placed?.values[column] ?? "");
  const opensRows = isDayName(rows[0]) && filled.filter(isDayName).every((placed) => rows.includes(placed));
  if (!opensRows || !hasDate(filled[1]?.values[column] ?? "")) return false;
  filled.forEach((upper, index) => {
    const lower = filled[index + 1];
    if (!lower || !isDayName(upper) || !hasDate(lower.values[column] ?? "")) return;
    upper.values[column] += ` ${lower.values[column]}`;
    lower.values[column] = "";
  });
  return true;
}

/** The row that a wrapped line belongs to: the one that it reaches over the smaller gaps. */
function rowOfWrap(lines: Placed[], rows: Placed[], index: number, height: number): Placed | undefined {
  const reach = (path: Placed[]) => {
    const steps = path.slice(0, path.findIndex((placed) => rows.includes(placed)) + 1);
    const gaps = steps.map((placed, step) => Math.abs(middle(placed) - middle(steps[step - 1] ?? placed)));
    return { row: steps.at(-1), gap: steps.length > 0 ? Math.max(...gaps) / height : Infinity };
  };
  const [up, down] = [reach(lines.slice(0, index + 1).reverse()), reach(lines.slice(index))];
  const nearer = down.gap < up.gap - 0.2 ? down : up;
  return nearer.gap < WRAP_PITCH ? nearer.row : undefined;
}

/** The lines under a header as whole rows: wrapped cells joined, and merged cells repeated. */
export function readTable(header: Line, body: Line[]): TableLine[] {
  const roles = header.cells.map(({ text }) => roleOf(text));
  const isInTable = ({ line }: Placed) =>
    !opensWithLabel(textOf(line)) &&
    (line.cells.length > 1 ||
      line.cells.every((cell) => header.cells.filter((heading) => overlapOf(cell, heading) > 0).length < 2));
  const placed = joinWrappedCells(placeInColumns(header, body), isInTable);
  const rows = placed.filter((line) => isRow(line, roles));
  const height = rows.map(({ line }) => heightOf(line)).sort((a, b) => a - b)[rows.length >> 1] ?? 1;
  // Where the dates stand at the top of their cells, so do the towns, even one that happens to look centred.
  const isTopAligned = liftDates(placed, rows, roles.indexOf("date"));
  roles.forEach((role, column) => {
    if (MERGED_ROLES.includes(role) && !isTopAligned)
      fillMerged(placed, rows, column, role === "date", height);
  });

  const lines = placed.filter(({ values }) => values.some(Boolean));
  const owners = lines.map((line, index) => {
    if (rows.includes(line)) return line;
    const text = textOf(line.line);
    const standsAlone = findDateMentions(text).length > 0 || opensWithLabel(text);
    return standsAlone && line.values[0] ? undefined : rowOfWrap(lines, rows, index, height);
  });
  return lines.flatMap((own, index): TableLine[] => {
    if (!owners[index]) return [{ line: own.line, values: null }];
    if (owners[index] !== own) return [];
    const parts = lines.filter((_, other) => owners[other] === own);
    const values = roles.map((_, column) =>
      parts.map((part) => part.values[column] ?? "").reduce(joinWrapped),
    );
    return [
      { line: { ...own.line, doubtfulWords: parts.flatMap(({ line }) => line.doubtfulWords) }, values },
    ];
  });
}
