import { findDates, type FoundDate } from "../language/calendar";
import { findDateMentions } from "../language/dateMentions";
import { isProse } from "../language/sentences";
import { blankedOut, hasWords, type Span } from "../language/text";
import { findTimes, type FoundTime } from "../language/times";
import { anyOf, ASIDE_WORDS } from "../language/vocabulary";
import { overlapOf } from "../layout/header";
import { type Cell, type Line, textOf } from "../layout/lines";
import { isAside } from "../layout/rows";

/** Which end of a journey a label names. `other`: its value is about something else, such as boarding. */
export type LabelledEnd = "from" | "to" | "other" | null;

/** One cell of a confirmation. `words` is its text without dates and times, and `end` what its label says of it. */
export type Piece = Cell & {
  row: number;
  line: Line;
  words: string;
  end: LabelledEnd;
  dates: FoundDate[];
  times: (FoundTime & { kind: LabelledEnd })[];
};

const ENDS: [LabelledEnd, RegExp][] = [
  [
    "other",
    anyOf(
      `duration, (flight|flying|travel|journey|total) time, boarding(?!\\s(at|point|station|from|pass)), check in, closes?, opens?,
       bag drop, layover, stopover, (transfer|connection|waiting|reporting) time, booked, (opening|office) hours, passenger, travell?er,
       (booking|purchase|order|transaction|payment) (date|time), date of (booking|purchase|change), address, agen(t|cy)`,
      "소요, 비행 시간, 탑승 (시간|시각|마감), 수속, 승객, 결제, 주소",
    ),
  ],
  ["other", ASIDE_WORDS],
  [
    "from",
    anyOf("from, origin, dep, depart(ure|ing)?, leav(e|ing), etd, boarding (at|point|station)", "출 발"),
  ],
  ["to", anyOf("to, destination, arr, arriv(e|al|ing), eta", "도 착")],
];
const LONGEST_LABEL = 45;
const FARTHEST_HEADER = 14;

const endOf = (label: string): LabelledEnd => ENDS.find(([, words]) => words.test(label))?.[0] ?? null;
const isLabel = ({ text }: Cell) => !/\d/.test(text) && text.length < LONGEST_LABEL;

/** A label names one end. "Departure / Arrival" and "London to Paris" name none. */
function labelEnd(label: string): LabelledEnd {
  const isBoth = ENDS.slice(2).every(([, words]) => words.test(label)) || /\w to \w/i.test(label);
  return endOf(label) === "other" || !isBoth ? endOf(label) : null;
}

/** What the label to a cell's left says, or else the one right above it, or the heading of its column. */
function endOfCell(lines: Line[], row: number, column: number): LabelledEnd {
  const cells = lines[row]?.cells ?? [];
  const [left, cell] = [cells[column - 1], cells[column]];
  const beside = left && isLabel(left) && !/:./.test(left.text) ? labelEnd(left.text) : null;
  // "Flight 1: 5 March" is the flight's, whatever stands above it.
  if (beside || !cell || /^(?:flight|train|outbound|return)\b/i.test(cell.text)) return beside;
  const above = lines.slice(Math.max(0, row - FARTHEST_HEADER), row).reverse();
  const isHeader = (line: Line) =>
    line.cells.every(isLabel) && line.cells.filter(({ text }) => endOf(text)).length > 1;
  const labelIn = (line?: Line) =>
    line?.cells
      .filter((other) => isLabel(other) && !/:./.test(other.text) && overlapOf(other, cell) > 0)
      .sort((a, b) => overlapOf(b, cell) - overlapOf(a, cell))[0];
  const direct = column > 0 && above[0]?.cells.length === 1 ? undefined : labelIn(above[0]);
  return labelEnd(direct?.text ?? "") ?? labelEnd(labelIn(above.find(isHeader))?.text ?? "");
}

/** Cuts a confirmation into its cells, each with the dates and times that may be a journey's. */
export function toPieces(lines: Line[], today: string): Piece[][] {
  const texts = lines.map(textOf);
  const datesByCell = findDates(
    lines.flatMap(({ cells }) => cells.map(({ text }) => (findDateMentions(text).length > 0 ? text : ""))),
    today,
  ).values();
  return lines.map((line, row) =>
    line.cells.map((cell, column) => {
      const dates = datesByCell.next().value ?? [];
      const undated = blankedOut(cell.text, dates);
      // "2h30" is how long it takes, and 12.50 what it costs.
      const times = findTimes(undated).filter(
        ({ start, end }) =>
          !/^\dh|^\d+\.\d\d$/i.test(undated.slice(start, end)) && !/^ ?m(?:in|\b)/i.test(undated.slice(end)),
      );
      const words = blankedOut(undated, times);
      const isRemark =
        isProse(cell.text) ||
        (!ASIDE_WORDS.test(textOf(line)) && isAside(textOf(line), row, texts)) ||
        /\w@\w/.test(textOf(line));
      const end = isRemark
        ? "other"
        : (labelEnd(/^[^:\t]*(?=:)|^(?:from|to|dep\w*|arr\w*)\b/i.exec(words)?.[0] ?? "") ??
          endOfCell(lines, row, column));
      // "Departs 08:45, boarding 08:05", or "14:30 출발".
      const kindOf = (span: Span): LabelledEnd => {
        const before = words.slice(0, span.start).split("\t").findLast(hasWords) ?? "";
        const after = /^\s*(?:출발|도착)/.exec(words.slice(span.end))?.[0] ?? "";
        return isRemark ? "other" : (labelEnd(after) ?? labelEnd(before) ?? end);
      };
      return {
        ...cell,
        row,
        line,
        words,
        end,
        dates: dates.filter((date) => kindOf(date) !== "other"),
        times: times.map((time) => ({ ...time, kind: kindOf(time) })).filter(({ kind }) => kind !== "other"),
      };
    }),
  );
}
