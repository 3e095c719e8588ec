import { overlapOf } from "./header";
import { type Cell, type Line, textOf } from "./lines";
import { findDateMentions } from "../language/dateMentions";
import { findTown } from "../language/findTown";
import { findFlightNumber } from "../language/flights";
import { hasDate, hasTime, undatedWords } from "../language/sentences";
import { hasWords, tidy, without } from "../language/text";

function isDate({ text }: Cell): boolean {
  const dates = findDateMentions(text);
  return dates.length === 1 && !/\d/.test(without(text, dates)) && !hasWords(without(text, dates));
}

/** Turns a grid with a column for each date into one list a date. Labels at its left are repeated in each. */
export function unfoldGrids(lines: Line[]): Line[] {
  const start = lines.findIndex(
    ({ cells }, index) =>
      cells.filter(isDate).length >= Math.max(2, cells.length - 1) &&
      !hasDate(textOf(lines[index + 1] ?? { cells })),
  );
  const top = lines[start];
  if (!top) return lines;
  const dates = top.cells.filter(isDate);
  const endsGrid = (line: Line) =>
    hasDate(textOf(line)) ||
    line.cells.some((cell) => dates.filter((date) => overlapOf(cell, date) > 0).length > 1);
  const below = lines.slice(start + 1);
  const body = below.slice(0, below.some(endsGrid) ? below.findIndex(endsGrid) : undefined);

  const isLabel = (cell: Cell, index: number) => index === 0 && dates.every(({ left }) => cell.right < left);
  const dateOver = (cell: Cell) => dates.reduce((a, b) => (overlapOf(cell, b) > overlapOf(cell, a) ? b : a));
  const lists = dates.flatMap((date) => [
    { ...top, cells: [date] },
    ...body
      .map((line) => ({
        ...line,
        cells: line.cells.filter((cell, index) => isLabel(cell, index) || dateOver(cell) === date),
      }))
      .filter(({ cells }) => !cells.every(isLabel)),
  ]);
  const loose = body.filter(({ cells }) => cells.every(isLabel));
  return [...lines.slice(0, start), ...lists, ...loose, ...unfoldGrids(below.slice(body.length))];
}

/** "5일(금) 오후 8시 / 6일(토) 오후 6시" or "5 Mar Leeds • 6 Mar York" becomes a line for each date. */
export function splitListedDays(line: Line): Line[] {
  for (const cell of line.cells) {
    const dates = findDateMentions(cell.text);
    const parts = dates.map(({ start }, index) => cell.text.slice(start, dates[index + 1]?.start));
    const isSeparated = dates.slice(1).every(({ link }) => /(?:[/,;&|•·]|and)\s*$/.test(link));
    if (parts.length < 2 || !isSeparated || findFlightNumber(textOf(line))) continue;
    if (!parts.every(hasTime) && !parts.every((part) => findTown(undatedWords(part)))) continue;
    // A venue after the last time is that of every date.
    const tail = parts.slice(0, -1).map(undatedWords).some(hasWords)
      ? ""
      : tidy(undatedWords(parts.at(-1) ?? ""));
    const lead = cell.text.slice(0, dates[0]?.start);
    return parts.map((part, index) => ({
      ...line,
      cells: line.cells.map((other) =>
        other === cell ? { ...cell, text: lead + part + (index < parts.length - 1 ? tail : "") } : other,
      ),
    }));
  }
  return [line];
}
