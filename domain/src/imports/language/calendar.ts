import { dateFrom, type Mention, mentionsIn } from "./dateHabits";
import { type Order, ORDERS } from "./dateMentions";
import { hasHangul, type Span } from "./text";
import type { DoubtReason } from "../../schemas/doubt";
import { daysBetween } from "../../time/dates";

export type FoundDate = Span & { date: string; doubt: DoubtReason | null; endsRange: boolean };

type Dated = { date: string | null; agrees: boolean | null };

/** Without a year, a tour is taken to have begun at most this long ago. */
const RECENT_DAYS = 60;
const LONGEST_SEASON_DAYS = 330;
const RANGE_LINK = /^\s*(?:[-–—~]|to|until|through|부터)\s*$/i;
/** A year on its own, unlike a flight's, a house's or a room's number. */
const STATED_YEAR =
  /(?<![\w.:/#$€£©]|© |\b(?:[A-Z\d]{2}|[Rr]oom|[Cc]ap\w*[.:]?) (?<!(?:EU|UK|US) ))20(?:0[1-9]|[1-4]\d)(?!\w|[.:]\d|호|석|명)/g;
/** Whoever writes "7:30 PM" or "Austin, TX 78701" more likely puts the month first. */
const AMERICAN = /\d:\d\d [APap]\.?[Mm]\b|, [A-Z]{2} \d{5}\b/;

/** Reads the dates in turn. A missing year or month is that of the date before, or the next one. */
function walk(mentions: Mention[], order: Order, firstYear: number): Dated[] {
  let last = { year: firstYear, month: 0, day: 0 };
  return mentions.map(({ read, weekday, headingMonth }) => {
    const { day, ...written } = read(order);
    const nextMonth = last.month && day < last.day - 14 ? (last.month % 12) + 1 : last.month;
    const month = written.month ?? headingMonth ?? nextMonth;
    const turn = last.month - month > 6 ? 1 : last.month && month - last.month > 9 ? -1 : 0;
    const year = written.year ?? last.year + turn;
    const date = dateFrom(year, month, day);
    if (date) last = { year, month, day };
    return { date, agrees: date && weekday !== null ? new Date(date).getUTCDay() === weekday : null };
  });
}

const datesIn = (dated: Dated[]) => dated.flatMap(({ date }) => date ?? []);
const evidenceFor = (dated: Dated[]) =>
  2 * datesIn(dated).length + dated.filter(({ agrees }) => agrees).length;

/** A tour's dates lie close together, which the wrong order scatters over the year. */
function scatterOf(dated: Dated[]): number {
  return datesIn(dated).reduce(
    (sum, date, index, all) => sum + Math.abs(daysBetween(all[index - 1] ?? date, date)),
    0,
  );
}

function readInOrder(mentions: Mention[], order: Order, titleYears: number[], today: string) {
  const stated = [...new Set([...mentions.flatMap(({ read }) => read(order).year ?? []), ...titleYears])];
  const isStated = (date: string) => stated.includes(Number(date.slice(0, 4)));
  const thisYear = Number(today.slice(0, 4));
  const years =
    stated.length > 0
      ? stated.slice(0, 4).flatMap((year) => [year, year - 1])
      : [thisYear - 1, thisYear, thisYear + 1];
  const merit = (dated: Dated[]) => {
    const dates = datesIn(dated);
    const isCurrent = stated.length === 0 && daysBetween(dates[0] ?? today, today) <= RECENT_DAYS;
    const statedShare = dates.filter(isStated).length / (dates.length || 1);
    return (
      (statedShare > 0 ? 4 * mentions.length : 0) + evidenceFor(dated) + (statedShare + Number(isCurrent)) / 2
    );
  };
  const dated = years
    .map((year) => walk(mentions, order, year))
    .reduce((best, other) => (merit(other) > merit(best) ? other : best));
  return { order, dated, isStated, evidence: evidenceFor(dated), scatter: scatterOf(dated) };
}

/**
 * The dates in each of a file's texts, with one day and month order for all. A date is doubted if its year is
 * nowhere in the file, if the other order fits as well, or if its weekday contradicts it.
 */
export function findDates(texts: string[], today: string): FoundDate[][] {
  const mentionsByText = mentionsIn(texts);
  const titleYears = texts.flatMap((text) => text.match(STATED_YEAR) ?? []).map(Number);
  // Korean has one order only, and no one else writes a two-digit year first.
  const isKorean = texts.filter(hasHangul).length > texts.length / 5;
  const usual: Order = texts.some((text) => AMERICAN.test(text)) ? "mdy" : "dmy";
  const readings = ORDERS.filter((order) => isKorean || order !== "ymd")
    .map((order) => readInOrder(mentionsByText.flat(), order, titleYears, today))
    .map((reading) => ({ ...reading, evidence: reading.evidence + Number(reading.order === "ymd") }))
    .sort(
      (a, b) =>
        b.evidence - a.evidence ||
        a.scatter - b.scatter ||
        Number(b.order === usual) - Number(a.order === usual),
    );
  const [best, ...rivals] = readings.filter(({ evidence }) => evidence === readings[0]?.evidence);

  const [firstDate = today] = datesIn(best?.dated ?? []);
  let count = 0;
  return mentionsByText.map((mentions) =>
    mentions.flatMap(({ start, end, link, read, hasStartedOver }, place): FoundDate[] => {
      const index = count++;
      const { date, agrees } = best?.dated[index] ?? {};
      if (!date) return [];
      const isAmbiguous = rivals.some(({ dated }) => dated[index]?.date !== date);
      // A list that seems to run for a year has more likely gone back to its start.
      const hasLapped =
        best && !read(best.order).year && !agrees && daysBetween(firstDate, date) > LONGEST_SEASON_DAYS;
      const lacksYear = hasLapped || !best?.isStated(date);
      const doubt = isAmbiguous
        ? "day_or_month"
        : agrees === false
          ? "wrong_weekday"
          : lacksYear
            ? "no_year"
            : null;
      return [
        {
          start,
          end,
          date,
          doubt: hasStartedOver && !agrees ? "unclear_layout" : doubt,
          endsRange: place > 0 && RANGE_LINK.test(link),
        },
      ];
    }),
  );
}
