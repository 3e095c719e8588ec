import { datesOf } from "./fields";
import { shiftDate } from "../../time/dates";
import type { FoundDate } from "../language/calendar";
import { weekdayOf } from "../language/dateMentions";
import type { Row } from "../layout/rows";

const DAY_HEADING =
  /^(?:(?<weekday>(?:mon|tues|wednes|thurs|fri|satur|sun)day|[월화수목금토일]요일)|day (?<count>\d\d?)|제? ?(?<koreanCount>\d\d?) ?일차)(?= ?(?:$|[\t:,(–—-]))/i;

/** Under "5–7 March", the headings "Saturday" and "Day 2" are both the 6th. */
export function dateDayHeadings(rows: Row[]): Row[] {
  let [first, last]: (FoundDate | undefined)[] = [];
  let until = "";
  return rows.map((row, index) => {
    const [[own, end], [field, ...others], next] = [datesOf(row), row.fields, rows[index + 1]];
    if (own) [first, last] = [end?.endsRange ? own : (first ?? own), own];
    if (end?.endsRange) until = end.date;
    const heading =
      !own && !row.isProse && field && next && datesOf(next).length === 0
        ? DAY_HEADING.exec(field.text)
        : null;
    if (!heading || !field || !first || !last) return row;

    const { weekday, count, koreanCount } = heading.groups ?? {};
    const date = weekday
      ? shiftDate(last.date, ((weekdayOf(weekday) ?? 0) - new Date(last.date).getUTCDay() + 7) % 7)
      : shiftDate(first.date, Number(count ?? koreanCount) - 1);
    // Right under a date it only describes that date.
    if (date > until && (date === last.date || datesOf(rows[index - 1] ?? row).length > 0)) return row;
    last = {
      start: 0,
      end: heading[0].length,
      date,
      endsRange: false,
      doubt: last.doubt ?? (date > until ? "from_another_line" : null),
    };
    return {
      ...row,
      fields: [{ ...field, dates: [last], text: field.text.slice(heading[0].length) }, ...others],
    };
  });
}
