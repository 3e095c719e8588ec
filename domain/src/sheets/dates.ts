import { spelledOut } from "./cells";
import { isWithinLeg } from "../editor/plan";
import { findDates, type FoundDate } from "../imports/language/calendar";
import type { Order } from "../imports/language/dateMentions";
import { tidy, without } from "../imports/language/text";
import type { Leg } from "../schemas/leg";
import type { SheetChoices, SheetLayout } from "../schemas/sheet";

/** `rest` is what else the cell says, such as a time. */
export type DateCell = { dates: FoundDate[]; rest: string };
export type Calendar = {
  today: string;
  isKorean: boolean;
  legs: Leg[];
  dateOrder: SheetChoices["dateOrder"];
};

const IN_FIGURES =
  /(?<![\d./:-]|\d\.? )(\d\d?)([-./]) ?(\d\d?)(?:\2 ?(\d{4}|\d\d))?(?![\d:]|[-./]\d| ?(?!mon|tue|wed|thu|fri|sat|sun)[a-z]{3})\.?/gi;
const THREE_PAIRS = /(?<!\d)(\d\d)[-./] ?\d\d?[-./] ?(\d\d?)(?!\d)/;

/** Korean names each part of a date, so in its words the order is beyond doubt. */
function inOrder(text: string, order: Order): string {
  return text.replace(IN_FIGURES, (_, a: string, __, b: string, c?: string) => {
    const [year, month, day] = order === "dmy" ? [c, b, a] : order === "ymd" && c ? [a, b, c] : [c, a, b];
    return `${year ? `${year}년 ` : ""}${month}월 ${day}일`;
  });
}

/** 27.03.05 is in 2027 if the sheet is Korean, or if it is the last figure that runs on from row to row. */
function isYearFirst(texts: string[], { today, isKorean }: Calendar): boolean {
  const found = texts.map((text) => THREE_PAIRS.exec(text)).filter((match) => match !== null);
  if (found.length === 0) return isKorean && !texts.some((text) => /\d[-./]\d{4}/.test(text));
  const [firsts, lasts] = [new Set(found.map((match) => match[1])), new Set(found.map((match) => match[2]))];
  const areNear = [...firsts].every((year) => Math.abs(Number(year) - Number(today.slice(2, 4))) <= 2);
  return areNear && (isKorean || lasts.size > Math.max(2, firsts.size));
}

function readAll(texts: string[], today: string, order?: Order): DateCell[] {
  const spelled = order ? texts.map((text) => inOrder(text, order)) : texts;
  return findDates(spelled, today).map((dates, at) => ({
    dates,
    rest: tidy(without(spelled[at] ?? "", dates)),
  }));
}

function readDistinct(texts: string[], calendar: Calendar) {
  const { today, legs, dateOrder } = calendar;
  const cells = readAll(texts, today, dateOrder ?? (isYearFirst(texts, calendar) ? "ymd" : undefined));
  const open = cells.flatMap(({ dates }, at) => (dates[0]?.doubt === "day_or_month" ? at : []));
  if (open.length === 0) return { cells, openDate: null };

  const [dmy, mdy] = [readAll(texts, today, "dmy"), readAll(texts, today, "mdy")];
  const dateAt = (reading: DateCell[], at = -1) => reading[at]?.dates[0]?.date ?? "";
  const shareOnTour = (reading: DateCell[]) =>
    open.filter((at) => legs.some((leg) => isWithinLeg(dateAt(reading, at), leg))).length / open.length;
  // The tour's own legs settle it, so that next week's version is not asked about again.
  const lead = shareOnTour(dmy) - shareOnTour(mdy);
  if (Math.abs(lead) > 0.5) return { cells: lead > 0 ? dmy : mdy, openDate: null };
  const openDate = {
    written: texts[open[0] ?? 0] ?? "",
    dmy: dateAt(dmy, open[0]),
    mdy: dateAt(mdy, open[0]),
  };
  return { cells, openDate: openDate.dmy && openDate.mdy ? openDate : null };
}

/** Reads a sheet's dates in their order, with one order of day and month for all. */
export function readDateCells(
  texts: string[],
  calendar: Calendar,
): { cells: (DateCell | undefined)[] } & Pick<SheetLayout, "openDate"> {
  const distinct: string[] = [];
  const places = texts.map((text) => {
    if (text && text !== distinct.at(-1)) distinct.push(text);
    return text ? distinct.length - 1 : -1;
  });
  const { cells, openDate } = readDistinct(distinct.map(spelledOut), calendar);
  return { cells: places.map((at) => cells[at]), openDate };
}
