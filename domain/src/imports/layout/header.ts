import { type Cell, heightOf, type Line, middleOf, textOf } from "./lines";
import { typeOf } from "../language/eventTypes";
import { roleOf } from "../language/labels";

const LEADING_ROLES = new Set(["date", "time", "flight", "checkIn"]);

/** Whether a line names the columns of a schedule. */
export function isHeader(line: Line): boolean {
  if (line.cells.length < 2 || /\d\d|:/.test(textOf(line))) return false;
  const roles = line.cells.flatMap(({ text }) => roleOf(text) ?? []);
  const known = line.cells.filter(({ text }) => roleOf(text) ?? typeOf(text));
  return (
    roles.length >= 2 &&
    known.length >= line.cells.length / 2 &&
    roles.some((role) => LEADING_ROLES.has(role))
  );
}

export const joinWrapped = (upper: string, lower: string): string =>
  /\p{L}-$/u.test(upper) ? upper + lower : `${upper} ${lower}`.trim();

/** How far two cells overlap from side to side. Negative: the gap between them. */
export const overlapOf = (a: Cell, b: Cell): number => Math.min(a.right, b.right) - Math.max(a.left, b.left);

/** Joins headings that wrap, such as "Load-" over "in", to their header. */
export function joinHeaders(lines: Line[]): Line[] {
  const joined = new Set<Line>();
  const withWraps = lines.map((line, index) => {
    if (joined.has(line) || !isHeader(line)) return line;
    const isWrap = (other: Line) => {
      const drop = (middleOf(other) - middleOf(line)) / heightOf(line);
      return drop > -1.3 && drop < 1.9 && other.cells.every(({ text }) => /^\D{1,12}$/.test(text));
    };
    const stack = lines
      .slice(Math.max(0, index - 1), index + 2)
      .filter((other) => other === line || isWrap(other));
    const cells: Cell[] = [];
    for (const cell of stack.flatMap((other) => other.cells)) {
      const above = cells.find((other) => overlapOf(cell, other) > 0);
      if (above) above.text = joinWrapped(above.text, cell.text);
      else cells.push({ ...cell });
    }
    for (const other of stack) if (other !== line) joined.add(other);
    return { ...line, cells: cells.sort((a, b) => a.left - b.left) };
  });
  return withWraps.filter((line) => !joined.has(line));
}
