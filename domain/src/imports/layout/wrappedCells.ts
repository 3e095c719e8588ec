import { joinWrapped } from "./header";
import { type Cell, heightOf, type Line, middleOf } from "./lines";
import { hasDate, hasTime } from "../language/sentences";
import { UNDECIDED } from "../language/vocabulary";

/** A line of a table, with its text for each column, and how far down the page each stands. */
export type Placed = { line: Line; values: string[]; levels?: number[] };

/** The lines of one cell. */
type Stack = { column: number; parts: Placed[] };

/** Lines of one wrapped cell lie at most this many text heights apart. */
export const WRAP_PITCH = 2.2;
const SAME_PITCH = 1.15;
const SAME_LEVEL = 0.45;

const textOf = ({ column, parts }: Stack) =>
  parts.map(({ values }) => values[column] ?? "").reduce(joinWrapped);
const levelsOf = ({ column, parts }: Stack) =>
  parts.map(({ line, levels }) => levels?.[column] ?? middleOf(line));
const topOf = (stack: Stack) => Math.min(...levelsOf(stack));
const centreOf = (stack: Stack) => (topOf(stack) + Math.max(...levelsOf(stack))) / 2;

/** In each column, the lines that follow each other at the table's tightest pitch. */
function stacksOf(lines: Placed[], height: number): Stack[] {
  const columns = (lines[0]?.values ?? []).map((_, column) => lines.filter(({ values }) => values[column]));
  const pitchAt = (parts: Placed[], index: number) => {
    const [upper = -Infinity, lower = 0] =
      index > 0 ? levelsOf({ column: columns.indexOf(parts), parts: parts.slice(index - 1, index + 1) }) : [];
    return lower - upper;
  };
  const pitches = columns.flatMap((parts) => parts.map((_, index) => pitchAt(parts, index)));
  const tight = Math.min(
    WRAP_PITCH * height,
    SAME_PITCH * Math.min(...pitches.filter((pitch) => pitch > height)),
  );
  return columns.flatMap((parts, column) => {
    const stacks: Stack[] = [];
    parts.forEach((part, index) => {
      if (pitchAt(parts, index) < tight) stacks.at(-1)?.parts.push(part);
      else stacks.push({ column, parts: [part] });
    });
    return stacks;
  });
}

/** Whether rows lie as close as the lines within a cell, so that the gaps tell nothing. */
function runTogether(stacks: Stack[]): boolean {
  const holdsTwo = ({ column, parts }: Stack) => {
    const texts = parts.map(({ values }) => values[column] ?? "");
    return (
      texts.filter(hasDate).length > 1 ||
      texts.filter(
        (text) =>
          (hasTime(text) || UNDECIDED.test(text) || (/^\d{4}$/.test(text) && !hasDate(texts.join(" ")))) &&
          !/[-–~]$/.test(text),
      ).length > 1
    );
  };
  const dated = stacks.filter((stack) => hasDate(textOf(stack)));
  const spansTwo = ({ parts }: Stack) =>
    dated.filter(
      (date) => date.column === dated[0]?.column && date.parts.some((part) => parts.includes(part)),
    ).length > 1;
  return stacks.some((stack) => stack.parts.length > 1 && (holdsTwo(stack) || spansTwo(stack)));
}

/**
 * Makes one line of each wrapped cell, such as "26" over "Mar" or "4:30" over "PM". The cells then stand at their
 * tops or at their centres, whichever brings more of the table's cells level with each other.
 */
export function joinWrappedCells(all: Placed[], isInTable: (placed: Placed) => boolean): Placed[] {
  const lines = all.filter(isInTable);
  const height = lines.map(({ line }) => heightOf(line)).sort((a, b) => a - b)[lines.length >> 1] ?? 1;
  const stacks = stacksOf(lines, height);
  if (stacks.every(({ parts }) => parts.length === 1) || runTogether(stacks)) return all;

  const [byTop = [], byCentre = []] = [topOf, centreOf].map((levelOf) => {
    const rows: { level: number; stacks: Stack[] }[] = [];
    for (const stack of [...stacks].sort((a, b) => levelOf(a) - levelOf(b))) {
      const row = rows.at(-1);
      if (row && levelOf(stack) - row.level < SAME_LEVEL * height) row.stacks.push(stack);
      else rows.push({ level: levelOf(stack), stacks: [stack] });
    }
    return rows;
  });
  const joined = (byCentre.length < byTop.length ? byCentre : byTop).flatMap(
    ({ level, stacks: own }): Placed[] => {
      const parts = own.flatMap((stack) => stack.parts);
      const [first] = parts;
      if (!first) return [];
      const values = first.values.map((_, column) =>
        own
          .filter((stack) => stack.column === column)
          .map(textOf)
          .join(" "),
      );
      const cells = values.filter(Boolean).map((text): Cell => ({ text, left: 0, right: 0 }));
      const doubtfulWords = parts.flatMap(({ line }) => line.doubtfulWords);
      return [
        {
          values,
          line: { ...first.line, cells, doubtfulWords, top: level - height / 2, bottom: level + height / 2 },
        },
      ];
    },
  );
  return [...joined, ...all.filter((placed) => !isInTable(placed))].sort(
    (a, b) => middleOf(a.line) - middleOf(b.line),
  );
}
