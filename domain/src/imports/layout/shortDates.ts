import { type Line, textOf } from "./lines";
import { isSchedule, writesDottedDates } from "../language/dateHabits";
import { hasDate, opensWithDate } from "../language/sentences";

// "24-10" may be a score, and the 27 of "5 Mar 27 Club Nord" part of a name. They are dates when a whole list opens
// its lines with them, and are then written in the way that all other rules know.

const SHORTEST_LIST = 3;
const NO_TIME = String.raw`(?![\d:%]|[./-]\d| ?(?:[ap]\.?m|h|uhr)\b)`;
const OPENING = String.raw`(?<=^(?:[a-z]{2,3}\.?,? )?)`;
/** "7-30", "24-10", and "8-28-29" for two days. */
const DASHED = new RegExp(String.raw`${OPENING}([0-3]?\d)-([0-3]?\d)(?=(?:-[0-3]?\d)?${NO_TIME})`, "i");
const DOTTED = new RegExp(String.raw`${OPENING}([0-3]?\d)\.([0-3]?\d)(?!\.)${NO_TIME}`, "i");
const SHORT_YEAR = /(?<=^(?:[a-z]{3},? )?\d\d? [a-z]{3,9} )[0-3]\d(?= \D)/i;

/** "3-5 Rehearsal" and "11-1 Lunch" */
function mayBeHours(text: string): boolean {
  const [from = 0, until = 0] = DASHED.exec(text)?.slice(1).map(Number) ?? [];
  return (
    Math.max(from, until) <= 24 && [1, 2, 3, 4].includes(until - from + (until < from && from <= 12 ? 12 : 0))
  );
}

/** How to write out the dates that these cells open with, if the file has such a habit. */
function habitOf(cells: string[], lines: string[]): ((text: string) => string) | null {
  const dated = cells.filter(opensWithDate);
  const isHabit = ({ length }: string[]) => length >= Math.max(SHORTEST_LIST, dated.length * 0.8);
  const undated = (pattern: RegExp) => cells.filter((text) => pattern.test(text) && !hasDate(text));
  const dashed = undated(DASHED);
  if (isHabit(dashed) && !isSchedule(dashed) && dashed.filter(mayBeHours).length < dashed.length * 0.7)
    return (text) => text.replace(DASHED, "$1/$2");
  if (isHabit(undated(DOTTED)) && writesDottedDates(lines)) return (text) => text.replace(DOTTED, "$1/$2");
  const years = dated.flatMap((text) => SHORT_YEAR.exec(text) ?? []);
  const spread = Math.max(...years.map(Number)) - Math.min(...years.map(Number));
  return isHabit(years) && spread <= 1 ? (text) => text.replace(SHORT_YEAR, "20$&") : null;
}

export function withPlainDates(pages: Line[][]): Line[][] {
  const lines = pages.flat();
  const cells = lines.flatMap((line) => line.cells.map(({ text }) => text));
  const writeOut = habitOf(cells, lines.map(textOf));
  if (!writeOut) return pages;
  return pages.map((page) =>
    page.map((line) => ({
      ...line,
      cells: line.cells.map((cell) => ({ ...cell, text: writeOut(cell.text) })),
      doubtfulWords: line.doubtfulWords.map(writeOut),
    })),
  );
}
